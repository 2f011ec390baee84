import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useTitlePages } from '~/data/query.watchStates';
import { useTranslator } from '~/i18n/useTranslator';
import { hidesWatched$, sortOrders$, type SortOrder } from '~/store/store-browsing';
import { joinCaption } from '~/utils/text';

import { CatalogEmpty } from './CatalogEmpty';
import { CatalogFilters, CatalogHeader } from './CatalogHeader';
import { RankingRow } from './RankingRow';
import { SearchEverywhereRow } from './SearchEverywhereRow';
import { useTitleCounts } from './useTitleCounts';
import { CatalogPoster } from '../catalog/CatalogPoster';
import { PosterGrid } from '../catalog/PosterGrid';
import { useCategoryFilter } from '../categories/useCategoryFilter';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { SectionHeading } from '../common/SectionHeading';
import { StatusMessage } from '../common/StatusMessage';
import { useHasLargeText } from '../common/useTextScaleLayout';
import { ContinueWatchingRow } from '../continueWatching/ContinueWatchingRow';

export function PosterGridScreen({ kind }: { kind: 'movie' | 'series' }) {
  const { t, formatNumber } = useTranslator();
  const [search, setSearch] = useState('');
  const sortOrder = useValue(sortOrders$[kind]);
  const filter = useCategoryFilter(kind);
  const { categoryId, selectedCategory } = filter;
  const hidesWatched = useValue(hidesWatched$[kind]) && search === '';
  const pages = useTitlePages({ kind, categoryId, search, sortOrder }, hidesWatched);
  // The counts wait for the first page, which shares their database connection.
  const counts = useTitleCounts(kind, filter, pages.status === 'success');
  const isDefaultView = categoryId === null && sortOrder === 'provider' && !hidesWatched;

  const browsingHeader = (
    <View className="px-4">
      {isDefaultView && (
        <>
          <ContinueWatchingRow kind={kind} />
          <RankingRow kind={kind} sortOrder="added" />
          <RankingRow kind={kind} sortOrder="rating" />
        </>
      )}
      <SectionHeading
        title={selectedCategory?.label ?? t(`catalog.all-${kind}`)}
        detail={counts ? formatNumber(counts.listedCount) : undefined}>
        <SortButton kind={kind} sortOrder={sortOrder} hidesWatched={hidesWatched} />
      </SectionHeading>
    </View>
  );

  return (
    <>
      <CatalogHeader kind={kind} />
      <CatalogFilters filter={filter} onSearch={setSearch} />
      <PosterGrid
        // Each filter starts at the top of its list.
        key={[categoryId, search, sortOrder, hidesWatched].join()}
        pages={pages}
        renderCard={(item) => (
          <CatalogPoster item={item} search={search} showsRating={sortOrder === 'rating'} />
        )}
        header={search === '' ? browsingHeader : <SearchEverywhereRow query={search} />}
        emptyState={
          hidesWatched && counts?.totalCount !== 0 ? (
            <AllWatched kind={kind} />
          ) : (
            <CatalogEmpty kind={kind} search={search} />
          )
        }
      />
    </>
  );
}

type SortButtonProps = { kind: 'movie' | 'series'; sortOrder: SortOrder; hidesWatched: boolean };

/** With large text it has no label, so that the heading beside it is not truncated. */
function SortButton({ kind, sortOrder, hidesWatched }: SortButtonProps) {
  const { t } = useTranslator();
  const hasLargeText = useHasLargeText();
  const orderLabel = t(`catalog.sort-${sortOrder}`);
  const filterLabel = hidesWatched && t('catalog.unwatched');
  const choiceLabel = joinCaption([sortOrder !== 'provider' && orderLabel, filterLabel]);
  const fullLabel = joinCaption([t('catalog.sort'), orderLabel, filterLabel]);
  const hasChoice = choiceLabel !== '';
  const openSheet = () => router.navigate({ pathname: '/sheets/sort-order', params: { kind } });

  if (hasLargeText) {
    return (
      <IconButton
        icon="swap-vertical"
        label={fullLabel}
        color={hasChoice ? 'primary' : undefined}
        background={hasChoice ? 'soft' : 'surface'}
        onPress={openSheet}
      />
    );
  }
  return (
    <View className="max-w-[52%]">
      <Chip
        isSoft
        icon="swap-vertical"
        label={hasChoice ? choiceLabel : t('catalog.sort')}
        accessibilityLabel={fullLabel}
        isSelected={hasChoice}
        onPress={openSheet}
      />
    </View>
  );
}

function AllWatched({ kind }: { kind: 'movie' | 'series' }) {
  const { t } = useTranslator();
  return (
    <ScrollingStatus>
      <StatusMessage
        icon="checkmark-done"
        title={t('catalog.allWatchedTitle')}
        hint={t('catalog.allWatchedHint')}>
        <PillButton
          variant="soft"
          icon="eye-outline"
          label={t('catalog.showWatched')}
          onPress={() => hidesWatched$[kind].set(false)}
        />
      </StatusMessage>
    </ScrollingStatus>
  );
}
