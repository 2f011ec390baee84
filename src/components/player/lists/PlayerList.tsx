import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import type { PagedItems } from '~/data/useCatalogQuery';

import { AppText } from '../../common/AppText';
import { PagedList } from '../../common/PagedList';
import { ReadError } from '../../common/ReadError';
import { ScrollingStatus } from '../../common/ScrollingStatus';
import { RowSkeleton } from '../../common/Skeleton';
import { usePlayerLayout } from '../layout';
import { usePlayerHost } from '../usePlayerHost';

type PlayerListProps<Item> = {
  header?: ReactElement;
  /** Identifies the filter of `pages`. */
  listKey: string;
  pages: PagedItems<Item> & { loadPreviousPage?(): void };
  /** Defaults to the id of the requested item. */
  playingRowId?: string;
  rowHeight: number;
  /** Memoize it: each new function re-renders every row. */
  renderItem: (props: { item: Item; index: number }) => ReactElement;
  emptyText: string;
};

const LEADING_ROW_COUNT = 2;

/** A list of channels or episodes. It keeps the playing one in view, unless `header` scrolls too. */
export function PlayerList<Item extends { id: string }>(props: PlayerListProps<Item>) {
  const { header, listKey, pages, rowHeight, renderItem, emptyText } = props;
  const { scrollsDetails } = usePlayerLayout();
  const status = <EmptyListStatus pages={pages} emptyText={emptyText} />;

  if (header && scrollsDetails)
    return (
      <PagedList
        pages={pages}
        estimatedItemSize={rowHeight}
        renderItem={renderItem}
        extraData={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={status}
      />
    );
  return (
    <>
      {header}
      {pages.items.length > 0 ? (
        <AnchoredList key={listKey} {...props} />
      ) : (
        <ScrollingStatus>{status}</ScrollingStatus>
      )}
    </>
  );
}

function AnchoredList<Item extends { id: string }>({
  pages,
  playingRowId,
  rowHeight,
  renderItem,
}: PlayerListProps<Item>) {
  const { request } = usePlayerHost();
  const itemId = playingRowId ?? request.itemId;
  const listRef = useRef<LegendListRef>(null);
  const playingIndex = pages.items.findIndex(({ id }) => id === itemId);

  const scrollToPlayingRow = useEffectEvent(() => {
    if (playingIndex >= 0) void listRef.current?.scrollIndexIntoView({ index: playingIndex });
  });
  const anchorIdRef = useRef(itemId);
  useEffect(() => {
    if (anchorIdRef.current !== itemId) scrollToPlayingRow();
    anchorIdRef.current = itemId;
  }, [itemId]);

  return (
    <PagedList
      ref={listRef}
      pages={pages}
      estimatedItemSize={rowHeight}
      renderItem={renderItem}
      extraData={renderItem}
      initialScrollIndex={Math.max(0, playingIndex - LEADING_ROW_COUNT)}
      maintainVisibleContentPosition
      onStartReached={pages.loadPreviousPage}
      onStartReachedThreshold={2}
    />
  );
}

function EmptyListStatus({ pages, emptyText }: { pages: PagedItems<unknown>; emptyText: string }) {
  if (pages.status === 'pending') return <RowSkeleton />;
  if (pages.status === 'error') return <ReadError onRetry={pages.refetch} />;
  return (
    <AppText color="textMuted" className="p-4">
      {emptyText}
    </AppText>
  );
}
