import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '~/data/useServices';
import { isPlaying } from '~/playback/playbackState';

import { usePlayback } from './usePlayback';

const HIDE_DELAY_MS = 4000;

type ControlsVisibility = {
  isVisible: boolean;
  toggleVisibility: () => void;
  restartTimeout: () => void;
};

/** Hides the controls after 4 s of playback, except with a screen reader or an open panel. */
export function useControlsVisibility(isPanelOpen: boolean): ControlsVisibility {
  const { player } = useServices();
  const [isRequested, setIsRequested] = useState(true);
  const isAtRest = usePlayback((state) => state.status === 'ended' && state.countdown === null);
  // The countdown's buttons would move when the controls below them hide.
  const isUndisturbed = usePlayback((state) => isPlaying(state) && state.countdown === null);
  const canHide = isRequested && isUndisturbed && !isPanelOpen;

  const hideAfterDelay = useMemo(
    () =>
      debounce(async () => {
        if (!(await player.isScreenReaderEnabled())) setIsRequested(false);
      }, HIDE_DELAY_MS),
    [player]
  );

  useEffect(() => {
    if (canHide) void hideAfterDelay();
    return hideAfterDelay.cancel;
  }, [canHide, hideAfterDelay]);

  return {
    isVisible: isRequested || isAtRest,
    toggleVisibility: () => setIsRequested((wasRequested) => !wasRequested),
    restartTimeout() {
      if (canHide) void hideAfterDelay();
    },
  };
}
