import { TEXTS_BY_AREA } from './texts';
import { createTranslator } from './translator';

const listPlaceholders = (text) =>
  [...new Set(JSON.stringify(text).match(/\{\{\w+\}\}/g))].sort().join();

it('uses the same placeholders in both languages', () => {
  const texts = Object.values(TEXTS_BY_AREA).flatMap(Object.values);

  expect(texts.filter(({ en, tr }) => listPlaceholders(en) !== listPlaceholders(tr))).toEqual([]);
});

it.each([
  ['en', 1, '1 season'],
  ['en', 1200, '1,200 seasons'],
  ['tr', 1200, '1.200 sezon'],
])('formats a count in %s', (language, count, expectedText) => {
  expect(createTranslator(language).t('catalog.seasonCount', { count })).toBe(expectedText);
});

it("inserts the viewer's text unescaped", () => {
  expect(createTranslator('en').t('loading.addingTitle', { name: '$& {{name}}' })).toBe(
    'Adding “$& {{name}}”'
  );
});

it.each([
  ['en', 10, '1 min'],
  ['en', 3600, '1 h'],
  ['tr', 5160, '1 sa 26 dk'],
])('formats a duration in %s', (language, durationSec, expectedText) => {
  expect(createTranslator(language).formatDuration(durationSec)).toBe(expectedText);
});

it.each([
  [1, '1 KB'],
  [46 * 1024 ** 2, '46 MB'],
  [2 * 1024 ** 3, '2 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(createTranslator('en').formatByteCount(byteCount)).toBe(expectedText);
});

it('formats a date with Turkish month names', () => {
  expect(createTranslator('tr').formatDate('2027-02-14T12:00:00Z', 'D MMM YYYY')).toBe(
    '14 Şub 2027'
  );
});
