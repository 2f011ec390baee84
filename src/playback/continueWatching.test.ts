import range from 'lodash/range';

import { listContinueWatching } from './continueWatching';
import { readUpcomingRecords } from './seriesRecords';
import { importEntries } from '../../test/importEntries';
import { getDemoPlaylistUrl } from '../../test/testProvider';
import { addM3uPlaylist, createTestStorage } from '../../test/testStorage';
import { openWatchHistory } from '../../test/watchHistory';

let storage;
let history;

async function addDemoHistory(name) {
  const playlistId = await addM3uPlaylist(storage, getDemoPlaylistUrl(), name);
  return openWatchHistory({ storage, playlistId });
}

const listItems = (kind) => listContinueWatching(history.context, kind);

beforeEach(async () => {
  storage = await createTestStorage();
  history = await addDemoHistory('Home');
});

describe('movies', () => {
  it('lists the most recent movie first, with its position', async () => {
    await history.playMovie('Deep Hush', 30);
    await history.playMovie('Orbit of Ash', 600);

    expect(await listItems('movie')).toMatchObject([
      { item: { title: 'Orbit of Ash' }, progress: { positionSec: 600 } },
      { item: { title: 'Deep Hush' }, progress: { positionSec: 30 } },
    ]);
  });

  it.each([29, 3420])('omits a movie at positionSec=%d of 3600', async (positionSec) => {
    await history.playMovie('Deep Hush', positionSec);

    expect(await listItems('movie')).toEqual([]);
  });

  it('omits a movie of an excluded category', async () => {
    await history.playMovie('Deep Hush', 600);
    const { categoryId } = await history.findByTitle('movie', 'Deep Hush');
    history.context.scope.lockedCategoryIds = [categoryId];

    expect(await listItems('movie')).toEqual([]);
  });
});

describe('series', () => {
  it('lists each series once, with its most recent episode', async () => {
    await history.playEpisode('Ninety Pines', { season: 2, number: 1, positionSec: 100 });
    await history.playEpisode('Polar Static', { season: 1, number: 1, positionSec: 200 });
    await history.playEpisode('Ninety Pines', { season: 1, number: 3, positionSec: 300 });

    expect(await listItems('series')).toMatchObject([
      { item: { title: 'Ninety Pines' }, episode: { number: 3 }, progress: { positionSec: 300 } },
      { item: { title: 'Polar Static' }, episode: { number: 1 }, progress: { positionSec: 200 } },
    ]);
  });

  it('offers the next unwatched episode after a finished one', async () => {
    await history.playEpisode('Ninety Pines', { season: 1, number: 3 });
    await history.playEpisode('Ninety Pines', { season: 1, number: 2 });

    expect(await listItems('series')).toMatchObject([
      { episode: { season: 1, number: 4 }, progress: null },
    ]);
  });

  it('gives the saved position of a next episode that was started earlier', async () => {
    await history.playEpisode('Ninety Pines', { season: 1, number: 2, positionSec: 600 });
    await history.playEpisode('Ninety Pines', { season: 1, number: 1 });

    expect(await listItems('series')).toMatchObject([
      { episode: { number: 2 }, progress: { positionSec: 600 } },
    ]);
  });

  it('offers the next season after a season is marked as watched', async () => {
    await history.markSeasonWatched('Ninety Pines', 1);

    expect(await listItems('series')).toMatchObject([{ episode: { season: 2, number: 1 } }]);
  });

  it('omits a series whose last episode is finished', async () => {
    await history.playEpisode('Ninety Pines', { season: 2, number: 6 });

    expect(await listItems('series')).toEqual([]);
  });

  it('omits a series of an excluded category', async () => {
    await history.playEpisode('Ninety Pines', { season: 1, number: 1 });
    const { categoryId } = await history.findByTitle('series', 'Ninety Pines');
    history.context.scope.lockedCategoryIds = [categoryId];

    expect(await listItems('series')).toEqual([]);
  });
});

describe('with S2 E4 half watched', () => {
  const TITLE = 'Liman';

  beforeEach(async () => {
    const codes = ['S00E01', 'S01E01', 'S01E02', 'S02E01', 'S02E04', 'S02E05'];
    const entries = codes.map((code) => ({ name: `${TITLE} ${code}`, kind: 'series' }));
    history = await openWatchHistory(await importEntries(entries));
    await history.playEpisode(TITLE, { season: 1, number: 2, positionSec: 600 });
    await history.playEpisode(TITLE, { season: 2, number: 4, positionSec: 1800 });
  });

  it.each([
    ['season 1 is marked as watched', () => history.markSeasonWatched(TITLE, 1)],
    ['a special is finished', () => history.playEpisode(TITLE, { season: 0, number: 1 })],
    ['a later episode plays for 1 s', () => history.openEpisode(TITLE, { season: 2, number: 5 })],
    [
      'another started episode plays for 1 s',
      () => history.openEpisode(TITLE, { season: 1, number: 2, startPositionSec: 600 }),
    ],
  ])('still offers it after %s', async (_description, runAction) => {
    await runAction();

    expect(await listItems('series')).toMatchObject([
      { episode: { season: 2, number: 4 }, progress: { positionSec: 1800 } },
    ]);
  });
});

describe('with 12 specials and three seasons of 12 episodes', () => {
  const TITLE = 'Liman';

  beforeEach(async () => {
    const entries = range(4).flatMap((season) =>
      range(1, 13).map((number) => ({ name: `${TITLE} S0${season}E${number}`, kind: 'series' }))
    );
    history = await openWatchHistory(await importEntries(entries));
  });

  it('reads five episodes, from the one that was viewed last', async () => {
    await history.playEpisode(TITLE, { season: 1, number: 10 });
    const series = await history.findByTitle('series', TITLE);

    const [record] = await readUpcomingRecords(history.context, [{ series }]);

    expect(record.episodes.map(({ number }) => number)).toEqual([10, 11, 12, 1, 2]);
  });

  it('skips a marked season that follows the viewed episode', async () => {
    await history.playEpisode(TITLE, { season: 1, number: 12 });
    await history.markSeasonWatched(TITLE, 2);

    expect(await listItems('series')).toMatchObject([{ episode: { season: 3, number: 1 } }]);
  });

  it('offers S1 E1 after only a special is finished', async () => {
    await history.playEpisode(TITLE, { season: 0, number: 1 });

    expect(await listItems('series')).toMatchObject([{ episode: { season: 1, number: 1 } }]);
  });

  it('offers the next episode without mergesVersions', async () => {
    await history.playEpisode(TITLE, { season: 2, number: 3 });
    history.context.scope.mergesVersions = false;

    expect(await listItems('series')).toMatchObject([{ episode: { season: 2, number: 4 } }]);
  });
});

it.each(['movie', 'series'])("omits another playlist's %s", async (kind) => {
  const otherHistory = await addDemoHistory('Other');
  await otherHistory.playMovie('Deep Hush', 600);
  await otherHistory.playEpisode('Ninety Pines', { season: 1, number: 1 });

  expect(await listItems(kind)).toEqual([]);
});
