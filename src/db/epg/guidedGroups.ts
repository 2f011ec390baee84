import { and, asc, eq, inArray } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';

import { createIdAndGroupKeys } from '~/iptv/xmltv/matchKeys';
import { getArchiveDurationSec } from '~/iptv/xmltv/programmes';

import { selectItems, type LiveChannel } from '../catalog/items';
import { items } from '../catalog/schema';
import { matchVisible, type CatalogScope } from '../catalog/scope';
import { selectValues } from '../database';
import { findGuidePositions } from './programmes';
import { channels, matches } from './schema';
import type { EpgScope } from './scope';

/** The versions of a channel group that display one guide channel's programmes. */
export type GuidedGroup = {
  /** The first of them. */
  channel: LiveChannel;
  /** The one with the longest archive. Null when none has one. */
  archiveChannel: LiveChannel | null;
};

/** Returns each of `positions` with the visible groups that display its programmes. */
export async function listGuidedGroups(
  epgScope: EpgScope,
  catalogScope: CatalogScope,
  positions: number[]
): Promise<[number, GuidedGroup[]][]> {
  if (positions.length === 0) return [];
  const versions = await listCandidateVersions(epgScope, catalogScope, positions);
  const guidePositions = await findGuidePositions(epgScope, versions, createIdAndGroupKeys);
  const versionsByPosition = groupBy(versions, ({ id }) => guidePositions.get(id));
  const getArchiveRank = ({ streamOptions }: LiveChannel) =>
    getArchiveDurationSec(streamOptions) || undefined;

  return positions.map((position) => {
    const guidedVersions = versionsByPosition[position] ?? [];
    const versionsByGroup = groupBy(guidedVersions, 'groupKey');
    const groups = uniqBy(guidedVersions, 'groupKey').map((channel) => ({
      channel,
      archiveChannel: maxBy(versionsByGroup[channel.groupKey], getArchiveRank) ?? null,
    }));
    return [position, groups];
  });
}

/** The viewer can have matched a group by hand since the import, so every such group is included. */
async function listCandidateVersions(
  { database, choices }: EpgScope,
  catalogScope: CatalogScope,
  positions: number[]
): Promise<LiveChannel[]> {
  const rows = await database
    .selectDistinct({ id: channels.id, groupKey: matches.groupKey })
    .from(channels)
    .leftJoin(matches, eq(matches.channelPosition, channels.position))
    .where(inArray(channels.position, selectValues(positions)));
  const groupKeys = rows.flatMap(({ groupKey }) => groupKey ?? []);
  // A guide that version 1 imported has no `matches` until its next import.
  const isCandidate =
    groupKeys.length > 0
      ? inArray(items.groupKey, selectValues([...groupKeys, ...choices.keys()]))
      : and(
          eq(items.kind, 'live'),
          inArray(items.epgChannelId, selectValues(rows.map(({ id }) => id)))
        );
  return selectItems(catalogScope, 'live', {
    where: and(isCandidate, matchVisible(catalogScope, items)),
    orderBy: [asc(items.position)],
  });
}
