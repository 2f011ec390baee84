import range from 'lodash/range';

import { clearHistory } from './clearHistory';
import { deleteHistoryEntries, findHistoryEntry, saveHistoryEntry } from './history';
import { describeEpisode } from './itemTargets';
import { history } from './schema.history';
import { itemReferences } from './schema.itemReferences';
import { saveWatchedMarks } from './watchedMarks';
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

const saveMarks = (targets, { isWatched = true, mergesVersions = true } = {}) =>
  saveWatchedMarks(database, playlistId, { targets, isWatched, mergesVersions });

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
    await saveMarks([ultraHd]);

    await saveHistoryEntry(database, playlistId, fullHd, { positionSec: 5 });

    expect(await findHistoryEntry(database, playlistId, fullHd)).toMatchObject({ finished: true });
  });

  it('keeps its position when the other version is marked', async () => {
    await saveMarks([fullHd]);

    expect(await findHistoryEntry(database, playlistId, fullHd)).toMatchObject({
      positionSec: 600,
      finished: true,
    });
  });

  it('is listed once for each played version without mergesVersions', async () => {
    await saveHistoryEntry(database, playlistId, fullHd, { positionSec: 60 });

    expect(await listNames({ mergesVersions: false })).toEqual([
      'Kum (2021) 1080p',
      'Kum (2021) 4K',
    ]);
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

describe('saveWatchedMarks', () => {
  it.each([
    ['a started item', { positionSec: 60, durationSec: 900, finished: false }],
    ['a finished item', { positionSec: 900, durationSec: 900, finished: true }],
  ])('restores the entry of %s when its mark is toggled twice', async (_description, fields) => {
    const [target] = await describeVersions(library, ['Kum (2021) 4K']);
    const entry = { ...fields, updatedAt: '2020-01-01T00:00:00.000Z' };
    await saveHistoryEntry(database, playlistId, target, entry);

    await saveMarks([target], { isWatched: !entry.finished });
    await saveMarks([target], { isWatched: entry.finished });

    expect(await findHistoryEntry(database, playlistId, target)).toMatchObject(entry);
  });

  it('leaves no entry for an unplayed item whose mark is toggled twice', async () => {
    const targets = await describeVersions(library, ['Kum (2021) 4K']);

    await saveMarks(targets);
    await saveMarks(targets, { isWatched: false });

    expect(await database.$count(history)).toBe(0);
  });

  it('does not add an item that was never played to the page', async () => {
    await saveMarks(await describeVersions(library, ['Kum (2021) 4K']));

    expect(await listNames()).toEqual([]);
  });

  it('marks 4,000 episodes', async () => {
    const series = (await listVersions(library)).find(({ kind }) => kind === 'series');
    const targets = range(1, 4001).map((number) =>
      describeEpisode(series, { id: `${series.id};s1e${number}`, season: 1, number, title: '' })
    );

    await saveMarks(targets);

    expect(await database.$count(history)).toBe(4000);
  });
});
