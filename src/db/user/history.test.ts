import range from 'lodash/range';

import { createNamedCategoryId, createNamedItemId } from '~/iptv/ids';

import {
  clearHistory,
  deleteHistoryEntries,
  findHistoryEntry,
  getEpisodeTarget,
  markWatched,
  saveHistoryEntry,
} from './history';
import { listHistoryPage } from './historyPages';
import { history } from './schema.history';
import { formatPlaylist } from '../../../test/formatPlaylist';
import { serveBody } from '../../../test/testProvider';
import { addM3uPlaylist, createTestStorage, openScope } from '../../../test/testStorage';

const CHANNELS = range(130).map((index) => ({
  name: `Channel ${index}`,
  group: index < 3 ? 'News' : 'Sports',
}));

let storage;
let playlistId;

beforeEach(async () => {
  storage = await createTestStorage();
  playlistId = await addChannelPlaylist('Home');
});

const addChannelPlaylist = (name) =>
  addM3uPlaylist(storage, serveBody(formatPlaylist(CHANNELS)), name);

function getTarget(channelIndex) {
  const { group, name } = CHANNELS[channelIndex];
  return { itemType: 'live', itemId: createNamedItemId('live', group, name) };
}

/** Adds one entry for each index, `intervalMs` apart. */
function addEntries(channelIndexes, intervalMs = 1000) {
  const entries = channelIndexes.map((channelIndex, order) => ({
    playlistId,
    ...getTarget(channelIndex),
    updatedAt: new Date(order * intervalMs).toISOString(),
  }));
  return storage.userDatabase.insert(history).values(entries);
}

async function readPage({ cursor = null, lockedCategoryIds = [], id = playlistId } = {}) {
  const scope = await openScope(storage, id, lockedCategoryIds);
  const { items, nextCursor } = await listHistoryPage(storage.userDatabase, id, scope, cursor);
  return { names: items.map(({ item }) => item.name), nextCursor };
}

it('moves a channel that is watched again to the top', async () => {
  await addEntries([0, 1, 2]);

  await saveHistoryEntry(storage.userDatabase, playlistId, getTarget(0));

  expect((await readPage()).names).toEqual(['Channel 0', 'Channel 2', 'Channel 1']);
});

it('pages through entries that have the same updatedAt without a gap or a repeat', async () => {
  await addEntries(range(100), 0);

  const firstPage = await readPage();
  const secondPage = await readPage({ cursor: firstPage.nextCursor });

  expect([firstPage.names.length, secondPage.names.length]).toEqual([60, 40]);
  expect(new Set([...firstPage.names, ...secondPage.names]).size).toBe(100);
});

it('reads past whole pages of excluded entries', async () => {
  await addEntries(range(130));

  const page = await readPage({ lockedCategoryIds: [createNamedCategoryId('live', 'Sports')] });

  expect(page).toEqual({ names: ['Channel 2', 'Channel 1', 'Channel 0'], nextCursor: null });
});

it('lists no entry of another playlist that has the same items', async () => {
  await addEntries([0]);

  expect((await readPage({ id: await addChannelPlaylist('Travel') })).names).toEqual([]);
});

it.each([clearHistory, deleteHistoryEntries])(
  "%p keeps another playlist's entries",
  async (deleteEntries) => {
    await addEntries([0]);

    await deleteEntries(storage.userDatabase, await addChannelPlaylist('Travel'), [
      getTarget(0).itemId,
    ]);

    expect((await readPage()).names).toEqual(['Channel 0']);
  }
);

describe('markWatched', () => {
  it('moves the position of a started item to its end', async () => {
    const target = { itemType: 'movie', itemId: 'movie:1' };
    await saveHistoryEntry(storage.userDatabase, playlistId, target, {
      positionSec: 60,
      durationSec: 900,
    });

    await markWatched(storage.userDatabase, playlistId, [target]);

    expect(
      await findHistoryEntry(storage.userDatabase, playlistId, 'movie', 'movie:1')
    ).toMatchObject({ positionSec: 900, finished: true });
  });

  it('does not add an item that was never played to the page', async () => {
    await markWatched(storage.userDatabase, playlistId, [getTarget(0)]);

    expect((await readPage()).names).toEqual([]);
  });

  it('marks 4,000 episodes', async () => {
    const targets = range(1, 4001).map((number) =>
      getEpisodeTarget({
        id: `series:1;${number}`,
        seriesId: 'series:1',
        season: 1,
        number,
        title: '',
      })
    );

    await markWatched(storage.userDatabase, playlistId, targets);

    expect(await storage.userDatabase.$count(history)).toBe(4000);
  });
});
