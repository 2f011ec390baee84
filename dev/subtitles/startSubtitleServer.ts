import type { IncomingHttpHeaders } from 'node:http';

import cors from 'cors';
import express from 'express';

import { createApiRouter, type SubtitleApiState } from './apiRouter';
import { CATALOG_FILES, formatSrt } from './catalog';
import { startServer, type ListenOptions, type RunningServer } from '../node/startServer';

/** Tests change the server's behavior by mutating these collections. */
type SubtitleServerState = SubtitleApiState & {
  /** Each request is answered with the next of these statuses. */
  faultStatuses: number[];
  requests: { url: string; headers: IncomingHttpHeaders }[];
};

type SubtitleServer = RunningServer & SubtitleServerState;

/**
 * A stand-in for OpenSubtitles. `POST /faults/429` fails the next request with that status, and
 * `DELETE /downloads` resets the server's download counts.
 */
export async function startSubtitleServer(options?: ListenOptions): Promise<SubtitleServer> {
  const state: SubtitleServerState = {
    accountsByToken: new Map(),
    downloadCounts: new Map(),
    faultStatuses: [],
    requests: [],
  };

  const app = express()
    .use(cors({ exposedHeaders: 'Retry-After' }))
    .post('/faults/:status', ({ params }, response) => {
      state.faultStatuses.push(Number(params.status));
      response.sendStatus(204);
    })
    .delete('/downloads', (_request, response) => {
      state.downloadCounts.clear();
      response.sendStatus(204);
    })
    .use(({ url, headers }, response, next) => {
      state.requests.push({ url, headers });
      const status = state.faultStatuses.shift();
      if (status === undefined) return next();
      if (status === 429) response.set('Retry-After', '1');
      response.status(status).json({ message: `Fault with status=${status}` });
    })
    .use('/api/v1', createApiRouter(state))
    .get('/files/:fileId', ({ params }, response) => {
      const file = CATALOG_FILES.find(({ fileId }) => fileId === Number(params.fileId));
      if (file) response.type('application/x-subrip').send(formatSrt(file));
      else response.sendStatus(404);
    });

  return { ...(await startServer(app, options)), ...state };
}
