import type { DocumentService, ExternalFile } from '~/services/documents';
import type { FileService } from '~/services/files';

function showFilePicker(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Picks with a file input, and shares as a browser download. */
export function createPreviewDocuments(files: FileService): DocumentService {
  const toExternalFile = (file: File): ExternalFile => ({
    name: file.name,
    byteCount: file.size,
    async copyTo(destination) {
      const response = await fetch(`${files.getFileUri(destination)}/upload`, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/octet-stream' },
        body: file,
      });
      if (!response.ok) throw new Error(await response.text());
    },
    release: async () => {},
  });

  return {
    async pickFile() {
      const file = await showFilePicker();
      return file ? toExternalFile(file) : null;
    },
    getIncomingFile: () => Promise.reject(new Error('No app passes a file to the preview')),
    async shareJsonFile(location) {
      const blob = await (await fetch(files.getFileUri(location))).blob();
      const attributes = { href: URL.createObjectURL(blob), download: location.name };
      Object.assign(document.createElement('a'), attributes).click();
    },
  };
}
