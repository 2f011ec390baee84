import { eq } from 'drizzle-orm';

import { findItemsByTitle } from './itemPages';
import { items } from './schema';
import { resolveSimilarTitles } from './similarTitles';
import { createTmdbDetails } from '../../../test/fakes/createFakeTmdb';
import { getDemoPlaylistUrl } from '../../../test/testProvider';
import { addM3uPlaylist, createTestStorage, openScope } from '../../../test/testStorage';

let scope;

beforeEach(async () => {
  const storage = await createTestStorage();
  scope = await openScope(storage, await addM3uPlaylist(storage, getDemoPlaylistUrl()));
});

async function resolveItemTitles(...titles) {
  const [source] = await findItemsByTitle(scope, 'movie', 'The Last Harbor Light');
  const similarTitles = await resolveSimilarTitles(scope, source, titles.map(createTmdbDetails));
  return similarTitles.map(({ item }) => item?.title ?? null);
}

it('lists the titles that the playlist has first', async () => {
  expect(await resolveItemTitles({ title: 'Unknown' }, { title: 'Deep Hush', year: 2023 })).toEqual(
    ['Deep Hush', null]
  );
});

it('finds an item by the original title', async () => {
  const title = { title: 'Derin Sükût', originalTitle: 'Deep Hush', year: 2023 };

  expect(await resolveItemTitles(title)).toEqual(['Deep Hush']);
});

it("finds an item by the provider's TMDB id", async () => {
  await scope.database.update(items).set({ tmdbId: 77 }).where(eq(items.title, 'Deep Hush'));

  expect(await resolveItemTitles({ id: 77, title: 'Tiefe Stille', year: 2023 })).toEqual([
    'Deep Hush',
  ]);
});

it.each([
  ['a remake', { title: 'The Tin Orchard', year: 1974 }],
  ['a series', { title: 'Harbor Crossing', year: 2023 }],
  ['the source item', { title: 'The Last Harbor Light', year: 2024 }],
])('does not resolve a movie to %s', async (_description, title) => {
  expect(await resolveItemTitles(title)).toEqual([null]);
});

it('omits a title whose only item is in an excluded category', async () => {
  const [movie] = await findItemsByTitle(scope, 'movie', 'Deep Hush');
  scope.excludedCategoryIds = [movie.categoryId];

  expect(await resolveItemTitles({ title: 'Deep Hush', year: 2023 })).toEqual([]);
});
