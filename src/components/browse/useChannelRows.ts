import { useMemo } from 'react';

import { useOwnChannelPages } from '~/data/query.favorites';
import { useItemPages } from '~/data/query.items';
import type { PagedItems } from '~/data/useCatalogQuery';
import type { LiveChannel } from '~/db/catalog/items';
import { freezeRecentList, type OwnList } from '~/db/user/ownChannels';
import { createChannelList, type ChannelList } from '~/playback/channelLists';

import type { CategoryFilter } from '../categories/useCategoryFilter';
import type { OwnListFilter } from '../categories/useOwnListFilter';

type ChannelRows = {
  pages: PagedItems<LiveChannel>;
  /** What Next and Previous follow after one of the rows is played. */
  channelList: ChannelList;
};

/** Reads the channels of the selected chip. `listKey` changes with the chip and the search. */
export function useChannelRows(
  { categoryId }: CategoryFilter,
  { selectedOption }: OwnListFilter,
  search = ''
): ChannelRows & { listKey: string } {
  const ownList = useMemo(
    () => selectedOption && { ...selectedOption.list, search: search || undefined },
    [selectedOption, search]
  );
  const ownRows = useOwnChannelRows(ownList);
  const pages = useItemPages({ kind: 'live', categoryId, search });
  const channelList = useMemo(() => createChannelList(categoryId, search), [categoryId, search]);
  return {
    ...(ownRows ?? { pages, channelList }),
    listKey: [selectedOption?.id ?? categoryId, search].join(),
  };
}

export function useOwnChannelRows(list: OwnList | null): ChannelRows | null {
  const pages = useOwnChannelPages(list);
  const channelList = useMemo(
    () => (list?.listType === 'recent' ? freezeRecentList(pages.items) : list),
    [list, pages.items]
  );
  return channelList && { pages, channelList };
}
