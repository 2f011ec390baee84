import { ImportError } from '~/utils/errors';

import {
  readFlag,
  readList,
  readObject,
  readPositiveInteger,
  readText,
  type JsonObject,
} from './fields';

export type XtreamAccount = {
  status: 'active' | 'rejected' | 'expired' | 'banned';
  /** ISO time. Working accounts can have a past date, so only `status` decides about access. */
  expiresAt: string | null;
  activeConnectionCount: number;
  /** Null when the provider states no limit. */
  maxConnectionCount: number | null;
  liveExtension: 'm3u8' | 'ts';
  /** The zone name as the provider sent it. It can be unknown to `Intl`. */
  serverTimeZone: string | null;
  serverUtcOffsetMinutes: number | null;
};

/** Every UTC offset is a multiple of this, and the server reads its two clocks at different times. */
const UTC_OFFSET_STEP_MINUTES = 15;

/** Reads the sign-in response. The result omits the password that the response echoes. */
export function parseAccount(response: unknown): XtreamAccount {
  const user = readObject(readObject(response).user_info);
  const server = readObject(readObject(response).server_info);
  const formats = readList(user.allowed_output_formats);
  return {
    status: readStatus(user),
    // `toJSON` returns null for an invalid date.
    expiresAt: new Date((readPositiveInteger(user.exp_date) ?? NaN) * 1000).toJSON(),
    activeConnectionCount: readPositiveInteger(user.active_cons) ?? 0,
    maxConnectionCount: readPositiveInteger(user.max_connections),
    // HLS comes first, because the native engine of iOS cannot play raw MPEG-TS.
    liveExtension: formats.includes('ts') && !formats.includes('m3u8') ? 'ts' : 'm3u8',
    serverTimeZone: readText(server.timezone),
    serverUtcOffsetMinutes: readUtcOffsetMinutes(server),
  };
}

/** Throws for a sign-in response such as `{"error":"…"}`, which says nothing about the account. */
export function assertNoServerError(response: unknown): void {
  const { user_info, error, errors, message, status } = readObject(response);
  if (user_info === undefined && (error || errors || message || status === 'error'))
    throw new ImportError('provider-unavailable', 'Sign-in returned an error object');
}

export function assertAccountActive({ status, expiresAt }: XtreamAccount): void {
  const message = `Account has status=${status}`;
  if (status === 'rejected') throw new ImportError('unauthorized', message);
  if (status === 'expired') throw new ImportError('expired', message, { expiresAt });
  if (status === 'banned') throw new ImportError('expired', message, { expiresAt, isBanned: true });
}

/**
 * A panel can answer any action of an unusable account with the sign-in response. Throws when
 * `value` is the `user_info` of such a response.
 */
export function assertNoAccountError(value: unknown): void {
  if ('auth' in readObject(value)) assertAccountActive(parseAccount({ user_info: value }));
}

function readStatus(user: JsonObject): XtreamAccount['status'] {
  const status = readText(user.status)?.toLowerCase();
  if (status === 'expired') return 'expired';
  if (status === 'banned' || status === 'disabled') return 'banned';
  // Some panels omit `auth` on success, and some omit all of `user_info` on failure.
  const isAuthenticated = readFlag(user.auth ?? Object.keys(user).length > 0);
  return isAuthenticated ? 'active' : 'rejected';
}

function readUtcOffsetMinutes(server: JsonObject): number | null {
  const wallTime = readText(server.time_now);
  const timestampSec = readPositiveInteger(server.timestamp_now);
  if (wallTime === null || timestampSec === null) return null;
  const offsetMinutes = (Date.parse(`${wallTime.replace(' ', 'T')}Z`) / 1000 - timestampSec) / 60;
  if (Number.isNaN(offsetMinutes)) return null;
  return Math.round(offsetMinutes / UTC_OFFSET_STEP_MINUTES) * UTC_OFFSET_STEP_MINUTES;
}
