import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findTmdbDetails } from '~/api/tmdbLookup';
import { getPlayerHref } from '~/components/navigation/hrefs';
import { updateCategories } from '~/parental/categories';
import { settingsStore$ } from '~/store/store-settings';

import { fakeScheduleDate, renderWithGuide } from './guideSchedule';
import { createFakeTmdb } from '../../fakes/createFakeTmdb';
import { formatPlaylist } from '../../formatPlaylist';
import { enableParentalControls, enterPin } from '../../parentalActions';
import { performGesture } from '../../performGesture';
import {
  advanceClock,
  launchPlayer,
  startConnection,
  waitForConnection,
} from '../../playerActions';
import { installPlaylist } from '../../renderApp';
import { serveBody } from '../../testProvider';
import { findButton, navigateTo, pressButton } from '../../userActions';
import { listHistory, listVersions } from '../../viewerLibrary';

const MOVIE_ID = 'movie:203';
const CHANNEL_ID = 'live;TR | News;TR: Kuzey SD';
const ENTRIES = [
  { name: 'TR: Kuzey SD', group: 'TR | News', url: 'http://tv.example/sd.m3u8' },
  { name: 'TR: Kuzey HD', group: 'TR | News', url: 'http://tv.example/hd.m3u8' },
  { name: 'TR: Kuzey FHD', group: 'TR | Premium', url: 'http://tv.example/fhd.m3u8' },
  { name: 'TR: Lodos', group: 'TR | News' },
];

const chooseOption = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

async function playChannel() {
  const installation = await installPlaylist(serveBody(formatPlaylist(ENTRIES)));
  const player = await launchPlayer('live', CHANNEL_ID, { installation });
  return { ...installation, player: await startConnection(player, 1) };
}

async function playMovie(installation) {
  const player = await launchPlayer('movie', MOVIE_ID, { installation });
  await startConnection(player, 1, 3600);
  await player.emitProgress(300, 3600);
  return player;
}

async function leaveAndReturn(player) {
  for (const label of ['Next channel', 'Last channel']) {
    const connectionCount = player.connections.length + 1;
    await pressButton(label);
    await startConnection(player, connectionCount);
  }
}

describe('the Quality sheet', () => {
  it('marks Automatic, and the version that plays', async () => {
    await playChannel();

    await pressButton('Quality · FHD');

    expect(await screen.findByRole('radio', { name: /^Automatic/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'FHD · TR: Kuzey FHD · Playing' })).not.toBeChecked();
  });

  it('stores a choice for the channel', async () => {
    const { player } = await playChannel();
    await pressButton(/^Quality/);
    await chooseOption(/^SD/);
    await startConnection(player, 2);
    await pressButton('Close');

    await leaveAndReturn(player);

    expect(player.props.source.uri).toBe('http://tv.example/sd.m3u8');
  });

  it('neither plays nor offers a version that becomes locked', async () => {
    const { player, services, storage, playlistId } = await playChannel();
    await pressButton(/^Quality/);

    await act(async () => {
      await enableParentalControls(services);
      await updateCategories(storage, playlistId, ['live;TR | Premium'], { locked: true });
    });

    expect((await waitForConnection(player, 2)).uri).toBe('http://tv.example/hd.m3u8');
    expect(screen.queryByText('TR: Kuzey FHD')).toBeNull();
  });
});

describe('catch-up of a merged channel', () => {
  beforeEach(fakeScheduleDate);

  it('uses the only version with an archive', async () => {
    const { player } = await renderWithGuide(
      `/player?itemType=live&itemId=${encodeURIComponent(CHANNEL_ID)}`,
      [
        { ...ENTRIES[0], attributes: 'tvg-id="kuzey.tr"' },
        { ...ENTRIES[1], attributes: 'catchup="shift"' },
        ENTRIES[2],
      ]
    );
    await startConnection(player, 1);

    await pressButton('Start over');

    expect((await waitForConnection(player, 2)).uri).toMatch(/\/hd\.m3u8\?utc=/);
  });
});

