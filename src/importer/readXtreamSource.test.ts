import { findItem } from '~/db/catalog/items';
import { findPlaylist } from '~/db/user/playlists';
import { describeImportFailure } from '~/i18n/describeImportFailure';
import { createTranslator } from '~/i18n/translator';
import { unmaskPassword } from '~/iptv/credentials';
import { ALTERNATE_USER_AGENT, DEFAULT_USER_AGENT } from '~/iptv/userAgents';

import { deleteFiles } from './deleteFiles';
import { importPlaylist } from './importPlaylist';
import { DEMO_ACCOUNT, EXPIRED_ACCOUNT, RAW_TS_ACCOUNT } from '../../dev/provider/accounts';
import { generateLibrary } from '../../dev/provider/generateLibrary';
import { provider } from '../../test/testProvider';
import { createTestStorage, openScope, saveApiPlaylist } from '../../test/testStorage';

let storage;
let playlistId;

beforeEach(async () => {
  storage = await createTestStorage();
});

function addAccount(fields) {
  const account = { ...DEMO_ACCOUNT, username: 'other', ...fields };
  provider.accounts.push(account);
  return account;
}

async function importAccount(account = DEMO_ACCOUNT, options = {}) {
  playlistId = await saveApiPlaylist(storage, provider.url, account);
  return importPlaylist(storage, playlistId, options);
}

async function getFailureTitle(account = DEMO_ACCOUNT, options = {}) {
  const { failure } = await importAccount(account, options).catch((error) => error);
  return describeImportFailure(createTranslator('en'), failure).title;
}

/** Answers each request for `action` with `fault`. */
function failAction(action, fault) {
  const { downloadFile } = storage.files;
  storage.files.downloadFile = (request) => {
    if (request.url.endsWith(`action=${action}`)) provider.faults.push(fault);
    return downloadFile(request);
  };
}

const readPlaylist = () => findPlaylist(storage.userDatabase, playlistId);

async function findChannel() {
  return findItem(await openScope(storage, playlistId), 'live', 'live:101');
}

it('imports channels, movies and series, and no episodes', async () => {
  const { counts } = await importAccount();

  expect(counts).toEqual({ live: 13, movie: 12, series: 6, episode: 0 });
});

it('imports lists that span many chunks and transactions', async () => {
  const { counts } = await importAccount(addAccount({ library: generateLibrary(20_000) }));

  expect(counts).toMatchObject({ live: 2000, movie: 5000 });
});

it('skips and counts bad rows', async () => {
  provider.bodiesByAction.set(
    'get_vod_streams',
    '[null,{"stream_id":1,"name":null},{"stream_id":2,"name":},{"stream_id":3,"name":"Lodos"}]'
  );

  expect(await importAccount()).toMatchObject({ counts: { movie: 1 }, skippedCount: 3 });
});

it('stores a playable URL for credentials with reserved characters', async () => {
  const account = addAccount({ username: 'a&b/ş', password: 'p?#%+ =/' });
  await importAccount(account);

  const response = await fetch(unmaskPassword((await findChannel()).streamUrl, account.password));

  expect(response.status).toBe(200);
});

it('stores raw MPEG-TS URLs for an account without HLS', async () => {
  await importAccount(RAW_TS_ACCOUNT);

  expect((await findChannel()).streamUrl).toBe(`${provider.url}/live/rawts/{password}/101.ts`);
});

it("stores the account's expiry and time zone", async () => {
  provider.bodiesByAction.set(
    '',
    '{"user_info":{"auth":1,"exp_date":"1830297600"},"server_info":{"timezone":"Europe/Berlin"}}'
  );

  await importAccount();

  expect(await findPlaylist(storage.userDatabase, playlistId)).toMatchObject({
    accountExpiresAt: '2028-01-01T00:00:00.000Z',
    serverTimeZone: 'Europe/Berlin',
  });
});

describe('user-agent', () => {
  it.each(['403', '512', 'blocked'])(
    'after the fault %s, stays the alternate one',
    async (fault) => {
      provider.faults.push(fault);

      await importAccount();

      expect(provider.requests.map(({ userAgent }) => userAgent)).toEqual([
        DEFAULT_USER_AGENT,
        ...Array(7).fill(ALTERNATE_USER_AGENT),
      ]);
    }
  );

  it('is stored for streams and the guide', async () => {
    provider.faults.push('403');

    await importAccount();

    const playlist = await findPlaylist(storage.userDatabase, playlistId);
    expect(playlist.workingUserAgent).toBe(ALTERNATE_USER_AGENT);
  });
});

