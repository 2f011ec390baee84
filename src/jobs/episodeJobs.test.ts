import range from 'lodash/range';

import { addFavorites } from '~/db/user/favorites';
import { getPlaylist } from '~/db/user/playlists';
import { listContinueWatching } from '~/playback/continueWatching';
import { readSeriesWatchStates } from '~/playback/watchStates';

import { findDueEpisodeCheck } from './episodeJobs';
import { importApiRows } from '../../test/importApiRows';
import { serveEpisodes } from '../../test/serveEpisodes';
import { provider } from '../../test/testProvider';
import { addFavoriteVersions, listFavorites, listHistory } from '../../test/viewerLibrary';
import { openWatchHistory } from '../../test/watchHistory';

const NAMES = ['Liman', 'Poyraz', ...range(31).map((index) => `Series ${index}`)];

let library;
let history;

beforeEach(async () => {
  library = await importApiRows(
    NAMES.map((name, index) => ({ id: index + 1, kind: 'series', name }))
  );
  history = await openWatchHistory(library);
  serveEpisodes([1, 2, 3]);
});

async function findDueJob({ launchedAtMs = 0, nowMs = Date.now() } = {}) {
  const { storage, playlistId } = library;
  return findDueEpisodeCheck(
    { storage, launchedAtMs, reportChange: async () => {} },
    await getPlaylist(storage.userDatabase, playlistId),
    { nowMs, isActivePlaylist: true }
  );
}

/** Runs the job that is due at a launch after every earlier fetch. */
async function runLaunchCheck() {
  const nowMs = Date.now() + 1;
  const job = await findDueJob({ launchedAtMs: nowMs, nowMs });
  const { signal } = new AbortController();
  provider.requests.length = 0;
  await job.run({ signal, runTransfer: (transfer) => transfer(new AbortController().signal) });
}

const listItems = () => listContinueWatching(history.context, 'series');

describe('the schedule', () => {
  it('has no job while no series is watched or a favorite', async () => {
    expect(await findDueJob()).toBeNull();
  });

  it.each([
    { hours: 1, isDue: false },
    { hours: 3, isDue: true },
    { hours: -3, isDue: true },
  ])('has isDue=$isDue $hours hours after a fetch', async ({ hours, isDue }) => {
    await history.playEpisode('Liman', { season: 1, number: 1 });

    expect((await findDueJob({ nowMs: Date.now() + hours * 3_600_000 })) !== null).toBe(isDue);
  });

  it('has a job after a refresh', async () => {
    await history.playEpisode('Liman', { season: 1, number: 1 });

    await library.refreshRows([{ id: 1, kind: 'series', name: 'Liman' }]);

    expect(await findDueJob()).toMatchObject({ name: 'checkEpisodes' });
  });

  it('checks a watched series and a favorite at launch', async () => {
    await history.playEpisode('Liman', { season: 1, number: 1 });
    await addFavoriteVersions(library, ['Poyraz']);

    await runLaunchCheck();

    expect(provider.requests).toHaveLength(2);
  });

  it('checks at most 30 series in one run', async () => {
    await addFavoriteVersions(library, NAMES);

    await runLaunchCheck();

    expect(provider.requests).toHaveLength(30);
  });

  it.each([
    ['unauthorized', { auth: 0 }],
    ['expired', { auth: 1, status: 'Expired' }],
  ])('sends no second request for an account that is %s', async (code, userInfo) => {
    await addFavoriteVersions(library, ['Liman', 'Poyraz']);
    provider.bodiesByAction.set('get_series_info', JSON.stringify({ user_info: userInfo }));

    await expect(runLaunchCheck()).rejects.toMatchObject({ code });

    expect(provider.requests).toHaveLength(1);
  });
});

describe('a new episode', () => {
  it('brings its series to the front of Continue Watching', async () => {
    await history.playEpisode('Liman', { season: 1, number: 3 });
    serveEpisodes([1, 2, 3, 4]);
    await history.playEpisode('Poyraz', { season: 1, number: 1 });

    await runLaunchCheck();

    expect(await listItems()).toMatchObject([
      { item: { title: 'Liman' }, episode: { number: 4, isNew: true } },
      { item: { title: 'Poyraz' }, newEpisodeCount: 0 },
    ]);
  });

  it('ends the watched state of its series, although it replaces an earlier episode', async () => {
    await history.markSeasonWatched('Liman', 1);
    serveEpisodes([2, 3, 4]);

    await runLaunchCheck();

    expect([...(await readSeriesWatchStates(history.context)).values()]).toEqual([
      { type: 'series-started', latestEpisode: { season: 1, number: 3 } },
    ]);
  });

  it('is offered for a favorite that was never played', async () => {
    await addFavoriteVersions(library, ['Liman']);
    await runLaunchCheck();
    serveEpisodes([1, 2, 3, 4]);

    await runLaunchCheck();

    expect(await listItems()).toMatchObject([{ episode: { number: 4, isNew: true } }]);
  });

  it('is not offered while its series is locked', async () => {
    await history.playEpisode('Liman', { season: 1, number: 3 });
    serveEpisodes([1, 2, 3, 4]);
    await runLaunchCheck();

    history.context.scope.lockedCategoryIds = ['series:General'];

    expect(await listItems()).toEqual([]);
  });

  it('is not one that the provider has only uploaded again', async () => {
    await history.playEpisode('Liman', { season: 1, number: 1 });
    serveEpisodes([1, { episode_num: 2, id: 99, added: Math.floor(Date.now() / 1000) }, 3]);

    await runLaunchCheck();

    expect(await listItems()).toMatchObject([{ newEpisodeCount: 0 }]);
  });
});

describe('a half-watched favorite episode that the provider removes', () => {
  beforeEach(async () => {
    await history.playEpisode('Liman', { season: 1, number: 2, positionSec: 600 });
    const [, target] = await history.listEpisodeTargets('Liman', 1);
    await addFavorites(library.storage.userDatabase, library.playlistId, [target]);
    serveEpisodes([1, 3]);
    await runLaunchCheck();
  });

  it('is replaced by the next one in Continue Watching', async () => {
    expect(await listItems()).toMatchObject([{ episode: { number: 3 }, progress: null }]);
  });

  it.each([
    ['Favorites', listFavorites],
    ['History', listHistory],
  ])('is omitted from %s', async (_name, listRows) => {
    expect(await listRows(library)).toEqual([]);
  });

  it('returns to Favorites when the provider lists it again', async () => {
    serveEpisodes([1, 2, 3]);

    await runLaunchCheck();

    expect(await listFavorites(library)).toMatchObject([{ target: { number: 2 } }]);
  });
});

it('keeps the stored episodes when the provider answers with none', async () => {
  await history.playEpisode('Liman', { season: 1, number: 1 });
  serveEpisodes([]);

  await runLaunchCheck();

  expect(await listItems()).toMatchObject([{ episode: { number: 2 } }]);
});
