import { findPlaylist } from '~/db/user/playlists';
import { savePlaylist } from '~/importer/savePlaylist';
import { ALTERNATE_USER_AGENT } from '~/iptv/userAgents';

import { diagnoseAccount, openXtreamClient } from './xtreamAccount';
import { DEMO_ACCOUNT, EXPIRED_ACCOUNT, ONE_CONNECTION_ACCOUNT } from '../../dev/provider/accounts';
import { getPlaylistUrl, getStreamUrl } from '../../dev/provider/urls';
import { provider } from '../../test/testProvider';
import { createTestStorage, saveApiPlaylist } from '../../test/testStorage';

let storage;

beforeEach(async () => {
  storage = await createTestStorage();
});

async function diagnoseLogin(account) {
  return diagnoseAccount(storage, await saveApiPlaylist(storage, provider.url, account));
}

async function diagnoseLink(m3uUrl) {
  return diagnoseAccount(storage, await savePlaylist(storage, { name: 'A', type: 'm3u', m3uUrl }));
}

it('diagnoses an expired account', async () => {
  expect(await diagnoseLogin(EXPIRED_ACCOUNT)).toBe('expired');
});

it('diagnoses a banned account', async () => {
  provider.bodiesByAction.set('', '{"user_info":{"auth":1,"status":"Banned"}}');

  expect(await diagnoseLogin(DEMO_ACCOUNT)).toBe('banned');
});

it('diagnoses a password that the provider rejects', async () => {
  expect(await diagnoseLogin({ ...DEMO_ACCOUNT, password: 'outdated' })).toBe('rejected');
});

it('diagnoses a rejected password from the status of the sign-in', async () => {
  provider.faults.push('512', '512');

  expect(await diagnoseLogin(DEMO_ACCOUNT)).toBe('rejected');
});

it('diagnoses the account of a get.php link', async () => {
  expect(await diagnoseLink(getPlaylistUrl(provider.url, EXPIRED_ACCOUNT))).toBe('expired');
});

it('diagnoses a one-connection account as in use while another device streams', async () => {
  const stream = await fetch(
    getStreamUrl(provider.url, { ...ONE_CONNECTION_ACCOUNT, liveExtension: 'ts' }, 'live', 101)
  );

  const problem = await diagnoseLogin(ONE_CONNECTION_ACCOUNT);
  await stream.body.cancel();

  expect(problem).toBe('in-use');
});

it('finds no problem in an idle one-connection account', async () => {
  expect(await diagnoseLogin(ONE_CONNECTION_ACCOUNT)).toBeNull();
});

it('finds no problem when the provider is unreachable', async () => {
  await provider.close();

  expect(await diagnoseLogin(EXPIRED_ACCOUNT)).toBeNull();
});

it.each(['/list.m3u', '/get.php?token=a', '/list.m3u?username=a&password=b'])(
  'sends no request to diagnose %s, which has no API login',
  async (urlPath) => {
    await diagnoseLink(provider.url + urlPath);

    expect(provider.requests).toEqual([]);
  }
);

it('stores the alternate user-agent when the provider accepts only that one', async () => {
  const playlistId = await saveApiPlaylist(storage, provider.url, DEMO_ACCOUNT);
  const client = await openXtreamClient(storage, playlistId);
  provider.faults.push('403');

  await client.getMovieDetails('201');

  const playlist = await findPlaylist(storage.userDatabase, playlistId);
  expect(playlist.workingUserAgent).toBe(ALTERNATE_USER_AGENT);
});
