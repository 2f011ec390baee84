import path from 'node:path';

import { Router } from 'express';

import { findAccount, type ProviderAccount } from './accounts';

export const MEDIA_DIRECTORY = path.join(__dirname, '../media');

const SEGMENT_COUNT = 30;
const SEGMENT_DURATION_SEC = 4;
const WINDOW_SEGMENT_COUNT = 8;

/** Serves the same live loop for every channel, one film for every movie, and one episode. */
export function createStreamRouter(accounts: ProviderAccount[]): Router {
  const sendOptions = { root: MEDIA_DIRECTORY };
  return Router()
    .get('/segments/:sequence.ts', ({ params }, response) => {
      response
        .type('video/mp2t')
        .sendFile(`live/${Number(params.sequence) % SEGMENT_COUNT}.mpegts`, sendOptions);
    })
    .get('/:kind/:username/:password/:fileName', ({ params }, response, next) => {
      if (!findAccount(accounts, params)) response.sendStatus(401);
      else if (params.kind === 'live')
        response.type('application/vnd.apple.mpegurl').send(formatLiveManifest(Date.now()));
      else if (params.kind === 'movie') response.sendFile('film.mp4', sendOptions);
      else if (params.kind === 'series') response.sendFile('episode.mp4', sendOptions);
      else next();
    });
}

/** Returns a sliding window over the looped segments, as a live encoder publishes it. */
function formatLiveManifest(nowMs: number): string {
  const firstSequence = Math.floor(nowMs / 1000 / SEGMENT_DURATION_SEC);
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${SEGMENT_DURATION_SEC}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequence}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(firstSequence / SEGMENT_COUNT)}`,
  ];
  for (let sequence = firstSequence; sequence < firstSequence + WINDOW_SEGMENT_COUNT; sequence++) {
    if (sequence > firstSequence && sequence % SEGMENT_COUNT === 0)
      lines.push('#EXT-X-DISCONTINUITY');
    lines.push(`#EXTINF:${SEGMENT_DURATION_SEC}.000,`, `/segments/${sequence}.ts`);
  }
  return `${lines.join('\n')}\n`;
}
