import type { LiveChannel } from '~/db/catalog/items';
import { findProgrammeDetails } from '~/db/epg/programmes';
import { findEpgDatabase, type Storage } from '~/db/storage';
import { findPlaylist } from '~/db/user/playlists';
import { getNowSec } from '~/iptv/xmltv/programmes';

import { getCatchupUrl, type CatchupRange } from './catchup';

/** `streamUrl` has the password masked. */
export type CatchupStream = { streamUrl: string; programmeTitle: string | null };

/** Returns null when `channel` has no archive. */
export async function findCatchupStream(
  storage: Storage,
  playlistId: string,
  channel: LiveChannel,
  range: CatchupRange
): Promise<CatchupStream | null> {
  const playlist = await findPlaylist(storage.userDatabase, playlistId);
  if (!playlist) return null;

  const database = await findEpgDatabase(storage, playlistId);
  const scope = database && { database, offsetMinutes: playlist.epgOffsetMinutes };
  const programme = scope && (await findProgrammeDetails(scope, channel, range.startSec));
  const values = { ...range, nowSec: getNowSec(), catchupId: programme?.catchupId ?? null };
  const streamUrl = getCatchupUrl(channel, values, playlist);
  return streamUrl === null ? null : { streamUrl, programmeTitle: programme?.title ?? null };
}
