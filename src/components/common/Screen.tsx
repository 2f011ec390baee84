import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  GutterContext,
  MAX_COLUMN_WIDTH,
  ROW_MARGIN,
  useBreakpoint,
  useSidePadding,
} from './breakpoints';

type Props = {
  /** iOS presents a modal as a sheet below the status bar; Android presents it full screen. */
  isModal?: boolean;
  /** For grids and panes. By default, a wide window centers the content in one column. */
  isFullWidth?: boolean;
  children?: ReactNode;
};

const SHEET_STYLE = { paddingTop: 12, maxWidth: MAX_COLUMN_WIDTH };

/** Keeps its content below the status bar. Scrolling content adds the bottom inset itself. */
export function Screen({ isModal = false, isFullWidth = false, children }: Props) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { paddingLeft, paddingRight } = useSidePadding();
  const isSheet = isModal && Platform.OS === 'ios';
  const hasGutter = useBreakpoint() !== 'compact' && !isFullWidth && !isSheet;
  const gutter = hasGutter ? (width - MAX_COLUMN_WIDTH) / 2 - ROW_MARGIN : 0;
  const padding = {
    paddingTop: insets.top,
    paddingLeft: Math.max(paddingLeft, gutter),
    paddingRight: Math.max(paddingRight, gutter),
  };
  return (
    <View
      className="w-full flex-1 self-center bg-background"
      style={isSheet ? SHEET_STYLE : padding}>
      <GutterContext value={gutter}>{children}</GutterContext>
    </View>
  );
}
