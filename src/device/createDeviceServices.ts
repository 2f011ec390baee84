import { createIndexedSecretStore } from '~/db/user/secretIndex';
import type { Services } from '~/services/services';

import { createDeviceConnectivity } from './createDeviceConnectivity';
import { deviceDialogService } from './deviceDialogService';
import { deviceFileService } from './deviceFileService';
import { deviceCryptoService, deviceSecretStore } from './deviceSecrets';
import { deviceSqlService } from './deviceSqlService';
import { devicePlayerService } from './player/devicePlayerService';

export function createDeviceServices(): Services {
  return {
    sql: deviceSqlService,
    files: deviceFileService,
    secrets: createIndexedSecretStore(deviceSecretStore),
    crypto: deviceCryptoService,
    connectivity: createDeviceConnectivity(),
    dialogs: deviceDialogService,
    player: devicePlayerService,
  };
}
