import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';

type Props<Option> = {
  options: readonly Option[];
  getKey: (option: Option) => string;
  renderChip: (option: Option) => ReactElement;
  /** The chip at this index is scrolled into view. */
  selectedIndex?: number;
};

const SCROLL_RETRY_DELAY_MS = 100;

/** A virtualized horizontal row. Unlike Legend List, FlatList takes its height from the chips. */
export function ChipRow<Option>({
  options,
  getKey,
  renderChip,
  selectedIndex = -1,
}: Props<Option>) {
  const listRef = useRef<FlatList<Option>>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const targetIndex = selectedIndex < options.length ? selectedIndex : -1;

  useEffect(() => {
    if (targetIndex === 0) listRef.current?.scrollToOffset({ offset: 0 });
    if (targetIndex > 0) listRef.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.5 });
    return () => clearTimeout(retryTimerRef.current);
  }, [targetIndex]);

  // FlatList cannot reach a chip that it has not measured. Scrolling toward it measures more.
  function scrollTowardIndex({
    index,
    averageItemLength,
  }: {
    index: number;
    averageItemLength: number;
  }): void {
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    retryTimerRef.current = setTimeout(
      () => listRef.current?.scrollToIndex({ index, viewPosition: 0.5 }),
      SCROLL_RETRY_DELAY_MS
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={options}
      keyExtractor={getKey}
      renderItem={({ item }) => renderChip(item)}
      onScrollToIndexFailed={scrollTowardIndex}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: 16, paddingVertical: 6 }}
    />
  );
}