describe('failure message', () => {
  it('names wrong credentials', async () => {
    expect(await getFailureTitle({ username: 'demo', password: 'wrong' })).toBe(
      'Wrong username or password'
    );
  });

  it('names an expired account', async () => {
    expect(await getFailureTitle(EXPIRED_ACCOUNT)).toBe('Your subscription has expired');
  });

  it('names a banned account', async () => {
    expect(await getFailureTitle(addAccount({ status: 'Banned' }))).toBe(
      'Your provider has disabled this account'
    );
  });

  it.each([
    ['403', 'Provider refused the request (403)'],
    ['512', 'Provider refused the request (512)'],
    ['884', 'Provider refused the request (884)'],
    ['429', 'The provider is down or busy'],
    ['502', 'The provider is down or busy'],
    ['503', 'The provider is down or busy'],
    ['error', 'The provider is down or busy'],
    ['huge', 'The server’s answer is larger than 1 MB'],
    ['blocked', 'This is not a playlist'],
    ['cut', 'Could not reach the provider'],
  ])('for the repeated fault %s is "%s"', async (fault, expected) => {
    provider.faults.push(fault, fault);

    expect(await getFailureTitle()).toBe(expected);
  });

  it('names a timeout', async () => {
    provider.faults.push('stall');

    expect(await getFailureTitle(DEMO_ACCOUNT, { timeoutMs: 100 })).toBe(
      'The provider stopped responding'
    );
  });

  it('names an unreachable server', async () => {
    await provider.close();

    expect(await getFailureTitle()).toBe('Could not reach the provider');
  });

  it.each([
    ['[{"series_id":1,"name":"Lodos"},{"ser', 'The playlist looks incomplete'],
    ['{"user_info":{"auth":0}}', 'Wrong username or password'],
  ])('for the list %s is "%s"', async (body, expected) => {
    provider.bodiesByAction.set('get_series', body);

    expect(await getFailureTitle()).toBe(expected);
  });
});

it('stops at a cancel during sign-in', async () => {
  provider.faults.push('stall');

  await expect(
    importAccount(DEMO_ACCOUNT, { signal: AbortSignal.timeout(100) })
  ).rejects.toMatchObject({ code: 'cancelled' });
});

describe('a failed series list', () => {
  it.each(['404', '503', 'error', 'html'])(
    'lets the other kinds of a first import succeed after the fault %s',
    async (fault) => {
      failAction('get_series', fault);

      expect((await importAccount()).counts).toMatchObject({ live: 13, movie: 12, series: 0 });
    }
  );

  it('is recorded for its tab', async () => {
    provider.bodiesByAction.set('get_series', 'false');

    await importAccount();

    expect((await readPlaylist()).kindFailures).toEqual({
      series: { code: 'provider-unavailable' },
    });
  });

  it('is no longer recorded after a successful refresh', async () => {
    provider.bodiesByAction.set('get_series', 'false');
    await importAccount();
    provider.bodiesByAction.clear();

    await importPlaylist(storage, playlistId);

    expect((await readPlaylist()).kindFailures).toEqual({});
  });

  it.each([
    ['404', 'incomplete'],
    ['503', 'provider-unavailable'],
  ])('with the fault %s, fails the refresh of a library with series as %s', async (fault, code) => {
    await importAccount();
    failAction('get_series', fault);

    await expect(importPlaylist(storage, playlistId)).rejects.toMatchObject({ code });
  });
});

it('names the cause when every list fails', async () => {
  for (const action of ['get_live_streams', 'get_vod_streams', 'get_series'])
    failAction(action, '403');

  expect(await getFailureTitle()).toBe('Provider refused the request (403)');
});

describe('a category list without categories', () => {
  it.each([
    ['[]', 'incomplete'],
    ['null', 'incomplete'],
    ['false', 'incomplete'],
    ['[{"category_id":null}]', 'incomplete'],
    ['{"error":"Busy"}', 'provider-unavailable'],
    ['{"error":{"code":5}}', 'provider-unavailable'],
  ])('as %s, fails a refresh as %s and keeps the catalog', async (body, code) => {
    await importAccount();
    const { catalogGeneration } = await readPlaylist();
    provider.bodiesByAction.set('get_live_categories', body);

    await expect(importPlaylist(storage, playlistId)).rejects.toMatchObject({ code });

    expect(await readPlaylist()).toMatchObject({ catalogGeneration });
  });

  it('fails the refresh of a purged catalog', async () => {
    await importAccount();
    await storage.catalogs.closeDatabase(playlistId);
    await deleteFiles(storage.files, 'catalogs', () => true);
    provider.bodiesByAction.set('get_live_categories', '[]');

    await expect(importPlaylist(storage, playlistId)).rejects.toMatchObject({ code: 'incomplete' });
  });

  it('is accepted from a provider that has never listed any', async () => {
    provider.bodiesByAction.set('get_live_categories', '[]');
    provider.bodiesByAction.set(
      'get_live_streams',
      '[{"stream_id":1,"name":"Vadi"},{"stream_id":2,"name":"Gece","is_adult":1}]'
    );
    await importAccount();

    expect((await importPlaylist(storage, playlistId)).counts.live).toBe(2);
  });
});

it('stores the date that an expired account reports', async () => {
  await importAccount();
  provider.bodiesByAction.set('', '{"user_info":{"status":"Expired","exp_date":"1798761600"}}');

  await expect(importPlaylist(storage, playlistId)).rejects.toMatchObject({ code: 'expired' });

  expect((await readPlaylist()).accountExpiresAt).toBe('2027-01-01T00:00:00.000Z');
});
