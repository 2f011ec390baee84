import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import type { Language } from '~/i18n/types';
import type { TmdbDetails, TmdbEpisode, TmdbTitle } from '~/services/tmdb';

const MAX_CAST_COUNT = 15;
// TMDB names an untranslated episode by its number.
const GENERIC_EPISODE_NAME_PATTERN = /^(?:Episode \d+|\d+\. Bölüm)$/;

const optionalText = z.string().nullish();
const optionalNumber = z.number().nullish();

// A movie has `title` and `release_date`; a series has `name` and `first_air_date`.
const titleSchema = z.object({
  id: z.number(),
  title: optionalText,
  name: optionalText,
  original_title: optionalText,
  original_name: optionalText,
  release_date: optionalText,
  first_air_date: optionalText,
  vote_count: optionalNumber,
  poster_path: optionalText,
  adult: z.boolean().nullish(),
});

const titleListSchema = z.object({ results: z.array(titleSchema) });

const videoSchema = z.object({
  key: z.string(),
  site: optionalText,
  type: optionalText,
  official: z.boolean().nullish(),
  iso_639_1: optionalText,
});

const detailsSchema = titleSchema.extend({
  overview: optionalText,
  vote_average: optionalNumber,
  runtime: optionalNumber,
  backdrop_path: optionalText,
  genres: z.array(z.object({ name: optionalText })).default([]),
  credits: z
    .object({ cast: z.array(z.object({ name: z.string(), profile_path: optionalText })) })
    .default({ cast: [] }),
  videos: z.object({ results: z.array(videoSchema) }).default({ results: [] }),
  similar: titleListSchema.default({ results: [] }),
});

const translationsSchema = z.object({
  translations: z.array(z.object({ data: z.object({ title: optionalText, name: optionalText }) })),
});

const seasonSchema = z.object({
  episodes: z.array(
    z.object({
      episode_number: z.number(),
      name: optionalText,
      overview: optionalText,
      air_date: optionalText,
      runtime: optionalNumber,
      still_path: optionalText,
    })
  ),
});

export function parseTitleList(body: unknown, imageBaseUrl: string): TmdbTitle[] {
  return mapTitles(titleListSchema.parse(body), imageBaseUrl);
}

export function parseDetails(body: unknown, imageBaseUrl: string, language: Language): TmdbDetails {
  const details = detailsSchema.parse(body);
  return {
    ...mapTitle(details, imageBaseUrl),
    synopsis: details.overview?.trim() || null,
    rating: details.vote_average || null,
    durationSec: convertToSeconds(details.runtime),
    genres: details.genres.flatMap(({ name }) => name || []),
    backdropUrl: getImageUrl(imageBaseUrl, 'w1280', details.backdrop_path),
    trailerKey: getTrailerKey(details.videos.results, language),
    cast: uniqBy(details.credits.cast, 'name')
      .slice(0, MAX_CAST_COUNT)
      .map((member) => ({
        name: member.name,
        photoUrl: getImageUrl(imageBaseUrl, 'w185', member.profile_path),
      })),
    similarTitles: mapTitles(details.similar, imageBaseUrl),
  };
}

export function parseTranslatedTitles(body: unknown): string[] {
  return translationsSchema
    .parse(body)
    .translations.flatMap(({ data }) => data.title || data.name || []);
}

export function parseEpisodes(body: unknown, imageBaseUrl: string): TmdbEpisode[] {
  return seasonSchema.parse(body).episodes.map((episode) => ({
    number: episode.episode_number,
    title: episode.name && !GENERIC_EPISODE_NAME_PATTERN.test(episode.name) ? episode.name : null,
    synopsis: episode.overview || null,
    airDate: episode.air_date || null,
    durationSec: convertToSeconds(episode.runtime),
    stillUrl: getImageUrl(imageBaseUrl, 'w300', episode.still_path),
  }));
}

function mapTitles(
  { results }: z.infer<typeof titleListSchema>,
  imageBaseUrl: string
): TmdbTitle[] {
  return uniqBy(results, 'id')
    .filter(({ adult }) => !adult)
    .map((result) => mapTitle(result, imageBaseUrl));
}

function mapTitle(result: z.infer<typeof titleSchema>, imageBaseUrl: string): TmdbTitle {
  const title = result.title ?? result.name ?? '';
  return {
    id: result.id,
    title,
    originalTitle: result.original_title ?? result.original_name ?? title,
    year: Number((result.release_date ?? result.first_air_date)?.slice(0, 4)) || null,
    voteCount: result.vote_count ?? 0,
    posterUrl: getImageUrl(imageBaseUrl, 'w342', result.poster_path),
  };
}

function convertToSeconds(runtimeMinutes: number | null | undefined): number | null {
  return runtimeMinutes ? runtimeMinutes * 60 : null;
}

function getImageUrl(
  baseUrl: string,
  size: string,
  path: string | null | undefined
): string | null {
  return path ? `${baseUrl}/${size}${path}` : null;
}

function getTrailerKey(videos: z.infer<typeof videoSchema>[], language: Language): string | null {
  const trailers = videos.filter(({ site, type }) => site === 'YouTube' && type === 'Trailer');
  const [trailer] = sortBy(
    trailers,
    (video) => video.iso_639_1 !== language,
    (video) => !video.official
  );
  return trailer?.key ?? null;
}
