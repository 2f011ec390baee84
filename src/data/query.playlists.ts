import { useValue } from '@legendapp/state/react';
import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Storage } from '~/db/storage';
import {
  findPlaylist,
  listPlaylists,
  selectActivePlaylist,
  type Playlist,
} from '~/db/user/playlists';
import { readPlaylistSecrets, type PlaylistSecrets } from '~/db/user/playlistSecrets';
import { settingsStore$ } from '~/store/store-settings';

import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

/** Matches no row, so a query that runs while there is no playlist finds nothing. */
const NO_PLAYLIST_ID = '';

export function getPlaylistsQuery({ userDatabase }: Storage): {
  queryKey: QueryKey;
  queryFn: () => Promise<Playlist[]>;
} {
  return { queryKey: queryKeys.playlists, queryFn: () => listPlaylists(userDatabase) };
}

export function getCachedPlaylists(queryClient: QueryClient): Playlist[] {
  return queryClient.getQueryData<Playlist[]>(queryKeys.playlists) ?? [];
}

/** Re-renders only when the result of `select` changes. */
function usePlaylistsSelection<Selection>(
  select: (playlists: Playlist[]) => Selection
): Selection | undefined {
  return useQuery({ ...getPlaylistsQuery(useStorage()), select }).data;
}

export function usePlaylists(): Playlist[] {
  return usePlaylistsSelection((playlists) => playlists) ?? [];
}

export function useHasPlaylist(): boolean {
  return useActivePlaylistId() !== NO_PLAYLIST_ID;
}

export function usePlaylist(playlistId: string | undefined): Playlist | undefined {
  return usePlaylistsSelection((playlists) => playlists.find(({ id }) => id === playlistId));
}

export function useActivePlaylistId(): string {
  const storedId = useValue(settingsStore$.activePlaylistId);
  const activeId = usePlaylistsSelection(
    (playlists) => selectActivePlaylist(playlists, storedId)?.id
  );
  return activeId ?? NO_PLAYLIST_ID;
}

export function useActivePlaylist(): Playlist | undefined {
  return usePlaylist(useActivePlaylistId());
}

/** The result is null when the secrets are absent. It is evicted when it has no observer. */
export function usePlaylistSecrets(
  playlistId = NO_PLAYLIST_ID
): UseQueryResult<PlaylistSecrets | null> {
  const { userDatabase, secrets } = useStorage();
  return useQuery({
    queryKey: queryKeys.getAreaKey(playlistId, 'secrets'),
    gcTime: 0,
    async queryFn() {
      const playlist = await findPlaylist(userDatabase, playlistId);
      return playlist ? readPlaylistSecrets(secrets, playlist) : null;
    },
  });
}
