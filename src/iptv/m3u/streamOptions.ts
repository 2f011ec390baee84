import mapValues from 'lodash/mapValues';

import { PASSWORD_PLACEHOLDER, type MaskPassword } from '../credentials';
import { normalizeName } from '../names/normalizeName';
import type { CatchupSettings, StreamOptions } from '../types';
import type { Attributes } from './attributes';
import type { M3uEntry } from './parser';

/** Each states the retention of a channel's archive. */
export const ARCHIVE_DAYS_ATTRIBUTES = ['catchup-days', 'timeshift', 'tvg-rec'];

export function getStreamOptions(
  { headers, hasDrm }: M3uEntry,
  maskPassword: MaskPassword
): StreamOptions | null {
  if (!headers && !hasDrm) return null;
  return {
    headers: headers ? mapValues(headers, maskPassword) : undefined,
    hasDrm: hasDrm || undefined,
  };
}

/** Adds the guide and catch-up options. The attributes of `#EXTM3U` are their defaults. */
export function getChannelOptions(
  entry: M3uEntry,
  headerAttributes: Attributes,
  maskPassword: MaskPassword
): StreamOptions | null {
  const options = getStreamOptions(entry, maskPassword);
  const catchup = getCatchupSettings(entry, headerAttributes, maskPassword);
  const tvgName = entry.attributes['tvg-name'];
  const epgName =
    tvgName && tvgName !== entry.name ? normalizeName(maskPassword(tvgName)) : undefined;
  const epgShiftHours = parseNonZeroNumber(
    entry.attributes['tvg-shift'] || headerAttributes['tvg-shift']
  );
  return catchup || epgName || epgShiftHours
    ? { ...options, catchup, epgName, epgShiftHours }
    : options;
}

function getCatchupSettings(
  { attributes, url }: M3uEntry,
  headerAttributes: Attributes,
  maskPassword: MaskPassword
): CatchupSettings | undefined {
  const getAttribute = (name: string) => attributes[name] || headerAttributes[name];
  const mode = getAttribute('catchup') || getAttribute('catchup-type');
  const source = getAttribute('catchup-source');
  const days = parseNonZeroNumber(findArchiveDays(attributes) ?? findArchiveDays(headerAttributes));
  if (!mode && !source && !days) return undefined;

  // With only a retention, an Xtream panel has its own archive path, and other servers take `utc`.
  const impliedMode = url.includes(`/${PASSWORD_PLACEHOLDER}/`) ? 'xc' : 'shift';
  return {
    mode: mode?.toLowerCase() || (source ? 'default' : impliedMode),
    source: source && maskPassword(source),
    days,
    correctionHours: parseNonZeroNumber(getAttribute('catchup-correction')),
  };
}

function findArchiveDays(attributes: Attributes): string | undefined {
  return ARCHIVE_DAYS_ATTRIBUTES.map((name) => attributes[name]).find(Boolean);
}

function parseNonZeroNumber(text: string | undefined): number | undefined {
  return (text && Number(text.replace(',', '.'))) || undefined;
}
