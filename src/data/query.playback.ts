import { useQuery } from '@tanstack/react-query';

import { diagnoseAccount, type AccountProblem } from '~/api/xtreamAccount';

import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

// The provider would count the stream that has just been closed as another device.
const DIAGNOSIS_DELAY_MS = 800;

/** Asks the provider, once per mount, why it refuses streams. */
export function useAccountProblem(): AccountProblem | null {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const { data = null } = useQuery({
    queryKey: queryKeys.getAreaKey(playlistId, 'details', 'accountProblem'),
    gcTime: 0,
    async queryFn() {
      await new Promise<void>((resolve) => setTimeout(resolve, DIAGNOSIS_DELAY_MS));
      return diagnoseAccount(storage, playlistId);
    },
  });
  return data;
}
