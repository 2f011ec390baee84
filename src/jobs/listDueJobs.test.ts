import { updatePlaylist } from '~/db/user/playlists';
import { deleteFiles } from '~/importer/deleteFiles';
import { importEpg } from '~/importer/epg/importEpg';
import { importPlaylist } from '~/importer/importPlaylist';
import { savePlaylist } from '~/importer/savePlaylist';

import { listDueJobs } from './listDueJobs';
import { DEMO_ACCOUNT, ONE_CONNECTION_ACCOUNT } from '../../dev/provider/accounts';
import { getDemoPlaylistUrl, provider, serveBody } from '../../test/testProvider';
import {
  addApiPlaylist,
  addM3uPlaylist,
  createTestStorage,
  saveApiPlaylist,
} from '../../test/testStorage';

let storage;

beforeEach(async () => {
  storage = await createTestStorage();
});

async function findDueJob(name, { hours = 0, activePlaylistId = null } = {}) {
  const environment = {
    storage,
    getSettings: () => ({ language: 'en', activePlaylistId }),
    listDeviceCountries: () => [],
  };
  const jobs = await listDueJobs(environment, {
    nowMs: Date.now() + hours * 3_600_000,
    isMetered: false,
  });
  return jobs.find((job) => job.name === name) ?? null;
}

const purgeFiles = (prefix) =>
  deleteFiles(storage.files, 'catalogs', (name) => name.startsWith(prefix));

describe('a refresh', () => {
  it.each([
    { hours: 23, isDue: false },
    { hours: 25, isDue: true },
    { hours: -25, isDue: true },
  ])('has isDue=$isDue after $hours hours', async ({ hours, isDue }) => {
    await addM3uPlaylist(storage, getDemoPlaylistUrl());

    expect((await findDueJob('importPlaylist', { hours })) !== null).toBe(isDue);
  });

  it('of a stale catalog needs an unmetered connection', async () => {
    await addM3uPlaylist(storage, getDemoPlaylistUrl());

    expect(await findDueJob('importPlaylist', { hours: 25 })).toMatchObject({
      allowsMetered: false,
    });
  });

  it.each([
    { code: 'timeout', allowsMetered: true },
    { code: 'text-encoding', allowsMetered: false },
    { code: 'storage-full', allowsMetered: false },
  ])(
    'for missing movies has allowsMetered=$allowsMetered after $code',
    async ({ code, allowsMetered }) => {
      const playlistId = await addApiPlaylist(storage, provider.url, DEMO_ACCOUNT);
      await updatePlaylist(storage.userDatabase, playlistId, {
        hasChannelsOnly: true,
        lastError: { code },
      });

      expect(await findDueJob('importPlaylist')).toMatchObject({ allowsMetered });
    }
  );

  it('of a purged catalog is due on any connection', async () => {
    await addApiPlaylist(storage, provider.url, DEMO_ACCOUNT);
    await purgeFiles('catalog');

    expect(await findDueJob('importPlaylist')).toMatchObject({ allowsMetered: true });
  });

  describe('of a playlist from a file', () => {
    beforeEach(async () => {
      const file = { location: { directory: 'downloads', name: 'a' }, credentials: null };
      await storage.files.writeText(file.location, '#EXTINF:-1,News\nhttp://tv.example/1.ts\n');
      await importPlaylist(
        storage,
        await savePlaylist(storage, { name: 'Home', type: 'file', file })
      );
    });

    it('is not due daily', async () => {
      expect(await findDueJob('importPlaylist', { hours: 25 })).toBeNull();
    });

    it('is due after a purge, and takes no connection', async () => {
      await purgeFiles('catalog');

      expect(await findDueJob('importPlaylist')).toMatchObject({ usesProviderConnection: false });
    });
  });

  it('of a channels-only catalog is due on any connection, also when it is inactive', async () => {
    const activePlaylistId = await addM3uPlaylist(storage, getDemoPlaylistUrl());
    const id = await saveApiPlaylist(storage, provider.url, DEMO_ACCOUNT, 'Travel');
    await importPlaylist(storage, id, { channelsOnly: true });

    expect(await findDueJob('importPlaylist', { activePlaylistId })).toMatchObject({
      playlist: { id },
      allowsMetered: true,
    });
  });

  it.each([
    { failure: { code: 'provider-unavailable', httpStatus: 503 }, isDue: true },
    { failure: { code: 'provider-unavailable' }, isDue: false },
    { failure: { code: 'refused', httpStatus: 404 }, isDue: false },
  ])('has isDue=$isDue after the movies failed with $failure', async ({ failure, isDue }) => {
    const playlistId = await addApiPlaylist(storage, provider.url, DEMO_ACCOUNT);
    await updatePlaylist(storage.userDatabase, playlistId, { kindFailures: { movie: failure } });

    expect((await findDueJob('importPlaylist')) !== null).toBe(isDue);
  });

  it('is not due for an inactive playlist', async () => {
    const staleId = await addM3uPlaylist(storage, getDemoPlaylistUrl());
    await updatePlaylist(storage.userDatabase, staleId, {
      lastRefreshedAt: '2020-01-01T00:00:00Z',
    });
    const activePlaylistId = await addM3uPlaylist(storage, getDemoPlaylistUrl(), 'Travel');

    expect(await findDueJob('importPlaylist', { activePlaylistId })).toBeNull();
  });

  it('is not due for a playlist that was never imported', async () => {
    await saveApiPlaylist(storage, provider.url, DEMO_ACCOUNT);

    expect(await findDueJob('importPlaylist')).toBeNull();
  });

  it("has the account's connection limit", async () => {
    await addApiPlaylist(storage, provider.url, ONE_CONNECTION_ACCOUNT);

    expect((await findDueJob('importPlaylist', { hours: 25 })).playlist.maxConnectionCount).toBe(1);
  });
});

describe('a guide import', () => {
  it.each([
    { hours: 11, isDue: false },
    { hours: 13, isDue: true },
  ])('has isDue=$isDue after $hours hours', async ({ hours, isDue }) => {
    const playlistId = await addM3uPlaylist(storage, getDemoPlaylistUrl());
    await importEpg(storage, playlistId);

    expect((await findDueJob('importEpg', { hours })) !== null).toBe(isDue);
  });

  it.each([
    { guideUrl: 'http://127.0.0.1/guide.xml', usesProviderConnection: true },
    { guideUrl: 'http://second.example/xmltv.php', usesProviderConnection: true },
    { guideUrl: 'http://guides.example/tr.xml', usesProviderConnection: false },
  ])(
    'from $guideUrl has usesProviderConnection=$usesProviderConnection',
    async ({ guideUrl, usesProviderConnection }) => {
      const body = `#EXTM3U url-tvg="${guideUrl}"\n#EXTINF:-1,Kuzey\nhttp://tv.example/1.ts\n`;
      await addM3uPlaylist(storage, serveBody(body));

      expect(await findDueJob('importEpg')).toMatchObject({ usesProviderConnection });
    }
  );
});
