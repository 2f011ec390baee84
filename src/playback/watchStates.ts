import { countEpisodesBySeries } from '~/db/catalog/episodeCounts';
import { listMovieSummaries, listSeriesSummaries } from '~/db/user/watchSummaries';

import { getResumePositionSec } from './resume';
import type { WatchContext } from './seriesRecords';

export type WatchState =
  | { type: 'watched' }
  | { type: 'movie-started'; progressRatio: number }
  | { type: 'series-started'; latestEpisode: { season: number; number: number } };

/** Keyed by `getMergeKey`. An item that was not started has no entry. */
type WatchStates = Map<string, WatchState>;

export async function readMovieWatchStates({
  scope,
  userDatabase,
  playlistId,
}: WatchContext): Promise<WatchStates> {
  const watchStates: WatchStates = new Map();
  for (const summary of await listMovieSummaries(userDatabase, playlistId, scope)) {
    if (summary.finished) {
      watchStates.set(summary.mergeKey, { type: 'watched' });
    } else if (getResumePositionSec(summary) !== null) {
      const progressRatio = summary.positionSec / summary.durationSec;
      watchStates.set(summary.mergeKey, { type: 'movie-started', progressRatio });
    }
  }
  return watchStates;
}

export async function readSeriesWatchStates({
  scope,
  userDatabase,
  playlistId,
}: WatchContext): Promise<WatchStates> {
  const summaries = await listSeriesSummaries(userDatabase, playlistId, scope);
  const episodeCounts = await countEpisodesBySeries(
    scope.database,
    summaries.map(({ seriesId }) => seriesId)
  );
  return new Map(
    summaries.map(({ mergeKey, seriesId, season, number, finishedCount, lastFinishedOrder }) => {
      const { count = Infinity, lastOrder } = episodeCounts.get(seriesId) ?? {};
      // The count alone stays equal when a provider drops an episode for each one that it adds.
      const isWatched = finishedCount >= count && lastFinishedOrder >= (lastOrder ?? '');
      return [
        mergeKey,
        isWatched
          ? { type: 'watched' }
          : { type: 'series-started', latestEpisode: { season, number } },
      ];
    })
  );
}
