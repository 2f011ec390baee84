import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { GUIDE_VIDEO_SIZE, useBreakpoint, useIsTablet } from '../common/breakpoints';
import { useIsCompactHeight } from '../common/useTextScaleLayout';

export type PanelName =
  'playback' | 'tracks' | 'quality' | 'channels' | 'subtitles' | 'guideChannel';

/** A rectangle in window coordinates. */
export type Frame = {
  top: number;
  left: number;
  width: number;
  height: number;
  borderRadius?: number;
};

type PlayerViewport = {
  /** The part of Live or the Guide that the Player occupies. Null for the whole window. */
  pane: Frame | null;
  /** The parameter of the `player` route that the full screen button sets. */
  orientation?: string;
};

export const PlayerViewportContext = createContext<PlayerViewport>({ pane: null });

export type PlayerLayout = Pick<PlayerViewport, 'pane'> & {
  width: number;
  height: number;
  insets: EdgeInsets;
  isLandscape: boolean;
  /** A phone as small as 320 by 568 points. */
  isCompact: boolean;
  /** The details scroll with the list, because they would leave it too little height. */
  scrollsDetails: boolean;
  /** The height of the video in portrait. */
  videoHeight: number;
  /** The width of a panel in landscape, with the right inset. */
  getPanelWidth(panelName: PanelName): number;
};

export const MAX_FONT_SCALE = 1.3;

const VIDEO_ASPECT_RATIO = 16 / 9;
const MAX_VIDEO_HEIGHT_RATIO = 0.55;
const MIN_PANE_DETAILS_HEIGHT = 240;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const MIN_REGULAR_LENGTH = 660;
const MIN_HEIGHT_FOR_FIXED_DETAILS = 700;
const PANEL_WIDTHS: Record<PanelName, number> = {
  playback: 320,
  tracks: 450,
  quality: 320,
  channels: 320,
  subtitles: 380,
  guideChannel: 380,
};

export const layerStyles = StyleSheet.create({
  /** Passes touches outside its children to the layer below. */
  transparent: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  hidden: { pointerEvents: 'none', opacity: 0 },
});

/** A tablet's narrow window cannot rotate, and has no room for the landscape controls. */
export function useHasFullScreen(): boolean {
  const isNarrow = useBreakpoint() === 'compact';
  return !useIsTablet() || !isNarrow;
}

/** A phone rotates to `orientation`. A tablet keeps its window, so the layout alone follows it. */
export function useIsLandscape(orientation: string | undefined): boolean {
  const { width, height } = useWindowDimensions();
  const hasFullScreen = useHasFullScreen();
  return useIsTablet() && hasFullScreen && orientation
    ? orientation === 'landscape'
    : width > height;
}

export function usePlayerLayout(): PlayerLayout {
  const { pane, orientation } = use(PlayerViewportContext);
  const window = useWindowDimensions();
  const windowInsets = useSafeAreaInsets();
  const { width, height } = pane ?? window;
  const insets = pane ? NO_INSETS : windowInsets;
  const isLandscape = useIsLandscape(orientation) && !pane;
  const maxVideoHeight = pane
    ? Math.max(height - MIN_PANE_DETAILS_HEIGHT, GUIDE_VIDEO_SIZE.height)
    : height * MAX_VIDEO_HEIGHT_RATIO;
  return {
    pane,
    width,
    height,
    insets,
    isLandscape,
    isCompact: Math.max(width, height) < MIN_REGULAR_LENGTH,
    scrollsDetails: useIsCompactHeight(MIN_HEIGHT_FOR_FIXED_DETAILS) && !isLandscape,
    videoHeight: Math.round(Math.min(width / VIDEO_ASPECT_RATIO, maxVideoHeight)),
    getPanelWidth: (panelName) => Math.min(width, PANEL_WIDTHS[panelName] + insets.right),
  };
}
