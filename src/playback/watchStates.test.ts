import { findItemsByTitle } from '~/db/catalog/itemPages';
import { findItemTarget } from '~/db/user/itemTargets';

import { saveProgress } from './resume';
import { readMovieWatchStates, readSeriesWatchStates } from './watchStates';
import { importEntries } from '../../test/importEntries';

it.each([
  [10, undefined],
  [250, { type: 'movie-started', progressRatio: 0.25 }],
  [990, { type: 'watched' }],
])('gives a movie stopped at %i of 1000 s the state %j', async (positionSec, expectedState) => {
  const { storage, playlistId, scope } = await importEntries([
    { name: 'Deep Hush', kind: 'movie' },
  ]);
  const target = await findItemTarget(scope, 'movie', 'movie;General;Deep Hush');

  await saveProgress(storage.userDatabase, playlistId, target, { positionSec, durationSec: 1000 });

  expect(
    (await readMovieWatchStates({ ...storage, scope, playlistId })).get(target.groupKey)
  ).toEqual(expectedState);
});

it.each([
  [[1, 2], { type: 'series-started', latestEpisode: { season: 1, number: 2 } }],
  [[1, 2, 3], { type: 'watched' }],
])('gives a series with episodes %j of 3 finished the state %j', async (numbers, expectedState) => {
  const { storage, playlistId, scope } = await importEntries(
    [1, 2, 3].map((number) => ({ name: `Ninety Pines S01E0${number}`, kind: 'series' }))
  );
  const [{ id, groupKey }] = await findItemsByTitle(scope, 'series', 'Ninety Pines');

  for (const number of numbers) {
    const target = await findItemTarget(scope, 'episode', `${id};s1e${number}`);
    const progress = { positionSec: 1000, durationSec: 1000 };
    await saveProgress(storage.userDatabase, playlistId, target, progress);
  }

  expect((await readSeriesWatchStates({ ...storage, scope, playlistId })).get(groupKey)).toEqual(
    expectedState
  );
});
