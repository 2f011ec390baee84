import type { Storage } from '~/db/storage';
import {
  deleteSubtitleAccount,
  markSubtitleLoginRejected,
  readSubtitleAccount,
  writeSubtitleAccount,
} from '~/db/user/subtitleAccount';
import { saveQuotaReport } from '~/db/user/subtitleQuota';
import {
  hasSubtitleErrorCode,
  SubtitleError,
  type SubtitleClient,
  type SubtitleLogin,
  type SubtitleSession,
} from '~/services/subtitles';
import { createTaskQueue } from '~/utils/createTaskQueue';
import { createErrorLogger, logError } from '~/utils/diagnostics';

export type SubtitleContext = { storage: Storage; client: SubtitleClient };

// A token lasts about 24 hours.
const MAX_SESSION_AGE_MS = 20 * 60 * 60 * 1000;

// The service accepts one sign-in a second, and a renewal must not undo a sign-out.
const enqueueAccountTask = createTaskQueue();

export function signInToSubtitles(
  { storage, client }: SubtitleContext,
  login: SubtitleLogin
): Promise<void> {
  return enqueueAccountTask(async () => {
    const session = await client.signIn(login);
    const report = await client.getQuotaReport(session);
    await saveQuotaReport(storage.userDatabase, { ...report, signedIn: true });
    await writeSubtitleAccount(storage.secrets, { login, session, signedInAtMs: Date.now() });
  });
}

export function signOutOfSubtitles({ storage, client }: SubtitleContext): Promise<void> {
  return enqueueAccountTask(async () => {
    const account = await readSubtitleAccount(storage.secrets);
    await deleteSubtitleAccount(storage.secrets);
    // Signing out works offline: a token that the service has not revoked expires by itself.
    if (account)
      void client.signOut(account.session).catch(createErrorLogger('revokeSubtitleToken'));
  });
}

/** Calls `sendRequest` with the current session, and once more if its token had to be renewed. */
export async function requestWithSession<Result>(
  context: SubtitleContext,
  sendRequest: (session: SubtitleSession | null) => Promise<Result>
): Promise<Result> {
  const session = await getValidSession(context);
  try {
    return await sendRequest(session);
  } catch (error) {
    if (!session || !hasSubtitleErrorCode(error, 'invalid-session')) throw error;
    logError('requestWithSession', error);
    return sendRequest(await getValidSession(context, session.token));
  }
}

function getValidSession(
  { storage: { secrets }, client }: SubtitleContext,
  rejectedToken?: string
): Promise<SubtitleSession | null> {
  return enqueueAccountTask(async () => {
    const account = await readSubtitleAccount(secrets);
    if (!account) return null;
    const isExpired = Date.now() - account.signedInAtMs > MAX_SESSION_AGE_MS;
    if (!isExpired && account.session.token !== rejectedToken) return account.session;

    try {
      const session = await client.signIn(account.login);
      await writeSubtitleAccount(secrets, { ...account, session, signedInAtMs: Date.now() });
      return session;
    } catch (error) {
      if (!hasSubtitleErrorCode(error, 'invalid-login')) throw error;
      // The service requires that a rejected login is not sent again.
      await markSubtitleLoginRejected(secrets);
      throw new SubtitleError('invalid-session', 'The stored login was rejected during renewal');
    }
  });
}
