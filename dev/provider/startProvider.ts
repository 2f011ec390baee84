import path from 'node:path';

import cors from 'cors';
import express from 'express';

import { DEFAULT_ACCOUNTS, findAccount, type ProviderAccount } from './accounts';
import { createFaultRouter, type Fault } from './faults';
import { formatM3u } from './formatM3u';
import { createGuideRouter } from './guide/guideRouter';
import { createMediaFaultRouter, type MediaFaults } from './mediaFaults';
import { createPlayerApiRouter } from './playerApi';
import { sendText } from './sendText';
import { createStreamRouter, type OpenStream } from './streams';
import { getRequestOrigin } from './urls';
import { startServer, type ListenOptions, type RunningServer } from '../node/startServer';

/** Tests change the provider's behavior by mutating these collections. */
type ProviderState = {
  accounts: ProviderAccount[];
  faults: Fault[];
  /** The same for `xmltv.php` and `get_short_epg`. */
  guideFaults: Fault[];
  mediaFaults: MediaFaults;
  /**
   * Fixed response bodies by path. They take precedence over the routes. An array is sent in
   * chunks, without a declared length.
   */
  bodiesByPath: Map<string, string | Buffer | string[]>;
  /** Fixed `player_api.php` bodies by action. The key of the sign-in request is the empty string. */
  bodiesByAction: Map<string, string>;
  /** An added entry simulates another device that uses the account. */
  openStreams: OpenStream[];
  requests: { url: string; userAgent: string | undefined; range: string | undefined }[];
};

/** The response of `GET /activity/FILE_NAME`. The headers are those of the stream's last request. */
export type StreamActivity = { isOpen: boolean; userAgent?: string; range?: string };

function getStreamActivity(state: ProviderState, fileName: string): StreamActivity {
  const request = state.requests.findLast(({ url }) => url.endsWith(`/${fileName}`));
  const isOpen = state.openStreams.some((stream) => stream.fileName === fileName);
  return { isOpen, userAgent: request?.userAgent, range: request?.range };
}

export type Provider = RunningServer & ProviderState;

export async function startProvider(options?: ListenOptions): Promise<Provider> {
  const state: ProviderState = {
    accounts: [...DEFAULT_ACCOUNTS],
    faults: [],
    guideFaults: [],
    mediaFaults: {},
    bodiesByPath: new Map(),
    bodiesByAction: new Map(),
    openStreams: [],
    requests: [],
  };

  const guideRouter = createGuideRouter(state.accounts, state.guideFaults);
  const app = express()
    .use(cors({ exposedHeaders: ['Content-Range', 'ETag'] }))
    .use('/artwork', express.static(path.join(__dirname, '../artwork'), { maxAge: '1d' }))
    .get('/activity/:fileName', ({ params }, response) => {
      response.set('Cache-Control', 'no-store').json(getStreamActivity(state, params.fileName));
    })
    .use((request, _response, next) => {
      state.requests.push({
        url: request.url,
        userAgent: request.get('User-Agent'),
        range: request.get('Range'),
      });
      next();
    })
    // The app requests the guide in the background, where it must not consume a fault.
    .use((request, response, next) => {
      if (state.bodiesByPath.has(request.path)) next();
      else guideRouter(request, response, next);
    })
    .use(createMediaFaultRouter(state.mediaFaults))
    .use(createFaultRouter(state.faults))
    .use(async (request, response, next) => {
      const body = state.bodiesByPath.get(request.path);
      if (body === undefined) next();
      else if (Array.isArray(body)) await sendText(response, body);
      else response.end(body);
    })
    .get('/player_api.php', ({ query }, response, next) => {
      const body = state.bodiesByAction.get(String(query.action ?? ''));
      if (body === undefined) next();
      else response.end(body);
    })
    .get('/get.php', async (request, response) => {
      const account = findAccount(state.accounts, request.query);
      if (!account) return response.sendStatus(401);
      if (account.status) return response.sendStatus(403);
      await sendText(
        response.type('audio/x-mpegurl'),
        formatM3u(getRequestOrigin(request), account)
      );
    })
    .use(createPlayerApiRouter(state.accounts, state.openStreams))
    .use(createStreamRouter(state.accounts, state.openStreams, state.mediaFaults));

  return { ...(await startServer(app, options)), ...state };
}
