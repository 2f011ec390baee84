import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { VLCPlayer } from 'react-native-vlc-media-player';

import { createVlcEngine } from './createVlcEngine';
import { finishRelease, nativeVlc } from '../../../../test/doubles/NativeVlcView';
import { createSource, measurePicture, renderEngine } from '../../../../test/renderEngine';

jest.mock('react-native-vlc-media-player', () => {
  const { NativeVlcView } = jest.requireActual('../../../../test/doubles/NativeVlcView');
  const spy = jest
    .spyOn(jest.requireActual('react-native'), 'requireNativeComponent', 'get')
    .mockReturnValue(() => NativeVlcView);
  const library = jest.requireActual('react-native-vlc-media-player');
  spy.mockRestore();
  return library;
});

const VlcEngine = createVlcEngine(VLCPlayer);

const SUBTITLE_URI = 'file:///data/My%20App/subtitles/a.srt';
const SUBTITLE_PATH = '/data/My App/subtitles/a.srt';
const TRACKS = {
  audioTracks: [
    { id: 0, name: 'Track 1 - [Turkish]' },
    { id: 258, name: 'Commentary - [English]' },
  ],
  audioTrackId: 258,
  textTracks: [{ id: 3, name: 'Track 1' }],
};

const emitNativeEvent = (...event) => act(async () => nativeVlc.view.emit(...event));
const emitProgress = (currentTime, duration = 960_000) =>
  emitNativeEvent('Progress', { currentTime, duration });

async function openStream(props) {
  nativeVlc.players = [];
  return { ...(await renderEngine(VlcEngine, props)), player: nativeVlc.players[0] };
}

/** Returns a started stream with an empty list of events. */
async function startStream(props) {
  const engine = await openStream(props);
  nativeVlc.view.emitLoad(TRACKS);
  await emitProgress(250);
  const [tracks] = engine.events.splice(0);
  return { ...engine, tracks };
}

describe('opening', () => {
  it('passes the headers and the start position as media options', async () => {
    const source = createSource(undefined, { Referer: 'http://site.example/canlı' });

    const { player } = await openStream({ source, startPositionSec: 720.4 });

    expect(player.mediaOptions).toEqual([
      ':http-user-agent=Box/1',
      ':http-referrer=http://site.example/canlı',
      ':start-time=720',
    ]);
  });

  it("turns off libVLC's log, which quotes the URL", async () => {
    const { player } = await openStream();

    expect(player.initOptions).toContain('--verbose=-1');
  });

  it('selects the OpenGL output only on Android', async () => {
    const { player } = await openStream();

    expect(player.initOptions.includes('--vout=gles2,none')).toBe(Platform.OS === 'android');
  });

  it('decodes in hardware', async () => {
    const { player } = await openStream();

    expect(player.hasHardwareDecoder).toBe(true);
  });

  it('encodes the characters that NSURL rejects', async () => {
    const { player } = await openStream({ source: createSource('http://tv.example/Kış 1.mkv') });

    expect(player.uri).toBe('http://tv.example/K%C4%B1%C5%9F%201.mkv');
  });

  it('keeps one native player across renders', async () => {
    const { setProps } = await startStream();

    await setProps({ rate: 2, startPositionSec: 300, audioDelayMs: 100, pictureMode: 'fill' });

    expect(nativeVlc.players).toHaveLength(1);
  });
});

describe('starting', () => {
  it('emits started, then progress in seconds', async () => {
    const { events } = await openStream({ startPositionSec: 720 });

    await emitProgress(720_250);

    expect(events).toEqual([
      { type: 'started' },
      { type: 'progress', positionSec: 720.25, durationSec: 960 },
    ]);
  });

  it.each([0, -1])('ignores progress at %d ms, which precedes playback', async (currentTime) => {
    const { events } = await openStream();

    await emitProgress(currentTime, 0);

    expect(events).toEqual([]);
  });

  it('seeks, and reports no position, when the stream ignored the start time', async () => {
    const { player, events } = await openStream({ startPositionSec: 720 });

    await emitProgress(250);
    await emitProgress(500);

    expect(player.seekFractions).toEqual([0.75]);
    expect(events).toEqual([]);
  });

  it('applies the initial pause, rate, audio track and subtitle file after the start', async () => {
    const props = { isPaused: true, rate: 1.5, audioTrackId: '0', subtitleUri: SUBTITLE_URI };

    const { player } = await startStream(props);

    expect(player).toMatchObject({
      isPaused: true,
      rate: 1.5,
      audioTrackId: 0,
      textTrack: { path: SUBTITLE_PATH },
    });
  });

  it.each(['Error', 'Stopped', 'End'])('emits failed for %s before the start', async (name) => {
    const { events } = await openStream();

    await emitNativeEvent(name);

    expect(events).toEqual([{ type: 'failed' }]);
  });
});

