import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { LIST_SCROLL_PROPS } from './PagedList';
import { useScrollBottomPadding } from './useScrollBottomPadding';

type Props = {
  /** Aligns `children` to the top instead of the center, which a keyboard covers. */
  isAboveKeyboard?: boolean;
  children: ReactNode;
};

/** Holds a `StatusMessage`, which overflows a small screen with large text. */
export function ScrollingStatus({ isAboveKeyboard = false, children }: Props) {
  const paddingBottom = useScrollBottomPadding();
  return (
    <ScrollView
      {...LIST_SCROLL_PROPS}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: isAboveKeyboard ? 0 : 1, paddingBottom }}>
      {children}
    </ScrollView>
  );
}
