import sortBy from 'lodash/sortBy';
import { startTransition, useCallback, useOptimistic, useState } from 'react';

import { useUpdateCategories } from '~/data/actions.categories';
import type { Category } from '~/db/catalog/categories';
import { useTranslator } from '~/i18n/useTranslator';

import { showToast } from '../common/showToast';

export type LockChanges = Partial<Pick<Category, 'isAdult' | 'locked'>>;

type CategoryLocks = {
  /** Locked categories first. Includes the changes that are still being saved. */
  categories: Category[];
  changeLock: (categoryId: string, changes: LockChanges) => void;
};

export function useCategoryLocks(storedCategories: Category[] | undefined): CategoryLocks {
  const { t } = useTranslator();
  const { mutateAsync: updateCategories } = useUpdateCategories();
  const [categories, setCategories] = useOptimistic(storedCategories ?? []);
  // The order follows the first read, so that a row does not move when its switch changes.
  const [leadingIds, setLeadingIds] = useState<Set<string>>();
  if (storedCategories && !leadingIds)
    setLeadingIds(new Set(storedCategories.filter(({ locked }) => locked).map(({ id }) => id)));

  const changeLock = useCallback(
    (categoryId: string, changes: LockChanges) =>
      startTransition(async () => {
        setCategories((current) =>
          current.map((category) =>
            category.id === categoryId ? { ...category, ...changes } : category
          )
        );
        try {
          await updateCategories({ categoryIds: [categoryId], changes });
        } catch {
          showToast(t('categories.saveFailed'));
        }
      }),
    [setCategories, updateCategories, t]
  );

  return { categories: sortBy(categories, ({ id }) => !leadingIds?.has(id)), changeLock };
}
