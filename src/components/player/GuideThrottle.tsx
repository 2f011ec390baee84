import { useEffect } from 'react';

import { useStorage } from '~/data/useStorage';
import { isConnecting } from '~/playback/playbackState';

import { usePlayback } from './usePlayback';

/** Throttles a running guide import while the Player reads an item and opens its stream. */
export function GuideThrottle() {
  const { guideThrottle } = useStorage();
  const isOpening = usePlayback((state) => state.status === 'idle' || isConnecting(state));

  useEffect(() => {
    if (isOpening) return guideThrottle.engage();
  }, [guideThrottle, isOpening]);

  return null;
}
