import { useState } from 'react';
import { View } from 'react-native';

import { useFavoritePages } from '~/data/query.favorites';
import { useTranslator } from '~/i18n/useTranslator';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';

import { ChannelOrderEditor } from './ChannelOrderEditor';
import { FavoriteChannels } from './FavoriteChannels';
import { FavoritePosterCard } from './FavoritePosterCard';
import { FavoriteRemoval } from './FavoriteRemoval';
import { FavoritesEmpty } from './FavoritesEmpty';
import { ListChips } from './ListChips';
import { useSelectedNamedList } from './useSelectedNamedList';
import { PosterGrid } from '../catalog/PosterGrid';
import { CompactButton } from '../common/CompactButton';
import { IconButton } from '../common/IconButton';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenHeader } from '../common/ScreenHeader';
import { SegmentPicker } from '../common/SegmentPicker';
import { HistoryButton } from '../history/HistoryButton';
import { openSearch } from '../navigation/openSearch';
import { PlaylistButton } from '../playlists/PlaylistButton';

export function FavoritesScreen() {
  const { t } = useTranslator();
  const [kind, setKind] = useState<ContentKind>('live');
  const [isEditing, setIsEditing] = useState(false);

  function selectKind(newKind: ContentKind): void {
    setKind(newKind);
    setIsEditing(false);
  }

  return (
    <>
      <ScreenHeader title={t('common.favorites')}>
        {isEditing ? (
          <CompactButton
            variant="soft"
            label={t('lists.done')}
            onPress={() => setIsEditing(false)}
          />
        ) : (
          <>
            <IconButton icon="search" label={t('search.title')} onPress={openSearch} />
            <HistoryButton />
            <PlaylistButton />
          </>
        )}
      </ScreenHeader>
      <View className="max-w-[592px] px-4 pb-2">
        <SegmentPicker
          label={t('common.favorites')}
          options={CONTENT_KINDS.map((value) => ({ value, label: t(`common.${value}`) }))}
          value={kind}
          onChange={selectKind}
        />
      </View>
      {kind === 'live' && <ListChips onEdit={isEditing ? undefined : () => setIsEditing(true)} />}
      <OfflineBanner />
      {kind === 'live' ? (
        <SelectedList isEditing={isEditing} />
      ) : (
        <FavoritePosters key={kind} kind={kind} />
      )}
    </>
  );
}

function SelectedList({ isEditing }: { isEditing: boolean }) {
  const { namedList } = useSelectedNamedList();
  const listId = namedList?.id ?? null;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <FavoriteRemoval listId={listId} footerHeight={isEditing ? footerHeight : 0}>
      {isEditing ? (
        <ChannelOrderEditor key={listId} namedList={namedList} onFooterLayout={setFooterHeight} />
      ) : (
        <FavoriteChannels key={listId} namedList={namedList} />
      )}
    </FavoriteRemoval>
  );
}

function FavoritePosters({ kind }: { kind: 'movie' | 'series' }) {
  const pages = useFavoritePages(kind);
  return (
    <FavoriteRemoval listId={null}>
      <PosterGrid
        pages={pages}
        renderCard={(favorite) => <FavoritePosterCard favorite={favorite} />}
        emptyState={<FavoritesEmpty kind={kind} />}
      />
    </FavoriteRemoval>
  );
}
