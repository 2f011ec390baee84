import type { ComponentType, Ref } from 'react';

export type EngineName = 'native' | 'alt';

export type StreamSource = { uri: string; headers: Record<string, string> };

export const PICTURE_MODES = ['fit', 'fill', '16:9', '4:3'] as const;

/** `fill` crops the picture to its frame. A ratio stretches the picture to that ratio. */
export type PictureMode = (typeof PICTURE_MODES)[number];

export type MediaTrack = {
  /** Unique among the stream's tracks of one kind. */
  id: string;
  /** Empty when the stream does not name the track. */
  label: string;
  /** A language code or name, as the engine reports it. */
  language: string | null;
};

/** An engine emits no event of a source that it has been told to close. */
export type PlayerEngineEvent =
  /** Once per source, when the stream is ready at `startPositionSec`, also while paused. */
  | { type: 'started' }
  /**
   * Directly after `started`, then at least once a second while playing. `durationSec` is null
   * when it is unknown.
   */
  | { type: 'progress'; positionSec: number; durationSec: number | null }
  /** Replaces `progress` while no stream has started: Android suspends timers in the background. */
  | { type: 'tick' }
  /** `defaultAudioTrackId` is the track that plays while `audioTrackId` is null. */
  | {
      type: 'tracks-changed';
      audioTracks: MediaTrack[];
      subtitleTracks: MediaTrack[];
      defaultAudioTrackId: string | null;
    }
  /** The system paused or resumed playback: lock screen, picture-in-picture, headphones, a call. */
  | { type: 'paused-changed'; isPaused: boolean }
  | { type: 'picture-in-picture-changed'; isActive: boolean }
  | { type: 'ended' }
  | { type: 'failed' }
  /** The engine has no decoder for the video or the selected audio, and would play without it. */
  | { type: 'unsupported' }
  /** Once after each change of `source` to null, when the engine can take the next one. */
  | { type: 'released' };

export type PlayerEngineHandle = {
  /** The system reports no denial: `picture-in-picture-changed` just does not follow. */
  startPictureInPicture(): void;
};

/** An engine fills its parent, and closes its stream when it unmounts. */
export type PlayerEngineProps = {
  /** Each new object opens a stream. Two sources always have null and `released` between them. */
  source: StreamSource | null;
  /** While `source` is null, keeps picture-in-picture and background playback for the next one. */
  expectsSource: boolean;
  /** Read when `source` opens. */
  startPositionSec: number;
  /** With the `adjustments` capability, read when `source` opens. A positive delay is later. */
  audioDelayMs: number;
  /** With the `adjustments` capability, read when `source` opens. */
  subtitleScalePercent: number;
  pictureMode: PictureMode;
  /** Each new object is one seek. Null until the current source has started. */
  seekRequest: { positionSec: number } | null;
  isPaused: boolean;
  rate: number;
  /** Null keeps the stream's default track. */
  audioTrackId: string | null;
  /** Null turns embedded subtitles off. */
  subtitleTrackId: string | null;
  /** With the `subtitleFiles` capability, a file that is displayed instead of `subtitleTrackId`. */
  subtitleUri: string | null;
  /** Null turns off lock-screen controls and automatic picture-in-picture. */
  nowPlaying: { title: string; subtitle: string | null } | null;
  /** Turns off automatic picture-in-picture, whose window would be black. */
  isAudioOnly: boolean;
  onEvent: (event: PlayerEngineEvent) => void;
  /** Set by an engine with the `pictureInPicture` capability. */
  ref?: Ref<PlayerEngineHandle>;
};

export type PlayerService = {
  engines: Record<EngineName, ComponentType<PlayerEngineProps>>;
  /** The system's route picker, which fills its parent. Absent on platforms without AirPlay. */
  AirPlayButton?: ComponentType<{ color: string; activeColor: string }>;
  /** Opens the system screen that allows picture-in-picture. */
  openPictureInPictureSettings(): Promise<void>;
  /** Resolves to false when the viewer cancels. Rejects when no installed app plays videos. */
  openInAnotherApp(uri: string): Promise<boolean>;
  isScreenReaderEnabled(): Promise<boolean>;
};
