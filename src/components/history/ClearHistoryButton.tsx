import { Pressable } from 'react-native';

import { useClearHistory } from '~/data/actions.history';
import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from '../common/AppText';
import { useConfirmedDeletion } from '../common/useConfirmedDeletion';

export function ClearHistoryButton() {
  const { t } = useTranslator();
  const confirmAndDelete = useConfirmedDeletion();
  const clearHistory = useClearHistory();
  const confirmation = {
    title: t('history.clearTitle'),
    message: t('history.clearMessage'),
    confirmLabel: t('history.clear'),
  };

  return (
    <Pressable
      role="button"
      aria-label={t('history.clearLabel')}
      hitSlop={2}
      onPress={() => confirmAndDelete(confirmation, clearHistory)}
      className="min-h-11 justify-center rounded-full bg-surface px-4 active:opacity-70">
      <AppText variant="label" color="danger" maxFontSizeMultiplier={1.3}>
        {t('history.clear')}
      </AppText>
    </Pressable>
  );
}
