import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'burnt';

import { PIN_SECRET_KEY, verifyPin } from '~/db/user/pin';
import { listPlaylists } from '~/db/user/playlists';
import { isUnlocked$ } from '~/store/store-lock';
import { settingsStore$ } from '~/store/store-settings';

import { createTestServices } from '../createTestServices';
import { formatPlaylist } from '../formatPlaylist';
import { enableParentalControls, enterPin } from '../parentalActions';
import { advanceClock, waitForConnection } from '../playerActions';
import { installPlaylist, renderApp, renderAppWithPlaylist } from '../renderApp';
import { serveBody } from '../testProvider';
import {
  findButton,
  navigateTo,
  pressButton,
  queryButton,
  selectOption,
  typeText,
} from '../userActions';

const CHANNELS = [
  { name: 'Kuzey News', group: 'News' },
  { name: 'Ring TV', group: 'DÖVÜŞ SPORLARI' },
  { name: 'Midnight Chess', group: 'XXX' },
];

const servePlaylist = () => serveBody(formatPlaylist(CHANNELS));

function renderSettings() {
  return renderAppWithPlaylist({ playlistUrl: servePlaylist(), initialUrl: '/settings' });
}

async function installLockedPlaylist() {
  const installation = await installPlaylist(servePlaylist());
  await enableParentalControls(installation.services);
  return installation;
}

async function renderPinPrompt() {
  const installation = await installLockedPlaylist();
  await renderApp({ services: installation.services, initialUrl: '/parental-controls' });
  await screen.findByText('Enter your PIN');
  return installation;
}

async function renderParentalControls() {
  const installation = await renderPinPrompt();
  await enterPin();
  return installation;
}

// Testing Library's role queries do not find Android's switch.
async function setSwitch(name, value) {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

describe('Settings', () => {
  it('applies the theme to the screen and to system dialogs at once', async () => {
    const { services } = await renderSettings();

    await selectOption('Light');

    expect(screen.getByText('Theme')).toHaveStyle({ color: '#141E12' });
    expect(services.dialogs.setSystemTheme).toHaveBeenLastCalledWith('light');
  });

  it('applies a palette at once', async () => {
    await renderSettings();

    await selectOption('Turquoise');

    expect(screen.getByText('Theme')).toHaveStyle({ color: '#ECF6F6' });
  });

  it('applies the language at once', async () => {
    await renderSettings();

    await selectOption('Türkçe');

    expect(screen.getByRole('heading', { name: 'Ayarlar' })).toBeOnTheScreen();
  });

  it('opens a stream on the chosen engine', async () => {
    const { services } = await renderSettings();

    await selectOption('VLC');
    await navigateTo('/');
    await pressButton(/^Kuzey News/);

    expect(await waitForConnection(services.player, 1)).toMatchObject({ engine: 'alt' });
  });

  it('ends an unlock on request', async () => {
    const { services } = await installLockedPlaylist();
    isUnlocked$.set(true);
    await renderApp({ services, initialUrl: '/settings' });

    await pressButton('Lock categories again');
    await navigateTo('/');

    expect(await findButton('XXX · Locked')).toBeOnTheScreen();
  });

  it('credits TMDB and libVLC under About', async () => {
    await renderSettings();

    await pressButton('About Seyir');

    expect(await screen.findByRole('link', { name: /not endorsed/ })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /libVLC is licensed/ })).toBeOnTheScreen();
  });
});

