import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { openStorage, type Storage } from '~/db/storage';
import { recoverStorage } from '~/importer/recoverStorage';

import { getPlaylistsQuery } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useServices } from './useServices';

/** Opens user.db and reads the playlists, so that the first screen is known before it renders. */
export function useLaunch(): UseQueryResult<Storage> {
  const services = useServices();
  return useQuery({
    queryKey: queryKeys.launch,
    structuralSharing: false,
    async queryFn({ client }) {
      const storage = await openStorage(services);
      await recoverStorage(storage);
      await client.fetchQuery(getPlaylistsQuery(storage));
      return storage;
    },
  });
}
