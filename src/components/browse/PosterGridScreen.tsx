import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useAllCount, useItemPages, usePartlyLockedCounts } from '~/data/query.items';
import { useTranslator } from '~/i18n/useTranslator';
import { sortOrders$, type SortOrder } from '~/store/store-browsing';
import { joinCaption } from '~/utils/text';

import { CatalogEmpty } from './CatalogEmpty';
import { CatalogHeader } from './CatalogHeader';
import { SearchEverywhereRow } from './SearchEverywhereRow';
import { CatalogPoster } from '../catalog/CatalogPoster';
import { PosterGrid } from '../catalog/PosterGrid';
import { useCategoryFilter } from '../categories/useCategoryFilter';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { SectionHeading } from '../common/SectionHeading';
import { useHasLargeText } from '../common/useTextScaleLayout';
import { ContinueWatchingRow } from '../continueWatching/ContinueWatchingRow';

export function PosterGridScreen({ kind }: { kind: 'movie' | 'series' }) {
  const { t, formatNumber } = useTranslator();
  const [search, setSearch] = useState('');
  const sortOrder = useValue(sortOrders$[kind]);
  const filter = useCategoryFilter(kind);
  const { categoryId, selectedCategory } = filter;
  const pages = useItemPages({ kind, categoryId, search, sortOrder });
  // The count waits for the first page, which shares its database connection.
  const allCount = useAllCount(kind, categoryId === null && pages.status === 'success');
  const reducedCounts = usePartlyLockedCounts(
    kind,
    categoryId !== null && pages.status === 'success'
  );
  const rowCount = selectedCategory
    ? (reducedCounts?.[selectedCategory.id] ?? selectedCategory.rowCount)
    : allCount;

  const browsingHeader = (
    <View className="px-4">
      {categoryId === null && <ContinueWatchingRow kind={kind} />}
      <SectionHeading
        title={selectedCategory?.label ?? t(`catalog.all-${kind}`)}
        detail={rowCount === undefined ? undefined : formatNumber(rowCount)}>
        <SortButton kind={kind} sortOrder={sortOrder} />
      </SectionHeading>
    </View>
  );

  return (
    <>
      <CatalogHeader filter={filter} onSearch={setSearch} />
      <PosterGrid
        // Each filter starts at the top of its list.
        key={[categoryId, search, sortOrder].join()}
        pages={pages}
        renderCard={(item) => <CatalogPoster item={item} search={search} />}
        header={search === '' ? browsingHeader : <SearchEverywhereRow query={search} />}
        emptyState={<CatalogEmpty kind={kind} search={search} />}
      />
    </>
  );
}

type SortButtonProps = { kind: 'movie' | 'series'; sortOrder: SortOrder };

/** With large text it has no label, so that the heading beside it is not truncated. */
function SortButton({ kind, sortOrder }: SortButtonProps) {
  const { t } = useTranslator();
  const hasLargeText = useHasLargeText();
  const orderLabel = t(`catalog.sort-${sortOrder}`);
  const fullLabel = joinCaption([t('catalog.sort'), orderLabel]);
  const openSheet = () => router.navigate({ pathname: '/sheets/sort-order', params: { kind } });

  if (hasLargeText)
    return <IconButton icon="swap-vertical" label={fullLabel} onPress={openSheet} />;
  return (
    <Chip
      icon="swap-vertical"
      label={sortOrder === 'provider' ? t('catalog.sort') : orderLabel}
      accessibilityLabel={fullLabel}
      isSelected={false}
      onPress={openSheet}
    />
  );
}
