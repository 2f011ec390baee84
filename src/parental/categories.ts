import { observable } from '@legendapp/state';
import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';

import { listCategories, type CatalogCategory } from '~/db/catalog/categories';
import { hasDefaultKeys } from '~/db/catalog/defaultKeys';
import type { Database } from '~/db/database';
import type { Storage } from '~/db/storage';
import {
  findCountryChoice,
  saveCountryChoice,
  type CountryChoice,
  type CountryCode,
} from '~/db/user/countryChoices';
import {
  clearReviewFlags,
  findKnownCategories,
  formatAddress,
  updateKnownCategories,
  type CategoryChanges,
  type KnownCategory,
} from '~/db/user/knownCategories';

import { hasLock } from './categoryMatching';
import { nameStoredPreferences } from './nameStoredPreferences';
import { createCategoryStatements } from './recordCategories';

/** A catalog's category with the viewer's preferences. `lockPolicy` says whether it needs the PIN. */
export type Category = CatalogCategory &
  Pick<
    KnownCategory,
    'baseKey' | 'code' | 'displayName' | 'tags' | 'needsReview' | 'mayBeRenamedLock'
  > & {
    /** As an adult category, or by the guardian. */
    locked: boolean;
    hasManualLock: boolean;
    hidden: boolean;
    /** The viewer's Hide or Show of the category itself. Null follows the country choice. */
    ownHidden: boolean | null;
    pinned: boolean;
  };

/** The ids in `categories` are valid only in `database`, because a refresh can reassign them. */
export type OpenCatalog = { database: Database; categories: Category[] };

const CATEGORIES_PER_TASK = 100;

/** Increases after each change of a category preference. */
export const categoryRevision$ = observable(0);

// Every catalog query needs the categories. A refresh opens another `Database`, and so another entry.
let categoriesByCatalog = new WeakMap<Database, Promise<Category[]>>();

/** Returns the playlist's catalog with all its categories in provider order, locked ones too. */
export async function openCatalog(storage: Storage, playlistId: string): Promise<OpenCatalog> {
  const database = await storage.catalogs.getDatabase(playlistId);
  const categories =
    categoriesByCatalog.get(database) ?? readCategories(storage.userDatabase, playlistId, database);
  categoriesByCatalog.set(database, categories);
  try {
    return { database, categories: await categories };
  } catch (error) {
    categoriesByCatalog.delete(database);
    throw error;
  }
}

/** Call it after every write to `knownCategories` or `countryChoices` outside an import. */
export function invalidateCategories(): void {
  categoriesByCatalog = new WeakMap();
  categoryRevision$.set((revision) => revision + 1);
}

export async function updateCategories(
  storage: Storage,
  playlistId: string,
  categoryIds: string[],
  changes: CategoryChanges
): Promise<void> {
  const { categories } = await openCatalog(storage, playlistId);
  const ids = new Set(categoryIds);
  const changedCategories = categories.filter(({ id }) => ids.has(id));
  await updateKnownCategories(storage.userDatabase, playlistId, changedCategories, changes);
  invalidateCategories();
}

/** Returns each code of `categories` once, in their order. */
export function listCodes(categories: Pick<Category, 'code'>[]): CountryCode[] {
  return [...new Set(categories.map(({ code }) => code))];
}

export function isCategoryHidden(
  { code, ownHidden }: Pick<Category, 'code' | 'ownHidden'>,
  keptCodes: CountryChoice['codes']
): boolean {
  return ownHidden ?? (keptCodes !== null && !keptCodes.includes(code));
}

export async function chooseCountries(storage: Storage, choice: CountryChoice): Promise<void> {
  await saveCountryChoice(storage.userDatabase, choice);
  invalidateCategories();
}

/** For turning parental controls on: of the earlier arrivals, only a possible lock needs a review. */
export async function skipPendingReviews({ userDatabase }: Storage): Promise<void> {
  await clearReviewFlags(userDatabase);
  invalidateCategories();
}

async function readCategories(
  userDatabase: Database,
  playlistId: string,
  catalog: Database
): Promise<Category[]> {
  const listed = await listCategories(catalog);
  const categories = await applyPreferences(userDatabase, playlistId, listed);
  if (categories) return categories;

  // Version 1 imported the catalog, or user.db is a copy from before its import.
  const isFromVersion1 = await hasDefaultKeys(catalog);
  await nameStoredPreferences(userDatabase, playlistId, { categories: listed, isFromVersion1 });
  const [first, ...others] = await createCategoryStatements(userDatabase, playlistId, listed, {
    isNewCatalog: false,
  });
  if (first) await userDatabase.batch([first, ...others]);

  const recordedCategories = await applyPreferences(userDatabase, playlistId, listed);
  if (!recordedCategories)
    throw new Error(`known_categories lacks a category of playlistId=${playlistId}`);
  return recordedCategories;
}

/** Returns null when user.db lacks one of `listedCategories`. */
async function applyPreferences(
  userDatabase: Database,
  playlistId: string,
  listedCategories: CatalogCategory[]
): Promise<Category[] | null> {
  const keptCodes = (await findCountryChoice(userDatabase, playlistId))?.codes ?? null;
  const categories: Category[] = [];
  for (const page of chunk(listedCategories, CATEGORIES_PER_TASK)) {
    const names = page.map(({ name }) => name ?? '');
    const knownCategories = await findKnownCategories(userDatabase, playlistId, { names });
    const knownByAddress = keyBy(knownCategories, formatAddress);
    for (const category of page) {
      const known = knownByAddress[formatAddress(category)];
      if (!known) return null;
      const { baseKey, code, displayName, tags, needsReview, mayBeRenamedLock } = known;
      const isAdult = known.isAdult ?? category.isAdult;
      categories.push({
        ...category,
        baseKey,
        code,
        displayName,
        tags,
        needsReview,
        mayBeRenamedLock,
        isAdult,
        locked: hasLock({ locked: known.locked, isAdult }),
        hasManualLock: known.locked === true,
        hidden: isCategoryHidden({ code, ownHidden: known.hidden }, keptCodes),
        ownHidden: known.hidden,
        pinned: known.pinned ?? false,
      });
    }
  }
  return categories;
}
