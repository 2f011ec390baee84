import { observable } from '@legendapp/state';

import { EMPTY_COUNTS } from '~/db/catalog/counts';
import { listItemPage } from '~/db/catalog/itemPages';
import { importPlaylist } from '~/importer/importPlaylist';
import { openCatalog, updateCategories } from '~/parental/categories';
import { createLockPolicy } from '~/parental/lockPolicy';

import { formatPlaylist } from './formatPlaylist';
import { provider, serveBody } from './testProvider';
import { addApiPlaylist, addM3uPlaylist, createTestStorage, purgeCatalog } from './testStorage';
import { DEMO_ACCOUNT } from '../dev/provider/accounts';

/**
 * Imports channel groups, given as `{ News: ['Kuzey News'] }`, with parental controls on. `type` is
 * `m3u` or `api`. Category and stream ids follow the order, and each refresh changes the M3U URLs.
 * Channels with one name are one stream, and the group with an empty name is no category.
 */
export async function importGroups(type, groups) {
  const storage = await createTestStorage();
  const policy = createLockPolicy(observable(true));
  let tokenNumber = 0;
  const serveGroups = (value) =>
    type === 'api' ? serveApi(value) : serveM3u(value, ++tokenNumber);
  const url = serveGroups(groups);
  const playlistId = await (type === 'api'
    ? addApiPlaylist(storage, url, DEMO_ACCOUNT)
    : addM3uPlaylist(storage, url));

  const listCategories = async () => (await openCatalog(storage, playlistId)).categories;
  const findCategory = async (name) => (await listCategories()).find((row) => row.name === name);

  return {
    storage,
    playlistId,
    policy,
    listCategories,
    findCategory,
    async refreshGroups(newGroups) {
      if (newGroups) serveGroups(newGroups);
      await importPlaylist(storage, playlistId, { acceptedCounts: EMPTY_COUNTS });
    },
    async updateGroup(name, changes) {
      await updateCategories(storage, playlistId, [(await findCategory(name)).id], changes);
    },
    /** Returns the names that Live lists under All, or under the group with `groupName`. */
    async listChannels(groupName = null) {
      const categoryId = groupName && (await findCategory(groupName)).id;
      const scope = await policy.openScope(storage, playlistId);
      const { items } = await listItemPage(scope, { kind: 'live', categoryId }, null);
      return items.map(({ name }) => name);
    },
    purgeCatalog: () => purgeCatalog(storage, playlistId),
  };
}

function serveM3u(groups, tokenNumber) {
  const entries = Object.entries(groups).flatMap(([group, names]) =>
    names.map((name) => ({
      name,
      group,
      url: `http://tv.example/${encodeURIComponent(name)}.m3u8?token=${tokenNumber}`,
    }))
  );
  return serveBody(formatPlaylist(entries), '/groups.m3u');
}

function serveApi(groups) {
  const categories = Object.keys(groups).map((name, index) => ({
    category_id: index + 1,
    category_name: name,
  }));
  const streams = [...new Set(Object.values(groups).flat())].map((name, index) => {
    const ids = categories
      .filter((category) => groups[category.category_name].includes(name))
      .map((category) => category.category_id);
    return { stream_id: index + 1, name, category_id: ids[0], category_ids: ids };
  });
  provider.bodiesByAction.set('get_live_categories', JSON.stringify(categories));
  provider.bodiesByAction.set('get_live_streams', JSON.stringify(streams));
  for (const action of [
    'get_vod_categories',
    'get_vod_streams',
    'get_series_categories',
    'get_series',
  ])
    provider.bodiesByAction.set(action, '[]');
  return provider.url;
}
