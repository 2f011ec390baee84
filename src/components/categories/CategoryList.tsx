import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import type { CategoryOption } from './useCategoryFilter';
import { AppText } from '../common/AppText';
import { LIST_SCROLL_PROPS } from '../common/PagedList';
import { useScrollBottomPadding } from '../common/useScrollBottomPadding';

type Props = {
  categories: CategoryOption[];
  header: ReactElement | undefined;
  renderRow: (category: CategoryOption) => ReactElement;
};

const ESTIMATED_ROW_HEIGHT = 53;

/** A virtualized card of rows with dividers between them. */
export function CategoryList({ categories, header, renderRow }: Props) {
  const { t } = useTranslator();
  const paddingBottom = useScrollBottomPadding();
  return (
    <LegendList
      data={categories}
      extraData={renderRow}
      keyExtractor={({ id }) => id}
      recycleItems
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      renderItem={({ item, index }) => (
        <View
          className={`overflow-hidden bg-surface ${index === 0 ? 'rounded-t-card' : ''} ${index === categories.length - 1 ? 'rounded-b-card' : ''}`}>
          {index > 0 && <View className="ml-4 h-px bg-border" />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View className="p-4">
          <AppText color="textMuted" className="text-center">
            {t('categories.noMatch')}
          </AppText>
        </View>
      }
      {...LIST_SCROLL_PROPS}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingLeft: 16, paddingRight: 16, paddingBottom }}
    />
  );
}
