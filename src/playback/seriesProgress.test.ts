import { eq } from 'drizzle-orm';

import { episodes } from '~/db/catalog/schema.episodes';

import { getSeriesProgress } from './seriesProgress';
import { importEntries } from '../../test/importEntries';
import { openWatchHistory } from '../../test/watchHistory';

const TITLE = 'Ninety Pines';

async function importSeries(episodeCodes) {
  const entries = episodeCodes.map((code) => ({ name: `${TITLE} ${code}`, kind: 'series' }));
  const { context, findByTitle, playEpisode, markSeasonWatched } = await openWatchHistory(
    await importEntries(entries)
  );
  return {
    playEpisode: (season, number, positionSec) =>
      playEpisode(TITLE, { season, number, positionSec }),
    markSeasonWatched: (season) => markSeasonWatched(TITLE, season),
    deleteEpisode: (number) =>
      context.scope.database.delete(episodes).where(eq(episodes.number, number)),
    getProgress: async (playlistId = context.playlistId) =>
      getSeriesProgress({ ...context, playlistId }, await findByTitle('series', TITLE)),
  };
}

describe('currentEpisode', () => {
  it.each([
    [['S02E01', 'S01E02', 'S00E01'], { season: 1, number: 2 }],
    [['S03E00', 'S03E01'], { season: 3, number: 0 }],
    [['S00E01'], { season: 0, number: 1 }],
  ])('of the unwatched episodes %j is %j', async (episodeCodes, expected) => {
    const series = await importSeries(episodeCodes);

    expect((await series.getProgress()).currentEpisode).toMatchObject(expected);
  });

  it('is the copy of an episode that is in progress', async () => {
    const series = await importSeries(['S01E01', 'S01E02', 'S01E02']);
    await series.playEpisode(1, 2, 600);

    expect((await series.getProgress()).currentEpisode.streamUrl).toMatch(/\/2\.mp4$/);
  });

  it('follows a finished episode across a gap in the numbering', async () => {
    const series = await importSeries(['S01E01', 'S03E04']);
    await series.playEpisode(1, 1);

    expect((await series.getProgress()).currentEpisode).toMatchObject({ season: 3, number: 4 });
  });

  it('skips every copy of a watched episode', async () => {
    const series = await importSeries(['S01E01', 'S01E02', 'S01E02', 'S01E03']);
    await series.playEpisode(1, 2);
    await series.playEpisode(1, 1);

    expect((await series.getProgress()).currentEpisode.number).toBe(3);
  });

  it('is the following episode during a second viewing', async () => {
    const series = await importSeries(['S01E01', 'S01E02']);
    await series.playEpisode(1, 2);
    await series.playEpisode(1, 1);

    expect((await series.getProgress()).currentEpisode.number).toBe(2);
  });

  it('is the first episode after the last one is finished', async () => {
    const series = await importSeries(['S01E01', 'S01E02']);
    await series.playEpisode(1, 1);
    await series.playEpisode(1, 2);

    expect((await series.getProgress()).currentEpisode.number).toBe(1);
  });

  it('is the first episode after the only season is marked as watched', async () => {
    const series = await importSeries(['S01E02', 'S01E03', 'S01E01']);
    await series.markSeasonWatched(1);

    expect((await series.getProgress()).currentEpisode.number).toBe(1);
  });

  it('follows an episode that the provider has removed', async () => {
    const series = await importSeries(['S01E01', 'S01E02', 'S01E03']);
    await series.playEpisode(1, 2, 600);
    await series.deleteEpisode(2);

    expect((await series.getProgress()).currentEpisode.number).toBe(3);
  });
});

describe('seasons', () => {
  it('counts only finished episodes as watched', async () => {
    const series = await importSeries(['S01E01', 'S01E02', 'S02E01']);
    await series.playEpisode(1, 1);
    await series.playEpisode(1, 2, 600);
    await series.playEpisode(2, 1);

    expect((await series.getProgress()).seasons).toEqual([
      { season: 1, episodeCount: 2, watchedCount: 1 },
      { season: 2, episodeCount: 1, watchedCount: 1 },
    ]);
  });

  it('omits an episode that the provider has removed', async () => {
    const series = await importSeries(['S01E01', 'S01E02']);
    await series.playEpisode(1, 2);
    await series.deleteEpisode(2);

    expect((await series.getProgress()).seasons).toEqual([
      { season: 1, episodeCount: 1, watchedCount: 0 },
    ]);
  });
});

it("ignores another playlist's history", async () => {
  const series = await importSeries(['S01E01', 'S01E02']);
  await series.playEpisode(1, 1);
  await series.playEpisode(1, 2, 600);

  expect(await series.getProgress('other-playlist')).toMatchObject({
    currentEpisode: { number: 1 },
    watchedEpisodeIds: new Set(),
    progressByEpisodeId: new Map(),
  });
});
