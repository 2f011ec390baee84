import pick from 'lodash/pick';

import { openXtreamClient } from '~/api/xtreamAccount';
import type { LiveChannel } from '~/db/catalog/items';
import { findProgrammeDetails } from '~/db/epg/programmes';
import { findEpgDatabase, type Storage } from '~/db/storage';
import { findPlaylist, updatePlaylist, type Playlist } from '~/db/user/playlists';
import { getNowSec } from '~/iptv/xmltv/programmes';

import { getCatchupUrl, type CatchupRange } from './catchup';
import type { ServerClock } from './catchupServerTime';

/** `streamUrl` has the password masked. */
export type CatchupStream = { streamUrl: string; programmeTitle: string | null };

/** The stream begins `offsetSec` into `range`. Returns null when `channel` has no archive. */
export async function findCatchupStream(
  storage: Storage,
  playlistId: string,
  channel: LiveChannel,
  range: CatchupRange,
  offsetSec = 0
): Promise<CatchupStream | null> {
  const playlist = await findPlaylist(storage.userDatabase, playlistId);
  if (!playlist) return null;

  const database = await findEpgDatabase(storage, playlistId);
  const scope = database && { database, offsetMinutes: playlist.epgOffsetMinutes };
  const programme = scope && (await findProgrammeDetails(scope, channel, range.startSec));
  const values = {
    startSec: range.startSec + offsetSec,
    durationSec: range.durationSec - offsetSec,
    nowSec: getNowSec(),
    catchupId: programme?.catchupId ?? null,
  };
  const streamUrl = getCatchupUrl(
    channel,
    values,
    await readServerClock(storage, playlist, channel)
  );
  return streamUrl === null ? null : { streamUrl, programmeTitle: programme?.title ?? null };
}

/**
 * An M3U playlist names no time zone, but the server of a `get.php` link does through its API. The
 * zone is stored, because a seek in an archive can request a new stream.
 */
async function readServerClock(
  storage: Storage,
  playlist: Playlist,
  channel: LiveChannel
): Promise<ServerClock> {
  const isKnown = playlist.type === 'api' || playlist.serverTimeZone !== null;
  if (isKnown || channel.streamOptions?.catchup?.mode !== 'xc') return playlist;
  try {
    const client = await openXtreamClient(storage, playlist.id);
    const clock = pick(await client.getAccount(), 'serverTimeZone', 'serverUtcOffsetMinutes');
    await updatePlaylist(storage.userDatabase, playlist.id, clock);
    return clock;
  } catch {
    return playlist;
  }
}
