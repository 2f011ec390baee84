import { readFileSync, writeFileSync } from 'node:fs';

import { getFilePath } from '../../dev/node/filePaths';

export function createExternalFile(dataDirectory, name, content) {
  return {
    name,
    byteCount: Buffer.byteLength(content),
    copyTo: async (destination) => writeFileSync(getFilePath(dataDirectory, destination), content),
    release: jest.fn(async () => {}),
  };
}

/** The picker is cancelled until `offerFile` is called. */
export function createFakeDocuments(dataDirectory) {
  let offeredFile = null;
  const sharedTexts = [];
  return {
    sharedTexts,
    offerFile(name, content) {
      offeredFile = createExternalFile(dataDirectory, name, content);
    },
    pickFile: async () => offeredFile,
    getIncomingFile: async () => offeredFile,
    async shareJsonFile(location) {
      sharedTexts.push(readFileSync(getFilePath(dataDirectory, location), 'utf8'));
    },
  };
}
