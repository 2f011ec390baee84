import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { useIsCompactHeight } from '../common/useTextScaleLayout';

export type PanelName =
  'playback' | 'tracks' | 'quality' | 'channels' | 'subtitles' | 'guideChannel';

export type PlayerLayout = {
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

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  return {
    width,
    height,
    insets,
    isLandscape,
    isCompact: Math.max(width, height) < MIN_REGULAR_LENGTH,
    scrollsDetails: useIsCompactHeight(MIN_HEIGHT_FOR_FIXED_DETAILS) && !isLandscape,
    videoHeight: Math.round(width / VIDEO_ASPECT_RATIO),
    getPanelWidth: (panelName) => Math.min(width, PANEL_WIDTHS[panelName] + insets.right),
  };
}
