import { useValue } from '@legendapp/state/react';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { useEffect, useMemo } from 'react';

import { lockPolicy } from '~/data/lockPolicy';
import { useCategories } from '~/data/query.categories';
import { useActivePlaylistId } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';
import type { ContentKind } from '~/iptv/types';
import type { Category } from '~/parental/categories';
import { filterByKey } from '~/parental/categoryMatching';
import { selectedCategories$, type SelectedCategory } from '~/store/store-browsing';
import { settingsStore$ } from '~/store/store-settings';

import { createCategoryLabeler } from './categoryLabels';
import { useRequirePin } from '../parental/useRequirePin';

export type CategoryOption = Category & {
  label: string;
  /** The number of rows that the category lists. */
  rowCount: number;
  requiresPin: boolean;
};

export type CategoryFilter = {
  kind: ContentKind;
  /** Every category of `kind` in provider order, hidden ones too. */
  categories: CategoryOption[];
  /** The categories that are not hidden, with the pinned ones first. */
  visibleCategories: CategoryOption[];
  /** Null for All. */
  selectedCategory: CategoryOption | null;
  categoryId: string | null;
  /** Asks for the PIN where `category` requires it, and resolves to false when it is not given. */
  selectCategory: (category: CategoryOption | null) => Promise<boolean>;
};

/** All callers with the same `kind` share one selection. */
export function useCategoryFilter(kind: ContentKind): CategoryFilter {
  const requirePin = useRequirePin();
  const selectionKey = `${useActivePlaylistId()}:${kind}`;
  const selection = useValue(() => selectedCategories$.get()[selectionKey]);
  const categories = useCategoryOptions(kind);
  const visibleCategories = useMemo(
    () =>
      sortBy(
        categories.filter(({ hidden }) => !hidden),
        ({ pinned }) => !pinned
      ),
    [categories]
  );

  const storedCategory = useMemo(
    () => (selection ? findSelectedCategory(categories, selection) : null),
    [categories, selection]
  );
  const isSelectionExcluded = storedCategory !== null && isExcluded(storedCategory);
  const selectedCategory = isSelectionExcluded ? null : storedCategory;

  useEffect(() => {
    // Otherwise the next unlock, for any purpose, would reopen the locked category.
    if (isSelectionExcluded) selectedCategories$.assign({ [selectionKey]: null });
  }, [isSelectionExcluded, selectionKey]);

  async function selectCategory(category: CategoryOption | null): Promise<boolean> {
    if (category?.requiresPin && !(await requirePin(category.label))) return false;
    selectedCategories$.assign({
      [selectionKey]: category && pick(category, ['id', 'name', 'baseKey', 'code']),
    });
    return true;
  }

  return {
    kind,
    categories,
    visibleCategories,
    selectedCategory,
    categoryId: selectedCategory?.id ?? null,
    selectCategory,
  };
}

const isExcluded = ({ hidden, requiresPin }: CategoryOption) => hidden || requiresPin;

function findSelectedCategory(
  categories: CategoryOption[],
  selection: SelectedCategory
): CategoryOption | null {
  const sameName = categories.filter(({ name }) => name === selection.name);
  const matches = sameName.length > 0 ? sameName : filterByKey(categories, selection);
  return matches.find(({ id }) => id === selection.id) ?? matches[0] ?? null;
}

function useCategoryOptions(kind: ContentKind): CategoryOption[] {
  const { t } = useTranslator();
  const { data } = useCategories();
  const isLockActive = useValue(lockPolicy.isLockActive);
  const mergesVersions = useValue(settingsStore$.mergesVersions);
  return useMemo(() => {
    const categories = (data ?? []).filter((category) => category.kind === kind);
    const getLabel = createCategoryLabeler(categories);
    return categories.map((category) => ({
      ...category,
      label: (mergesVersions ? getLabel(category) : category.name) || t('common.uncategorized'),
      rowCount: mergesVersions ? category.groupCount : category.itemCount,
      requiresPin: isLockActive && lockPolicy.isCategoryProtected(category),
    }));
  }, [data, kind, isLockActive, mergesVersions, t]);
}
