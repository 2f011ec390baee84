import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listChannelPage, type ChannelCursor } from '~/db/catalog/adjacentChannels';
import type { LiveChannel } from '~/db/catalog/items';

import { useCatalogAccess } from './useCatalogAccess';
import type { PagedItems } from './useCatalogQuery';

/** Begins with the channels on both sides of the version at `position`, and pages in both directions. */
export function useChannelPagesAround(
  position: number,
  categoryId: string | null
): PagedItems<LiveChannel> & { loadPreviousPage(): void } {
  const { getQueryOptions, openScope } = useCatalogAccess();
  const query = useInfiniteQuery({
    ...getQueryOptions('items', ['channelsAround', position, categoryId]),
    gcTime: 0,
    initialPageParam: { aroundPosition: position } as ChannelCursor,
    queryFn: async ({ pageParam }) => listChannelPage(await openScope(), categoryId, pageParam),
    getPreviousPageParam: ({ beforePosition }) =>
      beforePosition === null ? null : { beforePosition, afterPosition: null },
    getNextPageParam: ({ afterPosition }) =>
      afterPosition === null ? null : { beforePosition: null, afterPosition },
  });

  return {
    items: useMemo(() => query.data?.pages.flatMap(({ items }) => items) ?? [], [query.data]),
    status: query.status,
    error: query.error,
    refetch: () => void query.refetch(),
    loadPreviousPage() {
      if (query.hasPreviousPage) void query.fetchPreviousPage({ cancelRefetch: false });
    },
    loadNextPage() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
