import type { DirectoryName, FileService } from '~/services/files';

export async function deleteFiles(
  files: FileService,
  directory: DirectoryName,
  shouldDelete: (fileName: string) => boolean
): Promise<void> {
  const fileNames = await files.listFileNames(directory);
  for (const name of fileNames.filter(shouldDelete)) await files.deleteFile({ directory, name });
}
