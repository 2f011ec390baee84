import { useState } from 'react';
import { View } from 'react-native';

import { useFavoriteChannelPages, useFavoritePages } from '~/data/query.favorites';
import { useTranslator } from '~/i18n/useTranslator';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';
import { FAVORITE_CHANNELS } from '~/playback/channelLists';

import { FavoriteChannelCard } from './FavoriteChannelCard';
import { FavoritePosterCard } from './FavoritePosterCard';
import { FavoritesEmpty } from './FavoritesEmpty';
import { PosterGrid } from '../catalog/PosterGrid';
import { IconButton } from '../common/IconButton';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenHeader } from '../common/ScreenHeader';
import { SegmentPicker } from '../common/SegmentPicker';
import { HistoryButton } from '../history/HistoryButton';
import { ChannelList } from '../live/ChannelList';
import { openSearch } from '../navigation/openSearch';
import { ChannelListContext } from '../navigation/usePlayChannel';
import { PlaylistButton } from '../playlists/PlaylistButton';

export function FavoritesScreen() {
  const { t } = useTranslator();
  const [kind, setKind] = useState<ContentKind>('live');
  return (
    <>
      <ScreenHeader title={t('common.favorites')}>
        <IconButton icon="search" label={t('search.title')} onPress={openSearch} />
        <HistoryButton />
        <PlaylistButton />
      </ScreenHeader>
      <View className="px-4 pb-2">
        <SegmentPicker
          label={t('common.favorites')}
          options={CONTENT_KINDS.map((value) => ({ value, label: t(`common.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <OfflineBanner />
      {kind === 'live' ? <FavoriteChannels /> : <FavoritePosters key={kind} kind={kind} />}
    </>
  );
}

function FavoriteChannels() {
  const pages = useFavoriteChannelPages();
  return (
    <ChannelListContext value={FAVORITE_CHANNELS}>
      <ChannelList
        pages={pages}
        renderChannel={(channel) => <FavoriteChannelCard channel={channel} />}
        emptyState={<FavoritesEmpty kind="live" />}
      />
    </ChannelListContext>
  );
}

function FavoritePosters({ kind }: { kind: 'movie' | 'series' }) {
  const pages = useFavoritePages(kind);
  return (
    <PosterGrid
      pages={pages}
      renderCard={(favorite) => <FavoritePosterCard favorite={favorite} />}
      emptyState={<FavoritesEmpty kind={kind} />}
    />
  );
}
