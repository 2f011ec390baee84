import union from 'lodash/union';

import type { CatalogScope } from '~/db/catalog/scope';
import { openCatalog } from '~/parental/categories';

import { useActivePlaylistId } from './query.playlists';
import { useStorage } from './useStorage';

/** For the titles that the app suggests: they are never adult, even without parental controls. */
export function useExcludeAdultItems(): (scope: CatalogScope) => Promise<CatalogScope> {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  return async (scope) => {
    const { categories } = await openCatalog(storage, playlistId);
    const adultIds = categories.filter(({ isAdult }) => isAdult).map(({ id }) => id);
    return { ...scope, lockedCategoryIds: union(scope.lockedCategoryIds, adultIds) };
  };
}
