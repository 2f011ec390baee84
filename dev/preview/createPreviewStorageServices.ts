import { createIndexedSecretStore } from '~/db/user/secretIndex';
import {
  READ_CHUNK_BYTES,
  type DownloadRequest,
  type FileLocation,
  type FileService,
} from '~/services/files';
import type { MediaTransferService } from '~/services/mediaTransfers';
import type { SecretStore } from '~/services/secrets';
import type { Services, StorageServices } from '~/services/services';
import type { SqlService } from '~/services/sql';
import { HttpStatusError } from '~/utils/errors';

import { PORTS } from '../ports';
import type { DownloadEvent } from './storageProtocol';

type SendRequest = (
  method: string,
  path: string,
  body?: object,
  signal?: AbortSignal
) => Promise<Response>;

const PROFILE_ID_KEY = 'preview.profileId';

const localStorageSecretStore: SecretStore = {
  getSecret: async (key) => localStorage.getItem(`secret.${key}`),
  setSecret: async (key, value) => localStorage.setItem(`secret.${key}`, value),
  deleteSecret: async (key) => localStorage.removeItem(`secret.${key}`),
};

/** Sends SQL and file calls to the storage server, which keeps one directory per browser profile. */
export function createPreviewStorageServices(): StorageServices & Pick<Services, 'mediaTransfers'> {
  const profileId = localStorage.getItem(PROFILE_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(PROFILE_ID_KEY, profileId);
  const baseUrl = `http://127.0.0.1:${PORTS.previewStorage}/${profileId}`;

  const sendRequest: SendRequest = async (method, path, body, signal) => {
    const response = await fetch(baseUrl + path, {
      method,
      body: body && JSON.stringify(body),
      signal,
    });
    if (!response.ok) throw new Error(await response.text());
    return response;
  };

  return {
    sql: createSqlService(sendRequest),
    files: createFileService(sendRequest, baseUrl),
    mediaTransfers: createMediaTransferService(sendRequest),
    secrets: createIndexedSecretStore(localStorageSecretStore),
  };
}

function createSqlService(sendRequest: SendRequest): SqlService {
  // A page reload can interrupt a transaction, whose connection would keep the write lock.
  const rollback = sendRequest('POST', '/sql/rollback-all');
  return {
    async openConnection(location) {
      await rollback;
      const connectionId: number = await (await sendRequest('POST', '/sql/open', location)).json();
      return {
        executeSql: async (sql, parameters) =>
          (await sendRequest('POST', '/sql/execute', { connectionId, sql, parameters })).json(),
        executeScript: async (script) =>
          void (await sendRequest('POST', '/sql/script', { connectionId, script })),
        close: async () => void (await sendRequest('POST', '/sql/close', { connectionId })),
      };
    },
  };
}

async function readDownloadEvents(
  response: Response,
  onProgress: DownloadRequest['onProgress']
): Promise<void> {
  let partialLine = '';
  for await (const text of response.body!.pipeThrough(new TextDecoderStream())) {
    const lines = (partialLine + text).split('\n');
    partialLine = lines.pop() ?? '';
    for (const event of lines.map((line): DownloadEvent => JSON.parse(line))) {
      if ('httpStatus' in event) throw new HttpStatusError(event.httpStatus);
      if ('errorMessage' in event) throw new Error(event.errorMessage);
      onProgress(event.receivedBytes, event.totalBytes);
    }
  }
}

const getPath = ({ directory, name }: FileLocation) => `/files/${directory}/${name}`;

function createMediaTransferService(sendRequest: SendRequest): MediaTransferService {
  return {
    supportsBackground: false,
    async transferFile({ destination, signal, onProgress, ...request }) {
      const response = await sendRequest(
        'POST',
        `${getPath(destination)}/transfer`,
        request,
        signal
      );
      await readDownloadEvents(response, onProgress);
    },
    discardTransfer: async (destination) =>
      void (await sendRequest('DELETE', getPath(destination))),
  };
}

function createFileService(sendRequest: SendRequest, baseUrl: string): FileService {
  return {
    async downloadFile({ url, headers, destination, signal, onProgress }) {
      const response = await sendRequest('POST', getPath(destination), { url, headers }, signal);
      await readDownloadEvents(response, onProgress);
    },
    async *readChunks(location, chunkBytes = READ_CHUNK_BYTES) {
      const blob = await (await sendRequest('GET', getPath(location))).blob();
      for (let offset = 0; offset < blob.size; offset += chunkBytes) {
        yield new Uint8Array(await blob.slice(offset, offset + chunkBytes).arrayBuffer());
      }
    },
    async readRange(location, offset, byteCount) {
      const response = await sendRequest('POST', `${getPath(location)}/range`, {
        offset,
        byteCount,
      });
      return new Uint8Array(await response.arrayBuffer());
    },
    getFileSize: async (location) => (await sendRequest('GET', `${getPath(location)}/size`)).json(),
    getDiskSpace: async () => (await sendRequest('GET', '/disk-space')).json(),
    writeText: async (location, text) =>
      void (await sendRequest('PUT', getPath(location), { text })),
    moveFile: async (source, destination) =>
      void (await sendRequest('POST', `${getPath(source)}/move`, destination)),
    getFileUri: (location) => baseUrl + getPath(location),
    listFileNames: async (directory) => (await sendRequest('GET', `/files/${directory}`)).json(),
    deleteFile: async (location) => void (await sendRequest('DELETE', getPath(location))),
  };
}
