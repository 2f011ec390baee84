import keyBy from 'lodash/keyBy';

import type { CatalogCategory } from '~/db/catalog/categories';
import type { Database } from '~/db/database';
import { createCategoryUpsert, type KnownCategory } from '~/db/user/knownCategories';
import { createPreferenceDeletion, listUnnamedPreferences } from '~/db/user/unnamedPreferences';
import { parseNamedCategoryId } from '~/iptv/ids';

import { createKnownCategory, NAMES_PER_TASK } from './categoryMatching';

type Catalog = {
  categories: CatalogCategory[];
  /** False for a later catalog, in which the provider can have reused an id. */
  isFromVersion1: boolean;
};

/**
 * Moves the preferences that version 1 stored by id to the name that `catalog` has for that id.
 * The id of an M3U group holds its name. Any other preference waits for a catalog with its id.
 */
export async function nameStoredPreferences(
  userDatabase: Database,
  playlistId: string,
  { categories, isFromVersion1 }: Catalog
): Promise<void> {
  const categoriesById = keyBy(categories, 'id');
  const dropUncertainUnlock = (value: boolean | null) => (isFromVersion1 ? value : value || null);

  // An API id sorts before the M3U id of the same name, so its preference takes precedence.
  let afterId = '';
  for (;;) {
    const page = await listUnnamedPreferences(userDatabase, playlistId, {
      afterId,
      limit: NAMES_PER_TASK,
    });
    if (page.length === 0) return;

    const namedById = new Map<string, KnownCategory>();
    for (const { categoryId, isAdult, locked, hidden, pinned } of page) {
      afterId = categoryId;
      const group = parseNamedCategoryId(categoryId);
      const address = categoriesById[categoryId] ?? group;
      if (!address) continue;
      namedById.set(categoryId, {
        ...createKnownCategory(playlistId, address),
        isAdult: group ? isAdult : dropUncertainUnlock(isAdult),
        locked: group ? locked : dropUncertainUnlock(locked),
        hidden,
        pinned,
      });
    }
    if (namedById.size === 0) continue;
    await userDatabase.batch([
      createCategoryUpsert(userDatabase, [...namedById.values()]),
      createPreferenceDeletion(userDatabase, playlistId, [...namedById.keys()]),
    ]);
  }
}
