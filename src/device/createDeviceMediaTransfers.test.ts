import { Platform } from 'react-native';

import { discardPlaylistTransfers } from '~/jobs/downloadJobs';
import { appState$ } from '~/store/store-appState';

import { createDeviceMediaTransfers } from './createDeviceMediaTransfers';
import { ONE_CONNECTION_ACCOUNT } from '../../dev/provider/accounts';
import { downloadTasks, Paths } from '../../test/doubles/expoFileSystem';
import { createDownloadFixture, FILM, waitUntil } from '../../test/downloadFixture';
import { listFiles } from '../../test/subscription';
import { provider } from '../../test/testProvider';
import { createDataDirectory } from '../../test/testStorage';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-file-system', () => jest.requireActual('../../test/doubles/expoFileSystem'));

const SAME_SIZE_FILM = Buffer.from(FILM).fill(1, 290_000, 310_000);

function createTransfers(dataDirectory) {
  Paths.document.uri = dataDirectory;
  return createDeviceMediaTransfers();
}

function createFixture(platform, account) {
  Platform.OS = platform;
  return createDownloadFixture({ createTransfers, account });
}

/** Undefined when the transfer started over. */
const getLastRange = () => provider.requests.at(-1).range;

const listPartialFiles = ({ dataDirectory }) =>
  listFiles(dataDirectory).filter((name) => /CFNetworkDownload|\.mp4$/.test(name));

afterEach(() => appState$.set('active'));

describe.each(['android', 'ios'])('on %s', (platform) => {
  it('resumes a paused transfer at its offset', async () => {
    const fixture = await createFixture(platform);
    await fixture.startStalledTransfer();

    await fixture.pauseDownload();
    await fixture.resumeDownload();

    await fixture.expectSavedFile(FILM);
    expect(getLastRange()).toBe('bytes=300000-');
  });

  it('starts over on a server without ranges', async () => {
    const fixture = await createFixture(platform);
    provider.mediaFaults.ignoresRanges = true;
    await fixture.startStalledTransfer();

    await fixture.pauseDownload();
    await fixture.resumeDownload();

    await fixture.expectSavedFile(FILM);
  });

  it.each([
    ['another size', false, Buffer.concat([SAME_SIZE_FILM, Buffer.alloc(8)])],
    ['the same size', false, SAME_SIZE_FILM],
    ['the same size and no validator', true, SAME_SIZE_FILM],
  ])('starts over when the file has changed to one of %s', async (_, omitsValidator, newFile) => {
    const fixture = await createFixture(platform);
    provider.mediaFaults.omitsValidator = omitsValidator;
    await fixture.startStalledTransfer();
    await fixture.pauseDownload();

    provider.mediaFaults.body = newFile;
    await fixture.resumeDownload();

    await fixture.expectSavedFile(newFile);
  });

  it("frees an account's only connection for playback, and resumes afterwards", async () => {
    const fixture = await createFixture(platform, ONE_CONNECTION_ACCOUNT);
    await fixture.startStalledTransfer();

    const reservation = await fixture.jobs.openStream(fixture.playlistId);
    await reservation.ready;
    expect(downloadTasks.at(-1).state).toBe('paused');
    await waitUntil(() => provider.openStreams.length === 0);
    expect(await fixture.readState()).toMatchObject({ name: 'paused', reason: 'playback' });
    reservation.release();
    await fixture.jobs.clock.advanceTime(1000);

    await fixture.expectSavedFile(FILM);
    expect(getLastRange()).toBe('bytes=300000-');
  });

  it('stops a transfer of unknown size when the disk fills, and frees its space', async () => {
    const fixture = await createFixture(platform);
    fixture.storage.files.getDiskSpace = async () => ({
      availableBytes: listPartialFiles(fixture).length > 0 ? 0 : 2 ** 35,
    });
    Object.assign(provider.mediaFaults, {
      ignoresRanges: true,
      omitsLength: true,
      interruption: { type: 'stall', offset: 300_000 },
    });

    await fixture.queueMovie();

    expect((await fixture.waitForOutcome()).failure).toEqual({ code: 'storage-full' });
    expect(listPartialFiles(fixture)).toEqual([]);
  });

  it('frees the partial data of a cancelled download', async () => {
    const fixture = await createFixture(platform);
    await fixture.startStalledTransfer();

    await fixture.deleteDownload();

    expect(listPartialFiles(fixture)).toEqual([]);
  });

  it("frees the partial data of a playlist's paused download", async () => {
    const fixture = await createFixture(platform);
    await fixture.startStalledTransfer();
    await fixture.pauseDownload();

    await discardPlaylistTransfers(fixture.environment, fixture.playlistId);

    expect(listPartialFiles(fixture)).toEqual([]);
  });

  function startTransfer(signal = new AbortController().signal) {
    Platform.OS = platform;
    return createTransfers(createDataDirectory()).transferFile({
      url: `${provider.url}/movie/demo/seyir-demo/1.mp4`,
      headers: {},
      destination: { directory: 'media', name: 'a.mp4' },
      validator: null,
      signal,
      onProgress() {},
    });
  }

  it('stops after an abort that precedes the native start', async () => {
    provider.mediaFaults.interruption = { type: 'stall', offset: 300_000 };
    const controller = new AbortController();

    const transfer = startTransfer(controller.signal);
    controller.abort();

    await expect(transfer).rejects.toThrow('The transfer was paused');
  });

  it("reads the status from the native error's text", async () => {
    provider.faults.push('404');

    await expect(startTransfer()).rejects.toMatchObject({ name: 'HttpStatusError', status: 404 });
  });
});

