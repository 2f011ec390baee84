import { logError } from '~/utils/diagnostics';

import type { PlaybackRequest } from './playbackRequest';
import { isLive, type Direction, type PlaybackState } from './playbackState';
import type { PlaybackStore } from './playbackStore';

type ChannelPrefetch<Channel> = {
  /** Resolves to null when the channel in `direction` has not been read, or its read failed. */
  getChannel(direction: Direction): Promise<Channel | null>;
  discardChannels(): void;
};

type Prefetch<Channel> = {
  state: PlaybackState;
  next: Promise<Channel | null>;
  previous: Promise<Channel | null>;
};

/**
 * Reads the next and the previous channel while a channel plays. It keeps nothing for the mini
 * player, beside which the viewer can change lists and settings.
 */
export function createChannelPrefetch<Channel>(
  store: PlaybackStore,
  readChannel: (request: PlaybackRequest, direction: Direction) => Promise<Channel>
): ChannelPrefetch<Channel> {
  let prefetch: Prefetch<Channel> | null = null;

  const prefetchChannel = (request: PlaybackRequest, direction: Direction) =>
    readChannel(request, direction).catch((error) => {
      logError('prefetchChannel', error);
      return null;
    });

  store.subscribe(() => {
    const state = store.getState();
    const { request, chosenEngine, isDocked, source } = state;
    const isCurrent =
      prefetch?.state.request === request && prefetch.state.chosenEngine === chosenEngine;
    if (!isCurrent || isDocked) prefetch = null;
    if (prefetch || isDocked || !request || !source || !isLive(state)) return;
    const next = prefetchChannel(request, 1);
    prefetch = { state, next, previous: next.then(() => prefetchChannel(request, -1)) };
  });

  return {
    getChannel: async (direction) => prefetch?.[direction === 1 ? 'next' : 'previous'] ?? null,
    discardChannels() {
      prefetch = null;
    },
  };
}
