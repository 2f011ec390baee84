import type { SecretStore } from '~/services/secrets';
import type { SubtitleLogin, SubtitleSession } from '~/services/subtitles';

export const SUBTITLE_ACCOUNT_KEY = 'subtitle-account';

// Replaces the account from an automatic sign-out until the next sign-in.
const REJECTED_MARKER = 'rejected';

/** Holds the login, because the service renews a token only through a new sign-in. */
type SubtitleAccount = {
  login: SubtitleLogin;
  session: SubtitleSession;
  signedInAtMs: number;
};

export async function readSubtitleAccount(secrets: SecretStore): Promise<SubtitleAccount | null> {
  const json = await secrets.getSecret(SUBTITLE_ACCOUNT_KEY);
  return json === null || json === REJECTED_MARKER ? null : JSON.parse(json);
}

export function writeSubtitleAccount(
  secrets: SecretStore,
  account: SubtitleAccount
): Promise<void> {
  return secrets.setSecret(SUBTITLE_ACCOUNT_KEY, JSON.stringify(account));
}

export function deleteSubtitleAccount(secrets: SecretStore): Promise<void> {
  return secrets.deleteSecret(SUBTITLE_ACCOUNT_KEY);
}

export function markSubtitleLoginRejected(secrets: SecretStore): Promise<void> {
  return secrets.setSecret(SUBTITLE_ACCOUNT_KEY, REJECTED_MARKER);
}

export async function isSubtitleLoginRejected(secrets: SecretStore): Promise<boolean> {
  return (await secrets.getSecret(SUBTITLE_ACCOUNT_KEY)) === REJECTED_MARKER;
}
