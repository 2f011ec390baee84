import { startTransition, useCallback, useOptimistic } from 'react';

import { useUpdateCategories } from '~/data/actions.categories';
import type { Category } from '~/db/catalog/categories';
import { useTranslator } from '~/i18n/useTranslator';

import { showToast } from '../common/showToast';

export type LockChanges = Partial<Pick<Category, 'isAdult' | 'locked'>>;

type CategoryLocks = {
  /** Includes the changes that are still being saved. */
  categories: Category[];
  changeLock: (categoryId: string, changes: LockChanges) => void;
};

export function useCategoryLocks(storedCategories: Category[]): CategoryLocks {
  const { t } = useTranslator();
  const { mutateAsync: updateCategories } = useUpdateCategories();
  const [categories, setCategories] = useOptimistic(storedCategories);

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

  return { categories, changeLock };
}
