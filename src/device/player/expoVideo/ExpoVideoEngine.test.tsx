import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ExpoVideoEngine } from './ExpoVideoEngine';
import { nativeVideo, resetNativeVideo } from '../../../../test/doubles/expoVideo';
import { createSource, measurePicture, renderEngine } from '../../../../test/renderEngine';

jest.mock('expo-video', () => jest.requireActual('../../../../test/doubles/expoVideo'));

const TURKISH = { id: '1', language: 'tr', label: 'Turkish' };
const ENGLISH = { id: '2', language: 'en', label: 'English', name: 'English 5.1', isDefault: true };
const MEDIA = { durationSec: 960, audioTracks: [TURKISH, ENGLISH], subtitleTracks: [TURKISH] };

async function openStream(props) {
  return { ...(await renderEngine(ExpoVideoEngine, props)), player: nativeVideo.player };
}

/** Returns a started stream with an empty list of events. */
async function startStream(props) {
  const engine = await openStream(props);
  engine.player.finishLoading(MEDIA);
  const [tracks] = engine.events.splice(0);
  return { ...engine, tracks };
}

beforeEach(() => {
  resetNativeVideo();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('starting', () => {
  it('emits started, then progress at startPositionSec', async () => {
    const { player, events } = await openStream({ startPositionSec: 720 });

    player.finishLoading(MEDIA);

    expect(events.slice(1)).toEqual([
      { type: 'started' },
      { type: 'progress', positionSec: 720, durationSec: 960 },
    ]);
  });

  it('seeks again, and reports no position, when the first seek was dropped', async () => {
    const { player, getEventTypes } = await openStream({ startPositionSec: 720 });
    player.currentTime = 0;

    player.finishLoading(MEDIA);

    expect(player.currentTime).toBe(720);
    expect(getEventTypes()).toEqual(['tracks-changed', 'tick']);
  });

  it('does not move a live stream from its live edge', async () => {
    const { player, setProps } = await openStream({ source: null });
    player.addListener('statusChange', () => (player.currentTime = 28));

    await setProps({ source: createSource() });

    expect(player.currentTime).toBe(28);
  });

  it('emits tick instead of progress while the source loads', async () => {
    const { player, events } = await openStream();

    player.advanceTo(0);

    expect(events).toEqual([{ type: 'tick' }]);
  });

  it('reports an unknown duration as null', async () => {
    const { player, events } = await openStream();

    player.finishLoading();

    expect(events.at(-1)).toEqual({ type: 'progress', positionSec: 0, durationSec: null });
  });

  it('emits failed without the message of the error', async () => {
    const { player, events } = await openStream();

    player.emit('statusChange', { status: 'error', error: { message: 'http://tv.example/a/b' } });

    expect(events).toEqual([{ type: 'failed' }]);
  });
});

describe('controls', () => {
  it('stays paused when the rate changes', async () => {
    const { player, setProps } = await startStream({ isPaused: true });

    await setProps({ rate: 2 });

    expect(player.playing).toBe(false);
  });

  it('resumes at the chosen rate and the original pitch', async () => {
    const { player, setProps } = await startStream({ isPaused: true, rate: 2 });

    await setProps({ isPaused: false });

    expect([player.playing, player.playbackRate, player.preservesPitch]).toEqual([true, 2, true]);
  });

  it('repeats a seek to the same position', async () => {
    const { player, setProps } = await startStream();
    await setProps({ seekRequest: { positionSec: 300 } });
    player.advanceTo(310);

    await setProps({ seekRequest: { positionSec: 300 } });

    expect(player.currentTime).toBe(300);
  });
});

describe('tracks', () => {
  it('reports the default audio track before one is assigned', async () => {
    const { tracks } = await startStream();

    expect(tracks.audioTracks[1]).toEqual({
      id: tracks.defaultAudioTrackId,
      label: 'English 5.1',
      language: 'en',
    });
  });

  it("does not report the previous source's audio track as the default", async () => {
    const { player, events, tracks, setProps } = await startStream();
    await setProps({ audioTrackId: tracks.audioTracks[1].id });
    await setProps({ source: null, audioTrackId: null });

    await setProps({ source: createSource() });
    player.finishLoading({ audioTracks: [TURKISH] });

    expect(events).toContainEqual(
      expect.objectContaining({ defaultAudioTrackId: tracks.audioTracks[0].id })
    );
  });

  it('selects tracks by their reported ids', async () => {
    const { player, tracks, setProps } = await startStream();

    await setProps({
      audioTrackId: tracks.audioTracks[1].id,
      subtitleTrackId: tracks.subtitleTracks[0].id,
    });

    expect([player.audioTrack.language, player.subtitleTrack.language]).toEqual(['en', 'tr']);
  });

  it('keeps audio enabled when audioTrackId returns to null', async () => {
    const { player, tracks, setProps } = await startStream();
    await setProps({ audioTrackId: tracks.audioTracks[0].id });

    await setProps({ audioTrackId: null });

    expect(player.isAudioEnabled).toBe(true);
  });

  it('selects the subtitle track again on the next source', async () => {
    const { player, tracks, setProps } = await startStream();
    await setProps({ subtitleTrackId: tracks.subtitleTracks[0].id });

    await setProps({ source: null });
    await setProps({ source: createSource() });
    player.finishLoading(MEDIA);

    expect(player.subtitleTrack.language).toBe('tr');
  });
});

describe('a codec without a decoder', () => {
  const markUnsupported = (track) => ({ ...track, isSupported: false });

  it.each([
    [true, [{ isSupported: false }]],
    [false, [{ isSupported: false }, { isSupported: true }]],
    [false, []],
  ])('emits unsupported=%s for the video tracks %j', async (expected, videoTracks) => {
    const { player, getEventTypes } = await openStream();

    player.finishLoading({ videoTracks });

    expect(getEventTypes().includes('unsupported')).toBe(expected);
  });

  it('is reported on Android when every audio track has it', async () => {
    const { player, getEventTypes } = await openStream();

    player.finishLoading({ audioTracks: [TURKISH, ENGLISH].map(markUnsupported) });

    expect(getEventTypes().includes('unsupported')).toBe(Platform.OS === 'android');
  });

  it('is reported on Android when its audio track is selected', async () => {
    const { player, events, getEventTypes, setProps } = await openStream();
    player.finishLoading({ audioTracks: [markUnsupported(TURKISH), ENGLISH] });

    await setProps({ audioTrackId: events[0].audioTracks[0].id });

    expect(getEventTypes().includes('unsupported')).toBe(Platform.OS === 'android');
  });
});

it.each([
  ['fit', 'contain', [800, 300]],
  ['fill', 'cover', [800, 300]],
  ['16:9', 'fill', [533, 300]],
  ['4:3', 'fill', [400, 300]],
])('displays pictureMode=%s with contentFit=%s at %j', async (pictureMode, contentFit, size) => {
  await startStream({ pictureMode });

  expect([nativeVideo.viewProps.contentFit, await measurePicture()]).toEqual([contentFit, size]);
});

describe('system pauses', () => {
  it('reports a pause that no timeUpdate follows', async () => {
    const { player, events } = await startStream();

    player.emit('playingChange', { isPlaying: false });
    jest.advanceTimersByTime(250);

    expect(events).toEqual([{ type: 'paused-changed', isPaused: true }]);
  });

  it('reports a resume while timers are suspended', async () => {
    const { player, events } = await startStream({ isPaused: true });

    player.emit('playingChange', { isPlaying: true });
    jest.setSystemTime(Date.now() + 500);
    player.advanceTo(0.5);

    expect(events).toContainEqual({ type: 'paused-changed', isPaused: false });
  });

  it('does not report buffering as a pause', async () => {
    const { player, events } = await startStream();

    player.emit('statusChange', { status: 'loading' });
    player.emit('playingChange', { isPlaying: false });
    jest.advanceTimersByTime(1000);

    expect(events).toEqual([]);
  });

  it('does not report the end as a pause', async () => {
    const { player, events } = await startStream();

    player.emit('playingChange', { isPlaying: false });
    player.emit('playToEnd');
    jest.advanceTimersByTime(1000);

    expect(events).toEqual([{ type: 'ended' }]);
  });
});

describe('closing', () => {
  it('emits released, and not ended, for a null source', async () => {
    const { events, setProps } = await startStream();

    await setProps({ source: null });

    expect(events).toEqual([{ type: 'released' }]);
  });

  it('does not clear a player that has had no source', async () => {
    const { events } = await openStream({ source: null });

    expect(events).toEqual([]);
  });

  it('keeps emitting tick between two sources', async () => {
    const { player, events, setProps } = await startStream();
    await setProps({ source: null });

    player.advanceTo(0);

    expect(events.at(-1)).toEqual({ type: 'tick' });
  });

  it('opens the next source on the same player, without an overlap', async () => {
    const { player, setProps } = await startStream();

    await setProps({ source: null });
    await setProps({ source: createSource('http://tv.example/2.mp4') });

    expect(player).toMatchObject({ source: { uri: 'http://tv.example/2.mp4' }, overlapCount: 0 });
  });

  it('ignores a playToEnd that precedes the start', async () => {
    const { player, events } = await openStream();

    player.emit('playToEnd');

    expect(events).toEqual([]);
  });

  it('does not call a released player when its source finishes loading', async () => {
    const { player, setProps, unmount } = await openStream({ source: null, startPositionSec: 720 });
    let resolveReplacement;
    player.replaceAsync = () => new Promise((resolve) => (resolveReplacement = resolve));
    await setProps({ source: createSource() });

    await unmount();
    await act(async () => resolveReplacement());

    expect(player).toMatchObject({ isReleased: true, currentTime: 0 });
  });
});
