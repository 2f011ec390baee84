import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewInstance } from 'react-native';

type Props<Option> = {
  options: readonly Option[];
  getKey: (option: Option) => string;
  renderChip: (option: Option) => ReactElement;
  /** The chip at this index is scrolled into view. */
  selectedIndex?: number;
  paddingLeft?: number;
};

// Keeps the end of the previous chip visible, which indicates that the row is scrolled.
const SCROLL_MARGIN = 72;

/** A horizontal row that mounts every chip. */
export function ChipRow<Option>({
  options,
  getKey,
  renderChip,
  selectedIndex = -1,
  paddingLeft = 16,
}: Props<Option>) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const offsetsRef = useRef(new Map<string | undefined, number>());
  const selectedKey = options.map(getKey)[selectedIndex];

  function scrollToChip(key: string | undefined): void {
    const offset = offsetsRef.current.get(key);
    if (offset === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN) });
  }

  function recordOffset(key: string, offset: number): void {
    offsetsRef.current.set(key, offset);
    if (key === selectedKey) scrollToChip(key);
  }

  useEffect(() => scrollToChip(selectedKey), [selectedKey]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      // A tap on iOS's status bar scrolls a list only when no other scroll view accepts it.
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 8, paddingLeft, paddingRight: 16 }}>
      {options.map((option) => (
        // The padding is here because a parent clips its child's hitSlop.
        <View
          key={getKey(option)}
          className="max-w-64 py-1.5"
          onLayout={({ nativeEvent }) => recordOffset(getKey(option), nativeEvent.layout.x)}>
          {renderChip(option)}
        </View>
      ))}
    </ScrollView>
  );
}
