import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { PagedItems } from '~/data/useCatalogQuery';
import type { LiveChannel } from '~/db/catalog/items';

import { ChannelCodesProvider } from '../catalog/ChannelBadges';
import { ListStatus } from '../catalog/ListStatus';
import { useContentWidth } from '../common/breakpoints';
import { PagedList, REFRESH_ANCHORING } from '../common/PagedList';
import { RowSkeleton } from '../common/Skeleton';
import { EpgPageProvider } from '../epg/EpgPageProvider';

type Props = {
  pages: PagedItems<LiveChannel>;
  /** Remount the list when its result changes for the same channel. */
  renderChannel: (channel: LiveChannel) => ReactElement;
  header?: ReactElement;
  /** By default, a wide screen has two columns. */
  isSingleColumn?: boolean;
  emptyState: ReactElement;
};

const ESTIMATED_ROW_HEIGHT = 76;
// In points at 100% text size.
const MIN_WIDTH_FOR_TWO_COLUMNS = 720;

export function ChannelList({
  pages,
  renderChannel,
  header,
  isSingleColumn = false,
  emptyState,
}: Props) {
  const { fontScale } = useWindowDimensions();
  const fitsTwoColumns = useContentWidth() / fontScale >= MIN_WIDTH_FOR_TWO_COLUMNS;
  return (
    <ListStatus pages={pages} skeleton={<RowSkeleton />} emptyState={emptyState}>
      <ChannelCodesProvider channels={pages.items}>
        <PagedList
          pages={pages}
          numColumns={fitsTwoColumns && !isSingleColumn ? 2 : 1}
          maintainVisibleContentPosition={REFRESH_ANCHORING}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          renderItem={({ item, index }) => (
            <EpgPageProvider channels={pages.items} rowIndex={index}>
              {renderChannel(item)}
            </EpgPageProvider>
          )}
          ListHeaderComponent={header}
        />
      </ChannelCodesProvider>
    </ListStatus>
  );
}
