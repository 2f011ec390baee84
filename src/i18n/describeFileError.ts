import { FileError } from '~/utils/fileError';
import { isStorageFullError } from '~/utils/storageFull';

import { describeImportFailure } from './describeImportFailure';
import type { Translator } from './translator';

export function describeFileError(
  translator: Translator,
  error: unknown
): { title: string; hint: string } {
  if (isStorageFullError(error)) return describeImportFailure(translator, { code: 'storage-full' });
  const { t, formatByteCount } = translator;
  const { code, maxBytes } =
    error instanceof FileError ? error : { code: 'unreadable' as const, maxBytes: 0 };
  return {
    title: t(`files.${code}`, { limit: formatByteCount(maxBytes) }),
    hint: t(`files.${code}-hint`),
  };
}
