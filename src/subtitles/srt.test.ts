import { assert, integer, property } from 'fast-check';

import { formatSrtTimestamp, hasSrtCues, shiftSrt } from './srt';

it.each([
  ['00:59:59,800 --> 01:00:02,000', 500, '01:00:00,300 --> 01:00:02,500'],
  ['00:00:01,000 --> 00:00:06,000', -5000, '00:00:00,000 --> 00:00:01,000'],
  ['0:00:01.000-->0:00:02.000 X1:40', 500, '00:00:01,500 --> 00:00:02,500 X1:40'],
])('shifts %s by %d ms', (timing, offsetMs, expectedTiming) => {
  expect(shiftSrt(`1\r\n${timing}\r\nIşık\r\n`, offsetMs)).toBe(
    `1\r\n${expectedTiming}\r\nIşık\r\n`
  );
});

it('does not shift a timestamp in the text of a cue', () => {
  const srtText = '1\n00:00:01,000 --> 00:00:02,000\nThe log ends at 00:10:00,000.\n';

  expect(shiftSrt(srtText, 500)).toContain('The log ends at 00:10:00,000.');
});

it('restores every cue when a shift is reversed', () => {
  const timeMs = integer({ min: 0, max: 4 * 3_600_000 });
  assert(
    property(timeMs, timeMs, timeMs, (startMs, endMs, offsetMs) => {
      const cue = `1\n${formatSrtTimestamp(startMs)} --> ${formatSrtTimestamp(endMs)}\nText\n\n`;

      expect(shiftSrt(shiftSrt(cue + cue, offsetMs), -offsetMs)).toBe(cue + cue);
    }),
    { seed: 1 }
  );
});

it.each(['', '<html><!-- Sign in --></html>'])('finds no cue in %j', (text) => {
  expect(hasSrtCues(text)).toBe(false);
});
