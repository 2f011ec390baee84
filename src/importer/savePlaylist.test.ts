import { findPlaylist, updatePlaylist } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { getUserAgent } from '~/iptv/userAgents';

import { getFormValues, savePlaylist, switchToProviderApi } from './savePlaylist';
import { createTestStorage } from '../../test/testStorage';

const API_FORM = {
  name: 'Home',
  type: 'api',
  serverUrl: 'http://tv.example',
  username: 'deniz',
  password: 'secret',
  m3uUrl: '',
  userAgent: 'Box/1.0',
  epgUrl: 'http://guide.example/tr.xml',
  epgOffsetMinutes: -90,
  textEncoding: 'windows-1254',
};
const OTHER_PROVIDER_FORM = { ...API_FORM, serverUrl: 'http://other.example', password: 'other' };

let storage;
let playlistId;

beforeEach(async () => {
  storage = await createTestStorage();
  playlistId = await savePlaylist(storage, API_FORM);
  await updatePlaylist(storage.userDatabase, playlistId, {
    catalogGeneration: 'first',
    workingUserAgent: 'Accepted/1.0',
    accountExpiresAt: '2028-01-01T00:00:00.000Z',
  });
});

const readPlaylist = () => findPlaylist(storage.userDatabase, playlistId);
const readSecrets = async () => readPlaylistSecrets(storage.secrets, await readPlaylist());
const readFormValues = async () => getFormValues(await readPlaylist(), await readSecrets());

it('reads back every field of a saved form', async () => {
  expect(await readFormValues()).toEqual(API_FORM);
});

it('keeps the working user-agent when an edit leaves the custom one unchanged', async () => {
  await savePlaylist(storage, { ...API_FORM, name: 'Renamed' }, playlistId);

  expect(getUserAgent(await readPlaylist())).toBe('Accepted/1.0');
});

it('uses a changed custom user-agent instead of the working one', async () => {
  await savePlaylist(storage, { ...API_FORM, userAgent: 'Box/2.0' }, playlistId);

  expect(getUserAgent(await readPlaylist())).toBe('Box/2.0');
});

it.each([
  [{ name: 'Renamed' }, '2028-01-01T00:00:00.000Z'],
  [{ username: 'ada' }, null],
])('after the edit %j, has accountExpiresAt=%s', async (changes, expected) => {
  await savePlaylist(storage, { ...API_FORM, ...changes }, playlistId);

  expect((await readPlaylist()).accountExpiresAt).toBe(expected);
});

it("drops the previous provider's server clock", async () => {
  const clock = { serverTimeZone: 'Asia/Tokyo', serverUtcOffsetMinutes: 540 };
  await updatePlaylist(storage.userDatabase, playlistId, clock);

  await savePlaylist(storage, OTHER_PROVIDER_FORM, playlistId);

  expect(await readPlaylist()).toMatchObject({
    serverTimeZone: null,
    serverUtcOffsetMinutes: null,
  });
});

it('restores the secrets when the row cannot be written', async () => {
  await savePlaylist(storage, { ...API_FORM, name: 'Taken' });

  await expect(
    savePlaylist(storage, { ...API_FORM, name: 'Taken', password: 'changed' }, playlistId)
  ).rejects.toThrow();

  expect(await readFormValues()).toEqual(API_FORM);
});

describe("the password for the catalog's URLs", () => {
  it('changes at once when the account is the same', async () => {
    await savePlaylist(storage, { ...API_FORM, password: 'changed' }, playlistId);

    expect((await readSecrets()).password).toBe('changed');
  });

  it("stays the previous provider's across edits that import nothing", async () => {
    await savePlaylist(storage, { ...OTHER_PROVIDER_FORM, password: 'mistyped' }, playlistId);
    await savePlaylist(storage, OTHER_PROVIDER_FORM, playlistId);

    expect((await readSecrets()).password).toBe('secret');
  });

  it("is not the new provider's when the previous secrets were lost", async () => {
    await storage.secrets.deleteSecret((await readPlaylist()).passwordRef);

    await savePlaylist(storage, OTHER_PROVIDER_FORM, playlistId);

    expect((await readSecrets()).password).toBeNull();
  });

  it("becomes the new provider's when a new catalog is active", async () => {
    await savePlaylist(storage, OTHER_PROVIDER_FORM, playlistId);

    await updatePlaylist(storage.userDatabase, playlistId, { catalogGeneration: 'second' });

    expect((await readSecrets()).password).toBe('other');
  });
});

it('switches a get.php link to the API and keeps its login, link and settings', async () => {
  const m3uUrl = 'http://tv.example/get.php?username=ada&password=p%26ss';
  await savePlaylist(storage, { ...API_FORM, type: 'm3u', m3uUrl }, playlistId);

  await switchToProviderApi(storage, playlistId, 'http://tv.example');

  expect(await readFormValues()).toEqual({
    ...API_FORM,
    m3uUrl,
    username: 'ada',
    password: 'p&ss',
  });
});
