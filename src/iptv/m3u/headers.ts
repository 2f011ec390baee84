import { logErrorOnce } from '~/utils/diagnostics';
import { decodePercentEncoding, splitOnce } from '~/utils/text';

export type HttpHeaders = Record<string, string>;

// Android's player recognizes the user-agent only under the exact key `User-Agent`.
const CANONICAL_NAMES = new Map([
  ['user-agent', 'User-Agent'],
  ['referer', 'Referer'],
  ['referrer', 'Referer'],
  ['origin', 'Origin'],
  ['cookie', 'Cookie'],
]);
const MAX_PIPE_HEADER_COUNT = 50;
const NAME_PATTERN = /^[a-z][\w-]*$/i;
// OkHttp throws on any other character, and a line break would start another header.
const INVALID_VALUE_CHARACTER_PATTERN = /[^ -~]/g;

/** Parses `User-Agent=x&Referer=y`, the text after the `|` of a stream URL. */
export function parsePipeHeaders(text: string): HttpHeaders {
  const pairs = text.split('&', MAX_PIPE_HEADER_COUNT).map((pair) => splitOnce(pair, '='));
  return createHeaders(pairs.map(([name, value]) => [name, decodePercentEncoding(value)]));
}

/** Converts a VLC option such as `http-referrer`. Other options give no header. */
export function parseVlcOption(option: string, value: string): HttpHeaders {
  const name = option
    .trim()
    .toLowerCase()
    .replace(/^:?http-/, '');
  return CANONICAL_NAMES.has(name) ? createHeaders([[name, value]]) : {};
}

/** Parses the JSON object of `#EXTHTTP`. Malformed JSON gives no header. */
export function parseJsonHeaders(json: string): HttpHeaders {
  try {
    return createHeaders(Object.entries(JSON.parse(json)));
  } catch (error) {
    logErrorOnce('parseJsonHeaders', error);
    return {};
  }
}

function createHeaders(pairs: [string, unknown][]): HttpHeaders {
  const headers: HttpHeaders = {};
  for (const [rawName, rawValue] of pairs) {
    const name = rawName.trim();
    if (typeof rawValue !== 'string' || !NAME_PATTERN.test(name)) continue;
    const value = rawValue
      .replace(INVALID_VALUE_CHARACTER_PATTERN, '')
      .trim()
      .replace(/^"(.*)"$/, '$1');
    if (value) headers[CANONICAL_NAMES.get(name.toLowerCase()) ?? name] = value;
  }
  return headers;
}
