import pick from 'lodash/pick';

import { openXtreamClient } from '~/api/xtreamAccount';
import type { LiveChannel } from '~/db/catalog/items';
import { findProgrammeDetails } from '~/db/epg/programmes';
import { openEpgScope } from '~/db/epg/scope';
import type { Storage } from '~/db/storage';
import { findPlaylist, updatePlaylist, type Playlist } from '~/db/user/playlists';
import { getNowSec } from '~/utils/clock';
import { logError } from '~/utils/diagnostics';

import { getCatchupUrl, type CatchupRange } from './catchup';
import type { ServerClock } from './catchupServerTime';

/** Its URLs have the password masked. */
type CatchupStream = {
  programmeTitle: string | null;
  streamUrl: string;
  /** Returns the URL of the programme's remainder from `offsetSec`. */
  getStreamUrl(offsetSec: number, nowSec: number): string;
};

/** Returns null when `channel` has no archive. */
export async function findCatchupStream(
  storage: Storage,
  playlistId: string,
  channel: LiveChannel,
  range: CatchupRange,
  language: string
): Promise<CatchupStream | null> {
  const playlist = await findPlaylist(storage.userDatabase, playlistId);
  if (!playlist) return null;

  const scope = await openEpgScope(storage, playlistId, language);
  const programme = scope && (await findProgrammeDetails(scope, channel, range.startSec));
  const { serverTimeZone, serverUtcOffsetMinutes } = await readServerClock(
    storage,
    playlist,
    channel
  );
  // A provider writes its guide in its own time zone.
  const serverClock = {
    serverTimeZone,
    serverUtcOffsetMinutes: serverUtcOffsetMinutes ?? programme?.utcOffsetMinutes ?? null,
  };
  const archiveStartSec = range.startSec + playlist.catchupOffsetMinutes * 60;

  function getUrl(offsetSec: number, nowSec: number): string | null {
    const values = {
      startSec: archiveStartSec + offsetSec,
      durationSec: range.durationSec - offsetSec,
      nowSec,
      catchupId: programme?.catchupId ?? null,
    };
    return getCatchupUrl(channel, values, serverClock);
  }

  const streamUrl = getUrl(0, getNowSec());
  if (streamUrl === null) return null;
  return {
    programmeTitle: programme?.title ?? null,
    streamUrl,
    getStreamUrl: (offsetSec, nowSec) => getUrl(offsetSec, nowSec) ?? streamUrl,
  };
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
  const isKnown = playlist.serverTimeZone !== null || playlist.serverUtcOffsetMinutes !== null;
  if (isKnown || channel.streamOptions?.catchup?.mode !== 'xc') return playlist;
  try {
    const client = await openXtreamClient(storage, playlist.id);
    const clock = pick(await client.getAccount(), 'serverTimeZone', 'serverUtcOffsetMinutes');
    await updatePlaylist(storage.userDatabase, playlist.id, clock);
    return clock;
  } catch (error) {
    logError('readServerClock', error);
    return playlist;
  }
}
