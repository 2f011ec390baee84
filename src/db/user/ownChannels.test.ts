import range from 'lodash/range';

import { moveFavorite, restoreFavorites } from './favoriteOrder';
import { removeFavorite } from './favorites';
import { saveHistoryEntry } from './history';
import { deleteNamedList, saveNamedList } from './namedLists';
import { freezeRecentList, listOwnChannelPage } from './ownChannels';
import { importEntries } from '../../../test/importEntries';
import { openScope } from '../../../test/testStorage';
import { addFavoriteVersions, describeVersions } from '../../../test/viewerLibrary';

const NAMES = ['Ada', 'Bora', 'Çınar', 'Deniz'];
const OTHER_NAMES = range(25).map((index) => `Channel ${index}`);
const ENTRIES = [...NAMES, ...OTHER_NAMES].map((name) => ({
  name,
  group: name === 'Bora' ? 'Night' : 'General',
}));
const FAVORITES = { listType: 'favorites' };
const RECENT = { listType: 'recent' };

let library;
let userDatabase;
let playlistId;
let favoriteList;

beforeEach(async () => {
  library = await importEntries(ENTRIES);
  userDatabase = library.storage.userDatabase;
  playlistId = library.playlistId;
  favoriteList = { playlistId, listId: null, mergesVersions: true };
  await addFavoriteVersions(library, NAMES);
});

async function listChannels(list, lockedCategoryIds) {
  const scope = await openScope(library.storage, playlistId, lockedCategoryIds);
  return (await listOwnChannelPage({ userDatabase, playlistId, scope }, list, null)).items;
}

async function listNames(list, lockedCategoryIds) {
  return (await listChannels(list, lockedCategoryIds)).map(({ name }) => name);
}

async function moveAfter(name, previousName) {
  const names = previousName ? [name, previousName] : [name];
  const [target, previousTarget = null] = await describeVersions(library, names);
  await moveFavorite(userDatabase, favoriteList, { target, previousTarget });
}

async function playChannels(names, startMs = 0) {
  for (const [index, target] of (await describeVersions(library, names)).entries()) {
    const updatedAt = new Date(startMs + index).toISOString();
    await saveHistoryEntry(userDatabase, playlistId, target, { updatedAt });
  }
}

describe('Favorites', () => {
  it.each([
    ['Çınar', null, ['Çınar', 'Ada', 'Bora', 'Deniz']],
    ['Deniz', 'Ada', ['Ada', 'Deniz', 'Bora', 'Çınar']],
    ['Ada', 'Bora', ['Bora', 'Ada', 'Çınar', 'Deniz']],
    ['Ada', 'Deniz', ['Bora', 'Çınar', 'Deniz', 'Ada']],
  ])('moves %s after %s', async (name, previousName, expectedNames) => {
    await moveAfter(name, previousName);

    expect(await listNames(FAVORITES)).toEqual(expectedNames);
  });

  it('keeps its order when a refresh reorders and regroups the channels', async () => {
    await moveAfter('Çınar', null);

    await library.refreshEntries(ENTRIES.map(({ name }) => ({ name, group: 'TV' })).reverse());

    expect(await listNames(FAVORITES)).toEqual(['Çınar', 'Ada', 'Bora', 'Deniz']);
  });

  it('restores a removed channel to its position', async () => {
    const [target] = await describeVersions(library, ['Bora']);
    const rows = await removeFavorite(userDatabase, favoriteList, target);

    await restoreFavorites(userDatabase, rows);

    expect(await listNames(FAVORITES)).toEqual(NAMES);
  });

  it('is searched without case and accents', async () => {
    expect(await listNames({ ...FAVORITES, search: 'CIN' })).toEqual(['Çınar']);
  });
});

describe('a named list', () => {
  let listId;

  beforeEach(async () => {
    listId = (await saveNamedList(userDatabase, { playlistId, name: 'Sports' })).id;
    await addFavoriteVersions(library, ['Deniz', 'Channel 1', 'Bora'], listId);
  });

  it('has its own channels and order', async () => {
    await moveAfter('Bora', null);

    expect(await listNames({ ...FAVORITES, listId })).toEqual(['Deniz', 'Channel 1', 'Bora']);
  });

  it('omits a locked channel', async () => {
    expect(await listNames({ ...FAVORITES, listId }, ['live;Night'])).toEqual([
      'Deniz',
      'Channel 1',
    ]);
  });

  it('is deleted without a change to Favorites', async () => {
    await deleteNamedList(userDatabase, listId);

    expect(await listNames(FAVORITES)).toEqual(NAMES);
  });
});

describe('Recent', () => {
  it('lists the last 20 channels, newest first', async () => {
    await playChannels(OTHER_NAMES);

    expect(await listNames(RECENT)).toEqual(OTHER_NAMES.slice(5).reverse());
  });

  it('omits a locked channel', async () => {
    await playChannels(['Ada', 'Bora']);

    expect(await listNames(RECENT, ['live;Night'])).toEqual(['Ada']);
  });

  it('keeps a frozen order while its channels are played', async () => {
    await playChannels(['Ada', 'Bora', 'Deniz']);
    const frozenList = freezeRecentList(await listChannels(RECENT));

    await playChannels(['Bora', 'Çınar'], 1000);

    expect(await listNames(frozenList)).toEqual(['Deniz', 'Bora', 'Ada']);
  });
});
