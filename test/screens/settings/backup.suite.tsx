import { screen } from '@testing-library/react-native';
import omit from 'lodash/omit';

import { lockPolicy } from '~/data/lockPolicy';
import { savePlaylist } from '~/importer/savePlaylist';
import { playerStore$ } from '~/store/store-player';
import { settingsStore$ } from '~/store/store-settings';

import { DEMO_ACCOUNT } from '../../../dev/provider/accounts';
import { createBackupText } from '../../backupFixture';
import { enableParentalControls, enterPin } from '../../parentalActions';
import { pickFileInBackground } from '../../pickFileInBackground';
import {
  installApiPlaylist,
  installPlaylist,
  renderApp,
  renderAppWithPlaylist,
} from '../../renderApp';
import { addFavoriteByTitle } from '../../subscription';
import {
  findButton,
  navigateTo,
  pressButton,
  queryButton,
  typeText,
  waitForToast,
} from '../../userActions';

describe('Backup', () => {
  async function backUpOtherPhone(appState, installOtherPlaylist = installApiPlaylist) {
    const { storage, playlistId } = await installOtherPlaylist();
    await addFavoriteByTitle(storage, playlistId, 'live', 'Kuzey News');
    return createBackupText(storage, appState);
  }

  async function openOnNewPhone(text) {
    const services = await renderApp();
    services.documents.offerFile('seyir-backup.json', text);
    await pressButton('Add playlist');
    await pressButton('Open a file');
  }

  it('shares a file with every setting but the lock and a consent', async () => {
    const { services } = await renderAppWithPlaylist({ initialUrl: '/settings' });
    await pressButton('Back up');

    await pressButton('Save or share the file');

    await screen.findByText(/^Last on /, { includeHiddenElements: true });
    const { settings, player } = JSON.parse(services.documents.sharedTexts[0]).preferences;
    expect({ settings, player }).toEqual({
      settings: omit(settingsStore$.peek(), 'parentalEnabled', 'activePlaylistId'),
      player: omit(playerStore$.peek(), 'allowsOtherApps'),
    });
  });

  it.each([
    ['/backup', 'Save or share the file'],
    ['/modals/restore', 'Open a file'],
  ])('opens %s only after the PIN, even during an unlock', async (initialUrl, buttonName) => {
    const { services } = await installPlaylist();
    await enableParentalControls(services);
    lockPolicy.startUnlock();
    await renderApp({ services, initialUrl });
    await findButton('1');
    expect(queryButton(buttonName)).toBeNull();

    await enterPin();

    expect(await findButton(buttonName)).toBeOnTheScreen();
  });

  it('shows its content on a new phone, and opens the library after the password', async () => {
    await openOnNewPhone(await backUpOtherPhone());
    await screen.findByText('1 favorite');

    await typeText('Password', DEMO_ACCOUNT.password);
    await pressButton('Restore this backup');

    expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
  });

  it('asks on Home for a password that was left empty', async () => {
    await openOnNewPhone(await backUpOtherPhone());

    await pressButton('Restore this backup');

    expect(await findButton('Enter details')).toBeOnTheScreen();
  });

  it('checks the link of an M3U playlist', async () => {
    await openOnNewPhone(await backUpOtherPhone({}, installPlaylist));
    await typeText('M3U URL', 'ftp://x');

    await pressButton('Restore this backup');

    expect(await screen.findByText('Start the address with http:// or https://')).toBeOnTheScreen();
  });

  it('asks for a new PIN before it lists a backup with locks', async () => {
    await openOnNewPhone(await backUpOtherPhone({ hasParentalControls: true }));
    await screen.findByText(/^This backup has locked categories/);
    expect(screen.queryByText('Home')).toBeNull();

    await enterPin();
    await enterPin();

    expect(await findButton('Restore this backup')).toBeOnTheScreen();
  });

  it('adds favorites and settings from Settings', async () => {
    const text = await backUpOtherPhone({ preferences: { settings: { palette: 3 } } });
    const { services } = await renderAppWithPlaylist({ initialUrl: '/favorites' });
    await screen.findByText('No favorites yet');
    services.documents.offerFile('seyir-backup.json', text);
    await navigateTo('/settings');
    await pressButton('Restore');
    await pressButton('Open a file');

    await pressButton('Restore this backup');

    await waitForToast('Backup restored');
    await navigateTo('/favorites');
    expect(await findButton(/^Kuzey News/)).toBeOnTheScreen();
    expect(settingsStore$.palette.peek()).toBe(3);
  });

  it("keeps the file through the PIN prompt that follows Android's picker", async () => {
    const { services, storage } = await installPlaylist();
    services.documents.offerFile('seyir-backup.json', await createBackupText(storage));
    await enableParentalControls(services);
    await renderApp({ services, initialUrl: '/modals/restore' });
    await enterPin();
    await pickFileInBackground(services);

    await enterPin();

    expect(await findButton('Restore this backup')).toBeOnTheScreen();
  });

  it('says that a guide address has to be entered again', async () => {
    const { storage, playlistId } = await installPlaylist();
    const urls = { m3uUrl: 'http://tv.example/a.m3u', epgUrl: 'http://tv.example/a.xml' };
    await savePlaylist(storage, { name: 'Home', type: 'm3u', ...urls }, playlistId);

    await openOnNewPhone(await createBackupText(storage));

    expect(await screen.findByText(/^Your guide address is not in the backup/)).toBeOnTheScreen();
  });

  it('names a damaged file', async () => {
    await openOnNewPhone('{"app":"seyir","version":1,"play');

    expect(await screen.findByText('This backup is damaged')).toBeOnTheScreen();
  });
});
