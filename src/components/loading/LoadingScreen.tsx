import { Redirect } from 'expo-router';
import { useState } from 'react';

import { usePlaylist } from '~/data/query.playlists';
import type { CatalogCounts } from '~/db/catalog/counts';

import { ImportAttempt } from './ImportAttempt';

type Attempt = { index: number; acceptedCounts?: CatalogCounts };

export function LoadingScreen({ playlistId }: { playlistId: string }) {
  const playlist = usePlaylist(playlistId);
  const [attempt, setAttempt] = useState<Attempt>({ index: 0 });

  if (!playlist) return <Redirect href="/" />;
  return (
    <ImportAttempt
      key={attempt.index}
      playlist={playlist}
      acceptedCounts={attempt.acceptedCounts}
      onRetry={(acceptedCounts) => setAttempt({ index: attempt.index + 1, acceptedCounts })}
    />
  );
}
