import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { findItem, type CatalogScope, type LiveChannel } from '~/db/catalog/items';
import { listVersions } from '~/db/catalog/versions';
import type { ChannelPreferences } from '~/db/user/channelPreferences';

import { getArchiveDayCount } from './catchup';

export type VersionScopes = {
  scope: CatalogScope;
  /** `scope` without the effect of an unlock. */
  unprotectedScope: CatalogScope;
};

/** A version without a quality tag is usually better than one that is tagged SD. */
export const QUALITY_RANKS = { SD: 0, unknown: 1, HD: 2, FHD: 3, '4K': 4, '8K': 5 };

export function getQualityRank(version: LiveChannel | undefined): number {
  return QUALITY_RANKS[version?.quality ?? 'unknown'];
}

/** Sorts from `maxRank` downwards, and then upwards from it. A backup follows its equals. */
export function sortByQuality<Entry>(
  entries: Entry[],
  getVersion: (entry: Entry) => LiveChannel | undefined,
  maxRank: number
): Entry[] {
  return sortBy(entries, [
    (entry) => getQualityRank(getVersion(entry)) > maxRank,
    (entry) => Math.abs(getQualityRank(getVersion(entry)) - maxRank),
    (entry) => getVersion(entry)?.isBackup,
  ]);
}

/**
 * Returns the distinct streams of `channel`, whether or not lists merge them. A protected version
 * is included only for a protected `channel`, whose playback ends with the unlock.
 */
export async function listChannelVersions(
  { scope, unprotectedScope }: VersionScopes,
  channel: LiveChannel
): Promise<LiveChannel[]> {
  const isProtected = !(await findItem(unprotectedScope, 'live', channel.id));
  const groupScope = { ...(isProtected ? scope : unprotectedScope), mergesVersions: true };
  const versions = await listVersions(groupScope, channel);
  return uniqBy(scope.mergesVersions ? versions : [channel, ...versions], 'streamUrl');
}

/** Returns the version with the longest archive, or undefined when none has one. */
export async function findArchiveVersion(
  scopes: VersionScopes,
  channel: LiveChannel
): Promise<LiveChannel | undefined> {
  const versions = scopes.scope.mergesVersions
    ? await listChannelVersions(scopes, channel)
    : [channel];
  const archiveVersions = versions.filter((version) => getArchiveDayCount(version) > 0);
  const bestFirst = sortByQuality(archiveVersions, (version) => version, QUALITY_RANKS.FHD);
  return maxBy(bestFirst, getArchiveDayCount);
}

/** A chosen version that was removed or locked passes to another one of its quality. */
export function findChosenVersion(
  versions: LiveChannel[],
  preferences: ChannelPreferences | undefined
): LiveChannel | undefined {
  if (!preferences?.hasChosenVersion) return undefined;
  const candidates = versions.filter(({ quality }) => quality === preferences.chosenQuality);
  return candidates.find(({ id }) => id === preferences.versionId) ?? candidates[0];
}
