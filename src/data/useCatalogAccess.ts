import { useValue } from '@legendapp/state/react';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { CatalogScope } from '~/db/catalog/items';
import { isLockActive$ } from '~/store/store-lock';

import { getCategoriesQuery } from './query.categories';
import { useActivePlaylistId } from './query.playlists';
import { queryKeys, type QueryArea } from './queryKeys';
import { useStorage } from './useStorage';

export type CatalogAccess = {
  /** The key holds the lock state, so rows read while unlocked are never displayed while locked. */
  getQueryOptions(
    area: QueryArea,
    keyParts: unknown[]
  ): { queryKey: QueryKey; meta: { hasCatalogScope: true } };
  openScope(): Promise<CatalogScope>;
};

/**
 * The only source of a `CatalogScope` for screens. It excludes locked categories while the lock is
 * active, and with `excludesHidden`, which lists and search pass, hidden categories too.
 */
export function useCatalogAccess(excludesHidden = false): CatalogAccess {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const isLockActive = useValue(isLockActive$);

  return useMemo(
    () => ({
      getQueryOptions: (area, keyParts) => ({
        queryKey: queryKeys.getAreaKey(playlistId, area, ...keyParts, {
          isLockActive,
          excludesHidden,
        }),
        meta: { hasCatalogScope: true },
      }),
      async openScope() {
        const categories = await queryClient.fetchQuery(getCategoriesQuery(storage, playlistId));
        const excludedCategoryIds = categories
          .filter(({ locked, hidden }) => (locked && isLockActive) || (hidden && excludesHidden))
          .map(({ id }) => id);
        return { database: await storage.catalogs.getDatabase(playlistId), excludedCategoryIds };
      },
    }),
    [queryClient, storage, playlistId, isLockActive, excludesHidden]
  );
}
