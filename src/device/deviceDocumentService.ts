import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentService, ExternalFile } from '~/services/documents';

import { getFile } from './directories';
import { rethrowStorageError } from './rethrowStorageError';

function toExternalFile(file: File): ExternalFile {
  return {
    name: file.name,
    // Android returns null for a file that it cannot open.
    byteCount: file.size ?? 0,
    copyTo: (destination) => file.copy(getFile(destination)).catch(rethrowStorageError),
    async release() {
      // iOS passes a copy, because app.json declines opening in place. Android passes the original.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}

export const deviceDocumentService: DocumentService = {
  async pickFile() {
    // Apps label M3U files inconsistently.
    const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return result && toExternalFile(result);
  },
  getIncomingFile: async (uri) => toExternalFile(new File(uri)),
  shareJsonFile: (location) =>
    shareAsync(getFile(location).uri, { mimeType: 'application/json', UTI: 'public.json' }),
};
