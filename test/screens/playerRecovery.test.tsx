import { act, screen } from '@testing-library/react-native';

import { ONE_CONNECTION_ACCOUNT } from '../../dev/provider/accounts';
import { getPlaylistUrl } from '../../dev/provider/urls';
import { formatPlaylist } from '../formatPlaylist';
import { enableParentalControls, enterPin } from '../parentalActions';
import { advanceClock, openItem, playItem, waitForConnection } from '../playerActions';
import { installPlaylist, renderApp, renderAppWithPlaylist } from '../renderApp';
import { setAppState } from '../setAppState';
import { provider, serveBody } from '../testProvider';
import { findButton, pressButton } from '../userActions';

async function failBothEngines(player) {
  for (const connectionCount of [1, 2]) {
    await waitForConnection(player, connectionCount);
    await player.emitEvent({ type: 'failed' });
  }
}

it('opens the alternate engine from "Try other engine"', async () => {
  const player = await openItem(await renderAppWithPlaylist(), 'movie', 'Deep Hush');
  await failBothEngines(player);

  await pressButton('Try other engine');

  expect(await waitForConnection(player, 3)).toMatchObject({ engine: 'alt' });
});

it('says that the subscription is in use on another device', async () => {
  const playlistUrl = getPlaylistUrl(provider.url, ONE_CONNECTION_ACCOUNT);
  const player = await openItem(await renderAppWithPlaylist({ playlistUrl }), 'movie', 'Deep Hush');
  provider.openStreams.push({ username: ONE_CONNECTION_ACCOUNT.username, fileName: '101.ts' });

  await failBothEngines(player);

  expect(await screen.findByText(/in use on another device/)).toBeOnTheScreen();
});

it('displays "No connection" until the network returns, and then plays', async () => {
  const installation = await renderAppWithPlaylist();
  const { connectivity } = installation.services;
  await act(() => connectivity.setState({ isConnected: false }));
  const player = await openItem(installation, 'live', 'Kuzey News');
  expect(await screen.findByRole('heading', { name: 'No connection' })).toBeOnTheScreen();

  await act(() => connectivity.setState({ isConnected: true }));

  expect((await waitForConnection(player, 1)).uri).toMatch(/\/101\.m3u8$/);
});

it('moves 20 channels after 20 rapid presses', async () => {
  const entries = Array.from({ length: 25 }, (_, index) => ({ name: `Channel ${index}` }));
  const playlistUrl = serveBody(formatPlaylist(entries));
  await playItem(await renderAppWithPlaylist({ playlistUrl }), 'live', 'Channel 0');

  for (let pressCount = 0; pressCount < 20; pressCount++) await pressButton('Next channel');

  expect(await screen.findByRole('heading', { name: 'Channel 20' })).toBeOnTheScreen();
});

it('moves a failed channel to a variant, with a notice', async () => {
  const player = await openItem(await renderAppWithPlaylist(), 'live', 'Volta Sport 2');

  await failBothEngines(player);
  await waitForConnection(player, 3);
  await player.startStream();

  expect(player.props.source.uri).toMatch(/\/111\.m3u8$/);
  expect(screen.getByText(/Playing Volta Sport 2 HD instead/)).toBeOnTheScreen();
});

it('plays another channel from the list of a failed channel', async () => {
  const player = await openItem(await renderAppWithPlaylist(), 'live', 'Kuzey News');
  await failBothEngines(player);

  await pressButton('Channels');
  await pressButton(/^Yaban Nature/);

  expect((await waitForConnection(player, 3)).uri).toMatch(/\/103\.m3u8$/);
  expect(await findButton(/^Yaban Nature/)).toBeSelected();
});

it('reopens a locked movie at its position after the background and the PIN', async () => {
  const installation = await installPlaylist();
  await enableParentalControls(installation.services);
  await renderApp({ services: installation.services });
  const player = await openItem(installation, 'movie', 'Tax Returns Explained', { startSec: 0 });
  await enterPin();
  await waitForConnection(player, 1);
  await player.startStream(3600);
  await player.emitProgress(200, 3600);

  await setAppState('background');
  advanceClock(60_000);
  await setAppState('active');
  await enterPin();

  expect(await waitForConnection(player, 2)).toMatchObject({ startPositionSec: 200 });
});

it('says that a DRM entry is protected', async () => {
  const url =
    '#KODIPROP:inputstream.adaptive.license_type=com.widevine.alpha\nhttp://tv.example/1.mpd';
  const playlistUrl = serveBody(formatPlaylist([{ name: 'Kuzey News', url }]));

  await openItem(await renderAppWithPlaylist({ playlistUrl }), 'live', 'Kuzey News');

  expect(await screen.findByText('This stream is protected')).toBeOnTheScreen();
});

it('skips in an archive without a duration by requesting it from the next minute', async () => {
  const attributes = 'catchup="append" catchup-source="?from={utc}&duration={duration}"';
  const playlistUrl = serveBody(formatPlaylist([{ name: 'Kuzey News', attributes }]));
  const start = { catchupStartSec: 1_700_000_000, catchupDurationSec: 3600 };
  const player = await openItem(
    await renderAppWithPlaylist({ playlistUrl }),
    'live',
    'Kuzey News',
    start
  );
  await waitForConnection(player, 1);
  await player.startStream();

  await pressButton('Forward 15 seconds');

  expect((await waitForConnection(player, 2)).uri).toMatch(/from=1700000060&duration=3540$/);
  expect(screen.getByText('1:00')).toBeOnTheScreen();
});
