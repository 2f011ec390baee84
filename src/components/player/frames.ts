import type { PanelName, PlayerLayout } from './layout';

/** A rectangle in window coordinates. */
export type Frame = {
  top: number;
  left: number;
  width: number;
  height: number;
  borderRadius?: number;
};

const MINI_HEIGHT = 64;
const MINI_MAX_WIDTH = 560;
const MINI_SIDE_MARGIN = 16;
const MINI_PADDING = 8;
const MINI_VIDEO_HEIGHT = MINI_HEIGHT - 2 * MINI_PADDING;

export const MINI_VIDEO_WIDTH = 85;
export const MINI_PLAYER_INSET = MINI_HEIGHT + MINI_PADDING;

export function getPlayerVideoFrame(layout: PlayerLayout, panelName: PanelName | null): Frame {
  const { width, height, insets, isLandscape, videoHeight } = layout;
  if (!isLandscape) return { top: insets.top, left: 0, width, height: videoHeight };
  // The viewer needs the whole subtitle line while shifting its time.
  const panelWidth = panelName === 'subtitles' ? layout.getPanelWidth(panelName) : 0;
  return { top: 0, left: 0, width: width - panelWidth, height };
}

/** `tabBarTop` is null on a screen without the tab bar. */
export function getMiniPlayerFrame(layout: PlayerLayout, tabBarTop: number | null): Frame {
  const bottom = tabBarTop ?? layout.height - layout.insets.bottom;
  const width = Math.min(layout.width - 2 * MINI_SIDE_MARGIN, MINI_MAX_WIDTH);
  const left = (layout.width - width) / 2;
  return { top: bottom - MINI_PLAYER_INSET, left, width, height: MINI_HEIGHT };
}

export function getMiniVideoFrame({ top, left }: Frame): Frame {
  return {
    top: top + MINI_PADDING,
    left: left + MINI_PADDING,
    width: MINI_VIDEO_WIDTH,
    height: MINI_VIDEO_HEIGHT,
    borderRadius: 8,
  };
}
