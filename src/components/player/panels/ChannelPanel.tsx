import { useState } from 'react';
import { FlatList, Pressable, ScrollView } from 'react-native';

import { useItemPages } from '~/data/query.items';
import { useTranslator } from '~/i18n/useTranslator';

import { ChannelPanelRow, ROW_HEIGHT } from './ChannelPanelRow';
import { ChoiceRow } from './ChoiceRow';
import { PlayerPanel } from './PlayerPanel';
import { useCategoryFilter } from '../../categories/useCategoryFilter';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { PagedList } from '../../common/PagedList';
import { ReadError } from '../../common/ReadError';
import { RowSkeleton } from '../../common/Skeleton';
import { EpgPageProvider } from '../../epg/EpgPageProvider';
import { usePlayer } from '../usePlayback';

const LEADING_ROW_COUNT = 2;

/** Shares its category with the Live tab. It offers no category that needs the PIN. */
export function ChannelPanel({ onClose }: { onClose: () => void }) {
  const { t } = useTranslator();
  const { visibleCategories, selectedCategory, categoryId, selectCategory } =
    useCategoryFilter('live');
  const [isPickingCategory, setIsPickingCategory] = useState(false);

  const categoryButton = (
    <Pressable
      role="button"
      aria-expanded={isPickingCategory}
      accessibilityHint={t('categories.title')}
      onPress={() => setIsPickingCategory(!isPickingCategory)}
      className="min-h-11 shrink flex-row items-center gap-2 active:opacity-70">
      <AppText variant="section" numberOfLines={1} className="shrink">
        {selectedCategory?.label ?? t('categories.all-live')}
      </AppText>
      <Icon name={isPickingCategory ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
    </Pressable>
  );

  return (
    <PlayerPanel name="channels" title={categoryButton} onClose={onClose}>
      {isPickingCategory ? (
        <FlatList
          data={[null, ...visibleCategories.filter(({ requiresPin }) => !requiresPin)]}
          keyExtractor={(category) => category?.id ?? 'all'}
          renderItem={({ item: category }) => (
            <ChoiceRow
              label={category?.label ?? t('categories.all-live')}
              isSelected={category === selectedCategory}
              onPress={() => {
                void selectCategory(category);
                setIsPickingCategory(false);
              }}
            />
          )}
        />
      ) : (
        <ChannelRows categoryId={categoryId} />
      )}
    </PlayerPanel>
  );
}

function ChannelRows({ categoryId }: { categoryId: string | null }) {
  const { t } = useTranslator();
  const { request } = usePlayer();
  // The Live tab's filter, so that the pages which the viewer has scrolled through are loaded.
  const pages = useItemPages({ kind: 'live', categoryId, search: '' });
  if (pages.status === 'pending') return <RowSkeleton />;
  if (pages.status === 'error')
    return (
      <ScrollView>
        <ReadError onRetry={pages.refetch} />
      </ScrollView>
    );
  if (pages.items.length === 0)
    return (
      <AppText color="textMuted" className="p-4">
        {t('categories.allExcludedHint')}
      </AppText>
    );
  const playingIndex = pages.items.findIndex(({ id }) => id === request.itemId);
  return (
    <EpgPageProvider channels={pages.items}>
      <PagedList
        pages={pages}
        estimatedItemSize={ROW_HEIGHT}
        initialScrollIndex={Math.max(0, playingIndex - LEADING_ROW_COUNT)}
        horizontalPadding={8}
        renderItem={({ item }) => <ChannelPanelRow channel={item} />}
      />
    </EpgPageProvider>
  );
}
