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
