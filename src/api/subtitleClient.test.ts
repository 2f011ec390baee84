import { createSubtitleClient } from './subtitleClient';
import {
  FREE_SUBTITLE_ACCOUNT,
  SUBTITLE_ACCOUNT,
  SUBTITLE_API_KEY,
} from '../../dev/subtitles/accounts';
import { createStandInSubtitleClient } from '../../dev/subtitles/createStandInSubtitleClient';
import { startSubtitleServer } from '../../dev/subtitles/startSubtitleServer';

const QUERY = { title: 'Deep Hush', tmdbId: null, episode: null, language: 'tr', page: 1 };
const EPISODE = { season: 1, number: 3 };
const FILE_ID = 500_001;

let server;
let client;

beforeEach(async () => {
  server = await startSubtitleServer();
  client = createStandInSubtitleClient(server.url);
});

afterEach(() => {
  jest.restoreAllMocks();
  return server.close();
});

describe('searchSubtitles', () => {
  it.each([
    [{}, 'languages=tr&query=deep+hush&type=movie'],
    [{ tmdbId: 123, page: 2 }, 'languages=tr&page=2&tmdb_id=123&type=movie'],
    [{ episode: EPISODE }, 'episode_number=3&languages=tr&query=deep+hush&season_number=1'],
    [
      { episode: EPISODE, tmdbId: 456 },
      'episode_number=3&languages=tr&parent_tmdb_id=456&season_number=1',
    ],
    [{ title: 'İZ & a=1#' }, 'languages=tr&query=iz+%26+a%3D1%23&type=movie'],
  ])('sends %j as %s, which needs no redirect', async (fields, expectedQuery) => {
    await client.searchSubtitles({ ...QUERY, ...fields }, null);

    expect(server.requests.map(({ url }) => url)).toEqual([`/api/v1/subtitles?${expectedQuery}`]);
  });

  it('identifies the app', async () => {
    await client.searchSubtitles(QUERY, null);

    expect(server.requests[0].headers).toMatchObject({
      'api-key': SUBTITLE_API_KEY,
      'user-agent': expect.stringMatching(/^Seyir v\d+\.\d+\.\d+$/),
      accept: 'application/json',
    });
  });

  it('returns the last page of 60 results', async () => {
    const page = await client.searchSubtitles({ ...QUERY, language: 'en', page: 2 }, null);

    expect([page.results.length, page.totalCount, page.pageCount]).toEqual([10, 60, 2]);
  });

  it('rejects a short title with invalid-query', async () => {
    await expect(client.searchSubtitles({ ...QUERY, title: 'O' }, null)).rejects.toMatchObject({
      code: 'invalid-query',
    });
  });
});

describe('requestLink', () => {
  it("returns the link of a result's file, and the service's count", async () => {
    const { results } = await client.searchSubtitles(QUERY, null);

    const link = await client.requestLink(results[0].fileId, null);

    expect(await (await fetch(link.url)).text()).toContain('Işığı gördün mü?');
    expect(link.quotaReport.remaining).toBe(4);
  });

  it("sends the file's host the app's user-agent, and no key or token", async () => {
    const link = await client.requestLink(FILE_ID, await client.signIn(SUBTITLE_ACCOUNT));

    expect(link.headers).toEqual({ 'User-Agent': expect.stringMatching(/^Seyir v/) });
  });

  it('rejects the sixth signed-out request with quota-exhausted', async () => {
    for (let count = 0; count < 5; count++) await client.requestLink(FILE_ID, null);

    await expect(client.requestLink(FILE_ID, null)).rejects.toMatchObject({
      code: 'quota-exhausted',
      details: { quotaReport: { remaining: -1 } },
    });
  });

  it("distinguishes an account's exhausted quota from a rejected token", async () => {
    const session = await client.signIn(FREE_SUBTITLE_ACCOUNT);
    for (let count = 0; count < 20; count++) await client.requestLink(FILE_ID, session);

    await expect(client.requestLink(FILE_ID, session)).rejects.toMatchObject({
      code: 'quota-exhausted',
    });
  });

  it('distinguishes an unknown file from an exhausted quota', async () => {
    await expect(client.requestLink(1, null)).rejects.toMatchObject({ code: 'refused' });
  });

  it('counts a signed-in request against the account', async () => {
    const session = await client.signIn(FREE_SUBTITLE_ACCOUNT);

    await client.requestLink(FILE_ID, session);

    expect(await client.getQuotaReport(session)).toMatchObject({ remaining: 19 });
  });
});

describe('sessions', () => {
  it('uses the host that the sign-in names', async () => {
    const getOrigin = jest.fn(() => server.url);
    client = createSubtitleClient({ apiKey: SUBTITLE_API_KEY, getOrigin });

    await client.searchSubtitles(QUERY, await client.signIn(SUBTITLE_ACCOUNT));

    expect(getOrigin.mock.calls).toEqual([
      ['api.opensubtitles.com'],
      ['vip-api.opensubtitles.com'],
    ]);
  });

  it.each([{ password: 'wrong' }, { username: 'deniz@mail.example' }])(
    'rejects %j with invalid-login',
    async (fields) => {
      await expect(client.signIn({ ...SUBTITLE_ACCOUNT, ...fields })).rejects.toMatchObject({
        code: 'invalid-login',
      });
    }
  );

  it('revokes the token on sign-out', async () => {
    const session = await client.signIn(SUBTITLE_ACCOUNT);

    await client.signOut(session);

    await expect(client.getQuotaReport(session)).rejects.toMatchObject({ code: 'invalid-session' });
  });
});

describe('failures', () => {
  it.each([
    [403, 'refused'],
    [426, 'refused'],
    [429, 'rate-limited'],
    [503, 'unreachable'],
    [200, 'unreachable'],
  ])('maps an error body with status %d to %s', async (status, code) => {
    server.faultStatuses.push(status);

    await expect(client.searchSubtitles(QUERY, null)).rejects.toMatchObject({ code });
  });

  it.each([
    [999, 1],
    [1000, 2],
  ])('%d ms after Retry-After: 1, has sent %d requests', async (elapsedMs, expectedCount) => {
    const getNow = jest.spyOn(Date, 'now').mockReturnValue(0);
    server.faultStatuses.push(429);
    await client.searchSubtitles(QUERY, null).catch(() => {});

    getNow.mockReturnValue(elapsedMs);
    await client.searchSubtitles(QUERY, null).catch(() => {});

    expect(server.requests).toHaveLength(expectedCount);
  });

  it('omits the password from a network error', async () => {
    await server.close();

    const error = await client.signIn(SUBTITLE_ACCOUNT).catch((reason) => reason);

    expect(error.code).toBe('unreachable');
    expect(JSON.stringify([error, error.stack])).not.toContain(SUBTITLE_ACCOUNT.password);
  });
});
