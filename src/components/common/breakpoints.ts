import { createContext, use } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** `medium` widens the margins and the grids. `expanded` also puts panes side by side. */
type Breakpoint = 'compact' | 'medium' | 'expanded';

const MEDIUM_MIN_WIDTH = 600;
const EXPANDED_MIN_WIDTH = 840;
// Excludes a phone in landscape.
const EXPANDED_MIN_HEIGHT = 600;

/** The side margin that rows and headers apply themselves, with `px-4`. */
export const ROW_MARGIN = 16;
const WIDE_MARGIN = 24;
export const MAX_COLUMN_WIDTH = 560;
export const LIVE_LIST_WIDTH = 400;
export const GUIDE_HEADER_HEIGHT = 60;
export const GUIDE_VIDEO_SIZE = { width: 284, height: 160 };

const POSTER_GAP = 12;
const MIN_POSTER_WIDTH = 140;
const MIN_POSTER_WIDTH_FOR_LARGE_TEXT = 240;

/** The distance from each side of the window to a screen's centered column. */
export const GutterContext = createContext(0);

export function getBreakpoint({ width, height }: { width: number; height: number }): Breakpoint {
  if (width >= EXPANDED_MIN_WIDTH && height >= EXPANDED_MIN_HEIGHT) return 'expanded';
  return width >= MEDIUM_MIN_WIDTH ? 'medium' : 'compact';
}

/** Follows the window, not the device, so a narrow split view gets the phone's layout. */
export function useBreakpoint(): Breakpoint {
  return getBreakpoint(useWindowDimensions());
}

/** Returns the padding that clears the safe area and widens `ROW_MARGIN` to the breakpoint's margin. */
export function useSidePadding(): { paddingLeft: number; paddingRight: number } {
  const { left, right } = useSafeAreaInsets();
  const extraMargin = useBreakpoint() === 'compact' ? 0 : WIDE_MARGIN - ROW_MARGIN;
  return { paddingLeft: Math.max(left, extraMargin), paddingRight: Math.max(right, extraMargin) };
}

/** Returns the width of the screen's centered column, or of the window without one. */
export function useContentWidth(): number {
  return useWindowDimensions().width - 2 * use(GutterContext);
}

/** Decides on rotation only: the app cannot turn a tablet's window, whatever its size. */
export function useIsTablet(): boolean {
  // Unfolding a foldable changes its screen together with its window.
  useWindowDimensions();
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MEDIUM_MIN_WIDTH;
}

export function getPosterColumnCount(width: number, hasLargeText: boolean): number {
  if (width < MEDIUM_MIN_WIDTH) return hasLargeText ? 2 : 3;
  const posterWidth = hasLargeText ? MIN_POSTER_WIDTH_FOR_LARGE_TEXT : MIN_POSTER_WIDTH;
  return Math.floor((width - 2 * WIDE_MARGIN + POSTER_GAP) / (posterWidth + POSTER_GAP));
}
