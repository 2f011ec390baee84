import groupBy from 'lodash/groupBy';

import { listEpisodeOutlines } from '~/db/catalog/episodeOutlines';
import type { CatalogScope, Series } from '~/db/catalog/items';
import { getMergeKey } from '~/db/catalog/scope';
import type { Database } from '~/db/database';
import { getCatalogItemId } from '~/db/user/itemTargets';
import { listEpisodeEntries, listFollowedSeries } from '~/db/user/seriesHistory';
import { createEpisodeId } from '~/iptv/ids';

import { getSeriesProgress, type SeriesProgress, type SeriesRecord } from './seriesProgress';

/** The catalog and the history of one playlist. */
export type WatchContext = { scope: CatalogScope; userDatabase: Database; playlistId: string };

type GetSeriesRecord = (series: Series, followedAt: string | undefined) => SeriesRecord;

/** Reads the episodes and entries of all of `seriesList` in two queries. */
export async function readSeriesRecords(
  { scope, userDatabase, playlistId }: WatchContext,
  seriesList: Series[]
): Promise<GetSeriesRecord> {
  const { mergesVersions } = scope;
  const groupKeys = seriesList.map(({ groupKey }) => groupKey);
  const outlines = await listEpisodeOutlines(scope, seriesList);
  const entriesByMergeKey = groupBy(
    await listEpisodeEntries(userDatabase, playlistId, { groupKeys, mergesVersions }),
    ({ seriesId, groupKey }) => getMergeKey(scope, { id: seriesId, groupKey })
  );

  return (series, followedAt) => ({
    episodes: outlines.get(series.id) ?? [],
    entries: (entriesByMergeKey[getMergeKey(scope, series)] ?? []).map((entry) =>
      mergesVersions ? { ...entry, itemId: createEpisodeId(series.id, entry.episodeKey) } : entry
    ),
    followedAt,
  });
}

export async function readSeriesProgress(
  context: WatchContext,
  series: Series
): Promise<SeriesProgress> {
  const { mergesVersions } = context.scope;
  const followedVersions = await listFollowedSeries(context.userDatabase, context.playlistId, {
    groupKeys: [series.groupKey],
    mergesVersions,
  });
  const followedVersion = followedVersions.find(
    (version) => mergesVersions || getCatalogItemId(version) === series.id
  );
  const getRecord = await readSeriesRecords(context, [series]);
  return getSeriesProgress(getRecord(series, followedVersion?.followedAt));
}
