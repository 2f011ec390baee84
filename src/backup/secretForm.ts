import {
  createPlaylistFormSchema,
  EMPTY_FORM_VALUES,
  type PlaylistForm,
  type PlaylistFormErrorCode,
} from '~/iptv/playlistForm';

import type { PlannedPlaylist } from './planRestore';

/** Completes a restored playlist with `secret`: an API playlist's password, or an M3U link. */
export function parseSecret(
  { target }: PlannedPlaylist,
  secret: string
): { form?: PlaylistForm; errorCode?: PlaylistFormErrorCode } {
  const { data, error } = createPlaylistFormSchema([]).safeParse({
    ...EMPTY_FORM_VALUES,
    name: target.name,
    type: target.type,
    serverUrl: target.serverUrl ?? '',
    username: target.username ?? '',
    userAgent: target.customUserAgent ?? '',
    epgOffsetMinutes: target.epgOffsetMinutes,
    catchupOffsetMinutes: target.catchupOffsetMinutes,
    textEncoding: target.textEncoding,
    ...(target.type === 'api' ? { password: secret } : { m3uUrl: secret }),
  });
  return { form: data, errorCode: error?.issues[0]?.message as PlaylistFormErrorCode | undefined };
}
