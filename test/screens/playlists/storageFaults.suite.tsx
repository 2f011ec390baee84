import { screen, waitFor } from '@testing-library/react-native';

import { listSnapshots, renewSnapshot, USER_DATABASE_LOCATION } from '~/db/snapshots';
import { openUserFile } from '~/db/storage';
import { listPlaylists } from '~/db/user/playlists';
import { knownCategories } from '~/db/user/schema.categories';
import { updateCategories } from '~/parental/categories';

import { createTestServices } from '../../createTestServices';
import { submitM3uForm } from '../../editorActions';
import { formatPlaylist } from '../../formatPlaylist';
import { installLockedPlaylist } from '../../lockedLibrary';
import { installPlaylist, renderApp } from '../../renderApp';
import { createFullDiskServices } from '../../storageFaults';
import { serveBody } from '../../testProvider';
import { addM3uPlaylist, createDataDirectory, createTestStorage } from '../../testStorage';
import { findButton, pressButton, queryButton } from '../../userActions';

const ENTRIES = [{ name: 'Kuzey News', group: 'News' }];

const servePlaylist = () => serveBody(formatPlaylist(ENTRIES));

async function renderWithCorruptDatabase(services) {
  await services.files.writeText(USER_DATABASE_LOCATION, 'Not a database');
  await renderApp({ services });
  await screen.findByText('Your data is damaged');
}

function expectSnapshotRows(services, readRows, expectedRows) {
  return waitFor(async () => {
    const [{ location }] = await listSnapshots(services.files);
    expect(await readRows(await openUserFile(services, location))).toMatchObject(expectedRows);
  });
}

describe('the snapshot of user.db', () => {
  it('is written at launch', async () => {
    const services = await renderApp();

    await expectSnapshotRows(services, listPlaylists, []);
  });

  it('is renewed after a playlist is added', async () => {
    const services = await renderApp();

    await submitM3uForm(servePlaylist());

    await expectSnapshotRows(services, listPlaylists, [{ name: 'Home', status: 'ready' }]);
  });

  it('is renewed after a lock changes', async () => {
    const { services, storage, playlistId } = await installPlaylist(servePlaylist());
    services.connectivity.setState({ isConnected: false });
    await renderApp({ services });
    await findButton(/^Kuzey News/);

    await updateCategories(storage, playlistId, ['live;News'], { locked: true });

    const listCategories = (database) => database.select().from(knownCategories);
    await expectSnapshotRows(services, listCategories, [{ name: 'News', locked: true }]);
  });
});

describe('a corrupt user.db', () => {
  it('is replaced by the snapshot, after a note on what is lost', async () => {
    const { services } = await installPlaylist(servePlaylist());
    await renewSnapshot(services);
    await renderWithCorruptDatabase(services);
    expect(screen.getByText(/changes made since then are lost/)).toBeOnTheScreen();

    await pressButton('Restore the copy');

    expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
  });

  it('is restored with every category locked while parental controls are on', async () => {
    const { services } = await installLockedPlaylist(ENTRIES);
    await renewSnapshot(services);
    await renderWithCorruptDatabase(services);

    await pressButton('Restore the copy');

    expect(await screen.findByText('1 category is locked for review')).toBeOnTheScreen();
    expect(queryButton(/^Kuzey News/)).toBeNull();
  });

  it('displays a failed restore', async () => {
    const { services } = await installPlaylist(servePlaylist());
    await renewSnapshot(services);
    await renderWithCorruptDatabase(services);
    jest.spyOn(services.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Restore the copy');

    expect(await screen.findByText(/^The copy could not be restored/)).toBeOnTheScreen();
  });

  it('is erased after a confirmation when no snapshot exists', async () => {
    const services = createTestServices();
    await renderWithCorruptDatabase(services);

    await pressButton('Erase and start over');

    expect(await screen.findByText('Welcome to Seyir')).toBeOnTheScreen();
    expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });
});

describe('a zero-byte catalog', () => {
  it('is imported again', async () => {
    const { services } = await installPlaylist(servePlaylist());
    const [name] = await services.files.listFileNames('catalogs');
    await services.files.writeText({ directory: 'catalogs', name }, '');

    await renderApp({ services });

    expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  it('is named as the cause of a failed refresh', async () => {
    const dataDirectory = createDataDirectory();
    const storage = await createTestStorage(dataDirectory);
    await addM3uPlaylist(storage, servePlaylist());
    const services = { ...createTestServices(), ...createFullDiskServices(storage, dataDirectory) };
    await renderApp({ services, initialUrl: '/playlists' });

    await pressButton(/^Refresh/);

    expect(await screen.findByText('Your device is out of space')).toBeOnTheScreen();
  });
});
