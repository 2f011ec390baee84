import { useEffect, useEffectEvent, type ComponentType } from 'react';

import type { PlayerEngineProps } from '~/services/player';

import { VlcStream, type VlcView } from './VlcStream';

// On iOS, an unmounted view stops its player asynchronously, and reports nothing afterwards.
const RELEASE_DELAY_MS = 300;

/** `PlayerView` is the library's `VLCPlayer`, or a stand-in with the same props. */
export function createVlcEngine(PlayerView: VlcView): ComponentType<PlayerEngineProps> {
  return function VlcEngine({ source, ref, ...streamProps }: PlayerEngineProps) {
    const reportRelease = useEffectEvent(() => streamProps.onEvent({ type: 'released' }));

    useEffect(() => {
      if (source) return;
      const timer = setTimeout(() => reportRelease(), RELEASE_DELAY_MS);
      return () => clearTimeout(timer);
    }, [source]);

    return source && <VlcStream {...streamProps} source={source} PlayerView={PlayerView} />;
  };
}
