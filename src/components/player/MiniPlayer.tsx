import { router } from 'expo-router';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useNowNext } from '~/data/query.epg';
import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import type { LiveChannel } from '~/db/catalog/items';
import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import {
  getRadioChannel,
  isInterrupted,
  isWaitingForVideo,
  type PlaybackState,
} from '~/playback/playbackState';
import { joinCaption } from '~/utils/text';

import { describeItem } from './describeItem';
import { MINI_VIDEO_WIDTH } from './frames';
import type { Frame } from './layout';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { ChannelLogo } from '../common/ChannelLogo';
import { IconButton } from '../common/IconButton';

const EXPAND_DISTANCE = 24;

const openPlayer = () => router.navigate('/player');

/** The card behind the video while the viewer browses. */
export function MiniPlayer({ frame }: { frame: Frame }) {
  const translator = useTranslator();
  const { t } = translator;
  const playback = usePlaybackController();
  const item = usePlayback((state) => state.item);
  const radioChannel = usePlayback(getRadioChannel);
  const statusText = usePlayback((state) => describeStatus(translator, state));
  const description = item && describeItem(translator, item);
  const expandSwipe = usePanGesture({
    testID: 'mini-player-swipe',
    disableReanimated: true,
    activeOffsetY: -EXPAND_DISTANCE,
    onActivate: openPlayer,
  });

  return (
    <GestureDetector gesture={expandSwipe}>
      <View
        collapsable={false}
        style={frame}
        className="absolute flex-row items-center rounded-card border border-border bg-surface pr-1">
        <AppPressable
          aria-label={joinCaption([t('player.openPlayer'), description?.title, statusText])}
          onPress={openPlayer}
          className="flex-1 flex-row items-center gap-3 self-stretch pl-2">
          {radioChannel ? (
            <ChannelLogo
              name={radioChannel.name}
              logoUrl={radioChannel.logoUrl}
              className="size-12 rounded-still"
            />
          ) : (
            <View style={{ width: MINI_VIDEO_WIDTH }} />
          )}
          <View className="flex-1">
            {description && (
              <AppText variant="rowTitle" numberOfLines={1}>
                {description.title}
              </AppText>
            )}
            {item?.kind === 'live' && !statusText ? (
              <ProgrammeCaption channel={item.channel} />
            ) : (
              <Caption text={statusText ?? description?.subtitle} />
            )}
          </View>
        </AppPressable>
        {item && <PauseButton />}
        <IconButton
          icon="close"
          label={t('player.stop')}
          color="textMuted"
          background="none"
          onPress={playback.stopPlayback}
        />
      </View>
    </GestureDetector>
  );
}

function describeStatus({ t }: Translator, state: PlaybackState): string | null {
  if (state.requestFailure || state.status === 'failed') return t('player.miniFailed');
  if (state.status === 'offline') return t('common.offlineTitle');
  if (state.status === 'stopped') return t('player.miniStopped');
  if (state.countdown) return t('player.countdown', { seconds: state.countdown.remainingSec });
  return isWaitingForVideo(state) ? t('common.loading') : null;
}

function ProgrammeCaption({ channel }: { channel: LiveChannel }) {
  return <Caption text={useNowNext(channel).current?.title} />;
}

function Caption({ text }: { text: string | null | undefined }) {
  if (!text) return null;
  return (
    <AppText variant="secondary" color="textMuted" numberOfLines={1}>
      {text}
    </AppText>
  );
}

function PauseButton() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const isStopped = usePlayback(
    (state) => state.isPaused || state.status === 'ended' || isInterrupted(state)
  );

  function togglePlayback(): void {
    const state = playback.getState();
    if (isInterrupted(state)) playback.dispatch({ type: 'retry' });
    else if (state.status === 'ended') playback.dispatch({ type: 'seek', positionSec: 0 });
    else playback.dispatch({ type: 'set-paused', isPaused: !state.isPaused });
  }

  return (
    <IconButton
      icon={isStopped ? 'play' : 'pause'}
      label={t(isStopped ? 'player.play' : 'player.pause')}
      background="none"
      onPress={togglePlayback}
    />
  );
}
