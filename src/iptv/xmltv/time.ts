// Matches `YYYYMMDDhhmmss`, a prefix of it or ISO 8601, and captures the rest as the zone.
const TIME_PATTERN =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ]?(\d\d)(?::?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?)?\s*(.*)$/;
const NUMERIC_ZONE_PATTERN = /^(?:UTC|GMT)?\s*([+-])(\d\d?):?(\d\d)?$/;

/** Ambiguous abbreviations, such as IST, are omitted. */
const OFFSET_HOURS_BY_ZONE: Record<string, number> = {
  '': 0,
  Z: 0,
  UT: 0,
  UTC: 0,
  GMT: 0,
  WET: 0,
  WEST: 1,
  BST: 1,
  CET: 1,
  CEST: 2,
  EET: 2,
  EEST: 3,
  MSK: 3,
  TRT: 3,
  EST: -5,
  EDT: -4,
  CST: -6,
  CDT: -5,
  MST: -7,
  MDT: -6,
  PST: -8,
  PDT: -7,
};

/** Returns Unix seconds, or null for an invalid time or an unknown zone. No zone means UTC. */
export function parseXmltvTime(text: string): number | null {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, year, month, day, hour = '00', minute = '00', second = '00', zone = ''] = match;
  const wallTimeMs = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`);
  const offsetMinutes = parseZoneOffsetMinutes(zone);
  if (Number.isNaN(wallTimeMs) || offsetMinutes === null) return null;
  return wallTimeMs / 1000 - offsetMinutes * 60;
}

/** Returns the UTC offset that a time states, or null without one. */
export function parseUtcOffsetMinutes(text: string): number | null {
  const zone = TIME_PATTERN.exec(text.trim())?.at(-1);
  return zone ? parseZoneOffsetMinutes(zone) : null;
}

function parseZoneOffsetMinutes(text: string): number | null {
  const zone = text.toUpperCase();
  const match = NUMERIC_ZONE_PATTERN.exec(zone);
  if (match) {
    const [, sign, hours, minutes = '0'] = match;
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  }
  const offsetHours = OFFSET_HOURS_BY_ZONE[zone];
  return offsetHours === undefined ? null : offsetHours * 60;
}
