import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { findItemsByTitle } from '~/db/catalog/itemPages';
import { listPlaylistDownloads, requeueDownload } from '~/db/user/downloads';
import { describeItem } from '~/db/user/itemTargets';
import { getVideoLocation, recoverDownloads } from '~/downloads/mediaFiles';
import { queueDownloads } from '~/downloads/queueDownloads';
import { deleteDownload, getDownloadJobKey, pauseDownload } from '~/jobs/downloadJobs';
import { getDownloadState } from '~/jobs/downloadState';
import { listDueJobs } from '~/jobs/listDueJobs';

import { createRunnerFixture } from './jobRunnerFixture';
import { provider } from './testProvider';
import { addApiPlaylist, createDataDirectory, createTestStorage, openScope } from './testStorage';
import { createNodeMediaTransfers } from '../dev/node/createNodeMediaTransfers';
import { DEMO_ACCOUNT } from '../dev/provider/accounts';

export const readMedia = (name) => readFileSync(path.join(__dirname, '../dev/media', name));
export const FILM = readMedia('film.mp4');

const POLL_INTERVAL_MS = 5;
const WAIT_TIMEOUT_MS = 10_000;
const UNMETERED = { isConnected: true, isMetered: false, allowsMetered: false };
const stopFunctions = [];

afterEach(() => Promise.all(stopFunctions.splice(0).map((stop) => stop())));

export async function waitUntil(isConditionMet) {
  const endMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (Date.now() > endMs) throw new Error(`Timed out waiting for ${isConditionMet}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Imports `account`, and runs its downloads. An action without an index is for the first download. */
export async function createDownloadFixture({
  createTransfers = createNodeMediaTransfers,
  account = DEMO_ACCOUNT,
} = {}) {
  const dataDirectory = createDataDirectory();
  const storage = await createTestStorage(dataDirectory);
  const playlistId = await addApiPlaylist(storage, provider.url, account);
  const settings = { language: 'en', activePlaylistId: playlistId, allowsMeteredDownloads: false };
  const environment = {
    storage,
    getSettings: () => settings,
    listDeviceCountries: () => [],
    reportChange: async () => {},
  };
  storage.files.getDiskSpace = async () => ({ availableBytes: 2 ** 35, totalBytes: 2 ** 36 });

  const listDownloads = () => listPlaylistDownloads(storage.userDatabase, playlistId);
  const readDownload = async (index = 0) => (await listDownloads())[index];

  async function stopApp() {
    await fixture.jobs.stopRunner();
    await fixture.jobs.runner.runWithoutJobs(playlistId, async () => {});
  }

  const fixture = {
    dataDirectory,
    storage,
    playlistId,
    settings,
    environment,
    listDownloads,
    readDownload,
    stopApp,
    async launchApp() {
      await recoverDownloads(storage);
      environment.mediaTransfers = createTransfers(dataDirectory);
      fixture.jobs = createRunnerFixture();
      fixture.jobs.listDueJobs.mockImplementation(async (conditions) =>
        (await listDueJobs(environment, conditions)).filter(({ name }) => name === 'runDownload')
      );
      await fixture.jobs.runner.checkDueJobs();
    },
    /** Closes the connections, and lets no cleanup write to user.db. */
    async killApp() {
      await storage.userDatabase.run('PRAGMA query_only = true');
      await stopApp();
      await storage.userDatabase.run('PRAGMA query_only = false');
    },
    async queueMovie(title = 'The Last Harbor Light') {
      const [movie] = await findItemsByTitle(await openScope(storage, playlistId), 'movie', title);
      await queueDownloads(storage, playlistId, [describeItem(movie)]);
      await fixture.jobs.runner.checkDueJobs();
    },
    async readState(index = 0) {
      const download = await readDownload(index);
      return getDownloadState(
        download,
        fixture.jobs.runner.getJobState(
          getDownloadJobKey(download, settings.allowsMeteredDownloads)
        ),
        UNMETERED
      );
    },
    /** Resolves to the state when it is saved or failed. */
    async waitForOutcome(index = 0) {
      await waitUntil(async () =>
        ['saved', 'failed'].includes((await fixture.readState(index)).name)
      );
      return fixture.readState(index);
    },
    /** Resolves when a transfer has received `offset` bytes and stalls. Later requests do not stall. */
    async startStalledTransfer(offset = 300_000) {
      provider.mediaFaults.interruption = { type: 'stall', offset };
      await fixture.queueMovie();
      await waitUntil(async () => (await fixture.readState()).receivedBytes === offset);
      delete provider.mediaFaults.interruption;
      provider.mediaFaults.body ??= FILM;
    },
    pauseDownload: async () =>
      pauseDownload(environment, fixture.jobs.runner, (await readDownload()).id),
    deleteDownload: async () =>
      deleteDownload(environment, fixture.jobs.runner, (await readDownload()).id),
    async resumeDownload() {
      await requeueDownload(storage.userDatabase, (await readDownload()).id);
      await fixture.jobs.runner.checkDueJobs();
    },
    async expectSavedFile(expectedContent) {
      expect(await fixture.waitForOutcome()).toMatchObject({ name: 'saved' });
      const { directory, name } = getVideoLocation(await readDownload());
      expect(readFileSync(path.join(dataDirectory, directory, name)).equals(expectedContent)).toBe(
        true
      );
    },
    listVideoNames: async () =>
      (await storage.files.listFileNames('media')).filter((name) => !name.endsWith('.jpg')),
  };
  await fixture.launchApp();
  stopFunctions.push(stopApp);
  return fixture;
}
