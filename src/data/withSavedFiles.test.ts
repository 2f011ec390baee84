import { observable } from '@legendapp/state';

import { listPlaylistDownloads } from '~/db/user/downloads';
import { describeItem } from '~/db/user/itemTargets';
import { upsertSubtitleFile } from '~/db/user/subtitleFiles';
import { getDownloadType, getPlaybackId } from '~/downloads/downloadItem';
import { listDownloads } from '~/downloads/listDownloads';
import { importPlaylist } from '~/importer/importPlaylist';
import { openCatalog, updateCategories } from '~/parental/categories';
import { createLockPolicy } from '~/parental/lockPolicy';
import { findAppliedSubtitle, getSubtitleLocation } from '~/subtitles/savedFiles';

import { createPlaybackLibrary } from './createPlaybackLibrary';
import { withSavedFiles } from './withSavedFiles';
import { createNodeMediaTransfers } from '../../dev/node/createNodeMediaTransfers';
import { DEMO_ACCOUNT } from '../../dev/provider/accounts';
import { createFakeConnectivity } from '../../test/fakes/createFakeConnectivity';
import { formatPlaylist } from '../../test/formatPlaylist';
import { saveDownloads, saveEpisodes, saveMovie } from '../../test/saveDownloads';
import { provider, serveBody } from '../../test/testProvider';
import {
  addApiPlaylist,
  addM3uPlaylist,
  createDataDirectory,
  createTestStorage,
  purgeCatalog,
} from '../../test/testStorage';
import { listVersions } from '../../test/viewerLibrary';

const LOCAL_STREAMS = [{ isLocal: true, source: { uri: expect.stringMatching(/^file:.*\.mp4$/) } }];
const OTHER_ENTRIES = [
  ['Other Film', 'Drama', 'movie', 90],
  ['Other Horror Film', 'Horror', 'movie', 91],
  ['Other Show S01E01', 'Drama', 'series', 92],
];
const ENTRIES = [
  ['Harbor Film (2024) TR Dublaj', 'Drama;Horror', 'movie', 1],
  ['Harbor Film (2024) 4K', 'Drama', 'movie', 2],
  ['Harbor Show S01E01', 'Drama', 'series', 3],
  ['Harbor Show S01E02', 'Drama', 'series', 4],
  ['Harbor Show S01E03', 'Drama', 'series', 5],
];

let installation;
let connectivity;
let isLockEnabled$;
let lockPolicy;
let library;

function servePlaylist(entries) {
  const body = formatPlaylist(
    [...entries, ...OTHER_ENTRIES].map(([name, group, kind, id]) => ({
      name,
      group,
      url: `${provider.url}/${kind}/demo/seyir-demo/${id}.mp4`,
      durationSec: 90,
      attributes: `tvg-logo="${serveBody('poster', '/poster.jpg')}"`,
    }))
  );
  return serveBody(body, '/list.m3u');
}

async function installLibrary(
  addPlaylist = (storage) => addM3uPlaylist(storage, servePlaylist(ENTRIES))
) {
  const dataDirectory = createDataDirectory();
  const storage = await createTestStorage(dataDirectory);
  const services = { mediaTransfers: createNodeMediaTransfers(dataDirectory) };
  installation = { storage, services, playlistId: await addPlaylist(storage) };
  connectivity = createFakeConnectivity();
  connectivity.setState({ isConnected: false });
  isLockEnabled$ = observable(false);
  lockPolicy = createLockPolicy(isLockEnabled$);
  const dependencies = {
    storage,
    lockPolicy,
    connectivity,
    platform: 'ios',
    getDefaultEngine: () => 'native',
    getMergesVersions: () => true,
    onHistoryChange() {},
  };
  library = withSavedFiles(createPlaybackLibrary(dependencies), dependencies);
}

/** Returns the request that the Downloads screen makes for the first download. */
async function createRequest() {
  const { storage, playlistId } = installation;
  const [download] = await listPlaylistDownloads(storage.userDatabase, playlistId);
  return { playlistId, itemType: getDownloadType(download), itemId: getPlaybackId(download) };
}

const readItem = async (changes) =>
  library.readItem({ ...(await createRequest()), ...changes }, null);

async function lockCategory(expectedName) {
  const { storage, playlistId } = installation;
  const { categories } = await openCatalog(storage, playlistId);
  const ids = categories.filter(({ name }) => name === expectedName).map(({ id }) => id);
  await updateCategories(storage, playlistId, ids, { locked: true });
  isLockEnabled$.set(true);
}

async function removeTitles({ storage, playlistId }) {
  servePlaylist(
    ENTRIES.map(([name, group, kind, id]) => [name.replace('Harbor', 'Summit'), group, kind, id])
  );
  await importPlaylist(storage, playlistId);
  expect((await createRequest()).itemId).toMatch(/^unlisted-/);
}

