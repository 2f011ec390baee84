import { create as createAxios, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import {
  SubtitleError,
  type SubtitleClient,
  type SubtitleErrorCode,
  type SubtitleQuery,
  type SubtitleSession,
} from '~/services/subtitles';
import { logError } from '~/utils/diagnostics';

import {
  DEFAULT_SUBTITLE_HOST,
  parseLinkUrl,
  parseQuotaReport,
  parseRemainingDownloads,
  parseSession,
  parseSubtitlePage,
} from './subtitleResponses';
import appConfig from '../../app.json';

type SubtitleClientOptions = {
  apiKey: string;
  /** Returns the origin that serves an API host. */
  getOrigin?: (host: string) => string;
};

type ErrorCodesByStatus = Record<number, SubtitleErrorCode>;

const TIMEOUT_MS = 15_000;
const IDENTITY_HEADERS = { 'User-Agent': `${appConfig.expo.name} v${appConfig.expo.version}` };
const COMMON_ERROR_CODES: ErrorCodesByStatus = { 401: 'invalid-session', 429: 'rate-limited' };

/** A client of the OpenSubtitles REST API, version 1. */
export function createSubtitleClient({
  apiKey,
  getOrigin = (host) => `https://${host}`,
}: SubtitleClientOptions): SubtitleClient {
  const http = createAxios({
    timeout: TIMEOUT_MS,
    headers: { ...IDENTITY_HEADERS, 'Api-Key': apiKey, Accept: 'application/json' },
    validateStatus: null,
  });
  let retryAtMs = 0;

  async function sendRequest(
    session: SubtitleSession | null,
    request: AxiosRequestConfig,
    errorCodes: ErrorCodesByStatus = {}
  ): Promise<unknown> {
    if (Date.now() < retryAtMs)
      throw new SubtitleError('rate-limited', `No request is sent before retryAtMs=${retryAtMs}`);

    const response = await http
      .request({
        ...request,
        baseURL: `${getOrigin(session?.host ?? DEFAULT_SUBTITLE_HOST)}/api/v1`,
        headers: session ? { Authorization: `Bearer ${session.token}` } : {},
      })
      .catch((error: unknown) => {
        logError('sendSubtitleRequest', error);
        // An axios error holds the request, and with it the login or the token.
        throw new SubtitleError('unreachable', `No response for url=${request.url}`);
      });
    if (response.status < 300) return response.data;
    if (response.status === 429) retryAtMs = Date.now() + getRetryDelaySec(response) * 1000;
    throw createStatusError(response, { ...COMMON_ERROR_CODES, ...errorCodes });
  }

  return {
    async signIn({ username, password }) {
      const request = { method: 'POST', url: '/login', data: { username, password } };
      return parseSession(
        await sendRequest(null, request, { 400: 'invalid-login', 401: 'invalid-login' })
      );
    },
    async signOut(session) {
      await sendRequest(session, { method: 'DELETE', url: '/logout' });
    },
    async getQuotaReport(session) {
      const body = await sendRequest(session, { url: '/infos/user' });
      // This response has no reset time. The next download reports the exact one.
      const nextUtcMidnight = new Date(new Date().setUTCHours(24, 0, 0, 0));
      return { remaining: parseRemainingDownloads(body), resetAt: nextUtcMidnight.toISOString() };
    },
    async searchSubtitles(query, session) {
      const request = { url: '/subtitles', params: getSearchParameters(query) };
      const body = await sendRequest(session, request, { 400: 'invalid-query' });
      return parseSubtitlePage(body, query);
    },
    async requestLink(fileId, session) {
      const data = { file_id: fileId, sub_format: 'srt' };
      const body = await sendRequest(session, { method: 'POST', url: '/download', data });
      return {
        url: parseLinkUrl(body),
        headers: IDENTITY_HEADERS,
        quotaReport: parseQuotaReport(body),
      };
    },
  };
}

/** The service redirects unless names are sorted, values are lower case and defaults are absent. */
function getSearchParameters({ title, tmdbId, episode, language, page }: SubtitleQuery) {
  return {
    episode_number: episode?.number,
    languages: language,
    page: page > 1 ? page : null,
    parent_tmdb_id: episode ? tmdbId : null,
    // The lower case of "İ" is "i" followed by a combining dot.
    query: tmdbId === null ? title.replaceAll('İ', 'i').toLowerCase() : null,
    season_number: episode?.season,
    tmdb_id: episode ? null : tmdbId,
    type: episode ? null : 'movie',
  };
}

function getRetryDelaySec({ headers }: AxiosResponse): number {
  return Number(headers['retry-after'] ?? headers['ratelimit-reset']) || 0;
}

function createStatusError(
  { status, data }: AxiosResponse,
  errorCodes: ErrorCodesByStatus
): SubtitleError {
  const message = `Response has status=${status}`;
  const quotaReport = parseQuotaReport(data);
  // An exhausted quota arrives with status 406 or 401, and both also have other causes.
  if (quotaReport && quotaReport.remaining <= 0)
    return new SubtitleError('quota-exhausted', message, { quotaReport });
  const code = errorCodes[status] ?? (status >= 500 ? 'unreachable' : 'refused');
  return new SubtitleError(code, message, { httpStatus: status });
}
