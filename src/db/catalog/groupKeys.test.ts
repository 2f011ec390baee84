import groupBy from 'lodash/groupBy';

import { createCategoryIndex } from '~/iptv/xtream/categories';
import { createItemMapper } from '~/iptv/xtream/itemMapper';

import { hasDefaultKeys } from './defaultKeys';
import { items } from './schema';
import { createCatalogWriter } from './writer';
import { importEntries } from '../../../test/importEntries';
import { createTestStorage } from '../../../test/testStorage';
import { getCatalogLocation, openCatalogFile } from '../storage';

const LOGIN = { serverUrl: 'http://tv.example', username: 'deniz', password: 'secret' };

/** Each API row has its position as its stream id, and is in category `A` by default. */
async function writeRows(kind, rows) {
  const database = await openCatalogFile(await createTestStorage(), getCatalogLocation('a', '1'));
  const categoryIndex = createCategoryIndex(kind);
  for (const name of ['A', 'B', 'XXX'])
    categoryIndex.addCategoryRow({ category_id: name, category_name: name });
  const mapRow = createItemMapper({ kind, login: LOGIN, liveExtension: 'ts', categoryIndex });
  const writer = createCatalogWriter(database);
  rows.forEach((row, index) =>
    writer.addEntry({ item: mapRow({ stream_id: index + 1, category_id: 'A', ...row }) })
  );
  await writer.finishWriting();
  return database;
}

/** Returns the positions of the rows of each group. */
async function listGroups(kind, rows) {
  const database = await writeRows(kind, rows);
  const groups = groupBy(await database.select().from(items), 'groupKey');
  return Object.values(groups).map((group) => group.map(({ position }) => position));
}

it.each([
  ['qualities in one category', [{ name: 'Kuzey HD' }, { name: 'Kuzey SD' }]],
  [
    'one country in two categories',
    [{ name: 'TR: Kuzey' }, { name: 'TR: Kuzey', category_id: 'B' }],
  ],
  ['one stream id', [{ name: 'Kuzey' }, { name: 'Top News', stream_id: 1, category_id: 'B' }]],
])('merges channels with %s', async (_, rows) => {
  expect(await listGroups('live', rows)).toEqual([[1, 2]]);
});

it.each([
  ['two countries', [{ name: 'TR: Kuzey' }, { name: 'DE: Kuzey' }]],
  ['no country in two categories', [{ name: 'Kuzey' }, { name: 'Kuzey', category_id: 'B' }]],
  ['an adult category', [{ name: 'TR: Kuzey' }, { name: 'TR: Kuzey', category_id: 'XXX' }]],
  ['no letter or digit', [{ name: '?' }, { name: '?' }]],
])('separates channels with %s', async (_, rows) => {
  expect(await listGroups('live', rows)).toEqual([[1], [2]]);
});

it.each([
  ['one title and year', [{ name: 'Kum (2021)' }, { name: 'Kum (2021) 4K', category_id: 'B' }]],
  [
    'one TMDB id',
    [
      { name: 'Kum', tmdb: 7 },
      { name: 'Sand', tmdb: 7, category_id: 'B' },
    ],
  ],
  [
    'a TMDB id on one side',
    [{ name: 'Kum (2021)' }, { name: 'Kum (2021)', tmdb: 7, category_id: 'B' }],
  ],
  ['no year in one category', [{ name: 'Kum' }, { name: 'Kum', tmdb: 7 }]],
])('merges movies with %s', async (_, rows) => {
  expect(await listGroups('movie', rows)).toEqual([[1, 2]]);
});

it.each([
  ['two years', [{ name: 'Kum (1984)' }, { name: 'Kum (2021)' }]],
  [
    'two TMDB ids',
    [
      { name: 'Kum (2021)', tmdb: 7 },
      { name: 'Kum (2021)', tmdb: 8 },
    ],
  ],
  ['no year in two categories', [{ name: 'Kum' }, { name: 'Kum', tmdb: 7, category_id: 'B' }]],
  [
    'one TMDB id and an adult flag',
    [
      { name: 'Kum', tmdb: 7 },
      { name: 'Kum', tmdb: 7, is_adult: 1 },
    ],
  ],
])('separates movies with %s', async (_, rows) => {
  expect(await listGroups('movie', rows)).toEqual([[1], [2]]);
});

it('adds a movie to neither of two TMDB groups that have its name', async () => {
  const rows = [7, 8, null].map((tmdb) => ({ name: 'Kum (2021)', tmdb }));

  expect(await listGroups('movie', rows)).toEqual([[1], [2], [3]]);
});

it('separates entries that have only the same file name', async () => {
  const urls = ['http://tv.example/a/index.m3u8', 'http://tv.example/b/index.m3u8?token=1'];
  const { scope } = await importEntries(urls.map((url) => ({ name: url, url })));

  const groups = groupBy(await scope.database.select().from(items), 'groupKey');

  expect(Object.keys(groups)).toEqual(['live;General;index.m3u8', '2;live;General;index.m3u8']);
});

it('gives no row of a new catalog a default key', async () => {
  expect(await hasDefaultKeys(await writeRows('live', [{ name: '?' }]))).toBe(false);
});
