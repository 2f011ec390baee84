import { findPlaylist, updatePlaylist } from '~/db/user/playlists';

import { cleanStoredLogins } from './cleanStoredLogins';
import { listFilesContaining } from '../../test/subscription';
import { createDataDirectory, createTestStorage, saveApiPlaylist } from '../../test/testStorage';

const CREDENTIALS = { username: 'deniz', password: 'zx9secret' };

let dataDirectory;
let storage;

beforeEach(async () => {
  dataDirectory = createDataDirectory();
  storage = await createTestStorage(dataDirectory);
});

async function cleanServerUrl(serverUrl, catalogGeneration = null) {
  const playlistId = await saveApiPlaylist(storage, serverUrl, CREDENTIALS);
  await updatePlaylist(storage.userDatabase, playlistId, { catalogGeneration });
  await cleanStoredLogins(storage);
  return (await findPlaylist(storage.userDatabase, playlistId)).serverUrl;
}

it.each([
  ['http://tv.example:8080/deniz/zx9secret', 'http://tv.example:8080'],
  ['http://tv.example:8080Username:denizPassword:zx9secret', 'http://tv.example:8080'],
  ['http://tv.example/Şifre:zx9secret', 'http://tv.example'],
  ['http://tv.exampledenizzx9secret', 'http://tv.example'],
  ['http://tv.example/panel', 'http://tv.example/panel'],
])('cleans the server URL %s to %s', async (serverUrl, expected) => {
  expect(await cleanServerUrl(serverUrl)).toBe(expected);
});

it('keeps a subpath that has served a library, although it equals the username', async () => {
  expect(await cleanServerUrl('http://tv.example/deniz', 'first')).toBe('http://tv.example/deniz');
});

it('leaves no trace of the password in the database file', async () => {
  await cleanServerUrl('http://tv.example/deniz/zx9secret');

  expect(listFilesContaining(dataDirectory, 'zx9secret')).toEqual([]);
});
