import dayjs from 'dayjs';
import type { Language } from '~/i18n/types';
import type { TmdbType } from '~/services/tmdb';

import { MOVIE_RECORDS } from './movieRecords';
import { ADULT_RECORD, PEOPLE, type PersonRecord } from './people';
import { GENRES, type TitleRecord } from './records';
import { SERIES_RECORDS } from './seriesRecords';
import { DEMO_SERIES } from '../provider/demoLibrary';

export const RECORDS_BY_TYPE = { movie: MOVIE_RECORDS, tv: SERIES_RECORDS };

const STILL_SLUGS = [...SERIES_RECORDS, ...MOVIE_RECORDS].flatMap(
  ({ artworkSlug }) => artworkSlug ?? []
);

function formatTitle(type: TmdbType, record: TitleRecord, language: Language): object {
  const { id, title, releaseDate, artworkSlug } = record;
  const translatedTitle = title[language] || title.en;
  return {
    id,
    adult: false,
    ...(type === 'movie'
      ? { title: translatedTitle, original_title: title.en, release_date: releaseDate }
      : { name: translatedTitle, original_name: title.en, first_air_date: releaseDate }),
    original_language: 'en',
    overview: record.overview[language],
    poster_path: artworkSlug && `/poster-${artworkSlug}.webp`,
    backdrop_path: artworkSlug && `/backdrop-${artworkSlug}.webp`,
    vote_average: record.rating,
    vote_count: 1200,
  };
}

export function formatTitleList(
  type: TmdbType,
  records: TitleRecord[],
  language: Language
): object {
  return {
    page: 1,
    results: records.map((record) => formatTitle(type, record, language)),
    total_pages: 1,
    total_results: records.length,
  };
}

export function formatDetails(type: TmdbType, record: TitleRecord, language: Language): object {
  return {
    ...formatTitle(type, record, language),
    ...(type === 'movie'
      ? { runtime: record.runtimeMinutes }
      : { episode_run_time: [record.runtimeMinutes] }),
    genres: record.genres.map((genre) => ({ id: GENRES[genre].id, name: GENRES[genre][language] })),
  };
}

/** Returns every resource that `append_to_response` can name. */
export function formatAppendedResources(
  type: TmdbType,
  record: TitleRecord,
  language: Language,
  videoLanguages: string[]
): Record<string, object> {
  const trailer = {
    key: `seyir-${record.id}`,
    name: 'Official Trailer',
    site: 'YouTube',
    type: 'Trailer',
    official: true,
    iso_639_1: 'en',
  };
  const otherRecords = RECORDS_BY_TYPE[type].filter(({ id }) => id !== record.id);
  return {
    credits: { cast: PEOPLE.map((person, order) => ({ ...person, order })), crew: [] },
    videos: { results: videoLanguages.includes(trailer.iso_639_1) ? [trailer] : [] },
    similar: formatTitleList(type, otherRecords, language),
  };
}

/** A person without a photo has no other details either. */
export function formatPerson(person: PersonRecord, language: Language): object {
  const biography = `${person.name} left a ferry company for the stage, and toured for nine years before a first screen role. A run of quiet, watchful characters followed, most of them close to the sea.`;
  const hasDetails = person.profile_path !== null;
  return {
    ...person,
    adult: false,
    biography: hasDetails && language === 'en' ? biography : '',
    birthday: hasDetails ? `${1980 + person.id}-04-12` : null,
    deathday: null,
    place_of_birth: hasDetails ? 'İzmir, Türkiye' : null,
  };
}

/** Every person is in the cast of every title. */
export function formatCombinedCredits(language: Language): object {
  const formatCredit = (type: TmdbType, record: TitleRecord) => ({
    ...formatTitle(type, record, language),
    media_type: type,
  });
  const cast = [
    ...MOVIE_RECORDS.map((record) => formatCredit('movie', record)),
    ...SERIES_RECORDS.map((record) => formatCredit('tv', record)),
    { ...formatCredit('movie', ADULT_RECORD), adult: true },
  ];
  return { cast, crew: [] };
}

export function formatTranslations(type: TmdbType, { id, title, overview }: TitleRecord): object {
  const titleField = type === 'movie' ? 'title' : 'name';
  return {
    id,
    translations: [
      // TMDB leaves the title of the original language empty.
      { iso_639_1: 'en', iso_3166_1: 'US', data: { [titleField]: '', overview: overview.en } },
      {
        iso_639_1: 'tr',
        iso_3166_1: 'TR',
        data: { [titleField]: title.tr, overview: overview.tr },
      },
    ],
  };
}

const EPISODE_OVERVIEWS = [
  {
    en: 'A stranger arrives with a key that fits a door which nobody has opened in eleven years.',
    tr: 'Bir yabancı, on bir yıldır kimsenin açmadığı bir kapıya uyan anahtarla çıkagelir.',
  },
  {
    en: 'An old promise falls due, and the only witness has changed her story.',
    tr: 'Eski bir sözün vakti gelmiştir; tek tanık ise ifadesini değiştirmiştir.',
  },
  { en: 'A storm cuts the last line to the outside.', tr: '' },
];

/** Returns null when the demo playlist has no such season. */
export function formatSeason(
  record: TitleRecord,
  season: number,
  language: Language
): object | null {
  const series = DEMO_SERIES.find(({ name }) => name.startsWith(record.title.en));
  const episodes = series?.episodes.filter((episode) => episode.season === season) ?? [];
  if (episodes.length === 0) return null;
  return {
    season_number: season,
    episodes: episodes.map(({ streamId, number, title }) => ({
      id: streamId,
      season_number: season,
      episode_number: number,
      name: language === 'en' ? title : `${number}. Bölüm`,
      overview: EPISODE_OVERVIEWS[streamId % EPISODE_OVERVIEWS.length]![language],
      air_date: dayjs(record.releaseDate)
        .add((season - 1) * 26 + number - 1, 'week')
        .format('YYYY-MM-DD'),
      runtime: record.runtimeMinutes + (streamId % 4),
      still_path: `/backdrop-${STILL_SLUGS[streamId % STILL_SLUGS.length]}.webp`,
    })),
  };
}
