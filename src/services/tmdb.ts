import type { Language } from '~/i18n/types';

/** Movie and TV ids are separate namespaces. */
export type TmdbType = 'movie' | 'tv';

export type TmdbTitle = {
  id: number;
  /** In the requested language, where TMDB has a translation. */
  title: string;
  originalTitle: string;
  year: number | null;
  voteCount: number;
  posterUrl: string | null;
};

export type CastMember = {
  /** TMDB's. A provider's cast has none, nor do the details that version 1.0 cached. */
  id?: number;
  name: string;
  photoUrl: string | null;
};

export type TmdbPerson = Required<CastMember> & {
  /** Null when TMDB has none in the requested language. */
  biography: string | null;
  birthYear: number | null;
  deathYear: number | null;
  birthplace: string | null;
  /** The titles that have the person in their cast, without adult ones. */
  titlesByType: Record<TmdbType, TmdbTitle[]>;
};

export type TmdbDetails = TmdbTitle & {
  /** Null when TMDB has none in the requested language. */
  synopsis: string | null;
  /** From 0 to 10. Null without votes. */
  rating: number | null;
  durationSec: number | null;
  genres: string[];
  backdropUrl: string | null;
  /** A YouTube video id. */
  trailerKey: string | null;
  cast: CastMember[];
  similarTitles: TmdbTitle[];
};

export type TmdbEpisode = {
  number: number;
  /** Null when TMDB has none in the requested language. */
  title: string | null;
  synopsis: string | null;
  /** `YYYY-MM-DD`. */
  airDate: string | null;
  durationSec: number | null;
  stillUrl: string | null;
};

type TmdbSearch = { type: TmdbType; query: string; year: number | null; language: Language };

/** Every call rejects on a timeout or a network failure, and with `HttpStatusError` on a refusal. */
export type TmdbClient = {
  searchTitles(search: TmdbSearch): Promise<TmdbTitle[]>;
  /** Resolves to null for an unknown `tmdbId`. */
  getDetails(type: TmdbType, tmdbId: number, language: Language): Promise<TmdbDetails | null>;
  /** Returns the title in every language that has a translation. */
  listTranslatedTitles(type: TmdbType, tmdbId: number): Promise<string[]>;
  /** Resolves to an empty list for an unknown `season`. */
  listEpisodes(tmdbId: number, season: number, language: Language): Promise<TmdbEpisode[]>;
  /** Returns the most popular first, without adult performers. */
  searchPeople(name: string): Promise<Required<CastMember>[]>;
  /** Resolves to null for an unknown `personId`, and for an adult performer. */
  getPerson(personId: number, language: Language): Promise<TmdbPerson | null>;
};
