import type { DirectoryName, FileLocation, FileService } from '~/services/files';
import { decodeAllChunks } from '~/utils/decodeChunks';

import { deleteFiles } from './deleteFiles';

/** They hold what the viewer downloaded or opened. Each file's name starts with its playlist's id. */
const DIRECTORIES: DirectoryName[] = ['subtitles', 'media', 'playlists'];

/** One file name per line. */
const RETAINED_NAMES_LOCATION: FileLocation = { directory: 'user', name: 'retained-files.txt' };

const belongsToPlaylist = (fileName: string, playlistId: string) =>
  fileName.startsWith(`${playlistId}-`);

export async function deleteDownloadedFiles(files: FileService, playlistId: string): Promise<void> {
  for (const directory of DIRECTORIES)
    await deleteFiles(files, directory, (fileName) => belongsToPlaylist(fileName, playlistId));
}

/** Deletes the files that belong to none of `playlistIds`, except the retained ones. */
export async function deleteOrphanedFiles(
  files: FileService,
  playlistIds: string[]
): Promise<void> {
  const retainedNames = await readRetainedNames(files);
  const isOrphaned = (fileName: string) =>
    !retainedNames.has(fileName) && !playlistIds.some((id) => belongsToPlaylist(fileName, id));
  for (const directory of DIRECTORIES) await deleteFiles(files, directory, isOrphaned);
}

/** Exempts the existing files from `deleteOrphanedFiles`, because a snapshot can lack their rows. */
export async function retainDownloadedFiles(files: FileService): Promise<void> {
  const names = await Promise.all(DIRECTORIES.map((directory) => files.listFileNames(directory)));
  await files.writeText(RETAINED_NAMES_LOCATION, names.flat().join('\n'));
}

export function releaseRetainedFiles(files: FileService): Promise<void> {
  return files.deleteFile(RETAINED_NAMES_LOCATION);
}

export async function readRetainedNames(files: FileService): Promise<Set<string>> {
  const { directory, name } = RETAINED_NAMES_LOCATION;
  if (!(await files.listFileNames(directory)).includes(name)) return new Set();
  return new Set((await decodeAllChunks(files.readChunks(RETAINED_NAMES_LOCATION))).split('\n'));
}
