import mapValues from 'lodash/mapValues';

import type { MaskPassword } from '../credentials';
import type { CatchupSettings, StreamOptions } from '../types';
import type { Attributes } from './attributes';
import type { M3uEntry } from './parser';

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
  const getAttribute = (name: string) => entry.attributes[name] || headerAttributes[name];
  const options = getStreamOptions(entry, maskPassword);
  const catchup = getCatchupSettings(getAttribute, maskPassword);
  const tvgName = entry.attributes['tvg-name'];
  const epgName = tvgName && tvgName !== entry.name ? tvgName : undefined;
  const epgShiftHours = parseNonZeroNumber(getAttribute('tvg-shift'));
  return catchup || epgName || epgShiftHours
    ? { ...options, catchup, epgName, epgShiftHours }
    : options;
}

function getCatchupSettings(
  getAttribute: (name: string) => string | undefined,
  maskPassword: MaskPassword
): CatchupSettings | undefined {
  const mode = getAttribute('catchup') ?? getAttribute('catchup-type');
  const source = getAttribute('catchup-source');
  if (!mode && !source) return undefined;
  return {
    mode: mode?.toLowerCase() || 'default',
    source: source && maskPassword(source),
    days: parseNonZeroNumber(getAttribute('catchup-days')),
    correctionHours: parseNonZeroNumber(getAttribute('catchup-correction')),
  };
}

function parseNonZeroNumber(text: string | undefined): number | undefined {
  return (text && Number(text.replace(',', '.'))) || undefined;
}
