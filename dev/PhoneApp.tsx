import Constants from 'expo-constants';
import { App } from '~/App';
import { createDeviceServices } from '~/device/createDeviceServices';
import type { Services } from '~/services/services';
import { splitOnce } from '~/utils/text';

import { PORTS } from './ports';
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
  return <App services={services} />;
}
