import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

export function useColumnCount(): number {
  return useHasLargeText() ? 2 : 3;
}
