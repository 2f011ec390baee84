import mapValues from 'lodash/mapValues';

import type { Playlist } from '~/db/user/playlists';
import { unmaskPassword } from '~/iptv/credentials';
import type { StreamOptions } from '~/iptv/types';
import { getUserAgent } from '~/iptv/userAgents';
import type { StreamSource } from '~/services/player';

export type StoredStream = { streamUrl: string; streamOptions: StreamOptions | null };

/** Unmasks `password` in a stored stream. The entry's own user-agent overrides the playlist's. */
export function createStreamSource(
  { streamUrl, streamOptions }: StoredStream,
  playlist: Playlist,
  password: string | null
): StreamSource {
  const entryHeaders = mapValues(streamOptions?.headers, (value) =>
    unmaskPassword(value, password)
  );
  return {
    uri: unmaskPassword(streamUrl, password),
    headers: { 'User-Agent': getUserAgent(playlist), ...entryHeaders },
  };
}
