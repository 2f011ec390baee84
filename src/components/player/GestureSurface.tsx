import { useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useExclusiveGestures,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { canSkip, SKIP_SEC } from '~/playback/playbackState';

import { usePlayerLayout } from './layout';
import { useChannelChoices } from './useChannelChoices';
import type { ControlsVisibility } from './useControlsVisibility';
import { usePlayerHost } from './usePlayerHost';
import { dockPlayer, usePlayerSwipe } from './usePlayerSwipe';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const TAP_MAX_DISTANCE = 16;
const DOUBLE_TAP_MAX_DELAY_MS = 250;
const PINCH_MIN_SCALE_CHANGE = 0.1;
const SKIP_FEEDBACK_MS = 800;

/** Covers the video: a tap, a double tap to skip, a pinch for Fill or Fit, and a swipe. */
export function GestureSurface({ controls }: { controls: ControlsVisibility }) {
  const { t } = useTranslator();
  const { panelName, setPanelName } = usePlayerHost();
  const playback = usePlaybackController();
  const { pane, width, isLandscape } = usePlayerLayout();
  const isSkipEnabled = usePlayback(canSkip);
  const [skippedSec, setSkippedSec] = useState(0);

  useEffect(() => {
    if (skippedSec === 0) return;
    const timeout = setTimeout(() => setSkippedSec(0), SKIP_FEEDBACK_MS);
    return () => clearTimeout(timeout);
  }, [skippedSec]);

  const handleTap = panelName ? () => setPanelName(null) : controls.toggleVisibility;
  const toggleLabel = t(controls.isVisible ? 'player.hideControls' : 'player.showControls');
  const singleTap = useTapGesture({
    disableReanimated: true,
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: handleTap,
  });
  const doubleTap = useTapGesture({
    testID: 'video-double-tap',
    disableReanimated: true,
    enabled: isSkipEnabled,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MAX_DELAY_MS,
    onActivate({ absoluteX }) {
      const direction = absoluteX - (pane?.left ?? 0) < width / 2 ? -1 : 1;
      playback.dispatch({ type: 'skip', direction });
      setSkippedSec(
        (totalSec) => (Math.sign(totalSec) === direction ? totalSec : 0) + direction * SKIP_SEC
      );
    },
  });
  const { choosePictureMode } = useChannelChoices();
  const pinch = usePinchGesture({
    testID: 'video-pinch',
    disableReanimated: true,
    onDeactivate({ scale, canceled }) {
      if (!canceled && Math.abs(scale - 1) >= PINCH_MIN_SCALE_CHANGE)
        choosePictureMode(scale > 1 ? 'fill' : 'fit');
    },
  });
  const swipe = usePlayerSwipe();
  const gesture = useCompetingGestures(pinch, swipe, useExclusiveGestures(doubleTap, singleTap));

  return (
    <View className="absolute inset-0">
      <GestureDetector gesture={gesture}>
        <View
          accessible
          aria-label={panelName ? t('common.close') : toggleLabel}
          accessibilityActions={[{ name: 'activate' }, { name: 'dock', label: t('player.dock') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'dock' ? dockPlayer(playback) : handleTap()
          }
          onAccessibilityTap={handleTap}
          collapsable={false}
          className={`flex-1 justify-center px-[8%] ${isLandscape ? 'pb-40' : 'pb-20'}`}>
          {skippedSec !== 0 && <SkipFeedback skippedSec={skippedSec} />}
        </View>
      </GestureDetector>
    </View>
  );
}

function SkipFeedback({ skippedSec }: { skippedSec: number }) {
  const { t } = useTranslator();
  const isForward = skippedSec > 0;
  return (
    <View
      className={`h-11 flex-row items-center gap-2 rounded-full bg-scrim px-4 ${isForward ? 'self-end' : 'self-start'}`}>
      <Icon name={isForward ? 'play-forward' : 'play-back'} />
      <AppText variant="label" selectable={false}>
        {t('player.seconds', { seconds: Math.abs(skippedSec) })}
      </AppText>
    </View>
  );
}
