import { useMemo, useState } from 'react';

import { useFavoriteChannelPages } from '~/data/query.favorites';
import { useItemPages } from '~/data/query.items';
import type { PagedItems } from '~/data/useCatalogQuery';
import type { LiveChannel } from '~/db/catalog/items';
import { createChannelList, FAVORITE_CHANNELS, type ChannelList } from '~/playback/channelLists';

import { useCategoryFilter, type CategoryFilter } from '../categories/useCategoryFilter';

export type GuideChannels = {
  categoryFilter: CategoryFilter;
  favoritesFilter: { isSelected: boolean; onChange: (isSelected: boolean) => void };
  /** Changes with the filters. */
  listKey: string | null;
  channelList: ChannelList;
  pages: PagedItems<LiveChannel>;
};

/** The rows of the Guide: the favorite channels, or the channels of the selected category. */
export function useGuideChannels(): GuideChannels {
  const categoryFilter = useCategoryFilter('live');
  const [showsFavorites, setShowsFavorites] = useState(false);
  const categoryPages = useItemPages({ kind: 'live', categoryId: categoryFilter.categoryId });
  const favoritePages = useFavoriteChannelPages();
  const categoryList = useMemo(
    () => createChannelList(categoryFilter.categoryId),
    [categoryFilter.categoryId]
  );

  return {
    categoryFilter,
    favoritesFilter: { isSelected: showsFavorites, onChange: setShowsFavorites },
    listKey: showsFavorites ? 'favorites' : categoryFilter.categoryId,
    channelList: showsFavorites ? FAVORITE_CHANNELS : categoryList,
    pages: showsFavorites ? favoritePages : categoryPages,
  };
}
