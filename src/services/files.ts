/**
 * - `user`: user.db. Persistent.
 * - `subtitles`: downloaded subtitle files. Persistent.
 * - `catalogs`: catalog and EPG databases. Never backed up; iOS may purge it.
 * - `downloads`: response bodies of running imports. Emptied at launch.
 */
export type DirectoryName = 'user' | 'subtitles' | 'catalogs' | 'downloads';

export type FileLocation = { directory: DirectoryName; name: string };

export type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  destination: FileLocation;
  signal: AbortSignal;
  /**
   * `totalBytes` is null when the response declares no length. A last call can follow, with the
   * file's size as both values.
   */
  onProgress: (receivedBytes: number, totalBytes: number | null) => void;
};

export const READ_CHUNK_BYTES = 64 * 1024;

export type FileService = {
  /** Rejects with `HttpStatusError` for a status outside 200-299, and when `signal` aborts. */
  downloadFile(request: DownloadRequest): Promise<void>;
  /** Yields chunks of at most `chunkBytes`, which defaults to `READ_CHUNK_BYTES`. */
  readChunks(location: FileLocation, chunkBytes?: number): AsyncIterable<Uint8Array>;
  writeText(location: FileLocation, text: string): Promise<void>;
  /** Returns a URI that a player engine can open. */
  getFileUri(location: FileLocation): string;
  listFileNames(directory: DirectoryName): Promise<string[]>;
  /** Resolves when the file does not exist. */
  deleteFile(location: FileLocation): Promise<void>;
};
