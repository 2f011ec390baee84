import { router } from 'expo-router';

import { useNetworkState } from '~/data/useNetworkState';
import { useTranslator } from '~/i18n/useTranslator';

import { AppPressable } from './AppPressable';
import { Banner } from './Banner';

/** Leads to Downloads. Renders nothing while the phone is online. */
export function OfflineBanner() {
  const { t } = useTranslator();
  const { isConnected } = useNetworkState();
  if (isConnected) return null;
  return (
    <AppPressable onPress={() => router.navigate('/downloads')}>
      <Banner
        icon="cloud-offline-outline"
        title={t('common.offlineTitle')}
        hint={t('common.offlineHint')}
        hasChevron
      />
    </AppPressable>
  );
}
