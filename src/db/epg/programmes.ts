import { and, asc, count, eq, exists, gt, sql, type SQL } from 'drizzle-orm';

import {
  createChoiceKeys,
  createMatchKeys,
  createVersion1Keys,
  type MatchableChannel,
} from '~/iptv/xmltv/matchKeys';
import {
  getShiftSec,
  type Programme,
  type ProgrammeDetails,
  type TimeRange,
} from '~/iptv/xmltv/programmes';
import { HOUR_SEC } from '~/utils/clock';

import type { Database } from '../database';
import { channels, programmes } from './schema';
import type { EpgScope } from './scope';

export type EpgChannel = MatchableChannel & { id: string };

/** `matchedEndSec` is the last start time without the previews of unmatched channels. */
export type GuideRange = TimeRange & { matchedEndSec: number };

type ProgrammesByChannelId = Record<string, Programme[]>;

type EpgEntry = Programme & { channelId: string };

// The parameter is the result of `serializeRequests`.
const REQUESTS = `
  WITH requests AS MATERIALIZED (
    SELECT request.value->>0 AS channel_id, request.value->>1 AS shift_sec,
      request.value->>2 AS from_sec, request.value->>3 AS to_sec, request.value->>4 AS language,
      (
        SELECT channel_position
        FROM json_each(request.value->5) AS match_key
        CROSS JOIN channel_keys ON channel_keys.key = match_key.value
        ORDER BY match_key.key LIMIT 1
      ) AS position
    FROM json_each(?) AS request
  )`;

const PROGRAMME_FIELDS = `
  'startSec', start_sec + shift_sec, 'endSec', end_sec + shift_sec,
  'title', coalesce(translations->language->>'title', title), 'catchupId', catchup_id`;

// One JSON array per channel crosses the native boundary much faster than one row per programme.
const SELECT_PROGRAMMES = `${REQUESTS}
  SELECT channel_id, (
    SELECT json_group_array(json_object(${PROGRAMME_FIELDS}))
    FROM (
      SELECT start_sec, end_sec, title, translations, catchup_id FROM programmes
      WHERE channel_position = position AND end_sec > from_sec AND start_sec BETWEEN
        coalesce((SELECT max(start_sec) FROM programmes WHERE channel_position = position AND start_sec <= from_sec), from_sec)
        AND coalesce((SELECT min(start_sec) FROM programmes WHERE channel_position = position AND start_sec >= to_sec), to_sec)
      ORDER BY start_sec
    )
  ) FROM requests`;

const SELECT_PROGRAMME_DETAILS = `${REQUESTS}
  SELECT json_object(
    ${PROGRAMME_FIELDS}, 'utcOffsetMinutes', utc_offset_minutes,
    'description', coalesce(translations->language->>'description', description)
  )
  FROM requests CROSS JOIN programmes ON channel_position = position AND start_sec = from_sec`;

// A placeholder programme that started weeks ago must not add empty days.
const MAX_FIRST_DURATION_SEC = 4 * HOUR_SEC;

// One index lookup per channel, instead of a scan of every programme.
const SELECT_START_RANGE = `
  SELECT min(first_start_sec), max(last_start_sec), max(last_start_sec) FILTER (WHERE is_complete)
  FROM (
    SELECT is_complete,
      (
        SELECT max(start_sec, end_sec - ${MAX_FIRST_DURATION_SEC}) FROM programmes
        WHERE channel_position = position ORDER BY start_sec
      ) AS first_start_sec,
      (SELECT max(start_sec) FROM programmes WHERE channel_position = position) AS last_start_sec
    FROM channels
  )`;

const IS_MATCHED_PROGRAMME = and(
  eq(channels.isComplete, true),
  eq(programmes.channelPosition, channels.position)
);

function createAllKeys(channel: MatchableChannel): string[] {
  return [...createMatchKeys(channel), ...createVersion1Keys(channel)];
}

