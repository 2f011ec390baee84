import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { lockPolicy } from '~/data/lockPolicy';
import { listCategoryPreferences } from '~/db/user/categoryPreferences';
import { addFavorite } from '~/db/user/favorites';
import { verifyPin } from '~/parental/pin';
import { settingsStore$ } from '~/store/store-settings';

import { CHANNELS, findPinPrompt, renderScreen, startUnlock } from './lockActions';
import { formatPlaylist } from '../../formatPlaylist';
import { installLockedPlaylist, listLockedContent } from '../../lockedLibrary';
import { enterPin } from '../../parentalActions';
import { advanceClock } from '../../playerActions';
import { renderApp } from '../../renderApp';
import { serveBody } from '../../testProvider';
import { addM3uPlaylist } from '../../testStorage';
import {
  findButton,
  navigateTo,
  pressButton,
  queryButton,
  typeText,
  waitForToast,
} from '../../userActions';

// Testing Library's role queries do not find Android's switch.
async function setSwitch(name, value) {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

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
    expect(lockPolicy.isLockActive()).toBe(true);
  });

  it('changes the PIN', async () => {
    const { services } = await renderParentalControls();

    await pressButton('Change PIN');
    await enterPin('1397');
    await enterPin('1397');

    expect(await verifyPin(services, '1397')).toBe(true);
  });

  if (Platform.OS === 'android')
    it('closes only the PIN setup on the back button', async () => {
      await renderParentalControls();
      await pressButton('Change PIN');

      await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(await findButton('Change PIN')).toBeOnTheScreen();
    });

  it('turns off', async () => {
    await renderParentalControls();

    await setSwitch('Require PIN', false);

    expect(lockPolicy.isLockActive()).toBe(false);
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

  it('ends an unlock on request', async () => {
    startUnlock();
    await renderScreen('/settings');

    await pressButton('Lock categories again');

    expect(lockPolicy.isLockActive()).toBe(true);
  });
});
