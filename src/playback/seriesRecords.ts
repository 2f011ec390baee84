import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import {
  listEpisodeOutlines,
  listWindowOutlines,
  type OutlinesBySeries,
} from '~/db/catalog/episodeOutlines';
import type { CatalogScope, Series } from '~/db/catalog/items';
import { getMergeKey } from '~/db/catalog/scope';
import type { Database } from '~/db/database';
import { getCatalogItemId } from '~/db/user/itemTargets';
import {
  listEpisodeEntries,
  listFollowedSeries,
  listStartEntries,
  type EpisodeEntry,
} from '~/db/user/seriesHistory';
import { createEpisodeId, createEpisodeKey } from '~/iptv/ids';
import { SPECIALS_SEASON } from '~/iptv/types';

import { FINISHED_RATIO } from './resume';
import {
  getNewAfterSec,
  getSeriesProgress,
  type SeriesProgress,
  type SeriesRecord,
} from './seriesProgress';

/** The catalog and the history of one playlist. */
export type WatchContext = { scope: CatalogScope; userDatabase: Database; playlistId: string };

type FollowedVersion = Pick<SeriesRecord, 'series' | 'followedAt'>;
type StartedVersion = FollowedVersion & Pick<SeriesRecord, 'start'>;

const WINDOW_LENGTH = 5;

export async function readSeriesProgress(
  context: WatchContext,
  series: Series
): Promise<SeriesProgress> {
  const { scope, userDatabase, playlistId } = context;
  const { mergesVersions } = scope;
  const followedVersions = await listFollowedSeries(userDatabase, playlistId, {
    groupKeys: [series.groupKey],
    mergesVersions,
  });
  const followedVersion = followedVersions.find(
    (version) => mergesVersions || getCatalogItemId(version) === series.id
  );
  const versions = await addStarts(context, [{ series, followedAt: followedVersion?.followedAt }]);
  const [record] = await addAllEpisodes(context, versions);
  if (!record) throw new Error(`seriesId=${series.id} has no record`);
  return getSeriesProgress(record);
}

/**
 * Returns records, in no particular order, that hold at least the first upcoming episode and the
 * new ones. A series can have thousands of episodes, so it reads a few from each start.
 */
export async function readUpcomingRecords(
  context: WatchContext,
  followedVersions: FollowedVersion[]
): Promise<SeriesRecord[]> {
  const versions = await addStarts(context, followedVersions);
  const windows = versions.map((version) => ({
    seriesId: version.series.id,
    start: version.start,
    addedAfterSec: getNewAfterSec(version),
  }));
  const outlines = await listWindowOutlines(context.scope, windows, WINDOW_LENGTH);
  const records = await addEpisodes(context, versions, outlines);
  const [sufficientRecords, otherRecords] = partition(records, isWindowSufficient);
  if (otherRecords.length === 0) return records;
  return [...sufficientRecords, ...(await addAllEpisodes(context, otherRecords))];
}

/** The upcoming episode can lie beyond a window of specials, or of played episodes. */
function isWindowSufficient({ start, episodes, entries }: SeriesRecord): boolean {
  if (!start) return true;
  const playedIds = new Set(entries.map(({ itemId }) => itemId));
  const playedCount = episodes.filter(({ id }) => playedIds.has(id)).length;
  // An empty window does not tell whether the series has stored episodes.
  return episodes.length > 0 && start.season !== SPECIALS_SEASON && playedCount < WINDOW_LENGTH;
}

async function addStarts(
  { scope, userDatabase, playlistId }: WatchContext,
  versions: FollowedVersion[]
): Promise<StartedVersion[]> {
  const entries = await listStartEntries(userDatabase, playlistId, {
    seriesList: versions.map(({ series }) => series),
    mergesVersions: scope.mergesVersions,
    finishedRatio: FINISHED_RATIO,
  });
  const getEntries = groupBySeries(scope, entries);
  return versions.map((version) => ({ ...version, start: getEntries(version.series)[0] }));
}

async function addAllEpisodes(
  context: WatchContext,
  versions: StartedVersion[]
): Promise<SeriesRecord[]> {
  const seriesList = versions.map(({ series }) => series);
  return addEpisodes(context, versions, await listEpisodeOutlines(context.scope, seriesList));
}

/** Adds `outlines` and their entries. */
async function addEpisodes(
  { scope, userDatabase, playlistId }: WatchContext,
  versions: StartedVersion[],
  outlines: OutlinesBySeries
): Promise<SeriesRecord[]> {
  const episodes = [...outlines.values()].flat();
  const entries = await listEpisodeEntries(userDatabase, playlistId, {
    groupKeys: versions.map(({ series }) => series.groupKey),
    episodeKeys: episodes.map(({ season, number }) => createEpisodeKey(season, number)),
    mergesVersions: scope.mergesVersions,
  });
  const getEntries = groupBySeries(scope, entries);
  return versions.map((version) => ({
    ...version,
    episodes: outlines.get(version.series.id) ?? [],
    entries: getEntries(version.series),
  }));
}

function groupBySeries(
  scope: CatalogScope,
  entries: EpisodeEntry[]
): (series: Series) => EpisodeEntry[] {
  const entriesByMergeKey = groupBy(entries, ({ seriesId, groupKey }) =>
    getMergeKey(scope, { id: seriesId, groupKey })
  );
  return (series) =>
    (entriesByMergeKey[getMergeKey(scope, series)] ?? []).map((entry) =>
      scope.mergesVersions
        ? { ...entry, itemId: createEpisodeId(series.id, entry.episodeKey) }
        : entry
    );
}