describe('Parental Controls', () => {
  it('locks adult categories after a new PIN is entered twice', async () => {
    await renderSettings();
    await pressButton('Parental Controls');
    await setSwitch('Require PIN', true);

    await enterPin('1397');
    await enterPin('1397');
    await pressButton('Back');
    await navigateTo('/');

    await findButton(/^Kuzey News/);
    expect(queryButton(/^Midnight Chess/)).toBeNull();
  });

  it('stays off when the two entries differ', async () => {
    await renderApp({ initialUrl: '/parental-controls' });
    await setSwitch('Require PIN', true);

    await enterPin('1397');
    await enterPin('1398');

    expect(screen.getByText('The PINs did not match. Start again.')).toBeOnTheScreen();
    expect(settingsStore$.parentalEnabled.peek()).toBe(false);
  });

  it('changes the PIN', async () => {
    const { services } = await renderParentalControls();

    await pressButton('Change PIN');
    await enterPin('1397');
    await enterPin('1397');

    expect(await verifyPin(services, '1397')).toBe(true);
  });

  it('lists every channel after it is turned off', async () => {
    await renderParentalControls();

    await setSwitch('Require PIN', false);
    await pressButton('Back');

    expect(await findButton(/^Midnight Chess/)).toBeOnTheScreen();
  });

  it('locks a category that is found by name', async () => {
    await renderParentalControls();

    await typeText('Find a category', 'dovus');
    await setSwitch(/^Lock /, true);
    await pressButton('Back');

    expect(await findButton('DÖVÜŞ SPORLARI · Locked')).toBeOnTheScreen();
  });

  it('unlocks a category whose adult flag is removed', async () => {
    await renderParentalControls();

    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Adult: XXX' }));
    await pressButton('Back');

    expect(await findButton(/^Midnight Chess/)).toBeOnTheScreen();
  });

  it('reverts and reports a lock that cannot be saved', async () => {
    const { storage } = await renderParentalControls();
    await storage.userDatabase.executeSql(
      "CREATE TRIGGER fail BEFORE INSERT ON category_preferences BEGIN SELECT RAISE(FAIL, 'full'); END"
    );

    await setSwitch('Lock News', true);

    await waitFor(() => expect(toast.mock.lastCall?.[0].title).toBe('Could not save the change'));
    expect(await screen.findByText('1 locked')).toBeOnTheScreen();
  });
});

describe('PIN prompt', () => {
  it('stays locked out after five wrong attempts and a restart', async () => {
    const { services } = await renderPinPrompt();
    for (let index = 0; index < 5; index++) await enterPin('1111');
    await screen.unmount();

    await renderApp({ services, initialUrl: '/parental-controls' });

    expect(await screen.findByText(/^Try again in \d+ s$/)).toBeOnTheScreen();
    expect(await findButton('1')).toBeDisabled();
  });

  it('accepts the PIN when the lockout has ended', async () => {
    const { services } = await installLockedPlaylist();
    for (let index = 0; index < 5; index++) await verifyPin(services, '1111');
    await renderApp({ services, initialUrl: '/parental-controls' });
    await screen.findByText('Too many attempts');

    advanceClock(60_000);
    await screen.findByText('Enter your PIN');
    await enterPin();

    expect(await findButton('Change PIN')).toBeOnTheScreen();
  });

  it('parental test 6: Forgot PIN erases all playlists, credentials and the PIN', async () => {
    const { services, storage, playlistId } = await renderPinPrompt();

    await pressButton('Forgot PIN?');

    expect(await screen.findByText('Welcome to Seyir')).toBeOnTheScreen();
    expect(await listPlaylists(storage.userDatabase)).toEqual([]);
    expect(await services.files.listFileNames('catalogs')).toEqual([]);
    expect(await services.secrets.getSecret(`playlist.${playlistId}`)).toBeNull();
    expect(await services.secrets.getSecret(PIN_SECRET_KEY)).toBeNull();
    expect(settingsStore$.parentalEnabled.peek()).toBe(false);
  });

  it('parental test 6: Forgot PIN erases nothing without a confirmation', async () => {
    const { services, storage } = await renderPinPrompt();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Forgot PIN?');
    await enterPin();

    expect(await findButton('Change PIN')).toBeOnTheScreen();
    expect(await listPlaylists(storage.userDatabase)).toHaveLength(1);
  });

  it('parental test 6: the lock stays on when the credentials cannot be erased', async () => {
    const { services } = await renderPinPrompt();
    services.secrets.deleteSecret = () => Promise.reject(new Error('Keychain is unavailable'));

    await pressButton('Forgot PIN?');

    await waitFor(() => expect(toast.mock.lastCall?.[0].title).toBe('The PIN could not be reset'));
    expect(settingsStore$.parentalEnabled.peek()).toBe(true);
  });
});

it('parental test 7: a first launch clears the secrets of an earlier installation', async () => {
  const { services: earlierServices, playlistId } = await installLockedPlaylist();
  const { secrets } = earlierServices;
  settingsStore$.parentalEnabled.set(false);

  await renderApp({ services: { ...createTestServices(), secrets } });

  await screen.findByText('Welcome to Seyir');
  expect(await secrets.getSecret(`playlist.${playlistId}`)).toBeNull();
  expect(await secrets.getSecret(PIN_SECRET_KEY)).toBeNull();
});
