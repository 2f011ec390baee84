import { DEFAULT_IMPORT_LIMITS } from '~/iptv/limits';
import { ALTERNATE_USER_AGENT, DEFAULT_USER_AGENT } from '~/iptv/userAgents';

import { withDownloadedFile } from './download';
import { createNodeFileService } from '../../dev/node/createNodeFileService';
import { provider, serveBody } from '../../test/testProvider';
import { createDataDirectory } from '../../test/testStorage';

function downloadBody(options = {}, files = createNodeFileService(createDataDirectory())) {
  const download = {
    url: serveBody('#EXTM3U'),
    userAgent: DEFAULT_USER_AGENT,
    limits: DEFAULT_IMPORT_LIMITS,
    ...options,
  };
  return withDownloadedFile(files, download, async ({ userAgent }) => userAgent);
}

/** Returns a file service whose download reports progress after each of `delaysMs`. */
function createDelayedFileService(delaysMs) {
  return {
    deleteFile: async () => {},
    async downloadFile({ onProgress }) {
      for (const delayMs of delaysMs) {
        jest.advanceTimersByTime(delayMs);
        onProgress(1);
      }
    },
  };
}

it.each(['403', '512'])('retries with the alternate user-agent after status %s', async (status) => {
  provider.faults.push(status);

  await downloadBody();

  expect(provider.requests.map(({ userAgent }) => userAgent)).toEqual([
    DEFAULT_USER_AGENT,
    ALTERNATE_USER_AGENT,
  ]);
});

it('fails as refused after a second refusal', async () => {
  provider.faults.push('403', '512');

  await expect(downloadBody()).rejects.toMatchObject({
    failure: { code: 'refused', httpStatus: 512 },
  });
});

it('deletes the file after a failure', async () => {
  const files = createNodeFileService(createDataDirectory());
  provider.faults.push('cut');

  await downloadBody({}, files).catch(() => {});

  expect(await files.listFileNames('downloads')).toEqual([]);
});

it("sends a link's userinfo as basic authorization", async () => {
  const files = { deleteFile: jest.fn(), downloadFile: jest.fn() };

  await downloadBody({ url: 'http://deniz:secret@tv.example/a.m3u' }, files);

  expect(files.downloadFile.mock.lastCall[0]).toMatchObject({
    url: 'http://tv.example/a.m3u',
    headers: { Authorization: 'Basic ZGVuaXo6c2VjcmV0' },
  });
});

describe('inactivity timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('lets a slow download run past 30 s', async () => {
    await expect(
      downloadBody({}, createDelayedFileService([29_999, 29_999, 29_999]))
    ).resolves.toBe(DEFAULT_USER_AGENT);
  });

  it('fails after 30 s without a first byte', async () => {
    await expect(downloadBody({}, createDelayedFileService([37_000]))).rejects.toMatchObject({
      failure: { code: 'timeout', firstByteTimeoutMs: 30_000 },
    });
  });

  it('waits 55 s for the first byte with hasSlowFirstByte', async () => {
    await expect(
      downloadBody({ hasSlowFirstByte: true }, createDelayedFileService([54_999]))
    ).resolves.toBe(DEFAULT_USER_AGENT);
  });

  it.each([[[55_000]], [[37_000, 30_000]]])(
    'fails after the delays %j with hasSlowFirstByte',
    async (delaysMs) => {
      await expect(
        downloadBody({ hasSlowFirstByte: true }, createDelayedFileService(delaysMs))
      ).rejects.toMatchObject({ code: 'timeout' });
    }
  );

  it('fails after 30 s without data', async () => {
    await expect(downloadBody({}, createDelayedFileService([1, 30_000]))).rejects.toMatchObject({
      code: 'timeout',
    });
  });
});
