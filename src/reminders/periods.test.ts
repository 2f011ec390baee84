import { groupByPeriod } from './periods';

const parseTimeSec = (dayAndTime) => Date.parse(`2030-03-${dayAndTime}+03:00`) / 1000;

it.each([
  ['10T15:00', '10T14:00', 'replay'],
  ['10T15:00', '10T15:00', 'now'],
  ['10T15:00', '10T17:59', 'today'],
  ['10T15:00', '10T18:00', 'tonight'],
  ['10T15:00', '11T03:59', 'tonight'],
  ['10T15:00', '11T04:00', 'later'],
  ['11T01:00', '11T02:00', 'tonight'],
  ['11T01:00', '11T20:00', 'later'],
])('at %s, a one-hour programme from %s is in the period %j', (now, start, period) => {
  const programme = { startSec: parseTimeSec(start), endSec: parseTimeSec(start) + 3600 };

  expect(groupByPeriod([{ programme }], parseTimeSec(now))).toMatchObject([{ period }]);
});
