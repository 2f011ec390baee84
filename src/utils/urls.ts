import { decodePercentEncoding } from './text';

const EMBEDDED_URL_PATTERN = /[a-z][a-z\d+]{1,15}:\/\/(\S*)/gi;
// `tv.example/user/password/2.ts` or `10.0.0.1:80/get.php?password=x`, but not `H.264/AAC/TR`.
const SCHEMELESS_URL_PATTERN =
  /(^|[\s;])((?:[\w.-]{1,80}\.[a-z]{2,20}|\d{1,3}(?:\.\d{1,3}){3})(?::\d{1,5})?\/\S{0,300}(?:\/\d|\/[\w-]{1,80}\.\w|\?\w))/gi;
// A query, a fragment, or request headers.
const URL_SUFFIX_PATTERN = /[?#|].*/;
const ORIGIN_PATTERN = /^[a-z][a-z\d+.-]*:\/\/[^/?#]*/i;
const UNSAFE_TEXT_PATTERN = /[^\w.~:/?#@!$&'()*+,;=%-]+|%(?![\da-f]{2})/gi;

/** Percent-encodes what `java.net.URI` and `NSURL` reject, and keeps existing escapes. */
export function encodeUrl(url: string): string {
  const origin = ORIGIN_PATTERN.exec(url)?.[0] ?? '';
  return (
    origin +
    url.slice(origin.length).replace(UNSAFE_TEXT_PATTERN, (text) => encodeURIComponent(text))
  );
}

/** Reduces each URL in `text` to its file name, or else its host. The rest can hold a login. */
export function replaceUrlsWithFileNames(text: string): string {
  if (!text.includes('/')) return text;
  const textWithSchemes = text.replace(SCHEMELESS_URL_PATTERN, '$1http://$2');
  return textWithSchemes.replace(EMBEDDED_URL_PATTERN, (_url, address: string) => {
    // The path of a proxy's URL can be another URL, percent-encoded.
    const path = decodePercentEncoding(address.replace(URL_SUFFIX_PATTERN, ''));
    const segments = path.replace(URL_SUFFIX_PATTERN, '').split('/');
    const name = segments.at(-1) || (segments[0] ?? '');
    return name.slice(name.lastIndexOf('@') + 1);
  });
}
