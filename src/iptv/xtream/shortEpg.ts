import { readList, readObject, readPositiveInteger, readText } from './fields';

/** Times are Unix seconds. */
export type ShortEpgEntry = {
  startSec: number;
  endSec: number;
  title: string;
  description: string | null;
};

/** Reads a `get_short_epg` response. Drops listings without a title or a valid interval. */
export function parseShortEpg(response: unknown): ShortEpgEntry[] {
  return readList(readObject(response).epg_listings)
    .map(readObject)
    .flatMap((listing) => {
      const startSec = readPositiveInteger(listing.start_timestamp);
      const endSec = readPositiveInteger(listing.stop_timestamp);
      const title = readBase64Text(listing.title);
      if (startSec === null || endSec === null || endSec <= startSec || title === null) return [];
      return { startSec, endSec, title, description: readBase64Text(listing.description) };
    });
}

/** Some panels send plain text, so a value that is not base64 of UTF-8 is returned unchanged. */
function readBase64Text(value: unknown): string | null {
  const text = readText(value);
  if (text === null) return null;
  try {
    const binary = atob(text);
    // `atob` also accepts spaces and missing padding, as in many plain titles.
    if (btoa(binary) !== text) return text;
    const bytes = Uint8Array.from(binary, (character) => character.charCodeAt(0));
    return readText(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return text;
  }
}
