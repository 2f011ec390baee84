import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';

import type { PlayerEngineProps } from '~/services/player';

export function ExpoVideoEngine({ source, isPaused, onEvent }: PlayerEngineProps) {
  const player = useVideoPlayer(source);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') onEvent({ type: 'started' });
    if (status === 'error') onEvent({ type: 'failed' });
  });

  useEffect(() => {
    if (isPaused) player.pause();
    else player.play();
  }, [player, isPaused]);

  return (
    <VideoView player={player} nativeControls={false} style={{ width: '100%', height: '100%' }} />
  );
}
