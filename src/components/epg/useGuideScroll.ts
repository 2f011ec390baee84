import { router, useLocalSearchParams } from 'expo-router';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {
  Animated,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TimeRange } from '~/iptv/xmltv/programmes';
import { getNowSec } from '~/utils/clock';

import {
  getRenderedRange,
  getScrollOffset,
  getSlotStartSec,
  isTimeVisible,
  type GuideGeometry,
} from './guideLayout';
import { useExtraMargin } from '../common/breakpoints';

/** The horizontal state that the ruler and every row share. */
export type GuideViewport = {
  geometry: GuideGeometry;
  renderedRange: TimeRange;
  scrollX: Animated.Value;
};

type GuideScroll = {
  viewport: GuideViewport;
  slotStartSec: number;
  /** As of the last scroll. */
  isNowVisible: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> & {
    ref: RefObject<ScrollViewInstance | null>;
  };
  scrollToTime: (timeSec: number) => void;
};

/** Returns the width that `Screen` leaves the grid, between the side safe areas. */
export function useGridWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const extraMargin = useExtraMargin();
  return useWindowDimensions().width - Math.max(left, extraMargin) - Math.max(right, extraMargin);
}

/**
 * Starts at the current time, and scrolls to each new `timeSec`. The native driver moves the pinned
 * views in the frame of the scroll, which Reanimated does not while React commits new cells.
 */
export function useGuideScroll(geometry: GuideGeometry): GuideScroll {
  const width = useGridWidth();
  const ref = useRef<ScrollViewInstance>(null);
  const [initialOffset] = useState(() => getScrollOffset(geometry, getNowSec()));
  const pendingOffsetRef = useRef<number | null>(initialOffset);
  const [scrollX] = useState(() => new Animated.Value(initialOffset));
  const [slotStartSec, setSlotStartSec] = useState(getSlotStartSec(geometry, initialOffset));
  const [isNowVisible, setIsNowVisible] = useState(true);

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
          const scrollOffset = nativeEvent.contentOffset.x;
          setSlotStartSec(getSlotStartSec(geometry, scrollOffset));
          setIsNowVisible(
            isTimeVisible(geometry, getNowSec(), { scrollOffset, screenWidth: width })
          );
        },
      }),
    [scrollX, geometry, width]
  );

  const viewport = useMemo(
    () => ({
      geometry,
      scrollX,
      renderedRange: getRenderedRange(geometry.layout, slotStartSec, width),
    }),
    [geometry, scrollX, slotStartSec, width]
  );

  const scrollToOffset = (x: number) => ref.current?.scrollTo({ x, animated: false });
  const scrollToTime = (timeSec: number) => scrollToOffset(getScrollOffset(geometry, timeSec));
  useRequestedTime(scrollToTime);

  // Another layout has another scale, so the same time needs a new offset.
  const requestSlotOffset = useEffectEvent(() => {
    pendingOffsetRef.current ??= getScrollOffset(geometry, slotStartSec);
  });
  useLayoutEffect(() => requestSlotOffset(), [geometry.layout]);

  function onContentSizeChange(): void {
    if (pendingOffsetRef.current !== null) scrollToOffset(pendingOffsetRef.current);
    pendingOffsetRef.current = null;
  }

  return {
    viewport,
    slotStartSec,
    isNowVisible,
    scrollViewProps: { ref, onScroll, onContentSizeChange },
    scrollToTime,
  };
}

/** Clears `timeSec` after each call, so that the day picker can request the same time again. */
function useRequestedTime(onRequest: (timeSec: number) => void): void {
  const timeSec = Number(useLocalSearchParams<{ timeSec?: string }>().timeSec);
  const handleRequest = useEffectEvent(onRequest);
  useEffect(() => {
    if (!timeSec) return;
    handleRequest(timeSec);
    router.setParams({ timeSec: undefined });
  }, [timeSec]);
}
