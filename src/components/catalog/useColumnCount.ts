import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

export function useColumnCount(): number {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE ? 2 : 3;
}
