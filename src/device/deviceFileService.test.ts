import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceFileService } from './deviceFileService';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-file-system', () => {
  class Entry {
    static createDownloadTask = jest.fn();
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    create() {}
  }
  return {
    File: Entry,
    Directory: Entry,
    FileMode: {},
    Paths: { cache: { uri: 'cache' }, document: { uri: 'document' } },
  };
});

const destination = { directory: 'downloads', name: 'a' };

function startDownload(downloadAsync, signal = new AbortController().signal) {
  File.createDownloadTask.mockReturnValue({ downloadAsync });
  return deviceFileService.downloadFile({
    url: 'http://tv.example/my list',
    headers: {},
    destination,
    signal,
    onProgress() {},
  });
}

it('starts a foreground download of the encoded URL', async () => {
  await startDownload(async () => {});

  expect(File.createDownloadTask.mock.lastCall).toMatchObject([
    'http://tv.example/my%20list',
    { uri: 'cache/downloads/a' },
    { sessionType: 'foreground' },
  ]);
});

it("reads the status from the native error's text", async () => {
  const download = startDownload(() =>
    Promise.reject(new Error('Unable to download a file: HTTP 403'))
  );

  await expect(download).rejects.toMatchObject({ name: 'HttpStatusError', status: 403 });
});

it('rejects on abort when the native promise never settles', async () => {
  const controller = new AbortController();
  const download = startDownload(() => new Promise(() => controller.abort()), controller.signal);

  await expect(download).rejects.toThrow('signal is aborted');
});

it('closes the file handle when the reader stops early', async () => {
  const handle = { readBytes: async () => Uint8Array.of(1), close: jest.fn() };
  File.prototype.open = () => handle;
  const chunks = deviceFileService.readChunks(destination);

  await chunks.next();
  await chunks.return();

  expect(handle.close).toHaveBeenCalledTimes(1);
});

it.each([
  ['ios', 'cache/catalogs/a.db'],
  ['android', 'document/catalogs/a.db'],
])('excludes catalogs from the %s cloud backup', (platform, expectedUri) => {
  Platform.OS = platform;

  expect(deviceFileService.getFileUri({ directory: 'catalogs', name: 'a.db' })).toBe(expectedUri);
});
