import { splitSeasonSuffix } from '../episodeNames';
import { createNamedCategoryId } from '../ids';
import { isAdultGroup, isFilmGroup } from '../keywords';
import { normalizeName } from '../names/normalizeName';
import type { CategoryRecord, ContentKind } from '../types';

export type Group = {
  isFilm: boolean;
  /** The season in a group name such as `Kuzey İskelesi 2. Sezon`. */
  season: number | null;
  categories: Record<ContentKind, CategoryRecord>;
};

/** Of the `;`-separated names in `groupText`, uses the first adult one, or else the first. */
export function parseGroup(groupText: string): Group {
  const names = normalizeName(groupText)
    .split(';')
    .map((name) => name.trim())
    .filter(Boolean);
  const adultName = names.find(isAdultGroup);
  const name = adultName ?? names[0] ?? '';
  const seriesGroup = splitSeasonSuffix(name);

  const createCategory = (kind: ContentKind, categoryName: string): CategoryRecord => ({
    id: createNamedCategoryId(kind, categoryName),
    kind,
    name: categoryName || null,
    isAdult: adultName !== undefined,
  });

  return {
    isFilm: isFilmGroup(name),
    season: seriesGroup.season,
    categories: {
      live: createCategory('live', name),
      movie: createCategory('movie', name),
      series: createCategory('series', seriesGroup.name),
    },
  };
}
