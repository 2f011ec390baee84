import type { Language } from '~/i18n/types';

/** An empty string stands for a missing translation. */
type Translated = Record<Language, string>;

export const GENRES = {
  adventure: { id: 12, en: 'Adventure', tr: 'Macera' },
  comedy: { id: 35, en: 'Comedy', tr: 'Komedi' },
  crime: { id: 80, en: 'Crime', tr: 'Suç' },
  documentary: { id: 99, en: 'Documentary', tr: 'Belgesel' },
  drama: { id: 18, en: 'Drama', tr: 'Dram' },
  family: { id: 10751, en: 'Family', tr: 'Aile' },
  mystery: { id: 9648, en: 'Mystery', tr: 'Gizem' },
  romance: { id: 10749, en: 'Romance', tr: 'Romantik' },
  thriller: { id: 53, en: 'Thriller', tr: 'Gerilim' },
};

/** An invented movie or series of the stand-in TMDB. */
export type TitleRecord = {
  id: number;
  title: Translated;
  overview: Translated;
  releaseDate: string;
  rating: number;
  /** Of the movie, or of a typical episode. */
  runtimeMinutes: number;
  genres: (keyof typeof GENRES)[];
  /** Names a poster and a backdrop in dev/artwork. */
  artworkSlug: string | null;
};
