import { createHash, randomUUID } from 'node:crypto';

import { createTestStorageServices } from './createTestStorageServices';
import { createFakeClipboard } from './fakes/createFakeClipboard';
import { createFakeConnectivity } from './fakes/createFakeConnectivity';
import { createFakeDocuments } from './fakes/createFakeDocuments';
import { createFakeNotifications } from './fakes/createFakeNotifications';
import { createFakePlayer } from './fakes/createFakePlayer';
import { createFakeSubtitleClient } from './fakes/createFakeSubtitleClient';
import { createFakeTmdb } from './fakes/createFakeTmdb';
import { createDataDirectory } from './testStorage';
import { createNodeMediaTransfers } from '../dev/node/createNodeMediaTransfers';

export function createTestServices(dataDirectory = createDataDirectory()) {
  return {
    ...createTestStorageServices(dataDirectory),
    crypto: {
      createSalt: randomUUID,
      hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    clipboard: createFakeClipboard(),
    connectivity: createFakeConnectivity(),
    dialogs: { requestConfirmation: jest.fn(async () => true), setSystemTheme: jest.fn() },
    documents: createFakeDocuments(dataDirectory),
    mediaTransfers: createNodeMediaTransfers(dataDirectory),
    notifications: createFakeNotifications(),
    player: createFakePlayer(),
    tmdb: createFakeTmdb(),
    subtitles: createFakeSubtitleClient(),
  };
}
