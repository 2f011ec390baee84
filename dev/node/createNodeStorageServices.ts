import { createIndexedSecretStore } from '~/db/user/secretIndex';
import type { SecretStore } from '~/services/secrets';
import type { StorageServices } from '~/services/services';

import { createNodeFileService } from './createNodeFileService';
import { createNodeSqlService } from './createNodeSqlService';

export function createMemorySecretStore(secretsByKey = new Map<string, string>()): SecretStore {
  return {
    getSecret: async (key) => secretsByKey.get(key) ?? null,
    setSecret: async (key, value) => void secretsByKey.set(key, value),
    deleteSecret: async (key) => void secretsByKey.delete(key),
  };
}

/** Keeps databases and files under `dataDirectory`, and secrets in memory. */
export function createNodeStorageServices(dataDirectory: string): StorageServices {
  return {
    sql: createNodeSqlService(dataDirectory),
    files: createNodeFileService(dataDirectory),
    secrets: createIndexedSecretStore(createMemorySecretStore()),
  };
}