describe.each([
  ['android', 'resumes', 'bytes=300000-'],
  ['ios', 'starts over', undefined],
])('%s %s', (platform, _, expectedRange) => {
  it('after a kill', async () => {
    const fixture = await createFixture(platform);
    await fixture.startStalledTransfer();

    await fixture.killApp();
    await fixture.launchApp();

    await fixture.expectSavedFile(FILM);
    expect(getLastRange()).toBe(expectedRange);
  });

  it('after a cut', async () => {
    const fixture = await createFixture(platform);
    Object.assign(provider.mediaFaults, {
      body: FILM,
      interruption: { type: 'cut', offset: 300_000 },
    });
    await fixture.queueMovie();
    expect(await fixture.waitForOutcome()).toMatchObject({ failure: { code: 'connection-lost' } });

    delete provider.mediaFaults.interruption;
    await fixture.resumeDownload();

    await fixture.expectSavedFile(FILM);
    expect(getLastRange()).toBe(expectedRange);
  });

  it('after a pause on a server without a validator', async () => {
    const fixture = await createFixture(platform);
    provider.mediaFaults.omitsValidator = true;
    await fixture.startStalledTransfer();

    await fixture.pauseDownload();
    await fixture.resumeDownload();

    await fixture.expectSavedFile(FILM);
    expect(getLastRange()).toBe(expectedRange);
  });
});

it.each([
  [false, 'foreground'],
  [true, 'background'],
])('with allowsMetered=%s, iOS uses a %s session', async (allowsMetered, expectedType) => {
  const fixture = await createFixture('ios');
  fixture.settings.allowsMeteredDownloads = allowsMetered;

  await fixture.startStalledTransfer();

  expect(downloadTasks.at(-1).options.sessionType).toBe(expectedType);
});

it('pauses a foreground session before iOS suspends the app, and resumes on return', async () => {
  const fixture = await createFixture('ios');
  await fixture.startStalledTransfer();

  await fixture.jobs.setAppState('background');
  appState$.set('background');
  await waitUntil(() => downloadTasks.at(-1).state === 'paused');
  await fixture.jobs.setAppState('active');

  await fixture.expectSavedFile(FILM);
  expect(getLastRange()).toBe('bytes=300000-');
});
