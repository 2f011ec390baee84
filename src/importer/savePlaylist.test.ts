import { findPlaylist, updatePlaylist } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { getUserAgent } from '~/iptv/userAgents';

import { getFormValues, savePlaylist, submitPlaylistForm } from './savePlaylist';
import { createTestStorage } from '../../test/testStorage';

const API_FORM = {
  name: 'Home',
  type: 'api',
  serverUrl: 'http://tv.example',
  username: 'deniz',
  password: 'secret',
  m3uUrl: '',
  file: null,
  userAgent: 'Box/1.0',
  epgUrl: 'http://guide.example/tr.xml',
  epgOffsetMinutes: -90,
  catchupOffsetMinutes: 60,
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

it("restores the plus sign that version 1.0 dropped from a link's password", async () => {
  const m3uUrl = 'http://tv.example/get.php?username=ada&password=p+ss';
  const secrets = { loginPassword: 'p ss', m3uUrl, epgUrl: null };
  await storage.secrets.setSecret(`playlist.${playlistId}`, JSON.stringify(secrets));

  expect((await readSecrets()).password).toBe('p+ss');
});

describe('submitting the edit of a playlist with a library', () => {
  const submitEdit = (changes) =>
    submitPlaylistForm(storage, { ...API_FORM, ...changes }, playlistId);

  it.each([{ name: 'Renamed' }, { epgOffsetMinutes: 60 }, { epgUrl: '' }])(
    'saves %j without an import',
    async (changes) => {
      expect(await submitEdit(changes)).toEqual({ playlistId, needsImport: false });
      expect(await readFormValues()).toMatchObject(changes);
    }
  );

  it.each([
    { password: 'mistyped' },
    { userAgent: '' },
    { textEncoding: 'utf-8' },
    { type: 'm3u', m3uUrl: 'http://lists.example/a.m3u' },
  ])('defers %j to the import', async (changes) => {
    expect(await submitEdit(changes)).toMatchObject({ needsImport: true, editedForm: changes });
    expect(await readFormValues()).toEqual(API_FORM);
  });

  it('saves a password at once when the secrets were lost', async () => {
    await storage.secrets.deleteSecret((await readPlaylist()).passwordRef);

    await submitEdit({ password: 'entered' });

    expect((await readSecrets()).password).toBe('entered');
  });
});
