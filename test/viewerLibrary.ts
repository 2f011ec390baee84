import { readAllPages } from '~/db/paging';
import { listFavoriteItemPage } from '~/db/user/favoriteItems';
import { addFavorites } from '~/db/user/favorites';
import { listHistoryPage } from '~/db/user/historyPages';
import { describeItem } from '~/db/user/itemTargets';
import { CONTENT_KINDS } from '~/iptv/types';

import { openScope } from './testStorage';
import { listAllVersions } from '../dev/inspect/itemStates';

// Each function takes a `{ storage, playlistId }`, and reads its active catalog.

/** Returns every version of every item. */
export async function listVersions({ storage, playlistId }) {
  const scope = await openScope(storage, playlistId);
  const itemLists = await Promise.all(CONTENT_KINDS.map((kind) => listAllVersions(scope, kind)));
  return itemLists.flat();
}

/** Describes the first version that has each of `providerNames`. */
export async function describeVersions(library, providerNames) {
  const versions = await listVersions(library);
  return providerNames.map((name) =>
    describeItem(versions.find(({ providerName }) => providerName === name))
  );
}

export async function addFavoriteVersions(library, providerNames, listId = null) {
  const targets = await describeVersions(library, providerNames);
  await addFavorites(library.storage.userDatabase, library.playlistId, targets, listId);
}

export async function listFavorites({ storage, playlistId }, { listId, ...scopeChanges } = {}) {
  const scope = { ...(await openScope(storage, playlistId)), ...scopeChanges };
  const favoriteLists = await Promise.all(
    CONTENT_KINDS.map((kind) => {
      const filter = { userDatabase: storage.userDatabase, playlistId, kind, listId };
      return readAllPages((cursor) => listFavoriteItemPage(scope, filter, cursor));
    })
  );
  return favoriteLists.flat();
}

export async function listFavoriteNames(library, options) {
  return (await listFavorites(library, options)).map(({ item }) => item.providerName);
}

export async function listHistory({ storage, playlistId }, scopeChanges) {
  const scope = { ...(await openScope(storage, playlistId)), ...scopeChanges };
  return readAllPages((cursor) => listHistoryPage(storage.userDatabase, playlistId, scope, cursor));
}
