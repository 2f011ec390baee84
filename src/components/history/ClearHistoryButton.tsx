import { useClearHistory } from '~/data/actions.history';
import { useTranslator } from '~/i18n/useTranslator';

import { AppPressable } from '../common/AppPressable';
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
    <AppPressable
      aria-label={t('history.clearLabel')}
      hitSlop={2}
      onPress={() => confirmAndDelete(confirmation, clearHistory)}
      className="min-h-11 justify-center rounded-full bg-surface px-4">
      <AppText variant="label" color="danger" maxFontSizeMultiplier={1.3}>
        {t('history.clear')}
      </AppText>
    </AppPressable>
  );
}
