import type { DirectoryName, FileService } from '~/services/files';
import { createErrorLogger } from '~/utils/diagnostics';

/** Continues after a file that cannot be deleted. `recoverStorage` retries it at the next launch. */
export async function deleteFiles(
  files: FileService,
  directory: DirectoryName,
  shouldDelete: (fileName: string) => boolean
): Promise<void> {
  const fileNames = await files.listFileNames(directory);
  for (const name of fileNames.filter(shouldDelete))
    await files.deleteFile({ directory, name }).catch(createErrorLogger('deleteFile'));
}
