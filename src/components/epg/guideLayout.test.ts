import {
  getRenderedRange,
  getScrollOffset,
  getSlotStartSec,
  getTimeline,
  getTimeX,
  listDayTimes,
} from './guideLayout';

const parseLocalTime = (text) => Date.parse(`2030-03-${text}+03:00`) / 1000;
const createRange = (start, end) => ({
  startSec: parseLocalTime(start),
  endSec: parseLocalTime(end),
});

it.each([
  ['today and tomorrow without a guide range', null, createRange('10T00:00', '12T00:00')],
  [
    'the whole days of the guide',
    createRange('08T22:00', '13T01:00'),
    createRange('08T00:00', '14T00:00'),
  ],
  [
    'at most 7 days each way',
    createRange('01T00:00', '30T00:00'),
    createRange('03T00:00', '18T00:00'),
  ],
])('spans %s', (_, guideRange, expectedTimeline) => {
  expect(getTimeline(guideRange, parseLocalTime('10T21:18'))).toEqual(expectedTimeline);
});

it('lists one time of day on each day of the timeline', () => {
  const dayTimes = listDayTimes(createRange('09T00:00', '12T00:00'), parseLocalTime('10T21:30'));

  expect(dayTimes).toEqual(['09T21:30', '10T21:30', '11T21:30'].map(parseLocalTime));
});

describe('scrolling', () => {
  const timeline = createRange('09T00:00', '12T00:00');

  it.each([
    ['10T00:05', '10T00:00'],
    ['10T23:59:59', '10T23:30'],
    ['09T00:00', '09T00:00'],
  ])('to %s selects the slot at %s', (time, expectedSlotStart) => {
    const scrollOffset = getScrollOffset(timeline, parseLocalTime(time));

    expect(getSlotStartSec(timeline, scrollOffset)).toBe(parseLocalTime(expectedSlotStart));
  });

  it('selects the requested slot after the offset is rounded to pixels', () => {
    const scrollOffset = getScrollOffset(timeline, parseLocalTime('11T00:00')) - 0.2;

    expect(getSlotStartSec(timeline, scrollOffset)).toBe(parseLocalTime('11T00:00'));
  });

  it.each([1000, 1119])('renders beyond both edges of the screen at offset %d', (scrollOffset) => {
    const { startSec, endSec } = getRenderedRange(getSlotStartSec(timeline, scrollOffset), 390);

    expect(getTimeX(timeline, startSec)).toBeLessThan(scrollOffset);
    expect(getTimeX(timeline, endSec)).toBeGreaterThan(scrollOffset + 390);
  });
});
