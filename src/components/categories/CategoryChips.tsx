import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, View, type ScrollViewInstance } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { openCategoryPicker } from './openCategoryPicker';
import type { CategoryFilter, CategoryOption } from './useCategoryFilter';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';

type Props = {
  filter: CategoryFilter;
  /** Adds a Favorites chip after All. Choosing a category deselects it. */
  favorites?: { isSelected: boolean; onChange: (isSelected: boolean) => void };
};

// A subscription has hundreds of categories. The picker lists those that get no chip.
const MAX_CHIP_COUNT = 30;
// Keeps the end of the previous chip in view, which shows that the row scrolls back.
const SCROLL_MARGIN = 72;

export function CategoryChips({ filter, favorites }: Props) {
  const { t } = useTranslator();
  const { kind, visibleCategories, categoryId } = filter;
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const chipOffsetsRef = useRef(new Map<string | null, number>());
  const showsFavorites = favorites?.isSelected ?? false;
  const chipCategories = visibleCategories.filter(
    ({ id, pinned }, index) => index < MAX_CHIP_COUNT || pinned || id === categoryId
  );

  function scrollToChip(chipId: string | null): void {
    const offset = chipOffsetsRef.current.get(chipId) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN) });
  }

  function recordChipOffset(chipId: string, offset: number): void {
    chipOffsetsRef.current.set(chipId, offset);
    if (chipId === categoryId) scrollToChip(chipId);
  }

  useEffect(() => scrollToChip(categoryId), [categoryId]);

  async function selectCategory(category: CategoryOption | null): Promise<void> {
    if (await filter.selectCategory(category)) favorites?.onChange(false);
  }

  function openPicker(): void {
    favorites?.onChange(false);
    openCategoryPicker(kind);
  }

  return (
    <View className="flex-row items-center gap-2 pl-4">
      <Pressable
        role="button"
        aria-label={t('categories.title')}
        hitSlop={6}
        onPress={openPicker}
        className="h-9 w-11 items-center justify-center rounded-full bg-surface active:opacity-70">
        <Icon name="list" color="primary" />
      </Pressable>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 8, paddingRight: 16, paddingVertical: 6 }}>
        <Chip
          label={t('catalog.all')}
          isSelected={categoryId === null && !showsFavorites}
          onPress={() => selectCategory(null)}
        />
        {favorites && (
          <Chip
            icon="heart"
            label={t('common.favorites')}
            isSelected={showsFavorites}
            onPress={() => favorites.onChange(true)}
          />
        )}
        {chipCategories.map((category) => (
          // A parent clips its child's hitSlop, so this one covers the row's padding.
          <View
            key={category.id}
            className="-my-1.5 py-1.5"
            onLayout={({ nativeEvent }) => recordChipOffset(category.id, nativeEvent.layout.x)}>
            <Chip
              icon={category.requiresPin ? 'lock-closed' : undefined}
              label={category.label}
              accessibilityLabel={joinCaption([
                category.label,
                category.requiresPin && t('categories.locked'),
              ])}
              isSelected={category.id === categoryId && !showsFavorites}
              onPress={() => selectCategory(category)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
