import { eq, inArray, like, or, type SQL } from 'drizzle-orm';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { items } from '~/db/catalog/schema';
import type { Database } from '~/db/database';
import { findCatalogDatabase, type Storage } from '~/db/storage';
import type { ItemReference } from '~/db/user/itemReferences';
import { listPlaylists, updatePlaylist, type Playlist } from '~/db/user/playlists';
import { readPlaylistSecrets, type PlaylistSecrets } from '~/db/user/playlistSecrets';
import { itemReferences } from '~/db/user/schema.itemReferences';
import { createUnlistedItemId, parseNamedItemId } from '~/iptv/ids';
import { normalizeServerUrl, removeEmbeddedCredential } from '~/iptv/xtream/urls';
import { replaceUrlsWithFileNames } from '~/utils/urls';

/**
 * Removes the logins that version 1.0 let into user.db. It runs at launch instead of as a
 * migration, because it needs the secrets.
 */
export async function cleanStoredLogins(storage: Storage): Promise<void> {
  const { userDatabase, secrets } = storage;
  let hasChanged = await cleanReferences(storage);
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
async function cleanReferences(storage: Storage): Promise<boolean> {
  const { id, itemId, title } = itemReferences;
  const references = await storage.userDatabase
    .select()
    .from(itemReferences)
    .where(or(like(itemId, '%://%'), like(title, '%://%')));
  for (const reference of references) {
    const texts = mapValues(pick(reference, 'itemId', 'groupKey', 'seriesId', 'title'), (text) =>
      text ? replaceUrlsWithFileNames(text) : undefined
    );
    await storage.userDatabase
      .update(itemReferences)
      .set({ ...texts, ...(await identifyItem(storage, reference)) })
      .where(eq(id, reference.id));
  }
  return references.length > 0;
}

/** Returns the changes that tell an item from others with its file name, such as `index.m3u8`. */
async function identifyItem(
  storage: Storage,
  { id, playlistId, itemId }: ItemReference
): Promise<Partial<ItemReference>> {
  const entry = parseNamedItemId(itemId);
  if (!entry) return {};
  const catalog = await findCatalogDatabase(storage, playlistId);
  const migratedId = catalog && (await findMigratedId(catalog, itemId, entry.name));
  if (migratedId) return { itemId: migratedId, groupKey: migratedId };
  // The next import lists it again, unless its name is ambiguous.
  return {
    itemId: createUnlistedItemId(id),
    groupKey: null,
    providerName: replaceUrlsWithFileNames(entry.name),
    categoryName: entry.group && replaceUrlsWithFileNames(entry.group),
  };
}

async function findMigratedId(
  catalog: Database,
  itemId: string,
  name: string
): Promise<string | undefined> {
  const selectIds = (condition: SQL) =>
    catalog.select({ id: items.id }).from(items).where(condition);
  // The catalog's migration gives a repeated id a leading ordinal.
  const firstId = replaceUrlsWithFileNames(itemId);
  const rows = await selectIds(inArray(items.id, [firstId, `2;${firstId}`]));
  const [row] = rows.length === 1 ? rows : await selectIds(eq(items.streamUrl, name));
  return row?.id;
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
