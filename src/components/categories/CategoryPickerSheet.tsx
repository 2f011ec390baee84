import { selectionAsync } from 'expo-haptics';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useUpdateCategories } from '~/data/actions.categories';
import { useCategories } from '~/data/query.categories';
import type { CategoryChanges } from '~/db/user/knownCategories';
import { useTranslator } from '~/i18n/useTranslator';
import type { ContentKind } from '~/iptv/types';
import { createNameMatcher } from '~/utils/createNameMatcher';
import { logError } from '~/utils/diagnostics';
import { joinCaption } from '~/utils/text';

import { CategoryEditHeader } from './CategoryEditHeader';
import { CategoryEditRow } from './CategoryEditRow';
import { CategoryList } from './CategoryList';
import { CategoryRow } from './CategoryRow';
import { useCategoryFilter, type CategoryOption } from './useCategoryFilter';
import { CatalogError } from '../catalog/CatalogError';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { PickerSheet } from '../common/PickerSheet';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { SearchField } from '../common/SearchField';
import { showToast } from '../common/showToast';
import { RowSkeleton } from '../common/Skeleton';
import { goBack } from '../navigation/goBack';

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
  const { t } = useTranslator();
  const [filterText, setFilterText] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const { mutateAsync: updateCategories } = useUpdateCategories();
  const { categories, visibleCategories, categoryId, totalItemCount, selectCategory } =
    useCategoryFilter(kind);
  const hiddenCount = categories.length - visibleCategories.length;

  const matches = useMemo(() => {
    const matchesName = createNameMatcher(filterText);
    return (isEditing ? categories : visibleCategories).filter(({ label }) => matchesName(label));
  }, [categories, visibleCategories, isEditing, filterText]);

  async function chooseCategory(category: CategoryOption | null): Promise<void> {
    void selectionAsync();
    if (await selectCategory(category)) goBack();
  }

  function saveChanges(changed: CategoryOption[], changes: CategoryChanges): void {
    updateCategories({ categoryIds: changed.map(({ id }) => id), changes }).catch((error) => {
      logError('saveCategoryPreferences', error);
      showToast(t('categories.saveFailed'));
    });
  }

  const choiceHeader = (
    <View className="gap-3 pb-2">
      <View className="overflow-hidden rounded-card bg-surface">
        <CategoryRow
          label={t(`categories.all-${kind}`)}
          itemCount={totalItemCount}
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
        <CategoryList
          categories={matches}
          header={
            <CategoryEditHeader
              matchCount={matches.length}
              onChange={(changes) => saveChanges(matches, changes)}
            />
          }
          renderRow={(category) => (
            <CategoryEditRow
              category={category}
              onChange={(changes) => saveChanges([category], changes)}
            />
          )}
        />
      ) : (
        <CategoryList
          categories={matches}
          header={filterText === '' ? choiceHeader : undefined}
          renderRow={(category) => (
            <CategoryRow
              {...category}
              isSelected={category.id === categoryId}
              onPress={() => void chooseCategory(category)}
            />
          )}
        />
      )}
    </PickerSheet>
  );
}
