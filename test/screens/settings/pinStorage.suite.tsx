import { screen } from '@testing-library/react-native';

import { lockPolicy } from '~/data/lockPolicy';
import { listPlaylists } from '~/db/user/playlists';
import { deleteAllSecrets } from '~/db/user/secretIndex';
import { deleteFiles } from '~/importer/deleteFiles';
import { PIN_SECRET_KEY } from '~/parental/pin';
import { settingsStore$ } from '~/store/store-settings';

import { CHANNELS, renderScreen } from './lockActions';
import { createTestServices } from '../../createTestServices';
import { installLockedLibrary, installLockedPlaylist } from '../../lockedLibrary';
import { enterPin } from '../../parentalActions';
import { renderApp } from '../../renderApp';
import { findButton, navigateTo, pressButton, typeText, waitForToast } from '../../userActions';

const rejectSecretAccess = () => Promise.reject(new Error('Keychain is unavailable'));

describe('lock rule 5: secure storage fails closed', () => {
  it.each([
    ['fails', rejectSecretAccess],
    ['finds nothing while credentials exist', async () => null],
  ])('stays locked when reading the PIN record %s', async (_, readPin) => {
    const { services } = await installLockedPlaylist(CHANNELS);
    const { getSecret } = services.secrets;
    services.secrets.getSecret = (key) => (key === PIN_SECRET_KEY ? readPin() : getSecret(key));

    await renderApp({ services, initialUrl: '/parental-controls' });

    expect(await screen.findByText('Your PIN could not be read')).toBeOnTheScreen();
    expect(lockPolicy.isLockActive()).toBe(true);
  });

  it('after a restore, asks for a new PIN and the credentials, and keeps favorites and history', async () => {
    const { services, playlistUrl } = await installLockedLibrary();
    await deleteAllSecrets(services.secrets);
    await deleteFiles(services.files, 'catalogs', () => true);
    await renderApp({ services, initialUrl: '/favorites' });

    await screen.findByText('Choose a new PIN');
    await enterPin('1397');
    await enterPin('1397');
    await pressButton('Enter details');
    await enterPin('1397');
    await typeText('M3U URL', playlistUrl);
    await pressButton('Save');
    await findButton(/^Harbor TV/);

    await navigateTo('/favorites');
    expect(await findButton('Remove Harbor TV from Favorites')).toBeOnTheScreen();
    await navigateTo('/history');
    expect(await screen.findByText('Harbor Film')).toBeOnTheScreen();
  });
});

describe('lock rule 6: Forgot PIN', () => {
  it('erases all playlists, credentials and the PIN', async () => {
    const { services, storage, playlistId } = await renderScreen('/parental-controls');

    await pressButton('Forgot PIN?');

    expect(await screen.findByText('Welcome to Seyir')).toBeOnTheScreen();
    expect(await listPlaylists(storage.userDatabase)).toEqual([]);
    expect(await services.secrets.getSecret(`playlist.${playlistId}`)).toBeNull();
    expect(await services.secrets.getSecret(PIN_SECRET_KEY)).toBeNull();
    expect(settingsStore$.parentalEnabled.peek()).toBe(false);
  });

  it('erases nothing without a confirmation', async () => {
    const { services, storage } = await renderScreen('/parental-controls');
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Forgot PIN?');

    expect(await listPlaylists(storage.userDatabase)).toHaveLength(1);
  });

  it('keeps the lock when the credentials cannot be erased', async () => {
    const { services } = await renderScreen('/parental-controls');
    services.secrets.deleteSecret = rejectSecretAccess;

    await pressButton('Forgot PIN?');

    await waitForToast('Could not delete. Try again.');
    expect(lockPolicy.isLockActive()).toBe(true);
  });
});

it('lock rule 7: a first launch clears the secrets of an earlier installation', async () => {
  const services = createTestServices();
  await services.secrets.setSecret(PIN_SECRET_KEY, 'stale');

  await renderApp({ services });

  await screen.findByText('Welcome to Seyir');
  expect(await services.secrets.getSecret(PIN_SECRET_KEY)).toBeNull();
});
