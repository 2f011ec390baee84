import { findChannelPreferences, savePictureMode } from '~/db/user/channelPreferences';
import { findCountryChoice } from '~/db/user/countryChoices';
import { insertFollowedName, listFollowedNames } from '~/db/user/followedNames';
import { saveHistoryEntry } from '~/db/user/history';
import { describeItem } from '~/db/user/itemTargets';
import { listNamedLists, saveNamedList } from '~/db/user/namedLists';
import { listPlaylists } from '~/db/user/playlists';
import { channelPreferences } from '~/db/user/schema.channelPreferences';
import { importPlaylist } from '~/importer/importPlaylist';
import { savePlaylist } from '~/importer/savePlaylist';
import { chooseCountries, openCatalog, updateCategories } from '~/parental/categories';

import { DEMO_ACCOUNT } from '../../dev/provider/accounts';
import { DEMO_CHANNELS, demoLibrary } from '../../dev/provider/demoLibrary';
import { createBackupText, dumpUserDatabase, restoreBackupText } from '../../test/backupFixture';
import { openStoredData } from '../../test/dumps/openStoredData';
import {
  addFavoriteByTitle,
  createPlaylistForm,
  createSubscription,
  findByTitle,
  readViewerData,
  VIEWER_DATA,
} from '../../test/subscription';
import { provider } from '../../test/testProvider';
import { addApiPlaylist, createTestStorage } from '../../test/testStorage';
import { addFavoriteVersions, listFavoriteNames } from '../../test/viewerLibrary';

let oldPhone;

beforeEach(async () => {
  oldPhone = await createSubscription('m3u');
});

const findNews = ({ storage, playlistId }) =>
  findByTitle(storage, playlistId, 'live', 'Kuzey News');

async function findCategory({ storage, playlistId }, name) {
  const { categories } = await openCatalog(storage, playlistId);
  return categories.find((category) => category.kind === 'live' && category.name === name);
}

async function changeCategory(phone, name, changes) {
  await updateCategories(
    phone.storage,
    phone.playlistId,
    [(await findCategory(phone, name)).id],
    changes
  );
}

function changeChannels(getChanges) {
  const listChannels = () =>
    DEMO_CHANNELS.map((channel) => ({ ...channel, ...getChanges(channel) }));
  oldPhone.account.library = { ...demoLibrary, listChannels };
}

describe('on a new phone', () => {
  async function moveToNewPhone() {
    const { playlistId, account } = oldPhone;
    const storage = await createTestStorage();
    await restoreBackupText(storage, await createBackupText(oldPhone.storage));
    await savePlaylist(storage, createPlaylistForm('m3u', provider.url, account), playlistId);
    await importPlaylist(storage, playlistId);
    return { storage, playlistId };
  }

  it('restores followed names', async () => {
    await insertFollowedName(oldPhone.storage.userDatabase, oldPhone.playlistId, 'Lodos SK');

    const { storage, playlistId } = await moveToNewPhone();

    expect(await listFollowedNames(storage.userDatabase, playlistId)).toEqual(['Lodos SK']);
  });

  it('restores favorites, history and locks although the provider has renumbered', async () => {
    changeChannels(({ streamId }) => ({ streamId: streamId + 1 }));

    const { storage, playlistId } = await moveToNewPhone();

    expect(await readViewerData(storage, playlistId)).toEqual(VIEWER_DATA);
  });

  it('restores a named list in its order', async () => {
    const list = await saveNamedList(oldPhone.storage.userDatabase, {
      playlistId: oldPhone.playlistId,
      name: 'Evening',
    });
    await addFavoriteVersions(oldPhone, ['Pofuduk Kids', 'Kuzey News'], list.id);

    const phone = await moveToNewPhone();

    const [{ id: listId }] = await listNamedLists(phone.storage.userDatabase, phone.playlistId);
    expect(await listFavoriteNames(phone, { listId })).toEqual(['Pofuduk Kids', 'Kuzey News']);
  });

  it.each([{ id: 'kuzey.tr', name: 'Kuzey' }, 'none'])(
    'restores the guide match %j',
    async (guideChoice) => {
      const { userDatabase } = oldPhone.storage;
      await savePictureMode(userDatabase, oldPhone.playlistId, await findNews(oldPhone), 'fill');
      await userDatabase.update(channelPreferences).set({ guideChoice });

      const phone = await moveToNewPhone();

      expect(
        await findChannelPreferences(
          phone.storage.userDatabase,
          phone.playlistId,
          await findNews(phone)
        )
      ).toMatchObject({ guideChoice, pictureMode: 'fill' });
    }
  );

  it('restores the choice of countries', async () => {
    await chooseCountries(oldPhone.storage, {
      playlistId: oldPhone.playlistId,
      codes: ['TR', null],
    });

    const { storage, playlistId } = await moveToNewPhone();

    expect((await findCountryChoice(storage.userDatabase, playlistId)).codes).toEqual(['TR', null]);
  });

  it('puts a locked category that got another name since the backup up for review', async () => {
    changeChannels(({ group }) => group === 'Kids' && { group: 'Cartoons' });

    expect(await findCategory(await moveToNewPhone(), 'Cartoons')).toMatchObject({
      needsReview: true,
    });
  });

  it('changes nothing when it is restored again before the import', async () => {
    const storage = await createTestStorage();
    const text = await createBackupText(oldPhone.storage);
    await restoreBackupText(storage, text);
    const expectedRows = await dumpUserDatabase(storage);

    await restoreBackupText(storage, text);

    expect(await dumpUserDatabase(storage)).toEqual(expectedRows);
  });

  it('changes nothing when it is restored again after an import has renamed everything', async () => {
    changeChannels(({ streamId, name, group }) => ({
      streamId: streamId + 1,
      name: `${name} FHD`,
      group: `TR| ${group}`,
    }));
    const { storage } = await moveToNewPhone();
    const expectedRows = await dumpUserDatabase(storage);

    await restoreBackupText(storage, await createBackupText(oldPhone.storage));

    expect(await dumpUserDatabase(storage)).toEqual(expectedRows);
  });

  it('changes nothing when a write fails', async () => {
    const storage = await createTestStorage();
    await storage.userDatabase.executeSql(
      "CREATE TRIGGER fail_write BEFORE INSERT ON history BEGIN SELECT RAISE(ABORT, 'full'); END"
    );

    await expect(
      restoreBackupText(storage, await createBackupText(oldPhone.storage))
    ).rejects.toBeDefined();

    expect(await listPlaylists(storage.userDatabase)).toEqual([]);
  });
});

