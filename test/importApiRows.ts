import uniqBy from 'lodash/uniqBy';

import { EMPTY_COUNTS } from '~/db/catalog/counts';
import { importPlaylist } from '~/importer/importPlaylist';

import { provider } from './testProvider';
import { createTestStorage, purgeCatalog, saveApiPlaylist } from './testStorage';
import { DEMO_ACCOUNT } from '../dev/provider/accounts';

const ACTIONS_BY_KIND = {
  live: ['get_live_categories', 'get_live_streams'],
  movie: ['get_vod_categories', 'get_vod_streams'],
  series: ['get_series_categories', 'get_series'],
};

/** Serves `{ id, name, kind?, group?, groupId? }` rows. Their other fields are sent as they are. */
export function serveRows(rows) {
  for (const [servedKind, [categoryAction, itemAction]] of Object.entries(ACTIONS_BY_KIND)) {
    const apiRows = rows
      .filter(({ kind = 'live' }) => kind === servedKind)
      .map(({ id, kind: _kind, group = 'General', groupId = group, ...fields }) => ({
        stream_id: id,
        series_id: id,
        category_id: groupId,
        category_name: group,
        ...fields,
      }));
    provider.bodiesByAction.set(categoryAction, JSON.stringify(uniqBy(apiRows, 'category_id')));
    provider.bodiesByAction.set(itemAction, JSON.stringify(apiRows));
  }
}

/** Imports `rows` as an API playlist into new storage. `refreshRows` accepts a smaller library. */
export async function importApiRows(rows) {
  const storage = await createTestStorage();
  const playlistId = await saveApiPlaylist(storage, provider.url, DEMO_ACCOUNT);

  async function refreshRows(newRows) {
    serveRows(newRows);
    await importPlaylist(storage, playlistId, { acceptedCounts: EMPTY_COUNTS });
  }

  await refreshRows(rows);
  return {
    storage,
    playlistId,
    refreshRows,
    purgeCatalog: () => purgeCatalog(storage, playlistId),
  };
}
