import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView } from 'react-native';

import { GutterContext, ROW_MARGIN } from './breakpoints';
import { useScrollBottomPadding } from './useScrollBottomPadding';

/** The scrolling content of a screen. It keeps the focused field above the keyboard. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const paddingBottom = useScrollBottomPadding();
  const gutter = use(GutterContext);
  return (
    // An edge-to-edge Android window does not resize for the keyboard; iOS adjusts the insets.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      // A drag beside a centered column also scrolls it.
      style={{ flex: 1, marginHorizontal: -gutter }}>
      <ScrollView
        nestedScrollEnabled
        automaticallyAdjustKeyboardInsets
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: 16,
          paddingHorizontal: gutter + ROW_MARGIN,
          paddingTop: 8,
          paddingBottom,
        }}>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
