import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ExpoVideoEngine } from './ExpoVideoEngine';
import {
  nativeVideo,
  resetNativeVideo,
  setPictureInPicture,
} from '../../../../test/doubles/expoVideo';
import { createSource, renderEngine } from '../../../../test/renderEngine';

jest.mock('expo-video', () => jest.requireActual('../../../../test/doubles/expoVideo'));

async function openStream(props) {
  return { ...(await renderEngine(ExpoVideoEngine, props)), player: nativeVideo.player };
}

/** Returns a started stream with an empty list of events. */
async function startStream() {
  const engine = await openStream();
  engine.player.finishLoading({ durationSec: 960 });
  engine.events.length = 0;
  return engine;
}

beforeEach(resetNativeVideo);

describe('outside the app', () => {
  it('displays the title on the lock screen', async () => {
    const { player } = await openStream();

    expect(player).toMatchObject({
      showNowPlayingNotification: true,
      staysActiveInBackground: true,
      source: { metadata: { title: 'Deep Hush', artist: '2023' } },
    });
  });

  it('displays nothing when nowPlaying is null', async () => {
    const { player } = await openStream({ nowPlaying: null });

    expect(player.source.metadata).toBeUndefined();
    expect(player.showNowPlayingNotification).toBe(false);
    expect(nativeVideo.viewProps.startsPictureInPictureAutomatically).toBe(false);
  });

  it.each([
    [true, { isPaused: false }],
    [false, { isPaused: true }],
    [false, { source: null }],
    [false, { isAudioOnly: true }],
  ])('sets automatic picture-in-picture to %s for %j', async (expected, props) => {
    await openStream(props);

    expect(nativeVideo.viewProps.startsPictureInPictureAutomatically).toBe(expected);
  });

  it('keeps automatic picture-in-picture on while the window is open', async () => {
    const { setProps } = await startStream();
    await act(() => setPictureInPicture(true));

    await setProps({ source: null });

    expect(nativeVideo.viewProps.startsPictureInPictureAutomatically).toBe(true);
  });

  it.each([
    ['allowed', [{ type: 'picture-in-picture-changed', isActive: true }]],
    ['denied', []],
    ['unsupported', []],
  ])('when picture-in-picture is %s, emits %j', async (availability, expectedEvents) => {
    const { handle, events } = await startStream();
    nativeVideo.pictureInPicture = availability;

    await act(async () => handle.startPictureInPicture());

    expect(events).toEqual(expectedEvents);
  });
});

describe('a change of source in picture-in-picture', () => {
  async function openNextSource() {
    const engine = await startStream();
    await act(() => setPictureInPicture(true));
    await engine.setProps({ source: null });
    await engine.setProps({ source: createSource('http://tv.example/2.mp4') });
    return engine;
  }

  it('keeps the window open', async () => {
    const { player, getEventTypes } = await openNextSource();

    player.finishLoading();

    expect(nativeVideo.isWindowOpen).toBe(true);
    expect(getEventTypes().slice(1)).toEqual(['released', 'tracks-changed', 'started', 'progress']);
  });

  it('reports no position of the previous item, which iOS still holds', async () => {
    const { player, getEventTypes } = await openNextSource();

    player.emit('statusChange', { status: 'readyToPlay' });

    expect(getEventTypes().includes('progress')).toBe(Platform.OS !== 'ios');
  });

  it('closes every connection when the next source fails to start', async () => {
    const { player, setProps } = await openNextSource();

    player.emit('statusChange', { status: 'error' });
    await setProps({ source: null });

    expect(player.source).toBeNull();
  });

  it('closes the connection when no source follows', async () => {
    const { player, setProps } = await startStream();
    await act(() => setPictureInPicture(true));
    await setProps({ source: null });

    await setProps({ expectsSource: false });

    expect(player.source).toBeNull();
  });
});

describe("Android's foreground service", () => {
  it('survives a reconnect in the background', async () => {
    const { player, setProps } = await startStream();
    nativeVideo.isInBackground = true;

    await setProps({ source: null });
    await setProps({ source: createSource() });

    expect(player.hasForegroundService).toBe(Platform.OS === 'android');
  });

  it('ends when no source follows', async () => {
    const { player, setProps } = await startStream();

    await setProps({ source: null, expectsSource: false });

    expect(player.hasForegroundService).toBe(false);
  });
});
