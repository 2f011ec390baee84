import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { Snapshot } from '~/db/snapshots';
import { resetUserDatabase, restoreSnapshot } from '~/importer/replaceUserDatabase';

import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useServices } from './useServices';

/** Replaces user.db with the snapshot, or for null with an empty file, and launches again. */
export function useReplaceUserDatabase(): UseMutationResult<void, Error, Snapshot | null> {
  const queryClient = useQueryClient();
  const services = useServices();
  return useMutation({
    mutationFn: (snapshot) =>
      snapshot ? restoreSnapshot(services, snapshot) : resetUserDatabase(services),
    onSuccess: () => reloadQueries(queryClient, queryKeys.launch),
  });
}
