import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import cors from 'cors';
import express, { Router, type Request, type RequestHandler } from 'express';
import type { DirectoryName, FileLocation, FileService } from '~/services/files';
import type { MediaTransferService } from '~/services/mediaTransfers';
import type { SqlConnection, SqlService } from '~/services/sql';
import { HttpStatusError } from '~/utils/errors';

import type { DownloadEvent } from './storageProtocol';
import { createNodeMediaTransfers } from '../node/createNodeMediaTransfers';
import { createNodeStorageServices } from '../node/createNodeStorageServices';
import { getFilePath } from '../node/filePaths';
import { startServer, type RunningServer } from '../node/startServer';

type StorageServerOptions = { port?: number; allowedOrigins: string[]; dataDirectory: string };

const PATH_SEGMENT_PATTERN = /^\w[\w.-]*$/;

/** Runs the preview's SQL and file calls, because SQLite in the browser has no FTS5. */
export function startStorageServer({
  port,
  allowedOrigins,
  dataDirectory,
}: StorageServerOptions): Promise<RunningServer> {
  const routersByProfileId = new Map<string, Router>();

  function createProfileRouter(profileId: string): Router {
    const profileDirectory = path.join(dataDirectory, checkPathSegment(profileId));
    const { sql, files } = createNodeStorageServices(profileDirectory);
    const router = Router().use(createSqlRouter(sql), createFileRouter(files, profileDirectory));
    routersByProfileId.set(profileId, router);
    return router;
  }

  const app = express()
    .use((request, response, next) =>
      allowedOrigins.some((origin) => isFromOrigin(request, origin))
        ? next()
        : response.sendStatus(403)
    )
    .use(
      cors({ origin: allowedOrigins, maxAge: 7200 }),
      express.raw({ limit: '500mb' }),
      express.json({ limit: '50mb', type: '*/*' })
    )
    .use('/:profileId', (request: Request<{ profileId: string }>, response, next) => {
      const { profileId } = request.params;
      const router = routersByProfileId.get(profileId) ?? createProfileRouter(profileId);
      router(request, response, next);
    })
    .use(((error, _request, response, _next) =>
      response.status(500).send(String(error))) satisfies express.ErrorRequestHandler);

  return startServer(app, { port, host: '127.0.0.1' });
}

/** An `img` or `video` element sends only its page's origin, as the `Referer`. */
function isFromOrigin(request: Request, origin: string): boolean {
  if (request.get('Origin') !== undefined) return request.get('Origin') === origin;
  return request.method === 'GET' && request.get('Referer') === `${origin}/`;
}

function checkPathSegment(segment: string): string {
  if (!PATH_SEGMENT_PATTERN.test(segment)) throw new Error(`Invalid path segment=${segment}`);
  return segment;
}

function parseLocation({ directory, name }: { directory: string; name: string }): FileLocation {
  return { directory: checkPathSegment(directory) as DirectoryName, name: checkPathSegment(name) };
}

function createSqlRouter(sql: SqlService): Router {
  const connections = new Map<number, SqlConnection>();
  let lastConnectionId = 0;

  function getConnection(connectionId: number): SqlConnection {
    const connection = connections.get(connectionId);
    if (!connection) throw new Error(`No open connection has connectionId=${connectionId}`);
    return connection;
  }

  return Router()
    .post('/sql/open', async ({ body }, response) => {
      const connection = await sql.openConnection(parseLocation(body));
      connections.set(++lastConnectionId, connection);
      response.json(lastConnectionId);
    })
    .post('/sql/execute', async ({ body }, response) => {
      response.json(await getConnection(body.connectionId).executeSql(body.sql, body.parameters));
    })
    .post('/sql/script', async ({ body }, response) => {
      await getConnection(body.connectionId).executeScript(body.script);
      response.end();
    })
    .post('/sql/close', async ({ body }, response) => {
      await getConnection(body.connectionId).close();
      connections.delete(body.connectionId);
      response.end();
    })
    .post('/sql/rollback-all', async (_request, response) => {
      // ROLLBACK fails on a connection that has no open transaction.
      await Promise.allSettled(
        [...connections.values()].map((connection) => connection.executeScript('ROLLBACK'))
      );
      response.end();
    });
}

function createFileRouter(files: FileService, profileDirectory: string): Router {
  return Router()
    .get('/files/:directory', async ({ params }, response) => {
      response.json(await files.listFileNames(checkPathSegment(params.directory) as DirectoryName));
    })
    .get('/files/:directory/:name', ({ params }, response) => {
      response.sendFile(getFilePath(profileDirectory, parseLocation(params)), {
        dotfiles: 'allow',
        headers: { 'Cache-Control': 'no-store' },
      });
    })
    .put('/files/:directory/:name', async ({ params, body }, response) => {
      await files.writeText(parseLocation(params), body.text);
      response.end();
    })
    .put('/files/:directory/:name/upload', async ({ params, body }, response) => {
      await writeFile(getFilePath(profileDirectory, parseLocation(params)), body ?? '');
      response.end();
    })
    .post('/files/:directory/:name/move', async ({ params, body }, response) => {
      await files.moveFile(parseLocation(params), parseLocation(body));
      response.end();
    })
    .delete('/files/:directory/:name', async ({ params }, response) => {
      await files.deleteFile(parseLocation(params));
      response.end();
    })
    .get('/files/:directory/:name/size', async ({ params }, response) => {
      response.json(await files.getFileSize(parseLocation(params)));
    })
    .post('/files/:directory/:name/range', async ({ params, body }, response) => {
      response.end(await files.readRange(parseLocation(params), body.offset, body.byteCount));
    })
    .get('/disk-space', async (_request, response) => {
      response.json(await files.getDiskSpace());
    })
    .post('/files/:directory/:name', createDownloadHandler(files.downloadFile))
    .post(
      '/files/:directory/:name/transfer',
      createDownloadHandler(createNodeMediaTransfers(profileDirectory).transferFile)
    );
}

function createDownloadHandler(
  downloadFile: MediaTransferService['transferFile']
): RequestHandler<{ directory: string; name: string }> {
  return async ({ params, body }, response) => {
    const sendEvent = (event: DownloadEvent) => response.write(`${JSON.stringify(event)}\n`);
    const controller = new AbortController();
    response.on('close', () => controller.abort());
    await downloadFile({
      ...body,
      destination: parseLocation(params),
      signal: controller.signal,
      onProgress: (receivedBytes, totalBytes) => sendEvent({ receivedBytes, totalBytes }),
    }).catch((error: unknown) =>
      sendEvent(
        error instanceof HttpStatusError
          ? { httpStatus: error.status }
          : { errorMessage: String(error) }
      )
    );
    response.end();
  };
}
