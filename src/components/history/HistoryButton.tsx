import { router } from 'expo-router';

import { useTranslator } from '~/i18n/useTranslator';

import { IconButton } from '../common/IconButton';

export function HistoryButton() {
  const { t } = useTranslator();
  return (
    <IconButton
      icon="time-outline"
      label={t('common.history')}
      onPress={() => router.navigate('/history')}
    />
  );
}
