import { useCallback, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

// The offset at which the title reaches the top bar.
const SCROLL_THRESHOLD = 120;

export function useIsScrolled(): { isScrolled: boolean; onScroll: ScrollHandler } {
  const [isScrolled, setIsScrolled] = useState(false);
  const onScroll = useCallback<ScrollHandler>(
    ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLL_THRESHOLD),
    []
  );
  return { isScrolled, onScroll };
}
