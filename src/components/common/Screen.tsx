import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type Props = {
  /** iOS presents a modal below the status bar; Android presents it full screen. */
  isModal?: boolean;
  children?: ReactNode;
};

const MODAL_TOP_PADDING = 12;

/** Keeps its content below the status bar. Scrolling content adds the bottom inset itself. */
export function Screen({ isModal = false, children }: Props) {
  const insets = useSafeAreaInsets();
  const paddingTop = isModal && Platform.OS === 'ios' ? MODAL_TOP_PADDING : insets.top;
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop, paddingLeft: insets.left, paddingRight: insets.right }}>
      {children}
    </View>
  );
}
