import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import type { PlayableType } from '~/iptv/types';

import type { CatchupRange } from './catchup';
import { parseChannelList, type ChannelList } from './channelLists';

export type PlaybackRequest = {
  playlistId: string;
  itemType: PlayableType;
  itemId: string;
  /** Overrides the saved position. */
  startSec?: number;
  /** Plays this part of a channel's archive. Its `startSec` is a Unix time. */
  catchup?: CatchupRange;
  /** The list that the channel was chosen from. Next and Previous follow it. Defaults to All. */
  channelList?: ChannelList;
};

/** A link always refers to the active playlist. */
export type PlaybackLink = Omit<PlaybackRequest, 'playlistId'>;

const optionalSeconds = z.coerce.number().nonnegative().optional().catch(undefined);

const parametersSchema = z.object({
  itemType: z.enum(['live', 'movie', 'episode']).catch('live'),
  itemId: z.string().catch(''),
  startSec: optionalSeconds,
  catchupStartSec: optionalSeconds,
  catchupDurationSec: optionalSeconds,
});

/** Returns null without an `itemId`. Ignores malformed values, which a deep link can hold. */
export function parsePlaybackLink(routeParameters: object): PlaybackLink | null {
  const { catchupStartSec, catchupDurationSec, ...link } = parametersSchema.parse(routeParameters);
  if (link.itemId === '') return null;
  const catchup =
    catchupStartSec && catchupDurationSec
      ? { startSec: catchupStartSec, durationSec: catchupDurationSec }
      : undefined;
  return { ...link, catchup, channelList: parseChannelList(routeParameters) };
}

export function isLiveRequest({ itemType, catchup }: PlaybackRequest): boolean {
  return itemType === 'live' && !catchup;
}

export function isSameContent(first: PlaybackRequest, second: PlaybackRequest): boolean {
  const fields = ['playlistId', 'itemType', 'itemId', 'catchup'] as const;
  return fields.every((field) => isEqual(first[field], second[field]));
}

/** Returns a request for another item of the same playlist, type and list as `request`. */
export function createSiblingRequest(
  { playlistId, itemType, channelList }: PlaybackRequest,
  itemId: string
): PlaybackRequest {
  return { playlistId, itemType, itemId, channelList };
}
