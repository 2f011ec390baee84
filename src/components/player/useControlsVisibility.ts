import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '~/data/useServices';
import type { PlaybackRequest } from '~/playback/playbackItem';
import { isPlaying } from '~/playback/playbackState';

import { usePlayback, usePlayer } from './usePlayback';

const HIDE_DELAY_MS = 4000;

type ControlsVisibility = {
  isVisible: boolean;
  toggleVisibility: () => void;
  restartTimeout: () => void;
};

/** Hides the controls after 4 s of playback, except with a screen reader or an open panel. */
export function useControlsVisibility(isPanelOpen: boolean): ControlsVisibility {
  const { player } = useServices();
  const { request } = usePlayer();
  // Hiding applies to one request, so a swipe or the next episode displays the new title.
  const [hiddenRequest, setHiddenRequest] = useState<PlaybackRequest | null>(null);
  const isHidden = hiddenRequest === request;
  const hasFinished = usePlayback((state) => state.status === 'ended' && state.countdown === null);
  // The countdown's buttons would move when the controls below them hide.
  const isPlayingWithoutCountdown = usePlayback(
    (state) => isPlaying(state) && state.countdown === null
  );
  const canHide = !isHidden && isPlayingWithoutCountdown && !isPanelOpen;

  const hideAfterDelay = useMemo(
    () =>
      debounce(async () => {
        if (!(await player.isScreenReaderEnabled())) setHiddenRequest(request);
      }, HIDE_DELAY_MS),
    [player, request]
  );

  useEffect(() => {
    if (canHide) void hideAfterDelay();
    return hideAfterDelay.cancel;
  }, [canHide, hideAfterDelay]);

  return {
    isVisible: !isHidden || hasFinished,
    toggleVisibility: () => setHiddenRequest(isHidden ? null : request),
    restartTimeout() {
      if (canHide) void hideAfterDelay();
    },
  };
}
