import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getEngineWith } from '~/playback/engineCapabilities';
import { isInterrupted } from '~/playback/playbackState';

import { PlayerControls } from './controls/PlayerControls';
import { EngineView } from './EngineView';
import { GestureSurface } from './GestureSurface';
import { layerStyles, usePlayerLayout, type PanelName } from './layout';
import { ChannelPanel } from './panels/ChannelPanel';
import { PlaybackPanel } from './panels/PlaybackPanel';
import { PlayerPanel } from './panels/PlayerPanel';
import { PlayerToastProvider } from './PlayerToast';
import { OnlineSubtitlesPanel } from './subtitles/OnlineSubtitlesPanel';
import { useControlsVisibility } from './useControlsVisibility';
import { usePlayerHost } from './usePlayerHost';
import { WaitingIndicator } from './WaitingIndicator';

export function Player() {
  return (
    <PlayerToastProvider>
      <PlayerLayers />
    </PlayerToastProvider>
  );
}

function PlayerLayers() {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const { request } = usePlayerHost();
  const { isLandscape, isCompact, insets, videoHeight, getPanelWidth } = usePlayerLayout();
  const [panelName, setPanelName] = useState<PanelName | null>(null);
  const controls = useControlsVisibility(panelName !== null);
  // The options apply to an open stream, and their panel would cover the message.
  const hasInterruption = usePlayback(isInterrupted);
  if (hasInterruption && panelName === 'playback') setPanelName(null);

  const closePanel = () => setPanelName(null);
  function openSubtitleSearch(): void {
    playback.dispatch({ type: 'switch-engine', engine: getEngineWith('subtitleFiles') });
    setPanelName('subtitles');
  }

  const toggleLabel = t(controls.isVisible ? 'player.hideControls' : 'player.showControls');
  const fitsControls =
    panelName === null || (panelName === 'channels' && isLandscape && !isCompact);
  const besidePanelFrame = { right: panelName && isLandscape ? getPanelWidth(panelName) : 0 };
  const abovePanelFrame = { marginTop: insets.top, height: videoHeight };

  return (
    <View className="flex-1 overflow-hidden">
      <View style={panelName && !isLandscape ? abovePanelFrame : StyleSheet.absoluteFill}>
        {/* The viewer needs the whole subtitle line while shifting its time. */}
        <View style={[StyleSheet.absoluteFill, panelName === 'subtitles' && besidePanelFrame]}>
          <EngineView />
        </View>
        <GestureSurface
          label={panelName ? t('common.close') : toggleLabel}
          onTap={panelName ? closePanel : controls.toggleVisibility}
        />
        <View style={[StyleSheet.absoluteFill, layerStyles.transparent, besidePanelFrame]}>
          <PlayerControls
            isVisible={controls.isVisible && fitsControls}
            panelName={panelName}
            onInteraction={controls.restartTimeout}
            onPanelChange={setPanelName}
            onSubtitleSearch={openSubtitleSearch}
          />
          <WaitingIndicator hasSpinner={!controls.isVisible || !fitsControls} />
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
