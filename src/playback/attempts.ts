import sortBy from 'lodash/sortBy';

import type { EngineName } from '~/services/player';

import { QUALITY_RANKS, sortByQuality } from './channelVersions';
import type { Stream } from './playbackItem';
import type { PlaybackState } from './playbackState';

export type Attempt = { stream: Stream; engine: EngineName; delayMs: number };

export type AttemptOptions = {
  /** The stream and engine to begin with. Defaults to the first stream on its first engine. */
  first?: Pick<Attempt, 'stream' | 'engine'>;
  /** `first` was playing and has dropped. */
  isReconnect?: boolean;
};

const MAX_SUBSTITUTE_COUNT = 2;
const RECONNECT_DELAYS_MS = [1000, 3000, 7000];

/** Returns the item's streams in the order of preference. No engine can play DRM. */
export function listStreams(state: PlaybackState): Stream[] {
  const streams = state.item?.streams.filter(({ hasDrm }) => !hasDrm) ?? [];
  const maxRank = Math.min(state.maxQualityRank, QUALITY_RANKS[state.isMetered ? 'HD' : 'FHD']);
  return sortBy(
    sortByQuality(streams, ({ version }) => version, maxRank),
    ({ version }) => version?.id !== state.chosenVersionId
  );
}

export function listAttempts(
  streams: Stream[],
  { first, isReconnect = false }: AttemptOptions = {}
): Attempt[] {
  const stream = first?.stream ?? streams[0];
  const engine = first?.engine ?? stream?.engines[0];
  if (!stream || !engine) return [];

  const firstAttempt = { stream, engine, delayMs: 0 };
  const engineAttempts = stream.engines
    .filter((candidate) => candidate !== engine)
    .map((otherEngine) => ({ ...firstAttempt, engine: otherEngine }));
  const substituteAttempts = streams
    .filter((candidate) => candidate !== stream)
    .slice(0, MAX_SUBSTITUTE_COUNT)
    .map((substitute) => ({
      stream: substitute,
      engine: substitute.engines[0] ?? engine,
      delayMs: 0,
    }));
  if (!isReconnect) return [firstAttempt, ...engineAttempts, ...substituteAttempts];

  // `engine` has played this stream, so another version is more likely to help than another engine.
  const repeatedAttempts = RECONNECT_DELAYS_MS.map((delayMs) => ({ ...firstAttempt, delayMs }));
  return [firstAttempt, ...substituteAttempts, ...repeatedAttempts, ...engineAttempts];
}
