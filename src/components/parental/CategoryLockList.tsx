import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCategories } from '~/data/query.categories';
import { useActivePlaylist, usePlaylists } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';
import type { Category } from '~/parental/categories';
import { hasLockOrReview, isAwaitingReview } from '~/parental/lockPolicy';
import { createNameMatcher } from '~/utils/createNameMatcher';

import { CategoryLockRow } from './CategoryLockRow';
import { useCategoryLocks } from './useCategoryLocks';
import { CatalogError } from '../catalog/CatalogError';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { InlineNote } from '../common/InlineMessage';
import { PagedList } from '../common/PagedList';
import { PillButton } from '../common/PillButton';
import { SearchField } from '../common/SearchField';
import { SectionHeading } from '../common/SectionHeading';
import { SegmentPicker } from '../common/SegmentPicker';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { useIsKeyboardVisible } from '../common/useIsKeyboardVisible';

type BulkLockProps = {
  categories: Category[];
  onLockChange: (categories: Category[], locked: boolean) => void;
};

const ROW_HEIGHT = 64;
const MAX_REVIEW_NAME_COUNT = 5;

/** The active playlist's categories with their locks. `header` scrolls with them. */
export function CategoryLockList({ header }: { header: ReactNode }) {
  const { t } = useTranslator();
  const query = useCategories();
  const { categories, setLocked, setAdult } = useCategoryLocks(query.data);
  const [kind, setKind] = useState<ContentKind>('live');
  const [search, setSearch] = useState('');
  // Without the upper half of the header, the search field and its results clear the keyboard.
  const isSearching = useIsKeyboardVisible() || search !== '';

  const matchesName = createNameMatcher(search);
  const matches = categories.filter(
    (category) => category.kind === kind && matchesName(category.name ?? t('common.uncategorized'))
  );
  const lockedCount = categories.filter(hasLockOrReview).length;
  const newCategories = categories.filter(isAwaitingReview);

  function renderEmptyState() {
    if (query.isPending) return <RowSkeleton />;
    if (query.isError) return <CatalogError error={query.error} onRetry={query.refetch} />;
    return (
      <StatusMessage
        icon="albums-outline"
        title={t('parental.noCategories')}
        hint={t(search.trim() ? 'parental.noMatchHint' : 'parental.noCategoriesHint')}
      />
    );
  }

  return (
    <PagedList
      pages={{ items: matches, loadNextPage: () => undefined }}
      estimatedItemSize={ROW_HEIGHT}
      horizontalPadding={16}
      extraData={matches}
      renderItem={({ item, index }) => (
        <CategoryLockRow
          category={item}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          onLockChange={setLocked}
          onAdultChange={setAdult}
        />
      )}
      ListEmptyComponent={renderEmptyState()}
      ListHeaderComponent={
        <View className="gap-3 pb-3 pt-2">
          {!isSearching && newCategories.length > 0 && (
            <ReviewCard categories={newCategories} onLockChange={setLocked} />
          )}
          {!isSearching && header}
          {!isSearching && <ListHeading lockedCount={lockedCount} />}
          <SegmentPicker
            label={t('parental.lockedCategories')}
            options={CONTENT_KINDS.map((value) => ({ value, label: t(`common.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          <SearchField label={t('categories.find')} value={search} onChangeText={setSearch} />
          {matches.length > 1 && <BulkLockChips categories={matches} onLockChange={setLocked} />}
        </View>
      }
    />
  );
}

function ListHeading({ lockedCount }: { lockedCount: number }) {
  const { t } = useTranslator();
  const hasOtherPlaylists = usePlaylists().length > 1;
  const playlist = useActivePlaylist();
  return (
    <>
      <View>
        <SectionHeading
          title={t('parental.lockedCategories')}
          detail={t('parental.lockedCount', { count: lockedCount })}
        />
        <AppText variant="secondary" color="textMuted">
          {t('parental.categoriesHint')}
        </AppText>
      </View>
      {playlist && hasOtherPlaylists && (
        <InlineNote
          icon="list-outline"
          message={t('parental.playlistScope', { name: playlist.name })}
        />
      )}
    </>
  );
}

function ReviewCard({ categories, onLockChange }: BulkLockProps) {
  const { t } = useTranslator();
  const count = categories.length;
  const names = categories
    .slice(0, MAX_REVIEW_NAME_COUNT)
    .map(({ name }) => name ?? t('common.uncategorized'))
    .join(', ');
  const otherCount = count - MAX_REVIEW_NAME_COUNT;
  return (
    <View className="gap-3 rounded-card bg-surface p-4">
      <View className="gap-1">
        <AppText role="heading" variant="headline">
          {t('parental.reviewTitle', { count })}
        </AppText>
        <AppText variant="secondary">
          {otherCount > 0 ? t('parental.reviewNames', { names, count: otherCount }) : names}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {t('parental.reviewHint')}
        </AppText>
      </View>
      <PillButton
        icon="lock-open-outline"
        label={t('parental.openNew', { count })}
        onPress={() => onLockChange(categories, false)}
      />
      <PillButton
        variant="secondary"
        label={t('parental.keepLocked')}
        onPress={() => onLockChange(categories, true)}
      />
    </View>
  );
}

/** An adult category opens only by its own switch. */
function BulkLockChips({ categories, onLockChange }: BulkLockProps) {
  const { t } = useTranslator();
  const generalCategories = categories.filter(({ isAdult }) => !isAdult);
  const hasAdult = generalCategories.length < categories.length;
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      <Chip
        icon="lock-closed-outline"
        label={t('parental.lockAll', { count: categories.length })}
        isSelected={false}
        onPress={() => onLockChange(categories, true)}
      />
      {generalCategories.length > 0 && (
        <Chip
          icon="lock-open-outline"
          label={t(hasAdult ? 'parental.unlockAllButAdult' : 'parental.unlockAll', {
            count: generalCategories.length,
          })}
          isSelected={false}
          onPress={() => onLockChange(generalCategories, false)}
        />
      )}
    </View>
  );
}
