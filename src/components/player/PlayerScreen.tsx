import { useIsFocused } from 'expo-router';
import { useMemo, useRef, useState } from 'react';

import type { PlaybackRequest } from '~/playback/playbackItem';
import { createPlaybackStore } from '~/playback/playbackStore';
import type { PlayerEngineHandle } from '~/services/player';
import { DarkScope } from '~/theme/ThemeProvider';

import { MAX_FONT_SCALE } from './layout';
import { Player } from './Player';
import { PlayerContext } from './usePlayback';
import { MaxFontScaleContext } from '../common/AppText';
import { ItemLockGate } from '../parental/ItemLockGate';

/** A channel change or the next episode replaces `request`, so that the engine stays mounted. */
export function PlayerScreen({ initialRequest }: { initialRequest: PlaybackRequest }) {
  const [store] = useState(createPlaybackStore);
  const [request, playRequest] = useState(initialRequest);
  const engineRef = useRef<PlayerEngineHandle>(null);
  const context = useMemo(() => ({ store, request, playRequest, engineRef }), [store, request]);
  // A deep link can open another screen, and another stream, above this one.
  const isFocused = useIsFocused();

  return (
    <DarkScope className="flex-1 bg-black">
      <ItemLockGate itemType={request.itemType} itemId={request.itemId}>
        <PlayerContext value={context}>
          <MaxFontScaleContext value={MAX_FONT_SCALE}>
            {isFocused && <Player />}
          </MaxFontScaleContext>
        </PlayerContext>
      </ItemLockGate>
    </DarkScope>
  );
}
