import { useValue } from '@legendapp/state/react';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Storage } from '~/db/storage';
import { listPlaylists } from '~/db/user/playlists';
import type { ItemType } from '~/iptv/types';
import type { Category } from '~/parental/categories';
import { PIN_SECRET_KEY, readPinAttempts, type PinAttempts } from '~/parental/pin';
import { appState$ } from '~/store/store-appState';

import { lockPolicy } from './lockPolicy';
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
    if (hasLockout) return appState$.onChange(() => void refetch());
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
      if (!lockPolicy.isEnabled()) return false;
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

/** Returns the category that protects the item, even during an unlock. Null until it is known. */
export function useProtectingCategory(itemType: ItemType, itemId: string): Category | null {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const isEnabled = useValue(lockPolicy.isEnabled);
  const { data = null } = useQuery({
    queryKey: queryKeys.getAreaKey(playlistId, 'categories', { itemType, itemId, isEnabled }),
    enabled: isEnabled,
    queryFn: () => lockPolicy.findProtectingCategory(storage, { playlistId, itemType, itemId }),
  });
  return data;
}
