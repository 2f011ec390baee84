import { create as createAxios, isAxiosError } from 'axios';

import type { ProviderInfo } from '~/db/catalog/providerDetails';
import { createPasswordMasker } from '~/iptv/credentials';
import type { ProgrammeDetails } from '~/iptv/xmltv/programmes';
import { assertNoAccountError, parseAccount, type XtreamAccount } from '~/iptv/xtream/account';
import { parseDetails, type ProviderDetails } from '~/iptv/xtream/details';
import { parseEpisodes } from '~/iptv/xtream/episodes';
import { parseJson, readObject } from '~/iptv/xtream/fields';
import { parseShortEpg } from '~/iptv/xtream/shortEpg';
import { getApiUrl, type XtreamLogin } from '~/iptv/xtream/urls';
import { HttpStatusError, ImportError, throwIfCancelled } from '~/utils/errors';

import { PROVIDER_TIMEOUT_MS, requestFromProvider } from './providerRequest';

/**
 * The calls that have a small response. The importer downloads the lists to files instead.
 * Every method rejects with `ImportError`.
 */
export type XtreamClient = {
  getAccount(): Promise<XtreamAccount>;
  getMovieDetails(streamId: string): Promise<ProviderDetails | null>;
  getSeriesInfo(providerSeriesId: string): Promise<ProviderInfo>;
  getShortEpg(streamId: string, limit: number): Promise<ProgrammeDetails[]>;
};

export type XtreamClientOptions = {
  login: XtreamLogin;
  userAgent: string;
  /** Called when the provider refused `userAgent` and accepted the alternate one. */
  onUserAgentChange: (userAgent: string) => void | Promise<void>;
  timeoutMs?: number;
  signal?: AbortSignal;
};

export function createXtreamClient({
  login,
  userAgent,
  onUserAgentChange,
  timeoutMs = PROVIDER_TIMEOUT_MS,
  signal,
}: XtreamClientOptions): XtreamClient {
  const http = createAxios({
    responseType: 'text',
    // Each URL holds the password, and OkHttp has a disk cache. For iOS, see withIosNetworkPrivacy.
    headers: { 'Cache-Control': 'no-store' },
  });

  async function fetchJson(url: string, requestUserAgent: string): Promise<unknown> {
    // On Android, the `timeout` option of axios fails like any other network error.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const { data } = await http
      .get<string>(url, {
        headers: { 'User-Agent': requestUserAgent },
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      })
      .catch((error: unknown) => {
        throwIfCancelled(signal);
        if (timeoutSignal.aborted)
          throw new ImportError('timeout', `No response within timeoutMs=${timeoutMs}`);
        const status = isAxiosError(error) ? error.response?.status : undefined;
        // A body that is cut off also has a response, with status 200.
        throw status && status !== 200 ? new HttpStatusError(status) : error;
      });
    // `trim` also removes a byte order mark.
    const json = parseJson(data.trim());
    if (json === undefined) throw new ImportError('invalid-format', 'Response is not JSON');
    return json;
  }

  async function sendRequest(parameters?: Record<string, string | number>): Promise<unknown> {
    const response = await requestFromProvider(userAgent, (requestUserAgent) =>
      fetchJson(getApiUrl(login, parameters), requestUserAgent)
    );
    if (response.userAgent !== userAgent) await onUserAgentChange(response.userAgent);
    return response.result;
  }

  async function sendAction(action: string, parameters: Record<string, string | number>) {
    const response = await sendRequest({ action, ...parameters });
    assertNoAccountError(readObject(response).user_info);
    return response;
  }

  return {
    getAccount: async () => parseAccount(await sendRequest()),
    async getMovieDetails(streamId) {
      const response = await sendAction('get_vod_info', { vod_id: streamId });
      return parseDetails(response, createPasswordMasker(login));
    },
    async getSeriesInfo(providerSeriesId) {
      const response = await sendAction('get_series_info', { series_id: providerSeriesId });
      return {
        details: parseDetails(response, createPasswordMasker(login)),
        episodes: parseEpisodes(response, login),
      };
    },
    getShortEpg: async (streamId, limit) =>
      parseShortEpg(await sendAction('get_short_epg', { stream_id: streamId, limit })),
  };
}
