import { createTranslator } from '~/i18n/translator';

import { formatProgrammeDay } from './formatGuideTime';

const parseLocalTime = (text) => Date.parse(`2030-03-${text}+03:00`) / 1000;

it.each([
  ['11T00:10', 'Today'],
  ['11T01:10', 'Yesterday'],
])('at %s, dates a programme from 23:00 to 01:00 as %s', (time, expectedDay) => {
  const programme = { startSec: parseLocalTime('10T23:00'), endSec: parseLocalTime('11T01:00') };

  expect(formatProgrammeDay(createTranslator('en'), programme, parseLocalTime(time))).toBe(
    expectedDay
  );
});
