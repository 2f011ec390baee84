import uuid from 'react-native-uuid';

import type { Storage } from '~/db/storage';
import { insertDownload } from '~/db/user/downloads';
import { saveReference } from '~/db/user/itemReferences';
import type { ItemTarget } from '~/db/user/itemTargets';

import { listOtherCategories } from './downloadLock';

/** Appends the movies or episodes to the queue in order, except those that have a download. */
export async function queueDownloads(
  storage: Storage,
  playlistId: string,
  targets: ItemTarget[]
): Promise<void> {
  for (const target of targets) {
    const otherCategories = await listOtherCategories(storage, playlistId, target);
    await insertDownload(storage.userDatabase, {
      referenceId: await saveReference(storage.userDatabase, playlistId, target),
      // Deleting a playlist deletes the files whose names start with its id.
      baseName: `${playlistId}-${uuid.v4()}`,
      otherCategories,
    });
  }
}
