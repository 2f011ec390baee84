import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '~/App';
import { createDeviceServices } from '~/device/createDeviceServices';
import type { Services } from '~/services/services';
import { splitOnce } from '~/utils/text';

import { PORTS } from './ports';
import { SelfTestApp } from './selfTest/SelfTestApp';
import { createStandInSubtitleClient } from './subtitles/createStandInSubtitleClient';
import { createStandInTmdbClient } from './tmdb/createStandInTmdbClient';

const [metroHost] = splitOnce(Constants.expoConfig?.hostUri ?? 'localhost', ':');
const deviceServices = createDeviceServices();

const services: Services = {
  ...deviceServices,
  tmdb: deviceServices.tmdb ?? createStandInTmdbClient(`http://${metroHost}:${PORTS.tmdb}`),
  subtitles:
    deviceServices.subtitles ??
    createStandInSubtitleClient(`http://${metroHost}:${PORTS.subtitles}`),
};

export function PhoneApp() {
  const [isSelfTestOpen, setIsSelfTestOpen] = useState(false);

  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Self-test', callback: () => setIsSelfTestOpen(true), shouldCollapse: true },
    ]);
  }, []);

  if (!isSelfTestOpen) return <App services={services} />;
  return (
    <SafeAreaProvider>
      <SelfTestApp
        services={services}
        providerUrl={`http://${metroHost}:${PORTS.provider}`}
        onClose={() => void reloadAppAsync()}
      />
    </SafeAreaProvider>
  );
}
