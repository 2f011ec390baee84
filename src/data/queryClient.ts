import {
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import type { ConnectivityService } from '~/services/connectivity';
import { createErrorLogger, logError } from '~/utils/diagnostics';

/**
 * Queries read SQLite, so they run offline and stay fresh until a write invalidates them. A failed
 * query is stale, and runs again when the connection returns.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => logError(`runQuery:${getQueryName(queryKey)}`, error),
    }),
    mutationCache: new MutationCache({ onError: createErrorLogger('runMutation') }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Returns a literal of `queryKeys`. The other parts of a key can hold a title or a search text. */
function getQueryName([root, , area]: QueryKey): string {
  return String(root === 'playlist' ? area : root);
}

/** By default, React Query listens to browser events, which a phone does not have. */
export function observeConnectivity(connectivity: ConnectivityService): void {
  onlineManager.setEventListener((setOnline) => {
    const updateOnlineState = () => setOnline(connectivity.getState().isConnected);
    updateOnlineState();
    return connectivity.subscribe(updateOnlineState);
  });
}

/** Unlike `invalidateQueries` alone, also restarts a first read that began before the write. */
export async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
