import { HttpStatusError } from '~/utils/errors';

import { createTmdbClient, shouldRetryRequest } from './tmdbClient';
import { startServer } from '../../dev/node/startServer';
import { createStandInTmdbClient } from '../../dev/tmdb/createStandInTmdbClient';
import { startTmdbServer } from '../../dev/tmdb/startTmdbServer';

let server;

it.each([
  [429, 1, true],
  [429, 2, false],
  [401, 0, false],
])('shouldRetryRequest for status=%d and retryCount=%d is %s', (status, retryCount, expected) => {
  expect(shouldRetryRequest(retryCount, new HttpStatusError(status))).toBe(expected);
});

describe('against the stand-in server', () => {
  let client;

  afterAll(() => server.close());

  beforeAll(async () => {
    server = await startTmdbServer();
    client = createStandInTmdbClient(server.url);
  });

  it('reads a movie with its cast, trailer and similar titles', async () => {
    expect(await client.getDetails('movie', 9201, 'en')).toMatchObject({
      title: 'The Last Harbor Light',
      year: 2024,
      rating: 7.9,
      durationSec: 6720,
      genres: ['Drama', 'Mystery'],
      trailerKey: 'seyir-9201',
      cast: expect.arrayContaining([
        { id: 1, name: 'Defne Aksoylu', photoUrl: `${server.url}/t/p/w185/profile-1.webp` },
      ]),
      similarTitles: expect.arrayContaining([expect.objectContaining({ title: 'Deep Hush' })]),
    });
  });

  it('reads the name and first air date of a series in the requested language', async () => {
    expect(await client.getDetails('tv', 9301, 'tr')).toMatchObject({
      title: 'Lodos Seferi',
      originalTitle: 'Harbor Crossing',
      year: 2023,
    });
  });

  it('returns image URLs that the server serves', async () => {
    const { backdropUrl } = await client.getDetails('movie', 9201, 'en');

    const response = await fetch(backdropUrl, { method: 'HEAD' });

    expect(response.headers.get('Content-Type')).toBe('image/webp');
  });

  it('returns null for a series id in the movie namespace', async () => {
    expect(await client.getDetails('movie', 9301, 'en')).toBeNull();
  });

  it.each([
    ['movie', 2021, [9208]],
    ['movie', null, [9201, 9207, 9208]],
    ['tv', 2023, [9301]],
    ['tv', 2021, []],
  ])('searches type=%s with year=%s', async (type, year, expectedIds) => {
    const results = await client.searchTitles({ type, query: 'harbor', year, language: 'en' });

    expect(results.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('lists the translated titles', async () => {
    expect(await client.listTranslatedTitles('tv', 9301)).toEqual(['Lodos Seferi']);
  });

  it.each([
    ['en', 'Last Departure'],
    ['tr', null],
  ])('reads an episode title in language=%s as %s', async (language, title) => {
    const [episode] = await client.listEpisodes(9301, 1, language);

    expect(episode).toMatchObject({ number: 1, title, durationSec: 2700 });
  });

  it('returns no episodes for an unknown season', async () => {
    expect(await client.listEpisodes(9301, 9, 'en')).toEqual([]);
  });

  it('rejects with status 401 for a wrong apiKey', async () => {
    const refusedClient = createTmdbClient({ apiKey: 'wrong', apiBaseUrl: `${server.url}/3` });

    await expect(refusedClient.getDetails('movie', 9201, 'en')).rejects.toMatchObject({
      status: 401,
    });
  });
});

describe('against fixed responses', () => {
  afterEach(() => server.close());

  async function startClient(handleRequest, options) {
    server = await startServer(handleRequest);
    return createTmdbClient({ apiKey: 'key', apiBaseUrl: server.url, ...options });
  }

  async function getDetailsFrom(body) {
    const client = await startClient((_request, response) => response.end(JSON.stringify(body)));
    return client.getDetails('movie', 1, 'en');
  }

  it('returns null for an adult performer', async () => {
    const body = JSON.stringify({ id: 1, name: 'Velvet Rose', adult: true });
    const client = await startClient((_request, response) => response.end(body));

    expect(await client.getPerson(1, 'en')).toBeNull();
  });

  it('reads empty fields as null', async () => {
    const body = { id: 1, overview: '', release_date: '', vote_average: 0, poster_path: null };

    expect(await getDetailsFrom(body)).toMatchObject({
      synopsis: null,
      year: null,
      rating: null,
      posterUrl: null,
      trailerKey: null,
    });
  });

  it('prefers an official YouTube trailer', async () => {
    const results = [
      { key: 'teaser', site: 'YouTube', type: 'Teaser', official: true },
      { key: 'vimeo', site: 'Vimeo', type: 'Trailer', official: true },
      { key: 'unofficial', site: 'YouTube', type: 'Trailer', official: false },
      { key: 'official', site: 'YouTube', type: 'Trailer', official: true },
    ];

    expect((await getDetailsFrom({ id: 1, videos: { results } })).trailerKey).toBe('official');
  });

  it('prefers a trailer in the requested language to an official one', async () => {
    const results = [
      { key: 'turkish', site: 'YouTube', type: 'Trailer', iso_639_1: 'tr', official: true },
      { key: 'english', site: 'YouTube', type: 'Trailer', iso_639_1: 'en', official: false },
    ];

    expect((await getDetailsFrom({ id: 1, videos: { results } })).trailerKey).toBe('english');
  });

  it('omits adult titles from the similar titles', async () => {
    const similar = { results: [{ id: 2, adult: true }, { id: 3 }] };

    expect((await getDetailsFrom({ id: 1, similar })).similarTitles).toMatchObject([{ id: 3 }]);
  });

  it('rejects a captive portal page', async () => {
    await expect(getDetailsFrom('<html>Sign in</html>')).rejects.toThrow('expected object');
  });

  it('sends URL syntax in a query as text', async () => {
    const client = await startClient((request, response) => {
      const title = new URL(request.url, server.url).searchParams.get('query');
      response.end(JSON.stringify({ results: [{ id: 1, title }] }));
    });
    const query = 'Işık & year=1 #2 + 100%';

    const results = await client.searchTitles({ type: 'movie', query, year: null, language: 'en' });

    expect(results).toMatchObject([{ title: query }]);
  });

  it('rejects after timeoutMs', async () => {
    const client = await startClient(() => {}, { timeoutMs: 20 });

    await expect(client.getDetails('movie', 1, 'en')).rejects.toThrow('timeout of 20ms');
  });
});
