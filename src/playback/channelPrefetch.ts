import { logError } from '~/utils/diagnostics';

import type { PlaybackRequest } from './playbackRequest';
import { isLive, type Direction, type PlaybackState } from './playbackState';
import type { PlaybackStore } from './playbackStore';

type ChannelPrefetch<Channel> = {
  /** Resolves to null unless the channel beside the current one was read in `direction`. */
  takeChannel(direction: Direction): Promise<Channel | null>;
  discardChannel(): void;
};

/**
 * Reads the adjacent channel, in the direction of the last step, while a channel plays. It keeps
 * nothing for the mini player, beside which the viewer can change lists and settings.
 */
export function createChannelPrefetch<Channel>(
  store: PlaybackStore,
  readChannel: (request: PlaybackRequest, direction: Direction) => Promise<Channel>
): ChannelPrefetch<Channel> {
  let lastDirection: Direction = 1;
  let prefetch: { state: PlaybackState; channel: Promise<Channel | null> } | null = null;

  store.subscribe(() => {
    const state = store.getState();
    const { request, chosenEngine, isDocked, source } = state;
    const isCurrent =
      prefetch?.state.request === request && prefetch.state.chosenEngine === chosenEngine;
    if (!isCurrent || isDocked) prefetch = null;
    if (prefetch || isDocked || !request || !source || !isLive(state)) return;
    const channel = readChannel(request, lastDirection).catch((error) => {
      logError('prefetchChannel', error);
      return null;
    });
    prefetch = { state, channel };
  });

  return {
    async takeChannel(direction) {
      const channel = direction === lastDirection ? prefetch?.channel : null;
      lastDirection = direction;
      prefetch = null;
      return channel ?? null;
    },
    discardChannel() {
      prefetch = null;
    },
  };
}
