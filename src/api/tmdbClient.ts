import { create as createAxios } from 'axios';

import type { Language } from '~/i18n/types';
import type { TmdbClient } from '~/services/tmdb';
import { HttpStatusError } from '~/utils/errors';

import {
  parseDetails,
  parseEpisodes,
  parsePerson,
  parsePersonList,
  parseTitleList,
  parseTranslatedTitles,
} from './tmdbResponses';

type TmdbClientOptions = {
  /** The v3 API key, not the read access token. */
  apiKey: string;
  apiBaseUrl?: string;
  imageBaseUrl?: string;
  timeoutMs?: number;
};

const LOCALES: Record<Language, string> = { en: 'en-US', tr: 'tr-TR' };
const YEAR_PARAMETERS = { movie: 'primary_release_year', tv: 'first_air_date_year' };
const MAX_RETRY_COUNT = 2;

/** Only a throttled request is retried. */
export function shouldRetryRequest(retryCount: number, error: Error): boolean {
  return retryCount < MAX_RETRY_COUNT && error instanceof HttpStatusError && error.status === 429;
}

export function createTmdbClient({
  apiKey,
  apiBaseUrl = 'https://api.themoviedb.org/3',
  imageBaseUrl = 'https://image.tmdb.org/t/p',
  timeoutMs = 6000,
}: TmdbClientOptions): TmdbClient {
  const http = createAxios({
    baseURL: apiBaseUrl,
    params: { api_key: apiKey },
    timeout: timeoutMs,
    validateStatus: () => true,
  });

  /** Resolves to null for status 404. */
  async function requestBody(path: string, params?: Record<string, unknown>): Promise<unknown> {
    const { status, data } = await http.get<unknown>(path, { params });
    if (status === 404) return null;
    if (status !== 200) throw new HttpStatusError(status);
    return data;
  }

  return {
    async searchTitles({ type, query, year, language }) {
      const body = await requestBody(`/search/${type}`, {
        query,
        [YEAR_PARAMETERS[type]]: year,
        language: LOCALES[language],
      });
      return parseTitleList(body, imageBaseUrl);
    },
    async getDetails(type, tmdbId, language) {
      const body = await requestBody(`/${type}/${tmdbId}`, {
        language: LOCALES[language],
        append_to_response: 'credits,videos,similar',
        // Without this parameter, `language` also filters the videos.
        include_video_language: 'en,tr,null',
      });
      return body === null ? null : parseDetails(body, imageBaseUrl, language);
    },
    async listTranslatedTitles(type, tmdbId) {
      const body = await requestBody(`/${type}/${tmdbId}/translations`);
      return body === null ? [] : parseTranslatedTitles(body);
    },
    async listEpisodes(tmdbId, season, language) {
      const body = await requestBody(`/tv/${tmdbId}/season/${season}`, {
        language: LOCALES[language],
      });
      return body === null ? [] : parseEpisodes(body, imageBaseUrl);
    },
    async searchPeople(name) {
      return parsePersonList(await requestBody('/search/person', { query: name }), imageBaseUrl);
    },
    async getPerson(personId, language) {
      const body = await requestBody(`/person/${personId}`, {
        language: LOCALES[language],
        append_to_response: 'combined_credits',
      });
      return body === null ? null : parsePerson(body, imageBaseUrl);
    },
  };
}
