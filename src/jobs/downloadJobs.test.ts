import { deleteDownloadRow } from '~/db/user/downloads';
import { deleteUnreferencedFiles, getVideoLocation, readMediaUsage } from '~/downloads/mediaFiles';
import { deletePlaylist } from '~/importer/deletePlaylist';
import { retainDownloadedFiles } from '~/importer/downloadedFiles';
import { recoverStorage } from '~/importer/recoverStorage';

import { DEMO_ACCOUNT, ONE_CONNECTION_ACCOUNT } from '../../dev/provider/accounts';
import { createDownloadFixture, FILM, readMedia, waitUntil } from '../../test/downloadFixture';
import { listFilesContaining } from '../../test/subscription';
import { provider } from '../../test/testProvider';

const RESERVED_BYTES = 200 * 1024 ** 2;
const REFUSAL_CLIP = readMedia('live/0.mpegts');
const UNDECLARED_SIZE = { ignoresRanges: true, omitsLength: true };

async function createSavedFixture() {
  const fixture = await createDownloadFixture();
  await fixture.queueMovie();
  await fixture.expectSavedFile(FILM);
  return fixture;
}

describe('the queue', () => {
  it('runs one transfer at a time', async () => {
    const fixture = await createDownloadFixture();
    await fixture.startStalledTransfer();

    await fixture.queueMovie('Orbit of Ash');

    expect(await fixture.readState(1)).toMatchObject({ name: 'queued', reason: 'queue' });
  });

  it('starts the next transfer when one is paused', async () => {
    const fixture = await createDownloadFixture();
    await fixture.startStalledTransfer();
    await fixture.queueMovie('Orbit of Ash');

    await fixture.pauseDownload();

    expect(await fixture.waitForOutcome(1)).toMatchObject({ name: 'saved' });
  });

  it('queues a movie once', async () => {
    const fixture = await createSavedFixture();

    await fixture.queueMovie();

    expect(await fixture.listDownloads()).toMatchObject([{ status: 'saved' }]);
  });

  it('stops a transfer on a metered connection, until the viewer allows it', async () => {
    const fixture = await createDownloadFixture();
    await fixture.startStalledTransfer();

    await fixture.jobs.setNetwork({ isMetered: true });
    await waitUntil(async () => (await fixture.readState()).name === 'queued');
    fixture.settings.allowsMeteredDownloads = true;
    await fixture.jobs.runner.checkDueJobs();

    await fixture.expectSavedFile(FILM);
  });

  it('resumes when the network returns', async () => {
    const fixture = await createDownloadFixture();
    await fixture.startStalledTransfer();

    await fixture.jobs.setNetwork({ isConnected: false });
    await fixture.jobs.setNetwork({ isConnected: true });

    await fixture.expectSavedFile(FILM);
  });

  it('continues during playback on an account with a spare connection', async () => {
    const account = { ...DEMO_ACCOUNT, username: 'double', maxConnectionCount: 2 };
    provider.accounts.push(account);
    const fixture = await createDownloadFixture({ account });
    await fixture.startStalledTransfer();

    await (
      await fixture.jobs.openStream(fixture.playlistId)
    ).ready;

    expect(await fixture.readState()).toMatchObject({ name: 'active' });
  });

  it('retries by itself after another device has held the only connection', async () => {
    const fixture = await createDownloadFixture({ account: ONE_CONNECTION_ACCOUNT });
    provider.openStreams.push({ username: 'single', fileName: 'other.ts' });
    await fixture.queueMovie();
    expect(await fixture.waitForOutcome()).toMatchObject({
      failure: { code: 'provider-unavailable' },
    });

    provider.openStreams.pop();
    await fixture.jobs.advanceMinutes(1);
    await waitUntil(async () => (await fixture.readDownload()).failure === null);

    await fixture.expectSavedFile(FILM);
  });

  it('stops retrying after the second temporary failure', async () => {
    const fixture = await createDownloadFixture();
    provider.faults.push('503', '503');
    await fixture.queueMovie();
    await fixture.waitForOutcome();

    await fixture.jobs.advanceMinutes(1);
    await waitUntil(async () => (await fixture.readDownload()).status !== 'queued');

    expect(await fixture.readDownload()).toMatchObject({ status: 'failed' });
  });

  it('completes on a server that cuts every response', async () => {
    const fixture = await createDownloadFixture();
    provider.mediaFaults.maxResponseBytes = 400_000;

    await fixture.queueMovie();

    await fixture.expectSavedFile(FILM);
  });

  it('repeats a refused request with the alternate user-agent', async () => {
    const fixture = await createDownloadFixture();
    provider.faults.push('403');

    await fixture.queueMovie();

    await fixture.expectSavedFile(FILM);
  });
});

