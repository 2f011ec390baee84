import { incrementUsedDownloadCount, saveQuotaReport } from '~/db/user/subtitleQuota';

import { readSubtitleQuota } from './quota';
import { requestSubtitleLink, searchSubtitlePage } from './requests';
import { signInToSubtitles, signOutOfSubtitles } from './session';
import { FREE_SUBTITLE_ACCOUNT, SUBTITLE_ACCOUNT } from '../../dev/subtitles/accounts';
import { createStandInSubtitleClient } from '../../dev/subtitles/createStandInSubtitleClient';
import { startSubtitleServer } from '../../dev/subtitles/startSubtitleServer';
import { createTestStorage } from '../../test/testStorage';

const FILE_ID = 500_001;

let server;
let context;

const readQuota = (now) => readSubtitleQuota(context.storage, now);

async function requestLinks(linkCount) {
  for (let count = 0; count < linkCount; count++) await requestSubtitleLink(context, FILE_ID);
}

/** Spends downloads as another phone behind the same address does. */
async function requestLinksFromOtherPhone(linkCount) {
  for (let count = 0; count < linkCount; count++) await context.client.requestLink(FILE_ID, null);
}

beforeEach(async () => {
  server = await startSubtitleServer();
  context = { storage: await createTestStorage(), client: createStandInSubtitleClient(server.url) };
});

afterEach(() => server.close());

describe('the local count', () => {
  it('blocks the sixth download without a request', async () => {
    await requestLinks(5);

    await expect(requestLinks(1)).rejects.toMatchObject({ code: 'quota-exhausted' });
    expect(server.requests).toHaveLength(5);
  });

  it.each([403, 429, 503])('is unchanged after status %d', async (status) => {
    server.faultStatuses.push(status);

    await requestLinks(1).catch(() => {});

    expect(await readQuota()).toMatchObject({ remaining: 5, limit: 5 });
  });

  it.each([
    ['2027-01-08T23:59:59+03:00', 4],
    ['2027-01-09T00:00:00+03:00', 5],
  ])('at %s leaves %d downloads', async (time, remaining) => {
    await incrementUsedDownloadCount(context.storage.userDatabase, '2027-01-08');

    expect(await readQuota(new Date(time))).toMatchObject({ remaining });
  });

  it('continues under a limit of 200 after sign-in', async () => {
    await requestLinks(5);

    await signInToSubtitles(context, SUBTITLE_ACCOUNT);

    expect(await readQuota()).toMatchObject({ remaining: 195, limit: 200, username: 'deniz' });
  });

  it('is not reset by signing out', async () => {
    await signInToSubtitles(context, SUBTITLE_ACCOUNT);
    await requestLinks(6);

    await signOutOfSubtitles(context);

    expect(await readQuota()).toMatchObject({ remaining: 0, limit: 5 });
  });
});

describe("the service's count", () => {
  it('applies when it is lower', async () => {
    await requestLinksFromOtherPhone(3);

    await requestLinks(1);

    expect(await readQuota()).toMatchObject({ remaining: 1, limit: 5 });
  });

  it('is recorded from a refusal', async () => {
    await requestLinksFromOtherPhone(5);

    await requestLinks(1).catch(() => {});

    expect(await readQuota()).toMatchObject({ remaining: 0, serviceResetAt: expect.any(String) });
  });

  it('ends at its reset time', async () => {
    const resetAt = '2027-01-08T23:59:59.000Z';
    await saveQuotaReport(context.storage.userDatabase, { signedIn: false, remaining: 0, resetAt });

    expect(await readQuota(new Date(resetAt))).toMatchObject({ remaining: 5 });
  });

  it('lowers the limit of a free account', async () => {
    await signInToSubtitles(context, FREE_SUBTITLE_ACCOUNT);

    await requestLinks(1);

    expect(await readQuota()).toMatchObject({ remaining: 19, limit: 20 });
  });
});

it.each([
  ['2027-01-08T03:00:00+03:00', null],
  ['2027-01-09T03:00:00+03:00', '2027-01-09T03:00:00+03:00'],
])(
  'with both quotas exhausted and resetAt=%s, has serviceResetAt=%s',
  async (resetAt, expected) => {
    const { userDatabase } = context.storage;
    for (let count = 0; count < 5; count++)
      await incrementUsedDownloadCount(userDatabase, '2027-01-08');
    await saveQuotaReport(userDatabase, { signedIn: false, remaining: 0, resetAt });

    const { serviceResetAt } = await readQuota(new Date('2027-01-08T02:00:00+03:00'));

    expect(serviceResetAt).toBe(expected);
  }
);

it('counts a download once when its token had to be renewed', async () => {
  await signInToSubtitles(context, SUBTITLE_ACCOUNT);
  server.accountsByToken.clear();

  await requestLinks(1);

  expect(await readQuota()).toMatchObject({ remaining: 199 });
});

it('searches and pages by title when the TMDB id finds nothing', async () => {
  const query = { title: 'Deep Hush', tmdbId: 1, episode: null, language: 'en', page: 1 };

  expect(await searchSubtitlePage(context, query)).toMatchObject({
    totalCount: 60,
    nextQuery: { tmdbId: null, page: 2 },
  });
});
