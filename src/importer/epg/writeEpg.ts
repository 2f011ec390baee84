import { copyArchivedProgrammes } from '~/db/epg/archivedProgrammes';
import { deleteUnmatchedChannels, matchChannels } from '~/db/epg/matchChannels';
import { copyPlaylistKeys } from '~/db/epg/playlistKeys';
import { countScheduledChannels } from '~/db/epg/programmes';
import { channels } from '~/db/epg/schema';
import { buildSearchIndex } from '~/db/epg/searchIndex';
import { findEpgDatabase, openEpgFile, type Storage } from '~/db/storage';
import type { Playlist } from '~/db/user/playlists';
import type { MaskPassword } from '~/iptv/credentials';
import type { ImportLimits } from '~/iptv/limits';
import { loadRegionNames } from '~/iptv/names/regions';
import { getUserAgent } from '~/iptv/userAgents';
import type { FileLocation } from '~/services/files';
import { createErrorLogger, logError } from '~/utils/diagnostics';
import { throwIfCancelled } from '~/utils/errors';

import type { Scheduler } from '../scheduler';
import { readGuideSelection } from './guideSelection';
import { readXmltvSource } from './readXmltvSource';

type EpgWriteOptions = {
  urls: string[];
  nowSec: number;
  limits: ImportLimits;
  maskPassword: MaskPassword;
  signal?: AbortSignal;
  scheduler?: Scheduler;
};

export type WrittenEpg = {
  /** Unmatched channels count, because the viewer can choose them. */
  hasChannels: boolean;
  /** Does not count the programmes that were copied from the previous guide. */
  scheduledChannelCount: number;
  hasFailedSource: boolean;
};

/** Reads `urls` into a new file at `location`. Rejects only when every source fails. */
export async function writeEpg(
  storage: Storage,
  playlist: Playlist,
  location: FileLocation,
  { urls, nowSec, limits, maskPassword, signal, scheduler }: EpgWriteOptions
): Promise<WrittenEpg> {
  const selection = await readGuideSelection(storage, playlist.id);
  const database = await openEpgFile(storage, location);
  loadRegionNames();
  const keysCopy = copyPlaylistKeys(selection, database);
  const settledKeysCopy = keysCopy.catch(createErrorLogger('copyPlaylistKeys'));
  try {
    const context = { files: storage.files, database, keysCopy, nowSec, maskPassword };
    const errors: unknown[] = [];
    for (const url of urls) {
      const download = {
        url,
        userAgent: getUserAgent(playlist),
        hasSlowFirstByte: playlist.hasSlowFirstByte,
        limits,
        signal,
        scheduler,
      };
      await readXmltvSource(context, download).catch((error: unknown) => {
        if (!signal?.aborted) logError('readXmltvSource', error);
        errors.push(error);
      });
      throwIfCancelled(signal);
    }
    if (errors.length === urls.length) throw errors[0];

    await matchChannels(database, nowSec);
    const scheduledChannelCount = await countScheduledChannels(database, nowSec);
    // A damaged previous guide must not prevent its own replacement.
    await findEpgDatabase(storage, playlist.id)
      .then((previous) => previous && copyArchivedProgrammes(previous, database, nowSec))
      .catch(createErrorLogger('copyArchivedProgrammes'));
    await deleteUnmatchedChannels(database);
    await buildSearchIndex(database, nowSec);
    return {
      hasChannels: (await database.select().from(channels).limit(1)).length > 0,
      scheduledChannelCount,
      hasFailedSource: errors.length > 0,
    };
  } finally {
    await settledKeysCopy;
    await database.close();
  }
}
