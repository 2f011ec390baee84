import { observable } from '@legendapp/state';

import { findPlaylist, updatePlaylist } from '~/db/user/playlists';
import { deletePlaylist } from '~/importer/deletePlaylist';
import { createLockPolicy } from '~/parental/lockPolicy';

import { createImportJob } from './catalogJobs';
import { listDueJobs } from './listDueJobs';
import { DEMO_ACCOUNT } from '../../dev/provider/accounts';
import { createRunnerFixture } from '../../test/jobRunnerFixture';
import { stallNextDownload } from '../../test/stallNextDownload';
import {
  countLibrary,
  createSubscription,
  listFiles,
  pauseNextRead,
  PLAYLIST_TYPES,
  readViewerData,
  VIEWER_DATA,
} from '../../test/subscription';
import { provider } from '../../test/testProvider';
import { createTestStorage, saveApiPlaylist } from '../../test/testStorage';

let storage;
let playlistId;
let fixture;

const getEnvironment = () => ({
  storage,
  getSettings: () => ({ language: 'en', activePlaylistId: playlistId }),
  reportChange: async () => {},
});

/** Starts a runner that runs the due refreshes, as a launch does. */
function launchRunner() {
  fixture = createRunnerFixture();
  fixture.listDueJobs.mockImplementation(async (conditions) =>
    (await listDueJobs(getEnvironment(), conditions)).filter(
      ({ name }) => name === 'importPlaylist'
    )
  );
  void fixture.runner.checkDueJobs();
}

async function stopRunner() {
  await fixture.stopRunner();
  await fixture.runner.runWithoutJobs(playlistId, async () => {});
}

const readPlaylist = () => findPlaylist(storage.userDatabase, playlistId);

async function runImport() {
  return fixture.runner.startJob(createImportJob(getEnvironment(), await readPlaylist()));
}

function waitForRefresh(isExpectedState) {
  return new Promise((resolve) => {
    const checkState = () =>
      isExpectedState(fixture.runner.getJobState(`refresh:${playlistId}`) ?? {}) && resolve();
    fixture.runner.subscribe(checkState);
    checkState();
  });
}

const waitForOutcome = (outcome) => waitForRefresh(({ status }) => status === outcome);
const countRequests = (action) =>
  provider.requests.filter(({ url }) => url.endsWith(action)).length;

afterEach(stopRunner);

describe("an API playlist's first import", () => {
  const FULL_COUNTS = { live: 13, movie: 12, series: 6 };

  beforeEach(async () => {
    storage = await createTestStorage();
    playlistId = await saveApiPlaylist(storage, provider.url, DEMO_ACCOUNT);
    launchRunner();
  });

  it('succeeds with the channels before the movies arrive', async () => {
    stallNextDownload(storage.files, 'get_vod_streams');

    expect(await runImport()).toBe('succeeded');

    expect(await countLibrary(storage, playlistId)).toMatchObject({ live: 13, movie: 0 });
  });

  it('is followed by the movies and series on a metered connection', async () => {
    await fixture.setNetwork({ isMetered: true });

    await runImport();
    await waitForOutcome('succeeded');

    expect(await countLibrary(storage, playlistId)).toMatchObject(FULL_COUNTS);
  });

  it('locks no movie or series category as new', async () => {
    await runImport();
    await waitForOutcome('succeeded');

    const scope = await createLockPolicy(observable(true)).openScope(storage, playlistId);

    expect(scope.unreviewedCategoryIds).toEqual([]);
  });

  it('imports everything at once when the provider has no channels', async () => {
    provider.bodiesByAction.set('get_live_streams', '[]');

    await runImport();

    expect(await readPlaylist()).toMatchObject({ hasChannelsOnly: false, itemCount: 18 });
  });

  it('continues after playback without repeating a finished list', async () => {
    const download = stallNextDownload(storage.files, 'get_series');
    await runImport();
    await download.started;
    const reservation = await fixture.openStream(playlistId);
    await waitForRefresh(({ waitReason }) => waitReason === 'playback');

    reservation.release();
    await fixture.clock.advanceTime(1000);
    await waitForOutcome('succeeded');

    expect(await countLibrary(storage, playlistId)).toMatchObject(FULL_COUNTS);
    expect(countRequests('get_vod_streams')).toBe(1);
  });

  it('is completed after a restart', async () => {
    const download = stallNextDownload(storage.files, 'get_series');
    await runImport();
    await download.started;
    await stopRunner();

    launchRunner();
    await waitForOutcome('succeeded');

    expect(await countLibrary(storage, playlistId)).toMatchObject(FULL_COUNTS);
  });

  it('is completed a minute after a failure', async () => {
    const download = stallNextDownload(storage.files, 'get_live_streams', { skipCount: 1 });
    await runImport();
    await download.fail();
    await waitForOutcome('failed');

    await fixture.advanceMinutes(1);
    await waitForOutcome('succeeded');

    expect(await countLibrary(storage, playlistId)).toMatchObject(FULL_COUNTS);
  });
});

it('keeps favorites, history and locks through a channels-only catalog', async () => {
  ({ storage, playlistId } = await createSubscription('api'));
  await updatePlaylist(storage.userDatabase, playlistId, { catalogGeneration: null });
  await storage.catalogs.closeDatabase(playlistId);
  launchRunner();

  await runImport();
  await waitForOutcome('succeeded');

  expect(await readViewerData(storage, playlistId)).toEqual(VIEWER_DATA);
});

describe.each(PLAYLIST_TYPES)('an %s refresh', (type) => {
  let dataDirectory;

  beforeEach(async () => {
    ({ storage, playlistId, dataDirectory } = await createSubscription(type));
    launchRunner();
  });

  it('records no failure of a download while the app was suspended', async () => {
    const download = stallNextDownload(storage.files);
    const outcome = runImport();
    await download.started;
    await fixture.setAppState('background');
    await download.fail();
    await waitForRefresh(({ waitReason }) => waitReason === 'background');
    expect((await readPlaylist()).lastError).toBeNull();

    await fixture.setAppState('active');

    expect(await outcome).toBe('succeeded');
  });

  it('leaves one catalog after it replaces a running refresh', async () => {
    const download = stallNextDownload(storage.files);
    const olderOutcome = runImport();
    await download.started;

    expect(await Promise.all([olderOutcome, runImport()])).toEqual(['cancelled', 'succeeded']);
    expect(await storage.files.listFileNames('catalogs')).toHaveLength(1);
  });

  it('leaves no file when its playlist is deleted', async () => {
    const pause = pauseNextRead(storage.files);
    void runImport();
    await pause.paused;

    const deletion = fixture.runner.runWithoutJobs(playlistId, () =>
      deletePlaylist(storage, playlistId)
    );
    pause.resume();
    await deletion;

    expect(listFiles(dataDirectory)).toEqual(['user/user.db']);
  });
});
