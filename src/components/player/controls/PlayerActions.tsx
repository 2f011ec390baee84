import { ScrollView, View } from 'react-native';

import { useNowNext } from '~/data/query.epg';
import { useArchiveVersion } from '~/data/query.playback';
import { useOnlineSubtitle } from '~/data/query.subtitles';
import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { isInArchive } from '~/playback/catchup';
import { createSiblingRequest } from '~/playback/playbackRequest';
import {
  getCurrentVersion,
  getLastChannelRequest,
  getLiveChannel,
  getNextEpisode,
} from '~/playback/playbackState';
import { joinCaption } from '~/utils/text';

import { ActionButton } from './ActionButton';
import { useFavoriteAction, useOpenSubtitleSearch, useOptionsAction } from './usePlayerActions';
import { usePlayerLayout } from '../layout';
import { useSubtitleTarget } from '../subtitles/useSubtitleTarget';
import { usePlayerHost } from '../usePlayerHost';

/** An action that does not apply is omitted. Portrait fits five; the Playback panel has the rest. */
export function PlayerActions() {
  const { isLandscape } = usePlayerLayout();
  const { itemType } = usePlayerHost().request;
  const channel = usePlayback(getLiveChannel);
  const optionsAction = useOptionsAction();

  if (!isLandscape)
    return (
      <View className="flex-row justify-evenly px-2">
        {channel ? (
          <>
            <FavoriteAction channel={channel} />
            <QualityAction channel={channel} />
            <LastChannelAction />
            <StartOverAction channel={channel} />
          </>
        ) : (
          <>
            <TrackActions />
            <RateAction />
            {itemType === 'movie' ? <SubtitleSearchAction /> : <ContinuationAction />}
          </>
        )}
        <ActionButton {...optionsAction} />
      </View>
    );
  return (
    <View className="flex-row gap-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2">
        {channel ? (
          <>
            <ChannelListAction />
            <LastChannelAction />
            <StartOverAction channel={channel} />
          </>
        ) : (
          <>
            <RateAction />
            <SubtitleSearchAction />
            <ContinuationAction />
          </>
        )}
      </ScrollView>
      <View className="flex-row gap-2">
        {channel && <FavoriteAction channel={channel} />}
        {channel && <QualityAction channel={channel} />}
        <TrackActions />
        <ActionButton {...optionsAction} isIconOnly />
      </View>
    </View>
  );
}

function FavoriteAction({ channel }: { channel: LiveChannel }) {
  return <ActionButton {...useFavoriteAction(channel)} isIconOnly />;
}

function QualityAction({ channel }: { channel: LiveChannel }) {
  const { t } = useTranslator();
  const { setPanelName } = usePlayerHost();
  const streamCount = usePlayback((state) => state.item?.streams.length ?? 0);
  const quality = usePlayback((state) => getCurrentVersion(state)?.quality ?? undefined);
  // While lists do not merge versions, each row is one version and `count` is 1.
  if (Math.min(channel.versions.count, streamCount) < 2) return null;
  return (
    <ActionButton
      icon="options-outline"
      label={t('player.quality')}
      value={quality}
      accessibilityLabel={joinCaption([t('player.quality'), quality])}
      isIconOnly
      onPress={() => setPanelName('quality')}
    />
  );
}

function ChannelListAction() {
  const { t } = useTranslator();
  const { setPanelName } = usePlayerHost();
  return (
    <ActionButton
      icon="list"
      label={t('player.channels')}
      onPress={() => setPanelName('channels')}
    />
  );
}

function LastChannelAction() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const request = usePlayback(getLastChannelRequest);
  const { isCompact } = usePlayerLayout();
  if (!request) return null;
  return (
    <ActionButton
      icon="swap-horizontal"
      label={t('player.lastChannel')}
      isIconOnly={isCompact}
      onPress={() => playback.playRequest(request)}
    />
  );
}

function StartOverAction({ channel }: { channel: LiveChannel }) {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const { request } = usePlayerHost();
  const { current, nowSec } = useNowNext(channel);
  const { isCompact } = usePlayerLayout();
  const archiveVersion = useArchiveVersion(channel);
  if (!current || !isInArchive(archiveVersion, current, nowSec)) return null;

  const catchup = { startSec: current.startSec, durationSec: current.endSec - current.startSec };
  return (
    <ActionButton
      icon="play-skip-back-outline"
      label={t('epg.startOver')}
      isIconOnly={isCompact}
      onPress={() =>
        playback.playRequest({ ...createSiblingRequest(request, channel.id), catchup, startSec: 0 })
      }
    />
  );
}

function TrackActions() {
  const { t } = useTranslator();
  const { setPanelName } = usePlayerHost();
  const openPanel = () => setPanelName('tracks');
  return (
    <>
      <ActionButton
        icon="chatbox-ellipses-outline"
        label={t('player.subtitles')}
        isIconOnly
        onPress={openPanel}
      />
      <ActionButton
        icon="volume-medium-outline"
        label={t('player.audio')}
        isIconOnly
        onPress={openPanel}
      />
    </>
  );
}

function RateAction() {
  const { t } = useTranslator();
  const { setPanelName } = usePlayerHost();
  const rateText = t('player.rate', { count: usePlayback((state) => state.rate) });
  return (
    <ActionButton
      icon="speedometer-outline"
      label={t('player.speed')}
      value={rateText}
      accessibilityLabel={`${t('player.speed')} ${rateText}`}
      onPress={() => setPanelName('playback')}
    />
  );
}

function SubtitleSearchAction() {
  const { t } = useTranslator();
  const openSubtitleSearch = useOpenSubtitleSearch();
  const { isLandscape } = usePlayerLayout();
  if (!useOnlineSubtitle(useSubtitleTarget()).isAvailable) return null;
  return (
    <ActionButton
      icon="search"
      label={t(isLandscape ? 'player.searchSubtitles' : 'player.searchSubtitlesShort')}
      accessibilityLabel={t('player.searchSubtitles')}
      onPress={openSubtitleSearch}
    />
  );
}

/** Leads from an episode to the next one, or from a channel's archive to its live stream. */
export function ContinuationAction() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const { request } = usePlayerHost();
  const nextEpisode = usePlayback(getNextEpisode);

  if (request.catchup)
    return (
      <ActionButton
        icon="radio-outline"
        label={t('player.backToLive')}
        onPress={() => playback.playRequest(createSiblingRequest(request, request.itemId))}
      />
    );
  return (
    nextEpisode && (
      <ActionButton
        icon="play-skip-forward-outline"
        label={t('player.next')}
        accessibilityLabel={t('player.nextEpisode')}
        onPress={playback.playNextEpisode}
      />
    )
  );
}
