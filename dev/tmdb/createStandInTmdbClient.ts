import { createTmdbClient } from '~/api/tmdbClient';
import type { TmdbClient } from '~/services/tmdb';

export const STAND_IN_TMDB_API_KEY = 'seyir-dev';

/** Returns the real client, pointed at the stand-in server at `origin`. */
export function createStandInTmdbClient(origin: string): TmdbClient {
  return createTmdbClient({
    apiKey: STAND_IN_TMDB_API_KEY,
    apiBaseUrl: `${origin}/3`,
    imageBaseUrl: `${origin}/t/p`,
  });
}
