import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { openCategoryPicker } from './openCategoryPicker';
import type { CategoryFilter, CategoryOption } from './useCategoryFilter';
import { AppPressable } from '../common/AppPressable';
import { Chip, type ChipProps } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { Icon } from '../common/Icon';

type Props = {
  filter: CategoryFilter;
  /** Adds a Favorites chip after All. Choosing a category deselects it. */
  favorites?: { isSelected: boolean; onChange: (isSelected: boolean) => void };
};

type FilterChip = ChipProps & { id: string };

// A subscription has hundreds of categories. The picker lists those that get no chip.
const MAX_CHIP_COUNT = 30;

export function CategoryChips({ filter, favorites }: Props) {
  const { t } = useTranslator();
  const { kind, visibleCategories, categoryId } = filter;

  async function selectCategory(category: CategoryOption | null): Promise<void> {
    if (await filter.selectCategory(category)) favorites?.onChange(false);
  }

  function openPicker(): void {
    favorites?.onChange(false);
    openCategoryPicker(kind);
  }

  const allChip: FilterChip = {
    id: 'all',
    label: t('catalog.all'),
    isSelected: categoryId === null && !favorites?.isSelected,
    onPress: () => selectCategory(null),
  };
  const favoritesChip: FilterChip | undefined = favorites && {
    id: 'favorites',
    icon: 'heart',
    label: t('common.favorites'),
    isSelected: favorites.isSelected,
    onPress: () => favorites.onChange(true),
  };
  const categoryChips = visibleCategories
    .filter(({ id, pinned }, index) => index < MAX_CHIP_COUNT || pinned || id === categoryId)
    .map((category): FilterChip => ({
      id: category.id,
      icon: category.requiresPin ? 'lock-closed' : undefined,
      label: category.label,
      accessibilityLabel: joinCaption([
        category.label,
        category.requiresPin && t('categories.locked'),
      ]),
      isSelected: category.id === categoryId && !favorites?.isSelected,
      onPress: () => selectCategory(category),
    }));
  const chips = [allChip, favoritesChip, ...categoryChips].filter((chip) => chip !== undefined);

  return (
    <View className="flex-row items-center gap-2 pl-4">
      <AppPressable
        aria-label={t('categories.title')}
        hitSlop={6}
        onPress={openPicker}
        className="h-9 w-11 items-center justify-center rounded-full bg-surface">
        <Icon name="list" color="primary" />
      </AppPressable>
      <View className="flex-1">
        <ChipRow
          options={chips}
          selectedIndex={chips.findIndex(({ isSelected }) => isSelected)}
          getKey={({ id }) => id}
          renderChip={(chip) => <Chip {...chip} />}
          paddingLeft={0}
        />
      </View>
    </View>
  );
}
