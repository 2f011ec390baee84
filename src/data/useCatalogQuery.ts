import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import type { CatalogScope } from '~/db/catalog/items';
import type { Page } from '~/db/paging';

import type { QueryArea } from './queryKeys';
import { useCatalogAccess } from './useCatalogAccess';

type CatalogRead = {
  area: QueryArea;
  /** Must hold every input of the read, apart from the scope and the active playlist. */
  keyParts: unknown[];
  enabled?: boolean;
};

export type PagedItems<Item> = {
  items: Item[];
  status: 'pending' | 'error' | 'success';
  error: Error | null;
  refetch(): void;
  loadNextPage(): void;
};

/**
 * Reads from the active playlist's catalog. A screen that is not focused runs no query. It stays
 * subscribed, or the cache would evict its rows while the Player covers it.
 */
export function useCatalogQuery<Result>({
  area,
  keyParts,
  enabled = true,
  read,
}: CatalogRead & { read: (scope: CatalogScope) => Promise<Result> }): UseQueryResult<Result> {
  const { getQueryOptions, openScope } = useCatalogAccess();
  return useQuery({
    ...getQueryOptions(area, keyParts),
    enabled: useIsFocused() && enabled,
    queryFn: async () => read(await openScope()),
  });
}

/** The keyset-paged form of `useCatalogQuery`. */
export function useCatalogPages<Item, Cursor>({
  area,
  keyParts,
  enabled = true,
  readPage,
}: CatalogRead & {
  readPage: (scope: CatalogScope, cursor: Cursor | null) => Promise<Page<Item, Cursor>>;
}): PagedItems<Item> {
  const { getQueryOptions, openScope } = useCatalogAccess();
  const { data, status, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery<
    Page<Item, Cursor>,
    Error,
    InfiniteData<Page<Item, Cursor>>,
    QueryKey,
    { cursor: Cursor | null }
  >({
    ...getQueryOptions(area, keyParts),
    enabled: useIsFocused() && enabled,
    queryFn: async ({ pageParam }) => readPage(await openScope(), pageParam.cursor),
    initialPageParam: { cursor: null },
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
  });

  return useMemo(
    () => ({
      items: data?.pages.flatMap((page) => page.items) ?? [],
      status,
      error,
      refetch: () => void refetch(),
      async loadNextPage() {
        if (!hasNextPage) return;
        const result = await fetchNextPage({ cancelRefetch: false });
        // During a refetch, the first call only waits for that refetch.
        if (result.isSuccess && result.data.pages.length === data?.pages.length)
          await fetchNextPage({ cancelRefetch: false });
      },
    }),
    [data, status, error, hasNextPage, fetchNextPage, refetch]
  );
}
