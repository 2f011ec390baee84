import { countEpisodesBySeries } from '~/db/catalog/episodeCounts';
import type { Storage } from '~/db/storage';
import { listMovieSummaries, listSeriesSummaries } from '~/db/user/watchSummaries';

import { getResumePositionSec } from './resume';

export type WatchState =
  | { type: 'watched' }
  | { type: 'movie-started'; progressRatio: number }
  | { type: 'series-started'; latestEpisode: { season: number; number: number } };

/** Keyed by `groupKey`. An item that was not started has no entry. */
type WatchStates = Map<string, WatchState>;

export async function readMovieWatchStates(
  storage: Storage,
  playlistId: string
): Promise<WatchStates> {
  const watchStates: WatchStates = new Map();
  for (const summary of await listMovieSummaries(storage.userDatabase, playlistId)) {
    if (summary.finished) {
      watchStates.set(summary.groupKey, { type: 'watched' });
    } else if (getResumePositionSec(summary) !== null) {
      const progressRatio = summary.positionSec / summary.durationSec;
      watchStates.set(summary.groupKey, { type: 'movie-started', progressRatio });
    }
  }
  return watchStates;
}

export async function readSeriesWatchStates(
  storage: Storage,
  playlistId: string
): Promise<WatchStates> {
  const summaries = await listSeriesSummaries(storage.userDatabase, playlistId);
  const episodeCounts = await countEpisodesBySeries(
    await storage.catalogs.getDatabase(playlistId),
    summaries.map(({ seriesId }) => seriesId)
  );
  return new Map(
    summaries.map(({ groupKey, seriesId, season, number, finishedCount }) => [
      groupKey,
      finishedCount >= (episodeCounts.get(seriesId) ?? Infinity)
        ? { type: 'watched' }
        : { type: 'series-started', latestEpisode: { season, number } },
    ])
  );
}
