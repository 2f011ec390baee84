import { ENGINES } from '~/playback/engineCapabilities';
import type { EngineName } from '~/services/player';

import { createFilmRequest } from './downloads';
import { assertEqual, assertInRange, waitForDuration } from '../assertions';
import { SkippedCheckError, type CheckContext, type Contract } from '../check';
import {
  createUniqueName,
  fetchActivity,
  getMediaUrl,
  getRefusedUrl,
  USER_AGENT,
} from '../fixtures';
import { createSource, mountEngine, type MountedEngine } from '../mountEngine';

// The media has a keyframe every 4 s.
const TOLERANCE_SEC = 5;

const getFilmUrl = (context: CheckContext) => getMediaUrl(context, 'movie', '1.mp4');

function skipInBrowser({ platform }: CheckContext, reason: string): void {
  if (platform === 'web') throw new SkippedCheckError(reason);
}

function getTracksUrl(context: CheckContext): string {
  skipInBrowser(context, 'A browser lists no embedded tracks.');
  return getMediaUrl(context, 'movie', 'tracks.mkv');
}

function createRawChannelUrl(context: CheckContext): string {
  skipInBrowser(context, 'A browser cannot play raw MPEG-TS.');
  return getMediaUrl(context, 'live', createUniqueName('.ts'));
}

function assertNear(name: string, actualSec: number, expectedSec: number): void {
  assertInRange(name, actualSec, expectedSec - TOLERANCE_SEC, expectedSec + TOLERANCE_SEC);
}

async function assertAdvances(engine: MountedEngine): Promise<void> {
  const first = await engine.waitForEvent('progress');
  await engine.waitForEvent('progress', ({ positionSec }) => positionSec > first.positionSec + 0.5);
}

export function createEngineContract(engineName: EngineName, title: string): Contract {
  async function startStream(context: CheckContext, uri: string, startPositionSec = 0) {
    const engine = mountEngine(context, engineName, { uri, startPositionSec });
    await engine.waitForEvent('started');
    return engine;
  }

  /** Takes as long as the app waits before it opens the next stream. */
  async function releaseStream(engine: MountedEngine): Promise<void> {
    engine.setProps({ source: null });
    await engine.waitForEvent('released');
    await waitForDuration(ENGINES[engineName].disconnectDelayMs);
  }

  return {
    title,
    checks: [
      {
        title: 'Starts a movie at 12:00',
        async run(context: CheckContext): Promise<void> {
          const engine = await startStream(context, getFilmUrl(context), 720);

          assertNear('positionSec', (await engine.waitForEvent('progress')).positionSec, 720);
        },
      },
      {
        title: 'Seeks to 5:00',
        async run(context: CheckContext): Promise<void> {
          const engine = await startStream(context, getFilmUrl(context));
          await engine.waitForEvent('progress', ({ durationSec }) => durationSec !== null);

          engine.setProps({ seekRequest: { positionSec: 300 } });

          const event = await engine.waitForEvent(
            'progress',
            ({ positionSec }) => positionSec > 60
          );
          assertNear('positionSec', event.positionSec, 300);
        },
      },
      {
        title: 'Plays a live HLS channel',
        async run(context: CheckContext): Promise<void> {
          await assertAdvances(await startStream(context, getMediaUrl(context, 'live', '1.m3u8')));
        },
      },
      {
        title: 'Plays a raw MPEG-TS channel',
        async run(context: CheckContext): Promise<void> {
          await assertAdvances(await startStream(context, createRawChannelUrl(context)));
        },
      },
      {
        title: 'Plays a downloaded movie to its end',
        async run(context: CheckContext): Promise<void> {
          const { files } = context.services;
          const request = createFilmRequest(context);
          await files.downloadFile(request);

          const engine = await startStream(context, files.getFileUri(request.destination), 957);

          await engine.waitForEvent('ended');
        },
      },
      {
        title: 'Lists two audio tracks and a subtitle track',
        async run(context: CheckContext): Promise<void> {
          const engine = mountEngine(context, engineName, { uri: getTracksUrl(context) });

          await engine.waitForEvent(
            'tracks-changed',
            (event) => event.audioTracks.length === 2 && event.subtitleTracks.length === 1
          );
        },
      },
      {
        title: "Sends the playlist's user-agent",
        async run(context: CheckContext): Promise<void> {
          skipInBrowser(context, 'A browser cannot set the user-agent.');
          const uri = getMediaUrl(context, 'movie', createUniqueName('.mp4'));

          await startStream(context, uri);

          assertEqual('userAgent', (await fetchActivity(context, uri)).userAgent, USER_AGENT);
        },
      },
      {
        title: 'Reports a refused stream as failed',
        async run(context: CheckContext): Promise<void> {
          const engine = mountEngine(context, engineName, { uri: getRefusedUrl(context) });

          await engine.waitForEvent('failed');
        },
      },
      {
        title: 'Closes its connection before the next stream would open',
        async run(context: CheckContext): Promise<void> {
          const uri = createRawChannelUrl(context);
          const engine = await startStream(context, uri);
          assertEqual('isOpen', (await fetchActivity(context, uri)).isOpen, true);

          await releaseStream(engine);

          assertEqual('isOpen', (await fetchActivity(context, uri)).isOpen, false);
        },
      },
      {
        title: 'Plays another stream after a release',
        async run(context: CheckContext): Promise<void> {
          const engine = await startStream(context, getFilmUrl(context));
          await releaseStream(engine);

          engine.setProps({ source: createSource(getMediaUrl(context, 'series', '1.mp4')) });

          await engine.waitForEvent('started');
          await assertAdvances(engine);
        },
      },
    ],
  };
}
