import type { EngineName } from '~/services/player';

import type { SaveHistory } from './historyRecorder';
import type { PlaybackItem } from './playbackItem';
import type { PlaybackRequest } from './playbackRequest';
import type { Direction } from './playbackState';

/** The controller's access to stored data. */
export type PlaybackLibrary = {
  /** Resolves to null when the item is absent or locked. */
  readItem(request: PlaybackRequest, chosenEngine: EngineName | null): Promise<PlaybackItem | null>;
  findProtectingCategory(request: PlaybackRequest): Promise<{ name: string | null } | null>;
  findAdjacentChannelId(request: PlaybackRequest, direction: Direction): Promise<string | null>;
  /** Resolves to the id that `item` has after a refresh, or null when it is no longer listed. */
  findCurrentItemId(item: PlaybackItem): Promise<string | null>;
  saveHistory: SaveHistory;
};
