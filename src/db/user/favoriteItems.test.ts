import range from 'lodash/range';

import { recoverStorage } from '~/importer/recoverStorage';

import { addFavorites, getFavoriteKey, listFavoriteKeys, removeFavorite } from './favorites';
import { describeEpisode } from './itemTargets';
import { itemReferences } from './schema.itemReferences';
import { importApiRows } from '../../../test/importApiRows';
import { importEntries } from '../../../test/importEntries';
import {
  addFavoriteVersions,
  describeVersions,
  listFavoriteNames,
  listFavorites,
  listVersions,
} from '../../../test/viewerLibrary';

async function importWithFavorites(channelNames) {
  const library = await importEntries(channelNames.map((name) => ({ name })));
  await addFavoriteVersions(library, channelNames);
  return library;
}

const getList = ({ playlistId }, mergesVersions = true) => ({
  playlistId,
  listId: null,
  mergesVersions,
});

async function removeByName(library, name, list = getList(library)) {
  const [target] = await describeVersions(library, [name]);
  return removeFavorite(library.storage.userDatabase, list, target);
}

it('lists favorites in the order in which they were added, across pages', async () => {
  const names = range(70).map((index) => `Channel ${index}`);
  const library = await importEntries(names.map((name) => ({ name })));

  await addFavoriteVersions(library, names.slice(1));
  await addFavoriteVersions(library, ['Channel 0']);

  expect(await listFavoriteNames(library)).toEqual([...names.slice(1), 'Channel 0']);
});

it('keeps the position of a favorite that is added again', async () => {
  const library = await importWithFavorites(['Kuzey', 'Volta']);

  await addFavoriteVersions(library, ['Kuzey']);

  expect(await listFavoriteNames(library)).toEqual(['Kuzey', 'Volta']);
});

it('removes only the given favorite', async () => {
  const library = await importWithFavorites(['Kuzey', 'Volta']);

  await removeByName(library, 'Kuzey');

  expect(await listFavoriteNames(library)).toEqual(['Volta']);
});

it("deletes a removed favorite's reference at the next launch", async () => {
  const library = await importWithFavorites(['Kuzey', 'Volta']);
  await removeByName(library, 'Kuzey');

  await recoverStorage(library.storage);

  expect(await library.storage.userDatabase.select().from(itemReferences)).toMatchObject([
    { providerName: 'Volta' },
  ]);
});

describe('a favorite channel with two versions', () => {
  let library;

  beforeEach(async () => {
    library = await importEntries([
      { name: 'TR: Kuzey SD', group: 'Basic' },
      { name: 'TR: Kuzey HD', group: 'Premium' },
    ]);
    await addFavoriteVersions(library, ['TR: Kuzey HD']);
  });

  it.each([
    [{}, ['TR: Kuzey HD']],
    [{ hiddenCategoryIds: ['live;Premium'] }, ['TR: Kuzey SD']],
    [{ hiddenCategoryIds: ['live;Premium', 'live;Basic'] }, ['TR: Kuzey HD']],
    [{ lockedCategoryIds: ['live;Premium'], hiddenCategoryIds: ['live;Basic'] }, ['TR: Kuzey SD']],
    [{ lockedCategoryIds: ['live;Premium', 'live;Basic'] }, []],
  ])('is listed in the scope %j as %j', async (scopeChanges, expectedNames) => {
    expect(await listFavoriteNames(library, scopeChanges)).toEqual(expectedNames);
  });

  it('makes its other version a favorite', async () => {
    const [target] = await describeVersions(library, ['TR: Kuzey SD']);

    const keys = await listFavoriteKeys(library.storage.userDatabase, getList(library), 'live');

    expect(keys).toEqual([getFavoriteKey(getList(library), target)]);
  });

  it('is listed once when both versions are stored', async () => {
    await addFavoriteVersions(library, ['TR: Kuzey SD']);

    expect(await listFavoriteNames(library)).toEqual(['TR: Kuzey HD']);
  });

  it('is removed on its own while versions are not merged', async () => {
    await addFavoriteVersions(library, ['TR: Kuzey SD']);

    await removeByName(library, 'TR: Kuzey HD', getList(library, false));

    expect(await listFavoriteNames(library, { mergesVersions: false })).toEqual(['TR: Kuzey SD']);
  });

  it('is removed through its other version', async () => {
    await removeByName(library, 'TR: Kuzey SD');

    expect(await listFavoriteNames(library)).toEqual([]);
  });
});

describe('a favorite episode of a series whose episodes were not fetched', () => {
  let library;

  beforeEach(async () => {
    library = await importApiRows([{ id: 7, name: 'Ninety Pines', kind: 'series' }]);
    const [series] = await listVersions(library);
    const episode = { id: `${series.id};s2e3`, season: 2, number: 3, title: 'Fog' };
    await addFavorites(library.storage.userDatabase, library.playlistId, [
      describeEpisode(series, { ...episode, streamUrl: 'http://tv.example/7' }),
    ]);
  });

  it('resolves through its series', async () => {
    expect(await listFavorites(library)).toMatchObject([
      { item: { title: 'Ninety Pines' }, target: { season: 2, number: 3, title: 'Fog' } },
    ]);
  });

  it('is stored without its stream URL', async () => {
    const rows = await library.storage.userDatabase.select().from(itemReferences);

    expect(JSON.stringify(rows)).not.toContain('tv.example');
  });
});
