import uuid from 'react-native-uuid';

import { findFileCredentials } from '~/iptv/credentials';
import { DEFAULT_IMPORT_LIMITS } from '~/iptv/limits';
import type { PlaylistFile } from '~/iptv/playlistForm';
import type { ExternalFile } from '~/services/documents';
import { READ_CHUNK_BYTES, type FileLocation, type FileService } from '~/services/files';
import { decodeChunks } from '~/utils/decodeChunks';
import { createErrorLogger } from '~/utils/diagnostics';
import { FileError } from '~/utils/fileError';
import { decodePercentEncoding } from '~/utils/text';

import { readBodyChunks } from './readBodyChunks';

/** `name` is the file's name without its extension, and empty where the system hides it. */
export type OpenedPlaylist = { type: 'playlist'; file: PlaylistFile; name: string };
export type OpenedFile = OpenedPlaylist | { type: 'backup'; fileId: string };

const PLAYLIST_LINE_PATTERN = /^\W*(?:#EXTM3U|#EXTINF|[a-z]{3,5}:\/\/)/i;
const HLS_TAG_PATTERN = /^#EXT-X-(?:TARGETDURATION|STREAM-INF)/m;
const FILE_NAME_PATTERN = /([^/:]+?)\.(?:m3u8?|txt)(?:\.gz)?$/i;

export function getStagedLocation(fileId: string): FileLocation {
  // `fileId` can be a route parameter.
  if (!uuid.validate(fileId)) throw new FileError('unreadable', 'fileId is not a UUID');
  return { directory: 'downloads', name: `${fileId}.opened` };
}

export function getOpenedLocation(opened: OpenedFile): FileLocation {
  return opened.type === 'playlist' ? opened.file.location : getStagedLocation(opened.fileId);
}

/** The private copy from which a purged catalog is imported again. */
export function getPlaylistFileLocation(playlistId: string): FileLocation {
  return { directory: 'playlists', name: `${playlistId}-playlist.m3u` };
}

/** Copies `source` into the cache, because a content provider can lack random access. */
export async function stageFile(
  files: FileService,
  source: ExternalFile,
  maxBytes: number
): Promise<string> {
  const fileId = uuid.v4();
  try {
    assertFileSize(source.byteCount, maxBytes);
    await source.copyTo(getStagedLocation(fileId));
    return fileId;
  } catch (error) {
    await discardStagedFile(files, getStagedLocation(fileId));
    throw error;
  } finally {
    await source.release().catch(createErrorLogger('releaseFile'));
  }
}

export function assertFileSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes)
    throw new FileError(
      'too-large',
      `byteCount=${byteCount} exceeds maxBytes=${maxBytes}`,
      maxBytes
    );
}

/** Ignores a playlist's private copy. */
export async function discardStagedFile(files: FileService, location: FileLocation): Promise<void> {
  if (location.directory === 'downloads')
    await files.deleteFile(location).catch(createErrorLogger('discardStagedFile'));
}

/** Stages `source`, and tells a playlist from a backup by its first bytes. */
export async function openFile(files: FileService, source: ExternalFile): Promise<OpenedFile> {
  const fileId = await stageFile(files, source, DEFAULT_IMPORT_LIMITS.maxBodyBytes);
  const location = getStagedLocation(fileId);
  try {
    const head = await readHead(files, location);
    if (head.startsWith('{')) return { type: 'backup', fileId };
    if (head.startsWith('<') || !head.split(/[\r\n]/).some(isPlaylistLine))
      throw new FileError('not-playlist', 'File starts with no playlist line');
    if (HLS_TAG_PATTERN.test(head)) throw new FileError('single-stream', 'File is an HLS manifest');

    const [, name = ''] = FILE_NAME_PATTERN.exec(decodePercentEncoding(source.name)) ?? [];
    return { type: 'playlist', name, file: { location, credentials: findFileCredentials(head) } };
  } catch (error) {
    await discardStagedFile(files, location);
    throw error;
  }
}

const isPlaylistLine = (line: string) => PLAYLIST_LINE_PATTERN.test(line);

async function readHead(files: FileService, location: FileLocation): Promise<string> {
  let head = '';
  for await (const text of decodeChunks(readBodyChunks(files, location, DEFAULT_IMPORT_LIMITS))) {
    head += text;
    if (head.length >= READ_CHUNK_BYTES) break;
  }
  // UTF-16 has a NUL beside each ASCII character. The import then asks for the encoding.
  return head.replaceAll('\0', '').trimStart();
}