describe('the picture', () => {
  it.each([
    ['fit', null, [800, 300]],
    ['fill', null, [800, 450]],
    ['16:9', '16:9', [800, 300]],
  ])('in pictureMode=%s has aspectRatio=%s at %j', async (pictureMode, aspectRatio, size) => {
    const { player, setProps } = await startStream({ pictureMode: '4:3' });
    await act(() => nativeVlc.view.emitLoad({ videoSize: { width: 1280, height: 720 } }));

    await setProps({ pictureMode });

    expect([player.aspectRatio, await measurePicture()]).toEqual([aspectRatio, size]);
  });

  it('gets its initial ratio after the start', async () => {
    const { player } = await startStream({ pictureMode: '4:3' });

    expect(player.aspectRatio).toBe('4:3');
  });
});

describe('seeking', () => {
  it('sends each of three seeks to the same position as a fraction', async () => {
    const { player, setProps } = await startStream();

    for (let count = 0; count < 3; count++) await setProps({ seekRequest: { positionSec: 240 } });

    expect(player.seekFractions).toEqual([0.25, expect.closeTo(0.25, 5), 0.25]);
  });

  it('does not seek again when other props change', async () => {
    const { player, setProps } = await startStream();
    await setProps({ seekRequest: { positionSec: 240 } });

    await setProps({ isPaused: true, seekRequest: null });

    expect(player.seekFractions).toEqual([0.25]);
  });

  it('limits a seek beyond the end', async () => {
    const { player, setProps } = await startStream();

    await setProps({ seekRequest: { positionSec: 970 } });

    expect(player.seekFractions).toEqual([0.9999]);
  });
});

describe('tracks', () => {
  it('reports the tracks and the playing audio track, without the Disable entry', async () => {
    const { tracks } = await startStream();

    expect(tracks).toEqual({
      type: 'tracks-changed',
      audioTracks: [
        { id: '0', label: 'Turkish', language: 'Turkish' },
        { id: '258', label: 'Commentary', language: 'English' },
      ],
      subtitleTracks: [{ id: '3', label: '', language: null }],
      defaultAudioTrackId: '258',
    });
  });

  it('reports absent track arrays as empty', async () => {
    const { events } = await openStream();

    nativeVlc.view.emitLoad();

    expect(events).toMatchObject([{ audioTracks: [], subtitleTracks: [] }]);
  });

  it('keeps the audio track when audioTrackId returns to null', async () => {
    const { player, setProps } = await startStream({ audioTrackId: '258' });

    await setProps({ audioTrackId: null });

    expect(player.audioTrackId).toBe(258);
  });

  it('does not list a subtitle file as an embedded track', async () => {
    const { events } = await startStream({ subtitleUri: SUBTITLE_URI });

    nativeVlc.view.emitLoad();

    expect(events[0].subtitleTracks).toMatchObject([{ id: '3' }]);
  });

  it.each([
    [null, null],
    ['3', { id: 3, name: 'Track 1' }],
  ])('returns from a subtitle file to subtitleTrackId=%s', async (subtitleTrackId, expected) => {
    const { player, setProps } = await startStream({ subtitleTrackId });
    await setProps({ subtitleUri: SUBTITLE_URI });

    await setProps({ subtitleUri: null });

    expect(player.textTrack).toEqual(expected);
  });

  it('displays the same subtitle file again after it was turned off', async () => {
    const { player, setProps } = await startStream({ subtitleUri: SUBTITLE_URI });
    await setProps({ subtitleUri: null });

    await setProps({ subtitleUri: SUBTITLE_URI });

    expect(player.textTrack).toMatchObject({ path: SUBTITLE_PATH });
  });
});

describe('stopping', () => {
  it('reports a pause by the system', async () => {
    const { events } = await startStream();

    await emitNativeEvent('Paused');

    expect(events).toEqual([{ type: 'paused-changed', isPaused: true }]);
  });

  it('emits ended once for End followed by Stopped', async () => {
    const { events } = await startStream();

    await emitNativeEvent('End');
    await emitNativeEvent('Stopped');

    expect(events).toEqual([{ type: 'ended' }]);
  });

  it('emits released when the native view has unmounted', async () => {
    const { player, events, setProps } = await startStream();

    await setProps({ source: null });

    expect(player.isReleased).toBe(true);
    expect(events).toEqual([{ type: 'released' }]);
  });

  it('starts the next source with its props once a stalled player is released', async () => {
    const { player, setProps } = await startStream({ rate: 2 });
    player.isStalled = true;
    await setProps({ source: null });
    await setProps({ source: createSource() });

    finishRelease(player);
    await emitProgress(250);

    expect(nativeVlc.players).toMatchObject([{ isReleased: true }, { rate: 2 }]);
  });

  it('plays the next source after Stopped has paused the view', async () => {
    const { setProps } = await startStream();
    await emitNativeEvent('Stopped');

    await setProps({ source: null });
    await setProps({ source: createSource() });

    expect(nativeVlc.players).toMatchObject([{ isReleased: true }, { isPaused: false }]);
  });
});
