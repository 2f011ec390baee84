import { and, asc, eq, inArray, max, min } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { createIdAndGroupKeys } from '~/iptv/xmltv/matchKeys';
import {
  getArchiveDurationSec,
  getShiftSec,
  shiftRange,
  type ProgrammeDetails,
  type TimeRange,
} from '~/iptv/xmltv/programmes';

import { selectItems, type LiveChannel } from '../catalog/items';
import { items } from '../catalog/schema';
import { matchVisible, type CatalogScope } from '../catalog/scope';
import { selectValues } from '../database';
import { createMatchExpression } from './matchExpression';
import { findGuidePositions } from './programmes';
import { channels, matches } from './schema';
import type { EpgScope } from './scope';
import { listIndexHits, type IndexHit } from './searchIndex';

type RangeQuery = {
  range: TimeRange;
  /** Keeps the programmes that end first, sorted by start. `isReplay` reverses both. */
  limit: number;
  /** Selects the programmes that have ended by the end of `range`, on channels with an archive. */
  isReplay?: boolean;
  /** Omits the programmes that are already running at the start of `range`. */
  startsInRange?: boolean;
};

export type ProgrammeMatch = {
  programme: ProgrammeDetails;
  /** The first version of the group that has the programme. */
  channel: LiveChannel;
  /** The version with the longest archive. Null when none has one. */
  archiveChannel: LiveChannel | null;
};

type GuidedGroup = Omit<ProgrammeMatch, 'programme'>;

type Search = {
  epgScope: EpgScope;
  matchExpression: string;
  minShiftSec: number;
  maxShiftSec: number;
  /** The guide channels that were looked up. A locked or hidden one has no groups. */
  groupsByPosition: Map<number, GuidedGroup[]>;
};

type RangeSearch = {
  query: RangeQuery;
  hitLimit: number;
  hits: IndexHit[];
  results: ProgrammeMatch[];
};

const HIT_SURPLUS_RATIO = 1.25;
const MAX_GROWTH_FACTOR = 10;

/** Returns the result of one range of `searchRanges`. */
export async function searchProgrammes(
  epgScope: EpgScope,
  catalogScope: CatalogScope,
  { text, ...query }: RangeQuery & { text: string }
): Promise<ProgrammeMatch[]> {
  return (await searchRanges(epgScope, catalogScope, text, [query])).flat();
}

/**
 * Returns, for each of `queries`, the programmes that overlap its range, once for each channel
 * group that is neither locked nor hidden. `text` matches titles in any language by word prefixes.
 */
export async function searchRanges(
  epgScope: EpgScope,
  catalogScope: CatalogScope,
  text: string,
  queries: RangeQuery[]
): Promise<ProgrammeMatch[][]> {
  const search: Search = {
    epgScope,
    matchExpression: await createMatchExpression(epgScope.database, text),
    ...(await readShiftBounds(epgScope)),
    groupsByPosition: new Map(),
  };
  const rangeSearches = queries.map((query): RangeSearch => {
    return { query, hitLimit: getHitLimit(query.limit), hits: [], results: [] };
  });

  // Only the catalog knows which hits are locked or hidden, so more are read until enough remain.
  let openSearches = rangeSearches;
  while (openSearches.length > 0) {
    for (const rangeSearch of openSearches) rangeSearch.hits = await listHits(search, rangeSearch);
    const newPositions = uniq(
      openSearches.flatMap(({ hits }) => hits.map((hit) => hit.channelPosition))
    ).filter((position) => !search.groupsByPosition.has(position));
    for (const [position, groups] of await listGuidedGroups(epgScope, catalogScope, newPositions))
      search.groupsByPosition.set(position, groups);

    for (const rangeSearch of openSearches) rangeSearch.results = listMatches(search, rangeSearch);
    openSearches = openSearches.filter(
      ({ query, hitLimit, hits, results }) =>
        results.length < query.limit && hits.length === hitLimit
    );
    for (const rangeSearch of openSearches) {
      const { query, hitLimit, results } = rangeSearch;
      const growthFactor = Math.min(query.limit / results.length, MAX_GROWTH_FACTOR);
      rangeSearch.hitLimit = getHitLimit(hitLimit * growthFactor);
    }
  }
  return rangeSearches.map(({ query: { isReplay, limit }, results }) =>
    orderBy(results, ({ programme }) => programme.startSec, isReplay ? 'desc' : 'asc').slice(
      0,
      limit
    )
  );
}

function getHitLimit(expectedHitCount: number): number {
  return Math.ceil(expectedHitCount * HIT_SURPLUS_RATIO);
}

function listHits(
  { epgScope, matchExpression, minShiftSec, maxShiftSec, groupsByPosition }: Search,
  { query: { range, isReplay = false, startsInRange = false }, hitLimit }: RangeSearch
): Promise<IndexHit[]> {
  return listIndexHits(epgScope, {
    matchExpression,
    isReplay,
    startsInRange,
    range: { startSec: range.startSec - maxShiftSec, endSec: range.endSec - minShiftSec },
    excludedPositions: [...groupsByPosition.keys()].filter(
      (position) => groupsByPosition.get(position)?.length === 0
    ),
    limit: hitLimit,
  });
}

function listMatches(
  { epgScope, groupsByPosition }: Search,
  { query: { range, isReplay, startsInRange }, hits }: RangeSearch
): ProgrammeMatch[] {
  const candidates = hits.flatMap(({ channelPosition, programme }) =>
    (groupsByPosition.get(channelPosition) ?? []).map(({ channel, archiveChannel }) => {
      const shiftSec = getShiftSec(channel.streamOptions) + epgScope.offsetMinutes * 60;
      return { channel, archiveChannel, programme: shiftRange(programme, shiftSec) };
    })
  );
  const isSelected = ({ programme, archiveChannel }: ProgrammeMatch) =>
    (startsInRange ? programme.startSec >= range.startSec : programme.endSec > range.startSec) &&
    (isReplay
      ? programme.endSec <= range.endSec && archiveChannel !== null
      : programme.startSec < range.endSec);
  return uniqBy(candidates.filter(isSelected), getMatchKey);
}

function getMatchKey({ channel, programme }: ProgrammeMatch): string {
  return `${programme.startSec} ${channel.groupKey}`;
}

/** Returns the least and the most that the playlist's offset and a `tvg-shift` add to stored times. */
async function readShiftBounds({ database, offsetMinutes }: EpgScope) {
  const shifts = await database
    .select({ minSec: min(matches.shiftSec), maxSec: max(matches.shiftSec) })
    .from(matches)
    .get();
  return {
    minShiftSec: (shifts?.minSec ?? 0) + offsetMinutes * 60,
    maxShiftSec: (shifts?.maxSec ?? 0) + offsetMinutes * 60,
  };
}

/** Returns each of `positions` with the visible groups that display its programmes. */
async function listGuidedGroups(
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
