import { create as createAxios, isAxiosError } from 'axios';
import compact from 'lodash/compact';

import type { ProviderInfo } from '~/db/catalog/providerDetails';
import { createPasswordMasker } from '~/iptv/credentials';
import type { ProgrammeDetails } from '~/iptv/xmltv/programmes';
import {
  assertNoAccountError,
  assertNoServerError,
  parseAccount,
  type XtreamAccount,
} from '~/iptv/xtream/account';
import { parseDetails, type ProviderDetails } from '~/iptv/xtream/details';
import { parseEpisodes } from '~/iptv/xtream/episodes';
import { parseJson, readObject } from '~/iptv/xtream/fields';
import { parseShortEpg } from '~/iptv/xtream/shortEpg';
import { getApiUrl, type XtreamLogin } from '~/iptv/xtream/urls';
import {
  HttpStatusError,
  ImportError,
  throwIfCancelled,
  UnexpectedBodyError,
} from '~/utils/errors';
import { PROVIDER_TIMEOUT_MS } from '~/utils/providerTimeouts';

import { requestFromProvider } from './providerRequest';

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

type XtreamClientOptions = {
  login: XtreamLogin;
  userAgent: string;
  /** Called when the provider refused `userAgent` and accepted the alternate one. */
  onUserAgentChange: (userAgent: string) => void | Promise<void>;
  /** A `TextDecoder` label. Defaults to UTF-8. */
  textEncoding?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
};

const MAX_SIGN_IN_BYTES = 1024 ** 2;
/** A series with thousands of episodes takes several megabytes. */
const MAX_ACTION_BYTES = 32 * 1024 ** 2;

export function createXtreamClient({
  login,
  userAgent,
  onUserAgentChange,
  textEncoding,
  timeoutMs = PROVIDER_TIMEOUT_MS,
  signal,
}: XtreamClientOptions): XtreamClient {
  const http = createAxios({
    responseType: 'arraybuffer',
    // Each URL holds the password, and OkHttp has a disk cache. For iOS, see withIosNetworkPrivacy.
    headers: { 'Cache-Control': 'no-store' },
  });

  async function fetchJson(
    url: string,
    requestUserAgent: string,
    maxBytes: number
  ): Promise<unknown> {
    // On Android, the `timeout` option of axios fails like any other network error.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const sizeController = new AbortController();
    const { data } = await http
      .get<ArrayBuffer>(url, {
        headers: { 'User-Agent': requestUserAgent },
        signal: AbortSignal.any(compact([signal, timeoutSignal, sizeController.signal])),
        maxContentLength: maxBytes,
        // The XMLHttpRequest adapter, which a phone uses, ignores `maxContentLength`.
        onDownloadProgress({ loaded, total = loaded }) {
          if (Math.max(loaded, total) > maxBytes) sizeController.abort();
        },
      })
      .catch((error: unknown) => {
        throwIfCancelled(signal);
        if (timeoutSignal.aborted)
          throw new ImportError('timeout', `No response within timeoutMs=${timeoutMs}`);
        if (sizeController.signal.aborted || String(error).includes('maxContentLength'))
          throw createResponseSizeError(maxBytes);
        const status = isAxiosError(error) ? error.response?.status : undefined;
        // A body that is cut off also has a response, with status 200.
        throw status && status !== 200 ? new HttpStatusError(status) : error;
      });
    // A PHP panel can send several byte order marks, which `trim` removes.
    const json = parseJson(new TextDecoder(textEncoding).decode(data).trim());
    if (json === undefined) throw new UnexpectedBodyError('invalid-format', 'Response is not JSON');
    return json;
  }

  async function sendRequest(parameters?: Record<string, string | number>): Promise<unknown> {
    const maxBytes = parameters ? MAX_ACTION_BYTES : MAX_SIGN_IN_BYTES;
    const response = await requestFromProvider(userAgent, (requestUserAgent) =>
      fetchJson(getApiUrl(login, parameters), requestUserAgent, maxBytes)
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
    async getAccount() {
      const response = await sendRequest();
      assertNoServerError(response);
      return parseAccount(response);
    },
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

function createResponseSizeError(maxBytes: number): ImportError {
  return new ImportError('size-limit-exceeded', `Response exceeds maxBytes=${maxBytes}`, {
    limit: { name: 'maxResponseBytes', value: maxBytes },
  });
}
