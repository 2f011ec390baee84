import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DirectoryName, FileLocation } from '~/services/files';

function getParentDirectory(name: DirectoryName): Directory {
  // Stream URLs can hold tokens. iCloud backs up Documents; app.json turns Android's backup off.
  const isCached = name === 'downloads' || (name === 'catalogs' && Platform.OS === 'ios');
  return isCached ? Paths.cache : Paths.document;
}

/** Creates the directory on every call, because the system can purge the cache at any time. */
export function getDirectory(name: DirectoryName): Directory {
  const directory = new Directory(getParentDirectory(name), name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function getFile({ directory, name }: FileLocation): File {
  return new File(getDirectory(directory), name);
}
