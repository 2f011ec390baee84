import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayback } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import type { PlaybackRequest } from '~/playback/playbackRequest';
import { needsScreen } from '~/playback/playbackState';
import type { PlayerEngineHandle } from '~/services/player';
import { DarkScope } from '~/theme/ThemeProvider';

import { layerStyles, MAX_FONT_SCALE } from './layout';
import { Player } from './Player';
import { RequestFailureScreen } from './RequestFailureScreen';
import { PlayerHostContext } from './usePlayerHost';
import { MaxFontScaleContext } from '../common/AppText';
import { showToast } from '../common/showToast';
import { useVisibleScreen } from '../navigation/useVisibleScreen';

/** Mounted once, beside the navigator, so that no navigation closes the stream. */
export function PlayerHost() {
  const request = usePlayback((state) => state.request);
  useSaveFailureToast();
  return request && <ActivePlayer request={request} />;
}

function ActivePlayer({ request }: { request: PlaybackRequest }) {
  const { screenName, hasOverlay } = useVisibleScreen();
  const failure = usePlayback((state) => state.requestFailure);
  const keepsScreenOn = usePlayback(needsScreen);
  const engineRef = useRef<PlayerEngineHandle>(null);
  const hostValue = useMemo(() => ({ request, engineRef }), [request]);
  // On Android, this view would cover a sheet or a modal.
  const isHidden = hasOverlay || screenName !== 'player';

  return (
    <PlayerHostContext value={hostValue}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <View
          aria-hidden={isHidden}
          collapsable={false}
          style={[
            StyleSheet.absoluteFill,
            isHidden ? layerStyles.hidden : layerStyles.transparent,
          ]}>
          <DarkScope className="flex-1 bg-black">
            {failure ? <RequestFailureScreen failure={failure} /> : <Player />}
          </DarkScope>
        </View>
        {keepsScreenOn && <WakeLock />}
      </MaxFontScaleContext>
    </PlayerHostContext>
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
