import { createSubtitleClient } from '~/api/subtitleClient';
import { createTmdbClient } from '~/api/tmdbClient';
import { createIndexedSecretStore } from '~/db/user/secretIndex';
import type { Services } from '~/services/services';

import { createDeviceConnectivity } from './createDeviceConnectivity';
import { createDeviceMediaTransfers } from './createDeviceMediaTransfers';
import { deviceClipboardService } from './deviceClipboardService';
import { deviceDialogService } from './deviceDialogService';
import { deviceDocumentService } from './deviceDocumentService';
import { deviceFileService } from './deviceFileService';
import { deviceNotificationService } from './deviceNotificationService';
import { deviceCryptoService, deviceSecretStore } from './deviceSecrets';
import { deviceSqlService } from './deviceSqlService';
import { devicePlayerService } from './player/devicePlayerService';

export function createDeviceServices(): Services {
  const tmdbApiKey = process.env.EXPO_PUBLIC_TMDB_API_KEY;
  const subtitleApiKey = process.env.EXPO_PUBLIC_OPENSUBTITLES_API_KEY;
  return {
    sql: deviceSqlService,
    files: deviceFileService,
    secrets: createIndexedSecretStore(deviceSecretStore),
    crypto: deviceCryptoService,
    clipboard: deviceClipboardService,
    connectivity: createDeviceConnectivity(),
    dialogs: deviceDialogService,
    documents: deviceDocumentService,
    mediaTransfers: createDeviceMediaTransfers(),
    notifications: deviceNotificationService,
    player: devicePlayerService,
    tmdb: tmdbApiKey ? createTmdbClient({ apiKey: tmdbApiKey }) : null,
    subtitles: subtitleApiKey ? createSubtitleClient({ apiKey: subtitleApiKey }) : null,
  };
}
