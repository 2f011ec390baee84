import { mergeDetails } from './titleDetails';
import { createTmdbDetails } from '../../test/fakes/createFakeTmdb';

const PROVIDER_DETAILS = { synopsis: 'Provider', genres: ['Drama'], castNames: ['Ada'] };

it("prefers TMDB's field to the provider's", () => {
  const details = mergeDetails(createTmdbDetails({ synopsis: 'TMDB' }), PROVIDER_DETAILS);

  expect(details.synopsis).toBe('TMDB');
});

it("fills TMDB's empty fields from the provider", () => {
  expect(mergeDetails(createTmdbDetails({}), PROVIDER_DETAILS)).toMatchObject({
    synopsis: 'Provider',
    genres: ['Drama'],
    cast: [{ name: 'Ada', photoUrl: null }],
  });
});
