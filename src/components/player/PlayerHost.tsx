import { useValue } from '@legendapp/state/react';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { usePlayback } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import type { PlaybackRequest } from '~/playback/playbackRequest';
import { needsScreen } from '~/playback/playbackState';
import type { PlayerEngineHandle } from '~/services/player';
import { tabBarTop$ } from '~/store/store-layout';
import { DarkScope } from '~/theme/ThemeProvider';

import { EngineView } from './EngineView';
import { getMiniPlayerFrame, getMiniVideoFrame, getPlayerVideoFrame, type Frame } from './frames';
import { layerStyles, MAX_FONT_SCALE, usePlayerLayout, type PanelName } from './layout';
import { MiniPlayer } from './MiniPlayer';
import { Player } from './Player';
import { RequestFailureScreen } from './RequestFailureScreen';
import { PlayerHostContext } from './usePlayerHost';
import { MaxFontScaleContext } from '../common/AppText';
import { showToast } from '../common/showToast';
import { useVisibleScreen } from '../navigation/useVisibleScreen';

const FRAME_TRANSITION_MS = 250;

/** Mounted once, beside the navigator, so that no navigation closes the stream. */
export function PlayerHost() {
  const request = usePlayback((state) => state.request);
  useSaveFailureToast();
  return request && <PlayerLayers request={request} />;
}

function PlayerLayers({ request }: { request: PlaybackRequest }) {
  const layout = usePlayerLayout();
  const { screenName, hasOverlay } = useVisibleScreen();
  const tabBarTop = useValue(tabBarTop$);
  const failure = usePlayback((state) => state.requestFailure);
  const keepsScreenOn = usePlayback(needsScreen);
  const engineRef = useRef<PlayerEngineHandle>(null);
  const [panelName, setPanelName] = useState<PanelName | null>(null);
  const hostValue = useMemo(
    () => ({ request, engineRef, panelName, setPanelName }),
    [request, panelName]
  );

  const isMini = screenName !== 'player';
  if (isMini && panelName !== null) setPanelName(null);
  const miniFrame = getMiniPlayerFrame(layout, screenName === '(tabs)' ? tabBarTop : null);
  const videoFrame = isMini ? getMiniVideoFrame(miniFrame) : getPlayerVideoFrame(layout, panelName);

  return (
    <PlayerHostContext value={hostValue}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        {/* On Android, this view would cover a sheet or a modal. */}
        <View
          aria-hidden={hasOverlay}
          // A flattened view would give the video another native parent when its opacity changes.
          collapsable={false}
          style={[
            StyleSheet.absoluteFill,
            hasOverlay ? layerStyles.hidden : layerStyles.transparent,
          ]}>
          {isMini && <MiniPlayer frame={miniFrame} />}
          <Video frame={videoFrame} />
          {!isMini && (
            <DarkScope className="flex-1 overflow-hidden">
              {failure ? <RequestFailureScreen failure={failure} /> : <Player />}
            </DarkScope>
          )}
        </View>
        {keepsScreenOn && <WakeLock />}
      </MaxFontScaleContext>
    </PlayerHostContext>
  );
}

/** The video changes its frame and never its parent: VLC reconnects when its view is detached. */
function Video({ frame }: { frame: Frame }) {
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
