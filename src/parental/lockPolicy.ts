import { observable, type Observable } from '@legendapp/state';
import partition from 'lodash/partition';

import type { CatalogScope } from '~/db/catalog/scope';
import { listItemCategoryIds } from '~/db/catalog/streamCategories';
import type { Storage } from '~/db/storage';
import { findKnownCategories, type CategoryAddress } from '~/db/user/knownCategories';
import type { ItemType } from '~/iptv/types';
import { appState$ } from '~/store/store-appState';

import { categoryRevision$, openCatalog, type Category } from './categories';
import { createKnownCategory, hasLock } from './categoryMatching';

type ScopeOptions = {
  /** For what opens without the viewer's choice, or outlasts the unlock. */
  ignoresUnlock?: boolean;
};

type ItemAddress = { playlistId: string; itemType: ItemType; itemId: string };

type Lockable = Pick<Category, 'locked' | 'needsReview'>;

/** The synchronous predicates read observables, so `useValue(lockPolicy.isLockActive)` updates. */
export type LockPolicy = {
  isEnabled(): boolean;
  isUnlocked(): boolean;
  /** True while parental controls are on and no unlock is running. */
  isLockActive(): boolean;
  /** True for a locked category while parental controls are on, even during an unlock. */
  isCategoryProtected(category: Lockable): boolean;
  /** True when opening the category needs the PIN now. */
  isCategoryLocked(category: Lockable): boolean;
  /** The caller must have verified the PIN. */
  startUnlock(): void;
  endUnlock(): void;
  /**
   * Calls `listener` synchronously when an unlock starts or ends, parental controls are turned on
   * or off, or a category's preferences change. Returns a function that unsubscribes.
   */
  observeLocks(listener: () => void): () => void;
  /** The only source of a `CatalogScope` for what the viewer sees or plays. */
  openScope(storage: Storage, playlistId: string, options?: ScopeOptions): Promise<CatalogScope>;
  /** Returns the category that protects the item, or null. An episode has its series' category. */
  findProtectingCategory(storage: Storage, address: ItemAddress): Promise<Category | null>;
  /** For an item that the catalog lacks, such as a download of a removed title. Needs no catalog. */
  isStoredCategoryProtected(
    storage: Storage,
    playlistId: string,
    address: CategoryAddress
  ): Promise<boolean>;
};

/** True for a category that parental controls lock when they are on. */
export function hasLockOrReview({ locked, needsReview }: Lockable): boolean {
  return locked || needsReview;
}

/** True for a category that only the missing review keeps locked. */
export function isAwaitingReview({ locked, needsReview }: Lockable): boolean {
  return needsReview && !locked;
}

export function locksStreamsEverywhere({ locked, mayBeRenamedLock }: Category): boolean {
  return locked || mayBeRenamedLock;
}

export function createLockPolicy(
  isEnabled$: Observable<boolean>,
  mergesVersions$: Observable<boolean> = observable(true)
): LockPolicy {
  const isUnlocked$ = observable(false);

  const isEnabled = () => isEnabled$.get();
  const isUnlocked = () => isUnlocked$.get();
  const isLockActive = () => isEnabled() && !isUnlocked();
  const isCategoryProtected = (category: Lockable) => hasLockOrReview(category) && isEnabled();
  const isCategoryLocked = (category: Lockable) => isCategoryProtected(category) && !isUnlocked();

  return {
    isEnabled,
    isUnlocked,
    isLockActive,
    isCategoryProtected,
    isCategoryLocked,
    startUnlock: () => isUnlocked$.set(true),
    endUnlock: () => isUnlocked$.set(false),

    observeLocks(listener) {
      const unsubscribers = [isUnlocked$, isEnabled$, categoryRevision$].map((value$) =>
        value$.onChange(() => listener())
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },

    async openScope(storage, playlistId, { ignoresUnlock } = {}) {
      const { database, categories } = await openCatalog(storage, playlistId);
      const isLocked = ignoresUnlock ? isCategoryProtected : isCategoryLocked;
      const [lockedCategories, unreviewedCategories] = partition(
        categories.filter(isLocked),
        locksStreamsEverywhere
      );
      return {
        database,
        mergesVersions: mergesVersions$.peek(),
        lockedCategoryIds: lockedCategories.map(({ id }) => id),
        unreviewedCategoryIds: unreviewedCategories.map(({ id }) => id),
        hiddenCategoryIds: categories.filter(({ hidden }) => hidden).map(({ id }) => id),
      };
    },

    async findProtectingCategory(storage, { playlistId, itemType, itemId }) {
      if (!isEnabled()) return null;
      const { database, categories } = await openCatalog(storage, playlistId);
      const { ownCategoryIds, streamCategoryIds } = await listItemCategoryIds(
        database,
        itemType,
        itemId
      );
      const lockedCategory = categories.find(
        (category) => locksStreamsEverywhere(category) && streamCategoryIds.includes(category.id)
      );
      if (lockedCategory) return lockedCategory;
      // A new category does not lock a stream that an open one lists too.
      const ownCategories = categories.filter(({ id }) => ownCategoryIds.includes(id));
      return ownCategories.every(isAwaitingReview) ? (ownCategories[0] ?? null) : null;
    },

    async isStoredCategoryProtected({ userDatabase }, playlistId, address) {
      if (!isEnabled()) return false;
      const key = createKnownCategory(playlistId, address);
      const similarCategories = await findKnownCategories(userDatabase, playlistId, {
        names: [key.name],
        keys: [key],
      });
      const category = similarCategories.find(
        ({ kind, name }) => kind === key.kind && name === key.name
      );
      const matches = category ? [category] : similarCategories;
      return (
        matches.length === 0 ||
        matches.some((match) => hasLockOrReview({ ...match, locked: hasLock(match) }))
      );
    },
  };
}

/**
 * Calls `listener` when an entered PIN stops counting: when the app goes to the background, and
 * again when it returns, because a PIN check can finish in between. Returns a function that
 * unsubscribes.
 */
export function observePinExpiry(listener: () => void): () => void {
  return appState$.onChange(({ value, getPrevious }) => {
    if (value === 'background' || getPrevious() === 'background') listener();
  });
}
