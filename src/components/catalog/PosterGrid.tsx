import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PagedItems } from '~/data/useCatalogQuery';

import { ListStatus } from './ListStatus';
import { PagedList, REFRESH_ANCHORING } from '../common/PagedList';
import { GridSkeleton } from '../common/Skeleton';
import { useColumnCount } from '../common/useTextScaleLayout';

type Props<Item> = {
  pages: PagedItems<Item>;
  /** Remount the grid when its result changes for the same item. */
  renderCard: (item: Item) => ReactElement;
  /** Spans the width of the screen. */
  header?: ReactElement;
  emptyState: ReactElement;
};

// With the cells' own padding of 6, this gives a screen margin of 16 and a gap of 12.
const GRID_PADDING = 10;
const ESTIMATED_ROW_HEIGHT = 226;

export function PosterGrid<Item extends { id: string }>({
  pages,
  renderCard,
  header,
  emptyState,
}: Props<Item>) {
  const columnCount = useColumnCount();
  return (
    <ListStatus
      pages={pages}
      skeleton={<GridSkeleton columnCount={columnCount} />}
      emptyState={emptyState}>
      <PagedList
        pages={pages}
        numColumns={columnCount}
        horizontalPadding={GRID_PADDING}
        maintainVisibleContentPosition={REFRESH_ANCHORING}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        renderItem={({ item }) => <View className="px-1.5 pb-4">{renderCard(item)}</View>}
        ListHeaderComponent={
          <View className="min-h-2" style={{ marginHorizontal: -GRID_PADDING }}>
            {header}
          </View>
        }
      />
    </ListStatus>
  );
}
