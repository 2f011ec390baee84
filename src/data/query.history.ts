import { useValue } from '@legendapp/state/react';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findHistoryEntry, type HistoryEntry } from '~/db/user/history';
import { listHistoryPage, type HistoryCursor, type HistoryItem } from '~/db/user/historyPages';
import type { ItemTarget } from '~/db/user/itemTargets';
import { settingsStore$ } from '~/store/store-settings';

import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useCatalogPages, type PagedItems } from './useCatalogQuery';
import { useStorage } from './useStorage';

/** The result is null for an item that was never played. */
export function useHistoryEntry(target: ItemTarget): UseQueryResult<HistoryEntry | null> {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  const merging = { mergesVersions: useValue(settingsStore$.mergesVersions) };
  return useQuery({
    queryKey: queryKeys.getAreaKey(
      playlistId,
      'history',
      'entry',
      target.groupKey,
      target.itemId,
      merging
    ),
    // Merged versions share the entry, so a change of version must not hide it meanwhile.
    placeholderData: keepPreviousData,
    // An unobserved result is not refetched after a save, and would start playback too early.
    gcTime: 0,
    queryFn: () => findHistoryEntry(userDatabase, playlistId, target, merging),
  });
}

export function useHistoryPages(): PagedItems<HistoryItem> {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  return useCatalogPages({
    area: 'history',
    keyParts: ['pages'],
    readPage: (scope, cursor: HistoryCursor | null) =>
      listHistoryPage(userDatabase, playlistId, scope, cursor),
  });
}
