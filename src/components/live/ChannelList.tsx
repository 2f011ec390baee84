import type { ReactElement } from 'react';

import type { PagedItems } from '~/data/useCatalogQuery';
import type { LiveChannel } from '~/db/catalog/items';

import { CHANNEL_ROW_HEIGHT, ChannelRow } from './ChannelRow';
import { PagedList } from '../common/PagedList';
import { RowSkeleton } from '../common/Skeleton';
import { CatalogError } from '../playlists/CatalogError';

type Props = { pages: PagedItems<LiveChannel>; emptyState: ReactElement };

function renderChannel({ item }: { item: LiveChannel }) {
  return <ChannelRow channel={item} />;
}

export function ChannelList({ pages, emptyState }: Props) {
  if (pages.status === 'pending') return <RowSkeleton />;
  if (pages.status === 'error') return <CatalogError error={pages.error} onRetry={pages.refetch} />;
  if (pages.items.length === 0) return emptyState;
  return (
    <PagedList pages={pages} estimatedItemSize={CHANNEL_ROW_HEIGHT} renderItem={renderChannel} />
  );
}
