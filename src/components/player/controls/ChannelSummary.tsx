import { View } from 'react-native';

import { useNowNext } from '~/data/query.epg';
import { usePlaybackController } from '~/data/usePlayback';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import type { TimeRange } from '~/iptv/xmltv/programmes';
import { isInArchive } from '~/playback/catchup';
import { createSiblingRequest } from '~/playback/playbackRequest';
import { joinCaption } from '~/utils/text';

import { AppText } from '../../common/AppText';
import { CompactButton } from '../../common/CompactButton';
import { formatTimeRange } from '../../epg/formatGuideTime';
import { usePlayerLayout } from '../layout';
import { usePlayerHost } from '../usePlayerHost';

/** The current and the next programme, which replace the seek bar for a live stream. */
export function ChannelSummary({ channel }: { channel: LiveChannel }) {
  const translator = useTranslator();
  const { t } = translator;
  const playback = usePlaybackController();
  const { request } = usePlayerHost();
  const { isLandscape } = usePlayerLayout();
  const { current, next, nowSec } = useNowNext(channel);
  const caption = joinCaption([
    current && formatTimeRange(translator, current),
    next && t('epg.next', { title: next.title }),
  ]);

  function restartProgramme({ startSec, endSec }: TimeRange): void {
    const catchup = { startSec, durationSec: endSec - startSec };
    void playback.playRequest({ ...createSiblingRequest(request, channel.id), catchup });
  }

  return (
    <View className="my-2 flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <View className="rounded-full bg-live px-2 py-0.5">
            <AppText variant="badge" color="onPrimary">
              {t('player.liveBadge')}
            </AppText>
          </View>
          {current && (
            <AppText variant="headline" className="shrink" numberOfLines={1}>
              {current.title}
            </AppText>
          )}
        </View>
        {caption !== '' && (
          <AppText variant="secondary" numberOfLines={isLandscape ? 1 : 2}>
            {caption}
          </AppText>
        )}
      </View>
      {current && isInArchive(channel, current, nowSec) && (
        <CompactButton
          icon="play-skip-back"
          label={t('epg.startOver')}
          onPress={() => restartProgramme(current)}
        />
      )}
    </View>
  );
}
