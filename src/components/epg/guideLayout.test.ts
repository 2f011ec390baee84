import {
  getCoveredWidth,
  getRenderedRange,
  getScrollOffset,
  getSlotStartSec,
  getTimeline,
  getTimeX,
  isTimeVisible,
  listDayTimes,
  listGaps,
  PHONE_LAYOUT,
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
    'at most 7 days ahead',
    createRange('01T00:00', '30T00:00'),
    createRange('01T00:00', '18T00:00'),
  ],
])('spans %s', (_, guideRange, expectedTimeline) => {
  expect(getTimeline(guideRange, parseLocalTime('10T21:18'))).toEqual(expectedTimeline);
});

it('lists one time of day on each day of the timeline', () => {
  const dayTimes = listDayTimes(
    createRange('09T00:00', '12T00:00'),
    parseLocalTime('10T21:30'),
    null
  );

  expect(dayTimes).toEqual(['09T21:30', '10T21:30', '11T21:30'].map(parseLocalTime));
});

it('moves the time on the first and the last day to where the guide has programmes', () => {
  const timeline = createRange('09T00:00', '13T00:00');
  const guideRange = createRange('09T22:00', '11T06:00');

  const dayTimes = listDayTimes(timeline, parseLocalTime('10T12:00'), guideRange);

  expect(dayTimes).toEqual(['09T22:00', '10T12:00', '11T06:00', '12T12:00'].map(parseLocalTime));
});

it('lists the gaps before, between and after programmes', () => {
  const programmes = [
    createRange('10T10:00', '10T11:00'),
    createRange('10T11:00', '10T12:00'),
    createRange('10T13:00', '10T14:00'),
  ];

  expect(listGaps(programmes, createRange('10T09:00', '10T15:00'))).toEqual([
    createRange('10T09:00', '10T10:00'),
    createRange('10T12:00', '10T13:00'),
    createRange('10T14:00', '10T15:00'),
  ]);
});

describe('scrolling', () => {
  const geometry = { layout: PHONE_LAYOUT, timeline: createRange('09T00:00', '12T00:00') };

  it.each([
    ['10T00:05', '10T00:00'],
    ['10T23:59:59', '10T23:30'],
    ['09T00:00', '09T00:00'],
  ])('to %s selects the slot at %s', (time, expectedSlotStart) => {
    const scrollOffset = getScrollOffset(geometry, parseLocalTime(time));

    expect(getSlotStartSec(geometry, scrollOffset)).toBe(parseLocalTime(expectedSlotStart));
  });

  it('selects the requested slot after the offset is rounded to pixels', () => {
    const scrollOffset = getScrollOffset(geometry, parseLocalTime('11T00:00')) - 0.2;

    expect(getSlotStartSec(geometry, scrollOffset)).toBe(parseLocalTime('11T00:00'));
  });

  it.each([
    ['10T11:39', false],
    ['10T11:41', true],
    ['10T13:17', true],
    ['10T13:19', false],
  ])('to noon makes %s isVisible=%s', (time, expected) => {
    const scrollOffset = getScrollOffset(geometry, parseLocalTime('10T12:00'));

    expect(isTimeVisible(geometry, parseLocalTime(time), { scrollOffset, screenWidth: 390 })).toBe(
      expected
    );
  });

  it.each([1020, 1109])('renders beyond both edges of the screen at offset %d', (scrollOffset) => {
    const { startSec, endSec } = getRenderedRange(
      PHONE_LAYOUT,
      getSlotStartSec(geometry, scrollOffset),
      390
    );

    expect(getTimeX(geometry, startSec)).toBeLessThan(scrollOffset);
    expect(getTimeX(geometry, endSec)).toBeGreaterThan(scrollOffset + 390);
  });
});

it.each([
  ['beside the channel column', 150, 0],
  ['partly under the channel column', 240, 60],
  ['wholly under the channel column', 400, 0],
  ['during a scroll', null, 0],
])('returns the covered width of a cell %s', (_, scrollOffset, expectedWidth) => {
  const geometry = { layout: PHONE_LAYOUT, timeline: createRange('10T00:00', '12T00:00') };

  const width = getCoveredWidth(geometry, createRange('10T01:00', '10T02:00'), scrollOffset);

  expect(width).toBe(expectedWidth);
});
