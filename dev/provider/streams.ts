import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Router, type Request, type Response } from 'express';
import isEmpty from 'lodash/isEmpty';
import pull from 'lodash/pull';

import { findAccount, type ProviderAccount } from './accounts';
import { sendFaultyMedia, type MediaFaults } from './mediaFaults';

const MEDIA_DIRECTORY = path.join(__dirname, '../media');

const SEGMENT_COUNT = 30;
export const SEGMENT_DURATION_SEC = 4;
const WINDOW_SEGMENT_COUNT = 8;
const CONNECTION_LIMIT_STATUS = 458;

/** One response that is being sent. */
export type OpenStream = { username: string; fileName: string };

/** A player sends overlapping range requests for one file. They count as one connection. */
export function countConnections(openStreams: OpenStream[], account: ProviderAccount): number {
  const accountStreams = openStreams.filter(({ username }) => username === account.username);
  return new Set(accountStreams.map(({ fileName }) => fileName)).size;
}

/** Serves the same live loop for every channel, one film for every movie, and one episode. */
export function createStreamRouter(
  accounts: ProviderAccount[],
  openStreams: OpenStream[],
  mediaFaults: MediaFaults
): Router {
  const sendOptions = { root: MEDIA_DIRECTORY };

  function sendMedia(request: Request, response: Response, fileName: string): void {
    if (isEmpty(mediaFaults)) return response.sendFile(fileName, sendOptions);
    const file = mediaFaults.body ?? readFileSync(path.join(MEDIA_DIRECTORY, fileName));
    sendFaultyMedia(request, response, file, mediaFaults);
  }

  return Router()
    .get('/segments/:sequence.ts', ({ params }, response) => {
      response.type('video/mp2t').sendFile(getSegmentPath(Number(params.sequence)), sendOptions);
    })
    .get('/:kind/:username/:password/:fileName', (request, response, next) => {
      const { params } = request;
      const account = findAccount(accounts, params);
      if (!account) return response.sendStatus(401);
      if (account.status) return response.sendStatus(403);

      const stream = { username: account.username, fileName: params.fileName };
      const connectionCount = countConnections([...openStreams, stream], account);
      if (connectionCount > (account.maxConnectionCount ?? Infinity))
        return response.status(CONNECTION_LIMIT_STATUS).end();
      openStreams.push(stream);
      response.on('close', () => pull(openStreams, stream));

      if (params.kind === 'live' && params.fileName.endsWith('.ts')) sendRawLiveStream(response);
      else if (params.kind === 'live')
        response.type('application/vnd.apple.mpegurl').send(formatLiveManifest(Date.now()));
      else if (params.fileName === 'tracks.mkv') sendMedia(request, response, 'tracks.mkv');
      else if (params.fileName.endsWith('.stalled.mp4')) sendStalledFilm(request, response);
      else if (params.kind === 'movie') sendMedia(request, response, 'film.mp4');
      else if (params.kind === 'series') sendMedia(request, response, 'episode.mp4');
      else next();
    });
}

/** Stalls in the middle of the film, unless the request resumes with a range. */
function sendStalledFilm(request: Request, response: Response): void {
  const film = readFileSync(path.join(MEDIA_DIRECTORY, 'film.mp4'));
  const interruption = { type: 'stall', offset: Math.floor(film.length / 2) } as const;
  response.set('Accept-Ranges', 'bytes');
  sendFaultyMedia(request, response, film, request.get('Range') ? {} : { interruption });
}

function getSegmentPath(sequence: number): string {
  return `live/${sequence % SEGMENT_COUNT}.mpegts`;
}

/** Sends the looped segments as one endless response, at the rate of playback. */
function sendRawLiveStream(response: Response): void {
  let sequence = 0;
  const sendSegment = () =>
    response.write(readFileSync(path.join(MEDIA_DIRECTORY, getSegmentPath(sequence++))));

  response.type('video/mp2t');
  while (sequence < WINDOW_SEGMENT_COUNT) sendSegment();
  const timer = setInterval(sendSegment, SEGMENT_DURATION_SEC * 1000);
  response.on('close', () => clearInterval(timer));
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
    ...formatSegmentLines(firstSequence, WINDOW_SEGMENT_COUNT),
  ];
  return `${lines.join('\n')}\n`;
}

export function formatSegmentLines(firstSequence: number, segmentCount: number): string[] {
  const lines = [];
  for (let sequence = firstSequence; sequence < firstSequence + segmentCount; sequence++) {
    if (sequence > firstSequence && sequence % SEGMENT_COUNT === 0)
      lines.push('#EXT-X-DISCONTINUITY');
    lines.push(`#EXTINF:${SEGMENT_DURATION_SEC}.000,`, `/segments/${sequence}.ts`);
  }
  return lines;
}
