import type { TitleRecord } from './records';

/** The invented people of the stand-in TMDB. */
export const PEOPLE = [
  { id: 1, name: 'Defne Aksoylu', profile_path: '/profile-1.webp' },
  { id: 2, name: 'Tomas Verrin', profile_path: '/profile-2.webp' },
  { id: 3, name: 'Imani Okoret', profile_path: '/profile-3.webp' },
  { id: 4, name: 'Maren Holtby', profile_path: '/profile-4.webp' },
  { id: 5, name: 'Baran Erdinçer', profile_path: '/profile-5.webp' },
  { id: 6, name: 'İlkay Sarpdere', profile_path: null },
];

export type PersonRecord = (typeof PEOPLE)[number];

/** Every person's credits include it, as an adult title. */
export const ADULT_RECORD: TitleRecord = {
  id: 9299,
  title: { en: 'Velvet Curfew', tr: '' },
  overview: { en: '', tr: '' },
  releaseDate: '2011-02-14',
  rating: 4.1,
  runtimeMinutes: 80,
  genres: ['romance'],
  artworkSlug: null,
};
