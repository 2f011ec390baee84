/**
 * - `user`: user.db. Persistent.
 * - `subtitles`: downloaded subtitle files. Persistent.
 * - `media`: downloaded movies and episodes, and their posters. Persistent, and never backed up.
 * - `playlists`: the private copies of M3U files. Persistent, and never backed up.
 * - `catalogs`: catalog and EPG databases. Never backed up; iOS may purge it.
 * - `downloads`: response bodies of running imports, and opened or shared files. Emptied at launch.
 */
export type DirectoryName = 'user' | 'subtitles' | 'media' | 'playlists' | 'catalogs' | 'downloads';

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

export type DiskSpace = { availableBytes: number; totalBytes: number };

export const READ_CHUNK_BYTES = 64 * 1024;

export type FileService = {
  /** Rejects with `HttpStatusError` for a status outside 200-299, and when `signal` aborts. */
  downloadFile(request: DownloadRequest): Promise<void>;
  /** Yields chunks of at most `chunkBytes`, which defaults to `READ_CHUNK_BYTES`. */
  readChunks(location: FileLocation, chunkBytes?: number): AsyncIterable<Uint8Array>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readRange(location: FileLocation, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Resolves to 0 when the file does not exist. */
  getFileSize(location: FileLocation): Promise<number>;
  /** Resolves to null when the system does not report it. */
  getDiskSpace(): Promise<DiskSpace | null>;
  writeText(location: FileLocation, text: string): Promise<void>;
  /** Replaces an existing `destination`. */
  moveFile(source: FileLocation, destination: FileLocation): Promise<void>;
  /** Returns a URI that a player engine can open. */
  getFileUri(location: FileLocation): string;
  listFileNames(directory: DirectoryName): Promise<string[]>;
  /** Resolves when the file does not exist. */
  deleteFile(location: FileLocation): Promise<void>;
};
