import type { MaskPassword } from '../credentials';
import { readList, readObject, readPositiveInteger, readText, type JsonObject } from './fields';

/** What a provider says about a movie or series. */
export type ProviderDetails = {
  synopsis: string | null;
  /** Has the password masked. */
  backdropUrl: string | null;
  tmdbId: number | null;
  year: number | null;
  /** From 0 to 10. */
  rating: number | null;
  durationSec: number | null;
  genres: string[];
  castNames: string[];
  /** A YouTube video id. */
  trailerKey: string | null;
};

const MAX_RATING = 10;
const SCORE_PATTERN = /^([\d.,]+)(?: ?\/ ?(\d+)| ?(%))?$/;
const YEAR_PATTERN = /\b(?:19|20)\d\d\b/;
const TRAILER_KEY_PATTERN = /(?:^|[?&]v=|youtu\.be\/|\/embed\/)([\w-]{11})(?:$|[?&#])/;

/** Reads `info` of a `get_vod_info` or `get_series_info` response. Returns null when it is empty. */
export function parseDetails(
  response: unknown,
  maskPassword: MaskPassword
): ProviderDetails | null {
  const info = readObject(readObject(response).info);
  if (Object.keys(info).length === 0) return null;

  const trailer = readText(info.youtube_trailer) ?? readText(info.trailer) ?? '';
  return {
    synopsis: readText(info.plot) ?? readText(info.description),
    backdropUrl: readImageUrl(readList(info.backdrop_path)[0], maskPassword),
    tmdbId: readTmdbId(info),
    year: readYear(info),
    rating: readRating(info),
    durationSec: readPositiveInteger(info.duration_secs),
    genres: readNames(info.genre),
    castNames: readNames(info.cast || info.actors),
    trailerKey: TRAILER_KEY_PATTERN.exec(trailer)?.[1] ?? null,
  };
}

export function readImageUrl(value: unknown, maskPassword: MaskPassword): string | null {
  const url = readText(value);
  return url?.includes('://') ? maskPassword(url) : null;
}

export function readTmdbId(row: JsonObject): number | null {
  return readPositiveInteger(row.tmdb_id) ?? readPositiveInteger(row.tmdb);
}

export function readRating(row: JsonObject): number | null {
  return readScore(row.rating, MAX_RATING) ?? readScore(row.rating_5based, 5);
}

/** Scales `7.4`, `7,4`, `3.7/5` or `74%` to `MAX_RATING`. 0 means unrated. */
function readScore(value: unknown, defaultScale: number): number | null {
  const [, digits = '', scale, percentSign] = SCORE_PATTERN.exec(readText(value) ?? '') ?? [];
  const maxScore = percentSign ? 100 : Number(scale ?? defaultScale);
  const rating = Number(digits.replace(',', '.')) / (maxScore / MAX_RATING);
  return rating > 0 && rating <= MAX_RATING ? rating : null;
}

export function readYear(row: JsonObject): number | null {
  const date = readText(row.releaseDate || row.release_date || row.releasedate || row.year);
  const year = date && YEAR_PATTERN.exec(date)?.[0];
  return year ? Number(year) : null;
}

/** Accepts an array, or text with commas between the names. */
function readNames(value: unknown): string[] {
  const names = readList(value)
    .flatMap((entry) => readText(entry)?.split(',') ?? [])
    .map((name) => name.trim());
  return [...new Set(names)].filter(Boolean);
}
