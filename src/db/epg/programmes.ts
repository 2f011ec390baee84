import { and, asc, count, eq, exists, gt } from 'drizzle-orm';

import { createMatchKeys, createVersion1Keys, type MatchableChannel } from '~/iptv/xmltv/matchKeys';
import {
  HOUR_SEC,
  shiftRange,
  type Programme,
  type ProgrammeDetails,
  type TimeRange,
} from '~/iptv/xmltv/programmes';

import type { Database } from '../database';
import { channels, programmes } from './schema';

/** `offsetMinutes` is the playlist's correction for a shifted guide. */
export type EpgScope = { database: Database; offsetMinutes: number };

export type EpgChannel = MatchableChannel & { id: string };

type ProgrammesByChannelId = Record<string, Programme[]>;

type EpgEntry = Programme & { channelId: string };

// The parameter is the result of `serializeRequests`.
const MATCHES = `
  WITH matches AS MATERIALIZED (
    SELECT request.value->>0 AS channel_id, request.value->>1 AS shift_sec,
      request.value->>2 AS from_sec, request.value->>3 AS to_sec,
      (
        SELECT channel_position
        FROM json_each(request.value->4) AS match_key
        CROSS JOIN channel_keys ON channel_keys.key = match_key.value
        ORDER BY match_key.key LIMIT 1
      ) AS position
    FROM json_each(?) AS request
  )`;

const PROGRAMME_FIELDS = `
  'startSec', start_sec + shift_sec, 'endSec', end_sec + shift_sec,
  'title', title, 'catchupId', catchup_id`;

// One JSON array per channel crosses the native boundary much faster than one row per programme.
const SELECT_PROGRAMMES = `${MATCHES}
  SELECT channel_id, (
    SELECT json_group_array(json_object(${PROGRAMME_FIELDS}))
    FROM (
      SELECT start_sec, end_sec, title, catchup_id FROM programmes
      WHERE channel_position = position AND end_sec > from_sec AND start_sec BETWEEN
        coalesce((SELECT max(start_sec) FROM programmes WHERE channel_position = position AND start_sec <= from_sec), from_sec)
        AND coalesce((SELECT min(start_sec) FROM programmes WHERE channel_position = position AND start_sec >= to_sec), to_sec)
      ORDER BY start_sec
    )
  ) FROM matches`;

const SELECT_PROGRAMME_DETAILS = `${MATCHES}
  SELECT json_object(${PROGRAMME_FIELDS}, 'description', description)
  FROM matches CROSS JOIN programmes ON channel_position = position AND start_sec = from_sec`;

// One index lookup per channel, instead of a scan of every programme.
const SELECT_START_RANGE = `
  SELECT min((SELECT min(start_sec) FROM programmes WHERE channel_position = position)),
    max((SELECT max(start_sec) FROM programmes WHERE channel_position = position))
  FROM channels`;

function serializeRequests(
  epgChannels: readonly EpgChannel[],
  offsetMinutes: number,
  { startSec, endSec }: TimeRange
): string {
  return JSON.stringify(
    epgChannels.map((channel) => {
      const shiftHours = channel.streamOptions?.epgShiftHours ?? 0;
      const shiftSec = Math.round(shiftHours * HOUR_SEC + offsetMinutes * 60);
      return [
        channel.id,
        shiftSec,
        startSec - shiftSec,
        endSec - shiftSec,
        [...createMatchKeys(channel), ...createVersion1Keys(channel)],
      ];
    })
  );
}

/** Returns, for each channel, the programmes that overlap `range` and the one after them. */
export async function listProgrammes(
  { database, offsetMinutes }: EpgScope,
  epgChannels: readonly EpgChannel[],
  range: TimeRange
): Promise<ProgrammesByChannelId> {
  const requests = serializeRequests(epgChannels, offsetMinutes, range);
  const rows = await database.executeSql(SELECT_PROGRAMMES, [requests]);
  return Object.fromEntries(rows.map(([channelId, json]) => [channelId, JSON.parse(String(json))]));
}

export async function findProgrammeDetails(
  { database, offsetMinutes }: EpgScope,
  channel: EpgChannel,
  startSec: number
): Promise<ProgrammeDetails | null> {
  const requests = serializeRequests([channel], offsetMinutes, { startSec, endSec: startSec });
  const [row] = await database.executeSql(SELECT_PROGRAMME_DETAILS, [requests]);
  return row ? JSON.parse(String(row[0])) : null;
}

/** Returns the range from the first to the last start time of the guide. */
export async function findGuideRange({ database, offsetMinutes }: EpgScope): Promise<TimeRange> {
  const [row] = await database.executeSql(SELECT_START_RANGE);
  return shiftRange({ startSec: Number(row?.[0]), endSec: Number(row?.[1]) }, offsetMinutes * 60);
}

export async function countProgrammes(database: Database): Promise<number> {
  const [row] = await database.select({ rowCount: count() }).from(programmes);
  return row?.rowCount ?? 0;
}

/** Counts the guide channels that have a programme at or after `nowSec`. */
export async function countScheduledChannels(database: Database, nowSec: number): Promise<number> {
  const upcomingProgrammes = database
    .select({ startSec: programmes.startSec })
    .from(programmes)
    .where(and(eq(programmes.channelPosition, channels.position), gt(programmes.endSec, nowSec)));
  const [row] = await database
    .select({ rowCount: count() })
    .from(channels)
    .where(exists(upcomingProgrammes));
  return row?.rowCount ?? 0;
}

/** Returns the whole guide with its times as stored. It is not paged, so no screen may call it. */
export function listEpgEntries(database: Database): Promise<EpgEntry[]> {
  const { startSec, endSec, title, channelPosition } = programmes;
  return database
    .select({ channelId: channels.id, startSec, endSec, title })
    .from(programmes)
    .innerJoin(channels, eq(channels.position, channelPosition))
    .orderBy(asc(channelPosition), asc(startSec))
    .all();
}
