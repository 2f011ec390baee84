import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'burnt';

import { getDetailHref, getPlayerHref } from '~/components/navigation/hrefs';
import { listCategoryPreferences } from '~/db/user/categoryPreferences';
import { addFavorite } from '~/db/user/favorites';
import { PIN_SECRET_KEY, verifyPin } from '~/db/user/pin';
import { listPlaylists } from '~/db/user/playlists';
import { deleteAllSecrets } from '~/db/user/secretIndex';
import { deleteFiles } from '~/importer/deleteFiles';
import { isLockActive$, isUnlocked$ } from '~/store/store-lock';
import { settingsStore$ } from '~/store/store-settings';

import { createTestServices } from '../createTestServices';
import { formatPlaylist } from '../formatPlaylist';
import { installLockedLibrary, installLockedPlaylist, listLockedContent } from '../lockedLibrary';
import { enterPin } from '../parentalActions';
import { advanceClock, waitForConnection } from '../playerActions';
import { renderApp } from '../renderApp';
import { leaveAppAndReturn, setAppState } from '../setAppState';
import { serveBody } from '../testProvider';
import { addM3uPlaylist } from '../testStorage';
import { findButton, navigateTo, pressButton, queryButton, typeText } from '../userActions';

let mockIsSnapshotCovered = false;

jest.mock('expo-screen-capture', () => {
  const addCover = async () => (mockIsSnapshotCovered = true);
  const removeCover = async () => (mockIsSnapshotCovered = false);
  return jest.requireActual('react-native').Platform.select({
    ios: {
      enableAppSwitcherProtectionAsync: addCover,
      disableAppSwitcherProtectionAsync: removeCover,
    },
    android: { preventScreenCaptureAsync: addCover, allowScreenCaptureAsync: removeCover },
  });
});

const CHANNELS = [
  { name: 'Kuzey News', group: 'News' },
  { name: 'Ring TV', group: 'DÖVÜŞ SPORLARI' },
  { name: 'Midnight Chess', group: 'XXX' },
];

const findPinPrompt = () => screen.findByText('Enter your PIN');
const startUnlock = () => isUnlocked$.set(true);
const rejectSecretAccess = () => Promise.reject(new Error('Keychain is unavailable'));

/** Launches at `initialUrl` with `CHANNELS` and parental controls on. */
async function renderScreen(initialUrl) {
  const installation = await installLockedPlaylist(CHANNELS);
  await renderApp({ services: installation.services, initialUrl });
  return installation;
}

/** Launches the locked library from the link that `getHref` builds from its item ids. */
async function renderLink(getHref) {
  const { services, ids } = await installLockedLibrary();
  const { pathname, params } = getHref(ids);
  return renderApp({ services, initialUrl: `${pathname}?${new URLSearchParams(params)}` });
}

async function startPlayback(itemType, title) {
  const { player } = await renderLink((ids) => getPlayerHref(itemType, ids[title]));
  await waitForConnection(player, 1);
  await player.startStream(itemType === 'live' ? null : 3600);
  return player;
}

