import type { SecretStore } from '~/services/secrets';

import type { Playlist } from './playlists';

type StoredPlaylistSecrets = {
  /** From the login, or from the M3U link. Null when the link shows no password. */
  loginPassword: string | null;
  m3uUrl: string | null;
  /** The guide URL that the viewer entered. */
  epgUrl: string | null;
  /**
   * Set by an edit that names another account. Until an import succeeds, the catalog's URLs point
   * to the replaced account's server, which must not receive the new password.
   */
  replacedAccount?: { catalogGeneration: string; password: string | null };
};

export type PlaylistSecrets = StoredPlaylistSecrets & {
  /** The value of the placeholder in the active catalog's URLs. */
  password: string | null;
};

/** Returns null when the secrets are absent, as after a restore to a new phone. */
export async function readPlaylistSecrets(
  secretStore: SecretStore,
  { passwordRef, catalogGeneration }: Playlist
): Promise<PlaylistSecrets | null> {
  const json = await secretStore.getSecret(passwordRef);
  if (json === null) return null;
  const secrets: StoredPlaylistSecrets = JSON.parse(json);
  const { loginPassword, replacedAccount } = secrets;
  const isReplacedAccountActive = replacedAccount?.catalogGeneration === catalogGeneration;
  return {
    ...secrets,
    password: isReplacedAccountActive ? replacedAccount.password : loginPassword,
  };
}

export function writePlaylistSecrets(
  secretStore: SecretStore,
  { passwordRef }: Pick<Playlist, 'passwordRef'>,
  secrets: StoredPlaylistSecrets
): Promise<void> {
  return secretStore.setSecret(passwordRef, JSON.stringify(secrets));
}
