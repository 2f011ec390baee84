import { useMemo, useState } from 'react';

import { useCategories } from '~/data/query.categories';
import type { Category } from '~/db/catalog/categories';
import type { ContentKind } from '~/iptv/types';

type CategoryFilter = {
  categories: Category[];
  /** Undefined for All, and after a refresh removes the selected category. */
  selectedCategory: Category | undefined;
  selectCategory: (categoryId: string | null) => void;
};

export function useCategoryFilter(kind: ContentKind): CategoryFilter {
  const [selectedId, selectCategory] = useState<string | null>(null);
  const { data } = useCategories();
  const categories = useMemo(
    () => data?.filter((category) => category.kind === kind) ?? [],
    [data, kind]
  );
  return {
    categories,
    selectedCategory: categories.find(({ id }) => id === selectedId),
    selectCategory,
  };
}
