import type { Storage } from '~/db/storage';
import { importEpg } from '~/importer/epg/importEpg';
import { ImportError } from '~/utils/errors';

import type { InspectOptions } from './options';

/** Its technical message is printed, because the texts of `ImportError` describe a playlist. */
export class GuideImportError extends ImportError {}

/** Imports `--epg`, and none of the playlist's own guides. */
export async function importGuide(
  storage: Storage,
  playlistId: string,
  { epgUrl, now }: InspectOptions
): Promise<void> {
  if (!epgUrl) return;
  const options = { urls: [epgUrl], nowSec: now.getTime() / 1000 };
  await importEpg(storage, playlistId, options).catch(({ code, message }: ImportError) => {
    throw new GuideImportError(code, `The guide was not imported: ${message}`);
  });
}
