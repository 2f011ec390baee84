import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { openXtreamClient } from '~/api/xtreamAccount';
import type { LiveChannel } from '~/db/catalog/items';
import { listVersions } from '~/db/catalog/versions';
import { getStreamId } from '~/iptv/ids';
import { removeOverlaps, shiftRange, type ProgrammeDetails } from '~/iptv/xmltv/programmes';
import { getNowSec } from '~/utils/clock';
import { createRateLimiter } from '~/utils/createRateLimiter';
import { logError } from '~/utils/diagnostics';
import { ImportError } from '~/utils/errors';

import { queryKeys } from './queryKeys';
import { useCatalogAccess } from './useCatalogAccess';
import type { EpgAccess } from './useEpgAccess';
import { useNetworkState } from './useNetworkState';
import { useStorage } from './useStorage';

const LISTING_COUNT = 12;
const CACHE_DURATION_MS = 30 * 60_000;
const REQUEST_DELAY_MS = 200;
const PAUSE_DURATION_SEC = 5 * 60;
// 458 is the connection limit of an Xtream panel.
const OVERLOAD_STATUSES = [429, 458, 503];

// Providers block by IP address, so every screen and playlist shares one limiter.
const runRateLimited = createRateLimiter(REQUEST_DELAY_MS);

export function getCachedShortEpg(
  queryClient: QueryClient,
  access: EpgAccess,
  channelId: string
): ProgrammeDetails[] {
  return queryClient.getQueryData(access.getUntranslatedKey('short', channelId)) ?? [];
}

/**
 * Requests the next programmes of one channel from the provider's API. Unmounting cancels the
 * request, so only visible channels cause one. The result is undefined while it is pending.
 */
export function useShortEpg(
  access: EpgAccess,
  channel: LiveChannel,
  isNeeded: boolean,
  nowSec: number
): ProgrammeDetails[] | undefined {
  const storage = useStorage();
  const { isConnected } = useNetworkState();
  const { openScope } = useCatalogAccess();
  const pauseKey = queryKeys.getAreaKey(access.playlistId, 'epg', 'pauseEndSec');
  const { data: pauseEndSec = 0 } = useQuery<number>({
    queryKey: pauseKey,
    queryFn: skipToken,
    gcTime: Infinity,
  });
  const mayHaveListings = channel.epgChannelId !== null || channel.versions.count > 1;
  const isEnabled = isNeeded && isConnected && nowSec >= pauseEndSec && mayHaveListings;

  async function fetchProgrammes(signal: AbortSignal): Promise<ProgrammeDetails[]> {
    // A provider has listings only for the versions that it has linked to a guide channel.
    const versions =
      channel.epgChannelId === null ? await listVersions(await openScope(), channel) : [channel];
    const linkedVersion = versions.find(({ epgChannelId }) => epgChannelId !== null);
    if (!linkedVersion) return [];
    const listings = await runRateLimited(async () => {
      const xtreamClient = await openXtreamClient(storage, access.playlistId, signal);
      return xtreamClient.getShortEpg(getStreamId(linkedVersion.id) ?? '', LISTING_COUNT);
    }, signal);
    return removeOverlaps(listings).map((listing) =>
      shiftRange(listing, access.offsetMinutes * 60)
    );
  }

  /** The cancelled queries cache nothing, so they run again when the pause ends. */
  function pauseRequests(client: QueryClient): void {
    client.setQueryData(pauseKey, getNowSec() + PAUSE_DURATION_SEC);
    void client.cancelQueries({ queryKey: access.getUntranslatedKey('short') });
  }

  const { data } = useQuery({
    queryKey: access.getUntranslatedKey('short', channel.id),
    enabled: isEnabled,
    // Unlike `enabled`, this cancels the queued requests when the Player covers the list.
    subscribed: useIsFocused(),
    staleTime: CACHE_DURATION_MS,
    gcTime: CACHE_DURATION_MS,
    refetchInterval: CACHE_DURATION_MS,
    async queryFn({ client, signal }) {
      // A failure is cached like a result, so that scrolling does not repeat a refused request.
      const programmes = await fetchProgrammes(signal).catch((error: unknown) => {
        if (!signal.aborted) logError('fetchShortEpg', error);
        if (isOverloadError(error)) pauseRequests(client);
        return getCachedShortEpg(client, access, channel.id);
      });
      if (programmes.length > 0)
        client.setQueryData(access.getUntranslatedKey('hasShortEpg'), true);
      return programmes;
    },
  });
  return isEnabled ? data : (data ?? []);
}

function isOverloadError(error: unknown): boolean {
  return error instanceof ImportError && OVERLOAD_STATUSES.includes(error.failure.httpStatus ?? 0);
}

/** True once the provider has returned a listing for any channel. */
export function useHasShortEpg(access: EpgAccess): boolean {
  const queryKey = access.getUntranslatedKey('hasShortEpg');
  return useQuery({ queryKey, queryFn: skipToken, gcTime: Infinity }).data === true;
}
