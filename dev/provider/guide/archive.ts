import { formatSegmentLines, SEGMENT_DURATION_SEC } from '../streams';

/** The offset of Europe/Istanbul, the zone that the sign-in response names. */
const SERVER_UTC_OFFSET = '+03:00';

/** Converts `YYYY-MM-DD:HH-MM` on the server's clock to Unix seconds. Returns NaN for other text. */
export function parseServerTime(text: string): number {
  return Date.parse(text.replace(/:(\d\d)-(\d\d)$/, `T$1:$2${SERVER_UTC_OFFSET}`)) / 1000;
}

/** Returns a finite, seekable playlist that repeats the live loop for `durationSec`. */
export function formatArchiveManifest(durationSec: number): string {
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    '#EXT-X-PLAYLIST-TYPE:VOD',
    `#EXT-X-TARGETDURATION:${SEGMENT_DURATION_SEC}`,
    ...formatSegmentLines(0, Math.ceil(durationSec / SEGMENT_DURATION_SEC)),
    '#EXT-X-ENDLIST',
  ];
  return `${lines.join('\n')}\n`;
}
