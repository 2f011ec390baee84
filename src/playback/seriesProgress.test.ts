import { eq } from 'drizzle-orm';

import { episodes } from '~/db/catalog/schema.episodes';

import { readSeriesProgress } from './seriesRecords';
import { importEntries } from '../../test/importEntries';
import { openWatchHistory } from '../../test/watchHistory';

const TITLE = 'Ninety Pines';

const formatCode = (episode) => episode && `S${episode.season}E${episode.number}`;

async function importSeries(episodeCodes) {
  const entries = episodeCodes.map((code) => ({ name: `${TITLE} ${code}`, kind: 'series' }));
  const history = await openWatchHistory(await importEntries(entries));
  const { context } = history;
  const item = await history.findByTitle('series', TITLE);
  const getProgress = (playlistId = context.playlistId) =>
    readSeriesProgress({ ...context, playlistId }, item);
  return {
    item,
    scope: context.scope,
    getProgress,
    getCurrentCode: async () => formatCode((await getProgress()).currentEpisode),
    playEpisode: (season, number, positionSec) =>
      history.playEpisode(TITLE, { season, number, positionSec }),
    openEpisode: (season, number, startPositionSec) =>
      history.openEpisode(TITLE, { season, number, startPositionSec }),
    markSeasonWatched: (season, isWatched) => history.markSeasonWatched(TITLE, season, isWatched),
    deleteEpisode: (number) =>
      context.scope.database.delete(episodes).where(eq(episodes.number, number)),
  };
}

describe('currentEpisode', () => {
  it.each([
    [['S02E01', 'S01E02', 'S00E01'], 'S1E2'],
    [['S03E00', 'S03E01'], 'S3E0'],
    [['S00E01'], 'S0E1'],
  ])('of the unwatched episodes %j is %s', async (episodeCodes, expected) => {
    const series = await importSeries(episodeCodes);

    expect(await series.getCurrentCode()).toBe(expected);
  });

  it('follows a finished episode across a gap in the numbering', async () => {
    const series = await importSeries(['S01E01', 'S03E04']);
    await series.playEpisode(1, 1);

    expect(await series.getCurrentCode()).toBe('S3E4');
  });

  it('is the following episode during a second viewing', async () => {
    const series = await importSeries(['S01E01', 'S01E02']);
    await series.playEpisode(1, 2);
    await series.playEpisode(1, 1);

    expect(await series.getCurrentCode()).toBe('S1E2');
  });

  it('is the first episode after all of them are finished', async () => {
    const series = await importSeries(['S01E01', 'S01E02']);
    await series.playEpisode(1, 1);
    await series.playEpisode(1, 2);

    expect(await series.getCurrentCode()).toBe('S1E1');
  });

  it('is null after only the last episode is finished', async () => {
    const series = await importSeries(['S01E01', 'S01E02']);
    await series.playEpisode(1, 2);

    expect(await series.getCurrentCode()).toBeNull();
  });

  it('follows the last marked season of a series that was never played', async () => {
    const series = await importSeries(['S01E01', 'S02E01', 'S03E01', 'S04E01']);
    await series.markSeasonWatched(3);
    await series.markSeasonWatched(1);

    expect(await series.getCurrentCode()).toBe('S4E1');
  });

  it('is the first episode after a played season is marked as unwatched', async () => {
    const series = await importSeries(['S01E01', 'S01E02']);
    await series.playEpisode(1, 1);
    await series.playEpisode(1, 2);
    await series.markSeasonWatched(1, false);

    expect(await series.getCurrentCode()).toBe('S1E1');
  });

  it('is a special that is in progress', async () => {
    const series = await importSeries(['S00E01', 'S01E01']);
    await series.playEpisode(0, 1, 600);

    expect(await series.getCurrentCode()).toBe('S0E1');
  });

  it('follows an episode that the provider has removed', async () => {
    const series = await importSeries(['S01E01', 'S01E02', 'S01E03']);
    await series.playEpisode(1, 2, 600);
    await series.deleteEpisode(2);

    expect(await series.getCurrentCode()).toBe('S1E3');
  });
});

describe('copies of an episode', () => {
  it('are one episode, with the position of the copy that was played', async () => {
    const series = await importSeries(['S01E02', 'S01E02']);
    await series.playEpisode(1, 2, 600);

    expect((await series.getProgress()).episodes).toMatchObject([
      { progress: { positionSec: 600 } },
    ]);
  });

  it('are separate episodes without mergesVersions', async () => {
    const series = await importSeries(['S01E02', 'S01E02']);
    await series.playEpisode(1, 2, 600);
    series.scope.mergesVersions = false;

    expect((await series.getProgress()).episodes).toMatchObject([
      { progress: null },
      { progress: { positionSec: 600 } },
    ]);
  });
});

it.each([true, false])(
  "gives another version's episode isWatched=%s with that value of mergesVersions",
  async (mergesVersions) => {
    const names = ['Liman (2021) Dublaj S01E01', 'Liman (2021) Altyazılı S01E01'];
    const { context, findByTitle, playEpisode } = await openWatchHistory(
      await importEntries(names.map((name) => ({ name, kind: 'series' })))
    );
    await playEpisode('Liman Dublaj', { season: 1, number: 1 });
    context.scope.mergesVersions = mergesVersions;

    const progress = await readSeriesProgress(context, await findByTitle('series', 'Altyazılı'));

    expect(progress.episodes).toMatchObject([{ isWatched: mergesVersions }]);
  }
);

it('does not count the specials as a season', async () => {
  const series = await importSeries(['S00E01', 'S01E01', 'S02E01']);

  expect(series.item.seasonCount).toBe(2);
});

it("ignores another playlist's history", async () => {
  const series = await importSeries(['S01E01', 'S01E02']);
  await series.playEpisode(1, 1);
  await series.playEpisode(1, 2, 600);

  expect((await series.getProgress('other-playlist')).episodes).toMatchObject([
    { isWatched: false },
    { progress: null },
  ]);
});
