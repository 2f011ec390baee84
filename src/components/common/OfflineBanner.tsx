import { View } from 'react-native';

import { useNetworkState } from '~/data/useNetworkState';
import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Renders nothing while the phone is online. */
export function OfflineBanner() {
  const { t } = useTranslator();
  const { isConnected } = useNetworkState();
  if (isConnected) return null;
  return (
    <View
      accessible
      role="alert"
      className="mx-4 my-1.5 flex-row items-center gap-3 rounded-poster bg-surface px-4 py-2.5">
      <Icon name="cloud-offline-outline" size={22} color="warning" />
      <View className="flex-1">
        <AppText variant="label">{t('common.offlineTitle')}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('common.offlineHint')}
        </AppText>
      </View>
    </View>
  );
}
