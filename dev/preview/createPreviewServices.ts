import { deviceClipboardService } from '~/device/deviceClipboardService';
import type { ConnectivityService } from '~/services/connectivity';
import type { DialogService } from '~/services/dialogs';
import type { CryptoService } from '~/services/secrets';
import type { Services } from '~/services/services';

import { createPreviewDocuments } from './createPreviewDocuments';
import { createPreviewNotifications } from './createPreviewNotifications';
import { createPreviewStorageServices } from './createPreviewStorageServices';
import { PORTS } from '../ports';
import { previewPlayerService } from './player/previewPlayerService';
import { createStandInSubtitleClient } from '../subtitles/createStandInSubtitleClient';
import { createStandInTmdbClient } from '../tmdb/createStandInTmdbClient';

const ONLINE_STATE = { isConnected: true, isMetered: false };
const OFFLINE_STATE = { isConnected: false, isMetered: false };

const browserConnectivity: ConnectivityService = {
  getState: () => (navigator.onLine ? ONLINE_STATE : OFFLINE_STATE),
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', listener, { signal: controller.signal });
    window.addEventListener('offline', listener, { signal: controller.signal });
    return () => controller.abort();
  },
};

const browserCrypto: CryptoService = {
  createSalt: () => crypto.randomUUID(),
  async hashText(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      ''
    );
  },
};

const browserDialogs: DialogService = {
  requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  setSystemTheme(theme) {
    document.documentElement.style.colorScheme = theme;
  },
};

export function createPreviewServices(): Services {
  const storageServices = createPreviewStorageServices();
  return {
    ...storageServices,
    crypto: browserCrypto,
    clipboard: deviceClipboardService,
    connectivity: browserConnectivity,
    dialogs: browserDialogs,
    documents: createPreviewDocuments(storageServices.files),
    notifications: createPreviewNotifications(),
    player: previewPlayerService,
    tmdb: createStandInTmdbClient(`http://localhost:${PORTS.tmdb}`),
    subtitles: createStandInSubtitleClient(`http://localhost:${PORTS.subtitles}`),
  };
}
