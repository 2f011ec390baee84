import { EMPTY_COUNTS } from '~/db/catalog/counts';
import { listFavoriteItemPage } from '~/db/user/favoriteItems';
import { findPlaylist, updatePlaylist } from '~/db/user/playlists';

import { cleanStoredLogins } from './cleanStoredLogins';
import { importPlaylist } from './importPlaylist';
import { savePlaylist } from './savePlaylist';
import { openStoredData } from '../../test/dumps/openStoredData';
import { formatPlaylist } from '../../test/formatPlaylist';
import { listFilesContaining } from '../../test/subscription';
import { serveBody } from '../../test/testProvider';
import {
  createDataDirectory,
  createTestStorage,
  openScope,
  saveApiPlaylist,
} from '../../test/testStorage';
import { listFavorites } from '../../test/viewerLibrary';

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
  ['http://tv.example:8080/Username:denizPassword:zx9secret', 'http://tv.example:8080'],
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

describe('a favorite of version 1.0 whose name is a URL with a login', () => {
  const url = 'HTTP://tv.example/ada/unknown/9.ts?token=a/b';

  beforeEach(async () => {
    storage = await openStoredData({
      user: `INSERT INTO favorites VALUES (9, 'home', 'live', 'live;News;${url}', '2027-01-08', NULL);`,
      catalog: `INSERT INTO items (id, keeps_repeats, kind, category_position, title, search_text, stream_url)
        VALUES ('live;News;${url}', 1, 'live', 1, '${url}', '', '${url}');`,
    });
    await cleanStoredLogins(storage);
  });

  it('loses the login', async () => {
    const rows = await storage.userDatabase.executeSql('SELECT * FROM item_references');

    expect(JSON.stringify(rows)).not.toContain('unknown');
  });

  it('stays listed under its file name', async () => {
    const page = await listFavoriteItemPage(
      await openScope(storage, 'home'),
      { userDatabase: storage.userDatabase, playlistId: 'home', kind: 'live' },
      null
    );

    expect(page.items[0].item).toMatchObject({ id: 'live;News;9.ts', name: '9.ts' });
  });
});

describe('a favorite of version 1.0 among names that are URLs', () => {
  const URLS = ['a/index.m3u8', 'b/index.m3u8', 'c/9.ts'].map(
    (path) => `http://tv.example/${path}`
  );
  const CATALOG = URLS.map(
    (
      url
    ) => `INSERT INTO items (id, keeps_repeats, kind, category_position, title, search_text, stream_url)
      VALUES ('live;News;${url}', 1, 'live', 1, '${url}', '', '${url}');`
  ).join('');

  async function openWithFavorite(url, catalog) {
    const user = `DELETE FROM favorites;
      INSERT INTO favorites VALUES (9, 'home', 'live', 'live;News;${url}', '2027-01-08', NULL);`;
    storage = await openStoredData({ user, catalog });
    await cleanStoredLogins(storage);
  }

  async function refreshPlaylist() {
    const m3uUrl = serveBody(
      formatPlaylist(URLS.map((url) => ({ name: url, url, group: 'News' })))
    );
    await savePlaylist(storage, { name: 'Home', type: 'm3u', m3uUrl }, 'home');
    await importPlaylist(storage, 'home', { acceptedCounts: EMPTY_COUNTS });
  }

  const listFavoriteUrls = async () =>
    (await listFavorites({ storage, playlistId: 'home' })).map(({ item }) => item.streamUrl);

  it('stays the same stream when another has its file name', async () => {
    await openWithFavorite(URLS[1], CATALOG);

    expect(await listFavoriteUrls()).toEqual(['http://tv.example/b/index.m3u8']);
  });

  it('stays that stream after a refresh', async () => {
    await openWithFavorite(URLS[1], CATALOG);

    await refreshPlaylist();

    expect(await listFavoriteUrls()).toEqual(['http://tv.example/b/index.m3u8']);
  });

  it.each([
    ['returns with a unique file name', URLS[2], ['http://tv.example/c/9.ts']],
    ['stays unlisted with an ambiguous one', URLS[1], []],
  ])('after a purge, %s', async (_title, url, expectedUrls) => {
    await openWithFavorite(url, null);

    await refreshPlaylist();

    expect(await listFavoriteUrls()).toEqual(expectedUrls);
  });
});
