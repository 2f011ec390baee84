import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

export type PanelName = 'playback' | 'channels' | 'subtitles';

type PlayerLayout = {
  isLandscape: boolean;
  /** A phone as small as 320 by 568 points. */
  isCompact: boolean;
  insets: EdgeInsets;
  /** The height of the video above a panel in portrait. */
  videoHeight: number;
  /** The width of a panel in landscape, with the right inset. */
  getPanelWidth(panelName: PanelName): number;
};

const VIDEO_ASPECT_RATIO = 16 / 9;
const MIN_REGULAR_LENGTH = 660;
const PANEL_WIDTHS: Record<PanelName, number> = { playback: 450, channels: 320, subtitles: 380 };

export const layerStyles = StyleSheet.create({
  /** Passes touches outside its children to the layer below. */
  transparent: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
});

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    isLandscape: width > height,
    isCompact: Math.max(width, height) < MIN_REGULAR_LENGTH,
    insets,
    videoHeight: width / VIDEO_ASPECT_RATIO,
    getPanelWidth: (panelName) => Math.min(width, PANEL_WIDTHS[panelName] + insets.right),
  };
}