describe.each([
  ['with the catalog', async () => {}],
  ['after the provider has removed the title', removeTitles],
  ['after a purge of the catalog', ({ storage, playlistId }) => purgeCatalog(storage, playlistId)],
])('offline, %s', (_, changeLibrary) => {
  beforeEach(() => installLibrary());

  it('plays a movie from its file, with its saved poster', async () => {
    await saveMovie(installation, 'Harbor Film');

    await changeLibrary(installation);

    expect(await readItem()).toMatchObject({
      movie: {
        title: 'Harbor Film',
        year: 2024,
        posterUrl: expect.stringMatching(/^file:.*\.jpg$/),
      },
      streams: LOCAL_STREAMS,
    });
  });

  it('resumes at the positions that were saved before and afterwards', async () => {
    await saveMovie(installation, 'Harbor Film');
    await library.saveHistory(await readItem(), { positionSec: 300, durationSec: 960 });
    await changeLibrary(installation);

    const item = await readItem();
    await library.saveHistory(item, { positionSec: 400, durationSec: 960 });

    expect([item.startPositionSec, (await readItem()).startPositionSec]).toEqual([300, 400]);
  });

  it('keeps the applied subtitle file', async () => {
    const { storage, playlistId } = installation;
    await saveMovie(installation, 'Harbor Film');
    const [{ referenceId }] = await listPlaylistDownloads(storage.userDatabase, playlistId);
    const file = {
      referenceId,
      fileId: 7,
      releaseName: '',
      baseName: 'a',
      offsetMs: 0,
      isApplied: true,
    };
    await storage.files.writeText(getSubtitleLocation(file), '1');
    await upsertSubtitleFile(storage.userDatabase, file);

    await changeLibrary(installation);

    expect(await findAppliedSubtitle(storage, await createRequest())).toMatchObject({ fileId: 7 });
  });

  it('advances to the next saved episode, and ends after the last', async () => {
    await saveEpisodes(installation, 'Harbor Show', [1, 2]);
    await changeLibrary(installation);

    const { nextEpisode } = await readItem();

    expect(await readItem({ itemId: nextEpisode.id })).toMatchObject({
      episode: { number: 2 },
      nextEpisode: null,
      streams: LOCAL_STREAMS,
    });
  });

  it.each([
    ['its own category', 'Drama'],
    ['another category that lists its stream', 'Horror'],
  ])('neither lists nor plays a file under the lock of %s', async (_, categoryName) => {
    const { storage, playlistId } = installation;
    await saveMovie(installation, 'Harbor Film');
    await lockCategory(categoryName);

    await changeLibrary(installation);

    expect(await listDownloads({ storage, lockPolicy, isLockActive: true }, playlistId)).toEqual(
      []
    );
    expect(await readItem()).toBeNull();
    expect(await library.findProtectingCategory(await createRequest())).toMatchObject({
      name: categoryName,
    });
  });

  it('plays a locked episode after an unlock', async () => {
    await saveEpisodes(installation, 'Harbor Show', [1]);
    await lockCategory('Drama');
    await changeLibrary(installation);
    expect(await readItem()).toBeNull();

    lockPolicy.startUnlock();

    expect(await readItem()).toMatchObject({ streams: LOCAL_STREAMS });
  });

  it('plays an open episode while another category is locked', async () => {
    await saveEpisodes(installation, 'Harbor Show', [1]);
    await lockCategory('Horror');

    await changeLibrary(installation);

    expect(await readItem()).toMatchObject({ streams: LOCAL_STREAMS });
  });
});

describe('after a refresh has dropped the episodes of an API series', () => {
  beforeEach(async () => {
    await installLibrary((storage) => addApiPlaylist(storage, provider.url, DEMO_ACCOUNT));
    await saveEpisodes(installation, 'Harbor Crossing', [1]);
    await importPlaylist(installation.storage, installation.playlistId);
  });

  it('plays the episode offline', async () => {
    expect(await readItem()).toMatchObject({
      episode: { title: 'Last Departure' },
      streams: LOCAL_STREAMS,
    });
  });

  it('advances online to an episode that is not saved', async () => {
    connectivity.setState({ isConnected: true });

    expect(await readItem()).toMatchObject({ nextEpisode: { number: 2 }, streams: LOCAL_STREAMS });
  });
});

it.each([
  ['streams it online', true, false],
  ['plays the saved one offline', false, true],
])('for another version than the saved one, %s', async (_, isConnected, expectedIsLocal) => {
  await installLibrary();
  const versions = await listVersions(installation);
  const findVersion = (label) => versions.find(({ providerName }) => providerName.endsWith(label));
  await saveDownloads(installation, [describeItem(findVersion('4K'))]);

  connectivity.setState({ isConnected });

  expect(await readItem({ itemId: findVersion('Dublaj').id })).toMatchObject({
    streams: [{ isLocal: expectedIsLocal }],
  });
});
