import { Fragment, useState } from 'react';
import { FlatList } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { ChoiceRow } from './ChoiceRow';
import { PlayerPanel } from './PlayerPanel';
import { RowDivider } from './RowDivider';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { SelectedChannelList, useChannelSelection } from '../lists/ChannelBrowser';

/** The channel list in landscape, where no sheet opens. It offers no category that needs the PIN. */
export function ChannelPanel() {
  const { t } = useTranslator();
  const selection = useChannelSelection();
  const {
    filter: { visibleCategories, selectedCategory, selectCategory },
    ownLists: { options, selectedOption, selectOption },
  } = selection;
  const [isPickingCategory, setIsPickingCategory] = useState(false);

  function showList(ownListId: string | null): void {
    selectOption(ownListId);
    setIsPickingCategory(false);
  }

  const categoryButton = (
    <AppPressable
      aria-expanded={isPickingCategory}
      accessibilityHint={t('categories.title')}
      onPress={() => setIsPickingCategory(!isPickingCategory)}
      className="min-h-11 shrink flex-row items-center gap-2">
      <AppText variant="section" numberOfLines={1} className="shrink">
        {(selectedOption ?? selectedCategory)?.label ?? t('categories.all-live')}
      </AppText>
      <Icon name={isPickingCategory ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
    </AppPressable>
  );

  return (
    <PlayerPanel name="channels" title={categoryButton}>
      {isPickingCategory ? (
        <FlatList
          data={[null, ...visibleCategories.filter(({ requiresPin }) => !requiresPin)]}
          keyExtractor={(category) => category?.id ?? 'all'}
          ItemSeparatorComponent={RowDivider}
          ListHeaderComponent={
            <>
              {options.map(({ id, label }) => (
                <Fragment key={id}>
                  <ChoiceRow
                    label={label}
                    isSelected={id === selectedOption?.id}
                    onPress={() => showList(id)}
                  />
                  <RowDivider />
                </Fragment>
              ))}
            </>
          }
          renderItem={({ item: category }) => (
            <ChoiceRow
              label={category?.label ?? t('categories.all-live')}
              isSelected={category === selectedCategory && !selectedOption}
              onPress={() => {
                void selectCategory(category);
                showList(null);
              }}
            />
          )}
        />
      ) : (
        <SelectedChannelList selection={selection} />
      )}
    </PlayerPanel>
  );
}
