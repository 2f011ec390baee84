import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

type Props<Option> = {
  options: readonly Option[];
  getKey: (option: Option) => string;
  renderChip: (option: Option) => ReactElement;
};

/** A virtualized horizontal row. Unlike Legend List, FlatList takes its height from the chips. */
export function ChipRow<Option>({ options, getKey, renderChip }: Props<Option>) {
  return (
    <FlatList
      horizontal
      data={options}
      keyExtractor={getKey}
      renderItem={({ item }) => renderChip(item)}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: 16, paddingVertical: 6 }}
    />
  );
}
