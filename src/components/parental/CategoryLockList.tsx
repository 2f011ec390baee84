import partition from 'lodash/partition';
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

type ReviewCardProps = { categories: Category[]; title: string; hint: string; children: ReactNode };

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
          {!isSearching && <ReviewCards categories={categories} onLockChange={setLocked} />}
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

/** The tap that opens the other categories must not open one that can hold locked items. */
function ReviewCards({ categories, onLockChange }: BulkLockProps) {
  const { t } = useTranslator();
  const [renamedLocks, others] = partition(categories.filter(isAwaitingReview), 'mayBeRenamedLock');
  return (
    <>
      <ReviewCard
        categories={renamedLocks}
        title={t('parental.renamedLockTitle', { count: renamedLocks.length })}
        hint={t('parental.renamedLockHint')}>
        <PillButton
          icon="lock-closed-outline"
          label={t('parental.keepLocked')}
          onPress={() => onLockChange(renamedLocks, true)}
        />
        <PillButton
          variant="secondary"
          label={t('parental.openAnyway')}
          onPress={() => onLockChange(renamedLocks, false)}
        />
      </ReviewCard>
      <ReviewCard
        categories={others}
        title={t('parental.reviewTitle', { count: others.length })}
        hint={t('parental.reviewHint')}>
        <PillButton
          icon="lock-open-outline"
          label={t('parental.openReviewed', { count: others.length })}
          onPress={() => onLockChange(others, false)}
        />
        <PillButton
          variant="secondary"
          label={t('parental.keepLocked')}
          onPress={() => onLockChange(others, true)}
        />
      </ReviewCard>
    </>
  );
}

function ReviewCard({ categories, title, hint, children }: ReviewCardProps) {
  const { t } = useTranslator();
  if (categories.length === 0) return null;
  const names = categories
    .slice(0, MAX_REVIEW_NAME_COUNT)
    .map(({ name }) => name ?? t('common.uncategorized'))
    .join(', ');
  const otherCount = categories.length - MAX_REVIEW_NAME_COUNT;
  return (
    <View className="gap-3 rounded-card bg-surface p-4">
      <View className="gap-1">
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText variant="secondary">
          {otherCount > 0 ? t('parental.reviewNames', { names, count: otherCount }) : names}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      </View>
      {children}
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
