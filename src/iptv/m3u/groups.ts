import sortBy from 'lodash/sortBy';

import { foldText } from '~/utils/text';

import { splitSeasonSuffix } from '../episodeNames';
import { createNamedCategoryId } from '../ids';
import { isAdultGroup, isAdultSeriesTitle, isFilmGroup } from '../keywords';
import { parseCategoryName } from '../names/categories';
import { normalizeName } from '../names/normalizeName';
import { cleanTitle } from '../names/titles';
import type { ContentKind, ItemCategories, MoveTarget, ParsedCategory } from '../types';

/** Returns the kind to which the viewer has moved the category, if any. */
export type FindMoveTarget = (kind: ContentKind, name: string | null) => MoveTarget | null;

export type Group = {
  isFilm: boolean;
  /** The season in a group name such as `Kuzey İskelesi 2. Sezon`. */
  season: number | null;
  /** The categories have another kind than `kind` when the viewer has moved one of them. */
  getCategories(kind: ContentKind): ItemCategories;
};

/** Each `;`-separated name of `groupText` is a category. Adult ones come first. */
export function parseGroup(groupText: string, findMoveTarget?: FindMoveTarget): Group {
  const names = normalizeName(groupText)
    .split(';')
    .map((name) => name.trim())
    .filter(Boolean);
  const [firstName = '', ...otherNames] = sortBy(names, (name) => !isAdultGroup(name));
  // Most groups have one kind, and parsing a category's name is slow.
  const categoriesByKind: Partial<Record<ContentKind, ItemCategories>> = {};

  function createCategories(classifiedKind: ContentKind): ItemCategories {
    const getName = (groupName: string) =>
      (classifiedKind === 'series' ? splitSeasonSuffix(groupName).name : groupName) || null;
    const moveTargets = [firstName, ...otherNames].map((name) =>
      findMoveTarget?.(classifiedKind, getName(name))
    );
    const kind = moveTargets.find(Boolean) ?? classifiedKind;
    return {
      category: createCategory(kind, getName(firstName), firstName),
      otherCategories: otherNames.map((name) => createCategory(kind, getName(name), name)),
    };
  }

  return {
    isFilm: isFilmGroup(firstName),
    season: splitSeasonSuffix(firstName).season,
    getCategories: (kind) => (categoriesByKind[kind] ??= createCategories(kind)),
  };
}

/** Many lists have a group for each series, and a title such as `Adults` is no age rating. */
export function getSeriesCategories(group: Group, seriesName: string): ItemCategories {
  const categories = group.getCategories('series');
  const { category } = categories;
  if (!category.isAdult || !category.name || isAdultSeriesTitle(category.name)) return categories;

  const foldTitle = (name: string) => foldText(cleanTitle(name).title);
  if (foldTitle(category.name) !== foldTitle(seriesName)) return categories;
  // Its own id keeps the category adult for any other series of the group.
  return { ...categories, category: { ...category, id: `${category.id};title`, isAdult: false } };
}

function createCategory(kind: ContentKind, name: string | null, groupName: string): ParsedCategory {
  return {
    id: createNamedCategoryId(kind, name),
    kind,
    name,
    isAdult: isAdultGroup(groupName),
    parsedName: parseCategoryName(kind, name),
  };
}
