import { memo } from 'react';
import { View } from 'react-native';

import { useNowNext } from '~/data/query.epg';
import { usePlaybackController } from '~/data/usePlayback';
import type { LiveChannel } from '~/db/catalog/items';
import { createChannelList } from '~/playback/channelLists';
import { createSiblingRequest } from '~/playback/playbackRequest';
import { joinCaption } from '~/utils/text';

import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { ChannelLogo } from '../../common/ChannelLogo';
import { Icon } from '../../common/Icon';
import { ProgressBar } from '../../common/ProgressBar';
import { usePlayerHost } from '../usePlayerHost';

export const ROW_HEIGHT = 60;

export const ChannelPanelRow = memo(function ChannelPanelRow({
  channel,
  categoryId,
}: {
  channel: LiveChannel;
  categoryId: string | null;
}) {
  const playback = usePlaybackController();
  const { request } = usePlayerHost();
  const { current: programme, nowSec } = useNowNext(channel);
  const isPlaying = channel.id === request.itemId;

  function playChannel(): void {
    const channelList = createChannelList(categoryId);
    void playback.playRequest({ ...createSiblingRequest(request, channel.id), channelList });
  }

  return (
    <AppPressable
      aria-label={joinCaption([channel.name, programme?.title])}
      aria-selected={isPlaying}
      onPress={playChannel}
      className={`flex-row items-center gap-3 rounded-poster p-2 ${isPlaying ? 'bg-primarySoft' : 'bg-background'}`}>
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
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {programme.title}
          </AppText>
        )}
      </View>
      <View className="w-11 items-center">
        {isPlaying && <Icon name="volume-high" color="primary" />}
        {!isPlaying && programme && (
          <View className="self-stretch">
            <ProgressBar
              ratio={(nowSec - programme.startSec) / (programme.endSec - programme.startSec)}
            />
          </View>
        )}
      </View>
    </AppPressable>
  );
});
