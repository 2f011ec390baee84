import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { readAllPages } from '~/db/paging';

import { listItemPage } from './itemPages';
import { importEntries } from '../../../test/importEntries';

const SORT_ORDERS = ['provider', 'title', 'year'];
const MOVIES = [
  { name: 'Zeytin (2020)', group: 'Drama' },
  { name: 'Çınar', group: 'Comedy' },
  { name: 'Defter (2024)', group: 'Drama' },
  { name: 'amber (2020)', group: 'Comedy' },
].map((entry) => ({ ...entry, kind: 'movie' }));

async function listTitles(scope, filter) {
  const movies = await readAllPages((cursor) =>
    listItemPage(scope, { kind: 'movie', categoryId: null, ...filter }, cursor)
  );
  return movies.map(({ title }) => title);
}

it('lists items in provider order by default', async () => {
  const { scope } = await importEntries(MOVIES);

  expect(await listTitles(scope, {})).toEqual(['Zeytin', 'Çınar', 'Defter', 'amber']);
});

it('sorts titles without regard to letter case and diacritics', async () => {
  const { scope } = await importEntries(MOVIES);

  expect(await listTitles(scope, { sortOrder: 'title' })).toEqual([
    'amber',
    'Çınar',
    'Defter',
    'Zeytin',
  ]);
});

it('sorts years from the newest to none', async () => {
  const { scope } = await importEntries(MOVIES);

  expect(await listTitles(scope, { sortOrder: 'year' })).toEqual([
    'Defter',
    'Zeytin',
    'amber',
    'Çınar',
  ]);
});

it('sorts within one category', async () => {
  const { scope } = await importEntries(MOVIES);

  expect(await listTitles(scope, { categoryId: 'movie;Drama', sortOrder: 'title' })).toEqual([
    'Defter',
    'Zeytin',
  ]);
});

it.each(SORT_ORDERS)('omits an excluded category from All in %s order', async (sortOrder) => {
  const { scope } = await importEntries(MOVIES);

  const titles = await listTitles({ ...scope, lockedCategoryIds: ['movie;Comedy'] }, { sortOrder });

  expect(titles.sort()).toEqual(['Defter', 'Zeytin']);
});

it('ignores an excluded category that the catalog does not have', async () => {
  const { scope } = await importEntries(MOVIES);

  const titles = await listTitles({ ...scope, lockedCategoryIds: ['movie;Removed'] }, {});

  expect(titles).toEqual(['Zeytin', 'Çınar', 'Defter', 'amber']);
});

it('lists nothing for a selected category that is excluded', async () => {
  const { scope } = await importEntries(MOVIES);
  const categoryId = 'movie;Comedy';

  expect(await listTitles({ ...scope, lockedCategoryIds: [categoryId] }, { categoryId })).toEqual(
    []
  );
});

it.each([
  ['provider', ({ position }) => position],
  ['title', ({ cleanName }) => cleanName],
  ['year', ({ year }) => -year],
])('pages through tied items once each in %s order', async (sortOrder, getSortKey) => {
  const movies = range(1, 201).map((position) => ({
    position,
    cleanName: `Title ${'abc'[position % 3]}`,
    year: 2000 + (position % 2),
  }));
  const { scope } = await importEntries(
    movies.map(({ position, cleanName, year }) => ({
      kind: 'movie',
      name: `${cleanName} (${year})`,
      group: `Group ${position % 7}`,
    }))
  );

  const listedMovies = await readAllPages((cursor) =>
    listItemPage(
      { ...scope, mergesVersions: false },
      { kind: 'movie', categoryId: null, sortOrder },
      cursor
    )
  );

  expect(listedMovies).toMatchObject(sortBy(movies, getSortKey));
});
