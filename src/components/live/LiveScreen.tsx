import { useMemo, useState } from 'react';

import { useItemPages } from '~/data/query.items';
import { createChannelList } from '~/playback/channelLists';

import { ChannelList } from './ChannelList';
import { ChannelRow } from './ChannelRow';
import { CatalogEmpty } from '../browse/CatalogEmpty';
import { CatalogHeader } from '../browse/CatalogHeader';
import { SearchEverywhereRow } from '../browse/SearchEverywhereRow';
import { useCategoryFilter } from '../categories/useCategoryFilter';
import { ChannelListContext } from '../navigation/usePlayChannel';

export function LiveScreen() {
  const [search, setSearch] = useState('');
  const filter = useCategoryFilter('live');
  const { categoryId } = filter;
  const pages = useItemPages({ kind: 'live', categoryId, search });
  const channelList = useMemo(() => createChannelList(categoryId, search), [categoryId, search]);

  return (
    <ChannelListContext value={channelList}>
      <CatalogHeader filter={filter} onSearch={setSearch} />
      <ChannelList
        // Each filter starts at the top of its list.
        key={[categoryId, search].join()}
        pages={pages}
        renderChannel={(channel) => <ChannelRow channel={channel} search={search} />}
        header={search === '' ? undefined : <SearchEverywhereRow query={search} />}
        emptyState={<CatalogEmpty kind="live" search={search} />}
      />
    </ChannelListContext>
  );
}
