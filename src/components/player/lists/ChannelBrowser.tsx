import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useChannelPagesAround } from '~/data/query.channelPages';
import { useFavoriteChannelPages } from '~/data/query.favorites';
import { usePlaybackController } from '~/data/usePlayback';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { createChannelList, FAVORITE_CHANNELS } from '~/playback/channelLists';
import { getLiveChannel } from '~/playback/playbackState';

import { PlayerChannelRow, ROW_HEIGHT } from './PlayerChannelRow';
import { PlayerList } from './PlayerList';
import { CategoryChips } from '../../categories/CategoryChips';
import { useCategoryFilter, type CategoryFilter } from '../../categories/useCategoryFilter';
import { EpgPageProvider } from '../../epg/EpgPageProvider';
import { usePlayerLayout } from '../layout';
import { usePlayerHost } from '../usePlayerHost';

export type ChannelSelection = {
  filter: CategoryFilter;
  favorites: { isSelected: boolean; onChange: (isSelected: boolean) => void };
};

/** Shares its category with Live, and starts on Favorites when playback did. */
export function useChannelSelection(): ChannelSelection {
  const { channelList } = usePlayerHost().request;
  const [isSelected, onChange] = useState(channelList?.listType === 'favorites');
  return { filter: useCategoryFilter('live'), favorites: { isSelected, onChange } };
}

/** The category chips and the channel list, under `children`. */
export function ChannelBrowser({ children }: { children?: ReactElement }) {
  const selection = useChannelSelection();
  const header = (
    <View>
      {children}
      <View className={`py-1.5 ${children ? 'border-t border-surfaceRaised' : 'border-t-0'}`}>
        <CategoryChips {...selection} />
      </View>
    </View>
  );
  return <SelectedChannelList selection={selection} header={header} />;
}

type ListProps = { selection: ChannelSelection; header?: ReactElement };

export function SelectedChannelList({ selection: { filter, favorites }, header }: ListProps) {
  const { t } = useTranslator();
  const { categoryId } = filter;
  const startsAtTop = usePlayerLayout().scrollsDetails && header !== undefined;
  const playingPosition = usePlayingPosition(categoryId);
  const categoryPages = useChannelPagesAround(startsAtTop ? 0 : playingPosition, categoryId);
  const favoritePages = useFavoriteChannelPages();
  const pages = favorites.isSelected ? favoritePages : categoryPages;
  const channelList = useMemo(
    () => (favorites.isSelected ? FAVORITE_CHANNELS : createChannelList(categoryId)),
    [favorites.isSelected, categoryId]
  );

  const renderChannel = useCallback(
    ({ item, index }: { item: LiveChannel; index: number }) => (
      <EpgPageProvider channels={pages.items} rowIndex={index}>
        <PlayerChannelRow channel={item} channelList={channelList} />
      </EpgPageProvider>
    ),
    [pages.items, channelList]
  );

  return (
    <PlayerList
      header={header}
      listKey={JSON.stringify(channelList)}
      pages={pages}
      rowHeight={ROW_HEIGHT}
      renderItem={renderChannel}
      emptyText={t(favorites.isSelected ? 'epg.noFavoritesTitle' : 'categories.allExcludedHint')}
    />
  );
}

/** Returns 0 when the category does not hold the channel. A channel change does not update it. */
function usePlayingPosition(categoryId: string | null): number {
  const playback = usePlaybackController();
  return useMemo(() => {
    const channel = getLiveChannel(playback.getState());
    return channel && [null, channel.categoryId].includes(categoryId) ? channel.position : 0;
  }, [playback, categoryId]);
}
