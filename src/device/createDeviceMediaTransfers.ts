import {
  DownloadTask,
  File,
  Paths,
  type DownloadTaskOptions,
  type NetworkTaskSessionType,
} from 'expo-file-system';
import { Platform } from 'react-native';

import type { MediaTransferRequest, MediaTransferService } from '~/services/mediaTransfers';
import { appState$ } from '~/store/store-appState';
import { throwIfCancelled } from '~/utils/errors';
import { encodeUrl } from '~/utils/urls';

import { deviceFileService, rethrowDownloadError } from './deviceFileService';
import { getFile } from './directories';

type PausedTransfer = { url: string; resumeData: string | undefined };

const TEMPORARY_FILE_PATTERN = /CFNetworkDownload_\w+\.tmp/;

/** A background session moves to mobile data while the app is suspended, and has no option against it. */
function getSessionType({ allowsMetered }: MediaTransferRequest): NetworkTaskSessionType {
  return allowsMetered ? 'background' : 'foreground';
}

/** A suspension discards a foreground session's data. A pause keeps it, but only with a validator. */
function pausesInBackground(request: MediaTransferRequest): boolean {
  const isForegroundSession = Platform.OS === 'ios' && getSessionType(request) === 'foreground';
  return isForegroundSession && request.validator !== null;
}

/**
 * Frees the partial data of a paused iOS transfer, which is in the temporary file that its resume
 * data names. Resuming and cancelling it would take the provider's connection from playback.
 */
function deletePartialData(paused: PausedTransfer | undefined): void {
  if (Platform.OS !== 'ios' || !paused?.resumeData) return;
  const [name] = TEMPORARY_FILE_PATTERN.exec(atob(paused.resumeData)) ?? [];
  if (!name) return;
  const file = new File(Paths.document.parentDirectory, 'tmp', name);
  if (file.exists) file.delete();
}

export function createDeviceMediaTransfers(): MediaTransferService {
  // iOS's resume data holds the URL with its password, so it stays in memory.
  const pausedTransfersByName = new Map<string, PausedTransfer>();
  const activeTasksByName = new Map<string, DownloadTask>();

  function takeResumeData({ destination, url }: MediaTransferRequest): string | undefined {
    const paused = pausedTransfersByName.get(destination.name);
    pausedTransfersByName.delete(destination.name);
    if (Platform.OS === 'android') {
      const { size } = getFile(destination);
      return size > 0 ? String(size) : undefined;
    }
    // iOS repeats the request inside the resume data, and ignores the task's URL.
    if (paused?.url === url) return paused.resumeData;
    deletePartialData(paused);
    return undefined;
  }

  function createTask(
    request: MediaTransferRequest,
    onProgress: DownloadTaskOptions['onProgress']
  ): DownloadTask {
    const { headers, validator } = request;
    const url = encodeUrl(request.url);
    const file = getFile(request.destination);
    const options = { headers, onProgress, sessionType: getSessionType(request) };
    const resumeData = takeResumeData(request);
    if (!resumeData) return File.createDownloadTask(url, file, options);

    // Android sends `Range` alone.
    const rangeHeaders = validator === null ? undefined : { 'If-Range': validator };
    return DownloadTask.fromSavable(
      { url, fileUri: file.uri, isDirectory: false, resumeData, headers: rangeHeaders },
      options
    );
  }

  async function transferFile(request: MediaTransferRequest): Promise<void> {
    const { destination, signal } = request;
    throwIfCancelled(signal);
    let isPauseRequested = false;
    let hasProgress = false;

    const task = createTask(request, ({ bytesWritten, totalBytes }) => {
      // The native start is asynchronous, and clears a pause that precedes it.
      if (isPauseRequested && !hasProgress && task.state === 'active') task.pause();
      hasProgress = true;
      request.onProgress(bytesWritten, totalBytes > 0 ? totalBytes : null);
    });

    // Unlike a cancel, a pause always settles the task's promise. A second one erases iOS's resume data.
    function pauseTask(): void {
      if (!isPauseRequested && task.state === 'active') task.pause();
      isPauseRequested = true;
    }

    activeTasksByName.set(destination.name, task);
    signal.addEventListener('abort', pauseTask);
    const unsubscribeAppState = appState$.onChange(({ value }) => {
      if (value === 'background' && pausesInBackground(request)) pauseTask();
    });
    try {
      const result = task.state === 'paused' ? task.resumeAsync() : task.downloadAsync();
      if (await result.catch(rethrowDownloadError)) return;
      const { resumeData } = task.savable();
      pausedTransfersByName.set(destination.name, { url: request.url, resumeData });
      throw new Error('The transfer was paused');
    } finally {
      activeTasksByName.delete(destination.name);
      signal.removeEventListener('abort', pauseTask);
      unsubscribeAppState();
      task.release();
    }
  }

  return {
    supportsBackground: Platform.OS === 'ios',
    transferFile,
    discardTransfer(destination) {
      // iOS keeps the partial data in a file of its own, which a cancel deletes.
      if (Platform.OS === 'ios') activeTasksByName.get(destination.name)?.cancel();
      deletePartialData(pausedTransfersByName.get(destination.name));
      pausedTransfersByName.delete(destination.name);
      return deviceFileService.deleteFile(destination);
    },
  };
}
