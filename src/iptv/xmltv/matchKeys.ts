import { foldText, splitOnce } from '~/utils/text';

import { normalizeName } from '../names/normalizeName';
import type { StreamOptions } from '../types';

// A playlist channel matches the guide channel that shares its earliest key.

export type MatchableChannel = {
  providerName: string;
  epgChannelId: string | null;
  streamOptions: StreamOptions | null;
};

const createFoldedIdKey = (id: string) => `folded:${foldText(id)}`;

export function createIdKeys(id: string): string[] {
  return [`id:${id}`, createFoldedIdKey(id)];
}

export function createNameKey(name: string): string {
  return `name:${foldText(normalizeName(name.replaceAll('_', ' ')))}`;
}

/** Returns the keys of a playlist channel, from the most to the least specific. */
export function createMatchKeys({
  providerName,
  epgChannelId,
  streamOptions,
}: MatchableChannel): string[] {
  const id = epgChannelId?.trim();
  const keys = id ? createIdKeys(id) : [];
  // iptv-org appends the feed, as in `Vadi.tr@SD`.
  if (id?.includes('@')) keys.push(createFoldedIdKey(splitOnce(id, '@')[0]));
  if (streamOptions?.epgName) keys.push(createNameKey(streamOptions.epgName));
  keys.push(createNameKey(providerName));
  return keys;
}
