import { gzipSync } from 'node:zlib';

import { deletePlaylist } from './deletePlaylist';
import { importPlaylist } from './importPlaylist';
import { getPlaylistFileLocation, openFile } from './openedFiles';
import { recoverStorage } from './recoverStorage';
import { savePlaylist } from './savePlaylist';
import { createExternalFile } from '../../test/fakes/createFakeDocuments';
import { listFilesContaining } from '../../test/subscription';
import { createDataDirectory, createTestStorage, purgeCatalog } from '../../test/testStorage';
import { addFavoriteVersions, listFavoriteNames, listVersions } from '../../test/viewerLibrary';

let dataDirectory;
let storage;

beforeEach(async () => {
  dataDirectory = createDataDirectory();
  storage = await createTestStorage(dataDirectory);
});

const formatChannels = (...names) =>
  names
    .map((name, index) => `#EXTINF:-1,${name}\nhttp://tv.example/deniz/Zx9k2/${index + 1}.ts\n`)
    .join('');

const openContent = (content, name = 'list.m3u') =>
  openFile(storage.files, createExternalFile(dataDirectory, name, content));

describe('opening a file', () => {
  it.each([
    ['with a byte order mark', `\ufeff#EXTM3U\r${formatChannels('News')}`],
    ['in UTF-16', Buffer.from(`\ufeff${formatChannels('News')}`, 'utf16le')],
    ['in gzip', gzipSync(formatChannels('News'))],
  ])('recognizes a playlist %s', async (_, content) => {
    expect((await openContent(content)).type).toBe('playlist');
  });

  it.each([
    ['', 'not-playlist'],
    ['%PDF-1.7', 'not-playlist'],
    ['<html>\nhttp://tv.example\n</html>', 'not-playlist'],
    ['#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\n1.ts', 'single-stream'],
  ])('refuses %j as %s, and keeps no copy', async (content, code) => {
    await expect(openContent(content)).rejects.toMatchObject({ code });

    expect(await storage.files.listFileNames('downloads')).toEqual([]);
  });

  it('refuses and releases an oversized file without copying it', async () => {
    const source = {
      ...createExternalFile(dataDirectory, 'a.mkv', ''),
      byteCount: 3e9,
      copyTo: null,
    };

    await expect(openFile(storage.files, source)).rejects.toMatchObject({ code: 'too-large' });

    expect(source.release).toHaveBeenCalled();
  });

  it.each([
    ['Yazl%C4%B1k.m3u8', 'Yazlık'],
    ['primary%3ADownload%2FHome.M3U', 'Home'],
    ['msf%3A1042', ''],
  ])('suggests for the file %s the name %j', async (fileName, expectedName) => {
    expect((await openContent(formatChannels('News'), fileName)).name).toBe(expectedName);
  });
});

describe('a playlist from a file', () => {
  let playlistId;

  const createForm = async (content) => ({
    name: 'Home',
    type: 'file',
    file: (await openContent(content)).file,
  });
  const listNames = async () =>
    (await listVersions({ storage, playlistId })).map(({ providerName }) => providerName);

  beforeEach(async () => {
    playlistId = await savePlaylist(storage, await createForm(formatChannels('News', 'Sport')));
    await importPlaylist(storage, playlistId);
  });

  it('has its password only in the private copy', () => {
    expect(listFilesContaining(dataDirectory, 'Zx9')).toEqual([
      `playlists/${playlistId}-playlist.m3u`,
    ]);
  });

  it("keeps a second provider's password out of the files that are backed up", async () => {
    const otherEntry = '#EXTINF:-1,\nhttp://other.example/live/ada/Qw7m3/9.ts\n';
    await importPlaylist(storage, playlistId, {
      editedForm: await createForm(formatChannels('News', 'Sport') + otherEntry),
    });

    await addFavoriteVersions({ storage, playlistId }, await listNames());

    const names = listFilesContaining(dataDirectory, 'Qw7m3');
    expect(names.filter((name) => !/^(?:playlists|catalogs)\//.test(name))).toEqual([]);
  });

  it('is imported again from the private copy after a purge and a launch', async () => {
    await purgeCatalog(storage, playlistId);
    await recoverStorage(storage);

    await importPlaylist(storage, playlistId);

    expect(await listNames()).toEqual(['News', 'Sport']);
  });

  it('keeps a favorite that the newer file renumbers', async () => {
    await addFavoriteVersions({ storage, playlistId }, ['News']);

    await importPlaylist(storage, playlistId, {
      editedForm: await createForm(formatChannels('Kids', 'Sport', 'News HD')),
    });

    expect(await listFavoriteNames({ storage, playlistId })).toEqual(['News HD']);
  });

  it('keeps its private copy when the newer file fails', async () => {
    const editedForm = await createForm('#EXTM3U\n');
    await expect(importPlaylist(storage, playlistId, { editedForm })).rejects.toMatchObject({
      code: 'empty-playlist',
    });

    await importPlaylist(storage, playlistId);

    expect(await listNames()).toEqual(['News', 'Sport']);
  });

  it('fails as file-missing without its private copy', async () => {
    await storage.files.deleteFile(getPlaylistFileLocation(playlistId));

    await expect(importPlaylist(storage, playlistId)).rejects.toMatchObject({
      code: 'file-missing',
    });
  });

  it.each([
    ['it is deleted', () => deletePlaylist(storage, playlistId)],
    [
      'it becomes a link',
      () =>
        savePlaylist(
          storage,
          { name: 'Home', type: 'm3u', m3uUrl: 'http://tv.example/a' },
          playlistId
        ),
    ],
  ])('loses its private copy when %s', async (_, changePlaylist) => {
    await changePlaylist();

    expect(await storage.files.listFileNames('playlists')).toEqual([]);
  });
});
