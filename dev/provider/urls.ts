import type { Request } from 'express';
import type { ContentKind, Credentials } from '~/iptv/types';

import type { ProviderAccount } from './accounts';

/** Returns the origin that the client used, so that a phone gets addresses that it can reach. */
export function getRequestOrigin(request: Request): string {
  return `http://${request.headers.host}`;
}

export function getPlaylistUrl(origin: string, { username, password }: Credentials): string {
  return `${origin}/get.php?${new URLSearchParams({ username, password, type: 'm3u_plus' })}`;
}

export function getStreamUrl(
  origin: string,
  { username, password, liveExtension = 'm3u8' }: ProviderAccount,
  kind: ContentKind,
  streamId: number
): string {
  const extension = kind === 'live' ? liveExtension : 'mp4';
  return `${origin}/${kind}/${encodeURIComponent(username)}/${encodeURIComponent(password)}/${streamId}.${extension}`;
}

export function getArtworkUrl(origin: string, artwork: string | null): string {
  return artwork ? `${origin}/artwork/${artwork}` : '';
}
