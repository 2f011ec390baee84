import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import type { Track } from 'react-native-vlc-media-player';
import { createVlcSource, type OpeningOptions } from '~/device/player/vlc/vlcSource';
import { toMediaTracks } from '~/device/player/vlc/vlcTracks';

import { createTemporaryDirectory } from '../node/createTemporaryDirectory';
import { DEMO_ACCOUNT } from '../provider/accounts';
import { startProvider, type Provider } from '../provider/startProvider';
import { assertInRange } from '../selfTest/assertions';

type PlayOptions = Partial<OpeningOptions> & {
  userAgent?: string;
  durationMs?: number;
  audioTrackId?: number;
  subtitleUri?: string;
};

type PlayResult = {
  firstPositionMs: number;
  audioTracks: Track[];
  textTracks: Track[];
  subtitlePixelCount: number;
  whitePictureAtMs?: number;
  toneAtMs?: number;
};

// Debian's python3-vlc is installed for this interpreter only.
const PYTHON_PATH = process.env.PYTHON_PATH ?? '/usr/bin/python3';
const PLAYBACK_TIMEOUT_MS = 30_000;
const LOGIN = `${DEMO_ACCOUNT.username}/${DEMO_ACCOUNT.password}`;
const TRACKS_PATH = `/movie/${LOGIN}/tracks.mkv`;

let provider: Provider;

async function playStream(urlPath: string, options: PlayOptions = {}): Promise<PlayResult> {
  const source = createVlcSource(
    { uri: provider.url + urlPath, headers: { 'User-Agent': options.userAgent ?? 'Seyir' } },
    { startPositionSec: 0, audioDelayMs: 0, subtitleScalePercent: 100, ...options },
    'linux'
  );
  const { stdout } = await promisify(execFile)(
    PYTHON_PATH,
    [path.join(__dirname, 'play_stream.py'), JSON.stringify({ source, durationMs: 0, ...options })],
    { timeout: PLAYBACK_TIMEOUT_MS }
  );
  return JSON.parse(stdout);
}

async function countSubtitlePixels(subtitleScalePercent: number): Promise<number> {
  const filePath = path.join(createTemporaryDirectory(), 'Kış ışığı.srt');
  writeFileSync(filePath, '1\n00:00:00,000 --> 00:00:06,000\nKış ışığı\n');
  const options = { subtitleUri: pathToFileURL(filePath).href, subtitleScalePercent };
  return (await playStream(TRACKS_PATH, { ...options, durationMs: 1500 })).subtitlePixelCount;
}

describe("libVLC with the adapter's options", { concurrency: 3 }, () => {
  before(async () => {
    provider = await startProvider();
  });
  after(() => provider.close());

  for (const urlPath of [
    `/live/${LOGIN}/101.m3u8`,
    `/live/${LOGIN}/102.ts`,
    `/series/${LOGIN}/1.mp4`,
  ])
    it(`plays ${path.basename(urlPath)} with the playlist's user-agent`, async () => {
      await playStream(urlPath, { userAgent: 'Box/1 (TV)' });

      assert.equal(provider.requests.find(({ url }) => url === urlPath)?.userAgent, 'Box/1 (TV)');
    });

  it('starts at startPositionSec', async () => {
    const result = await playStream(`/movie/${LOGIN}/201.mp4`, { startPositionSec: 720 });

    assertInRange('firstPositionMs', result.firstPositionMs, 718_000, 722_000);
  });

  it('names its tracks in the form that the adapter parses', async () => {
    const { audioTracks, textTracks } = await playStream(TRACKS_PATH);

    assert.deepEqual(toMediaTracks([...audioTracks, ...textTracks]), [
      { id: '1', label: 'Turkish', language: 'Turkish' },
      { id: '2', label: 'Commentary', language: 'English' },
      { id: '3', label: 'English', language: 'English' },
    ]);
  });

  it('selects the silent audio track, and no subtitles', async () => {
    const result = await playStream(TRACKS_PATH, { audioTrackId: 2, durationMs: 2500 });

    assert.deepEqual([result.toneAtMs, result.subtitlePixelCount], [undefined, 0]);
  });

  it('draws a subtitle file with about four times the area at 200%', async () => {
    const [normal, large] = await Promise.all([countSubtitlePixels(100), countSubtitlePixels(200)]);

    assertInRange('areaRatio', large / normal, 3, 8);
  });

  for (const audioDelayMs of [-1000, 1000])
    it(`shifts the tone from its picture by audioDelayMs=${audioDelayMs}`, async () => {
      const options = { audioDelayMs, durationMs: 3200 };
      const { toneAtMs = NaN, whitePictureAtMs = NaN } = await playStream(TRACKS_PATH, options);

      assertInRange('shiftMs', toneAtMs - whitePictureAtMs, audioDelayMs - 600, audioDelayMs + 600);
    });
});
