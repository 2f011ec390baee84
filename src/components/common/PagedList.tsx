import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from 'expo-router';
import { use, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';

import type { PagedItems } from '~/data/useCatalogQuery';

import { GutterContext } from './breakpoints';
import { useScrollBottomPadding } from './useScrollBottomPadding';

type Props<Item> = Pick<
  LegendListProps<Item>,
  | 'numColumns'
  | 'extraData'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'onViewableItemsChanged'
  | 'maintainVisibleContentPosition'
  | 'initialScrollIndex'
  | 'onStartReached'
  | 'onStartReachedThreshold'
  | 'refreshControl'
  | 'onScroll'
  | 'scrollEventThrottle'
> & {
  pages: Pick<PagedItems<Item>, 'items' | 'loadNextPage'>;
  renderItem: (props: { item: Item; index: number }) => ReactElement;
  estimatedItemSize: number;
  horizontalPadding?: number;
  /** Defaults to `horizontalPadding`. */
  leftPadding?: number;
  /** Lets the header extend under the status bar. */
  isEdgeToEdge?: boolean;
  ref?: RefObject<LegendListRef | null>;
};

type ListScrollProps = Pick<
  ScrollViewProps,
  | 'contentInsetAdjustmentBehavior'
  | 'keyboardDismissMode'
  | 'keyboardShouldPersistTaps'
  | 'nestedScrollEnabled'
>;

export const LIST_SCROLL_PROPS = Platform.select<ListScrollProps>({
  ios: {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentInsetAdjustmentBehavior: 'automatic',
  },
  // Inside an Android form sheet, the sheet intercepts each drag unless nested scrolling is on.
  android: {
    nestedScrollEnabled: true,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  },
});

/** When a refresh inserts rows above, the visible rows stay unless the offset is below 8. */
export const REFRESH_ANCHORING = { data: true, autoscrollToTopThreshold: 8 };

const getItemKey = ({ id }: { id: string }) => id;

/** A recycling list that loads the next page near its end. Cells must not keep per-item state. */
export function PagedList<Item extends { id: string }>({
  pages,
  horizontalPadding = 0,
  leftPadding = horizontalPadding,
  isEdgeToEdge = false,
  ref,
  onScroll,
  ...listProps
}: Props<Item>) {
  const paddingBottom = useScrollBottomPadding(isEdgeToEdge);
  const gutter = use(GutterContext);
  const defaultRef = useRef<LegendListRef>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);

  // Another column count puts other items at the same scroll offset.
  const firstVisibleIndexRef = useRef(0);
  useEffect(() => {
    const index = firstVisibleIndexRef.current;
    if (index > 0) void listRef.current?.scrollToIndex({ index, animated: false });
  }, [listProps.numColumns, listRef]);

  return (
    <LegendList
      {...listProps}
      ref={listRef}
      data={pages.items}
      keyExtractor={getItemKey}
      recycleItems
      onScroll={(event) => {
        firstVisibleIndexRef.current = listRef.current?.getState().start ?? 0;
        onScroll?.(event);
      }}
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={2}
      {...(isEdgeToEdge ? {} : LIST_SCROLL_PROPS)}
      // The library warns at a height of 0, which a rotation can cause for one frame.
      style={{ flex: 1, minHeight: 1, marginLeft: -gutter, marginRight: -gutter }}
      contentContainerStyle={{
        paddingLeft: gutter + leftPadding,
        paddingRight: gutter + horizontalPadding,
        paddingBottom,
      }}
    />
  );
}
