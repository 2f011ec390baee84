import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

type Props<Item> = {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderCard: (item: Item) => ReactElement;
};

/** A virtualized horizontal row that spans the screen, and takes its height from the cards. */
export function CardRow<Item>({ items, getKey, renderCard }: Props<Item>) {
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderCard(item)}
      initialNumToRender={6}
      windowSize={3}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ gap: 12, paddingHorizontal: 16 }}
    />
  );
}
