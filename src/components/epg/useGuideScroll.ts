import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from 'react';
import {
  Animated,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';

import { getNowSec, type TimeRange } from '~/iptv/xmltv/programmes';

import {
  getRenderedRange,
  getScrollOffset,
  getSlotStartSec,
  isTimeVisible,
  type GuideGeometry,
} from './guideLayout';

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

/**
 * Starts at the current time, and scrolls to each new `timeSec`. The native driver moves the pinned
 * views in the frame of the scroll, which Reanimated does not while React commits new cells.
 */
export function useGuideScroll(geometry: GuideGeometry): GuideScroll {
  const { width } = useWindowDimensions();
  const ref = useRef<ScrollViewInstance>(null);
  const hasContentSize = useRef(false);
  const [initialOffset] = useState(() => getScrollOffset(geometry, getNowSec()));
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

  function onContentSizeChange(): void {
    if (!hasContentSize.current) scrollToOffset(initialOffset);
    hasContentSize.current = true;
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
