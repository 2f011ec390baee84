import { useState } from 'react';

import { useFavoriteChannelPages } from '~/data/query.favorites';
import { useItemPages } from '~/data/query.items';
import type { PagedItems } from '~/data/useCatalogQuery';
import type { LiveChannel } from '~/db/catalog/items';

import { useCategoryFilter, type CategoryFilter } from '../categories/useCategoryFilter';

export type GuideChannels = {
  categoryFilter: CategoryFilter;
  favoritesFilter: { isSelected: boolean; onChange: (isSelected: boolean) => void };
  /** Changes with the filters. */
  listKey: string | null;
  pages: PagedItems<LiveChannel>;
};

/** The rows of the Guide: the favorite channels, or the channels of the selected category. */
export function useGuideChannels(): GuideChannels {
  const categoryFilter = useCategoryFilter('live');
  const [showsFavorites, setShowsFavorites] = useState(false);
  const categoryPages = useItemPages({ kind: 'live', categoryId: categoryFilter.categoryId });
  const favoritePages = useFavoriteChannelPages();

  return {
    categoryFilter,
    favoritesFilter: { isSelected: showsFavorites, onChange: setShowsFavorites },
    listKey: showsFavorites ? 'favorites' : categoryFilter.categoryId,
    pages: showsFavorites ? favoritePages : categoryPages,
  };
}
