import { listSeasonProgress, type SeasonProgress } from '~/db/catalog/episodeProgress';
import { findEpisode, findNextEpisode, type Episode } from '~/db/catalog/episodes';
import type { CatalogScope, Series } from '~/db/catalog/items';
import type { HistoryEntry, Progress } from '~/db/user/history';
import { findLatestEpisodeEntry, listWatchedEpisodeIds } from '~/db/user/seriesHistory';

import {
  findNextUnwatchedEpisodes,
  readEpisodeProgress,
  type WatchContext,
} from './continueWatching';

export type SeriesProgress = {
  seasons: SeasonProgress[];
  /** The episode to continue with. Null for a series without episodes. */
  currentEpisode: Episode | null;
  watchedEpisodeIds: Set<string>;
  progressByEpisodeId: Map<string, Progress | null>;
};

export const SPECIALS_SEASON = 0;

export async function getSeriesProgress(
  context: WatchContext,
  series: Series
): Promise<SeriesProgress> {
  const { scope, userDatabase, playlistId } = context;
  const watchedIds = await listWatchedEpisodeIds(userDatabase, playlistId, series);
  const latestEntry = await findLatestEpisodeEntry(userDatabase, playlistId, series);
  const continuedEpisode = latestEntry && (await findContinuation(context, series, latestEntry));
  return {
    seasons: await listSeasonProgress(scope, series, watchedIds),
    currentEpisode: continuedEpisode ?? (await findFirstEpisode(scope, series.id)),
    watchedEpisodeIds: new Set(watchedIds),
    progressByEpisodeId: await readEpisodeProgress(context, [series]),
  };
}

/** Resolves to null after the last episode. */
async function findContinuation(
  context: WatchContext,
  series: Series,
  entry: HistoryEntry
): Promise<Episode | null> {
  const latestEpisode = (await findEpisode(context.scope, entry.itemId))?.episode ?? null;
  if (latestEpisode && !entry.finished) return latestEpisode;
  const [unwatchedEpisode] = await findNextUnwatchedEpisodes(context, [{ series, entry }]);
  // During a second viewing, every later episode is watched.
  return unwatchedEpisode ?? (latestEpisode && findNextEpisode(context.scope, latestEpisode));
}

/** The specials come first only in a series that has no other season. */
async function findFirstEpisode(scope: CatalogScope, seriesId: string): Promise<Episode | null> {
  return (
    (await findNextEpisode(scope, { seriesId, season: 1, number: -1 })) ??
    findNextEpisode(scope, { seriesId, season: SPECIALS_SEASON, number: -1 })
  );
}
