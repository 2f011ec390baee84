import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getLiveChannel, isCountingDown, isInterrupted } from '~/playback/playbackState';

import { ActionRow } from './ActionRow';
import { ChannelSummary } from './ChannelSummary';
import { ContinuationPill } from './ContinuationPill';
import { ControlPill } from './ControlPill';
import { NextEpisodeCard } from './NextEpisodeCard';
import { OutputButtons } from './OutputButtons';
import { PlayerHeader } from './PlayerHeader';
import { SeekBar } from './SeekBar';
import { ToolButtons } from './ToolButtons';
import { TransportButtons } from './TransportButtons';
import { IconButton } from '../../common/IconButton';
import { Fade } from '../Fade';
import { layerStyles, usePlayerLayout, type PanelName } from '../layout';
import { PlaybackInterruption } from '../PlaybackInterruption';

type Props = {
  isVisible: boolean;
  panelName: PanelName | null;
  onInteraction: () => void;
  onPanelChange: (panelName: PanelName | null) => void;
  onSubtitleSearch: () => void;
};

const MARGIN = 16;
// The scrim continues behind the rounded corners of a panel.
const SCRIM_FRAME = [StyleSheet.absoluteFill, { right: -28 }];
const SCRIM_COLORS = ['#000000b3', '#0000001a', '#0000001a', '#000000b3'] as const;
const SCRIM_LOCATIONS = [0.12, 0.38, 0.5, 0.75] as const;

export function PlayerControls({
  isVisible,
  panelName,
  onInteraction,
  onPanelChange,
  onSubtitleSearch,
}: Props) {
  const { isLandscape, fitsCountdownCard, insets } = usePlayerLayout();
  const hasItem = usePlayback((state) => state.item !== null);
  const channel = usePlayback(getLiveChannel);
  const hasInterruption = usePlayback(isInterrupted);
  const hasCountdown = usePlayback(isCountingDown);
  const isAbovePanel = panelName !== null && !isLandscape;
  const padding = {
    paddingTop: isAbovePanel ? 0 : Math.max(insets.top + 8, MARGIN),
    paddingBottom: isAbovePanel ? 0 : Math.max(insets.bottom + 8, MARGIN),
    paddingLeft: Math.max(insets.left, MARGIN),
    paddingRight: panelName ? MARGIN : Math.max(insets.right, MARGIN),
  };

  if (hasInterruption)
    return (
      <View className="flex-1 bg-black" style={padding}>
        {!isAbovePanel && <PlayerHeader />}
        <PlaybackInterruption isBesidePanel={panelName !== null} />
        {channel && panelName === null && (
          <ChannelNavigationRow onListPress={() => onPanelChange('channels')} />
        )}
        {panelName === null && (
          <View className="self-center">
            <ContinuationPill />
          </View>
        )}
      </View>
    );

  function observeTouch(): boolean {
    onInteraction();
    return false;
  }

  const toolButtons = <ToolButtons onOptionsPress={() => onPanelChange('playback')} />;
  const toolRow = <View className="mt-2 flex-row gap-2 self-end">{toolButtons}</View>;
  // A short phone in portrait has more room above the play button than below it.
  const usesUpperHalf = !isLandscape && !fitsCountdownCard;
  const hasControls = isVisible && hasItem;
  return (
    <View
      className="flex-1"
      style={[layerStyles.transparent, padding]}
      onStartShouldSetResponderCapture={observeTouch}>
      {isVisible && (
        <>
          <Fade style={SCRIM_FRAME}>
            <LinearGradient
              colors={SCRIM_COLORS}
              locations={SCRIM_LOCATIONS}
              style={[StyleSheet.absoluteFill, layerStyles.inert]}
            />
          </Fade>
          <Fade>
            <PlayerHeader>
              {isLandscape && panelName === null && toolButtons}
              <OutputButtons />
            </PlayerHeader>
            {usesUpperHalf && !hasCountdown && toolRow}
          </Fade>
        </>
      )}
      {hasControls && (
        <Fade style={StyleSheet.absoluteFill}>
          <TransportButtons />
        </Fade>
      )}
      <View
        className={`flex-1 items-end ${usesUpperHalf ? 'justify-start pt-1' : 'justify-end'}`}
        style={layerStyles.transparent}>
        <NextEpisodeCard />
      </View>
      {hasControls && (
        <Fade>
          {!isLandscape && !usesUpperHalf && toolRow}
          {channel ? (
            <ChannelSummary channel={channel} />
          ) : (
            <SeekBar onInteraction={onInteraction} />
          )}
          <ActionRow
            panelName={panelName}
            onPanelChange={onPanelChange}
            onSubtitleSearch={onSubtitleSearch}
          />
        </Fade>
      )}
    </View>
  );
}

/** Leads from a channel that does not play to another one. */
function ChannelNavigationRow({ onListPress }: { onListPress: () => void }) {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  return (
    <View className="flex-row justify-center gap-2">
      <IconButton
        icon="chevron-up"
        label={t('player.previousChannel')}
        onPress={() => playback.stepChannel(-1)}
      />
      <View>
        <ControlPill icon="list" label={t('player.channels')} onPress={onListPress} />
      </View>
      <IconButton
        icon="chevron-down"
        label={t('player.nextChannel')}
        onPress={() => playback.stepChannel(1)}
      />
    </View>
  );
}
