import { findEpisode, findNextEpisode, type Episode } from '~/db/catalog/episodes';
import type { CatalogScope, Series } from '~/db/catalog/items';
import { listVersions } from '~/db/catalog/versions';
import { createEpisodeId, createEpisodeKey } from '~/iptv/ids';

import type { EpisodeProgress } from './seriesProgress';
import { readSeriesProgress, type WatchContext } from './seriesRecords';

export type VersionEpisode = { version: Series; episode: EpisodeProgress };

/**
 * Returns the stored episode after `episode` in another version of `series` that has the same
 * language and translation. A 4K version, for example, often has fewer seasons than the others.
 */
export async function findNextInOtherVersion(
  scope: CatalogScope,
  { series, episode }: { series: Series; episode: Episode }
): Promise<Episode | null> {
  const key = createEpisodeKey(episode.season, episode.number);
  for (const { id, code, translation } of await listVersions(scope, series)) {
    if (id === series.id || code !== series.code || translation !== series.translation) continue;
    // A version that lacks `episode` may number its episodes differently.
    const match = await findEpisode(scope, createEpisodeId(id, key));
    const nextEpisode = match && (await findNextEpisode(scope, match.episode));
    if (nextEpisode) return nextEpisode;
  }
  return null;
}

/** Returns the other versions that the viewer of `series` is likely to understand. */
export function listAlternativeVersions(series: Series, versions: Series[]): Series[] {
  return versions.filter(
    ({ id, code }) =>
      id !== series.id && (code === null || series.code === null || code === series.code)
  );
}

/** Returns the first of `versions` that has an episode to continue with. */
export async function findUpcomingVersion(
  context: WatchContext,
  versions: Series[]
): Promise<VersionEpisode | null> {
  for (const version of versions) {
    const [episode] = (await readSeriesProgress(context, version)).upcomingEpisodes;
    if (episode) return { version, episode };
  }
  return null;
}
