import { act, screen, userEvent } from '@testing-library/react-native';

import { getDetailHref, getEditorHref, getPlayerHref } from '~/components/navigation/hrefs';
import { PIN_SECRET_KEY } from '~/db/user/pin';
import { listPlaylists } from '~/db/user/playlists';
import { deleteAllSecrets } from '~/db/user/secretIndex';
import { deleteFiles } from '~/importer/deleteFiles';
import { isUnlocked$ } from '~/store/store-lock';

import { formatPlaylist } from '../formatPlaylist';
import { installLockedLibrary, listLockedContent } from '../lockedLibrary';
import { enableParentalControls, enterPin } from '../parentalActions';
import { waitForConnection } from '../playerActions';
import { installPlaylist, renderApp } from '../renderApp';
import { setAppState } from '../setAppState';
import { serveBody } from '../testProvider';
import { findButton, navigateTo, pressButton, queryButton, typeText } from '../userActions';

async function renderLockedApp() {
  const library = await installLockedLibrary();
  await renderApp(library);
  await findButton(/^Harbor TV/);
  return library;
}

/** Renders the app as it is after a correct PIN. */
function renderUnlockedApp() {
  isUnlocked$.set(true);
  return renderLockedApp();
}

async function leaveAppAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

async function startPlayback({ services: { player }, ids }, itemType, title) {
  await navigateTo(getPlayerHref(itemType, ids[title]));
  await waitForConnection(player, 1);
  await player.startStream(itemType === 'live' ? null : 3600);
  return player;
}

const findPinPrompt = () => screen.findByRole('heading', { name: 'Enter your PIN' });

it('acceptance check 11: a locked category asks for the PIN, and a wrong PIN keeps it closed', async () => {
  await renderLockedApp();

  await pressButton('XXX · Locked');
  expect(await screen.findByText('“XXX” is locked.')).toBeOnTheScreen();
  await enterPin('1111');
  expect(await screen.findByText('Wrong PIN. 4 attempts left.')).toBeOnTheScreen();
  await pressButton('Close');

  expect(await findButton('XXX · Locked')).not.toBeSelected();
  expect(listLockedContent()).toEqual([]);
});

it('opens a locked category from the picker after the correct PIN', async () => {
  await renderLockedApp();

  await pressButton('Categories');
  // `fireEvent` would wait for the handler, which waits for the PIN.
  await userEvent.press(await screen.findByRole('radio', { name: /^XXX/ }));
  await enterPin();

  expect(await findButton(/^Midnight Harbor TV/)).toBeOnTheScreen();
  expect(await findButton('XXX')).toBeSelected();
});

it('locks an adult category that arrives with a refresh', async () => {
  const entries = [{ name: 'Harbor TV' }, { name: 'Midnight TV', group: 'XXX' }];
  const { services } = await installPlaylist(serveBody(formatPlaylist([entries[0]]), '/tv.m3u'));
  await enableParentalControls(services);
  await renderApp({ services, initialUrl: '/playlists' });
  serveBody(formatPlaylist(entries), '/tv.m3u');

  await pressButton('Refresh: Home');

  expect(await findButton('XXX · Locked')).toBeOnTheScreen();
});

it.each([
  ['All', () => '/', 'Harbor TV'],
  ['Search', () => '/search?query=harbor', 'Harbor Film'],
  ['Favorites', () => '/favorites', 'Harbor TV from Favorites'],
  ['History', () => '/history', 'Harbor Film'],
  ['Continue Watching', () => '/series', 'Harbor Show · S1 E1'],
  ['similar titles', (ids) => getDetailHref('movie', ids['Quince Summer']), 'Harbor Film'],
  ['the Guide', () => '/guide', 'Harbor TV'],
])(
  'parental test 1: the lock removes every locked title and poster from %s',
  async (_, getHref, label) => {
    const { ids } = await renderUnlockedApp();
    await navigateTo(getHref(ids));
    await screen.findAllByLabelText(new RegExp(`Midnight ${label}`));

    await leaveAppAndReturn();

    await screen.findAllByLabelText(new RegExp(label));
    expect(listLockedContent()).toEqual([]);
  }
);

it("parental test 1: the lock removes every locked title and logo from the Player's channel list", async () => {
  await startPlayback(await renderUnlockedApp(), 'live', 'Harbor TV');
  await pressButton('Channels');
  await findButton(/^Midnight Harbor TV/);

  await leaveAppAndReturn();

  await findButton(/^Kuzey News/);
  expect(listLockedContent()).toEqual([]);
});

it('parental test 2: a deep link to a locked channel opens no stream', async () => {
  const { services, ids } = await renderLockedApp();

  await navigateTo(getPlayerHref('live', ids['Midnight Harbor TV']));

  await findPinPrompt();
  expect(services.player.connections).toEqual([]);
});

it('parental test 2: a locked movie resumes only after the PIN', async () => {
  const { services, ids } = await renderLockedApp();

  await navigateTo(getPlayerHref('movie', ids['Midnight Harbor Film']));
  await findPinPrompt();
  expect(services.player.connections).toEqual([]);

  await enterPin();
  expect(await waitForConnection(services.player, 1)).toMatchObject({ startPositionSec: 300 });
});

