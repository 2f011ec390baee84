import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import {
  canSkip,
  isCountingDown,
  isLive,
  isWaitingForVideo,
  SKIP_SEC,
  type Direction,
} from '~/playback/playbackState';

import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Spinner } from '../../common/Spinner';
import { layerStyles, usePlayerLayout } from '../layout';

/** Play and pause, between the skip buttons of a file or the channel buttons of a live stream. */
export function TransportButtons() {
  const { isLandscape, fitsCountdownCard } = usePlayerLayout();
  const isChannel = usePlayback(isLive);
  const hasSkipButtons = usePlayback(canSkip);
  const hasCountdown = usePlayback(isCountingDown);
  const avoidsCard = hasCountdown && isLandscape && !fitsCountdownCard;
  const renderSideButton = (direction: Direction) =>
    isChannel ? (
      <ChannelButton direction={direction} />
    ) : (
      hasSkipButtons && <SkipButton direction={direction} />
    );
  return (
    <View
      className={`flex-1 flex-row items-center justify-center gap-6 ${avoidsCard ? 'pr-64' : 'pr-0'}`}
      style={layerStyles.transparent}>
      {renderSideButton(-1)}
      <PlayButton />
      {renderSideButton(1)}
    </View>
  );
}

function PlayButton() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const isPaused = usePlayback((state) => state.isPaused);
  const hasEnded = usePlayback((state) => state.status === 'ended');
  const isWaiting = usePlayback(isWaitingForVideo);

  if (hasEnded)
    return (
      <RoundButton
        isLarge
        label={t('player.replay')}
        onPress={() => playback.dispatch({ type: 'seek', positionSec: 0 })}>
        <Icon name="reload" size={34} />
      </RoundButton>
    );
  return (
    <RoundButton
      isLarge
      label={t(isPaused ? 'player.play' : 'player.pause')}
      onPress={() => playback.dispatch({ type: 'set-paused', isPaused: !isPaused })}>
      {isWaiting && !isPaused ? (
        <Spinner size="large" color="text" />
      ) : (
        <View className={isPaused ? 'pl-1' : 'pl-0'}>
          <Icon name={isPaused ? 'play' : 'pause'} size={38} />
        </View>
      )}
    </RoundButton>
  );
}

function SkipButton({ direction }: { direction: Direction }) {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  return (
    <RoundButton
      label={t(direction === 1 ? 'player.skipForward' : 'player.skipBack')}
      onPress={() => playback.dispatch({ type: 'skip', direction })}>
      <View className="absolute pb-1" style={{ transform: [{ scaleX: direction }] }}>
        <Icon name="refresh-outline" size={42} />
      </View>
      <AppText variant="badge" allowFontScaling={false} className="mt-1.5">
        {SKIP_SEC}
      </AppText>
    </RoundButton>
  );
}

function ChannelButton({ direction }: { direction: Direction }) {
  const playback = usePlaybackController();
  const { t } = useTranslator();
  return (
    <RoundButton
      label={t(direction === 1 ? 'player.nextChannel' : 'player.previousChannel')}
      onPress={() => playback.stepChannel(direction)}>
      <Icon name={direction === 1 ? 'chevron-down' : 'chevron-up'} size={26} />
    </RoundButton>
  );
}

type RoundButtonProps = {
  label: string;
  onPress: () => void;
  isLarge?: boolean;
  children: ReactNode;
};

function RoundButton({ label, onPress, isLarge = false, children }: RoundButtonProps) {
  return (
    <AppPressable
      aria-label={label}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full bg-scrim ${isLarge ? 'size-[76px]' : 'size-14'}`}>
      {children}
    </AppPressable>
  );
}
