import { createNamedCategoryId, createProviderCategoryId } from '../ids';
import { isAdultGroup } from '../keywords';
import type { CategoryRecord, ContentKind } from '../types';
import { readFlag, readList, readName, readObject, readText, type JsonObject } from './fields';

export type CategoryIndex = {
  /** Returns null for a row without an id or a name. */
  addCategoryRow(row: unknown): CategoryRecord | null;
  getItemCategory(itemRow: JsonObject): CategoryRecord;
};

export function createCategoryIndex(kind: ContentKind): CategoryIndex {
  const categoriesByProviderId = new Map<string | null, CategoryRecord>();
  const uncategorized: CategoryRecord = {
    id: createNamedCategoryId(kind, null),
    kind,
    name: null,
    isAdult: false,
  };

  /** Of the row's categories, returns the first adult one, or else the first. */
  function selectCategory(itemRow: JsonObject): CategoryRecord {
    let selectedCategory = categoriesByProviderId.get(readText(itemRow.category_id));
    for (const providerId of readList(itemRow.category_ids)) {
      const category = categoriesByProviderId.get(readText(providerId));
      if (!selectedCategory || (category?.isAdult && !selectedCategory.isAdult))
        selectedCategory = category;
    }
    return selectedCategory ?? uncategorized;
  }

  return {
    addCategoryRow(row) {
      const providerId = readText(readObject(row).category_id);
      const name = readName(readObject(row).category_name);
      if (providerId === null || name === null) return null;
      const id = createProviderCategoryId(kind, providerId);
      const category = { id, kind, name, isAdult: isAdultGroup(name) };
      categoriesByProviderId.set(providerId, category);
      return category;
    },
    getItemCategory(itemRow) {
      const category = selectCategory(itemRow);
      return readFlag(itemRow.is_adult) && !category.isAdult ? toAdultCategory(category) : category;
    },
  };
}

/** False for the categories that hold the items which the provider leaves uncategorized. */
export function isListedCategory({ id, kind, name }: CategoryRecord): boolean {
  return name !== null && id !== `${createNamedCategoryId(kind, null)};adult`;
}

/** Locks apply to categories, so the adult items of a general category get one of their own. */
function toAdultCategory({ id, kind, name }: CategoryRecord): CategoryRecord {
  return { id: `${id};adult`, kind, name: `${name ?? ''} 18+`.trim(), isAdult: true };
}
