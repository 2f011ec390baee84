import { findUrlCredentials } from '~/iptv/credentials';
import { findLinkLogin, type XtreamLogin } from '~/iptv/xtream/urls';
import type { SecretStore } from '~/services/secrets';

import type { Playlist } from './playlists';

/** The account that the active catalog was imported from. */
type CatalogAccount = {
  /** The value of the placeholder in the catalog's URLs. */
  password: string | null;
  /** The login for API requests about the catalog's items. */
  catalogLogin: XtreamLogin | null;
};

export type StoredPlaylistSecrets = {
  /** From the login, or from the M3U link. Null when the link shows no password. */
  loginPassword: string | null;
  m3uUrl: string | null;
  /** The guide URL that the viewer entered. */
  epgUrl: string | null;
  /** The `getProviderOrigin` of the row that the secrets were saved with. Absent in version 1. */
  providerOrigin?: string | null;
  /**
   * Set by an edit that names another account. Until its catalog is activated, the active one belongs
   * to the replaced account, and neither provider may receive the other's password.
   */
  replacedAccount?: CatalogAccount & { catalogGeneration: string };
};

export type PlaylistSecrets = StoredPlaylistSecrets & CatalogAccount;

export const PASSWORD_REF_PREFIX = 'playlist.';

export function getProviderOrigin({
  serverUrl,
  m3uUrl,
}: Pick<Playlist, 'serverUrl' | 'm3uUrl'>): string | null {
  return serverUrl ? new URL(serverUrl).origin : m3uUrl;
}

/** Returns the saved login of an API playlist or of a `get.php` link, and null for other links. */
export function findApiLogin(
  { serverUrl, username }: Playlist,
  { loginPassword, m3uUrl }: StoredPlaylistSecrets
): XtreamLogin | null {
  return serverUrl && username && loginPassword
    ? { serverUrl, username, password: loginPassword }
    : findLinkLogin(m3uUrl ?? '');
}

/** Names what a playlist without secrets needs. Its file is not copied to a new phone either. */
export function getMissingSourceCode({ type }: Playlist): 'file-missing' | 'credentials-missing' {
  return type === 'file' ? 'file-missing' : 'credentials-missing';
}

/** Returns null when the secrets are absent, as after a restore to a new phone. */
export async function readPlaylistSecrets(
  secretStore: SecretStore,
  playlist: Playlist
): Promise<PlaylistSecrets | null> {
  const json = await secretStore.getSecret(playlist.passwordRef);
  if (json === null) return null;
  const { replacedAccount, ...secrets }: StoredPlaylistSecrets = JSON.parse(json);
  // A restored row can name an earlier provider, which must not receive this password.
  if (secrets.providerOrigin && secrets.providerOrigin !== getProviderOrigin(playlist)) return null;
  // Version 1.0 stored the `+` of a link's password as a space.
  const linkPassword = findUrlCredentials(secrets.m3uUrl ?? '')?.password;
  if (linkPassword?.replaceAll('+', ' ') === secrets.loginPassword)
    secrets.loginPassword = linkPassword;
  if (replacedAccount?.catalogGeneration === playlist.catalogGeneration) {
    const { password, catalogLogin } = replacedAccount;
    return { ...secrets, replacedAccount, password, catalogLogin };
  }
  return {
    ...secrets,
    password: secrets.loginPassword,
    catalogLogin: findApiLogin(playlist, secrets),
  };
}

export function writePlaylistSecrets(
  secretStore: SecretStore,
  { passwordRef }: Pick<Playlist, 'passwordRef'>,
  secrets: StoredPlaylistSecrets
): Promise<void> {
  return secretStore.setSecret(passwordRef, JSON.stringify(secrets));
}
