import { logErrorOnce } from '~/utils/diagnostics';

import { readList, readObject, readPositiveInteger, readText } from './fields';
import type { ProgrammeDetails } from '../xmltv/programmes';

const WORD_PATTERN = /^[A-Z](?:[a-z]+|[A-Z]+)$/;
const ALPHANUMERIC_PATTERN = /^[\p{L}\p{N} ]+$/u;

/** Reads a `get_short_epg` response. Drops listings without a title or a valid interval. */
export function parseShortEpg(response: unknown): ProgrammeDetails[] {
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
    const decodedText = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    // A plain word such as "Film" is valid base64 too, but it decodes to symbols.
    const isPlainWord = WORD_PATTERN.test(text) && !ALPHANUMERIC_PATTERN.test(decodedText);
    return isPlainWord ? text : readText(decodedText);
  } catch (error) {
    logErrorOnce('decodeBase64', error);
    return text;
  }
}
