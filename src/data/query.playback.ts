import { useQuery } from '@tanstack/react-query';

import { diagnoseAccount, type AccountProblem } from '~/api/xtreamAccount';
import type { LiveChannel } from '~/db/catalog/items';
import { findArchiveVersion } from '~/playback/channelVersions';
import { waitMs } from '~/utils/clock';

import { lockPolicy } from './lockPolicy';
import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useCatalogQuery } from './useCatalogQuery';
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
      await waitMs(DIAGNOSIS_DELAY_MS);
      return diagnoseAccount(storage, playlistId);
    },
  });
  return data;
}

/** Returns the version of `channel` that catch-up plays, or `channel` when none has an archive. */
export function useArchiveVersion(channel: LiveChannel): LiveChannel {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const { data } = useCatalogQuery({
    area: 'details',
    keyParts: ['archiveVersion', channel.id, channel.versions],
    enabled: channel.versions.hasCatchup && channel.versions.count > 1,
    async read(scope) {
      const unprotectedScope = await lockPolicy.openScope(storage, playlistId, {
        ignoresUnlock: true,
      });
      return (await findArchiveVersion({ scope, unprotectedScope }, channel)) ?? null;
    },
  });
  return data ?? channel;
}
