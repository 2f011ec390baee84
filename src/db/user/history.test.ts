import range from 'lodash/range';

import { clearHistory } from './clearHistory';
import { deleteHistoryEntries, findHistoryEntry, markWatched, saveHistoryEntry } from './history';
import { describeEpisode } from './itemTargets';
import { history } from './schema.history';
import { itemReferences } from './schema.itemReferences';
import { formatPlaylist } from '../../../test/formatPlaylist';
import { importEntries } from '../../../test/importEntries';
import { serveBody } from '../../../test/testProvider';
import { addM3uPlaylist, openScope } from '../../../test/testStorage';
import {
  addFavoriteVersions,
  describeVersions,
  listHistory,
  listVersions,
} from '../../../test/viewerLibrary';

const getChannelNames = (channelCount) => range(channelCount).map((index) => `Channel ${index}`);

const ENTRIES = [
  ...getChannelNames(130).map((name, index) => ({ name, group: index < 3 ? 'News' : 'Sports' })),
  { name: 'Kum (2021) 1080p', kind: 'movie' },
  { name: 'Kum (2021) 4K', kind: 'movie' },
  { name: 'Liman S01E01', kind: 'series' },
];

let library;
let database;
let playlistId;

beforeEach(async () => {
  library = await importEntries(ENTRIES);
  database = library.storage.userDatabase;
  playlistId = library.playlistId;
});

/** Saves one entry for each name, `intervalMs` apart. */
async function addEntries(names, intervalMs = 1000) {
  for (const [index, target] of (await describeVersions(library, names)).entries()) {
    const updatedAt = new Date(index * intervalMs).toISOString();
    await saveHistoryEntry(database, playlistId, target, { updatedAt });
  }
}

async function listNames(scopeChanges, listedLibrary = library) {
  return (await listHistory(listedLibrary, scopeChanges)).map(({ item }) => item.providerName);
}

const addOtherPlaylist = () =>
  addM3uPlaylist(library.storage, serveBody(formatPlaylist(ENTRIES)), 'Travel');

it('moves a channel that is watched again to the top', async () => {
  await addEntries(getChannelNames(3));
  const [target] = await describeVersions(library, ['Channel 0']);

  await saveHistoryEntry(database, playlistId, target);

  expect(await listNames()).toEqual(['Channel 0', 'Channel 2', 'Channel 1']);
});

it('pages through entries that have the same updatedAt without a gap or a repeat', async () => {
  await addEntries(getChannelNames(100), 0);

  expect(await listNames()).toEqual(getChannelNames(100).reverse());
});

it('reads past whole pages of locked entries', async () => {
  await addEntries(getChannelNames(130));

  expect(await listNames({ lockedCategoryIds: ['live;Sports'] })).toEqual([
    'Channel 2',
    'Channel 1',
    'Channel 0',
  ]);
});

it('lists no entry of another playlist that has the same items', async () => {
  await addEntries(['Channel 0']);

  expect(await listNames({}, { ...library, playlistId: await addOtherPlaylist() })).toEqual([]);
});

it('deletes no entry of another playlist that has the same item', async () => {
  await addEntries(['Channel 0']);
  const targets = await describeVersions(library, ['Channel 0']);

  await deleteHistoryEntries(database, await addOtherPlaylist(), targets);

  expect(await listNames()).toEqual(['Channel 0']);
});

describe('a movie with two versions', () => {
  let fullHd;
  let ultraHd;

  beforeEach(async () => {
    [fullHd, ultraHd] = await describeVersions(library, ['Kum (2021) 1080p', 'Kum (2021) 4K']);
    const progress = { positionSec: 600, durationSec: 900, updatedAt: '2020-01-01T00:00:00.000Z' };
    await saveHistoryEntry(database, playlistId, ultraHd, progress);
  });

  it('resumes each version at the newest position', async () => {
    await saveHistoryEntry(database, playlistId, fullHd, { positionSec: 60 });

    expect(await findHistoryEntry(database, playlistId, ultraHd)).toMatchObject({
      positionSec: 60,
    });
  });

  it('is listed once, as the version that was played last', async () => {
    await saveHistoryEntry(database, playlistId, fullHd, { positionSec: 60 });

    expect(await listNames()).toEqual(['Kum (2021) 1080p']);
  });

  it('stays watched when a save for its other version omits finished', async () => {
    await markWatched(database, playlistId, [ultraHd]);

    await saveHistoryEntry(database, playlistId, fullHd, { positionSec: 5 });

    expect(await findHistoryEntry(database, playlistId, fullHd)).toMatchObject({ finished: true });
  });

  it('loses the entries of both versions in one removal', async () => {
    await saveHistoryEntry(database, playlistId, fullHd, { positionSec: 60 });

    await deleteHistoryEntries(database, playlistId, [fullHd]);

    expect(await findHistoryEntry(database, playlistId, ultraHd)).toBeNull();
  });
});

describe('clearHistory', () => {
  async function clearWithLockedSports(clearedPlaylistId = playlistId) {
    await clearHistory(database, clearedPlaylistId, {
      scope: await openScope(library.storage, clearedPlaylistId, ['live;Sports']),
      isUnlistedTargetLocked: ({ categoryName }) => categoryName === 'Sports',
    });
  }

  it('keeps only the locked entries', async () => {
    await addEntries(['Channel 0', 'Channel 3']);

    await clearWithLockedSports();

    expect(await listNames()).toEqual(['Channel 3']);
  });

  it('judges the entry of an absent item by its stored category', async () => {
    await addEntries(['Channel 0', 'Channel 3']);
    await library.refreshEntries(ENTRIES.slice(4));

    await clearWithLockedSports();

    await library.refreshEntries(ENTRIES);
    expect(await listNames()).toEqual(['Channel 3']);
  });

  it("keeps another playlist's entries", async () => {
    await addEntries(['Channel 0']);

    await clearWithLockedSports(await addOtherPlaylist());

    expect(await listNames()).toEqual(['Channel 0']);
  });

  it('deletes the stored names of the items that have no other data', async () => {
    await addEntries(['Channel 0', 'Channel 1']);
    await addFavoriteVersions(library, ['Channel 1']);

    await clearWithLockedSports();

    expect(await database.select().from(itemReferences)).toMatchObject([
      { providerName: 'Channel 1' },
    ]);
  });
});

describe('markWatched', () => {
  it('moves the position of a started item to its end', async () => {
    const [target] = await describeVersions(library, ['Kum (2021) 4K']);
    await saveHistoryEntry(database, playlistId, target, { positionSec: 60, durationSec: 900 });

    await markWatched(database, playlistId, [target]);

    expect(await findHistoryEntry(database, playlistId, target)).toMatchObject({
      positionSec: 900,
      finished: true,
    });
  });

  it('does not add an item that was never played to the page', async () => {
    await markWatched(database, playlistId, await describeVersions(library, ['Kum (2021) 4K']));

    expect(await listNames()).toEqual([]);
  });

  it('marks 4,000 episodes', async () => {
    const series = (await listVersions(library)).find(({ kind }) => kind === 'series');
    const targets = range(1, 4001).map((number) =>
      describeEpisode(series, { id: `${series.id};s1e${number}`, season: 1, number, title: '' })
    );

    await markWatched(database, playlistId, targets);

    expect(await database.$count(history)).toBe(4000);
  });
});
