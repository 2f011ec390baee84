import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayback } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getRadioChannel } from '~/playback/playbackState';

import { LandscapeControls } from './controls/LandscapeControls';
import { NextEpisodeCard } from './controls/NextEpisodeCard';
import { PortraitControls } from './controls/PortraitControls';
import { PlayerDetails } from './details/PlayerDetails';
import { GestureSurface } from './GestureSurface';
import { layerStyles, usePlayerLayout } from './layout';
import { ChannelPanel } from './panels/ChannelPanel';
import { GuideChannelPanel } from './panels/GuideChannelPanel';
import { PlaybackPanel, TrackPanel } from './panels/PlaybackPanel';
import { PlayerPanel } from './panels/PlayerPanel';
import { QualityPanel } from './panels/QualityPanel';
import { PlayerToastProvider } from './PlayerToast';
import { RadioPlayer } from './RadioPlayer';
import { OnlineSubtitlesPanel } from './subtitles/OnlineSubtitlesPanel';
import { TouchLock } from './TouchLock';
import { useControlsVisibility } from './useControlsVisibility';
import { usePlayerHost } from './usePlayerHost';
import { WaitingIndicator } from './WaitingIndicator';

/** Everything above and around the video on the `player` route and in a pane. */
export function Player() {
  const { t } = useTranslator();
  const { panelName } = usePlayerHost();
  const { isLandscape } = usePlayerLayout();
  const radioChannel = usePlayback(getRadioChannel);
  const item = usePlayback((state) => state.item);
  const [isTouchLocked, setIsTouchLocked] = useState(false);

  if (isTouchLocked) return <TouchLock onUnlock={() => setIsTouchLocked(false)} />;
  return (
    <PlayerToastProvider>
      {radioChannel && <RadioPlayer channel={radioChannel} />}
      {!radioChannel && isLandscape && (
        <LandscapePlayer onTouchLock={() => setIsTouchLocked(true)} />
      )}
      {!radioChannel && !isLandscape && <PortraitPlayer />}

      {panelName === 'playback' && <PlaybackPanel />}
      {panelName === 'tracks' && <TrackPanel />}
      {panelName === 'quality' && <QualityPanel />}
      {panelName === 'channels' && <ChannelPanel />}
      {panelName === 'guideChannel' && <GuideChannelPanel />}
      {panelName === 'subtitles' && (
        <PlayerPanel name="subtitles" title={t('subtitles.title')}>
          {item && !('channel' in item) && <OnlineSubtitlesPanel content={item} />}
        </PlayerPanel>
      )}
    </PlayerToastProvider>
  );
}

function PortraitPlayer() {
  const { insets, height, videoHeight } = usePlayerLayout();
  const hasPanel = usePlayerHost().panelName !== null;
  const controls = useControlsVisibility();
  return (
    <>
      {/* A failure message can make this taller than the video. */}
      <View style={{ marginTop: insets.top, minHeight: videoHeight }}>
        <GestureSurface controls={controls} />
        <PortraitControls controls={controls} />
        <WaitingIndicator hasSpinner={!controls.isVisible} />
      </View>
      <View
        aria-hidden={hasPanel}
        collapsable={false}
        className="flex-1 bg-background"
        style={hasPanel && layerStyles.hidden}>
        {!hasPanel && <NextEpisodeCard className="mx-4 mt-3" />}
        {height > videoHeight && <PlayerDetails />}
      </View>
    </>
  );
}

function LandscapePlayer({ onTouchLock }: { onTouchLock: () => void }) {
  const { getPanelWidth } = usePlayerLayout();
  const { panelName } = usePlayerHost();
  const controls = useControlsVisibility();
  const right = panelName ? getPanelWidth(panelName) : 0;
  return (
    <>
      <GestureSurface controls={controls} />
      <View style={[StyleSheet.absoluteFill, layerStyles.transparent, { right }]}>
        <LandscapeControls controls={controls} onTouchLock={onTouchLock} />
        <WaitingIndicator hasSpinner={!controls.isVisible} />
      </View>
    </>
  );
}
