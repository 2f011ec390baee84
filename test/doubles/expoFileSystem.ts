import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { Platform } from 'react-native';

// Follows NetworkTasks.ts, FileSystemDownloadTask.kt and FileSystemDownloadTask.swift of
// expo-file-system 58, on real files and HTTP. URLSession's part follows Apple's documentation.

// The document directory stands for the app's container too.
const document = { uri: '' };
export const Paths = {
  document: Object.assign(document, { parentDirectory: document }),
  availableDiskSpace: Infinity,
};

/** Every task that was created, oldest first. */
export const downloadTasks = [];

export class Directory {
  constructor(parent, name) {
    this.uri = path.join(parent.uri, name);
  }
  create() {
    fs.mkdirSync(this.uri, { recursive: true });
  }
}

export class File {
  static createDownloadTask = (url, file, options) => new DownloadTask(url, file.uri, options);

  constructor(parent, ...names) {
    this.uri = path.join(parent.uri, ...names);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  get size() {
    return getSize(this.uri);
  }
  delete() {
    fs.rmSync(this.uri);
  }
}

const getSize = (filePath) => fs.statSync(filePath, { throwIfNoEntry: false })?.size ?? 0;

/** Status 206 appends at `offset`, and any other status restarts the file. */
async function writeBody({ signal, options }, response, filePath, offset) {
  let bytesWritten = response.status === 206 ? offset : 0;
  const contentLength = response.headers.get('Content-Length');
  const totalBytes = contentLength === null ? -1 : bytesWritten + Number(contentLength);
  fs.appendFileSync(filePath, '');
  fs.truncateSync(filePath, bytesWritten);
  for await (const chunk of Readable.from(response.body, { signal })) {
    fs.appendFileSync(filePath, chunk);
    bytesWritten += chunk.length;
    options.onProgress({ bytesWritten, totalBytes });
  }
}

/** Writes to the destination, resumes without validation, and stays pending after a cancel. */
function createAndroidTransfer(task) {
  const { url, filePath, options, resumeData } = task;
  return {
    getResumeData: () => String(getSize(filePath)),
    finishCancel: () => new Promise(() => {}),
    async run() {
      const headers = { ...(resumeData && { Range: `bytes=${resumeData}-` }), ...options.headers };
      const response = await fetch(url, { headers, signal: task.signal });
      if (!response.ok) throw new Error(`HTTP ${response.status}`);
      await writeBody(task, response, filePath, Number(resumeData));
    },
  };
}

/** Writes to a system file. Its resume data holds the request, and needs a validator. */
function createIosTransfer(task) {
  const state = task.resumeData
    ? JSON.parse(atob(task.resumeData))
    : {
        url: task.url,
        headers: task.options.headers,
        systemPath: path.join(
          Paths.document.uri,
          `tmp/CFNetworkDownload_${randomUUID().slice(0, 6)}.tmp`
        ),
      };
  fs.mkdirSync(path.dirname(state.systemPath), { recursive: true });
  return {
    getResumeData: () => (state.validator ? btoa(JSON.stringify(state)) : undefined),
    finishCancel() {
      fs.rmSync(state.systemPath, { force: true });
      throw new Error('Download was cancelled');
    },
    async run() {
      const offset = getSize(state.systemPath);
      const rangeHeaders = offset > 0 && { Range: `bytes=${offset}-`, 'If-Range': state.validator };
      const response = await fetch(state.url, {
        headers: { ...state.headers, ...rangeHeaders },
        signal: task.signal,
      });
      state.validator = response.headers.get('ETag') ?? response.headers.get('Last-Modified');
      await writeBody(task, response, state.systemPath, offset);
      if (!response.ok) throw new Error(`server returned HTTP ${response.status}`);
      fs.renameSync(state.systemPath, task.filePath);
    },
  };
}

export class DownloadTask {
  static fromSavable({ url, fileUri, headers, resumeData }, options) {
    if (!resumeData) throw new Error('Cannot restore task: DownloadPauseState has no resumeData');
    const task = new DownloadTask(url, fileUri, {
      ...options,
      headers: { ...headers, ...options.headers },
    });
    return Object.assign(task, { state: 'paused', resumeData });
  }

  constructor(url, filePath, options) {
    Object.assign(this, { url, filePath, options, state: 'idle' });
    downloadTasks.push(this);
  }

  get signal() {
    return this.controller.signal;
  }

  downloadAsync() {
    this.assertState('idle');
    return this.runTransfer();
  }

  resumeAsync() {
    this.assertState('paused');
    return this.runTransfer();
  }

  /** Has no effect before the native start, which is asynchronous. */
  pause() {
    this.assertState('active');
    this.controller?.abort();
  }

  cancel() {
    this.state = 'cancelled';
    this.controller?.abort();
  }

  savable() {
    this.assertState('paused');
    return { url: this.url, headers: this.options.headers, resumeData: this.resumeData };
  }

  release() {
    this.controller?.abort();
  }

  assertState(expectedState) {
    if (this.state !== expectedState) throw new Error(`Cannot call this in state "${this.state}"`);
  }

  async runTransfer() {
    this.state = 'active';
    await setImmediate();
    this.controller = new AbortController();
    const transfer = (Platform.OS === 'ios' ? createIosTransfer : createAndroidTransfer)(this);
    try {
      await transfer.run();
    } catch (error) {
      if (this.state === 'cancelled') return transfer.finishCancel();
      this.state = this.signal.aborted ? 'paused' : 'error';
      if (this.state === 'error') throw new Error(`Unable to download a file: ${error.message}`);
      this.resumeData = transfer.getResumeData();
      return null;
    }
    this.state = 'completed';
    const size = getSize(this.filePath);
    this.options.onProgress({ bytesWritten: size, totalBytes: size });
    return { uri: this.filePath };
  }
}
