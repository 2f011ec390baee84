import { useEffect, useEffectEvent, type ComponentType } from 'react';

import type { PlayerEngineProps } from '~/services/player';

import { VlcStream, type VlcView } from './VlcStream';

/** `PlayerView` is the library's `VLCPlayer`, or a stand-in with the same props. */
export function createVlcEngine(PlayerView: VlcView): ComponentType<PlayerEngineProps> {
  return function VlcEngine({ source, ref, ...streamProps }: PlayerEngineProps) {
    const reportRelease = useEffectEvent(() => streamProps.onEvent({ type: 'released' }));

    useEffect(() => {
      if (!source) reportRelease();
    }, [source]);

    return source && <VlcStream {...streamProps} source={source} PlayerView={PlayerView} />;
  };
}
