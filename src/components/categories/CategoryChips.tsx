import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { openCategoryPicker } from './openCategoryPicker';
import type { CategoryFilter, CategoryOption } from './useCategoryFilter';
import type { OwnListFilter } from './useOwnListFilter';
import { AppPressable } from '../common/AppPressable';
import { Chip, type ChipProps } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { Icon } from '../common/Icon';

type Props = {
  filter: CategoryFilter;
  /** Adds the viewer's own lists before All. Choosing a category deselects them. */
  ownLists?: OwnListFilter;
};

type FilterChip = ChipProps & { id: string };

// A subscription has hundreds of categories. The picker lists those that get no chip.
const MAX_CHIP_COUNT = 30;

export function CategoryChips({ filter, ownLists }: Props) {
  const { t } = useTranslator();
  const { kind, visibleCategories, categoryId } = filter;

  async function selectCategory(category: CategoryOption | null): Promise<void> {
    if (await filter.selectCategory(category)) ownLists?.selectOption(null);
  }

  function openPicker(): void {
    ownLists?.selectOption(null);
    openCategoryPicker(kind);
  }

  const allChip: FilterChip = {
    id: 'all',
    label: t('catalog.all'),
    isSelected: categoryId === null && !ownLists?.selectedOption,
    onPress: () => selectCategory(null),
  };
  const ownListChips = (ownLists?.options ?? []).map(({ id, label, icon }): FilterChip => ({
    id,
    label,
    icon,
    isSelected: id === ownLists?.selectedOption?.id,
    onPress: () => ownLists?.selectOption(id),
  }));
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
      isSelected: category.id === categoryId && !ownLists?.selectedOption,
      onPress: () => selectCategory(category),
    }));
  const chips = [...ownListChips, allChip, ...categoryChips];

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
          // Scrolling to All would move the viewer's own lists out of view.
          selectedIndex={allChip.isSelected ? 0 : chips.findIndex(({ isSelected }) => isSelected)}
          getKey={({ id }) => id}
          renderChip={(chip) => <Chip {...chip} />}
          paddingLeft={0}
        />
      </View>
    </View>
  );
}
