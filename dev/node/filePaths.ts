import { mkdirSync } from 'node:fs';
import path from 'node:path';

import type { DirectoryName, FileLocation } from '~/services/files';

/** Creates the directory when it does not exist. */
export function getDirectoryPath(dataDirectory: string, directory: DirectoryName): string {
  const directoryPath = path.join(dataDirectory, directory);
  mkdirSync(directoryPath, { recursive: true });
  return directoryPath;
}

export function getFilePath(dataDirectory: string, { directory, name }: FileLocation): string {
  return path.join(getDirectoryPath(dataDirectory, directory), name);
}
