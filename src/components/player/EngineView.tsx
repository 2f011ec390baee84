import { memo, useCallback, useMemo } from 'react';

import { useIsCategoryProtected } from '~/data/query.parental';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import type { PlayerEngineEvent } from '~/services/player';

import { describeItem } from './describeItem';
import { usePlayback, usePlayer } from './usePlayback';
import { useSelectedTracks } from './useSelectedTracks';

export const EngineView = memo(function EngineView() {
  const translator = useTranslator();
  const { engines } = useServices().player;
  const { store, engineRef } = usePlayer();
  const engine = usePlayback((state) => state.engine);
  const item = usePlayback((state) => state.item);
  const source = usePlayback((state) => state.source);
  const startPositionSec = usePlayback((state) => state.startPositionSec);
  const seekRequest = usePlayback((state) => state.seekRequest);
  const isPaused = usePlayback((state) => state.isPaused);
  const rate = usePlayback((state) => state.rate);
  const selectedTracks = useSelectedTracks();
  const isProtected = useIsCategoryProtected(item?.categoryId);

  const nowPlaying = useMemo(
    () => (item && !isProtected ? describeItem(translator, item) : null),
    [translator, item, isProtected]
  );
  const dispatchEvent = useCallback(
    (event: PlayerEngineEvent) => store.dispatch({ type: 'engine-event', event }),
    [store]
  );

  const Engine = engines[engine];
  return (
    <Engine
      ref={engineRef}
      source={source}
      startPositionSec={startPositionSec}
      seekRequest={seekRequest}
      isPaused={isPaused}
      rate={rate}
      {...selectedTracks}
      nowPlaying={nowPlaying}
      onEvent={dispatchEvent}
    />
  );
});
