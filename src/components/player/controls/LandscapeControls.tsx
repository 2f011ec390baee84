import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNowNext } from '~/data/query.epg';
import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import type { LiveChannel } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { getLiveChannel, isInterrupted } from '~/playback/playbackState';

import { ControlPill } from './ControlPill';
import { LiveBadge } from './LiveBadge';
import { BackButton, FullScreenButton } from './NavigationButtons';
import { NextEpisodeCard } from './NextEpisodeCard';
import { OutputButtons } from './OutputButtons';
import { OverlayButton } from './OverlayButton';
import { ContinuationAction, PlayerActions } from './PlayerActions';
import { SeekBar } from './SeekBar';
import { TransportButtons } from './TransportButtons';
import { AppText } from '../../common/AppText';
import { ChannelLogo } from '../../common/ChannelLogo';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { formatClockTime } from '../../epg/formatGuideTime';
import { ProgrammeProgress } from '../../epg/ProgrammeProgress';
import { describeItem } from '../describeItem';
import { Fade } from '../Fade';
import { layerStyles, usePlayerLayout } from '../layout';
import { useChannelListName } from '../lists/useChannelListName';
import { PlaybackInterruption } from '../PlaybackInterruption';
import type { ControlsVisibility } from '../useControlsVisibility';
import { usePlayerHost } from '../usePlayerHost';

type Props = { controls: ControlsVisibility; onTouchLock: () => void };

const MARGIN = 16;
const SCRIM_COLORS = ['#000000b3', '#0000001a', '#0000001a', '#000000b3'] as const;
const PHONE_HEIGHT = 390;

/** A tablet's scrims keep a phone's heights, so that they darken only the area of the controls. */
function getScrimLocations(windowHeight: number): [number, number, number, number] {
  const scale = Math.min(1, PHONE_HEIGHT / windowHeight);
  return [0.12 * scale, 0.38 * scale, 1 - 0.55 * scale, 1 - 0.32 * scale];
}

export function LandscapeControls({ controls, onTouchLock }: Props) {
  const { t } = useTranslator();
  const { insets, height } = usePlayerLayout();
  const { panelName } = usePlayerHost();
  const hasItem = usePlayback((state) => state.item !== null);
  const channel = usePlayback(getLiveChannel);
  const hasInterruption = usePlayback(isInterrupted);
  const padding = {
    paddingTop: Math.max(insets.top + 8, MARGIN),
    paddingBottom: Math.max(insets.bottom + 8, MARGIN),
    paddingLeft: Math.max(insets.left, MARGIN),
    paddingRight: panelName ? MARGIN : Math.max(insets.right, MARGIN),
  };

  if (hasInterruption)
    return (
      <View className="flex-1 bg-black" style={padding}>
        <Header>{panelName === null && <FullScreenButton />}</Header>
        <PlaybackInterruption />
        {panelName === null && (
          <View className="self-center">
            {channel ? <ChannelNavigationRow /> : <ContinuationAction />}
          </View>
        )}
      </View>
    );

  const hasItemControls = controls.isVisible && hasItem;
  return (
    <View
      className="flex-1"
      style={[layerStyles.transparent, padding]}
      onStartShouldSetResponderCapture={controls.observeTouch}>
      {controls.isVisible && (
        <>
          <Fade style={StyleSheet.absoluteFill}>
            <LinearGradient
              colors={SCRIM_COLORS}
              locations={getScrimLocations(height)}
              style={[StyleSheet.absoluteFill, layerStyles.inert]}
            />
          </Fade>
          <Fade>
            <Header>
              <OverlayButton label={t('player.lockTouch')} onPress={onTouchLock}>
                <Icon name="lock-open-outline" />
              </OverlayButton>
              <OutputButtons />
              <FullScreenButton />
            </Header>
          </Fade>
        </>
      )}
      {hasItemControls && (
        <Fade style={StyleSheet.absoluteFill}>
          <TransportButtons />
        </Fade>
      )}
      <View className="flex-1 items-end justify-end" style={layerStyles.transparent}>
        {panelName === null && <NextEpisodeCard className="w-60" />}
      </View>
      {hasItemControls && (
        <Fade>
          {channel ? (
            <ProgrammeTimeline channel={channel} />
          ) : (
            <SeekBar onInteraction={controls.restartTimeout} />
          )}
          <PlayerActions />
        </Fade>
      )}
    </View>
  );
}

/** `children` are the trailing buttons. */
function Header({ children }: { children: ReactNode }) {
  const translator = useTranslator();
  const item = usePlayback((state) => state.item);
  const listName = useChannelListName();
  const description = item && describeItem(translator, item);
  const subtitle = item?.kind === 'live' ? listName : description?.subtitle;
  return (
    <View className="flex-row items-center gap-2">
      <BackButton />
      {item && 'channel' in item && (
        <ChannelLogo
          name={item.channel.name}
          logoUrl={item.channel.logoUrl}
          className="size-11 rounded-still"
        />
      )}
      <View className="flex-1 px-1">
        {description && (
          <AppText role="heading" variant="headline" numberOfLines={1}>
            {description.title}
          </AppText>
        )}
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** Replaces the seek bar for a live stream. */
function ProgrammeTimeline({ channel }: { channel: LiveChannel }) {
  const translator = useTranslator();
  const { current, next, nowSec } = useNowNext(channel);
  return (
    <View className="mb-3 gap-1">
      <View className="flex-row items-center gap-2">
        <LiveBadge />
        <AppText variant="headline" className="flex-1" numberOfLines={1}>
          {current?.title}
        </AppText>
        {next && (
          <AppText variant="secondary" className="max-w-[40%]" numberOfLines={1}>
            {translator.t('epg.next', { title: next.title })}
          </AppText>
        )}
      </View>
      {current && (
        <View className="flex-row items-center gap-3">
          <AppText variant="label">{formatClockTime(translator, current.startSec)}</AppText>
          <View className="flex-1">
            <ProgrammeProgress programme={current} nowSec={nowSec} />
          </View>
          <AppText variant="label">{formatClockTime(translator, current.endSec)}</AppText>
        </View>
      )}
    </View>
  );
}

/** Leads from a channel that does not play to another one. */
function ChannelNavigationRow() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const { setPanelName } = usePlayerHost();
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="chevron-up"
        label={t('player.previousChannel')}
        onPress={() => playback.stepChannel(-1)}
      />
      <ControlPill
        icon="list"
        label={t('player.channels')}
        onPress={() => setPanelName('channels')}
      />
      <IconButton
        icon="chevron-down"
        label={t('player.nextChannel')}
        onPress={() => playback.stepChannel(1)}
      />
    </View>
  );
}
