import { View } from 'react-native';

import { useNetworkState } from '~/data/useNetworkState';
import { useTranslator } from '~/i18n/useTranslator';

import { Banner } from './Banner';

/** Renders nothing while the phone is online. */
export function OfflineBanner() {
  const { t } = useTranslator();
  const { isConnected } = useNetworkState();
  if (isConnected) return null;
  return (
    <View accessible role="alert">
      <Banner
        icon="cloud-offline-outline"
        title={t('common.offlineTitle')}
        hint={t('common.offlineHint')}
      />
    </View>
  );
}