describe('verification', () => {
  it.each([
    ['an error page', 'not-video', { body: Buffer.from('<html>Access denied</html>') }],
    ['an empty body', 'not-video', { body: Buffer.alloc(0), ignoresRanges: true }],
    ['HLS under a file name', 'stream-only', { body: Buffer.from('#EXTM3U\n#EXT-X-VERSION:3\n') }],
    ['a refusal clip', 'refusal-clip', { body: REFUSAL_CLIP }],
    [
      'a refusal clip of undeclared size',
      'unverifiable',
      { body: REFUSAL_CLIP, ...UNDECLARED_SIZE },
    ],
    ['a file that is truncated on the server', 'incomplete', { body: FILM.subarray(0, 500_000) }],
    [
      'a cut body of undeclared size',
      'incomplete',
      { ...UNDECLARED_SIZE, interruption: { type: 'end', offset: 500_000 } },
    ],
  ])('does not keep %s', async (_, expectedCode, mediaFaults) => {
    const fixture = await createDownloadFixture();
    Object.assign(provider.mediaFaults, mediaFaults);

    await fixture.queueMovie();

    expect(await fixture.waitForOutcome()).toMatchObject({ failure: { code: expectedCode } });
    expect(await fixture.listVideoNames()).toEqual([]);
  });

  it('saves a complete body of undeclared size', async () => {
    const fixture = await createDownloadFixture();
    Object.assign(provider.mediaFaults, UNDECLARED_SIZE);

    await fixture.queueMovie();

    await fixture.expectSavedFile(FILM);
  });

  it('keeps the partial file when a resume gets a refusal clip', async () => {
    const fixture = await createDownloadFixture();
    await fixture.startStalledTransfer();
    await fixture.pauseDownload();

    provider.mediaFaults.body = REFUSAL_CLIP;
    await fixture.resumeDownload();

    expect(await fixture.waitForOutcome()).toMatchObject({
      failure: { code: 'refusal-clip' },
      receivedBytes: 300_000,
    });
  });
});

describe('a full disk', () => {
  const setAvailableBytes = ({ storage }, getBytes) => {
    storage.files.getDiskSpace = async () => ({ availableBytes: await getBytes() });
  };

  it('is reported before a transfer of known size', async () => {
    const fixture = await createDownloadFixture();
    setAvailableBytes(fixture, () => RESERVED_BYTES + FILM.length - 1000);

    await fixture.queueMovie();

    expect((await fixture.waitForOutcome()).failure).toEqual({
      code: 'storage-full',
      missingBytes: 1000,
    });
    expect(await fixture.listVideoNames()).toEqual([]);
  });

  it('frees the space of a transfer whose write fails', async () => {
    const fixture = await createDownloadFixture();
    fixture.environment.mediaTransfers.transferFile = async ({ destination }) => {
      await fixture.storage.files.writeText(destination, 'partial');
      throw new Error('write failed: ENOSPC (No space left on device)');
    };

    await fixture.queueMovie();

    expect((await fixture.waitForOutcome()).failure).toEqual({ code: 'storage-full' });
    expect(await fixture.listVideoNames()).toEqual([]);
  });
});

describe('stored files', () => {
  it('stores no stream URL or password', async () => {
    const { dataDirectory } = await createSavedFixture();

    const leakingNames = ['seyir-demo', '/movie/']
      .flatMap((text) => listFilesContaining(dataDirectory, text))
      .filter((name) => !name.startsWith('catalogs'));

    expect(leakingNames).toEqual([]);
  });

  it('deletes a running download with its files', async () => {
    const fixture = await createDownloadFixture();
    await fixture.startStalledTransfer();

    await fixture.deleteDownload();

    expect(await fixture.listDownloads()).toEqual([]);
    expect(await fixture.storage.files.listFileNames('media')).toEqual([]);
  });

  it('deletes them with their playlist', async () => {
    const { storage, playlistId } = await createSavedFixture();

    await deletePlaylist(storage, playlistId);

    expect(await storage.files.listFileNames('media')).toEqual([]);
  });

  it('keeps a saved file at launch', async () => {
    const fixture = await createSavedFixture();

    await fixture.stopApp();
    await recoverStorage(fixture.storage);
    await fixture.launchApp();

    await fixture.expectSavedFile(FILM);
  });

  async function launchWithoutRow(fixture) {
    await fixture.stopApp();
    await deleteDownloadRow(fixture.storage.userDatabase, (await fixture.readDownload()).id);
    await fixture.launchApp();
  }

  it('deletes a file without a row at launch', async () => {
    const fixture = await createSavedFixture();

    await launchWithoutRow(fixture);

    expect(await fixture.storage.files.listFileNames('media')).toEqual([]);
  });

  it('keeps a file whose row a restore has lost, until the viewer deletes it', async () => {
    const fixture = await createSavedFixture();
    await retainDownloadedFiles(fixture.storage.files);

    await launchWithoutRow(fixture);
    expect((await readMediaUsage(fixture.storage)).unreferencedBytes).toBeGreaterThan(FILM.length);
    await deleteUnreferencedFiles(fixture.storage);

    expect(await fixture.storage.files.listFileNames('media')).toEqual([]);
  });

  it('offers Retry for a saved file that is missing at launch', async () => {
    const fixture = await createSavedFixture();

    await fixture.stopApp();
    await fixture.storage.files.deleteFile(getVideoLocation(await fixture.readDownload()));
    await fixture.launchApp();

    expect(await fixture.readState()).toMatchObject({
      name: 'failed',
      failure: { code: 'file-missing' },
    });
  });
});
