import { useWindowDimensions } from 'react-native';

import { getPosterColumnCount, useContentWidth } from './breakpoints';

const LARGE_FONT_SCALE = 1.5;
const DEFAULT_MIN_HEIGHT = 660;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

export function useColumnCount(): number {
  return getPosterColumnCount(useContentWidth(), useHasLargeText());
}

/** True when the window is shorter than `minHeight`, which grows with the system's text size. */
export function useIsCompactHeight(minHeight = DEFAULT_MIN_HEIGHT): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < minHeight * Math.max(fontScale, 1);
}
