import { observable, type Observable } from '@legendapp/state';

import type { Category } from '~/db/catalog/categories';
import { createFullScope, type CatalogScope } from '~/db/catalog/scope';
import { listItemCategoryIds } from '~/db/catalog/streamCategories';
import type { Storage } from '~/db/storage';
import type { ItemType } from '~/iptv/types';
import { appState$ } from '~/store/store-appState';

import { categoryRevision$, openCatalog } from './categories';

export type ScopeOptions = {
  /** For what opens without the viewer's choice, or outlasts the unlock. */
  ignoresUnlock?: boolean;
};

export type ItemAddress = { playlistId: string; itemType: ItemType; itemId: string };

type Lockable = Pick<Category, 'locked'>;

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
};

export function createLockPolicy(isEnabled$: Observable<boolean>): LockPolicy {
  const isUnlocked$ = observable(false);

  const isEnabled = () => isEnabled$.get();
  const isUnlocked = () => isUnlocked$.get();
  const isLockActive = () => isEnabled() && !isUnlocked();
  const isCategoryProtected = ({ locked }: Lockable) => isEnabled() && locked;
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
      return {
        ...createFullScope(database),
        lockedCategoryIds: categories.filter(isLocked).map(({ id }) => id),
        hiddenCategoryIds: categories.filter(({ hidden }) => hidden).map(({ id }) => id),
      };
    },

    async findProtectingCategory(storage, { playlistId, itemType, itemId }) {
      if (!isEnabled()) return null;
      const { database, categories } = await openCatalog(storage, playlistId);
      const { streamCategoryIds } = await listItemCategoryIds(database, itemType, itemId);
      const streamCategories = categories.filter(({ id }) => streamCategoryIds.includes(id));
      return streamCategories.find(isCategoryProtected) ?? null;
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
