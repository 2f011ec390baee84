import keyBy from 'lodash/keyBy';

import { findEpisodesAfter, type EpisodeNumbering } from '~/db/catalog/episodeProgress';
import type { Episode } from '~/db/catalog/episodes';
import type { CatalogScope, Movie, Series } from '~/db/catalog/items';
import type { Database } from '~/db/database';
import type { HistoryEntry, Progress } from '~/db/user/history';
import { getNumbering } from '~/db/user/itemTargets';
import { listLatestEpisodeEntries, listStartedMovieEntries } from '~/db/user/recentHistory';
import { resolveTargets } from '~/db/user/resolveTargets';
import { listLaterWatchedKeys, listUnfinishedEpisodeEntries } from '~/db/user/seriesHistory';

import { getResumePositionSec, MIN_RESUME_POSITION_SEC } from './resume';

/** The catalog and the history of one playlist. */
export type WatchContext = { scope: CatalogScope; userDatabase: Database; playlistId: string };

export type ContinueWatchingItem = {
  item: Movie | Series;
  /** The episode to play. Null for a movie. */
  episode: (EpisodeNumbering & { id: string }) | null;
  /** Null when playback starts from the beginning. */
  progress: Progress | null;
};

export type ContinueWatching = {
  items: ContinueWatchingItem[];
  /** API series whose next episode is unknown, because a refresh has dropped their episodes. */
  unresolvedSeriesIds: string[];
};

type LatestEntry = { series: Series; entry: HistoryEntry };

const RECENT_TITLE_COUNT = 20;

/** Returns null unless playback of `entry` resumes from a saved position. */
export function getResumableProgress(entry: HistoryEntry | null | undefined): Progress | null {
  if (!entry || entry.finished || getResumePositionSec(entry) === null) return null;
  return { positionSec: entry.positionSec, durationSec: entry.durationSec };
}

/** Returns the most recently watched title first. */
export function listContinueWatching(
  context: WatchContext,
  kind: 'movie' | 'series'
): Promise<ContinueWatching> {
  return kind === 'movie' ? listStartedMovies(context) : listStartedSeries(context);
}

/** Returns the first unwatched episode after each of `latestEntries`, where its series has one. */
export async function findNextUnwatchedEpisodes(
  { scope, userDatabase, playlistId }: WatchContext,
  latestEntries: LatestEntry[]
): Promise<Episode[]> {
  const starts = latestEntries.map(({ series, entry }) => ({ series, ...getNumbering(entry) }));
  const watchedKeys = await listLaterWatchedKeys(userDatabase, playlistId, starts);
  return findEpisodesAfter(scope, starts, watchedKeys);
}

/** Returns the resumable progress of the unfinished episodes of `seriesList`, by episode id. */
export async function readEpisodeProgress(
  { userDatabase, playlistId }: WatchContext,
  seriesList: Series[]
): Promise<Map<string, Progress | null>> {
  const entries = await listUnfinishedEpisodeEntries(userDatabase, playlistId, seriesList);
  return new Map(entries.map((entry) => [entry.itemId, getResumableProgress(entry)]));
}

async function listStartedMovies(context: WatchContext): Promise<ContinueWatching> {
  const entries = await listStartedMovieEntries(context.userDatabase, context.playlistId, {
    minPositionSec: MIN_RESUME_POSITION_SEC,
    limit: RECENT_TITLE_COUNT,
  });
  const items = (await resolveTargets(context.scope, entries)).flatMap(({ target, item }) => {
    const progress = getResumableProgress(target);
    return item.kind === 'movie' && progress ? { item, episode: null, progress } : [];
  });
  return { items, unresolvedSeriesIds: [] };
}

async function listStartedSeries(context: WatchContext): Promise<ContinueWatching> {
  const latestEntries = await listLatestEntries(context);
  const finishedEntries = latestEntries.filter(({ entry }) => entry.finished);
  const nextEpisodes = keyBy(await findNextUnwatchedEpisodes(context, finishedEntries), 'seriesId');
  const progressByEpisodeId = await readEpisodeProgress(
    context,
    finishedEntries.map(({ series }) => series)
  );

  function createItem({ series, entry }: LatestEntry): ContinueWatchingItem | null {
    if (!entry.finished) {
      const episode = { id: entry.itemId, ...getNumbering(entry) };
      return { item: series, episode, progress: getResumableProgress(entry) };
    }
    const episode = nextEpisodes[series.id];
    if (!episode) return null;
    return { item: series, episode, progress: progressByEpisodeId.get(episode.id) ?? null };
  }

  return {
    items: latestEntries.flatMap((latestEntry) => createItem(latestEntry) ?? []),
    unresolvedSeriesIds: finishedEntries
      .filter(({ series }) => series.seasonCount === 0)
      .map(({ series }) => series.id),
  };
}

async function listLatestEntries(context: WatchContext): Promise<LatestEntry[]> {
  const { scope, userDatabase, playlistId } = context;
  const entries = await listLatestEpisodeEntries(userDatabase, playlistId, RECENT_TITLE_COUNT);
  return (await resolveTargets(scope, entries)).flatMap(({ target, item }) =>
    item.kind === 'series' ? { series: item, entry: target } : []
  );
}
