import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';

import type { SubtitledItem, SubtitleFile } from '~/db/user/subtitleFiles';
import type { SubtitleQuery, SubtitleResult, SubtitleSubject } from '~/services/subtitles';
import { readSubtitleQuota, type SubtitleQuota } from '~/subtitles/quota';
import { sortSubtitleResults } from '~/subtitles/ranking';
import { searchSubtitlePage } from '~/subtitles/requests';
import { getSubtitleLocation, listSavedSubtitles } from '~/subtitles/savedFiles';
import type { SubtitleContext } from '~/subtitles/session';

import { useActivePlaylistId } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useServices } from './useServices';
import { useStorage } from './useStorage';

/** An item of the active playlist. */
export type SubtitleTarget = Omit<SubtitledItem, 'playlistId'>;

export type SubtitleSearch = {
  results: SubtitleResult[];
  /** Null until the first page has loaded. */
  totalCount: number | null;
  isLoading: boolean;
  error: Error | null;
  loadNextPage(): void;
  retry(): void;
};

export const SUBTITLE_QUOTA_KEY = queryKeys.getSubtitleServiceKey('quota');

// The quota also changes without a write: at midnight, and at the service's reset time.
const QUOTA_REFRESH_INTERVAL_MS = 30_000;

export function getSavedSubtitlesKey({ playlistId, itemType, itemId }: SubtitledItem): QueryKey {
  return queryKeys.getAreaKey(playlistId, 'subtitles', itemType, itemId);
}

export function useSubtitleContext(): SubtitleContext {
  const storage = useStorage();
  const client = useServices().subtitles;
  if (!client) throw new Error('useSubtitleContext requires services.subtitles');
  return { storage, client };
}

export function useSubtitleQuota(): UseQueryResult<SubtitleQuota> {
  const storage = useStorage();
  return useQuery({
    queryKey: SUBTITLE_QUOTA_KEY,
    queryFn: () => readSubtitleQuota(storage),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: QUOTA_REFRESH_INTERVAL_MS,
  });
}

export function useSavedSubtitles(target: SubtitleTarget): UseQueryResult<SubtitleFile[]> {
  const storage = useStorage();
  const item = { ...target, playlistId: useActivePlaylistId() };
  return useQuery({
    queryKey: getSavedSubtitlesKey(item),
    queryFn: () => listSavedSubtitles(storage, item),
    enabled: useServices().subtitles !== null && target.itemType !== 'live',
  });
}

/** `subtitleUri` is the item's applied file, with its time shift. */
export function useOnlineSubtitle(target: SubtitleTarget): {
  isAvailable: boolean;
  subtitleUri: string | null;
} {
  const { files } = useStorage();
  const { data, isEnabled } = useSavedSubtitles(target);
  const appliedFile = data?.find(({ isApplied }) => isApplied);
  const subtitleUri = useMemo(
    () => (appliedFile ? files.getFileUri(getSubtitleLocation(appliedFile)) : null),
    [files, appliedFile]
  );
  return { isAvailable: isEnabled, subtitleUri };
}

export function useSubtitleSearch(
  { year, ...subject }: SubtitleSubject,
  { language, enabled }: { language: string; enabled: boolean }
): SubtitleSearch {
  const context = useSubtitleContext();
  const firstQuery: SubtitleQuery = { ...subject, language, page: 1 };
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: queryKeys.getSubtitleServiceKey('search', firstQuery),
    enabled,
    initialPageParam: firstQuery,
    // Renewing the session can change the limit, or end the sign-in.
    queryFn: ({ pageParam, client }) =>
      searchSubtitlePage(context, pageParam).finally(() =>
        reloadQueries(client, SUBTITLE_QUOTA_KEY)
      ),
    getNextPageParam: ({ nextQuery }) => nextQuery,
  });

  const pages = enabled ? data?.pages : undefined;
  const { title } = subject;
  const results = useMemo(() => {
    const pageResults = pages?.flatMap((page) => page.results);
    return sortSubtitleResults(uniqBy(pageResults, 'fileId'), { title, year });
  }, [pages, title, year]);
  // The service's total includes the results that the client omits.
  const totalCount = hasNextPage ? pages?.[0]?.totalCount : pages && results.length;
  return {
    results,
    totalCount: totalCount ?? null,
    isLoading: isFetching,
    error,
    loadNextPage() {
      if (enabled && hasNextPage && !error) void fetchNextPage({ cancelRefetch: false });
    },
    retry: () => void (hasNextPage ? fetchNextPage() : refetch()),
  };
}
