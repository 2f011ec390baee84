import { useEffect } from 'react';

import { useActivePlaylistId } from '~/data/query.playlists';
import { useRuntime } from '~/data/useRuntime';

/** Keeps jobs off the provider's connection while the Player is mounted. */
export function GuideThrottle() {
  const { jobs } = useRuntime();
  const playlistId = useActivePlaylistId();
  useEffect(() => jobs.reserveConnection(playlistId).release, [jobs, playlistId]);
  return null;
}
