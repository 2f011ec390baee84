import type { EngineName, MediaTrack, PictureMode, PlayerEngineEvent } from '~/services/player';

import type { ChannelList } from './channelLists';
import type { PlaybackItem, Stream } from './playbackItem';
import type { PlaybackRequest } from './playbackRequest';
import type { Direction, RequestFailure, TrackKind } from './playbackState';

/** Only the controller dispatches these. */
type ControllerAction =
  | { type: 'request'; request: PlaybackRequest }
  | { type: 'load'; item: PlaybackItem; isProtected: boolean }
  | { type: 'continue'; channelList: ChannelList | undefined }
  | { type: 'replace-item'; request: PlaybackRequest; item: PlaybackItem }
  | { type: 'close' }
  | { type: 'stop' }
  | { type: 'lock' }
  | { type: 'protect' }
  | { type: 'remove-streams'; streams: Stream[] }
  | { type: 'release-stream' }
  | { type: 'reservation-changed'; isConnectionReserved: boolean }
  | { type: 'network-changed'; isOnline: boolean; isMetered: boolean }
  | { type: 'app-state-changed'; isInBackground: boolean }
  | { type: 'save-failed' }
  | { type: 'tick' };

export type PlaybackAction =
  | ControllerAction
  | { type: 'request-failed'; failure: RequestFailure }
  | { type: 'set-docked'; isDocked: boolean }
  | { type: 'show-video' }
  | { type: 'retry' }
  | { type: 'switch-engine'; engine: EngineName }
  | { type: 'set-paused'; isPaused: boolean }
  | { type: 'seek'; positionSec: number }
  | { type: 'skip'; direction: Direction }
  | { type: 'set-rate'; rate: number }
  | { type: 'choose-track'; kind: TrackKind; track: MediaTrack | null }
  | { type: 'choose-version'; versionId: string | null }
  | { type: 'set-picture-mode'; pictureMode: PictureMode }
  /** Without `audioDelayMs`, it applies a change of the stored subtitle size. */
  | { type: 'adjust-stream'; audioDelayMs?: number }
  | { type: 'set-sleep-timer'; durationMinutes: number | null }
  | { type: 'cancel-countdown' }
  | { type: 'engine-event'; event: PlayerEngineEvent };
