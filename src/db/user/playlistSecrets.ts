import type { SecretStore } from '~/services/secrets';

import type { Playlist } from './playlists';

export type PlaylistSecrets = {
  /** From the login, or from the M3U link. Null when the link shows no password. */
  password: string | null;
  m3uUrl: string | null;
  /** The guide URL that the viewer entered. */
  epgUrl: string | null;
};

type PlaylistReference = Pick<Playlist, 'passwordRef'>;

/** Returns null when the secrets are absent, as after a restore to a new phone. */
export async function readPlaylistSecrets(
  secretStore: SecretStore,
  { passwordRef }: PlaylistReference
): Promise<PlaylistSecrets | null> {
  const json = await secretStore.getSecret(passwordRef);
  return json === null ? null : JSON.parse(json);
}

export function writePlaylistSecrets(
  secretStore: SecretStore,
  { passwordRef }: PlaylistReference,
  secrets: PlaylistSecrets
): Promise<void> {
  return secretStore.setSecret(passwordRef, JSON.stringify(secrets));
}
