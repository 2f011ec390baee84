import { and, desc, eq, gte, inArray, sql, type SQL } from 'drizzle-orm';
import range from 'lodash/range';

import { isAdultGroup } from '~/iptv/keywords';
import { getCountry } from '~/iptv/names/regions';
import { getSearchWords } from '~/iptv/searchText';
import { parseGuideName } from '~/iptv/xmltv/guideNames';
import type { GuideChannelName } from '~/iptv/xmltv/matchKeys';
import { getShiftSec, shiftRange, type Programme } from '~/iptv/xmltv/programmes';

import type { LiveChannel } from '../catalog/items';
import { items } from '../catalog/schema';
import { matchUnlocked, type CatalogScope } from '../catalog/scope';
import { selectValues } from '../database';
import { findGuidePositions, selectTitle } from './programmes';
import { channels, matches, programmes } from './schema';
import type { EpgScope } from './scope';

export type GuideCandidate = GuideChannelName & {
  position: number;
  country: string | null;
  currentProgramme: Programme | null;
  isChosen: boolean;
};

export type GuideCandidates = {
  candidates: GuideCandidate[];
  /** The name of the guide channel that automatic matching selects. */
  automaticName: string | null;
  selection: 'automatic' | 'none' | 'candidate';
};

type CandidateQuery = {
  channel: LiveChannel;
  /** Without a search, the candidates are the guide channels whose names resemble the channel's. */
  search: string;
  nowSec: number;
};

const MAX_CANDIDATE_COUNT = 30;
const MAX_SUGGESTION_COUNT = 4;
const MAX_FRAGMENT_COUNT = 40;
const FRAGMENT_LENGTH = 3;
const MIN_SHARED_FRAGMENT_RATIO = 0.3;

/** Lists the guide channels that the viewer can choose for `channel`, without the locked ones. */
export async function listGuideCandidates(
  epgScope: EpgScope,
  catalogScope: CatalogScope,
  { channel, search, nowSec }: CandidateQuery
): Promise<GuideCandidates> {
  const findPosition = async (scope: EpgScope) =>
    (await findGuidePositions(scope, [channel])).get(channel.id);
  const choice = epgScope.choices.get(channel.groupKey);
  const chosenPosition = choice && (await findPosition(epgScope));
  const automaticPosition = await findPosition({ ...epgScope, choices: new Map() });

  const { fragments, minCount } = getFragments(channel, search);
  const sharedCount = countContained(fragments);
  const isChosen = eq(channels.position, chosenPosition ?? 0);
  const shiftSec = getShiftSec(channel.streamOptions) + epgScope.offsetMinutes * 60;
  const { position, id, name, country, isComplete } = channels;
  const { startSec, endSec } = programmes;
  const rows = await epgScope.database
    .select({
      position,
      id,
      name,
      country,
      isComplete,
      programme: { startSec, endSec },
      title: selectTitle(epgScope),
    })
    .from(channels)
    .leftJoin(programmes, joinProgrammeAt(nowSec - shiftSec))
    .where(sql`${gte(sharedCount, minCount)} OR ${search === '' ? isChosen : sql`FALSE`}`)
    .orderBy(
      desc(isChosen),
      desc(sharedCount),
      desc(sql`${country} IS ${getCountry(channel.code)}`),
      sql`length(${name})`
    )
    .limit(MAX_CANDIDATE_COUNT);

  const openRows = await removeLocked(epgScope, catalogScope, rows);
  const automaticRow = await epgScope.database
    .select({ name })
    .from(channels)
    .where(eq(position, automaticPosition ?? 0))
    .get();
  return {
    candidates: openRows
      .slice(0, search === '' ? MAX_SUGGESTION_COUNT : undefined)
      .map(({ programme, title, ...row }) => ({
        ...row,
        currentProgramme: programme && shiftRange({ ...programme, title }, shiftSec),
        isChosen: row.position === chosenPosition,
      })),
    automaticName: automaticRow?.name ?? null,
    selection: typeof choice === 'object' ? 'candidate' : (choice ?? 'automatic'),
  };
}

/** A search needs each of its words. A suggestion needs some of the trigrams of the channel's name. */
function getFragments(channel: LiveChannel, search: string) {
  if (search !== '') {
    const fragments = getSearchWords(search).slice(0, MAX_FRAGMENT_COUNT);
    return { fragments, minCount: Math.max(1, fragments.length) };
  }
  const { coreName } = parseGuideName(channel.providerName, getCountry(channel.code));
  const text = getSearchWords(coreName).join('').slice(0, MAX_FRAGMENT_COUNT);
  const fragments = range(Math.max(1, text.length - FRAGMENT_LENGTH + 1)).map((index) =>
    text.slice(index, index + FRAGMENT_LENGTH)
  );
  return { fragments, minCount: Math.ceil(fragments.length * MIN_SHARED_FRAGMENT_RATIO) };
}

function countContained(fragments: string[]): SQL {
  const terms = fragments.map(
    (fragment) => sql` + (instr(${channels.searchText}, ${fragment}) > 0)`
  );
  // A bare integer in ORDER BY would be a column number.
  return sql`(0.0${sql.join(terms)})`;
}

function joinProgrammeAt(timeSec: number): SQL {
  return sql`programmes.channel_position = channels.position AND end_sec > ${timeSec} AND start_sec = (
    SELECT max(start_sec) FROM programmes WHERE channel_position = channels.position AND start_sec <= ${timeSec})`;
}

/** A matched guide channel needs an unlocked playlist channel. An unmatched one is judged by its name. */
async function removeLocked<Row extends { position: number; name: string; isComplete: boolean }>(
  { database }: EpgScope,
  catalogScope: CatalogScope,
  rows: Row[]
): Promise<Row[]> {
  const { lockedCategoryIds, unreviewedCategoryIds } = catalogScope;
  if (lockedCategoryIds.length + unreviewedCategoryIds.length === 0) return rows;

  const matchedGroups = await database
    .selectDistinct({ position: matches.channelPosition, groupKey: matches.groupKey })
    .from(matches)
    .where(inArray(matches.channelPosition, selectValues(rows.map(({ position }) => position))));
  const groupKeys = matchedGroups.map(({ groupKey }) => groupKey);
  const openGroups = await catalogScope.database
    .selectDistinct({ groupKey: items.groupKey })
    .from(items)
    .where(
      and(inArray(items.groupKey, selectValues(groupKeys)), matchUnlocked(catalogScope, items))
    );
  const openGroupKeys = new Set(openGroups.map(({ groupKey }) => groupKey));

  return rows.filter(({ position, name, isComplete }) => {
    const groups = matchedGroups.filter((group) => group.position === position);
    // A complete channel without groups is from version 1, and its playlist channel is unknown.
    if (groups.length === 0) return !isComplete && !isAdultGroup(name);
    return groups.some(({ groupKey }) => openGroupKeys.has(groupKey));
  });
}
