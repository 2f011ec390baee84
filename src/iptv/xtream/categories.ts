import { createNamedCategoryId, createProviderCategoryId } from '../ids';
import { isAdultGroup } from '../keywords';
import { parseCategoryName, type CategoryName } from '../names/categories';
import { getNameKeyRange } from '../names/nameKeys';
import type { CategoryRecord, ContentKind, ItemCategories, ParsedCategory } from '../types';
import { readFlag, readList, readName, readObject, readText, type JsonObject } from './fields';

const ADULT_SUFFIX = '18+';

/** The categories that hold the items which the provider leaves uncategorized. */
export const UNCATEGORIZED_NAMES = ['', ADULT_SUFFIX];

const getBareKey = ({ nameKey }: CategoryName) => getNameKeyRange(nameKey).start;

export type CategoryIndex = {
  /** Returns null for a row without an id or a name. */
  addCategoryRow(row: unknown): CategoryRecord | null;
  /** Reads `category_id` and every value of `category_ids`. Adult categories come first. */
  getItemCategories(itemRow: JsonObject): ItemCategories;
};

/**
 * A provider can omit a category and still list its items. They then keep their category from
 * `previousCategories`, and with it their lock, unless that category now has another id.
 */
export function createCategoryIndex(
  kind: ContentKind,
  previousCategories: CategoryRecord[] = []
): CategoryIndex {
  const categoriesByProviderId = new Map<string, ParsedCategory>();
  const previousCategoriesById = new Map(previousCategories.map((row) => [row.id, row]));
  /** The bare keys of the categories whose id had another name before, or none. */
  const changedKeys = new Set<string>();
  const uncategorized: ParsedCategory = {
    id: createNamedCategoryId(kind, null),
    kind,
    name: null,
    isAdult: false,
    parsedName: parseCategoryName(kind, null),
  };

  function addCategory(providerId: string, name: string | null, isAdult: boolean): ParsedCategory {
    const id = createProviderCategoryId(kind, providerId);
    const category = { id, kind, name, isAdult, parsedName: parseCategoryName(kind, name) };
    categoriesByProviderId.set(providerId, category);
    return category;
  }

  function findCategory(providerId: string): ParsedCategory | undefined {
    const category = categoriesByProviderId.get(providerId);
    if (category) return category;
    const previous = previousCategoriesById.get(createProviderCategoryId(kind, providerId));
    if (!previous) return undefined;
    if (!changedKeys.has(getBareKey(parseCategoryName(kind, previous.name))))
      return addCategory(providerId, previous.name, previous.isAdult);
    previousCategoriesById.delete(previous.id);
    return undefined;
  }

  function listRowCategories(itemRow: JsonObject): ParsedCategory[] {
    const categories: ParsedCategory[] = [];
    for (const providerId of [itemRow.category_id].concat(readList(itemRow.category_ids))) {
      const category = findCategory(readText(providerId) ?? '');
      if (category && !categories.includes(category)) categories.push(category);
    }
    return categories.sort((first, second) => Number(second.isAdult) - Number(first.isAdult));
  }

  return {
    addCategoryRow(value) {
      const row = readObject(value);
      const providerId = readText(row.category_id);
      const name = readName(row.category_name);
      if (providerId === null || name === null) return null;
      const category = addCategory(providerId, name, readFlag(row.is_adult) || isAdultGroup(name));
      if (previousCategoriesById.get(category.id)?.name !== name)
        changedKeys.add(getBareKey(category.parsedName));
      return category;
    },
    getItemCategories(itemRow) {
      const categories = listRowCategories(itemRow);
      const category = categories[0] ?? uncategorized;
      const otherCategories = categories.slice(1);
      return readFlag(itemRow.is_adult) && !category.isAdult
        ? {
            category: toAdultCategory(category),
            otherCategories: otherCategories.map(toAdultCategory),
          }
        : { category, otherCategories };
    },
  };
}

/** Locks apply to categories, so the adult items of a general category get one of their own. */
function toAdultCategory({ id, kind, name, parsedName }: ParsedCategory): ParsedCategory {
  return {
    id: `${id};adult`,
    kind,
    name: `${name ?? ''} ${ADULT_SUFFIX}`.trim(),
    isAdult: true,
    parsedName,
  };
}