it('parental test 2: a lock during the countdown stops the episode and opens no other', async () => {
  const player = await startPlayback(
    await renderUnlockedApp(),
    'episode',
    'Midnight Harbor Show E1'
  );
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

it('parental test 2: Next channel skips a locked channel', async () => {
  const player = await startPlayback(await renderLockedApp(), 'live', 'Harbor TV');

  await pressButton('Next channel');

  await waitForConnection(player, 2);
  expect(player.props.nowPlaying.title).toBe('Kuzey News');
});

it('parental test 2: a failed channel skips its locked variant', async () => {
  const entries = [
    { name: 'Kuzey HD', group: 'News' },
    { name: 'Kuzey FHD', group: 'XXX' },
    { name: 'Kuzey SD', group: 'News', url: 'http://tv.example/sd.m3u8' },
  ];
  const { services } = await installPlaylist(serveBody(formatPlaylist(entries)));
  await enableParentalControls(services);
  const { player } = await renderApp({ services });
  await pressButton(/^Kuzey HD/);

  for (const connectionCount of [1, 2]) {
    await waitForConnection(player, connectionCount);
    await player.emitEvent({ type: 'failed' });
  }

  expect(await waitForConnection(player, 3)).toMatchObject({ uri: 'http://tv.example/sd.m3u8' });
});

it('parental test 2: a deep link to the details of a locked series asks for the PIN', async () => {
  const { ids } = await renderLockedApp();

  await navigateTo(getDetailHref('series', ids['Midnight Harbor Show']));

  await findPinPrompt();
  expect(listLockedContent()).toEqual([]);
});

it('parental test 3: Parental Controls asks for the PIN even during an unlock', async () => {
  await renderUnlockedApp();

  await navigateTo('/parental-controls');

  await findPinPrompt();
  expect(queryButton('Change PIN')).toBeNull();
});

it('parental test 3: editing a playlist displays its link only after the PIN', async () => {
  const { playlistUrl } = await renderLockedApp();
  await navigateTo('/playlists');

  await pressButton('Edit: Home');
  await findPinPrompt();
  expect(screen.queryByDisplayValue(playlistUrl, { includeHiddenElements: true })).toBeNull();

  await enterPin();
  expect(await screen.findByDisplayValue(playlistUrl)).toBeOnTheScreen();
});

it('parental test 3: a playlist is not deleted without the PIN', async () => {
  const { services, storage } = await renderLockedApp();
  await navigateTo('/playlists');

  await pressButton('Delete: Home');
  await findPinPrompt();
  await pressButton('Close');

  expect(await listPlaylists(storage.userDatabase)).toHaveLength(1);
  expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
});

it('parental test 4: the background covers the details of a locked movie', async () => {
  const { ids } = await renderLockedApp();
  await navigateTo(getDetailHref('movie', ids['Midnight Harbor Film']));
  await enterPin();
  await findButton(/^Resume/);

  await setAppState('background');

  expect(listLockedContent()).toEqual([]);
  expect(await findPinPrompt()).toBeOnTheScreen();
});

it('parental test 4: the background covers the editor, which keeps its text', async () => {
  const { playlistId } = await renderUnlockedApp();
  await navigateTo(getEditorHref(playlistId));
  await typeText('Name', 'Summer house');

  await leaveAppAndReturn();
  expect(screen.queryByLabelText('Name')).toBeNull();

  await enterPin();
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Summer house');
});

it('parental test 4: a locked item has no lock-screen title and no picture-in-picture', async () => {
  const player = await startPlayback(await renderUnlockedApp(), 'live', 'Midnight Harbor TV');

  await findButton('Channels');
  expect(player.props.nowPlaying).toBeNull();
  expect(queryButton('Picture-in-picture')).toBeNull();
});

it('parental test 4: the end of an unlock does not interrupt an open channel', async () => {
  const player = await startPlayback(await renderUnlockedApp(), 'live', 'Harbor TV');

  await leaveAppAndReturn();

  expect(player.props.nowPlaying.title).toBe('Harbor TV');
  expect(player.connections).toHaveLength(1);
});

it.each([
  ['fails', () => Promise.reject(new Error('Keychain is unavailable'))],
  ['finds nothing while credentials exist', async () => null],
])(
  'parental test 5: everything stays locked when reading the PIN record %s',
  async (_, readPin) => {
    const { services } = await installLockedLibrary();
    const { getSecret } = services.secrets;
    services.secrets.getSecret = (key) => (key === PIN_SECRET_KEY ? readPin() : getSecret(key));
    await renderApp({ services });
    await findButton(/^Harbor TV/);

    await pressButton('XXX · Locked');

    expect(await screen.findByText('Your PIN could not be read')).toBeOnTheScreen();
    expect(listLockedContent()).toEqual([]);
  }
);

it('parental test 5: a restore asks for a new PIN and the credentials, and keeps favorites and history', async () => {
  const { services, playlistUrl } = await installLockedLibrary();
  await deleteAllSecrets(services.secrets);
  await deleteFiles(services.files, 'catalogs', () => true);
  await renderApp({ services });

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
