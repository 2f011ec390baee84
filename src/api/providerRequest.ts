import { getAlternateUserAgent } from '~/iptv/userAgents';
import { logError } from '~/utils/diagnostics';
import {
  HttpStatusError,
  ImportError,
  toImportError,
  UnexpectedBodyError,
  type ImportErrorCode,
} from '~/utils/errors';

const USER_AGENT_REFUSAL_STATUSES = [403, 512];
// 458 is the connection limit of an Xtream panel, and 512 and 513 are its sign-in failures.
const BUSY_STATUSES = [408, 429, 458];
const SERVER_REFUSAL_STATUSES = [512, 513];

type ProviderResponse<Result> = {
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
  const sendWithUserAgent = async (requestUserAgent: string) => ({
    result: await sendRequest(requestUserAgent),
    userAgent: requestUserAgent,
  });
  try {
    return await sendWithUserAgent(userAgent).catch((error: unknown) => {
      if (!isUserAgentRefusal(error)) throw error;
      logError('requestFromProvider', error);
      return sendWithUserAgent(getAlternateUserAgent(userAgent));
    });
  } catch (error) {
    if (!(error instanceof HttpStatusError)) throw toImportError(error, 'unreachable');
    throw new ImportError(getErrorCode(error.status), error.message, { httpStatus: error.status });
  }
}

function isUserAgentRefusal(error: unknown): boolean {
  if (error instanceof HttpStatusError) return USER_AGENT_REFUSAL_STATUSES.includes(error.status);
  // Some filters answer with status 200 and an empty body, a web page or the word "Blocked".
  return error instanceof UnexpectedBodyError;
}

function getErrorCode(status: number): ImportErrorCode {
  if (status === 401) return 'unauthorized';
  const isServerError = status >= 500 && status < 600 && !SERVER_REFUSAL_STATUSES.includes(status);
  return isServerError || BUSY_STATUSES.includes(status) ? 'provider-unavailable' : 'refused';
}
