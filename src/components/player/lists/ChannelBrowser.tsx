import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useChannelPagesAround } from '~/data/query.channelPages';
import type { PagedItems } from '~/data/useCatalogQuery';
import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import type { LiveChannel } from '~/db/catalog/items';
import type { OwnList } from '~/db/user/ownChannels';
import { useTranslator } from '~/i18n/useTranslator';
import { createChannelList, isOwnList } from '~/playback/channelLists';
import { getLiveChannel } from '~/playback/playbackState';

import { PlayerChannelRow, ROW_HEIGHT } from './PlayerChannelRow';
import { PlayerList } from './PlayerList';
import { useOwnChannelRows } from '../../browse/useChannelRows';
import { ChannelCodesProvider } from '../../catalog/ChannelBadges';
import { CategoryChips } from '../../categories/CategoryChips';
import { useCategoryFilter, type CategoryFilter } from '../../categories/useCategoryFilter';
import {
  getOwnListId,
  useOwnListOptions,
  type OwnListFilter,
} from '../../categories/useOwnListFilter';
import { TextButton } from '../../details/TextButton';
import { EpgPageProvider } from '../../epg/EpgPageProvider';
import { usePlayerLayout } from '../layout';
import { usePlayerHost } from '../usePlayerHost';

type ChannelSelection = {
  filter: CategoryFilter;
  ownLists: OwnListFilter;
};

/** Shares its category with Live, and starts on the viewer's own list when playback did. */
export function useChannelSelection(): ChannelSelection {
  const channelList = usePlayback((state) => state.request?.channelList);
  const playingListId = channelList && isOwnList(channelList) ? getOwnListId(channelList) : null;
  const [selectedId, selectOption] = useState(playingListId);
  const options = useOwnListOptions();
  const selectedOption = options.find(({ id }) => id === selectedId) ?? null;
  return { filter: useCategoryFilter('live'), ownLists: { options, selectedOption, selectOption } };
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

export function SelectedChannelList({ selection: { filter, ownLists }, header }: ListProps) {
  const { t } = useTranslator();
  const { categoryId } = filter;
  const scrollsHeader = usePlayerLayout().scrollsDetails && header !== undefined;
  const { categoryPages, showFromTop } = useCategoryPages(categoryId, scrollsHeader);
  const ownList = useDisplayedOwnList(ownLists);
  const ownRows = useOwnChannelRows(ownList);
  const categoryList = useMemo(() => createChannelList(categoryId), [categoryId]);
  const { pages, channelList } = ownRows ?? { pages: categoryPages, channelList: categoryList };
  const playingRowId = usePlayingRowId(pages.items);

  const renderChannel = useCallback(
    ({ item, index }: { item: LiveChannel; index: number }) => (
      <EpgPageProvider channels={pages.items} rowIndex={index}>
        <PlayerChannelRow channel={item} channelList={channelList} />
      </EpgPageProvider>
    ),
    [pages.items, channelList]
  );

  return (
    <ChannelCodesProvider channels={pages.items}>
      <PlayerList
        playingRowId={playingRowId}
        header={
          header && (
            <>
              {header}
              {showFromTop && !ownList && (
                <View className="px-4">
                  <TextButton label={t('player.showFromTop')} onPress={showFromTop} />
                </View>
              )}
            </>
          )
        }
        listKey={ownLists.selectedOption?.id ?? String(categoryId)}
        pages={pages}
        rowHeight={ROW_HEIGHT}
        renderItem={renderChannel}
        emptyText={t(ownList ? 'lists.emptyTitle' : 'categories.allExcludedHint')}
      />
    </ChannelCodesProvider>
  );
}

/** While playback follows Recent, its rows keep the order in which Next and Previous visit them. */
function useDisplayedOwnList({ selectedOption }: OwnListFilter): OwnList | null {
  const channelList = usePlayback((state) => state.request?.channelList);
  const list = selectedOption?.list ?? null;
  return list?.listType === 'recent' && channelList?.listType === 'recent' ? channelList : list;
}

type CategoryPages = {
  categoryPages: PagedItems<LiveChannel>;
  /** Null unless rows are omitted. */
  showFromTop: (() => void) | null;
};

const MAX_LEADING_ROW_COUNT = 3;

/**
 * Reads around the channel that played when `categoryId` was selected. With `scrollsHeader`, the
 * earlier rows are omitted, because a scroll past them would move the header out of view.
 */
function useCategoryPages(categoryId: string | null, scrollsHeader: boolean): CategoryPages {
  const playback = usePlaybackController();
  const start = useMemo(
    () => ({ categoryId, channel: getLiveChannel(playback.getState()) }),
    [playback, categoryId]
  );
  const [dismissedStart, setDismissedStart] = useState<typeof start | null>(null);
  const startChannel = scrollsHeader && start === dismissedStart ? null : start.channel;
  const pages = useChannelPagesAround(startChannel?.position ?? 0, categoryId);
  const startIndex = findRowIndex(pages.items, startChannel?.id, startChannel?.groupKey);
  const laterItems = useMemo(() => pages.items.slice(startIndex), [pages.items, startIndex]);

  if (!scrollsHeader || startIndex <= MAX_LEADING_ROW_COUNT)
    return { categoryPages: pages, showFromTop: null };
  return {
    categoryPages: { ...pages, items: laterItems },
    showFromTop: () => setDismissedStart(start),
  };
}

/** `channels` can have another version of the channel. Returns -1 when it has none. */
function findRowIndex(channels: LiveChannel[], id?: string, groupKey?: string): number {
  const index = channels.findIndex((channel) => channel.id === id);
  return index >= 0 ? index : channels.findIndex((channel) => channel.groupKey === groupKey);
}

export function usePlayingRowId(channels: LiveChannel[]): string | undefined {
  const { itemId } = usePlayerHost().request;
  const playingGroupKey = usePlayback((state) => getLiveChannel(state)?.groupKey);
  return channels[findRowIndex(channels, itemId, playingGroupKey)]?.id;
}
