import isEqual from 'lodash/isEqual';
import type { MediaTransferRequest } from '~/services/mediaTransfers';
import type { Services } from '~/services/services';

import { assertEqual, assertHttpStatus, assertInRange, assertRejects } from '../assertions';
import type { Check, CheckContext, Contract } from '../check';
import {
  createTemporaryLocation,
  createUniqueName,
  fetchActivity,
  getMediaUrl,
  getRefusedUrl,
  USER_AGENT,
  waitUntilClosed,
} from '../fixtures';

type Download = (services: Services, request: MediaTransferRequest) => Promise<void>;

const downloadFile: Download = ({ files }, request) => files.downloadFile(request);
const transferFile: Download = ({ mediaTransfers }, request) =>
  mediaTransfers.transferFile(request);

export function createFilmRequest(context: CheckContext, suffix = '.mp4'): MediaTransferRequest {
  const destination = createTemporaryLocation(context, '.mp4', 'media');
  context.addCleanup(() => context.services.mediaTransfers.discardTransfer(destination));
  return {
    url: getMediaUrl(context, 'movie', createUniqueName(suffix)),
    headers: { 'User-Agent': USER_AGENT },
    destination,
    validator: null,
    allowsMetered: false,
    signal: context.signal,
    onProgress: () => {},
  };
}

/** Resolves at the first progress of a download that the provider leaves unfinished. */
async function startStalledDownload(context: CheckContext, download: Download) {
  const request = createFilmRequest(context, '.stalled.mp4');
  const controller = new AbortController();
  context.addCleanup(() => controller.abort());

  let onProgress = () => {};
  const firstProgress = new Promise<void>((resolve) => (onProgress = resolve));
  const result = download(context.services, { ...request, signal: controller.signal, onProgress });
  await Promise.race([firstProgress, result]);

  async function abortDownload(): Promise<void> {
    controller.abort();
    await assertRejects(result);
    await waitUntilClosed(context, request.url);
  }
  return { request, abortDownload };
}

async function readBytes({ files }: Services, { destination }: MediaTransferRequest) {
  return files.readRange(destination, 0, await files.getFileSize(destination));
}

function createCommonChecks(download: Download): Check[] {
  return [
    {
      title: 'Saves as many bytes as its progress reports',
      async run(context: CheckContext): Promise<void> {
        const request = createFilmRequest(context);
        let lastProgress: unknown;

        await download(context.services, {
          ...request,
          onProgress: (...progress) => (lastProgress = progress),
        });

        const size = await context.services.files.getFileSize(request.destination);
        assertEqual('lastProgress', lastProgress, [size, size]);
      },
    },
    {
      title: "Sends the playlist's user-agent",
      async run(context: CheckContext): Promise<void> {
        const request = createFilmRequest(context);

        await download(context.services, request);

        assertEqual('userAgent', (await fetchActivity(context, request.url)).userAgent, USER_AGENT);
      },
    },
    {
      title: 'Rejects with the status of a refusal',
      async run(context: CheckContext): Promise<void> {
        const request = { ...createFilmRequest(context), url: getRefusedUrl(context) };

        await assertHttpStatus(download(context.services, request), 401);
      },
    },
    {
      title: 'Rejects and closes its connection on a cancel',
      async run(context: CheckContext): Promise<void> {
        const { abortDownload } = await startStalledDownload(context, download);

        await abortDownload();
      },
    },
  ];
}

export const downloadContract: Contract = {
  title: 'Playlist downloads',
  checks: createCommonChecks(downloadFile),
};

export const mediaTransferContract: Contract = {
  title: 'Movie downloads',
  checks: [
    ...createCommonChecks(transferFile),
    {
      title: 'Resumes after the saved part',
      async run(context: CheckContext): Promise<void> {
        const { request, abortDownload } = await startStalledDownload(context, transferFile);
        await abortDownload();

        await transferFile(context.services, request);

        const { range = 'bytes=0-' } = await fetchActivity(context, request.url);
        assertInRange('rangeStart', parseInt(range.replace('bytes=', '')), 1, Infinity);
      },
    },
    {
      title: 'Saves the same bytes with and without an interruption',
      async run(context: CheckContext): Promise<void> {
        const { services } = context;
        const { request, abortDownload } = await startStalledDownload(context, transferFile);
        await abortDownload();
        // On iOS, `allowsMetered` selects the other kind of session.
        const uninterruptedRequest = { ...createFilmRequest(context), allowsMetered: true };

        await transferFile(services, request);
        await transferFile(services, uninterruptedRequest);

        const expectedBytes = await readBytes(services, uninterruptedRequest);
        assertEqual('isEqual', isEqual(await readBytes(services, request), expectedBytes), true);
      },
    },
  ],
};
