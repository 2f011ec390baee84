export function createTmdbDetails(fields) {
  return {
    id: 1,
    originalTitle: fields.title,
    year: null,
    voteCount: 100,
    posterUrl: null,
    synopsis: null,
    rating: null,
    durationSec: null,
    genres: [],
    backdropUrl: null,
    trailerKey: null,
    cast: [],
    similarTitles: [],
    ...fields,
  };
}

/** Is in the cast of every title. */
const PERSON = {
  id: 7,
  name: 'Defne Aksoylu',
  photoUrl: null,
  biography: null,
  birthYear: 1981,
  deathYear: null,
  birthplace: null,
};

/** A `TmdbClient` that contains only the titles that a test adds. A search returns all of its type. */
export function createFakeTmdb() {
  const titlesByType = { movie: [], tv: [] };
  return {
    addTitle: (type, fields) => titlesByType[type].push(createTmdbDetails(fields)),
    searchTitles: jest.fn(async ({ type }) => titlesByType[type]),
    getDetails: jest.fn(
      async (type, tmdbId) => titlesByType[type].find(({ id }) => id === tmdbId) ?? null
    ),
    listTranslatedTitles: jest.fn(async () => []),
    listEpisodes: jest.fn(async () => []),
    searchPeople: jest.fn(async () => [PERSON]),
    getPerson: jest.fn(async () => ({ ...PERSON, titlesByType })),
  };
}
