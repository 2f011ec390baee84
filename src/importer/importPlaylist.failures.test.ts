import { cpSync } from 'node:fs';

import { findPlaylist } from '~/db/user/playlists';
import { describeImportFailure } from '~/i18n/describeImportFailure';
import { createTranslator } from '~/i18n/translator';
import { DEFAULT_IMPORT_LIMITS } from '~/iptv/limits';

import { importPlaylist } from './importPlaylist';
import { recoverStorage } from './recoverStorage';
import { generateLibrary } from '../../dev/provider/generateLibrary';
import {
  countLibrary,
  createSubscription,
  listFiles,
  listFilesContaining,
  pauseNextRead,
  PLAYLIST_TYPES,
  readViewerData,
} from '../../test/subscription';
import { provider } from '../../test/testProvider';
import { createDataDirectory, createTestStorage } from '../../test/testStorage';

async function readState({ storage, playlistId, dataDirectory }) {
  return {
    counts: await countLibrary(storage, playlistId),
    viewerData: await readViewerData(storage, playlistId),
    files: listFiles(dataDirectory),
  };
}

/** Applies `faults` to the M3U body, or to the API's movie list, which follows its channel list. */
function failMovieDownload({ storage: { files } }, ...faults) {
  const { downloadFile } = files;
  files.downloadFile = (request) => {
    if (/get\.php|get_vod_streams/.test(request.url)) provider.faults.push(...faults.splice(0));
    return downloadFile(request);
  };
}

function serveBodies(m3uBody, apiBody) {
  provider.bodiesByPath.set('/get.php', m3uBody);
  for (const action of ['get_live_streams', 'get_vod_streams', 'get_series'])
    provider.bodiesByAction.set(action, apiBody);
}

/** SQLite reports SQLITE_FULL when a database reaches `max_page_count`. */
function limitNewDatabases({ storage: { sql }, account }) {
  account.library = generateLibrary(6000);
  const { openConnection } = sql;
  sql.openConnection = async (location) => {
    const connection = await openConnection(location);
    await connection.executeSql('PRAGMA max_page_count = 60');
    return connection;
  };
}

function rejectDownloads({ storage: { files } }, reason) {
  files.downloadFile = ({ url }) => Promise.reject(new Error(`Download of ${url}: ${reason}`));
}

function cancelDuringProcessing() {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: ({ stage }) => stage === 'processing' && controller.abort(),
  };
}

function stallDownload(subscription) {
  failMovieDownload(subscription, 'stall');
  return { timeoutMs: 150 };
}

// `arrange` returns the import's options, if it needs any.
const FAILURES = [
  { cause: 'a cancel', code: 'cancelled', arrange: cancelDuringProcessing },
  {
    cause: 'a 403',
    code: 'refused',
    arrange: (subscription) => failMovieDownload(subscription, '403', '403'),
  },
  { cause: 'a timeout', code: 'timeout', arrange: stallDownload },
  {
    cause: 'a transport error mid-body',
    code: 'unreachable',
    arrange: (subscription) => failMovieDownload(subscription, 'cut'),
  },
  {
    cause: 'a native error that quotes the URL',
    code: 'unreachable',
    arrange: (subscription) => rejectDownloads(subscription, 'connection reset'),
  },
  {
    cause: 'an unterminated body',
    code: 'incomplete',
    arrange: () =>
      serveBodies(
        '#EXTM3U\n#EXTINF:-1,One\nhttp://tv.example/1.ts\n#EXTI',
        '[{"stream_id":1,"name":"One"},{"str'
      ),
  },
  {
    cause: 'an HTML page',
    code: 'invalid-format',
    arrange: () =>
      serveBodies('<html><body>Sign in</body></html>', '<html><body>Sign in</body></html>'),
  },
  { cause: 'an empty list', code: 'empty-playlist', arrange: () => serveBodies('#EXTM3U\n', '[]') },
  {
    cause: 'a full disk during the download',
    code: 'storage-full',
    arrange: (subscription) => rejectDownloads(subscription, 'ENOSPC'),
  },
  { cause: 'a full disk during a transaction', code: 'storage-full', arrange: limitNewDatabases },
];