describe('the status bar', () => {
  it('is light on the Player in the light theme', async () => {
    settingsStore$.theme.set('light');

    await playMovie();

    const nativeScreens = screen.container.queryAll(({ props }) => props.statusBarStyle);
    expect(nativeScreens.at(-1).props.statusBarStyle).toBe('light');
  });
});

describe('the picture', () => {
  it('keeps its mode for the channel', async () => {
    const { player } = await playChannel();
    await pressButton('Playback options');
    await chooseOption('4:3');
    await pressButton('Close');

    await leaveAndReturn(player);

    expect(player.props.pictureMode).toBe('4:3');
  });

  it('fills the frame after a pinch outwards', async () => {
    const player = await playMovie();

    await performGesture('video-pinch', { scale: 1.4 });

    expect(player.props.pictureMode).toBe('fill');
  });
});

describe('audio delay and subtitle size', () => {
  it('apply on VLC at the same position', async () => {
    const player = await playMovie();
    await pressButton('Playback options');
    await pressButton('Switch to VLC');
    await startConnection(player, 2, 3600);

    await pressButton('Audio delay: decrease');
    await pressButton('Subtitle size: increase');
    advanceClock(1000);

    expect(await waitForConnection(player, 3)).toMatchObject({
      engine: 'alt',
      startPositionSec: 300,
    });
    expect(player.props).toMatchObject({ audioDelayMs: -100, subtitleScalePercent: 125 });
  });
});

describe('Open in another app', () => {
  async function pressOpen() {
    await pressButton('Playback options');
    await pressButton('Open in another app');
  }

  it('closes the stream before it passes the URL', async () => {
    const { player } = await playChannel();

    await pressOpen();

    await waitFor(() =>
      expect(player.openInAnotherApp).toHaveBeenCalledWith('http://tv.example/fhd.m3u8')
    );
    expect(player.engine).toBeNull();
  });

  it('asks only once', async () => {
    const { player, services } = await playChannel();
    await pressOpen();
    await pressButton('Watch here');
    await startConnection(player, 2);

    await pressOpen();

    await findButton('Watch here');
    expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  it('keeps playing when the viewer declines', async () => {
    const { player, services } = await playChannel();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressOpen();

    expect(player.engine).toBe('native');
  });

  it('waits for the PIN', async () => {
    const installation = await installPlaylist();
    await enableParentalControls(installation.services);
    const player = await playMovie(installation);
    await pressOpen();
    expect(player.engine).toBe('native');

    await enterPin();

    await waitFor(() => expect(player.openInAnotherApp).toHaveBeenCalled());
  });

  it('continues at the position when no app can open the stream', async () => {
    const player = await playMovie();
    player.openInAnotherApp.mockRejectedValue(new Error('ActivityNotFoundException'));

    await pressOpen();

    expect(await waitForConnection(player, 2)).toMatchObject({ startPositionSec: 300 });
    expect(screen.getByText('No app on this device can open the stream.')).toBeOnTheScreen();
  });
});

describe("a movie's progress", () => {
  it('stays after Start over and Back', async () => {
    const installation = await installPlaylist();
    const player = await playMovie(installation);
    await navigateTo(getPlayerHref('movie', MOVIE_ID, { startSec: 0 }));
    await startConnection(player, 2, 3600);
    await player.emitProgress(2, 3600);

    await pressButton('Back');

    await navigateTo(getPlayerHref('movie', MOVIE_ID));
    expect(await waitForConnection(player, 3)).toMatchObject({ startPositionSec: 300 });
  });

  it("is not saved for a 70 s clip when TMDB's details say 1 h 41 min", async () => {
    const installation = await installPlaylist();
    const { title, year } = (await listVersions(installation)).find(({ id }) => id === MOVIE_ID);
    const client = createFakeTmdb();
    client.addTitle('movie', { title, year, durationSec: 6060 });
    await findTmdbDetails(
      { client, database: installation.storage.userDatabase, language: 'en' },
      { type: 'movie', title, year, providerTmdbId: null }
    );
    const player = await launchPlayer('movie', MOVIE_ID, { installation });
    await startConnection(player, 1, 70);

    await player.emitProgress(70, 70);
    await player.emitEvent({ type: 'ended' });

    await findButton('Retry');
    expect(await listHistory(installation)).toEqual([]);
  });
});