// Testing Library's role queries do not find Android's switch.
async function setSwitch(name, value) {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

function waitForToast(title) {
  return waitFor(() => expect(toast.mock.lastCall?.[0].title).toBe(title));
}

it('ends an unlock on request', async () => {
  startUnlock();
  await renderScreen('/settings');

  await pressButton('Lock categories again');

  expect(isLockActive$.peek()).toBe(true);
});

describe('PIN prompt', () => {
  it('acceptance check 11: a locked category asks for the PIN, and a wrong PIN keeps it closed', async () => {
    await renderScreen('/');

    await pressButton('XXX · Locked');
    expect(await screen.findByText('“XXX” is locked.')).toBeOnTheScreen();
    await enterPin('1111');
    expect(await screen.findByText('Wrong PIN. 4 attempts left.')).toBeOnTheScreen();
    await pressButton('Close');

    expect(await findButton('XXX · Locked')).not.toBeSelected();
    expect(listLockedContent()).toEqual([]);
  });

  it('disables the keypad for the rest of a lockout from before the launch', async () => {
    const { services } = await installLockedPlaylist(CHANNELS);
    for (let index = 0; index < 5; index++) await verifyPin(services, '1111');

    await renderApp({ services, initialUrl: '/parental-controls' });
    await screen.findByText(/^Try again in \d+ s$/);
    expect(queryButton('1')).toBeDisabled();

    advanceClock(60_000);
    await findPinPrompt();
    expect(queryButton('1')).toBeEnabled();
  });
});

describe('Parental Controls', () => {
  async function renderParentalControls() {
    const installation = await renderScreen('/parental-controls');
    await enterPin();
    return installation;
  }

  it('turns on only after the same PIN is entered twice', async () => {
    const { services } = await installLockedPlaylist(CHANNELS);
    settingsStore$.parentalEnabled.set(false);
    await renderApp({ services, initialUrl: '/parental-controls' });
    await setSwitch('Require PIN', true);

    await enterPin('1397');
    await enterPin('1398');
    expect(screen.getByText('The PINs did not match. Start again.')).toBeOnTheScreen();

    await enterPin('1397');
    await enterPin('1397');
    expect(isLockActive$.peek()).toBe(true);
  });

  it('changes the PIN', async () => {
    const { services } = await renderParentalControls();

    await pressButton('Change PIN');
    await enterPin('1397');
    await enterPin('1397');

    expect(await verifyPin(services, '1397')).toBe(true);
  });

  it('turns off', async () => {
    await renderParentalControls();

    await setSwitch('Require PIN', false);

    expect(isLockActive$.peek()).toBe(false);
  });

  it('locks a category that is found by name, also on a covered tab', async () => {
    const { services, storage, playlistId } = await installLockedPlaylist(CHANNELS);
    const channel = { itemType: 'live', itemId: 'live;DÖVÜŞ SPORLARI;Ring TV' };
    await addFavorite(storage.userDatabase, playlistId, channel);
    await renderApp({ services, initialUrl: '/favorites' });
    await screen.findByText('Ring TV');
    await navigateTo('/parental-controls');
    await enterPin();

    await typeText('Find a category', 'dovus');
    await setSwitch(/^Lock /, true);

    await waitFor(() => expect(listLockedContent(/Ring TV/)).toEqual([]));
  });

  it('names the playlist that the locks apply to when there are several', async () => {
    const { services, storage, playlistUrl } = await installLockedPlaylist(CHANNELS);
    await addM3uPlaylist(storage, playlistUrl, 'Summer house');

    await renderApp({ services, initialUrl: '/parental-controls' });
    await enterPin();

    expect(await screen.findByText(/^These locks apply to “Home”/)).toBeOnTheScreen();
  });

  it('unlocks a category whose adult flag is removed', async () => {
    const { storage, playlistId } = await renderParentalControls();

    await fireEvent.press(await screen.findByLabelText('Adult: XXX'));

    expect(await listCategoryPreferences(storage.userDatabase, playlistId)).toMatchObject([
      { categoryId: 'live;XXX', isAdult: false, locked: false },
    ]);
  });

  it('reverts and reports a lock that cannot be saved', async () => {
    const { storage } = await renderParentalControls();
    await storage.userDatabase.executeSql(
      "CREATE TRIGGER fail BEFORE INSERT ON category_preferences BEGIN SELECT RAISE(FAIL, 'full'); END"
    );

    await setSwitch('Lock News', true);

    await waitForToast('Could not save the change');
    expect(await screen.findByText('1 locked')).toBeOnTheScreen();
  });

  it('locks an adult category that arrives with a refresh', async () => {
    const { services, playlistUrl } = await installLockedPlaylist(CHANNELS.slice(0, 1));
    await renderApp({ services });
    await findButton(/^Kuzey News/);
    serveBody(formatPlaylist(CHANNELS), new URL(playlistUrl).pathname);

    await navigateTo('/playlists');
    await pressButton('Refresh: Home');

    await findButton(/^Ring TV/);
    expect(listLockedContent()).toEqual([]);
  });
});

describe('lock rule 1: no locked title or poster is displayed', () => {
  it.each([
    ['All', () => ({ pathname: '/' }), 'Harbor TV'],
    ['Search', () => ({ pathname: '/search', params: { query: 'harbor' } }), 'Harbor Film'],
    ['Favorites', () => ({ pathname: '/favorites' }), 'Harbor TV from Favorites'],
    ['History', () => ({ pathname: '/history' }), 'Harbor Film'],
    ['Continue Watching', () => ({ pathname: '/series' }), 'Harbor Show · S1 E1'],
    ['similar titles', (ids) => getDetailHref('movie', ids['Quince Summer']), 'Harbor Film'],
    ['the Guide', () => ({ pathname: '/guide' }), 'Harbor TV'],
  ])('in %s', async (_, getHref, label) => {
    startUnlock();
    await renderLink(getHref);
    await screen.findAllByLabelText(new RegExp(`Midnight ${label}`));

    await leaveAppAndReturn();

    await screen.findAllByLabelText(new RegExp(label));
    expect(listLockedContent()).toEqual([]);
  });

  it("in the Player's channel list", async () => {
    startUnlock();
    await startPlayback('live', 'Harbor TV');
    await pressButton('Channels');
    await findButton(/^Midnight Harbor TV/);

    await leaveAppAndReturn();

    await findButton(/^Kuzey News/);
    expect(listLockedContent()).toEqual([]);
  });
});

describe('lock rule 2: nothing opens a locked item', () => {
  it('asks for the PIN at a link to its details', async () => {
    await renderLink((ids) => getDetailHref('series', ids['Midnight Harbor Show']));

    await findPinPrompt();
    expect(listLockedContent()).toEqual([]);
  });

  it('resumes it from a link to the Player only after the PIN', async () => {
    const { player } = await renderLink((ids) =>
      getPlayerHref('movie', ids['Midnight Harbor Film'])
    );
    await findPinPrompt();
    expect(player.connections).toEqual([]);

    await enterPin();
    expect(await waitForConnection(player, 1)).toMatchObject({ startPositionSec: 300 });
  });

  it('does not advance to the next episode after the unlock has ended', async () => {
    startUnlock();
    const player = await startPlayback('episode', 'Midnight Harbor Show E1');
    await player.emitProgress(3595, 3600);
    await screen.findByText(/^Next episode in/);
    const { onEvent } = player.props;

    await setAppState('background');
    // A native engine can deliver an event after its view has unmounted.
    await act(async () => onEvent({ type: 'ended' }));

    await findPinPrompt();
    expect(player.props).toBeNull();
    expect(player.connections).toHaveLength(1);
  });

  it('skips it on Next channel', async () => {
    const player = await startPlayback('live', 'Harbor TV');

    await pressButton('Next channel');

    await waitForConnection(player, 2);
    expect(player.props.nowPlaying.title).toBe('Kuzey News');
  });

  it('skips it among the variants of a failed channel', async () => {
    const { services } = await installLockedPlaylist([
      { name: 'Kuzey HD', group: 'News' },
      { name: 'Kuzey FHD', group: 'XXX' },
      { name: 'Kuzey SD', group: 'News', url: 'http://tv.example/sd.m3u8' },
    ]);
    const { player } = await renderApp({ services });
    await pressButton(/^Kuzey HD/);

    for (const connectionCount of [1, 2]) {
      await waitForConnection(player, connectionCount);
      await player.emitEvent({ type: 'failed' });
    }

    expect(await waitForConnection(player, 3)).toMatchObject({ uri: 'http://tv.example/sd.m3u8' });
  });
});

describe("lock rule 3: the guardian's actions need the PIN, even during an unlock", () => {
  beforeEach(() => {
    startUnlock();
  });

  it('asks for it before Parental Controls, which ends the unlock', async () => {
    await renderScreen('/parental-controls');

    await findPinPrompt();
    expect(isLockActive$.peek()).toBe(true);
  });

  it("displays no playlist's link before it", async () => {
    const { playlistUrl } = await renderScreen('/playlists');

    await pressButton('Edit: Home');

    await findPinPrompt();
    expect(screen.queryByDisplayValue(playlistUrl, { includeHiddenElements: true })).toBeNull();
  });

  it('does not delete a playlist without it', async () => {
    const { services } = await renderScreen('/playlists');

    await pressButton('Delete: Home');
    await findPinPrompt();
    await pressButton('Close');

    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });
});

it("lock rule 3: the PIN for a guardian's action starts no unlock", async () => {
  const { services } = await renderScreen('/playlists');
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton('Delete: Home');
  await enterPin();

  await waitFor(() => expect(services.dialogs.requestConfirmation).toHaveBeenCalled());
  expect(isLockActive$.peek()).toBe(true);
});

describe('lock rule 4: the background ends an unlock', () => {
  it('covers the details of a locked movie', async () => {
    startUnlock();
    await renderLink((ids) => getDetailHref('movie', ids['Midnight Harbor Film']));
    await findButton(/^Resume/);

    await setAppState('background');

    expect(listLockedContent()).toEqual([]);
    expect(await findPinPrompt()).toBeOnTheScreen();
  });

  it('covers the editor, which keeps its text', async () => {
    await renderScreen('/playlists');
    await pressButton('Edit: Home');
    await enterPin();
    await typeText('Name', 'Summer house');

    await leaveAppAndReturn();
    expect(screen.queryByLabelText('Name')).toBeNull();

    await enterPin();
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Summer house');
  });

  it("covers the app switcher's snapshot until the app returns", async () => {
    await renderApp();
    await act(async () => startUnlock());

    await setAppState('background');
    expect(mockIsSnapshotCovered).toBe(true);

    await setAppState('active');
    expect(mockIsSnapshotCovered).toBe(false);
  });

  it('also ends one whose PIN check finished in the background', async () => {
    await renderApp();
    await setAppState('background');
    await act(async () => startUnlock());

    await setAppState('active');

    expect(isUnlocked$.peek()).toBe(false);
  });

  it('gives a locked item no lock-screen title and no picture-in-picture', async () => {
    startUnlock();
    const player = await startPlayback('live', 'Midnight Harbor TV');

    await findButton('Channels');
    expect(player.props.nowPlaying).toBeNull();
    expect(queryButton('Picture-in-picture')).toBeNull();
  });

  it('does not interrupt a channel that is not locked', async () => {
    startUnlock();
    const player = await startPlayback('live', 'Harbor TV');

    await leaveAppAndReturn();

    expect(player.props.nowPlaying.title).toBe('Harbor TV');
    expect(player.connections).toHaveLength(1);
  });
});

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
    expect(isLockActive$.peek()).toBe(true);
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
    expect(isLockActive$.peek()).toBe(true);
  });
});

it('lock rule 7: a first launch clears the secrets of an earlier installation', async () => {
  const services = createTestServices();
  await services.secrets.setSecret(PIN_SECRET_KEY, 'stale');

  await renderApp({ services });

  await screen.findByText('Welcome to Seyir');
  expect(await services.secrets.getSecret(PIN_SECRET_KEY)).toBeNull();
});
