import { getTimeline, listDayTimes } from './guideLayout';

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
