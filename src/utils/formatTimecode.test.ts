import { formatTimecode } from './formatTimecode';

it.each([
  [-1, '0:00'],
  [300.9, '5:00'],
  [4205, '1:10:05'],
])('formats %d s as %s', (positionSec, expectedText) => {
  expect(formatTimecode(positionSec)).toBe(expectedText);
});
