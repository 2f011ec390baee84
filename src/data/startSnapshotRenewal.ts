import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import { createSnapshotRenewer } from '~/db/snapshots';
import type { Storage } from '~/db/storage';
import { categoryRevision$ } from '~/parental/categories';

import { getPlaylistsQuery } from './query.playlists';

/** Copies user.db now, and after each change of a playlist or a lock. Returns a stop function. */
export function startSnapshotRenewal(storage: Storage, queryClient: QueryClient): () => void {
  const queueRenewal = createSnapshotRenewer(storage);
  const playlistsObserver = new QueryObserver(queryClient, {
    ...getPlaylistsQuery(storage),
    notifyOnChangeProps: ['data'],
  });
  const unsubscribers = [
    playlistsObserver.subscribe(queueRenewal),
    categoryRevision$.onChange(queueRenewal),
  ];
  queueRenewal();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
