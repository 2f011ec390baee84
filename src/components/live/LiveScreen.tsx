import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useHasCurrentGuide } from '~/data/query.epg';
import { useAllCount } from '~/data/query.items';
import { useActivePlaylist } from '~/data/query.playlists';
import { livePaneTop$ } from '~/store/store-layout';

import { ChannelList } from './ChannelList';
import { ChannelRow } from './ChannelRow';
import { CatalogEmpty } from '../browse/CatalogEmpty';
import { CatalogFilters, CatalogHeader } from '../browse/CatalogHeader';
import { OwnListEmpty } from '../browse/OwnListEmpty';
import { SearchEverywhereRow } from '../browse/SearchEverywhereRow';
import { useChannelRows } from '../browse/useChannelRows';
import { useCategoryFilter } from '../categories/useCategoryFilter';
import { useOwnListFilter } from '../categories/useOwnListFilter';
import { LIVE_LIST_WIDTH, useBreakpoint } from '../common/breakpoints';
import { MiniPlayerInsetContext } from '../common/MiniPlayerInsetContext';
import { usePinnedBottomOffset } from '../common/useScrollBottomPadding';
import { VideoPlaceholder } from '../common/VideoPlaceholder';
import { ChannelListContext, PlayInPaneContext, usePlayInPane } from '../navigation/usePlayChannel';
import { GuideFailureBanner } from '../playlists/GuideFailureBanner';

export function LiveScreen() {
  const [search, setSearch] = useState('');
  const hasPane = useBreakpoint() === 'expanded';
  const filter = useCategoryFilter('live');
  const ownLists = useOwnListFilter();
  const { pages, channelList, listKey } = useChannelRows(filter, ownLists, search);
  const ownList = ownLists.selectedOption?.list;
  // Counting is slower than a page, so it waits for the first one.
  const channelCount = useAllCount('live', pages.status === 'success');

  return (
    <ChannelListContext value={channelList}>
      <CatalogHeader kind="live" />
      <PaneLayout hasPane={hasPane}>
        <CatalogFilters
          filter={filter}
          ownLists={ownLists}
          channelCount={channelCount}
          onSearch={setSearch}
        />
        <ChannelList
          key={listKey}
          isSingleColumn={hasPane}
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
      </PaneLayout>
    </ChannelListContext>
  );
}

/** Puts the video pane beside `children`, which stay mounted when it appears. */
function PaneLayout({ hasPane, children }: { hasPane: boolean; children: ReactNode }) {
  const playInPane = usePlayInPane();
  const miniPlayerInset = use(MiniPlayerInsetContext);
  return (
    <MiniPlayerInsetContext value={hasPane ? 0 : miniPlayerInset}>
      <View
        className="flex-1 flex-row"
        onLayout={({ nativeEvent }) => livePaneTop$.set(nativeEvent.layout.y)}>
        <View style={{ width: hasPane ? LIVE_LIST_WIDTH : '100%' }}>
          <PlayInPaneContext value={hasPane ? playInPane : null}>{children}</PlayInPaneContext>
        </View>
        {hasPane && <EmptyPane />}
      </View>
    </MiniPlayerInsetContext>
  );
}

function EmptyPane() {
  const paddingBottom = usePinnedBottomOffset();
  return (
    <View className="flex-1 pr-4" style={{ paddingBottom }}>
      <VideoPlaceholder />
    </View>
  );
}

/** It scrolls with the list, because some providers never have a guide. */
function MissingGuideBanner() {
  const playlist = useActivePlaylist();
  const isGuideMissing = useHasCurrentGuide() === false;
  return playlist && isGuideMissing && <GuideFailureBanner playlist={playlist} />;
}