describe('on a phone that has the same account through the API', () => {
  async function addSameAccount() {
    const storage = await createTestStorage();
    return {
      storage,
      playlistId: await addApiPlaylist(storage, provider.url, oldPhone.account, 'Ev'),
    };
  }

  const restoreOnto = async ({ storage }) =>
    restoreBackupText(storage, await createBackupText(oldPhone.storage));

  it('appends the favorites to those of that playlist', async () => {
    const phone = await addSameAccount();
    await addFavoriteByTitle(phone.storage, phone.playlistId, 'live', 'Pofuduk Kids');

    await restoreOnto(phone);

    expect(await readViewerData(phone.storage, phone.playlistId)).toEqual({
      ...VIEWER_DATA,
      favorites: ['Pofuduk Kids', ...VIEWER_DATA.favorites],
    });
  });

  it.each([
    ['2027-01-04T18:00:00.000Z', 'Deep Hush at 300 s'],
    ['2027-01-07T18:00:00.000Z', 'Deep Hush at 900 s'],
  ])('keeps the later position when its own is from %s', async (updatedAt, expectedEntry) => {
    const { storage, playlistId } = await addSameAccount();
    const movie = describeItem(await findByTitle(storage, playlistId, 'movie', 'Deep Hush'));
    await saveHistoryEntry(storage.userDatabase, playlistId, movie, {
      positionSec: 900,
      durationSec: 3600,
      updatedAt,
    });

    await restoreOnto({ storage });

    expect((await readViewerData(storage, playlistId)).history).toContain(expectedEntry);
  });

  it('locks a category that the provider has renamed', async () => {
    changeChannels(({ group }) => ({ group: `TR| ${group}` }));
    const phone = await addSameAccount();

    await restoreOnto(phone);

    expect(await findCategory(phone, 'TR| Kids')).toMatchObject({ locked: true });
  });

  it.each([{ locked: false }, { isAdult: false }])(
    'keeps a lock that the backup has as %j',
    async (changes) => {
      await changeCategory(oldPhone, 'Adult 18+', changes);
      const phone = await addSameAccount();

      await restoreOnto(phone);

      expect(await findCategory(phone, 'Adult 18+')).toMatchObject({ locked: true });
    }
  );
});

it('keeps the address of a playlist that the backup has with another one', async () => {
  const text = await createBackupText(oldPhone.storage);

  await restoreBackupText(oldPhone.storage, text.replace(provider.url, 'http://other.example'));

  expect(await listPlaylists(oldPhone.storage.userDatabase)).toMatchObject([
    { m3uUrl: provider.url },
  ]);
});

it.each([
  { itemType: 'episode', seriesId: null, episodeKey: null, season: null, number: null },
  { itemType: 'live', itemId: '', providerName: '', categoryName: null },
  { itemId: "'); DROP TABLE favorites; --", providerName: '__proto__' },
])('refreshes after a restore of references that were edited to %j', async (changes) => {
  const { storage, playlistId } = oldPhone;
  const backup = JSON.parse(await createBackupText(storage));
  for (const reference of backup.playlists[0].references) Object.assign(reference, changes);
  await restoreBackupText(storage, JSON.stringify(backup));

  await importPlaylist(storage, playlistId);

  expect(await readViewerData(storage, playlistId)).toEqual(VIEWER_DATA);
});

it('adds another account whose name is taken under a numbered name', async () => {
  const storage = await createTestStorage();
  await addApiPlaylist(storage, provider.url, DEMO_ACCOUNT);

  await restoreBackupText(storage, await createBackupText(oldPhone.storage));

  expect((await listPlaylists(storage.userDatabase)).map(({ name }) => name).sort()).toEqual([
    'Home',
    'Home 2',
  ]);
});

it('carries the favorites and history that version 1.0 stored', async () => {
  const oldStorage = await openStoredData();
  const storage = await createTestStorage();

  await restoreBackupText(storage, await createBackupText(oldStorage));

  const [oldRows, rows] = [await dumpUserDatabase(oldStorage), await dumpUserDatabase(storage)];
  expect([rows.favorites.length, rows.history.length]).toEqual([
    oldRows.favorites.length,
    oldRows.history.length,
  ]);
});
