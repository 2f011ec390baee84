import { useMemo, type ReactNode } from 'react';
import { Animated } from 'react-native';

import type { TimeRange } from '~/iptv/xmltv/programmes';

import { CELL_GAP, CHANNEL_COLUMN_WIDTH, getTimeX } from './guideLayout';
import { AppPressable, type AppPressableProps } from '../common/AppPressable';

type Props = Omit<AppPressableProps, 'children'> & {
  range: TimeRange;
  timeline: TimeRange;
  scrollX: Animated.Value;
  isHighlighted: boolean;
  children: ReactNode;
};

// `maxWidth` bounds the bitmap that iOS allocates for the text of a day-long programme.
const CONTENT_STYLE = { gap: 2, paddingHorizontal: 10, maxWidth: 400 };
const MIN_CONTENT_WIDTH = 48;
const FADE_DISTANCE = 16;

/** A button that spans `range`. */
export function GuideCell({
  range,
  timeline,
  scrollX,
  isHighlighted,
  children,
  ...pressableProps
}: Props) {
  const left = getTimeX(timeline, Math.max(range.startSec, timeline.startSec));
  const right = getTimeX(timeline, Math.min(range.endSec, timeline.endSec));
  const width = Math.max(1, right - left - CELL_GAP);
  const stickyStyle = useMemo(
    () => createStickyStyle(scrollX, left, width),
    [scrollX, left, width]
  );

  return (
    <AppPressable
      {...pressableProps}
      style={{ left, width }}
      className={`absolute bottom-0.5 top-0.5 justify-center overflow-hidden rounded-still ${isHighlighted ? 'bg-primarySoft' : 'bg-surface'}`}>
      <Animated.View style={{ ...CONTENT_STYLE, ...stickyStyle }}>{children}</Animated.View>
    </AppPressable>
  );
}

/** Keeps the content beside the channel column while the cell scrolls under it, then fades it out. */
function createStickyStyle(scrollX: Animated.Value, left: number, width: number) {
  const startOffset = left - CHANNEL_COLUMN_WIDTH;
  const fadeOffset = startOffset + Math.max(0, width - MIN_CONTENT_WIDTH);
  const translateX = scrollX.interpolate({
    inputRange: [startOffset, startOffset + width],
    outputRange: [0, width],
    extrapolate: 'clamp',
  });
  const opacity = scrollX.interpolate({
    inputRange: [fadeOffset, fadeOffset + FADE_DISTANCE],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
  return { opacity, transform: [{ translateX }] };
}
