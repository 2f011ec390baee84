import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { deleteExpiredTmdbEntries } from '~/db/user/tmdbCache';
import { recoverDownloads } from '~/downloads/mediaFiles';
import { openRecoveredStorage } from '~/importer/recoverStorage';
import { createErrorLogger } from '~/utils/diagnostics';

import { createRuntime, type Runtime } from './createRuntime';
import { getNeedsNewPinQuery } from './query.parental';
import { getPlaylistsQuery } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useServices } from './useServices';

/** Opens user.db and reads the playlists, so that the first screen is known before it renders. */
export function useLaunch(): UseQueryResult<Runtime> {
  const services = useServices();
  return useQuery({
    queryKey: queryKeys.launch,
    structuralSharing: false,
    async queryFn({ client }) {
      const storage = await openRecoveredStorage(services);
      await recoverDownloads(storage).catch(createErrorLogger('recoverDownloads'));
      await client.fetchQuery(getPlaylistsQuery(storage));
      // A prefetch never rejects, so a secure-store failure does not block the launch.
      await client.prefetchQuery(getNeedsNewPinQuery(storage));
      // A failed cleanup, as on a full disk, is repeated at the next launch.
      deleteExpiredTmdbEntries(storage.userDatabase).catch(
        createErrorLogger('deleteExpiredTmdbEntries')
      );
      return createRuntime({ services, storage, queryClient: client });
    },
  });
}
