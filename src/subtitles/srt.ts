const TIMESTAMP = String.raw`\d{1,2}:\d{2}:\d{2}[,.]\d{1,3}`;
const CUE_TIMING_PATTERN = new RegExp(`^[ \t]*(${TIMESTAMP})[ \t]*-->[ \t]*(${TIMESTAMP})`, 'gm');

// What the Turkish letters of Windows-1254 become when they are decoded as Windows-1252.
const TURKISH_LETTERS: Record<string, string> = { ð: 'ğ', Ð: 'Ğ', ý: 'ı', Ý: 'İ', þ: 'ş', Þ: 'Ş' };

/** Only for Turkish text, which has none of the replaced letters. */
export function restoreTurkishLetters(text: string): string {
  return text.replace(/[ðÐýÝþÞ]/g, (letter) => TURKISH_LETTERS[letter] ?? letter);
}

export function hasSrtCues(srtText: string): boolean {
  return srtText.search(CUE_TIMING_PATTERN) !== -1;
}

/** Moves every cue of a SubRip file by `offsetMs`. A time that would be negative becomes 0. */
export function shiftSrt(srtText: string, offsetMs: number): string {
  const shiftTimestamp = (timestamp: string) =>
    formatSrtTimestamp(Math.max(0, parseTimestampMs(timestamp) + offsetMs));
  return srtText.replace(
    CUE_TIMING_PATTERN,
    (_, start: string, end: string) => `${shiftTimestamp(start)} --> ${shiftTimestamp(end)}`
  );
}

/** Formats a time below 24 hours as `01:02:03,450`. */
export function formatSrtTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(11, 23).replace('.', ',');
}

function parseTimestampMs(timestamp: string): number {
  const [hours = 0, minutes = 0, seconds = 0, milliseconds = 0] = timestamp
    .split(/[:,.]/)
    .map(Number);
  return ((hours * 60 + minutes) * 60 + seconds) * 1000 + milliseconds;
}
