import { CONTENT_KINDS, type ContentKind } from './types';

// Ids are natural keys. Data of version 1.0 has only these, so their format must not change.
// Parts are joined by ";", which no M3U group name contains.

/** For API items, and for M3U entries whose URL holds the playlist's own credentials. */
export function createStreamItemId(kind: ContentKind, streamId: string): string {
  return `${kind}:${streamId}`;
}

/** Returns null for an id that `createStreamItemId` did not create. */
export function getStreamId(itemId: string): string | null {
  return /^[a-z]+:(.+)$/.exec(itemId)?.[1] ?? null;
}

export function createNamedItemId(kind: ContentKind, group: string | null, name: string): string {
  return `${kind};${group ?? ''};${name}`;
}

/** Reads the id of a channel or movie. Returns null unless `createNamedItemId` created it. */
export function parseNamedItemId(itemId: string): { group: string | null; name: string } | null {
  const [, group, name] = /^(?:\d+;)?(?:live|movie);([^;]*);(.*)$/.exec(itemId) ?? [];
  return name ? { group: group || null, name } : null;
}

export function createProviderCategoryId(kind: ContentKind, providerId: string): string {
  return `${kind}:${providerId}`;
}

export function createNamedCategoryId(kind: ContentKind, name: string | null): string {
  return `${kind};${name ?? ''}`;
}

/** Returns null for an id that `createNamedCategoryId` did not create. */
export function parseNamedCategoryId(id: string): { kind: ContentKind; name: string } | null {
  const kind = CONTENT_KINDS.find((candidate) => id.startsWith(`${candidate};`));
  return kind ? { kind, name: id.slice(kind.length + 1) } : null;
}

/** Unlike a stream id, the numbering survives a renumbering. `ordinal` tells copies apart. */
export function createEpisodeKey(season: number, number: number, ordinal = 1): string {
  return `s${season}e${number}${ordinal > 1 ? `-${ordinal}` : ''}`;
}

/** Returns `key` without its ordinal. */
export function getFirstCopyKey(key: string): string {
  return key.replace(/-\d+$/, '');
}

export function createEpisodeId(seriesId: string, key: string): string {
  return `${seriesId};${key}`;
}

export function parseEpisodeId(episodeId: string): { seriesId: string; key: string } {
  const separatorIndex = episodeId.lastIndexOf(';');
  return { seriesId: episodeId.slice(0, separatorIndex), key: episodeId.slice(separatorIndex + 1) };
}

/** Names the item of an unlisted reference, which a download keeps playable. No catalog has this id. */
export function createUnlistedItemId(referenceId: number): string {
  return `unlisted-${referenceId}`;
}

/** Returns the `referenceId`, or null for an id that `createUnlistedItemId` did not create. */
export function parseUnlistedItemId(itemId: string): number | null {
  const referenceId = /^unlisted-(\d+)$/.exec(itemId)?.[1];
  return referenceId ? Number(referenceId) : null;
}
