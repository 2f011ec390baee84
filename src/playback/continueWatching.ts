import max from 'lodash/max';
import orderBy from 'lodash/orderBy';

import { listExtendedSeriesKeys } from '~/db/catalog/episodeOutlines';
import type { Movie, Series } from '~/db/catalog/items';
import type { Progress } from '~/db/user/history';
import { listStartedMovieEntries } from '~/db/user/historyPages';
import { resolveTargets } from '~/db/user/resolveTargets';
import { listFollowedSeries, listRecentSeriesKeys } from '~/db/user/seriesHistory';
import { DAY_SEC, getNowSec } from '~/utils/clock';

import { getResumableProgress, MIN_RESUME_POSITION_SEC } from './resume';
import { getSeriesProgress, type EpisodeProgress, type SeriesRecord } from './seriesProgress';
import { readUpcomingRecords, type WatchContext } from './seriesRecords';

export type ContinueWatchingItem = {
  item: Movie | Series;
  /** The episode to play. Null for a movie. */
  episode: EpisodeProgress | null;
  /** Null when playback starts from the beginning. */
  progress: Progress | null;
  newEpisodeCount: number;
};

const RECENT_MOVIE_COUNT = 20;
/** How long a new episode lists a series that is not among the recently watched ones. */
const NEW_EPISODE_PERIOD_SEC = 30 * DAY_SEC;

/** Returns first the title that was watched last, or that gained an episode last. */
export function listContinueWatching(
  context: WatchContext,
  kind: 'movie' | 'series'
): Promise<ContinueWatchingItem[]> {
  return kind === 'movie' ? listMovieItems(context) : listSeriesItems(context);
}

async function listMovieItems(context: WatchContext): Promise<ContinueWatchingItem[]> {
  const { scope, userDatabase, playlistId } = context;
  const entries = await listStartedMovieEntries(userDatabase, playlistId, {
    minPositionSec: MIN_RESUME_POSITION_SEC,
    limit: RECENT_MOVIE_COUNT,
    mergesVersions: scope.mergesVersions,
  });
  return (await resolveTargets(scope, entries)).flatMap(({ target, item }) => {
    const progress = getResumableProgress(target);
    if (item.kind !== 'movie' || !progress) return [];
    return { item, episode: null, progress, newEpisodeCount: 0 };
  });
}

async function listSeriesItems(context: WatchContext): Promise<ContinueWatchingItem[]> {
  const { scope, userDatabase, playlistId } = context;
  const recentKeys = await listRecentSeriesKeys(userDatabase, playlistId);
  const extendedKeys = await listExtendedSeriesKeys(
    scope.database,
    getNowSec() - NEW_EPISODE_PERIOD_SEC
  );
  const targets = await listFollowedSeries(userDatabase, playlistId, {
    groupKeys: [...recentKeys, ...extendedKeys],
    mergesVersions: scope.mergesVersions,
  });
  const followedSeries = (await resolveTargets(scope, targets)).flatMap(({ target, item }) =>
    item.kind === 'series' ? { series: item, followedAt: target.followedAt } : []
  );

  const items = (await readUpcomingRecords(context, followedSeries)).flatMap((record) => {
    const { series, start, followedAt } = record;
    const { episodes, upcomingEpisodes } = getSeriesProgress(addStartEpisode(record));
    const newEpisodes = episodes.filter(({ isNew }) => isNew);
    const episode = (start && upcomingEpisodes[0]) ?? newEpisodes[0];
    const isListed = newEpisodes.length > 0 || recentKeys.includes(series.groupKey);
    if (!episode || !isListed) return [];
    const extendedAtSec = max(newEpisodes.map(({ addedAtSec }) => addedAtSec)) ?? 0;
    return {
      item: series,
      episode,
      progress: episode.progress,
      newEpisodeCount: newEpisodes.length,
      sortTimeMs: Math.max(followedAt ? Date.parse(followedAt) : 0, extendedAtSec * 1000),
    };
  });
  return orderBy(items, 'sortTimeMs', 'desc');
}

/** Until the episodes of an API series have been fetched, `start` stands in for them. */
function addStartEpisode(record: SeriesRecord): SeriesRecord {
  const { episodes, start } = record;
  if (episodes.length > 0 || !start) return record;
  const { itemId: id, season, number } = start;
  const episode = { id, season, number, title: '', addedAtSec: null };
  return { ...record, episodes: [episode], entries: [start] };
}
