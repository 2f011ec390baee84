import { useValue } from '@legendapp/state/react';
import { memo, useCallback, useEffect, useMemo } from 'react';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import { expectsSource } from '~/playback/playbackState';
import type { PlayerEngineEvent } from '~/services/player';
import { playerStore$ } from '~/store/store-player';

import { describeItem } from './describeItem';
import { usePlayerHost } from './usePlayerHost';
import { useSelectedTracks } from './useSelectedTracks';

export const EngineView = memo(function EngineView() {
  const translator = useTranslator();
  const { engines } = useServices().player;
  const playback = usePlaybackController();
  const { engineRef } = usePlayerHost();
  const engine = usePlayback((state) => state.engine);
  const item = usePlayback((state) => state.item);
  const source = usePlayback((state) => state.source);
  const startPositionSec = usePlayback((state) => state.startPositionSec);
  const isSourceExpected = usePlayback(expectsSource);
  const audioDelayMs = usePlayback((state) => state.audioDelayMs);
  const subtitleScalePercent = useValue(playerStore$.subtitleScalePercent);
  const pictureMode = usePlayback((state) => state.pictureMode);
  const seekRequest = usePlayback((state) => state.seekRequest);
  const isPaused = usePlayback((state) => state.isPaused);
  const rate = usePlayback((state) => state.rate);
  const selectedTracks = useSelectedTracks();
  const isProtected = usePlayback((state) => state.isProtected);
  const isRadio = usePlayback((state) => state.isRadio);

  const nowPlaying = useMemo(
    () => (item && !isProtected ? describeItem(translator, item) : null),
    [translator, item, isProtected]
  );
  const dispatchEvent = useCallback(
    (event: PlayerEngineEvent) => playback.dispatch({ type: 'engine-event', event }),
    [playback]
  );

  // An unmounted engine has closed its stream, but can no longer report it.
  useEffect(() => () => dispatchEvent({ type: 'released' }), [dispatchEvent]);

  const Engine = engines[engine];
  return (
    <Engine
      ref={engineRef}
      source={source}
      expectsSource={isSourceExpected}
      startPositionSec={startPositionSec}
      audioDelayMs={audioDelayMs}
      subtitleScalePercent={subtitleScalePercent}
      pictureMode={pictureMode}
      seekRequest={seekRequest}
      isPaused={isPaused}
      rate={rate}
      {...selectedTracks}
      nowPlaying={nowPlaying}
      isAudioOnly={isRadio}
      onEvent={dispatchEvent}
    />
  );
});
