import { useState } from 'react';
import { FlatList } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { ChannelPanelList } from './ChannelPanelList';
import { ChoiceRow } from './ChoiceRow';
import { PlayerPanel } from './PlayerPanel';
import { RowDivider } from './RowDivider';
import { useCategoryFilter } from '../../categories/useCategoryFilter';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';

/** Shares its category with the Live tab. It offers no category that needs the PIN. */
export function ChannelPanel({ onClose }: { onClose: () => void }) {
  const { t } = useTranslator();
  const { visibleCategories, selectedCategory, categoryId, selectCategory } =
    useCategoryFilter('live');
  const [isPickingCategory, setIsPickingCategory] = useState(false);

  const categoryButton = (
    <AppPressable
      aria-expanded={isPickingCategory}
      accessibilityHint={t('categories.title')}
      onPress={() => setIsPickingCategory(!isPickingCategory)}
      className="min-h-11 shrink flex-row items-center gap-2">
      <AppText variant="section" numberOfLines={1} className="shrink">
        {selectedCategory?.label ?? t('categories.all-live')}
      </AppText>
      <Icon name={isPickingCategory ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
    </AppPressable>
  );

  return (
    <PlayerPanel name="channels" title={categoryButton} onClose={onClose}>
      {isPickingCategory ? (
        <FlatList
          data={[null, ...visibleCategories.filter(({ requiresPin }) => !requiresPin)]}
          keyExtractor={(category) => category?.id ?? 'all'}
          ItemSeparatorComponent={RowDivider}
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
        <ChannelPanelList categoryId={categoryId} />
      )}
    </PlayerPanel>
  );
}
