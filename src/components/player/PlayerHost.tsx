import { useValue } from '@legendapp/state/react';
import { useKeepAwake } from 'expo-keep-awake';
import { useGlobalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { usePlayback } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import type { PlaybackRequest } from '~/playback/playbackRequest';
import { needsScreen } from '~/playback/playbackState';
import type { PlayerEngineHandle } from '~/services/player';
import { tabBarTop$ } from '~/store/store-layout';
import { DarkScope, useTheme } from '~/theme/ThemeProvider';

import { EngineView } from './EngineView';
import { getMiniPlayerFrame, getMiniVideoFrame, getPlayerVideoFrame } from './frames';
import {
  layerStyles,
  MAX_FONT_SCALE,
  PlayerViewportContext,
  usePlayerLayout,
  type Frame,
  type PanelName,
} from './layout';
import { MiniPlayer } from './MiniPlayer';
import { Player } from './Player';
import { RequestFailureScreen } from './RequestFailureScreen';
import { usePaneFrame } from './usePaneFrame';
import { PlayerHostContext, usePlayerHost } from './usePlayerHost';
import { useSelectedTracks } from './useSelectedTracks';
import { MaxFontScaleContext } from '../common/AppText';
import { showToast } from '../common/showToast';
import { useVisibleScreen } from '../navigation/useVisibleScreen';

const FRAME_TRANSITION_MS = 250;

/** Mounted once, beside the navigator, so that no navigation closes the stream. */
export function PlayerHost() {
  const request = usePlayback((state) => state.request);
  useSaveFailureToast();
  return (
    request && (
      <ViewportProvider>
        <PlayerLayers request={request} />
      </ViewportProvider>
    )
  );
}

function ViewportProvider({ children }: { children: ReactNode }) {
  const pane = usePaneFrame();
  const { orientation } = useGlobalSearchParams<{ orientation?: string }>();
  const viewport = useMemo(() => ({ pane, orientation }), [pane, orientation]);
  return <PlayerViewportContext value={viewport}>{children}</PlayerViewportContext>;
}

function PlayerLayers({ request }: { request: PlaybackRequest }) {
  const layout = usePlayerLayout();
  const { screenName, hasOverlay } = useVisibleScreen();
  const { palette } = useTheme();
  const tabBarTop = useValue(tabBarTop$);
  const failure = usePlayback((state) => state.requestFailure);
  const keepsScreenOn = usePlayback(needsScreen);
  const engineRef = useRef<PlayerEngineHandle>(null);
  const [panelName, setPanelName] = useState<PanelName | null>(null);
  const hostValue = useMemo(
    () => ({ request, engineRef, panelName, setPanelName }),
    [request, panelName]
  );

  const { pane } = layout;
  const isMini = screenName !== 'player' && !pane;
  const fitsPanel = !isMini && screenName !== 'guide';
  if (!fitsPanel && panelName !== null) setPanelName(null);
  const miniFrame = getMiniPlayerFrame(layout, screenName === '(tabs)' ? tabBarTop : null);
  // Only iOS presents a sheet or a modal above this view.
  const isHidden = hasOverlay && Platform.OS !== 'ios';

  return (
    <PlayerHostContext value={hostValue}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <View
          aria-hidden={hasOverlay}
          // A flattened view would give the video another native parent when its opacity changes.
          collapsable={false}
          style={[
            StyleSheet.absoluteFill,
            isHidden ? layerStyles.hidden : layerStyles.transparent,
          ]}>
          {isMini && <MiniPlayer frame={miniFrame} />}
          {pane && (
            <View
              style={[pane, { position: 'absolute', backgroundColor: palette.dark.background }]}
            />
          )}
          <Video miniFrame={isMini ? miniFrame : null} />
          {!isMini && (
            <View className="absolute overflow-hidden" style={pane ?? StyleSheet.absoluteFill}>
              <DarkScope className="flex-1">
                {failure ? <RequestFailureScreen failure={failure} /> : <Player />}
              </DarkScope>
            </View>
          )}
        </View>
        {keepsScreenOn && <WakeLock />}
      </MaxFontScaleContext>
    </PlayerHostContext>
  );
}

/** The video changes its frame and never its parent: VLC reconnects when its view is detached. */
function Video({ miniFrame }: { miniFrame: Frame | null }) {
  const layout = usePlayerLayout();
  const { panelName } = usePlayerHost();
  const { subtitleTrackId, subtitleUri } = useSelectedTracks();
  const hasSubtitles = subtitleTrackId !== null || subtitleUri !== null;
  const frame = miniFrame
    ? getMiniVideoFrame(miniFrame)
    : getPlayerVideoFrame(layout, panelName, hasSubtitles);
  const isRadio = usePlayback((state) => state.isRadio);
  const prefersReducedMotion = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      collapsable={false}
      style={{
        ...frame,
        position: 'absolute',
        overflow: 'hidden',
        pointerEvents: 'none',
        // Background playback needs a mounted view, also for radio.
        opacity: isRadio ? 0 : 1,
        backgroundColor: 'black',
        transitionProperty: ['top', 'left', 'width', 'height'],
        transitionDuration: prefersReducedMotion ? 0 : FRAME_TRANSITION_MS,
      }}>
      <EngineView />
    </Animated.View>
  );
}

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function useSaveFailureToast(): void {
  const { t } = useTranslator();
  const hasSaveFailed = usePlayback((state) => state.hasSaveFailed);
  const showFailure = useEffectEvent(() => showToast(t('player.saveFailed')));
  useEffect(() => {
    if (hasSaveFailed) showFailure();
  }, [hasSaveFailed]);
}
