import type { Episode } from '~/db/catalog/episodes';
import type { LiveChannel, Movie, Series } from '~/db/catalog/items';
import { getEpisodeTarget, type HistoryTarget } from '~/db/user/history';
import type { PlayableType } from '~/iptv/types';
import type { EngineName, StreamSource } from '~/services/player';

import type { CatchupRange } from './catchup';

export type PlaybackRequest = {
  itemType: PlayableType;
  itemId: string;
  /** Overrides the saved position. */
  startSec?: number;
  /** Plays this part of a channel's archive. Its `startSec` is a Unix time. */
  catchup?: CatchupRange;
};

export type PlaybackContent =
  | { kind: 'live'; channel: LiveChannel }
  | { kind: 'catchup'; channel: LiveChannel; programmeTitle: string | null }
  | { kind: 'movie'; movie: Movie }
  | { kind: 'episode'; series: Series; episode: Episode; nextEpisode: Episode | null };

export type Stream = {
  source: StreamSource;
  /** The result of `listEngines`. */
  engines: EngineName[];
  hasDrm: boolean;
  /** The name of a channel variant. Null for the item's own stream. */
  variantName: string | null;
};

/** A catch-up programme that can be requested from an offset. */
export type Archive = CatchupRange & {
  getSource(offsetSec: number, nowSec: number): StreamSource;
};

export type PlaybackItem = PlaybackContent & {
  request: PlaybackRequest;
  categoryId: string;
  /** The item's own stream, then a channel's variants. */
  streams: Stream[];
  startPositionSec: number;
  /** The duration of an earlier playback, or the one that the provider lists. */
  expectedDurationSec: number | null;
  archive?: Archive;
};

/** Returns null for content that has no saved position. */
export function getProgressTarget(content: PlaybackContent): HistoryTarget | null {
  if (content.kind === 'movie') return { itemType: 'movie', itemId: content.movie.id };
  if (content.kind === 'episode') return getEpisodeTarget(content.episode);
  return null;
}