// Only these failures start as a native error, whose message can quote a URL.
const NATIVE_FAILURES = FAILURES.filter(({ code }) =>
  ['unreachable', 'storage-full'].includes(code)
);

describe.each(PLAYLIST_TYPES)('refresh of an %s playlist', (type) => {
  let subscription;

  beforeEach(async () => {
    subscription = await createSubscription(type);
  });

  const getRefreshError = (options) =>
    importPlaylist(subscription.storage, subscription.playlistId, options).catch((error) => error);

  it.each(FAILURES)(
    'changes no data and leaves no file after $cause',
    async ({ code, arrange }) => {
      const previousState = await readState(subscription);

      const error = await getRefreshError(arrange(subscription));

      expect(error.code).toBe(code);
      expect(await readState(subscription)).toEqual(previousState);
    }
  );

  it.each(NATIVE_FAILURES)('reports and stores no password after $cause', async ({ arrange }) => {
    const { password } = subscription.account;

    const error = await getRefreshError(arrange(subscription));

    expect(error.stack + JSON.stringify(error)).not.toContain(password);
    expect(listFilesContaining(subscription.dataDirectory, password)).toEqual([]);
  });

  /** Copies the files of a running refresh, as a killed process leaves them, and launches on them. */
  async function launchAfterKill() {
    const { storage, playlistId } = subscription;
    const pause = pauseNextRead(storage.files);
    const refresh = importPlaylist(storage, playlistId);
    await pause.paused;
    const dataDirectory = createDataDirectory();
    cpSync(subscription.dataDirectory, dataDirectory, { recursive: true });
    pause.resume();
    await refresh;

    const launchedStorage = await createTestStorage(dataDirectory);
    await recoverStorage(launchedStorage);
    return { storage: launchedStorage, playlistId, dataDirectory };
  }

  it('changes no data and leaves no file after a killed process and a launch', async () => {
    const previousState = await readState(subscription);

    expect(await readState(await launchAfterKill())).toEqual(previousState);
  });

  it('has the status ready after a killed process and a launch', async () => {
    const { storage, playlistId } = await launchAfterKill();

    expect(await findPlaylist(storage.userDatabase, playlistId)).toMatchObject({ status: 'ready' });
  });

  it.each([
    [{ maxEntryCount: 20 }, 'The playlist has more than 20 entries'],
    [{ maxBodyBytes: 1024 }, 'The playlist is larger than 1 KB'],
    [{ maxLineLength: 100 }, 'One entry is larger than 1 KB'],
  ])('names the exceeded limit %j', async (limit, expectedTitle) => {
    const error = await getRefreshError({ limits: { ...DEFAULT_IMPORT_LIMITS, ...limit } });

    expect(describeImportFailure(createTranslator('en'), error.failure).title).toBe(expectedTitle);
  });
});

describe('lastError', () => {
  async function createRefusedSubscription() {
    const { storage, playlistId } = await createSubscription('m3u');
    provider.faults.push('403', '403');
    await expect(importPlaylist(storage, playlistId)).rejects.toMatchObject({ code: 'refused' });
    return { storage, playlistId };
  }

  it('survives a cancelled refresh', async () => {
    const { storage, playlistId } = await createRefusedSubscription();

    await importPlaylist(storage, playlistId, cancelDuringProcessing()).catch(() => undefined);

    expect(await findPlaylist(storage.userDatabase, playlistId)).toMatchObject({
      status: 'error',
      lastError: { code: 'refused', httpStatus: 403 },
    });
  });

  it('is cleared by a successful refresh', async () => {
    const { storage, playlistId } = await createRefusedSubscription();

    await importPlaylist(storage, playlistId);

    expect(await findPlaylist(storage.userDatabase, playlistId)).toMatchObject({
      status: 'ready',
      lastError: null,
    });
  });
});
