import { observable } from '@legendapp/state';

import { findHistoryEntry } from '~/db/user/history';
import { createLockPolicy } from '~/parental/lockPolicy';

import { createPlaybackLibrary } from './createPlaybackLibrary';
import { importEntries } from '../../test/importEntries';
import { openWatchHistory } from '../../test/watchHistory';

let history;
let library;
let target;
let readItem;

beforeEach(async () => {
  const copy = { name: 'Liman S01E01', kind: 'series' };
  const { storage, playlistId } = await importEntries([
    copy,
    copy,
    { name: 'Liman S00E01', kind: 'series' },
  ]);
  history = await openWatchHistory({ storage, playlistId });
  library = createPlaybackLibrary({
    storage,
    lockPolicy: createLockPolicy(observable(false)),
    platform: 'ios',
    getDefaultEngine: () => 'native',
    onHistoryChange() {},
  });
  [target] = await history.listEpisodeTargets('Liman', 1);
  readItem = () => library.readItem({ playlistId, itemType: 'episode', itemId: target.itemId });
  await history.playEpisode('Liman', { season: 1, number: 1, positionSec: 600 });
});

it('gives an episode the streams of all its copies', async () => {
  expect((await readItem()).streams.map(({ source }) => source.uri)).toEqual([
    'http://tv.example/series/0.mp4',
    'http://tv.example/series/1.mp4',
  ]);
});

it('gives the last special no next episode', async () => {
  [target] = await history.listEpisodeTargets('Liman', 0);

  expect((await readItem()).nextEpisode).toBeNull();
});

it('resumes an episode at the position of its other copy', async () => {
  expect((await readItem()).startPositionSec).toBe(600);
});

it('starts an episode that is marked as watched from the beginning', async () => {
  await history.markSeasonWatched('Liman', 1);

  expect(await readItem()).toMatchObject({ startPositionSec: 0, skipsSavedPosition: true });
});

it.each([
  [629, false],
  [630, true],
])('counts a playback from 600 s to %d s as a viewing: %s', async (positionSec, isViewing) => {
  const { userDatabase, playlistId } = history.context;
  const { viewedAt } = await findHistoryEntry(userDatabase, playlistId, target);

  await library.saveHistory(await readItem(), { positionSec, durationSec: 3600 });

  const entry = await findHistoryEntry(userDatabase, playlistId, target);
  expect(entry.viewedAt > viewedAt).toBe(isViewing);
});
