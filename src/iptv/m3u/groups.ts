import sortBy from 'lodash/sortBy';

import { splitSeasonSuffix } from '../episodeNames';
import { createNamedCategoryId } from '../ids';
import { isAdultGroup, isFilmGroup } from '../keywords';
import { parseCategoryName } from '../names/categories';
import { normalizeName } from '../names/normalizeName';
import type { ContentKind, ItemCategories, ParsedCategory } from '../types';

export type Group = {
  isFilm: boolean;
  /** The season in a group name such as `Kuzey İskelesi 2. Sezon`. */
  season: number | null;
  getCategories(kind: ContentKind): ItemCategories;
};

/** Each `;`-separated name of `groupText` is a category. Adult ones come first. */
export function parseGroup(groupText: string): Group {
  const names = normalizeName(groupText)
    .split(';')
    .map((name) => name.trim())
    .filter(Boolean);
  const [firstName = '', ...otherNames] = sortBy(names, (name) => !isAdultGroup(name));
  // Most groups have one kind, and parsing a category's name is slow.
  const categoriesByKind: Partial<Record<ContentKind, ItemCategories>> = {};

  return {
    isFilm: isFilmGroup(firstName),
    season: splitSeasonSuffix(firstName).season,
    getCategories: (kind) =>
      (categoriesByKind[kind] ??= {
        category: createCategory(kind, firstName),
        otherCategories: otherNames.map((name) => createCategory(kind, name)),
      }),
  };
}

function createCategory(kind: ContentKind, groupName: string): ParsedCategory {
  const name = (kind === 'series' ? splitSeasonSuffix(groupName).name : groupName) || null;
  return {
    id: createNamedCategoryId(kind, name),
    kind,
    name,
    isAdult: isAdultGroup(groupName),
    parsedName: parseCategoryName(kind, name),
  };
}
