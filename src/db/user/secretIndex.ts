import type { SecretStore } from '~/services/secrets';
import type { StorageServices } from '~/services/services';
import { createTaskQueue } from '~/utils/createTaskQueue';

import type { Playlist } from './playlists';
import { PASSWORD_REF_PREFIX } from './playlistSecrets';

const INDEX_KEY = 'secret-index';
// No valid key contains a space.
const KEY_SEPARATOR = ' ';

/**
 * Wraps `store`, whose keys cannot be enumerated, and lists every written key in one more secret.
 * The index is in secure storage so that it survives a reinstallation together with the secrets.
 */
export function createIndexedSecretStore(store: SecretStore): SecretStore {
  const enqueueTask = createTaskQueue();
  const writeIndex = (keys: string[]) => store.setSecret(INDEX_KEY, keys.join(KEY_SEPARATOR));

  // A key enters the index first and leaves it last, so an interruption leaves no unlisted secret.
  return {
    getSecret: (key) => store.getSecret(key),
    setSecret: (key, value) =>
      enqueueTask(async () => {
        const keys = await listSecretKeys(store);
        if (!keys.includes(key)) await writeIndex([...keys, key]);
        await store.setSecret(key, value);
      }),
    deleteSecret: (key) =>
      enqueueTask(async () => {
        await store.deleteSecret(key);
        const keys = await listSecretKeys(store);
        await writeIndex(keys.filter((indexedKey) => indexedKey !== key));
      }),
  };
}

async function listSecretKeys(store: SecretStore): Promise<string[]> {
  const index = await store.getSecret(INDEX_KEY);
  return index ? index.split(KEY_SEPARATOR) : [];
}

export async function deleteAllSecrets(indexedStore: SecretStore): Promise<void> {
  for (const key of await listSecretKeys(indexedStore)) await indexedStore.deleteSecret(key);
}

/** Deletes the secrets of every playlist that is not in `playlists`. */
export async function deleteOrphanedSecrets(
  indexedStore: SecretStore,
  playlists: Playlist[]
): Promise<void> {
  const playlistKeys = (await listSecretKeys(indexedStore)).filter((key) =>
    key.startsWith(PASSWORD_REF_PREFIX)
  );
  for (const key of playlistKeys)
    if (!playlists.some(({ passwordRef }) => passwordRef === key))
      await indexedStore.deleteSecret(key);
}

/**
 * Deletes the secrets that the iOS keychain kept from an earlier installation. Must run before
 * `openStorage`, which creates user.db: only an installation that never opened it has no user file.
 */
export async function deleteStaleSecrets({ files, secrets }: StorageServices): Promise<void> {
  const isFirstLaunch = (await files.listFileNames('user')).length === 0;
  if (isFirstLaunch) await deleteAllSecrets(secrets);
}
