import type { UseQueryResult } from '@tanstack/react-query';

import { findItem } from '~/db/catalog/items';
import { loadProviderDetails } from '~/importer/providerInfo';
import type { ProviderDetails } from '~/iptv/xtream/details';

import { useActivePlaylistId } from './query.playlists';
import { useCatalogQuery } from './useCatalogQuery';
import { useStorage } from './useStorage';

/** The result is null for an M3U playlist, a locked item, and an item that has no details. */
export function useProviderDetails(
  kind: 'movie' | 'series',
  itemId: string
): UseQueryResult<ProviderDetails | null> {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  return useCatalogQuery({
    area: 'details',
    keyParts: ['provider', kind, itemId],
    async read(scope) {
      if (!(await findItem(scope, kind, itemId))) return null;
      return loadProviderDetails(storage, playlistId, { kind, itemId });
    },
  });
}
