import { memo } from 'react';
import { View } from 'react-native';

import { useNowNext } from '~/data/query.epg';
import { useActivePlaylistId } from '~/data/query.playlists';
import { useIsChannelPlaying, usePlaybackController } from '~/data/usePlayback';
import type { LiveChannel } from '~/db/catalog/items';
import type { ChannelList } from '~/playback/channelLists';
import { joinCaption } from '~/utils/text';

import { Badge, useChannelBadges } from '../../catalog/ChannelBadges';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { ChannelLogo } from '../../common/ChannelLogo';
import { Icon } from '../../common/Icon';
import { ProgrammeProgress } from '../../epg/ProgrammeProgress';

type Props = { channel: LiveChannel; channelList: ChannelList };

export const ROW_HEIGHT = 60;

export const PlayerChannelRow = memo(function PlayerChannelRow({ channel, channelList }: Props) {
  const playback = usePlaybackController();
  const playlistId = useActivePlaylistId();
  const isPlaying = useIsChannelPlaying(channel);
  const { current: programme, nowSec } = useNowNext(channel);
  const { code, description } = useChannelBadges(channel);

  return (
    <AppPressable
      aria-label={joinCaption([channel.name, programme?.title])}
      aria-valuetext={description}
      aria-selected={isPlaying}
      onPress={() =>
        playback.playRequest({ playlistId, itemType: 'live', itemId: channel.id, channelList })
      }
      className={`mx-2 flex-row items-center gap-3 rounded-poster p-2 ${isPlaying ? 'bg-primarySoft' : 'bg-background'}`}>
      <ChannelLogo
        name={channel.name}
        logoUrl={channel.logoUrl}
        className="size-11 rounded-still"
      />
      <View className="flex-1">
        <AppText variant="rowTitle" color={isPlaying ? 'primary' : 'text'} numberOfLines={1}>
          {channel.name}
        </AppText>
        {programme && (
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {programme.title}
          </AppText>
        )}
      </View>
      {code !== null && <Badge label={code} />}
      <View className="w-11 items-center">
        {isPlaying && <Icon name="volume-high" color="primary" />}
        {!isPlaying && programme && (
          <View className="self-stretch">
            <ProgrammeProgress programme={programme} nowSec={nowSec} />
          </View>
        )}
      </View>
    </AppPressable>
  );
});
