import { useValue } from '@legendapp/state/react';
import type { QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { CatalogScope } from '~/db/catalog/items';
import { settingsStore$ } from '~/store/store-settings';

import { lockPolicy } from './lockPolicy';
import { useActivePlaylistId } from './query.playlists';
import { queryKeys, type QueryArea } from './queryKeys';
import { useStorage } from './useStorage';

type CatalogAccess = {
  /** The key holds the lock state, so rows read while unlocked are never displayed while locked. */
  getQueryOptions(
    area: QueryArea,
    keyParts: unknown[]
  ): { queryKey: QueryKey; meta: { hasCatalogScope: true } };
  openScope(): Promise<CatalogScope>;
};

/** The only source of a `CatalogScope` for screens. */
export function useCatalogAccess(): CatalogAccess {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const isLockActive = useValue(lockPolicy.isLockActive);
  const mergesVersions = useValue(settingsStore$.mergesVersions);

  return useMemo(
    () => ({
      getQueryOptions: (area, keyParts) => ({
        queryKey: queryKeys.getAreaKey(playlistId, area, ...keyParts, {
          isLockActive,
          mergesVersions,
        }),
        meta: { hasCatalogScope: true },
      }),
      // An unlock that starts during the read must not put its rows under the locked key.
      openScope: () => lockPolicy.openScope(storage, playlistId, { ignoresUnlock: isLockActive }),
    }),
    [storage, playlistId, isLockActive, mergesVersions]
  );
}
