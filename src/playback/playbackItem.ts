import type { Episode } from '~/db/catalog/episodes';
import type { LiveChannel, Movie, Series } from '~/db/catalog/items';
import type { CatchupTarget } from '~/db/user/catchupHistory';
import { describeEpisode, describeItem, type ItemTarget } from '~/db/user/itemTargets';
import type { EngineName, PictureMode, StreamSource } from '~/services/player';

import type { CatchupRange } from './catchup';

/** Only a saved file that the catalog lacks has `storedTarget`, from which the rest is derived. */
export type PlaybackContent =
  | { kind: 'live'; channel: LiveChannel }
  | { kind: 'catchup'; channel: LiveChannel; programmeTitle: string | null; range: CatchupRange }
  | { kind: 'movie'; movie: Movie; storedTarget?: ItemTarget }
  | {
      kind: 'episode';
      series: Series;
      episode: Episode;
      nextEpisode: Episode | null;
      storedTarget?: ItemTarget;
    };

export type Stream = {
  source: StreamSource;
  /** The result of `listEngines`. */
  engines: EngineName[];
  hasDrm: boolean;
  /** A file on the device, which needs neither the network nor a provider connection. */
  isLocal: boolean;
  /** The version of a channel that this stream plays. */
  version?: LiveChannel;
};

/** A catch-up programme that can be requested from an offset. */
export type Archive = CatchupRange & {
  getSource(offsetSec: number, nowSec: number): StreamSource;
};

export type PlaybackItem = PlaybackContent & {
  playlistId: string;
  /** The account is known to allow a second connection. */
  hasSpareConnection: boolean;
  /** A channel has one for each of its versions. */
  streams: Stream[];
  /** Undefined selects a channel's version automatically. */
  chosenVersionId?: string;
  /** Only a channel has its own. */
  pictureMode?: PictureMode;
  /** Whether the item shares its history entry with its other versions. */
  mergesVersions: boolean;
  startPositionSec: number;
  /** After Start over, the saved position stays until the new one can be resumed. */
  skipsSavedPosition?: boolean;
  /** The longer of an earlier playback's duration and the one in the item's details. */
  expectedDurationSec: number | null;
  archive?: Archive;
};

export function getHistoryTarget(content: PlaybackContent): ItemTarget {
  if (content.kind === 'movie') return content.storedTarget ?? describeItem(content.movie);
  if (content.kind === 'episode')
    return content.storedTarget ?? describeEpisode(content.series, content.episode);
  return describeItem(content.channel);
}

export function getCatchupTarget({
  channel,
  range,
  programmeTitle,
}: PlaybackContent & { kind: 'catchup' }): CatchupTarget {
  return { ...describeItem(channel), programme: { ...range, title: programmeTitle } };
}
