import { observable } from '@legendapp/state';

import { listSnapshots, renewSnapshot, USER_DATABASE_LOCATION } from '~/db/snapshots';
import { findPlaylist, listPlaylists } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { updateCategories } from '~/parental/categories';
import { createLockPolicy } from '~/parental/lockPolicy';
import { PIN_SECRET_KEY } from '~/parental/pin';

import { retainDownloadedFiles } from './downloadedFiles';
import { importPlaylist } from './importPlaylist';
import { openRecoveredStorage } from './recoverStorage';
import { resetUserDatabase, restoreSnapshot } from './replaceUserDatabase';
import { savePlaylist } from './savePlaylist';
import { DEMO_ACCOUNT } from '../../dev/provider/accounts';
import { rewriteFile } from '../../test/storageFaults';
import {
  createPlaylistForm,
  createSubscription,
  findByTitle,
  readViewerData,
  VIEWER_DATA,
} from '../../test/subscription';
import { provider } from '../../test/testProvider';
import { saveApiPlaylist } from '../../test/testStorage';

const PAGE_BYTES = 4096;

let storage;
let playlistId;
let dataDirectory;

beforeEach(async () => {
  ({ storage, playlistId, dataDirectory } = await createSubscription('api'));
  await renewSnapshot(storage);
});

const readLaunchError = () => openRecoveredStorage(storage).catch((error) => error);
const saveSecondPlaylist = () => saveApiPlaylist(storage, provider.url, DEMO_ACCOUNT, 'Travel');

async function corruptUserDatabase(getContent = () => 'Not a database') {
  await storage.userDatabase.close();
  rewriteFile(dataDirectory, 'user/user.db', getContent);
}

async function restoreAfterCorruption() {
  await corruptUserDatabase();
  await restoreSnapshot(storage, (await readLaunchError()).snapshot);
  storage = await openRecoveredStorage(storage);
}

describe('a launch', () => {
  it.each([
    ['has an overwritten header', (bytes) => bytes.fill(0xff, 0, 100)],
    ['has an overwritten last page', (bytes) => bytes.fill(0xff, bytes.length - PAGE_BYTES)],
    ['is truncated', (bytes) => bytes.subarray(0, 3 * PAGE_BYTES)],
    ['has zero bytes', () => ''],
  ])('offers the snapshot when user.db %s', async (_, getContent) => {
    const [snapshot] = await listSnapshots(storage.files);

    await corruptUserDatabase(getContent);

    expect(await readLaunchError()).toMatchObject({ name: 'UserDatabaseCorruptError', snapshot });
  });

  it('keeps the secrets when user.db is missing and a snapshot exists', async () => {
    await storage.files.deleteFile(USER_DATABASE_LOCATION);

    await readLaunchError();

    expect(await storage.secrets.getSecret(`playlist.${playlistId}`)).toContain('Zx9-secret');
  });

  it('skips the file of an interrupted renewal', async () => {
    const [snapshot] = await listSnapshots(storage.files);
    await storage.files.writeText({ directory: 'user', name: 'snapshot-9999999999999-a.db' }, '');

    await corruptUserDatabase();

    expect(await readLaunchError()).toMatchObject({ snapshot });
  });

  it('offers no corrupt snapshot', async () => {
    rewriteFile(dataDirectory, 'user/snapshot', (bytes) => bytes.fill(0xff, PAGE_BYTES));

    await corruptUserDatabase();

    expect(await readLaunchError()).toMatchObject({ snapshot: null });
  });
});

describe('renewSnapshot', () => {
  it('keeps one snapshot', async () => {
    await renewSnapshot(storage);

    expect(await listSnapshots(storage.files)).toHaveLength(1);
  });

  it.each(['Not a database', ''])(
    'keeps the previous snapshot when user.db is %j',
    async (text) => {
      const snapshots = await listSnapshots(storage.files);
      await corruptUserDatabase(() => text);

      await Promise.allSettled([renewSnapshot(storage)]);

      expect(await listSnapshots(storage.files)).toEqual(snapshots);
    }
  );
});

describe('restoreSnapshot', () => {
  it('restores favorites, history and locks', async () => {
    await restoreAfterCorruption();

    expect(await readViewerData(storage, playlistId)).toEqual(VIEWER_DATA);
  });

  it('deletes no downloaded file of a playlist that the snapshot lacks', async () => {
    const name = `${await saveSecondPlaylist()}-1_0.srt`;
    await storage.files.writeText({ directory: 'subtitles', name }, '1\n');

    await restoreAfterCorruption();
    await openRecoveredStorage(storage);

    expect(await storage.files.listFileNames('subtitles')).toEqual([name]);
  });

  it('deletes the secrets of a playlist that the snapshot lacks', async () => {
    const secondId = await saveSecondPlaylist();

    await restoreAfterCorruption();

    expect(await storage.secrets.getSecret(`playlist.${secondId}`)).toBeNull();
  });

  it("does not combine the snapshot's server with another provider's password", async () => {
    const login = { username: 'deniz', password: 'other-secret' };
    await savePlaylist(storage, createPlaylistForm('api', 'http://tv.example', login), playlistId);

    await restoreAfterCorruption();

    const playlist = await findPlaylist(storage.userDatabase, playlistId);
    expect(await readPlaylistSecrets(storage.secrets, playlist)).toBeNull();
  });
});

describe('a lock that the snapshot lacks', () => {
  const lockPolicy = createLockPolicy(observable(true));

  /** Locks the category News, and returns the address of one of its channels. */
  async function lockNews(lockedPlaylistId) {
    const { id, categoryId } = await findByTitle(storage, lockedPlaylistId, 'live', 'Kuzey News');
    await updateCategories(storage, lockedPlaylistId, [categoryId], { locked: true });
    return { playlistId: lockedPlaylistId, itemType: 'live', itemId: id };
  }

  it('still protects its channels after a restore', async () => {
    const channel = await lockNews(playlistId);

    await restoreAfterCorruption();

    expect(await lockPolicy.findProtectingCategory(storage, channel)).toMatchObject({
      name: 'News',
    });
  });

  it("still protects them when the snapshot precedes the playlist's first import", async () => {
    const secondId = await saveSecondPlaylist();
    await renewSnapshot(storage);
    await importPlaylist(storage, secondId);
    const channel = await lockNews(secondId);

    await restoreAfterCorruption();
    await importPlaylist(storage, secondId);

    expect(await lockPolicy.findProtectingCategory(storage, channel)).toMatchObject({
      name: 'News',
    });
  });
});

describe('resetUserDatabase', () => {
  beforeEach(async () => {
    await storage.secrets.setSecret(PIN_SECRET_KEY, 'record');
    await corruptUserDatabase();
    await resetUserDatabase(storage);
    storage = await openRecoveredStorage(storage);
  });

  it('deletes the playlists with their secrets', async () => {
    expect(await listPlaylists(storage.userDatabase)).toEqual([]);
    expect(await storage.secrets.getSecret(`playlist.${playlistId}`)).toBeNull();
  });

  it('deletes the downloaded files that an earlier restore retained', async () => {
    await storage.files.writeText({ directory: 'subtitles', name: 'a-1_0.srt' }, '1\n');
    await retainDownloadedFiles(storage.files);

    await resetUserDatabase(storage);
    await openRecoveredStorage(storage);

    expect(await storage.files.listFileNames('subtitles')).toEqual([]);
  });

  it('keeps the PIN', async () => {
    expect(await storage.secrets.getSecret(PIN_SECRET_KEY)).toBe('record');
  });
});
