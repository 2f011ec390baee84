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

import { OverlayButton } from './OverlayButton';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Spinner } from '../../common/Spinner';
import { layerStyles, usePlayerLayout } from '../layout';

// Below it, the next episode's card would cover a centered button.
const MIN_HALF_WIDTH_FOR_CARD = 375;

/** Play and pause, between the skip buttons of a file or the channel buttons of a live stream. */
export function TransportButtons() {
  const { isLandscape, width, insets } = usePlayerLayout();
  const isChannel = usePlayback(isLive);
  const hasSkipButtons = usePlayback(canSkip);
  const hasCountdown = usePlayback(isCountingDown);
  const avoidsCard =
    hasCountdown && isLandscape && width / 2 - insets.right < MIN_HALF_WIDTH_FOR_CARD;
  const renderSideButton = (direction: Direction) =>
    isChannel ? (
      <ChannelButton direction={direction} />
    ) : (
      hasSkipButtons && <SkipButton direction={direction} />
    );
  return (
    <View
      className={`absolute inset-0 flex-row items-center justify-center gap-6 ${avoidsCard ? 'pr-64' : 'pr-0'}`}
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
      <OverlayButton
        size="large"
        label={t('player.replay')}
        onPress={() => playback.dispatch({ type: 'seek', positionSec: 0 })}>
        <Icon name="reload" size={34} />
      </OverlayButton>
    );
  return (
    <OverlayButton
      size="large"
      label={t(isPaused ? 'player.play' : 'player.pause')}
      onPress={() => playback.dispatch({ type: 'set-paused', isPaused: !isPaused })}>
      {isWaiting && !isPaused ? (
        <Spinner size="large" color="text" />
      ) : (
        <View className={isPaused ? 'pl-1' : 'pl-0'}>
          <Icon name={isPaused ? 'play' : 'pause'} size={34} />
        </View>
      )}
    </OverlayButton>
  );
}

function SkipButton({ direction }: { direction: Direction }) {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  return (
    <OverlayButton
      size="medium"
      label={t(direction === 1 ? 'player.skipForward' : 'player.skipBack')}
      onPress={() => playback.dispatch({ type: 'skip', direction })}>
      <View className="absolute pb-1" style={{ transform: [{ scaleX: direction }] }}>
        <Icon name="refresh-outline" size={34} />
      </View>
      <AppText variant="badge" allowFontScaling={false} className="mt-1">
        {SKIP_SEC}
      </AppText>
    </OverlayButton>
  );
}

function ChannelButton({ direction }: { direction: Direction }) {
  const playback = usePlaybackController();
  const { t } = useTranslator();
  return (
    <OverlayButton
      size="medium"
      label={t(direction === 1 ? 'player.nextChannel' : 'player.previousChannel')}
      onPress={() => playback.stepChannel(direction)}>
      <Icon name={direction === 1 ? 'chevron-down' : 'chevron-up'} size={26} />
    </OverlayButton>
  );
}
