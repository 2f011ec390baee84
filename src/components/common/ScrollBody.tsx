import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView } from 'react-native';

import { useScrollBottomPadding } from './useScrollBottomPadding';

/** The scrolling content of a screen. It keeps the focused field above the keyboard. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const paddingBottom = useScrollBottomPadding();
  return (
    // An edge-to-edge Android window does not resize for the keyboard; iOS adjusts the insets.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={{ flex: 1 }}>
      <ScrollView
        nestedScrollEnabled
        automaticallyAdjustKeyboardInsets
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 16, paddingHorizontal: 16, paddingTop: 8, paddingBottom }}>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
