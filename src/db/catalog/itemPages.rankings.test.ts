import range from 'lodash/range';

import { readAllPages } from '~/db/paging';

import { listItemPage, listRankingPage } from './itemPages';
import { countListedKeys } from './rowCounts';
import { importApiRows } from '../../../test/importApiRows';
import { openScope } from '../../../test/testStorage';

const MOVIES = [
  { name: 'Unrated (2020)' },
  { name: 'Poor (2020)', rating: '3.1', added: '1700000300' },
  { name: 'Obscure (2020)', rating: '10', added: '1700000100' },
  { name: 'Good (2020)', rating: '7.2', added: '1700000400' },
  { name: 'Great (2020)', rating: '8.7', added: '1700000200' },
];
const GOOD_IN_4K = { name: 'Good (2020) 4K', group: 'UHD', rating: '8.8' };
const GREAT_IN_4K = { name: 'Great (2020) 4K', group: 'UHD', added: '1700000500' };
const ALL_MOVIES = { kind: 'movie', categoryId: null };

async function importMovies(movies) {
  const rows = movies.map((movie, index) => ({ id: index + 1, kind: 'movie', ...movie }));
  const { storage, playlistId } = await importApiRows(rows);
  return openScope(storage, playlistId);
}

async function listTitles(listPage, scope, filter) {
  const movies = await readAllPages((cursor) =>
    listPage(scope, { ...ALL_MOVIES, ...filter }, cursor)
  );
  return movies.map(({ title }) => title);
}

it.each([
  ['added', ['Good', 'Poor', 'Great', 'Obscure', 'Unrated']],
  ['rating', ['Great', 'Good', 'Obscure', 'Poor', 'Unrated']],
])('sorts every title by %s', async (sortOrder, expectedTitles) => {
  const scope = await importMovies(MOVIES);

  expect(await listTitles(listItemPage, scope, { sortOrder })).toEqual(expectedTitles);
});

it.each([
  ['added', ['Good', 'Poor', 'Great', 'Obscure']],
  ['rating', ['Great', 'Good']],
])('ranks by %s only the titles %j', async (sortOrder, expectedTitles) => {
  const scope = await importMovies(MOVIES);

  expect(await listTitles(listRankingPage, scope, { sortOrder })).toEqual(expectedTitles);
});

it.each([
  ['added', ['Great', 'Good', 'Poor', 'Obscure']],
  ['rating', ['Good', 'Great']],
])('ranks a group once by %s, as its best version', async (sortOrder, expectedTitles) => {
  const scope = await importMovies([...MOVIES, GOOD_IN_4K, GREAT_IN_4K]);

  expect(await listTitles(listRankingPage, scope, { sortOrder })).toEqual(expectedTitles);
});

it.each(['hiddenCategoryIds', 'lockedCategoryIds'])(
  'ranks no group by a version in %s',
  async (field) => {
    const scope = { ...(await importMovies([...MOVIES, GOOD_IN_4K])), [field]: ['movie:UHD'] };

    expect(await listTitles(listRankingPage, scope, { sortOrder: 'rating' })).toEqual([
      'Great',
      'Good',
    ]);
  }
);

it.each(['added', 'rating'])(
  'pages through equal values of %s in provider order',
  async (sortOrder) => {
    const names = range(130).map((index) => `Film ${index}`);
    const scope = await importMovies(
      names.map((name) => ({ name, rating: 7.1, added: 1700000000 }))
    );

    expect(await listTitles(listRankingPage, scope, { sortOrder })).toEqual(names);
  }
);

it('omits every version of excludedKeys', async () => {
  const scope = await importMovies([...MOVIES.slice(-2), GOOD_IN_4K]);

  expect(await listTitles(listItemPage, scope, { excludedKeys: ['movie:good|2020'] })).toEqual([
    'Great',
  ]);
});

it.each([
  [null, 2],
  ['movie:UHD', 1],
])('counts under categoryId=%s the %d keys that it lists', async (categoryId, expectedCount) => {
  const scope = await importMovies([...MOVIES, GOOD_IN_4K]);
  const mergeKeys = ['movie:good|2020', 'movie:poor|2020', 'movie:absent|2020'];

  expect(await countListedKeys(scope, { kind: 'movie', categoryId }, mergeKeys)).toBe(
    expectedCount
  );
});
