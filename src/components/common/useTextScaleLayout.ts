import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;
const MIN_REGULAR_HEIGHT = 660;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

export function useColumnCount(): number {
  return useHasLargeText() ? 2 : 3;
}

/** True on a small phone, in landscape, and where large text leaves as little room. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < MIN_REGULAR_HEIGHT;
}
