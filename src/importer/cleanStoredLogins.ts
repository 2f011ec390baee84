import { eq, like } from 'drizzle-orm';
import mapValues from 'lodash/mapValues';

import type { Database } from '~/db/database';
import type { Storage } from '~/db/storage';
import { listPlaylists, updatePlaylist, type Playlist } from '~/db/user/playlists';
import { readPlaylistSecrets, type PlaylistSecrets } from '~/db/user/playlistSecrets';
import { itemReferences } from '~/db/user/schema.itemReferences';
import { normalizeServerUrl, removeEmbeddedCredential } from '~/iptv/xtream/urls';
import { replaceUrlsWithFileNames } from '~/utils/urls';

/**
 * Removes the logins that version 1.0 let into user.db. It runs at launch instead of as a
 * migration, because it needs the secrets.
 */
export async function cleanStoredLogins({ userDatabase, secrets }: Storage): Promise<void> {
  let hasChanged = await cleanReferences(userDatabase);
  for (const playlist of await listPlaylists(userDatabase)) {
    const serverUrl = cleanServerUrl(playlist, await readPlaylistSecrets(secrets, playlist));
    if (serverUrl === playlist.serverUrl) continue;
    await updatePlaylist(userDatabase, playlist.id, { serverUrl });
    hasChanged = true;
  }
  // The file keeps replaced text in its free space.
  if (hasChanged) await userDatabase.executeSql('VACUUM');
}

/** An item whose name was a URL had that URL in its id. Resolves to whether there was one. */
async function cleanReferences(database: Database): Promise<boolean> {
  const { id, itemId, groupKey, seriesId, title } = itemReferences;
  const references = await database
    .select({ id, texts: { itemId, groupKey, seriesId, title } })
    .from(itemReferences)
    .where(like(itemId, '%://%'));
  for (const reference of references) {
    const texts = mapValues(reference.texts, (text) =>
      text ? replaceUrlsWithFileNames(text) : undefined
    );
    await database.update(itemReferences).set(texts).where(eq(id, reference.id));
  }
  return references.length > 0;
}

function cleanServerUrl(playlist: Playlist, secrets: PlaylistSecrets | null): string | null {
  if (playlist.serverUrl === null) return null;
  const username = playlist.username ?? '';
  const password = secrets?.loginPassword ?? '';
  const serverUrl = normalizeServerUrl(playlist.serverUrl, { username, password });
  // An address that has served a library holds a credential only by chance.
  const hasServedLibrary = playlist.catalogGeneration !== null && !secrets?.replacedAccount;
  return hasServedLibrary
    ? serverUrl
    : removeEmbeddedCredential(removeEmbeddedCredential(serverUrl, password), username);
}
