import sortBy from 'lodash/sortBy';
import { startTransition, useCallback, useOptimistic, useState } from 'react';

import { useUpdateCategories } from '~/data/actions.categories';
import { useTranslator } from '~/i18n/useTranslator';
import type { Category } from '~/parental/categories';
import { hasLockOrReview, isAwaitingReview } from '~/parental/lockPolicy';
import { logError } from '~/utils/diagnostics';

import { showToast } from '../common/showToast';

type CategoryLocks = {
  /** Unreviewed categories first, then locked ones. Includes the changes that are still being saved. */
  categories: Category[];
  /** Either value completes a category's review. */
  setLocked: (categories: Category[], locked: boolean) => void;
  setAdult: (category: Category, isAdult: boolean) => void;
};

type LockChanges = { isAdult: boolean } | { locked: boolean; needsReview: false };

export function useCategoryLocks(storedCategories: Category[] | undefined): CategoryLocks {
  const { t } = useTranslator();
  const { mutateAsync: updateCategories } = useUpdateCategories();
  const [categories, setCategories] = useOptimistic(storedCategories ?? []);
  // The order follows the first read, so that a row does not move when its switch changes.
  const [ranksById, setRanksById] = useState<Map<string, number>>();
  if (storedCategories && !ranksById)
    setRanksById(new Map(storedCategories.map((category) => [category.id, getRank(category)])));

  const saveChanges = useCallback(
    (changedCategories: Category[], changes: LockChanges) =>
      startTransition(async () => {
        const ids = new Set(changedCategories.map(({ id }) => id));
        setCategories((current) =>
          current.map((category) =>
            ids.has(category.id) ? applyChanges(category, changes) : category
          )
        );
        try {
          await updateCategories({ categoryIds: [...ids], changes });
        } catch (error) {
          logError('saveCategoryLocks', error);
          showToast(t('categories.saveFailed'));
        }
      }),
    [setCategories, updateCategories, t]
  );

  return {
    categories: sortBy(categories, ({ id }) => ranksById?.get(id) ?? 0),
    setLocked: useCallback(
      (changed, locked) => saveChanges(changed, { locked, needsReview: false }),
      [saveChanges]
    ),
    setAdult: useCallback(
      (category, isAdult) => saveChanges([category], { isAdult }),
      [saveChanges]
    ),
  };
}

function getRank(category: Category): number {
  if (isAwaitingReview(category)) return 0;
  return hasLockOrReview(category) ? 1 : 2;
}

function applyChanges(category: Category, changes: LockChanges): Category {
  return 'locked' in changes
    ? { ...category, ...changes, hasManualLock: changes.locked }
    : { ...category, ...changes, locked: changes.isAdult || category.hasManualLock };
}
