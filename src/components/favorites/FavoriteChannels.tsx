import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { useOwnChannelPages } from '~/data/query.favorites';
import type { LiveChannel } from '~/db/catalog/items';
import type { NamedList } from '~/db/user/namedLists';
import type { OwnList } from '~/db/user/ownChannels';

import { RemovableCard } from './FavoriteRemoval';
import { FavoritesEmpty } from './FavoritesEmpty';
import { RemoveChannelButton } from './RemoveChannelButton';
import { OwnListEmpty } from '../browse/OwnListEmpty';
import { ChannelButton } from '../live/ChannelButton';
import { ChannelList } from '../live/ChannelList';
import { ChannelListContext } from '../navigation/usePlayChannel';

/** A `namedList` of null is Favorites itself. */
type Props = { namedList: NamedList | null };

export function FavoriteChannels({ namedList }: Props) {
  const listId = namedList?.id;
  const list = useMemo((): OwnList => ({ listType: 'favorites', listId }), [listId]);
  const pages = useOwnChannelPages(list);
  return (
    <ChannelListContext value={list}>
      <ChannelList
        pages={pages}
        renderChannel={(channel) => <ChannelCard channel={channel} namedList={namedList} />}
        emptyState={namedList ? <OwnListEmpty list={list} /> : <FavoritesEmpty kind="live" />}
      />
    </ChannelListContext>
  );
}

const ChannelCard = memo(function ChannelCard({
  channel,
  namedList,
}: Props & { channel: LiveChannel }) {
  return (
    <RemovableCard itemId={channel.id}>
      <View className="mx-4 my-1.5 flex-row items-center rounded-card bg-surface py-1 pr-3">
        <View className="flex-1">
          <ChannelButton channel={channel} />
        </View>
        <RemoveChannelButton channel={channel} namedList={namedList} background="soft" />
      </View>
    </RemovableCard>
  );
});
