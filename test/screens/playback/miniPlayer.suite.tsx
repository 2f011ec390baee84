import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { lockPolicy } from '~/data/lockPolicy';
import { settingsStore$ } from '~/store/store-settings';

import { formatPlaylist } from '../../formatPlaylist';
import { installLockedLibrary, listLockedContent } from '../../lockedLibrary';
import { enableParentalControls } from '../../parentalActions';
import { performGesture } from '../../performGesture';
import { launchPlayer, startConnection } from '../../playerActions';
import { installPlaylist, renderApp } from '../../renderApp';
import { leaveAppAndReturn } from '../../setAppState';
import { pauseNextRead } from '../../subscription';
import { serveBody } from '../../testProvider';
import { addM3uPlaylist } from '../../testStorage';
import { findButton, navigateTo, pressButton, queryButton } from '../../userActions';

async function dockChannel(installation, channelId = 'live:101') {
  const player = await startConnection(await launchPlayer('live', channelId, { installation }), 1);
  await pressButton('Back');
  await findButton('Stop playback');
  return player;
}

const playMovie = async () => startConnection(await launchPlayer('movie', 'movie:203'), 1, 3600);

async function expectPlaybackToStop(player) {
  await waitFor(() => expect(queryButton('Stop playback')).toBeNull());
  expect(player.props).toBeNull();
}

describe('the mini player', () => {
  it.each(['native', 'alt'])('keeps one stream across a sheet and back, on %s', async (engine) => {
    settingsStore$.engine.set(engine);
    const player = await dockChannel();

    await pressButton('Categories');
    expect(queryButton('Stop playback')).toBeNull();
    await act(() => router.back());
    await pressButton(/^Open player · Kuzey News/);

    expect(await findButton('Full screen')).toBeOnTheScreen();
    expect(player.connections).toMatchObject([{ engine }]);
  });

  it('continues a movie after a downward swipe', async () => {
    const player = await playMovie();

    await performGesture('video-swipe', { translationX: 0, translationY: 120 });

    expect(await findButton('Open player · Deep Hush')).toBeOnTheScreen();
    expect(player.props).toMatchObject({ isPaused: false, nowPlaying: { title: 'Deep Hush' } });
  });

  it('does not continue a movie after Back', async () => {
    const player = await playMovie();

    await pressButton('Back');

    await expectPlaybackToStop(player);
  });

  it('pauses', async () => {
    const player = await dockChannel();

    await pressButton('Pause');

    expect(player.props.isPaused).toBe(true);
  });

  it('says that there is no connection', async () => {
    const installation = await installPlaylist();
    const player = await dockChannel(installation);

    await act(() => installation.services.connectivity.setState({ isConnected: false }));
    await player.emitEvent({ type: 'failed' });

    expect(await findButton('Open player · Kuzey News · No connection')).toBeOnTheScreen();
  });

  it.each(['Stop playback', 'Delete: Home', 'Refresh: Home'])('stops on "%s"', async (label) => {
    const player = await dockChannel();
    await navigateTo('/playlists');

    await pressButton(label);

    await expectPlaybackToStop(player);
  });

  it('stops when another playlist is chosen', async () => {
    const installation = await installPlaylist();
    const playlistUrl = serveBody(formatPlaylist([{ name: 'Volta' }]));
    await addM3uPlaylist(installation.storage, playlistUrl, 'Travel');
    const player = await dockChannel(installation);
    await navigateTo('/playlists');

    await fireEvent.press(await screen.findByRole('radio', { name: /^Travel/ }));

    await expectPlaybackToStop(player);
  });

  it('lock rule 2: stops a channel that a refresh moves to a locked category', async () => {
    const serveChannel = (group) =>
      serveBody(
        formatPlaylist([
          { name: 'TR: Kuzey', group },
          { name: 'TR: Volta', group: 'News' },
        ]),
        '/moving.m3u'
      );
    const { services } = await installPlaylist(serveChannel('News'));
    await enableParentalControls(services);
    const { player } = await renderApp({ services, initialUrl: '/playlists' });
    serveChannel('Late Night');
    const pause = pauseNextRead(services.files);
    await pressButton('Refresh: Home');
    await pause.paused;
    await pressButton('Continue in background');
    await navigateTo('/');
    await pressButton(/^Kuzey/);
    await startConnection(player, 1);
    await pressButton('Back');

    pause.resume();

    await expectPlaybackToStop(player);
  });

  it('lock rule 4: stops a locked channel when the unlock ends', async () => {
    const { services, ids } = await installLockedLibrary();
    lockPolicy.startUnlock();
    const player = await dockChannel({ services }, ids['Midnight Harbor TV']);

    await leaveAppAndReturn();

    await expectPlaybackToStop(player);
    expect(listLockedContent()).toEqual([]);
  });
});
