import { logErrorOnce } from '~/utils/diagnostics';

import { normalizeName } from '../names/normalizeName';

// Panels disagree on the JSON type of every field, so each reader accepts any value.

export type JsonObject = Record<string, unknown>;

const ID_PATTERN = /^[\w-]+$/;
const EXTENSION_PATTERN = /^\.?(\w+)$/;
const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:[ T](\d\d:\d\d:\d\d))?/;
// In seconds, this is the year 5138.
const MIN_MILLISECOND_TIME = 1e11;
const DEFAULT_VIDEO_EXTENSION = 'mp4';
// With the `u` flag, the range matches only half of a surrogate pair, which is not valid text.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    logErrorOnce('parseJson', error);
    return undefined;
  }
}

/** Accepts an object, or an array that holds one. Any other value gives an empty object. */
export function readObject(value: unknown): JsonObject {
  const object: unknown = Array.isArray(value) ? value[0] : value;
  return isJsonObject(object) ? object : {};
}

/** A value that is not an array gives a list of that value. */
export function readList(value: unknown): unknown[] {
  if (value === null || value === undefined) return [];
  return Array.isArray(value) ? value : [value];
}

export function readText(value: unknown): string | null {
  if (typeof value === 'string') return value.trim() || null;
  return typeof value === 'number' ? String(value) : null;
}

export function readName(value: unknown): string | null {
  return normalizeName(readText(value)?.replace(LONE_SURROGATE_PATTERN, '') ?? '') || null;
}

/** Returns null for a value that is not safe in a URL path and in an item id. */
export function readId(value: unknown): string | null {
  const id = readText(value);
  return id !== null && ID_PATTERN.test(id) ? id : null;
}

export function readNonNegativeInteger(value: unknown): number | null {
  const number = Number(readText(value) ?? NaN);
  return Number.isSafeInteger(number) && number >= 0 ? number : null;
}

/** For fields in which 0 means unknown. */
export function readPositiveInteger(value: unknown): number | null {
  return readNonNegativeInteger(value) || null;
}

/** Accepts Unix time in seconds or milliseconds, and `YYYY-MM-DD hh:mm:ss`, which it reads as UTC. */
export function readTimeSec(value: unknown): number | null {
  const time = readPositiveInteger(value);
  if (time !== null) return time < MIN_MILLISECOND_TIME ? time : Math.floor(time / 1000);
  const [, date, timeOfDay = '00:00:00'] = DATE_TIME_PATTERN.exec(readText(value) ?? '') ?? [];
  return date ? readPositiveInteger(Date.parse(`${date}T${timeOfDay}Z`) / 1000) : null;
}

export function readFlag(value: unknown): boolean {
  return value === 1 || value === '1' || value === true || value === 'true';
}

export function readExtension(value: unknown): string {
  return EXTENSION_PATTERN.exec(readText(value) ?? '')?.[1] ?? DEFAULT_VIDEO_EXTENSION;
}
