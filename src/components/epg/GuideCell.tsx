import { useMemo, type ReactNode } from 'react';
import { Animated, View } from 'react-native';

import type { TimeRange } from '~/iptv/xmltv/programmes';

import { getTimeX, type GuideGeometry } from './guideLayout';
import { AppPressable, type AppPressableProps } from '../common/AppPressable';

/** `icon` has no room for a word, and `compact` none for a time range. */
export type CellSize = 'icon' | 'compact' | 'regular';

type Props = Omit<AppPressableProps, 'children'> & {
  range: TimeRange;
  geometry: GuideGeometry;
  scrollX: Animated.Value;
  /** The cell is tinted up to this time. */
  elapsedEndSec?: number;
  /** The content loses this width, so that its text ends with an ellipsis instead of being clipped. */
  coveredWidth: number;
  renderContent: (size: CellSize) => ReactNode;
};

const MIN_ICON_WIDTH = 20;
const MIN_COMPACT_WIDTH = 52;
const MIN_REGULAR_WIDTH = 110;
const CONTENT_STYLES = {
  icon: { alignItems: 'center' },
  compact: { gap: 2, paddingHorizontal: 6 },
  // `maxWidth` bounds the bitmap that iOS allocates for the text of a day-long programme.
  regular: { gap: 2, paddingHorizontal: 10, maxWidth: 400 },
} as const;
const MIN_CONTENT_WIDTH = 48;
const FADE_DISTANCE = 16;

/** A button of the grid that spans `range`. */
export function GuideCell({
  range,
  geometry,
  scrollX,
  elapsedEndSec,
  coveredWidth,
  renderContent,
  className,
  ...pressableProps
}: Props) {
  const { layout, timeline } = geometry;
  const left = getTimeX(geometry, Math.max(range.startSec, timeline.startSec));
  const right = getTimeX(geometry, Math.min(range.endSec, timeline.endSec));
  const width = Math.max(1, right - left - layout.cellGap);
  const size = getCellSize(width - coveredWidth);
  const startOffset = left - layout.channelColumnWidth;
  const stickyStyle = useMemo(
    () => createStickyStyle(scrollX, startOffset, width),
    [scrollX, startOffset, width]
  );

  return (
    <AppPressable
      {...pressableProps}
      style={{ left, width }}
      className={`absolute bottom-0.5 top-0.5 justify-center overflow-hidden rounded-still ${className}`}>
      {elapsedEndSec !== undefined && (
        <View
          className="absolute inset-y-0 left-0 bg-primary opacity-10"
          style={{ width: getTimeX(geometry, elapsedEndSec) - left }}
        />
      )}
      {width >= MIN_ICON_WIDTH && (
        <Animated.View
          style={{ ...CONTENT_STYLES[size], ...stickyStyle, marginRight: coveredWidth }}>
          {renderContent(size)}
        </Animated.View>
      )}
    </AppPressable>
  );
}

function getCellSize(width: number): CellSize {
  if (width < MIN_COMPACT_WIDTH) return 'icon';
  return width < MIN_REGULAR_WIDTH ? 'compact' : 'regular';
}

/** Keeps the content beside the channel column while the cell scrolls under it, then fades it out. */
function createStickyStyle(scrollX: Animated.Value, startOffset: number, width: number) {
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
