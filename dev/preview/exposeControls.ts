import { router } from 'expo-router';
import type { Services } from '~/services/services';
import { settingsStore$ } from '~/store/store-settings';

import { safeAreaInsets$ } from './PhoneFrame';

/** Lets the screenshot run navigate, change settings and fail a service without a page load. */
export function exposeControls(services: Services): void {
  Object.assign(window, { preview: { router, services, settingsStore$, safeAreaInsets$ } });
}
