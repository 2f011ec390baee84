import range from 'lodash/range';

import { listFavoriteItemPage } from './favoriteItems';
import { addFavorite, listFavoriteIds, removeFavorite } from './favorites';
import { deletePlaylistRow } from './playlists';
import { readAllPages } from '../../../dev/inspect/readAllPages';
import { importEntries } from '../../../test/importEntries';
import { findItemsByTitle } from '../catalog/itemPages';

const toEntries = (names) => names.map((name) => ({ name }));
const getTarget = (name) => ({ itemType: 'live', itemId: `live;General;${name}` });

async function importWithFavorites(channelNames, favoriteNames) {
  const library = await importEntries(toEntries(channelNames));
  for (const name of favoriteNames)
    await addFavorite(library.storage.userDatabase, library.playlistId, getTarget(name));
  return library;
}

function readPage({ storage: { userDatabase }, playlistId, scope }, kind = 'live', cursor = null) {
  return listFavoriteItemPage(scope, { userDatabase, playlistId, kind }, cursor);
}

async function listNames(library) {
  const favorites = await readAllPages((cursor) => readPage(library, 'live', cursor));
  return favorites.map(({ item }) => item.name);
}

it('lists favorites newest first across pages', async () => {
  const names = range(70).map((index) => `Channel ${index}`);
  const library = await importWithFavorites(names, names);

  expect(await listNames(library)).toEqual(names.reverse());
});

it('stores a favorite once when it is added twice', async () => {
  const library = await importWithFavorites(['Kuzey'], ['Kuzey', 'Kuzey']);

  expect(await listNames(library)).toEqual(['Kuzey']);
});

it('removes only the given favorite', async () => {
  const library = await importWithFavorites(['Kuzey', 'Volta'], ['Kuzey', 'Volta']);

  await removeFavorite(library.storage.userDatabase, library.playlistId, getTarget('Kuzey'));

  expect(await listNames(library)).toEqual(['Volta']);
});

it('omits a favorite whose category is excluded', async () => {
  const library = await importWithFavorites(['Kuzey'], ['Kuzey']);
  const scope = { ...library.scope, lockedCategoryIds: ['live;General'] };

  expect(await listNames({ ...library, scope })).toEqual([]);
});

it('reads past a whole page of favorites whose items are absent', async () => {
  const absentNames = range(60).map((index) => `Absent ${index}`);
  const library = await importWithFavorites(['Kuzey'], ['Kuzey', ...absentNames]);

  expect((await readPage(library)).items).toMatchObject([{ item: { name: 'Kuzey' } }]);
});

it('lists a favorite again when a refresh restores its item', async () => {
  const library = await importWithFavorites(['Kuzey'], ['Kuzey']);

  await library.refreshEntries(toEntries(['Volta']));
  const scope = await library.refreshEntries(toEntries(['Volta', 'Kuzey']));

  expect(await listNames({ ...library, scope })).toEqual(['Kuzey']);
});

it('deletes the favorites of a deleted playlist', async () => {
  const { storage, playlistId } = await importWithFavorites(['Kuzey'], ['Kuzey']);

  await deletePlaylistRow(storage.userDatabase, playlistId);

  expect(await listFavoriteIds(storage.userDatabase, playlistId, 'live')).toEqual([]);
});

describe('an episode that the catalog does not hold', () => {
  async function readFavoriteEpisode() {
    const library = await importEntries([{ name: 'Ninety Pines S01E01', kind: 'series' }]);
    const [{ id: seriesId }] = await findItemsByTitle(library.scope, 'series', 'Ninety Pines');
    await addFavorite(library.storage.userDatabase, library.playlistId, {
      itemType: 'episode',
      itemId: `${seriesId};7`,
      episode: { seriesId, season: 2, number: 3, title: 'Fog', streamUrl: 'http://tv.example/7' },
    });
    return (await readPage(library, 'series')).items[0];
  }

  it('resolves through its series', async () => {
    expect(await readFavoriteEpisode()).toMatchObject({
      item: { title: 'Ninety Pines' },
      target: { episode: { season: 2, number: 3, title: 'Fog' } },
    });
  });

  it('is stored without its stream URL', async () => {
    expect((await readFavoriteEpisode()).target.episode).not.toHaveProperty('streamUrl');
  });
});
