import { getBreakpoint, getPosterColumnCount } from './breakpoints';

it.each([
  [599, 1024, 'compact'],
  [600, 1024, 'medium'],
  [839, 768, 'medium'],
  [844, 390, 'medium'],
  [840, 599, 'medium'],
  [840, 600, 'expanded'],
  [1024, 1366, 'expanded'],
])('classifies a window of %i by %i points as %s', (width, height, expectedBreakpoint) => {
  expect(getBreakpoint({ width, height })).toBe(expectedBreakpoint);
});

it.each([
  [320, false, 3],
  [320, true, 2],
  [600, false, 3],
  [600, true, 2],
  [768, false, 4],
  [1024, false, 6],
  [1024, true, 3],
  [1366, false, 8],
])('at width=%i and hasLargeText=%s, fits %i posters', (width, hasLargeText, expectedCount) => {
  expect(getPosterColumnCount(width, hasLargeText)).toBe(expectedCount);
});
