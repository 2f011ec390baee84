import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { PagedItems } from '~/data/useCatalogQuery';
import type { Movie, Series } from '~/db/catalog/items';

import { PosterCard } from './PosterCard';
import { PagedList } from '../common/PagedList';
import { GridSkeleton } from '../common/Skeleton';
import { CatalogError } from '../playlists/CatalogError';

type Props = { pages: PagedItems<Movie | Series>; header?: ReactElement; emptyState: ReactElement };

const LARGE_FONT_SCALE = 1.5;
// With the cells' own padding of 6, this gives a screen margin of 16 and a gap of 12.
const GRID_PADDING = 10;

function renderPoster({ item }: { item: Movie | Series }) {
  return (
    <View className="px-1.5 pb-4">
      <PosterCard item={item} />
    </View>
  );
}

export function PosterGrid({ pages, header, emptyState }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = fontScale >= LARGE_FONT_SCALE ? 2 : 3;

  if (pages.status === 'pending') return <GridSkeleton columnCount={columnCount} />;
  if (pages.status === 'error') return <CatalogError error={pages.error} onRetry={pages.refetch} />;
  if (pages.items.length === 0) return emptyState;
  return (
    <PagedList
      pages={pages}
      numColumns={columnCount}
      horizontalPadding={GRID_PADDING}
      estimatedItemSize={(width / columnCount) * 1.5 + 30 * fontScale}
      renderItem={renderPoster}
      ListHeaderComponent={<View className="px-1.5">{header}</View>}
    />
  );
}
