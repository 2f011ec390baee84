import type { EngineName } from '~/services/player';

import type { Stream } from './playbackItem';

export type Attempt = { stream: Stream; engine: EngineName; delayMs: number };

export type AttemptOptions = {
  /** The stream and engine to begin with. Defaults to the first stream on its first engine. */
  first?: Pick<Attempt, 'stream' | 'engine'>;
  /** `first` was playing and has dropped. */
  isReconnect?: boolean;
};

const MAX_VARIANT_COUNT = 2;
const RECONNECT_DELAYS_MS = [0, 1000, 3000, 7000];

/** Returns one stream on both engines, then at most two other streams. No engine can play DRM. */
export function listAttempts(
  streams: Stream[],
  { first, isReconnect = false }: AttemptOptions = {}
): Attempt[] {
  const playableStreams = streams.filter(({ hasDrm }) => !hasDrm);
  const stream = first?.stream ?? playableStreams[0];
  const engine = first?.engine ?? stream?.engines[0];
  if (!stream || !engine) return [];

  const delaysMs = isReconnect ? RECONNECT_DELAYS_MS : [0];
  const otherEngines = stream.engines.filter((candidate) => candidate !== engine);
  const variants = playableStreams
    .filter((candidate) => candidate !== stream)
    .slice(0, MAX_VARIANT_COUNT);
  return [
    ...delaysMs.map((delayMs) => ({ stream, engine, delayMs })),
    ...otherEngines.map((otherEngine) => ({ stream, engine: otherEngine, delayMs: 0 })),
    ...variants.map((variant) => ({
      stream: variant,
      engine: variant.engines[0] ?? engine,
      delayMs: 0,
    })),
  ];
}
