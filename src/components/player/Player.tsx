import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { isInterrupted } from '~/playback/playbackState';

import { PlayerControls } from './controls/PlayerControls';
import { EngineView } from './EngineView';
import { GestureSurface } from './GestureSurface';
import { GuideThrottle } from './GuideThrottle';
import { ItemError } from './ItemError';
import { KeepAwake } from './KeepAwake';
import { layerStyles, usePlayerLayout, type PanelName } from './layout';
import { ChannelPanel } from './panels/ChannelPanel';
import { PlaybackPanel } from './panels/PlaybackPanel';
import { PlayerPanel } from './panels/PlayerPanel';
import { PlayerToastProvider } from './PlayerToast';
import { OnlineSubtitlesPanel } from './subtitles/OnlineSubtitlesPanel';
import { useAutoAdvance } from './useAutoAdvance';
import { useChannelStepping } from './useChannelStepping';
import { useControlsVisibility } from './useControlsVisibility';
import { useHistoryRecording } from './useHistoryRecording';
import { useItemLoading } from './useItemLoading';
import { usePlayback, usePlayer } from './usePlayback';
import { usePlaybackInputs } from './usePlaybackInputs';
import { WaitingIndicator } from './WaitingIndicator';

export function Player() {
  usePlaybackInputs();
  useHistoryRecording();
  useAutoAdvance();
  const itemFailure = useItemLoading();
  if (itemFailure) return <ItemError error={itemFailure.error} />;
  return (
    <PlayerToastProvider>
      <PlayerLayers />
    </PlayerToastProvider>
  );
}

function PlayerLayers() {
  const { t } = useTranslator();
  const { store, request } = usePlayer();
  const { isLandscape, isCompact, insets, videoHeight, getPanelWidth } = usePlayerLayout();
  const [panelName, setPanelName] = useState<PanelName | null>(null);
  const controls = useControlsVisibility(panelName !== null);
  const stepChannel = useChannelStepping();
  // The options apply to an open stream, and their panel leaves no room for the message.
  const hasInterruption = usePlayback(isInterrupted);
  if (hasInterruption && panelName === 'playback') setPanelName(null);

  const closePanel = () => setPanelName(null);
  function openSubtitleSearch(): void {
    store.dispatch({ type: 'switch-engine', engine: 'alt' });
    setPanelName('subtitles');
  }

  const toggleLabel = t(controls.isVisible ? 'player.hideControls' : 'player.showControls');
  const hasRoomForControls =
    panelName === null || (panelName === 'channels' && isLandscape && !isCompact);
  const besidePanelFrame = { right: panelName && isLandscape ? getPanelWidth(panelName) : 0 };
  const abovePanelFrame = { marginTop: insets.top, height: videoHeight };

  return (
    <View className="flex-1 overflow-hidden">
      <StatusBar style="light" hidden={isLandscape} />
      <KeepAwake />
      <GuideThrottle />
      <View style={panelName && !isLandscape ? abovePanelFrame : StyleSheet.absoluteFill}>
        {/* The viewer needs the whole subtitle line while shifting its time. */}
        <View style={[StyleSheet.absoluteFill, panelName === 'subtitles' && besidePanelFrame]}>
          <EngineView />
        </View>
        <GestureSurface
          label={panelName ? t('common.close') : toggleLabel}
          onTap={panelName ? closePanel : controls.toggleVisibility}
          onSwipe={stepChannel}
        />
        <View style={[StyleSheet.absoluteFill, layerStyles.transparent, besidePanelFrame]}>
          <PlayerControls
            isVisible={controls.isVisible && hasRoomForControls}
            panelName={panelName}
            onInteraction={controls.restartTimeout}
            onPanelChange={setPanelName}
            onSubtitleSearch={openSubtitleSearch}
            onChannelStep={stepChannel}
          />
          <WaitingIndicator hasSpinner={!controls.isVisible || !hasRoomForControls} />
        </View>
      </View>

      {panelName === 'playback' && (
        <PlaybackPanel onClose={closePanel} onSubtitleSearch={openSubtitleSearch} />
      )}
      {panelName === 'channels' && <ChannelPanel onClose={closePanel} />}
      {panelName === 'subtitles' && (
        <PlayerPanel name="subtitles" title={t('subtitles.title')} onClose={closePanel}>
          <OnlineSubtitlesPanel itemType={request.itemType} itemId={request.itemId} />
        </PlayerPanel>
      )}
    </View>
  );
}
