import { useValue } from '@legendapp/state/react';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Category } from '~/db/catalog/categories';
import { findItem } from '~/db/catalog/items';
import type { Storage } from '~/db/storage';
import { PIN_SECRET_KEY, readPinAttempts, type PinAttempts } from '~/db/user/pin';
import { listPlaylists } from '~/db/user/playlists';
import { parseEpisodeId } from '~/iptv/ids';
import type { ItemType } from '~/iptv/types';
import { settingsStore$ } from '~/store/store-settings';

import { useCategories } from './query.categories';
import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

export function usePinAttempts(): UseQueryResult<PinAttempts> {
  const { secrets } = useStorage();
  const attempts = useQuery({
    queryKey: [...queryKeys.pin, 'attempts'],
    gcTime: 0,
    queryFn: () => readPinAttempts(secrets),
  });

  // Outside the app, the clock can be set and the phone can sleep. Both move `lockoutEndMs`.
  const { data, refetch } = attempts;
  const hasLockout = Boolean(data?.lockoutEndMs);
  useEffect(() => {
    if (!hasLockout) return;
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [hasLockout, refetch]);

  return attempts;
}

/**
 * The result is true when parental controls are on and all secrets are absent, as after a restore
 * to a new phone. While any playlist has its credentials, an absent PIN record is a read failure.
 */
export function getNeedsNewPinQuery({ userDatabase, secrets }: Storage): {
  queryKey: QueryKey;
  queryFn: () => Promise<boolean>;
} {
  return {
    queryKey: [...queryKeys.pin, 'needsNewPin'],
    async queryFn() {
      if (!settingsStore$.parentalEnabled.peek()) return false;
      const playlists = await listPlaylists(userDatabase);
      for (const key of [PIN_SECRET_KEY, ...playlists.map(({ passwordRef }) => passwordRef)]) {
        if ((await secrets.getSecret(key)) !== null) return false;
      }
      return true;
    },
  };
}

export function useNeedsNewPin(): boolean {
  return useQuery(getNeedsNewPinQuery(useStorage())).data ?? false;
}

/** Returns the category if it is locked and parental controls are on, even during an unlock. */
function useProtectedCategory(categoryId: string | null | undefined): Category | undefined {
  const parentalEnabled = useValue(settingsStore$.parentalEnabled);
  const { data: categories } = useCategories();
  return parentalEnabled
    ? categories?.find(({ id, locked }) => id === categoryId && locked)
    : undefined;
}

export function useIsCategoryProtected(categoryId: string | undefined): boolean {
  return useProtectedCategory(categoryId) !== undefined;
}

/** `useProtectedCategory` for the category of an item. An episode has its series' category. */
export function useProtectedItemCategory(itemType: ItemType, itemId: string): Category | undefined {
  const { catalogs } = useStorage();
  const playlistId = useActivePlaylistId();
  const { data: categoryId } = useQuery({
    queryKey: queryKeys.getAreaKey(playlistId, 'items', 'categoryId', itemType, itemId),
    enabled: useValue(settingsStore$.parentalEnabled),
    async queryFn() {
      // This scope includes locked items, so only the category id leaves the function.
      const scope = { database: await catalogs.getDatabase(playlistId), excludedCategoryIds: [] };
      const item = await (itemType === 'episode'
        ? findItem(scope, 'series', parseEpisodeId(itemId).seriesId)
        : findItem(scope, itemType, itemId));
      return item?.categoryId ?? null;
    },
  });
  return useProtectedCategory(categoryId);
}
