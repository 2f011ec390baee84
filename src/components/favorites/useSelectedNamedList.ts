import { useValue } from '@legendapp/state/react';

import { useNamedLists } from '~/data/query.favorites';
import { useActivePlaylistId } from '~/data/query.playlists';
import type { ListId } from '~/db/user/favorites';
import type { NamedList } from '~/db/user/namedLists';
import { selectedNamedListIds$ } from '~/store/store-browsing';

type NamedListSelection = {
  /** Null for Favorites itself. */
  namedList: NamedList | null;
  selectList: (listId: ListId) => void;
};

/** The list that the Favorites tab displays. */
export function useSelectedNamedList(): NamedListSelection {
  const playlistId = useActivePlaylistId();
  const selectedId = useValue(() => selectedNamedListIds$.get()[playlistId]);
  return {
    namedList: useNamedLists().data?.find(({ id }) => id === selectedId) ?? null,
    selectList: (listId) => selectedNamedListIds$.assign({ [playlistId]: listId }),
  };
}
