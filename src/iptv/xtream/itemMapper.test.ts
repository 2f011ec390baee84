import * as fc from 'fast-check';

import { createCategoryIndex } from './categories';
import { createItemMapper } from './itemMapper';

const LOGIN = { serverUrl: 'http://tv.example', username: 'a&b', password: 'secret' };
const CATEGORY_ROWS = [
  { category_id: '1', category_name: 'News' },
  { category_id: 2, category_name: 'Sports' },
  { category_id: '3', category_name: 'XXX' },
  { category_id: '4', category_name: null },
];

function createMapper(kind) {
  const categoryIndex = createCategoryIndex(kind);
  CATEGORY_ROWS.forEach(categoryIndex.addCategoryRow);
  return createItemMapper({ kind, login: LOGIN, liveExtension: 'm3u8', categoryIndex });
}

function mapRow(kind, fields) {
  return createMapper(kind)({ stream_id: 7, series_id: 8, name: 'Lodos', ...fields });
}

it.each([
  ['live', 'live:7'],
  ['movie', 'movie:7'],
  ['series', 'series:8'],
])('gives a %s row the id %s', (kind, expected) => {
  expect(mapRow(kind, {}).id).toBe(expected);
});

it('stores the stream URL with the username encoded and the password masked', () => {
  expect(mapRow('live', {}).streamUrl).toBe('http://tv.example/live/a%26b/{password}/7.m3u8');
});

it.each([
  ['mkv', '7.mkv'],
  ['.avi', '7.avi'],
  [null, '7.mp4'],
  ['mp4?next=/', '7.mp4'],
])('names the file of container_extension %j %s', (extension, expected) => {
  const { streamUrl } = mapRow('movie', { container_extension: extension });

  expect(streamUrl.split('/').at(-1)).toBe(expected);
});

it.each([
  { name: null },
  { name: ' ' },
  { name: '### SPOR ###' },
  { stream_id: null },
  { stream_id: '' },
  { stream_id: '../7' },
])('skips a row with %j', (fields) => {
  expect(mapRow('live', fields)).toBeNull();
});

it.each([
  [{ name: 1917 }, '1917'],
  [{ name: null, title: 'Deep Hush' }, 'Deep Hush'],
  [{ name: 'TR - Deep Hush (2023) 4K' }, 'Deep Hush'],
  [{ name: 'Deep Hush \ud83c' }, 'Deep Hush'],
])('reads from %j the title %s', (fields, expected) => {
  expect(mapRow('movie', fields).title).toBe(expected);
});

it.each([
  { name: 'Lodos (2021)', year: 1999 },
  { releaseDate: '2021-03-04' },
  { releaseDate: '', release_date: '04.03.2021' },
  { year: 2021 },
])('reads the year 2021 from %j', (fields) => {
  expect(mapRow('series', fields).year).toBe(2021);
});

it.each([
  [{ tmdb: '603' }, 603],
  [{ tmdb_id: 603 }, 603],
  [{ tmdb: '' }, null],
  [{ tmdb: 0 }, null],
])('reads from %j the TMDB id %j', (fields, expected) => {
  expect(mapRow('movie', fields).tmdbId).toBe(expected);
});

it.each([
  ['http://tv.example/logo?password=secret', 'http://tv.example/logo?password={password}'],
  ['', null],
  ['N/A', null],
])('stores stream_icon %j as %j', (url, expected) => {
  expect(mapRow('live', { stream_icon: url }).imageUrl).toBe(expected);
});

it.each([
  [{ tv_archive: '1', tv_archive_duration: '3' }, { catchup: { mode: 'xc', days: 3 } }],
  [{ tv_archive: 0, tv_archive_duration: 3 }, null],
])('reads the archive fields %j', (fields, expected) => {
  expect(mapRow('live', fields).streamOptions).toEqual(expected);
});

it.each([
  [{ category_id: 1 }, 'News'],
  [{ category_id: '2' }, 'Sports'],
  [{ category_id: null, category_ids: [9, 2, 1] }, 'Sports'],
  [{ category_id: '1', category_ids: [1, 3, 2] }, 'XXX'],
  [{ category_id: null }, null],
  [{ category_id: '4' }, null],
  [{ category_id: '9' }, null],
])('puts a row with %j in the category %j', (fields, expected) => {
  expect(mapRow('live', fields).category.name).toBe(expected);
});

it.each([
  [1, { name: 'News 18+', isAdult: true }],
  ['1', { name: 'News 18+', isAdult: true }],
  ['0', { name: 'News', isAdult: false }],
  ['None', { name: 'News', isAdult: false }],
])('puts a row of a general category with is_adult %j in %j', (flag, expected) => {
  expect(mapRow('movie', { category_id: '1', is_adult: flag }).category).toMatchObject(expected);
});

it.each([
  [{ category_id: '1', category_ids: [1, 2] }, ['Sports']],
  [{ category_id: '1', category_ids: [2, 3, 9] }, ['News', 'Sports']],
  [{ category_id: '1', category_ids: [2], is_adult: 1 }, ['Sports 18+']],
])('also lists a row with %j in %j', (fields, expectedNames) => {
  expect(mapRow('live', fields).otherCategories.map(({ name }) => name)).toEqual(expectedNames);
});

it.each([
  ['movie', { added: '1700000000', rating: '7.4' }, { addedAtSec: 1700000000, rating: 7.4 }],
  ['series', { last_modified: 1700000000, rating: 8 }, { addedAtSec: 1700000000, rating: 8 }],
  ['movie', { added: 1700000000123 }, { addedAtSec: 1700000000 }],
  ['movie', { added: '2023-11-14 22:13:20' }, { addedAtSec: 1700000000 }],
  ['movie', { added: '2023-11-14T22:13:20.000Z' }, { addedAtSec: 1700000000 }],
  ['movie', { added: '0000-00-00 00:00:00' }, { addedAtSec: null }],
  ['movie', { added: '9999999999' }, { addedAtSec: null }],
  ['movie', { rating: '', rating_5based: 3.7 }, { rating: 7.4 }],
  ['movie', { added: '', rating: '0' }, { addedAtSec: null, rating: null }],
  ['live', { stream_type: 'radio_streams' }, { isRadio: true }],
])('reads from a %s row with %j the fields %j', (kind, fields, expected) => {
  expect(mapRow(kind, fields)).toMatchObject(expected);
});

it('does not throw for any JSON value in any field', () => {
  const fieldName = fc.constantFrom(
    ...'name stream_id stream_icon cover category_id category_ids is_adult year tmdb'.split(' ')
  );
  fc.assert(
    fc.property(
      fc.constantFrom('live', 'movie', 'series'),
      fc.dictionary(fieldName, fc.jsonValue({ maxDepth: 2 })),
      (kind, fields) => {
        expect(() => mapRow(kind, fields)).not.toThrow();
      }
    ),
    { seed: 3, numRuns: 300 }
  );
});
