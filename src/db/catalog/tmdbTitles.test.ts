import { eq } from 'drizzle-orm';

import { findItem } from './items';
import { items } from './schema';
import { resolveTmdbTitles } from './tmdbTitles';
import { createTmdbDetails } from '../../../test/fakes/createFakeTmdb';
import { importEntries } from '../../../test/importEntries';

const MOVIE_NAMES = [
  'Orbit of Ash',
  'Orbit of Ash 4K',
  'Deep Hush (2023)',
  'Deep Hush 2 (2025)',
  'Salt & Ember (2022)',
  'The Tin Orchard (2022)',
  'Son Fener - The Last Harbor Light (2024)',
  'IŞIKLI YOL',
  '9 (2009)',
];

let scope;
let scopeChanges;

beforeEach(async () => {
  scopeChanges = {};
  ({ scope } = await importEntries([
    ...MOVIE_NAMES.map((name) => ({ name, kind: 'movie' })),
    { name: 'Harbor Crossing S01E01', kind: 'series' },
  ]));
});

async function resolveItemTitles(...titles) {
  const source = await findItem(scope, 'movie', 'movie;General;Orbit of Ash');
  const similarTitles = await resolveTmdbTitles(
    { ...scope, ...scopeChanges },
    { kind: 'movie', excludedGroupKey: source.groupKey },
    titles.map(createTmdbDetails)
  );
  return similarTitles.map(({ item }) => item?.title ?? null);
}

it('lists the titles that the playlist has first', async () => {
  const titles = [
    { id: 1, title: 'Unknown' },
    { id: 2, title: 'Deep Hush', year: 2023 },
  ];

  expect(await resolveItemTitles(...titles)).toEqual(['Deep Hush', null]);
});

it.each([
  [{ title: 'Deep Hush', year: 2024 }, 'Deep Hush'],
  [{ title: 'Derin Sükût', originalTitle: 'Deep Hush', year: 2023 }, 'Deep Hush'],
  [{ title: 'Deep Hush II', year: 2025 }, 'Deep Hush 2'],
  [{ title: 'Salt and Ember', year: 2022 }, 'Salt & Ember'],
  [{ title: 'Tin Orchard', year: 2022 }, 'The Tin Orchard'],
  [{ title: 'Işıklı Yol', year: 1999 }, 'IŞIKLI YOL'],
  [{ title: '9', year: 2009 }, '9'],
  [
    { title: 'Son Fener', originalTitle: 'The Last Harbor Light', year: 2024 },
    'Son Fener - The Last Harbor Light',
  ],
])('resolves %j to %s', async (title, expectedTitle) => {
  expect(await resolveItemTitles(title)).toEqual([expectedTitle]);
});

it.each([
  [2023, 'Deep Hush'],
  [1974, null],
])("resolves the provider's TMDB id with year=%d to %s", async (year, expectedTitle) => {
  await scope.database.update(items).set({ tmdbId: 77 }).where(eq(items.title, 'Deep Hush'));

  expect(await resolveItemTitles({ id: 77, title: 'Stille', year })).toEqual([expectedTitle]);
});

it.each([
  ['a remake', { title: 'The Tin Orchard', year: 1974 }],
  ['its sequel', { title: 'Deep Hush', year: 2025 }],
  ['a series', { title: 'Harbor Crossing' }],
  ['a version of the source item', { title: 'Orbit of Ash' }],
])('does not resolve a movie to %s', async (_description, title) => {
  expect(await resolveItemTitles(title)).toEqual([null]);
});

it.each(['', '?!', '"Deep" OR (Hush*', 'NEAR'])('treats the title %j as text', async (title) => {
  expect(await resolveItemTitles({ title, year: 2023 })).toEqual([null]);
});

it.each(['lockedCategoryIds', 'hiddenCategoryIds'])(
  'omits a title whose only version is in %s',
  async (field) => {
    scopeChanges = { [field]: ['movie;General'] };

    expect(await resolveItemTitles({ title: 'Deep Hush', year: 2023 })).toEqual([]);
  }
);

it('lists a group once when two titles match it', async () => {
  const titles = [1999, 2021].map((year) => ({ id: year, title: 'Işıklı Yol', year }));

  expect(await resolveItemTitles(...titles)).toEqual(['IŞIKLI YOL']);
});
