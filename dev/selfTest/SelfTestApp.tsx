import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppProviders } from '~/AppProviders';
import { ICON_FONT_ASSETS } from '~/components/common/Icon';
import type { Services } from '~/services/services';
import { FONT_ASSETS } from '~/theme/typography';

import { SelfTestScreen } from './SelfTestScreen';

type Props = { services: Services; providerUrl: string; onClose: () => void };

/** Rendered instead of `App`, so that it opens no stored data and works when the launch fails. */
export function SelfTestApp({ services, ...screenProps }: Props) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  useEffect(() => hideSplashScreen(), []);
  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError !== null) && <SelfTestScreen {...screenProps} />}
    </AppProviders>
  );
}
