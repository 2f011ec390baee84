import type { ReactElement } from 'react';

import type { PagedItems } from '~/data/useCatalogQuery';
import type { LiveChannel } from '~/db/catalog/items';

import { ChannelCodesProvider } from '../catalog/ChannelBadges';
import { ListStatus } from '../catalog/ListStatus';
import { PagedList, REFRESH_ANCHORING } from '../common/PagedList';
import { RowSkeleton } from '../common/Skeleton';
import { EpgPageProvider } from '../epg/EpgPageProvider';

type Props = {
  pages: PagedItems<LiveChannel>;
  /** Remount the list when its result changes for the same channel. */
  renderChannel: (channel: LiveChannel) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
};

const ESTIMATED_ROW_HEIGHT = 76;

export function ChannelList({ pages, renderChannel, header, emptyState }: Props) {
  return (
    <ListStatus pages={pages} skeleton={<RowSkeleton />} emptyState={emptyState}>
      <ChannelCodesProvider channels={pages.items}>
        <PagedList
          pages={pages}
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
