import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { lockPolicy } from '~/data/lockPolicy';
import { importPlaylist } from '~/importer/importPlaylist';
import { openCatalog, updateCategories } from '~/parental/categories';
import { verifyPin } from '~/parental/pin';
import { settingsStore$ } from '~/store/store-settings';

import { CHANNELS, findPinPrompt, renderScreen, startUnlock } from './lockActions';
import { formatPlaylist } from '../../formatPlaylist';
import { installLockedPlaylist, listLockedContent } from '../../lockedLibrary';
import { enterPin } from '../../parentalActions';
import { advanceClock } from '../../playerActions';
import { renderApp } from '../../renderApp';
import { leaveAppAndReturn } from '../../setAppState';
import { addFavoriteByTitle } from '../../subscription';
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

async function waitForLockedNames({ storage, playlistId }, expectedNames) {
  await waitFor(async () => {
    const { categories } = await openCatalog(storage, playlistId);
    expect(categories.filter(({ locked }) => locked).map(({ name }) => name)).toEqual(
      expectedNames
    );
  });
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

  it.each([
    ['turns off when that is confirmed', async () => true, false],
    ['stays on when turning it off is cancelled', async () => false, true],
    [
      'stays on when the confirmation follows the background',
      () => leaveAppAndReturn().then(() => true),
      true,
    ],
  ])('%s', async (_title, getAnswer, isExpectedActive) => {
    const { services } = await renderParentalControls();
    let resolveAnswer;
    services.dialogs.requestConfirmation.mockReturnValue(
      new Promise((resolve) => (resolveAnswer = resolve))
    );
    await setSwitch('Require PIN', false);
    await waitFor(() => expect(services.dialogs.requestConfirmation).toHaveBeenCalled());

    const answer = await getAnswer();
    await act(async () => resolveAnswer(answer));

    expect(lockPolicy.isLockActive()).toBe(isExpectedActive);
  });

  it('locks a category that is found by name, also on a covered tab', async () => {
    const { services, storage, playlistId } = await installLockedPlaylist(CHANNELS);
    await addFavoriteByTitle(storage, playlistId, 'live', 'Ring TV');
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
    const installation = await renderParentalControls();

    await fireEvent.press(await screen.findByLabelText('Adult: XXX'));

    await waitForLockedNames(installation, []);
  });

  it('keeps a manual lock when the adult flag is set and removed', async () => {
    const installation = await renderParentalControls();
    await setSwitch('Lock News', true);

    await fireEvent.press(
      await screen.findByRole('checkbox', { name: 'Adult: News', checked: false })
    );
    await fireEvent.press(
      await screen.findByRole('checkbox', { name: 'Adult: News', checked: true })
    );

    await screen.findByRole('checkbox', { name: 'Adult: News', checked: false });
    await waitForLockedNames(installation, ['News', 'XXX']);
  });

  it('keeps adult categories locked when all are unlocked', async () => {
    const installation = await renderParentalControls();
    await pressButton('Lock all 3');
    await waitForLockedNames(installation, ['News', 'DÖVÜŞ SPORLARI', 'XXX']);

    await pressButton('Unlock all but adult');

    await waitForLockedNames(installation, ['XXX']);
  });

  it('applies Unlock all to the categories that match the filter', async () => {
    const groups = ['TR | Kids', 'TR | News', 'Kids Music'];
    const installation = await installLockedPlaylist(
      groups.map((group) => ({ name: group, group }))
    );
    await renderApp({ services: installation.services, initialUrl: '/parental-controls' });
    await enterPin();
    await pressButton('Lock all 3');

    await typeText('Find a category', 'kids');
    await pressButton('Unlock all 2');

    await waitForLockedNames(installation, ['TR | News']);
  });

  it('reverts and reports a lock that cannot be saved', async () => {
    const { storage } = await renderParentalControls();
    await storage.userDatabase.executeSql(
      "CREATE TRIGGER fail BEFORE UPDATE ON known_categories BEGIN SELECT RAISE(FAIL, 'full'); END"
    );

    await setSwitch('Lock News', true);

    await waitForToast('Could not save the change');
    expect(await screen.findByText('1 locked')).toBeOnTheScreen();
  });

  it('ends an unlock on request', async () => {
    startUnlock();
    await renderScreen('/settings');

    await pressButton('Lock categories again');

    expect(lockPolicy.isLockActive()).toBe(true);
  });
});

describe('a new category that has received a locked channel', () => {
  const NEWS = { name: 'Kuzey News', group: 'News' };
  const ADULT = { name: 'Velvet', group: 'XXX' };

  beforeEach(async () => {
    const { services, storage, playlistId, playlistUrl } = await installLockedPlaylist([
      NEWS,
      ADULT,
      { name: 'Midnight', group: 'XXX' },
    ]);
    const newEntries = [
      { name: 'Midnight', group: 'Late' },
      { name: 'Pofuduk', group: 'Kids' },
    ];
    serveBody(formatPlaylist([NEWS, ADULT, ...newEntries]), new URL(playlistUrl).pathname);
    await importPlaylist(storage, playlistId);
    await renderApp({ services });
    await pressButton(/2 categories are locked for review/);
    await enterPin();
  });

  it('stays locked after the tap that opens the other new categories', async () => {
    await pressButton('Open the category');
    await pressButton('Back');

    await findButton(/^Pofuduk/);

    expect(listLockedContent()).toEqual([]);
  });

  it('opens with a tap of its own', async () => {
    await pressButton('Open anyway');
    await pressButton('Back');

    expect(await findButton(/^Midnight/)).toBeOnTheScreen();
  });
});

describe('categories that arrive with a refresh', () => {
  let installation;
  let services;

  beforeEach(async () => {
    installation = await installLockedPlaylist(CHANNELS.slice(0, 1));
    serveBody(formatPlaylist(CHANNELS), new URL(installation.playlistUrl).pathname);
    await importPlaylist(installation.storage, installation.playlistId);
    services = installation.services;
  });

  async function reviewCategories(buttonName) {
    await renderApp({ services });
    await pressButton(/locked for review/);
    await enterPin();
    await pressButton(buttonName);
    await pressButton('Back');
  }

  it('are locked until the guardian reviews them', async () => {
    await renderApp({ services });

    await findButton(/^Kuzey News/);

    expect(listLockedContent(/Ring TV|Midnight/)).toEqual([]);
  });

  it('open with one tap, apart from the adult ones', async () => {
    await reviewCategories('Open the category');

    await findButton(/^Ring TV/);

    expect(listLockedContent()).toEqual([]);
  });

  it('can stay locked without the banner', async () => {
    await reviewCategories('Keep locked');

    await waitFor(() => expect(queryButton(/locked for review/)).toBeNull());

    expect(await findButton('DÖVÜŞ SPORLARI · Locked')).toBeOnTheScreen();
  });

  it('get no banner while they are hidden', async () => {
    const { storage, playlistId } = installation;
    await updateCategories(storage, playlistId, ['live;DÖVÜŞ SPORLARI'], { hidden: true });

    await renderApp({ services });

    await findButton(/^Kuzey News/);
    expect(queryButton(/locked for review/)).toBeNull();
  });

  it('need no review when they arrived before parental controls were turned on', async () => {
    settingsStore$.parentalEnabled.set(false);
    await renderApp({ services, initialUrl: '/parental-controls' });

    await setSwitch('Require PIN', true);
    await enterPin();
    await enterPin();

    expect(await screen.findByText('1 locked')).toBeOnTheScreen();
  });
});
