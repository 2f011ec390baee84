import type { Href } from 'expo-router';
import mapValues from 'lodash/mapValues';

import type { PlayableType } from '~/iptv/types';
import type { ChannelList } from '~/playback/channelLists';
import type { CastMember } from '~/services/tmdb';

export type PlayerStart = {
  /** Overrides the saved position. 0 starts over. */
  startSec?: number;
  /** With `catchupDurationSec`, plays a channel's archive from this Unix time. */
  catchupStartSec?: number;
  catchupDurationSec?: number;
  channelList?: ChannelList;
};

// expo-router encodes a parameter once and decodes it twice, which would change an id with "%20".
const encodeItemId = encodeURIComponent;

export function getDetailHref(kind: 'movie' | 'series', itemId: string): Href {
  return { pathname: `/${kind}-detail`, params: { itemId: encodeItemId(itemId) } };
}

export function getPersonHref({ id, name }: CastMember): Href {
  const params = { name: encodeItemId(name), ...(id !== undefined && { personId: id }) };
  return { pathname: '/person-detail', params };
}

export function getPlayerHref(
  itemType: PlayableType,
  itemId: string,
  { channelList, ...start }: PlayerStart = {}
): Href {
  const encodedValues = mapValues({ itemId, ...channelList }, (value = '') => encodeItemId(value));
  return { pathname: '/player', params: { itemType, ...encodedValues, ...start } };
}

export function getProgrammeHref(channelId: string, startSec: number): Href {
  return { pathname: '/sheets/programme', params: { itemId: encodeItemId(channelId), startSec } };
}

export function getGuideChannelHref(channelId: string): Href {
  return { pathname: '/sheets/guide-channel', params: { itemId: encodeItemId(channelId) } };
}

export function getLoadingHref(playlistId: string): Href {
  return { pathname: '/loading', params: { playlistId } };
}

/** Opens the editor with the form of the playlist's failed import, where that was an edit. */
export function getResumedEditorHref(playlistId: string): Href {
  return { pathname: '/modals/playlist-editor', params: { playlistId, resumesEdit: 'true' } };
}

/** Without `fileId`, the screen asks for a file. */
export function getRestoreHref(fileId?: string): Href {
  return { pathname: '/modals/restore', params: fileId ? { fileId } : {} };
}

/** Without `playlistId`, the editor creates a playlist. */
export function getEditorHref(playlistId?: string): Href {
  return { pathname: '/modals/playlist-editor', params: playlistId ? { playlistId } : {} };
}

/** Without `listId`, the editor creates a list. */
export function getListEditorHref(listId?: number): Href {
  return { pathname: '/modals/list-editor', params: listId ? { listId } : {} };
}

/** Without `listId`, the channels are added to Favorites. */
export function getAddChannelsHref(listId?: number): Href {
  return { pathname: '/modals/add-channels', params: listId ? { listId } : {} };
}
