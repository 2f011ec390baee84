import type { TmdbDetails } from '~/services/tmdb';

import type { ProviderDetails } from './xtream/details';

export type TitleDetails = Omit<TmdbDetails, 'id' | 'title' | 'originalTitle' | 'voteCount'> & {
  /** Undefined when every field is the provider's. */
  tmdbId: number | undefined;
};

/** Takes each field from TMDB, and from the provider where TMDB has none. */
export function mergeDetails(
  tmdb: TmdbDetails | null,
  provider: ProviderDetails | null
): TitleDetails | null {
  if (!tmdb && !provider) return null;
  const providerCast = provider?.castNames.map((name) => ({ name, photoUrl: null }));
  return {
    tmdbId: tmdb?.id,
    synopsis: tmdb?.synopsis ?? provider?.synopsis ?? null,
    year: tmdb?.year ?? provider?.year ?? null,
    rating: tmdb?.rating ?? provider?.rating ?? null,
    durationSec: tmdb?.durationSec ?? provider?.durationSec ?? null,
    backdropUrl: tmdb?.backdropUrl ?? provider?.backdropUrl ?? null,
    trailerKey: tmdb?.trailerKey ?? provider?.trailerKey ?? null,
    genres: tmdb?.genres.length ? tmdb.genres : (provider?.genres ?? []),
    cast: tmdb?.cast.length ? tmdb.cast : (providerCast ?? []),
    posterUrl: tmdb?.posterUrl ?? null,
    similarTitles: tmdb?.similarTitles ?? [],
  };
}
