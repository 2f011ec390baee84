import type { Frame, PanelName, PlayerLayout } from './layout';
import {
  GUIDE_HEADER_HEIGHT,
  GUIDE_VIDEO_SIZE,
  LIVE_LIST_WIDTH,
  ROW_MARGIN,
} from '../common/breakpoints';

/** The window coordinates of the edges of a screen's content. */
type Bounds = { top: number; bottom: number; left: number; right: number };

const PANE_RADIUS = 18;
const MINI_HEIGHT = 64;
const MINI_MAX_WIDTH = 560;
const MINI_SIDE_MARGIN = 16;
const MINI_PADDING = 8;
const MINI_VIDEO_HEIGHT = MINI_HEIGHT - 2 * MINI_PADDING;

export const MINI_VIDEO_WIDTH = 85;
export const MINI_PLAYER_INSET = MINI_HEIGHT + MINI_PADDING;

export function getPlayerVideoFrame(
  layout: PlayerLayout,
  panelName: PanelName | null,
  hasSubtitles: boolean
): Frame {
  const { pane, width, height, insets, isLandscape, videoHeight } = layout;
  if (pane) return { ...pane, height: videoHeight };
  if (!isLandscape) return { top: insets.top, left: 0, width, height: videoHeight };
  // The engine draws the subtitle line inside the video, where a panel would cover it.
  const isBesidePanel = panelName !== null && (hasSubtitles || panelName === 'subtitles');
  const panelWidth = isBesidePanel ? layout.getPanelWidth(panelName) : 0;
  return { top: 0, left: 0, width: width - panelWidth, height };
}

/** The bounds are those of the area between Live's header and the tab bar. */
export function getLivePaneFrame({ top, bottom, left, right }: Bounds): Frame {
  return {
    top,
    left: left + LIVE_LIST_WIDTH,
    width: right - left - LIVE_LIST_WIDTH - ROW_MARGIN,
    height: bottom - top - ROW_MARGIN,
    borderRadius: PANE_RADIUS,
  };
}

export function getGuidePaneFrame({ top, right }: Pick<Bounds, 'top' | 'right'>): Frame {
  return {
    ...GUIDE_VIDEO_SIZE,
    top: top + GUIDE_HEADER_HEIGHT,
    left: right - ROW_MARGIN - GUIDE_VIDEO_SIZE.width,
    borderRadius: PANE_RADIUS,
  };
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
