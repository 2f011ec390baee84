import { finalizeEpg } from '~/db/epg/finalize';
import { copyPlaylistKeys } from '~/db/epg/playlistKeys';
import { countProgrammes, countScheduledChannels } from '~/db/epg/programmes';
import { openEpgFile, type Storage } from '~/db/storage';
import type { Playlist } from '~/db/user/playlists';
import type { MaskPassword } from '~/iptv/credentials';
import type { ImportLimits } from '~/iptv/limits';
import { getUserAgent } from '~/iptv/userAgents';
import type { FileLocation } from '~/services/files';
import { logError } from '~/utils/diagnostics';
import { throwIfCancelled } from '~/utils/errors';

import type { Scheduler } from '../scheduler';
import { readXmltvSource } from './readXmltvSource';

export type EpgWriteOptions = {
  urls: string[];
  language: string;
  nowSec: number;
  limits: ImportLimits;
  maskPassword: MaskPassword;
  signal?: AbortSignal;
  scheduler?: Scheduler;
};

export type WrittenEpg = {
  programmeCount: number;
  scheduledChannelCount: number;
  hasFailedSource: boolean;
};

/** Reads `urls` into a new file at `location`. Rejects only when every source fails. */
export async function writeEpg(
  storage: Storage,
  playlist: Playlist,
  location: FileLocation,
  { urls, language, nowSec, limits, maskPassword, signal, scheduler }: EpgWriteOptions
): Promise<WrittenEpg> {
  const database = await openEpgFile(storage, location);
  try {
    await copyPlaylistKeys(await storage.catalogs.getDatabase(playlist.id), database);

    const context = { files: storage.files, database, language, nowSec, maskPassword };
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

    await finalizeEpg(database);
    return {
      programmeCount: await countProgrammes(database),
      scheduledChannelCount: await countScheduledChannels(database, nowSec),
      hasFailedSource: errors.length > 0,
    };
  } finally {
    await database.close();
  }
}
