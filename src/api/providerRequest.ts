import { getAlternateUserAgent } from '~/iptv/userAgents';
import { HttpStatusError, ImportError, toImportError } from '~/utils/errors';

/** Measures inactivity, so a slow but steady download never times out. */
export const PROVIDER_TIMEOUT_MS = 30_000;

const USER_AGENT_REFUSAL_STATUSES = [403, 512];

export type ProviderResponse<Result> = {
  result: Result;
  /** The user-agent that the provider accepted. */
  userAgent: string;
};

/**
 * Calls `sendRequest`, and once more with the alternate user-agent after a refusal.
 * `sendRequest` reports a status by throwing `HttpStatusError`. Rejects with `ImportError` only.
 */
export async function requestFromProvider<Result>(
  userAgent: string,
  sendRequest: (userAgent: string) => Promise<Result>
): Promise<ProviderResponse<Result>> {
  const sendAs = async (requestUserAgent: string) => ({
    result: await sendRequest(requestUserAgent),
    userAgent: requestUserAgent,
  });
  try {
    return await sendAs(userAgent).catch((error: unknown) => {
      if (!isUserAgentRefusal(error)) throw error;
      return sendAs(getAlternateUserAgent(userAgent));
    });
  } catch (error) {
    if (!(error instanceof HttpStatusError)) throw toImportError(error, 'unreachable');
    throw new ImportError(error.status === 401 ? 'unauthorized' : 'refused', error.message, {
      httpStatus: error.status,
    });
  }
}

function isUserAgentRefusal(error: unknown): boolean {
  if (error instanceof HttpStatusError) return USER_AGENT_REFUSAL_STATUSES.includes(error.status);
  // Some filters answer with status 200 and an empty body, a web page or the word "Blocked".
  return error instanceof ImportError && error.code === 'invalid-format';
}
