import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { getLiveChannel } from '~/playback/playbackState';

import { AppText } from '../../common/AppText';
import { NowNext } from '../../epg/NowNext';
import { usePlayback, usePlayer } from '../usePlayback';

/** Takes the seek bar's place for a live stream. */
export function ChannelSummary() {
  const { t } = useTranslator();
  const { playRequest } = usePlayer();
  const channel = usePlayback(getLiveChannel);
  if (!channel) return null;
  return (
    <View className="mb-3 mt-2">
      <NowNext
        channel={channel}
        badge={
          <View className="rounded-full bg-live px-2 py-0.5">
            <AppText variant="badge" color="onPrimary">
              {t('player.liveBadge')}
            </AppText>
          </View>
        }
        onStartOver={(catchup) => playRequest({ itemType: 'live', itemId: channel.id, catchup })}
      />
    </View>
  );
}