function serializeRequests(
  { offsetMinutes, language, choices }: EpgScope,
  epgChannels: readonly EpgChannel[],
  { startSec, endSec }: TimeRange,
  createKeys = createAllKeys
): string {
  return JSON.stringify(
    epgChannels.map((channel) => {
      const shiftSec = getShiftSec(channel.streamOptions) + offsetMinutes * 60;
      const choice = choices.get(channel.groupKey);
      const keys = choice ? createChoiceKeys(choice) : [];
      if (choice !== 'none') keys.push(...createKeys(channel));
      return [channel.id, shiftSec, startSec - shiftSec, endSec - shiftSec, language, keys];
    })
  );
}

/** Returns the title of `programmes` in the language of the scope. */
export function selectTitle({ language }: EpgScope): SQL<string> {
  return sql<string>`coalesce(translations->${language}->>'title', title)`;
}

/** Returns the `position` of the guide channel of each of `epgChannels` that has one, by its id. */
export async function findGuidePositions(
  scope: EpgScope,
  epgChannels: readonly EpgChannel[],
  createKeys = createAllKeys
): Promise<Map<string, number>> {
  const rows = await scope.database.executeSql(
    `${REQUESTS} SELECT channel_id, position FROM requests WHERE position IS NOT NULL`,
    [serializeRequests(scope, epgChannels, { startSec: 0, endSec: 0 }, createKeys)]
  );
  return new Map(rows.map(([channelId, position]) => [String(channelId), Number(position)]));
}

/** Returns, for each channel, the programmes that overlap `range` and the one after them. */
export async function listProgrammes(
  scope: EpgScope,
  epgChannels: readonly EpgChannel[],
  range: TimeRange
): Promise<ProgrammesByChannelId> {
  const requests = serializeRequests(scope, epgChannels, range);
  const rows = await scope.database.executeSql(SELECT_PROGRAMMES, [requests]);
  return Object.fromEntries(rows.map(([channelId, json]) => [channelId, JSON.parse(String(json))]));
}

export async function findProgrammeDetails(
  scope: EpgScope,
  channel: EpgChannel,
  startSec: number
): Promise<ProgrammeDetails | null> {
  const requests = serializeRequests(scope, [channel], { startSec, endSec: startSec });
  const [row] = await scope.database.executeSql(SELECT_PROGRAMME_DETAILS, [requests]);
  return row ? JSON.parse(String(row[0])) : null;
}

/** Returns the range from the first to the last start time of the guide, or null without a programme. */
export async function findGuideRange({
  database,
  offsetMinutes,
}: EpgScope): Promise<GuideRange | null> {
  const [row = []] = await database.executeSql(SELECT_START_RANGE);
  if (row[0] === null) return null;
  const [startSec = 0, endSec = 0, matchedEndSec = 0] = row.map(
    (timeSec) => Number(timeSec) + offsetMinutes * 60
  );
  return { startSec, endSec, matchedEndSec };
}

/** Does not count previews. */
export async function countProgrammes(database: Database): Promise<number> {
  const [row] = await database
    .select({ rowCount: count() })
    .from(channels)
    .crossJoin(programmes)
    .where(IS_MATCHED_PROGRAMME);
  return row?.rowCount ?? 0;
}

/** Counts the matched guide channels that have a programme at or after `nowSec`. */
export async function countScheduledChannels(database: Database, nowSec: number): Promise<number> {
  const upcomingProgrammes = database
    .select({ startSec: programmes.startSec })
    .from(programmes)
    .where(and(IS_MATCHED_PROGRAMME, gt(programmes.endSec, nowSec)));
  const [row] = await database
    .select({ rowCount: count() })
    .from(channels)
    .where(exists(upcomingProgrammes));
  return row?.rowCount ?? 0;
}

/** Returns the matched programmes with their times as stored. It is not paged, so no screen may call it. */
export function listEpgEntries(scope: EpgScope): Promise<EpgEntry[]> {
  const { startSec, endSec, channelPosition } = programmes;
  return scope.database
    .select({ channelId: channels.id, startSec, endSec, title: selectTitle(scope) })
    .from(programmes)
    .innerJoin(channels, IS_MATCHED_PROGRAMME)
    .orderBy(asc(channelPosition), asc(startSec))
    .all();
}
