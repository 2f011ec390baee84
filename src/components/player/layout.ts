import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

export type PanelName = 'playback' | 'channels' | 'subtitles';

type PlayerLayout = {
  isLandscape: boolean;
  /** A phone as small as 320 by 568 points. */
  isCompact: boolean;
  /** The next episode's card fits above the seek bar's end without covering a centered button. */
  fitsCountdownCard: boolean;
  /** Every pill of the action row fits with its label: in one line in landscape, two in portrait. */
  fitsPillLabels: boolean;
  insets: EdgeInsets;
  /** The height of the video above a panel in portrait. */
  videoHeight: number;
  /** The width of a panel in landscape, with the right inset. */
  getPanelWidth(panelName: PanelName): number;
};

export const MAX_FONT_SCALE = 1.3;

const VIDEO_ASPECT_RATIO = 16 / 9;
const MIN_REGULAR_LENGTH = 660;
// From the center to the safe area's bottom in portrait, and to its right edge in landscape.
const MIN_LENGTH_FOR_CARD = 375;
const MIN_WIDTHS_FOR_LABELS = { portrait: 295, landscape: 610 };
const PANEL_WIDTHS: Record<PanelName, number> = { playback: 450, channels: 320, subtitles: 380 };

export const layerStyles = StyleSheet.create({
  /** Passes touches outside its children to the layer below. */
  transparent: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  hidden: { pointerEvents: 'none', opacity: 0 },
});

export function usePlayerLayout(): PlayerLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const lengthFromCenter = isLandscape ? width / 2 - insets.right : height / 2 - insets.bottom;
  const unscaledWidth = (width - insets.left - insets.right) / Math.min(fontScale, MAX_FONT_SCALE);
  return {
    isLandscape,
    isCompact: Math.max(width, height) < MIN_REGULAR_LENGTH,
    fitsCountdownCard: lengthFromCenter >= MIN_LENGTH_FOR_CARD,
    fitsPillLabels: unscaledWidth >= MIN_WIDTHS_FOR_LABELS[isLandscape ? 'landscape' : 'portrait'],
    insets,
    videoHeight: width / VIDEO_ASPECT_RATIO,
    getPanelWidth: (panelName) => Math.min(width, PANEL_WIDTHS[panelName] + insets.right),
  };
}
