import { Redirect } from 'expo-router';
import { useState } from 'react';

import { usePlaylist } from '~/data/query.playlists';

import { ImportAttempt } from './ImportAttempt';

export function LoadingScreen({ playlistId }: { playlistId: string }) {
  const playlist = usePlaylist(playlistId);
  const [attemptIndex, setAttemptIndex] = useState(0);

  if (!playlist) return <Redirect href="/" />;
  return (
    <ImportAttempt
      key={attemptIndex}
      playlist={playlist}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}
