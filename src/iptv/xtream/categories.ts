import { createNamedCategoryId, createProviderCategoryId } from '../ids';
import { isAdultGroup } from '../keywords';
import { parseCategoryName } from '../names/categories';
import type { CategoryRecord, ContentKind, ItemCategories, ParsedCategory } from '../types';
import { readFlag, readList, readName, readObject, readText, type JsonObject } from './fields';

export type CategoryIndex = {
  /** Returns null for a row without an id or a name. */
  addCategoryRow(row: unknown): CategoryRecord | null;
  /** Reads `category_id` and every value of `category_ids`. Adult categories come first. */
  getItemCategories(itemRow: JsonObject): ItemCategories;
};

export function createCategoryIndex(kind: ContentKind): CategoryIndex {
  const categoriesByProviderId = new Map<string | null, ParsedCategory>();
  const uncategorized: ParsedCategory = {
    id: createNamedCategoryId(kind, null),
    kind,
    name: null,
    isAdult: false,
    parsedName: parseCategoryName(kind, null),
  };

  function listRowCategories(itemRow: JsonObject): ParsedCategory[] {
    const categories: ParsedCategory[] = [];
    for (const providerId of [itemRow.category_id].concat(readList(itemRow.category_ids))) {
      const category = categoriesByProviderId.get(readText(providerId));
      if (category && !categories.includes(category)) categories.push(category);
    }
    return categories.sort((first, second) => Number(second.isAdult) - Number(first.isAdult));
  }

  return {
    addCategoryRow(row) {
      const providerId = readText(readObject(row).category_id);
      const name = readName(readObject(row).category_name);
      if (providerId === null || name === null) return null;
      const id = createProviderCategoryId(kind, providerId);
      const parsedName = parseCategoryName(kind, name);
      const category = { id, kind, name, isAdult: isAdultGroup(name), parsedName };
      categoriesByProviderId.set(providerId, category);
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

/** False for the categories that hold the items which the provider leaves uncategorized. */
export function isListedCategory({ id, kind, name }: CategoryRecord): boolean {
  return name !== null && id !== `${createNamedCategoryId(kind, null)};adult`;
}

/** Locks apply to categories, so the adult items of a general category get one of their own. */
function toAdultCategory({ id, kind, name, parsedName }: ParsedCategory): ParsedCategory {
  return { id: `${id};adult`, kind, name: `${name ?? ''} 18+`.trim(), isAdult: true, parsedName };
}
