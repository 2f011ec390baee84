import {
  and,
  between,
  eq,
  exists,
  getTableColumns,
  inArray,
  isNull,
  max,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';
import sortBy from 'lodash/sortBy';

import type { ContentKind } from '~/iptv/types';

import { selectValues, type Database } from '../database';
import { createJsonSelection, readJsonRows } from '../jsonRows';
import { knownCategories } from './schema.categories';

export type KnownCategory = typeof knownCategories.$inferSelect;

/** Identifies a category without a catalog. `name` is the provider's. */
export type CategoryAddress = { kind: ContentKind; name: string | null };

export type CategoryKey = Pick<KnownCategory, 'baseKey' | 'code'>;

export type CategoryChanges = Partial<
  Record<'isAdult' | 'locked' | 'hidden' | 'pinned', boolean>
> & {
  needsReview?: false;
};

export type KindHistory = {
  kind: ContentKind;
  /** The last import that listed a category of `kind`. */
  importNumber: number | null;
  /** The last import that listed a locked category which is absent now. */
  absentLockImportNumber: number | null;
};

const { kind, name, baseKey, code, importNumber, isAdult, locked } = knownCategories;
const CATEGORY_SELECTION = createJsonSelection<KnownCategory>(getTableColumns(knownCategories));
const ADDRESS = sql`${kind} || ';' || ${name}`;
const HAS_LOCK = sql`coalesce(${locked}, ${isAdult})`;

/** For this many imports, a new category can be an absent locked one under another name. */
const MAX_OUTAGE_IMPORT_COUNT = 3;

export function formatAddress(address: CategoryAddress): string {
  return `${address.kind};${address.name ?? ''}`;
}

export function listKnownCategories(
  database: Database,
  playlistId: string
): Promise<KnownCategory[]> {
  return database.select().from(knownCategories).where(eq(knownCategories.playlistId, playlistId));
}

/**
 * Returns the categories of any kind that have one of `names`, and those that have one of `keys`
 * apart from a code that only one side has. They are sorted by kind and name.
 */
export async function findKnownCategories(
  database: Database,
  playlistId: string,
  { names, keys = [] }: { names: string[]; keys?: CategoryKey[] }
): Promise<KnownCategory[]> {
  const selectRows = (...conditions: (SQL | undefined)[]) =>
    database
      .select(CATEGORY_SELECTION)
      .from(knownCategories)
      .where(and(eq(knownCategories.playlistId, playlistId), ...conditions));
  const fullKeys = selectValues(keys.map((key) => key.baseKey + (key.code ?? '')));
  const query = selectRows(inArray(name, selectValues(names))).union(
    selectRows(
      inArray(baseKey, selectValues(keys.map((key) => key.baseKey))),
      or(isNull(code), inArray(baseKey, fullKeys), inArray(sql`${baseKey} || ${code}`, fullKeys))
    )
  );
  return sortBy(await readJsonRows(query), ['kind', 'name']);
}

/** `listedAddresses` holds the `formatAddress` of each category that is listed now. */
export function listKindHistories(
  database: Database,
  playlistId: string,
  listedAddresses: string[]
): Promise<KindHistory[]> {
  const isAbsent = notInArray(ADDRESS, selectValues(listedAddresses));
  return database
    .select({
      kind,
      importNumber: max(importNumber),
      absentLockImportNumber: sql<number | null>`
        max(${importNumber}) FILTER (WHERE ${HAS_LOCK} AND ${isAbsent})`,
    })
    .from(knownCategories)
    .where(eq(knownCategories.playlistId, playlistId))
    .groupBy(kind);
}

/** A stored preference is never replaced: those of `categories` apply only where it is null. */
export function createCategoryUpsert(
  database: Database,
  categories: KnownCategory[]
): BatchItem<'sqlite'> {
  // One JSON parameter, because Drizzle builds all statements of a batch in one JavaScript task.
  return database.run(sql`
    INSERT INTO ${knownCategories} (
      playlist_id, kind, name, base_key, code, display_name, tags, import_number, item_count,
      needs_review, is_adult, locked, hidden, pinned, moved_to, may_be_renamed_lock)
    SELECT value ->> 'playlistId', value ->> 'kind', value ->> 'name', value ->> 'baseKey',
      value ->> 'code', value ->> 'displayName', value ->> 'tags', value ->> 'importNumber',
      value ->> 'itemCount', value ->> 'needsReview', value ->> 'isAdult', value ->> 'locked',
      value ->> 'hidden', value ->> 'pinned', value ->> 'movedTo', value ->> 'mayBeRenamedLock'
    FROM json_each(${JSON.stringify(categories)}) WHERE TRUE
    ON CONFLICT DO UPDATE SET
      base_key = excluded.base_key,
      code = excluded.code,
      display_name = excluded.display_name,
      tags = excluded.tags,
      import_number = max(import_number, excluded.import_number),
      item_count = excluded.item_count,
      needs_review = needs_review OR excluded.needs_review,
      is_adult = coalesce(is_adult, excluded.is_adult),
      locked = coalesce(locked, excluded.locked),
      hidden = coalesce(hidden, excluded.hidden),
      pinned = coalesce(pinned, excluded.pinned)`);
}

export function createCategoryDeletion(
  database: Database,
  playlistId: string,
  addresses: CategoryAddress[]
): BatchItem<'sqlite'> {
  return database.delete(knownCategories).where(matchAddresses(playlistId, addresses));
}

/**
 * Ends the exemption of `firstImportedKinds` from the review, if import `currentImportNumber` has
 * lost a locked category. It must follow that import's upserts and deletions.
 */
export function createExemptionUpdate(
  database: Database,
  playlistId: string,
  currentImportNumber: number,
  firstImportedKinds: ContentKind[]
): BatchItem<'sqlite'> {
  const isInPlaylist = eq(knownCategories.playlistId, playlistId);
  const isListed = and(isInPlaylist, eq(importNumber, currentImportNumber));
  const listedNames = database.select({ name }).from(knownCategories).where(isListed);
  const removedLocks = database
    .select({ name })
    .from(knownCategories)
    .where(
      and(
        isInPlaylist,
        eq(importNumber, currentImportNumber - 1),
        HAS_LOCK,
        notInArray(name, listedNames)
      )
    );
  return database
    .update(knownCategories)
    .set({ needsReview: true })
    .where(and(isListed, inArray(kind, firstImportedKinds), exists(removedLocks)));
}

/**
 * Sets `mayBeRenamedLock` on the unreviewed categories among `lockedItemDestinations`, and on those
 * of a kind that has lost a lock. It must follow the other statements of `currentImportNumber`.
 */
export function createRenamedLockUpdate(
  database: Database,
  playlistId: string,
  currentImportNumber: number,
  lockedItemDestinations: CategoryAddress[]
): BatchItem<'sqlite'> {
  const { needsReview, mayBeRenamedLock } = knownCategories;
  const isInPlaylist = eq(knownCategories.playlistId, playlistId);
  const selectLockedKinds = (condition?: SQL) =>
    database
      .select({ kind })
      .from(knownCategories)
      .where(and(isInPlaylist, or(HAS_LOCK, eq(mayBeRenamedLock, true)), condition));
  const isRecentlyRemoved = between(
    importNumber,
    currentImportNumber - MAX_OUTAGE_IMPORT_COUNT,
    currentImportNumber - 1
  );
  const canHoldLockedItems = or(
    inArray(kind, selectLockedKinds(isRecentlyRemoved)),
    and(matchAddresses(playlistId, lockedItemDestinations), exists(selectLockedKinds()))
  );
  return database
    .update(knownCategories)
    .set({ mayBeRenamedLock: true })
    .where(and(isInPlaylist, eq(needsReview, true), canHoldLockedItems));
}

export async function updateKnownCategories(
  database: Database,
  playlistId: string,
  addresses: CategoryAddress[],
  changes: CategoryChanges
): Promise<void> {
  await database
    .update(knownCategories)
    .set({ ...changes, mayBeRenamedLock: changes.needsReview, locked: getLockValue(changes) })
    .where(matchAddresses(playlistId, addresses));
}

/** Applies to every playlist, except to a category with `mayBeRenamedLock`. */
export async function clearReviewFlags(database: Database): Promise<void> {
  await database
    .update(knownCategories)
    .set({ needsReview: false })
    .where(eq(knownCategories.mayBeRenamedLock, false));
}

function getLockValue(changes: CategoryChanges): SQL | true | undefined {
  // Only an adult category stores an unlock, so that another one locks when it becomes adult.
  if (changes.locked === false) return sql`CASE WHEN ${isAdult} THEN FALSE END`;
  // The adult flag replaces an unlock, and keeps a manual lock for when it is cleared again.
  if (changes.isAdult && !changes.locked) return sql`nullif(${locked}, FALSE)`;
  return changes.locked;
}

export function matchAddresses(playlistId: string, addresses: CategoryAddress[]): SQL | undefined {
  return and(
    eq(knownCategories.playlistId, playlistId),
    inArray(ADDRESS, selectValues(addresses.map(formatAddress)))
  );
}

/** Returns the kinds for which the playlist has ever listed a category outside `ignoredNames`. */
export async function listCategorizedKinds(
  database: Database,
  playlistId: string,
  ignoredNames: string[]
): Promise<ContentKind[]> {
  const rows = await database
    .selectDistinct({ kind })
    .from(knownCategories)
    .where(and(eq(knownCategories.playlistId, playlistId), notInArray(name, ignoredNames)));
  return rows.map((row) => row.kind);
}

/** Lists the categories whose name can end with an HTML entity that lacks its `;`. */
export function listEntityCategories(
  database: Database,
  playlistId: string
): Promise<KnownCategory[]> {
  const { name } = knownCategories;
  const hasOpenEntity = sql`${name} GLOB '*&[#A-Za-z]?*' AND ${name} NOT GLOB '*;*'`;
  return database
    .select()
    .from(knownCategories)
    .where(and(eq(knownCategories.playlistId, playlistId), hasOpenEntity))
    .all();
}
