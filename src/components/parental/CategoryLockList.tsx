import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCategories } from '~/data/query.categories';
import { useActivePlaylist, usePlaylists } from '~/data/query.playlists';
import { useTranslator } from '~/i18n/useTranslator';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';
import { createNameMatcher } from '~/utils/createNameMatcher';

import { CategoryLockRow } from './CategoryLockRow';
import { useCategoryLocks } from './useCategoryLocks';
import { CatalogError } from '../catalog/CatalogError';
import { AppText } from '../common/AppText';
import { InlineNote } from '../common/InlineMessage';
import { PagedList } from '../common/PagedList';
import { SearchField } from '../common/SearchField';
import { SectionHeading } from '../common/SectionHeading';
import { SegmentPicker } from '../common/SegmentPicker';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { useIsKeyboardVisible } from '../common/useIsKeyboardVisible';

const ROW_HEIGHT = 64;

/** The active playlist's categories with their locks. `header` scrolls with them. */
export function CategoryLockList({ header }: { header: ReactNode }) {
  const { t } = useTranslator();
  const query = useCategories();
  const { categories, changeLock } = useCategoryLocks(query.data);
  const [kind, setKind] = useState<ContentKind>('live');
  const [search, setSearch] = useState('');
  // Without the upper half of the header, the search field and its results clear the keyboard.
  const isSearching = useIsKeyboardVisible() || search !== '';

  const matchesName = createNameMatcher(search);
  const matches = categories.filter(
    (category) => category.kind === kind && matchesName(category.name ?? t('common.uncategorized'))
  );
  const lockedCount = categories.filter(({ locked }) => locked).length;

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
          onChange={changeLock}
        />
      )}
      ListEmptyComponent={renderEmptyState()}
      ListHeaderComponent={
        <View className="gap-3 pb-3 pt-2">
          {!isSearching && header}
          {!isSearching && <ListHeading lockedCount={lockedCount} />}
          <SegmentPicker
            label={t('parental.lockedCategories')}
            options={CONTENT_KINDS.map((value) => ({ value, label: t(`common.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          <SearchField label={t('categories.find')} value={search} onChangeText={setSearch} />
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
