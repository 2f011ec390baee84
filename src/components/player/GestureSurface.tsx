import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { canSkip, isLive, SKIP_SEC } from '~/playback/playbackState';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

type Props = {
  /** Describes `onTap` to a screen reader. */
  label: string;
  onTap: () => void;
};

const TAP_MAX_DISTANCE = 16;
const DOUBLE_TAP_MAX_DELAY_MS = 250;
const SWIPE_MIN_DISTANCE = 60;
// A swipe from the edge of the screen reveals the system bars.
const SYSTEM_GESTURE_MARGIN = 32;
const SKIP_FEEDBACK_MS = 800;

/** Covers the video: a tap, a double tap to skip, and a swipe to change the channel. */
export function GestureSurface({ label, onTap }: Props) {
  const playback = usePlaybackController();
  const { width } = useWindowDimensions();
  const isChannel = usePlayback(isLive);
  const isSkipEnabled = usePlayback(canSkip);
  const [skippedSec, setSkippedSec] = useState(0);

  useEffect(() => {
    if (skippedSec === 0) return;
    const timeout = setTimeout(() => setSkippedSec(0), SKIP_FEEDBACK_MS);
    return () => clearTimeout(timeout);
  }, [skippedSec]);

  const singleTap = useTapGesture({
    disableReanimated: true,
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: onTap,
  });
  const doubleTap = useTapGesture({
    testID: 'video-double-tap',
    disableReanimated: true,
    enabled: isSkipEnabled,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MAX_DELAY_MS,
    onActivate({ absoluteX }) {
      const direction = absoluteX < width / 2 ? -1 : 1;
      playback.dispatch({ type: 'skip', direction });
      setSkippedSec(
        (totalSec) => (Math.sign(totalSec) === direction ? totalSec : 0) + direction * SKIP_SEC
      );
    },
  });
  const swipe = usePanGesture({
    testID: 'video-swipe',
    disableReanimated: true,
    enabled: isChannel,
    hitSlop: -SYSTEM_GESTURE_MARGIN,
    minDistance: TAP_MAX_DISTANCE,
    onDeactivate({ translationX, translationY, canceled }) {
      const distance =
        Math.abs(translationX) > Math.abs(translationY) ? translationX : translationY;
      if (!canceled && Math.abs(distance) >= SWIPE_MIN_DISTANCE)
        void playback.stepChannel(distance < 0 ? 1 : -1);
    },
  });
  const gesture = useCompetingGestures(swipe, useExclusiveGestures(doubleTap, singleTap));

  return (
    <View className="absolute inset-0">
      <GestureDetector gesture={gesture}>
        <View
          accessible
          aria-label={label}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onTap}
          onAccessibilityTap={onTap}
          collapsable={false}
          className="flex-1 justify-center px-[8%] pb-40">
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
