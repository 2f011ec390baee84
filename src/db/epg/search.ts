import { max, min } from 'drizzle-orm';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import {
  getShiftSec,
  shiftRange,
  type ProgrammeDetails,
  type TimeRange,
} from '~/iptv/xmltv/programmes';

import { listGuidedGroups, type GuidedGroup } from './guidedGroups';
import { createMatchExpression } from './matchExpression';
import { matches } from './schema';
import type { EpgScope } from './scope';
import { listIndexHits, type IndexHit } from './searchIndex';
import type { CatalogScope } from '../catalog/scope';

type RangeQuery = {
  range: TimeRange;
  /** Keeps the programmes that end first, sorted by start. `isReplay` reverses both. */
  limit: number;
  /** Selects the programmes that have ended by the end of `range`, on channels with an archive. */
  isReplay?: boolean;
  /** Omits the programmes that are already running at the start of `range`. */
  startsInRange?: boolean;
};

export type ProgrammeMatch = GuidedGroup & { programme: ProgrammeDetails };

type Search = {
  epgScope: EpgScope;
  catalogScope: CatalogScope;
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
    catalogScope,
    matchExpression: await createMatchExpression(epgScope.database, text),
    ...(await readShiftBounds(epgScope)),
    groupsByPosition: new Map(),
  };
  const rangeSearches = queries.map((query): RangeSearch => ({
    query,
    hitLimit: getHitLimit(query.limit),
    hits: [],
    results: [],
  }));

  // Only the catalog knows which hits are locked or hidden, so more are read until enough remain.
  // One lookup serves all ranges of a round.
  let openSearches = rangeSearches;
  while (openSearches.length > 0) {
    for (const rangeSearch of openSearches) rangeSearch.hits = await listHits(search, rangeSearch);
    await addGuidedGroups(
      search,
      openSearches.flatMap(({ hits }) => hits)
    );
    for (const rangeSearch of openSearches) rangeSearch.results = listMatches(search, rangeSearch);
    openSearches = openSearches.filter(needsMoreHits);
    for (const rangeSearch of openSearches) rangeSearch.hitLimit = getNextHitLimit(rangeSearch);
  }
  return rangeSearches.map(({ query: { isReplay, limit }, results }) =>
    orderBy(results, 'programme.startSec', isReplay ? 'desc' : 'asc').slice(0, limit)
  );
}

function needsMoreHits({ query, hitLimit, hits, results }: RangeSearch): boolean {
  return results.length < query.limit && hits.length === hitLimit;
}

function getNextHitLimit({ query, hitLimit, results }: RangeSearch): number {
  return getHitLimit(hitLimit * Math.min(query.limit / results.length, MAX_GROWTH_FACTOR));
}

async function addGuidedGroups(
  { epgScope, catalogScope, groupsByPosition }: Search,
  hits: IndexHit[]
): Promise<void> {
  const newPositions = uniq(hits.map((hit) => hit.channelPosition)).filter(
    (position) => !groupsByPosition.has(position)
  );
  for (const [position, groups] of await listGuidedGroups(epgScope, catalogScope, newPositions))
    groupsByPosition.set(position, groups);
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
