import { openDatabase } from '~/db/database';
import { listSnapshots, renewSnapshot, USER_DATABASE_LOCATION } from '~/db/snapshots';
import { findCatalogDatabase, findEpgDatabase } from '~/db/storage';
import { listPlaylists, updatePlaylist } from '~/db/user/playlists';

import { deleteFiles } from './deleteFiles';
import { deletePlaylist } from './deletePlaylist';
import { importEpg } from './epg/importEpg';
import { importPlaylist } from './importPlaylist';
import { openRecoveredStorage } from './recoverStorage';
import { createNodeStorageServices } from '../../dev/node/createNodeStorageServices';
import userMigrations from '../../drizzle/user/migrations';
import { createFullDiskServices, rewriteFile } from '../../test/storageFaults';
import {
  createSubscription,
  listFiles,
  readViewerData,
  VIEWER_DATA,
} from '../../test/subscription';
import { createDataDirectory } from '../../test/testStorage';

let storage;
let playlistId;
let dataDirectory;

beforeEach(async () => {
  ({ storage, playlistId, dataDirectory } = await createSubscription('api'));
});

const readPlaylistSecret = () => storage.secrets.getSecret(`playlist.${playlistId}`);

describe.each([
  ['has zero bytes', () => ''],
  ['is truncated', (bytes) => bytes.subarray(0, 8192)],
  ['is not a database', () => 'Not a database'],
])('a file that %s', (_, getContent) => {
  it('counts as a missing catalog', async () => {
    rewriteFile(dataDirectory, 'catalogs/catalog', getContent);

    expect(await findCatalogDatabase(await openRecoveredStorage(storage), playlistId)).toBeNull();
  });

  it('counts as a missing guide', async () => {
    await importEpg(storage, playlistId);
    rewriteFile(dataDirectory, 'catalogs/epg', getContent);

    expect(await findEpgDatabase(await openRecoveredStorage(storage), playlistId)).toBeNull();
  });
});

describe('on a full disk', () => {
  const launchOnFullDisk = () =>
    openRecoveredStorage(createFullDiskServices(storage, dataDirectory));

  it('launches after an interrupted import', async () => {
    await updatePlaylist(storage.userDatabase, playlistId, { status: 'loading' });

    expect(await readViewerData(await launchOnFullDisk(), playlistId)).toEqual(VIEWER_DATA);
  });

  it('deletes the guides to apply a pending migration', async () => {
    const directory = createDataDirectory();
    const services = createNodeStorageServices(directory);
    const { m0000 } = userMigrations.migrations;
    await openDatabase(services.sql, USER_DATABASE_LOCATION, { migrations: { m0000 } });
    await services.files.writeText({ directory: 'catalogs', name: 'epg-1.db' }, 'x'.repeat(1e6));

    const { userDatabase } = await openRecoveredStorage(
      createFullDiskServices(services, directory)
    );

    expect(await listPlaylists(userDatabase)).toEqual([]);
  });

  it('keeps the snapshot that it cannot renew', async () => {
    await renewSnapshot(storage);
    const snapshots = await listSnapshots(storage.files);

    await expect(renewSnapshot(await launchOnFullDisk())).rejects.toThrow('disk is full');

    expect(await listSnapshots(storage.files)).toEqual(snapshots);
  });

  it('fails a refresh with storage-full', async () => {
    await expect(importPlaylist(await launchOnFullDisk(), playlistId)).rejects.toMatchObject({
      code: 'storage-full',
    });
  });

  it("deletes a playlist's row, files and secrets", async () => {
    await deletePlaylist(await launchOnFullDisk(), playlistId);

    expect(await listPlaylists(storage.userDatabase)).toEqual([]);
    expect(listFiles(dataDirectory)).toEqual(['user/user.db']);
    expect(await readPlaylistSecret()).toBeNull();
  });

  it("deletes a playlist without a catalog in the snapshot's space", async () => {
    await deleteFiles(storage.files, 'catalogs', () => true);
    await renewSnapshot(storage);

    await deletePlaylist(await launchOnFullDisk(), playlistId);

    expect(await listPlaylists(storage.userDatabase)).toEqual([]);
  });

  it('keeps the secrets of a playlist whose row it cannot delete', async () => {
    await deleteFiles(storage.files, 'catalogs', () => true);

    await expect(deletePlaylist(await launchOnFullDisk(), playlistId)).rejects.toThrow();

    expect(await readPlaylistSecret()).toContain('Zx9-secret');
  });
});

describe('secrets', () => {
  it('are deleted at launch after a deletion that secure storage refused', async () => {
    jest.spyOn(storage.secrets, 'deleteSecret').mockRejectedValueOnce(new Error('errSecIO'));
    await deletePlaylist(storage, playlistId);

    await openRecoveredStorage(storage);

    expect(await readPlaylistSecret()).toBeNull();
  });

  it('are deleted although a file cannot be', async () => {
    jest.spyOn(storage.files, 'deleteFile').mockRejectedValue(new Error('EIO'));

    await deletePlaylist(storage, playlistId);

    expect(await readPlaylistSecret()).toBeNull();
  });

  it.each([
    ['playlist.never-inserted', null],
    ['parental.pin', 'value'],
    ['subtitle-account', 'value'],
  ])('with key=%s read %s after a launch', async (key, expected) => {
    await storage.secrets.setSecret(key, 'value');

    await openRecoveredStorage(storage);

    expect(await storage.secrets.getSecret(key)).toBe(expected);
  });
});
