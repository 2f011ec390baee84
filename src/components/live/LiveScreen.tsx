import { useState } from 'react';

import { useHasCurrentGuide } from '~/data/query.epg';
import { useAllCount } from '~/data/query.items';
import { useActivePlaylist } from '~/data/query.playlists';

import { ChannelList } from './ChannelList';
import { ChannelRow } from './ChannelRow';
import { CatalogEmpty } from '../browse/CatalogEmpty';
import { CatalogHeader } from '../browse/CatalogHeader';
import { OwnListEmpty } from '../browse/OwnListEmpty';
import { SearchEverywhereRow } from '../browse/SearchEverywhereRow';
import { useChannelRows } from '../browse/useChannelRows';
import { useCategoryFilter } from '../categories/useCategoryFilter';
import { useOwnListFilter } from '../categories/useOwnListFilter';
import { ChannelListContext } from '../navigation/usePlayChannel';
import { GuideFailureBanner } from '../playlists/GuideFailureBanner';

export function LiveScreen() {
  const [search, setSearch] = useState('');
  const filter = useCategoryFilter('live');
  const ownLists = useOwnListFilter();
  const { pages, channelList, listKey } = useChannelRows(filter, ownLists, search);
  const ownList = ownLists.selectedOption?.list;
  // Counting is slower than a page, so it waits for the first one.
  const channelCount = useAllCount('live', pages.status === 'success');

  return (
    <ChannelListContext value={channelList}>
      <CatalogHeader
        filter={filter}
        ownLists={ownLists}
        channelCount={channelCount}
        onSearch={setSearch}
      />
      <ChannelList
        key={listKey}
        pages={pages}
        renderChannel={(channel) => <ChannelRow channel={channel} search={search} />}
        header={search === '' ? <MissingGuideBanner /> : <SearchEverywhereRow query={search} />}
        emptyState={
          ownList && search === '' ? (
            <OwnListEmpty list={ownList} />
          ) : (
            <CatalogEmpty kind="live" search={search} />
          )
        }
      />
    </ChannelListContext>
  );
}

/** It scrolls with the list, because some providers never have a guide. */
function MissingGuideBanner() {
  const playlist = useActivePlaylist();
  const isGuideMissing = useHasCurrentGuide() === false;
  return playlist && isGuideMissing && <GuideFailureBanner playlist={playlist} />;
}
