import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import type { Language } from '~/i18n/types';
import type {
  CastMember,
  TmdbDetails,
  TmdbEpisode,
  TmdbPerson,
  TmdbTitle,
  TmdbType,
} from '~/services/tmdb';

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

const castMemberSchema = z.object({
  id: z.number(),
  name: z.string(),
  profile_path: optionalText,
  adult: z.boolean().nullish(),
});

const personListSchema = z.object({ results: z.array(castMemberSchema) });

const personSchema = castMemberSchema.extend({
  biography: optionalText,
  birthday: optionalText,
  deathday: optionalText,
  place_of_birth: optionalText,
  combined_credits: z
    .object({ cast: z.array(titleSchema.extend({ media_type: z.string() })) })
    .default({ cast: [] }),
});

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
  credits: z.object({ cast: z.array(castMemberSchema) }).default({ cast: [] }),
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
      .map((member) => mapCastMember(member, imageBaseUrl)),
    similarTitles: mapTitles(details.similar, imageBaseUrl),
  };
}

export function parsePersonList(body: unknown, imageBaseUrl: string): Required<CastMember>[] {
  const { results } = personListSchema.parse(body);
  return results.filter(({ adult }) => !adult).map((person) => mapCastMember(person, imageBaseUrl));
}

export function parsePerson(body: unknown, imageBaseUrl: string): TmdbPerson | null {
  const person = personSchema.parse(body);
  if (person.adult) return null;
  const listTitles = (type: TmdbType) => {
    const results = person.combined_credits.cast.filter((credit) => credit.media_type === type);
    return mapTitles({ results }, imageBaseUrl);
  };
  return {
    ...mapCastMember(person, imageBaseUrl),
    biography: person.biography?.trim() || null,
    birthYear: getYear(person.birthday),
    deathYear: getYear(person.deathday),
    birthplace: person.place_of_birth?.trim() || null,
    titlesByType: { movie: listTitles('movie'), tv: listTitles('tv') },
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
    year: getYear(result.release_date ?? result.first_air_date),
    voteCount: result.vote_count ?? 0,
    posterUrl: getImageUrl(imageBaseUrl, 'w342', result.poster_path),
  };
}

function mapCastMember(
  { id, name, profile_path }: z.infer<typeof castMemberSchema>,
  imageBaseUrl: string
): Required<CastMember> {
  return { id, name, photoUrl: getImageUrl(imageBaseUrl, 'w185', profile_path) };
}

function getYear(date: string | null | undefined): number | null {
  return Number(date?.slice(0, 4)) || null;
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
