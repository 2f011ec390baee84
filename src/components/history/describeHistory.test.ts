import { createTranslator } from '~/i18n/translator';

import { addDayHeadings, describeHistoryEntry, getHistoryAction } from './describeHistory';

const translator = createTranslator('en');

const createEntry = (fields) => ({
  itemType: 'movie',
  positionSec: 2460,
  durationSec: 3600,
  finished: false,
  season: null,
  number: null,
  updatedAt: '2027-01-08T19:05:00+03:00',
  ...fields,
});

it.each([
  [{}, '19 min left'],
  [{ itemType: 'episode', season: 0, number: 1 }, 'Special · 19 min left'],
  [{ itemType: 'episode', season: 0, number: 3 }, 'Special 3 · 19 min left'],
  [{ itemType: 'episode', season: 2, number: 3, positionSec: 3600 }, 'S2 E3'],
  [{ finished: true }, 'Watched'],
  [{ itemType: 'live' }, 'Live TV · 19:05'],
])('describes an entry with %j as %j', (fields, expected) => {
  expect(describeHistoryEntry(translator, createEntry(fields))).toBe(expected);
});

it.each([
  [{ positionSec: 300 }, 'resume'],
  [{ positionSec: 10 }, 'play'],
  [{ positionSec: 3590, finished: true }, 'replay'],
  [{ positionSec: 300, finished: true }, 'replay'],
  [{ itemType: 'live' }, 'watch'],
])('offers an entry with %j the action %j', (fields, expected) => {
  expect(getHistoryAction(createEntry(fields))).toBe(expected);
});

it('adds a heading to the first item of each local day', () => {
  const items = [
    '2027-01-08T19:05:00+03:00',
    '2027-01-08T00:05:00+03:00',
    '2027-01-07T23:55:00+03:00',
    '2027-01-02T12:00:00+03:00',
    '2026-12-30T12:00:00+03:00',
  ].map((updatedAt) => ({ entry: createEntry({ updatedAt }) }));

  const datedItems = addDayHeadings(translator, items, new Date('2027-01-08T21:18:00+03:00'));

  expect(datedItems.map(({ dayHeading }) => dayHeading)).toEqual([
    'Today',
    null,
    'Yesterday',
    '2 January',
    '30 December 2026',
  ]);
});
