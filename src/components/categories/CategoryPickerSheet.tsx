import { selectionAsync } from 'expo-haptics';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useCategories } from '~/data/query.categories';
import { useAllCount, usePartlyLockedCounts } from '~/data/query.items';
import { getRegionName } from '~/i18n/regionNames';
import { useTranslator } from '~/i18n/useTranslator';
import type { ContentKind } from '~/iptv/types';
import { createNameMatcher } from '~/utils/createNameMatcher';
import { joinCaption } from '~/utils/text';

import { CategoryEditList } from './CategoryEditList';
import { CategoryList } from './CategoryList';
import { useCategoryFilter, type CategoryOption } from './useCategoryFilter';
import { CatalogError } from '../catalog/CatalogError';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { PickerSheet } from '../common/PickerSheet';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { SearchField } from '../common/SearchField';
import { RowSkeleton } from '../common/Skeleton';
import { goBack } from '../navigation/goBack';

type RowProps = {
  label: string;
  /** Undefined until it has been counted. */
  rowCount: number | undefined;
  pinned?: boolean;
  requiresPin?: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function CategoryPickerSheet({ kind }: { kind: ContentKind }) {
  const { t } = useTranslator();
  const { status, error, refetch } = useCategories();
  if (status === 'success') return <CategoryPicker kind={kind} />;
  return (
    <PickerSheet title={t('categories.title')}>
      {status === 'pending' ? (
        <RowSkeleton />
      ) : (
        <ScrollingStatus>
          <CatalogError error={error} onRetry={refetch} />
        </ScrollingStatus>
      )}
    </PickerSheet>
  );
}

function CategoryPicker({ kind }: { kind: ContentKind }) {
  const { t, language } = useTranslator();
  const [filterText, setFilterText] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const { categories, visibleCategories, categoryId, selectCategory } = useCategoryFilter(kind);
  const allCount = useAllCount(kind);
  const reducedCounts = usePartlyLockedCounts(kind);
  const hiddenCount = categories.length - visibleCategories.length;

  const matches = useMemo(() => {
    const matchesName = createNameMatcher(filterText);
    return (isEditing ? categories : visibleCategories).filter(({ label, name, code }) =>
      [label, name, code && getRegionName(code, language)].some((text) => text && matchesName(text))
    );
  }, [categories, visibleCategories, isEditing, filterText, language]);

  async function chooseCategory(category: CategoryOption | null): Promise<void> {
    void selectionAsync();
    if (await selectCategory(category)) goBack();
  }

  const choiceHeader = (
    <View className="gap-3 pb-2">
      <View className="overflow-hidden rounded-card bg-surface">
        <CategoryRow
          label={t(`categories.all-${kind}`)}
          rowCount={allCount}
          isSelected={categoryId === null}
          onPress={() => void chooseCategory(null)}
        />
      </View>
      <AppText role="heading" variant="label" color="textMuted" className="px-4">
        {t('categories.fromProvider')}
      </AppText>
    </View>
  );

  return (
    <PickerSheet
      title={t('categories.title')}
      subtitle={joinCaption([
        t('categories.subtitle', { count: categories.length, tab: t(`common.${kind}`) }),
        hiddenCount > 0 && t('categories.hiddenCount', { count: hiddenCount }),
      ])}>
      <View className="flex-row items-center gap-2 px-4 pb-3 pt-1">
        <View className="flex-1">
          <SearchField
            label={t('categories.find')}
            value={filterText}
            onChangeText={setFilterText}
          />
        </View>
        <Chip
          label={t(isEditing ? 'categories.done' : 'categories.edit')}
          isSelected={isEditing}
          onPress={() => setIsEditing(!isEditing)}
        />
      </View>
      {isEditing ? (
        <CategoryEditList kind={kind} categories={matches} />
      ) : (
        <CategoryList
          categories={matches}
          header={filterText === '' ? choiceHeader : undefined}
          renderRow={(category) => (
            <CategoryRow
              {...category}
              rowCount={reducedCounts?.[category.id] ?? category.rowCount}
              isSelected={category.id === categoryId}
              onPress={() => void chooseCategory(category)}
            />
          )}
        />
      )}
    </PickerSheet>
  );
}

function CategoryRow({ label, rowCount, pinned, requiresPin, isSelected, onPress }: RowProps) {
  const { t, formatNumber } = useTranslator();
  const countText = rowCount !== undefined && formatNumber(rowCount);
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinCaption([
        label,
        pinned && t('categories.pinned'),
        requiresPin && t('categories.locked'),
        countText,
      ])}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center gap-3 px-4 py-2 ${isSelected ? 'bg-primarySoft' : 'bg-surface'}`}>
      <View className="flex-1 flex-row items-center gap-2">
        {pinned && <Icon name="bookmark" size={14} color="primary" />}
        <AppText
          variant={isSelected ? 'rowTitle' : 'body'}
          color={isSelected ? 'primary' : 'text'}
          className="shrink">
          {label}
        </AppText>
        {requiresPin && (
          <View className="flex-row items-center gap-1 rounded-full bg-surfaceRaised px-2 py-1">
            <Icon name="lock-closed" size={12} color="textMuted" />
            <AppText variant="badge" color="textMuted" maxFontSizeMultiplier={1.3}>
              {t('categories.locked')}
            </AppText>
          </View>
        )}
      </View>
      {isSelected && <Icon name="checkmark" color="primary" />}
      <AppText variant="secondary" color="textMuted">
        {countText}
      </AppText>
    </AppPressable>
  );
}
