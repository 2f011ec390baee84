import { setImmediate } from 'node:timers/promises';

import dayjs from 'dayjs';

import { tmdbCache, tmdbMatches } from '~/db/user/schema.tmdbCache';
import { deleteExpiredTmdbEntries } from '~/db/user/tmdbCache';

import { findTmdbDetails, loadTmdbEpisodes } from './tmdbLookup';
import { createStandInTmdbClient } from '../../dev/tmdb/createStandInTmdbClient';
import { startTmdbServer } from '../../dev/tmdb/startTmdbServer';
import { createFakeTmdb, createTmdbDetails } from '../../test/fakes/createFakeTmdb';
import { createTestStorage } from '../../test/testStorage';

let client;
let database;

beforeEach(async () => {
  database = (await createTestStorage()).userDatabase;
});

function findDetails({ language = 'en', ...lookup }) {
  return findTmdbDetails(
    { client, database, language },
    { type: 'movie', year: null, providerTmdbId: null, ...lookup }
  );
}

describe('against the stand-in server', () => {
  let server;

  beforeAll(async () => {
    server = await startTmdbServer();
  });

  beforeEach(() => {
    client = createStandInTmdbClient(server.url);
  });

  afterAll(() => server.close());

  it.each([
    ['its title and year', { title: 'Orbit of Ash', year: 2025 }, 9205],
    ['its title alone', { title: 'Orbit of Ash' }, 9205],
    ['a year that is off by one', { title: 'Deep Hush', year: 2023 }, 9203],
    ['its title in another language', { title: 'Son Fener', year: 2024 }, 9201],
    ['its title in two languages', { title: 'Tuz ve Kor - Salt and Ember' }, 9202],
    ["another movie's provider id", { title: 'Orbit of Ash', providerTmdbId: 9201 }, 9205],
    ['an unknown provider id', { title: 'Orbit of Ash', providerTmdbId: 5 }, 9205],
    ['the type tv', { type: 'tv', title: 'The 6:10 East', year: 2023 }, 9303],
  ])('finds a title from %s', async (_description, lookup, expectedId) => {
    expect((await findDetails(lookup)).id).toBe(expectedId);
  });

  it.each([
    ['a movie of the same title from another year', { title: 'The Tin Orchard', year: 2022 }],
    ['a movie whose title only contains the query', { title: 'Harbor', year: 2025 }],
    ['a series of the same title', { title: 'Harbor Crossing', year: 2023 }],
  ])('rejects %s', async (_description, lookup) => {
    expect(await findDetails(lookup)).toBeNull();
  });

  it("does not search when the provider's id is correct", async () => {
    jest.spyOn(client, 'searchTitles');

    await findDetails({ title: 'Son Fener', providerTmdbId: 9201 });

    expect(client.searchTitles).not.toHaveBeenCalled();
  });

  it('combines a Turkish synopsis with the English trailer', async () => {
    expect(await findDetails({ title: 'Son Fener', language: 'tr' })).toMatchObject({
      synopsis: expect.stringMatching(/^Fenerin/),
      trailerKey: 'seyir-9201',
    });
  });

  it('falls back to the English synopsis', async () => {
    expect(await findDetails({ title: 'Deep Hush', language: 'tr' })).toMatchObject({
      genres: ['Belgesel'],
      synopsis: expect.stringMatching(/^For three winters/),
    });
  });

  it('falls back to English episode titles', async () => {
    const [episode] = await loadTmdbEpisodes({ client, database, language: 'tr' }, 9301, 1);

    expect(episode.title).toBe('Last Departure');
  });

  it('caches each language separately', async () => {
    await findDetails({ title: 'Orbit of Ash', language: 'en' });

    const details = await findDetails({ title: 'Orbit of Ash', language: 'tr' });

    expect(details.title).toBe('Kül Yörüngesi');
  });
});

describe('the cache', () => {
  const lookup = { title: 'Deep Hush' };

  beforeEach(() => {
    client = createFakeTmdb();
    client.addTitle('movie', { title: 'Deep Hush', synopsis: 'Movie' });
  });

  async function setCacheAge(ageDays) {
    const fetchedAt = dayjs().subtract(ageDays, 'day').toISOString();
    await database.update(tmdbCache).set({ fetchedAt });
    await database.update(tmdbMatches).set({ fetchedAt });
  }

  function disconnectClient() {
    client.searchTitles.mockRejectedValue(new Error('Network Error'));
    client.getDetails.mockRejectedValue(new Error('Network Error'));
  }

  it('stores a movie and a series with the same id separately', async () => {
    client.addTitle('tv', { title: 'Deep Hush', synopsis: 'Series' });
    await findDetails(lookup);

    expect((await findDetails({ ...lookup, type: 'tv' })).synopsis).toBe('Series');
  });

  it('sends no request for an entry that is 6 days old', async () => {
    await findDetails(lookup);
    await setCacheAge(6);

    await findDetails(lookup);

    expect(client.getDetails).toHaveBeenCalledTimes(1);
  });

  it('replaces an entry that is 8 days old in the background', async () => {
    await findDetails(lookup);
    await setCacheAge(8);
    client.getDetails.mockResolvedValue(createTmdbDetails({ synopsis: 'Revised' }));

    await findDetails(lookup);
    await setImmediate();

    expect((await findDetails(lookup)).synopsis).toBe('Revised');
  });

  it('serves an entry that is 179 days old while offline', async () => {
    await findDetails(lookup);
    await setCacheAge(179);
    await deleteExpiredTmdbEntries(database);
    disconnectClient();

    expect((await findDetails(lookup)).synopsis).toBe('Movie');
  });

  it('deletes entries that are 181 days old', async () => {
    await findDetails(lookup);
    await setCacheAge(181);

    await deleteExpiredTmdbEntries(database);

    expect([await database.$count(tmdbCache), await database.$count(tmdbMatches)]).toEqual([0, 0]);
  });

  it('searches once for a title that has no match', async () => {
    await findDetails({ title: 'Unknown' });
    await findDetails({ title: 'Unknown' });

    expect(client.searchTitles).toHaveBeenCalledTimes(1);
  });

  it('does not store a failure as a missing match', async () => {
    client.searchTitles.mockRejectedValueOnce(new Error('Network Error'));
    await expect(findDetails(lookup)).rejects.toThrow('Network Error');

    expect((await findDetails(lookup)).synopsis).toBe('Movie');
  });
});
