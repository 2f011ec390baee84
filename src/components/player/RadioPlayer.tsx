import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useNowNext } from '~/data/query.epg';
import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { isInterrupted, isWaitingForVideo } from '~/playback/playbackState';

import type { PlayerAction } from './controls/ActionButton';
import { LiveBadge } from './controls/LiveBadge';
import { BackButton } from './controls/NavigationButtons';
import { OutputButtons } from './controls/OutputButtons';
import { OverlayButton } from './controls/OverlayButton';
import { useFavoriteAction, useOptionsAction } from './controls/usePlayerActions';
import { usePlayerLayout } from './layout';
import { ChannelBrowser } from './lists/ChannelBrowser';
import { SleepTimerPicker } from './panels/SleepTimerPicker';
import { PlaybackInterruption } from './PlaybackInterruption';
import { usePlayerHost } from './usePlayerHost';
import { usePlayerSwipe } from './usePlayerSwipe';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { MAX_COLUMN_WIDTH } from '../common/breakpoints';
import { ChannelLogo } from '../common/ChannelLogo';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { Spinner } from '../common/Spinner';
import { ChannelSchedule } from './details/ChannelSchedule';

const MIN_HEIGHT_FOR_LARGE_LOGO = 500;

export function RadioPlayer({ channel }: { channel: LiveChannel }) {
  const { pane, isLandscape } = usePlayerLayout();
  const { panelName } = usePlayerHost();
  const station = <Station channel={channel} />;
  if (pane) return <ChannelSchedule channel={channel}>{station}</ChannelSchedule>;
  return (
    <Screen isFullWidth={isLandscape}>
      <View aria-hidden={panelName !== null} className="flex-1 flex-row">
        {isLandscape && <ScrollView className="w-[55%] grow-0">{station}</ScrollView>}
        <View className="flex-1">
          <ChannelBrowser>{isLandscape ? undefined : station}</ChannelBrowser>
        </View>
      </View>
    </Screen>
  );
}

function Station({ channel }: { channel: LiveChannel }) {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const { pane, height, scrollsDetails, isLandscape } = usePlayerLayout();
  const isScrollable = scrollsDetails || isLandscape || pane !== null;
  const hasLargeLogo = !scrollsDetails && height >= MIN_HEIGHT_FOR_LARGE_LOGO;
  const hasInterruption = usePlayback(isInterrupted);
  const { current } = useNowNext(channel);
  const swipe = usePlayerSwipe(!isScrollable);

  return (
    <View className="gap-3 px-4 pb-3 pt-2">
      <GestureDetector gesture={swipe}>
        <View collapsable={false} className="items-center gap-1">
          <ChannelLogo
            name={channel.name}
            logoUrl={channel.logoUrl}
            isLarge={hasLargeLogo}
            className={hasLargeLogo ? 'mb-2 mt-4 size-28 rounded-sheet' : 'size-16 rounded-card'}
          />
          <AppText role="heading" variant="title" numberOfLines={1}>
            {channel.name}
          </AppText>
          <View className="max-w-full flex-row items-center gap-2">
            <LiveBadge />
            {current && (
              <AppText variant="secondary" color="textMuted" numberOfLines={1} className="shrink">
                {current.title}
              </AppText>
            )}
          </View>
        </View>
      </GestureDetector>
      <View className="absolute left-3 top-2">
        <BackButton />
      </View>
      <View className="absolute right-3 top-2 flex-row gap-3">
        <OutputButtons />
        {/* A station is recognized by its name, and some of them also broadcast video. */}
        <OverlayButton
          label={t('player.showVideo')}
          onPress={() => playback.dispatch({ type: 'show-video' })}>
          <Icon name="videocam-outline" />
        </OverlayButton>
      </View>
      {hasInterruption ? (
        <PlaybackInterruption />
      ) : (
        <View className="w-full gap-3 self-center" style={{ maxWidth: MAX_COLUMN_WIDTH }}>
          <StationButtons channel={channel} />
          <SleepTimerPicker />
        </View>
      )}
    </View>
  );
}

function StationButtons({ channel }: { channel: LiveChannel }) {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const isPaused = usePlayback((state) => state.isPaused);
  const isWaiting = usePlayback(isWaitingForVideo);
  return (
    <View className="flex-row items-center justify-between">
      <ActionIcon {...useFavoriteAction(channel)} />
      <IconButton
        icon="chevron-up"
        label={t('player.previousChannel')}
        onPress={() => playback.stepChannel(-1)}
      />
      <AppPressable
        aria-label={t(isPaused ? 'player.play' : 'player.pause')}
        onPress={() => playback.dispatch({ type: 'set-paused', isPaused: !isPaused })}
        className="size-16 items-center justify-center rounded-full bg-primary">
        {isWaiting && !isPaused ? (
          <Spinner color="onPrimary" />
        ) : (
          <Icon name={isPaused ? 'play' : 'pause'} size={30} color="onPrimary" />
        )}
      </AppPressable>
      <IconButton
        icon="chevron-down"
        label={t('player.nextChannel')}
        onPress={() => playback.stepChannel(1)}
      />
      <ActionIcon {...useOptionsAction()} />
    </View>
  );
}

function ActionIcon({ icon, label, accessibilityLabel = label, isActive, onPress }: PlayerAction) {
  return (
    <IconButton
      icon={icon}
      label={accessibilityLabel}
      color={isActive ? 'primary' : 'text'}
      background="none"
      onPress={onPress}
    />
  );
}
