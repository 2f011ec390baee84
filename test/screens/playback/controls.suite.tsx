import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTimeouts, fakeTimeouts } from '../../fakeTimeouts';
import { performGesture } from '../../performGesture';
import {
  advanceClock,
  findEpisodeId,
  launchPlayer,
  startConnection,
  waitForConnection,
} from '../../playerActions';
import { installPlaylist, renderAppWithPlaylist } from '../../renderApp';
import { LANDSCAPE, PORTRAIT, setWindow } from '../../setWindow';
import { pressButton, queryButton } from '../../userActions';

const playMovie = async () => startConnection(await launchPlayer('movie', 'movie:203'), 1, 3600);

async function playThirdEpisode() {
  const installation = await installPlaylist();
  const episodeId = await findEpisodeId(installation, 'Harbor Crossing', { season: 1, number: 3 });
  return startConnection(await launchPlayer('episode', episodeId, { installation }), 1, 90);
}

async function selectOption(groupLabel, name) {
  const group = (await screen.findAllByLabelText(groupLabel)).at(-1);
  await fireEvent.press(within(group).getByRole('radio', { name }));
}

async function playUntilSleepTimerEnds() {
  const player = await playMovie();
  await pressButton('Playback options');
  await selectOption('Sleep timer', '15 min');
  advanceClock(900_000);
  await player.emitProgress(900, 3600);
  return player;
}

function emitAudioTracks(player, audioTracks) {
  return player.emitEvent({
    type: 'tracks-changed',
    audioTracks,
    subtitleTracks: [],
    defaultAudioTrackId: null,
  });
}

describe('Player', () => {
  it('acceptance check 6: a movie stopped at 5:00 resumes at 5:00', async () => {
    const { player } = (await renderAppWithPlaylist({ initialUrl: '/movies' })).services;
    await pressButton(/^Deep Hush/);
    await pressButton('Play');
    await startConnection(player, 1, 3600);
    await player.emitProgress(300, 3600);

    await pressButton('Back');
    await pressButton(/^Resume/);

    expect(await waitForConnection(player, 2)).toMatchObject({ startPositionSec: 300 });
    expect(screen.getByText('5:00')).toBeOnTheScreen();
  });

  it('acceptance check 7: the countdown appears at the end of S1E3, and S1E4 plays', async () => {
    const player = await playThirdEpisode();

    await player.emitProgress(80, 90);
    expect(screen.getByText('Next episode in 10 s')).toBeOnTheScreen();
    advanceClock(10_000);
    await player.emitEvent({ type: 'ended' });

    expect((await waitForConnection(player, 2)).uri).toMatch(/\/30103\.mp4$/);
    expect(screen.getByRole('heading', { name: 'Fog Signal' })).toBeOnTheScreen();
  });

  it.each([PORTRAIT, LANDSCAPE])('cancels the countdown inside a panel in %j', async (window) => {
    await setWindow(window);
    const player = await playThirdEpisode();
    await pressButton('Subtitles');
    await player.emitProgress(80, 90);

    await pressButton('Cancel');

    expect(screen.queryByText(/^Next episode in/)).toBeNull();
  });

  it('acceptance check 8: 2x and +15 set the rate to 2 and add 15 s to the position', async () => {
    const player = await playMovie();
    await player.emitProgress(100, 3600);

    await pressButton('Speed 1x');
    await selectOption('Speed', '2x');
    await pressButton('Close');
    await pressButton('Forward 15 seconds');

    expect(player.props).toMatchObject({ rate: 2, seekRequest: { positionSec: 115 } });
    expect(screen.getByText('1:55')).toBeOnTheScreen();
  });

  it('skips back on a double tap on the left half', async () => {
    const player = await playMovie();
    await player.emitProgress(100, 3600);

    await performGesture('video-double-tap', { absoluteX: 20 });

    expect(player.props.seekRequest).toMatchObject({ positionSec: 85 });
  });

  it('selects the remembered audio language and label in the next episode', async () => {
    const player = await playThirdEpisode();
    await emitAudioTracks(player, [
      { id: '1', label: '', language: 'en' },
      { id: '2', label: '5.1', language: 'tr' },
    ]);
    await pressButton('Audio');
    await selectOption('Audio', 'Türkçe · 5.1');
    await pressButton('Close');

    await pressButton('Next episode');
    await waitForConnection(player, 2);
    await emitAudioTracks(player, [
      { id: '6', label: '5.1', language: 'English' },
      { id: '7', label: '', language: 'Turkish' },
      { id: '8', label: '5.1', language: 'Turkish' },
    ]);

    expect(player.props.audioTrackId).toBe('8');
  });

  it('points to the system setting when picture-in-picture is denied', async () => {
    const player = await playMovie();
    player.isPictureInPictureAllowed = false;
    fakeTimeouts();

    await pressButton('Picture-in-picture');
    await advanceTimeouts(1500);
    await pressButton('Open settings');

    expect(player.openPictureInPictureSettings).toHaveBeenCalled();
  });

  it('says that VLC has no picture-in-picture', async () => {
    const player = await playMovie();
    await pressButton('Playback options');
    await selectOption('Player engine', 'VLC');
    await pressButton('Close');
    await startConnection(player, 2, 3600);

    await pressButton('Picture-in-picture');

    expect(screen.getByText('VLC has no picture-in-picture.')).toBeOnTheScreen();
  });

  it('closes the playback options when the sleep timer ends', async () => {
    await playUntilSleepTimerEnds();

    expect(screen.queryByRole('heading', { name: 'Playback' })).toBeNull();
  });

  it('continues at the position from "Keep watching" after the sleep timer', async () => {
    const player = await playUntilSleepTimerEnds();

    await pressButton('Keep watching');

    expect(await waitForConnection(player, 2)).toMatchObject({ startPositionSec: 900 });
  });
});

describe("the Player's controls", () => {
  async function playForDuration(durationMs, { isScreenReaderEnabled = false } = {}) {
    const player = await launchPlayer('movie', 'movie:203');
    player.isScreenReaderEnabled.mockResolvedValue(isScreenReaderEnabled);
    await waitForConnection(player, 1);
    fakeTimeouts();
    await player.startStream(3600);
    await advanceTimeouts(durationMs);
    return player;
  }

  it('hide after 4 s of playback', async () => {
    await playForDuration(3999);
    expect(queryButton('Pause')).toBeOnTheScreen();

    await advanceTimeouts(1);

    expect(queryButton('Pause')).toBeNull();
  });

  it('stay visible with a screen reader', async () => {
    await playForDuration(4000, { isScreenReaderEnabled: true });

    expect(queryButton('Pause')).toBeOnTheScreen();
  });

  it('reappear when the system pauses playback', async () => {
    const player = await playForDuration(4000);

    await player.emitEvent({ type: 'paused-changed', isPaused: true });

    expect(queryButton('Play')).toBeOnTheScreen();
  });
});
