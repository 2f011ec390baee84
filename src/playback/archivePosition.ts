import type { Archive } from './playbackItem';
import type { PlaybackState } from './playbackState';

/** An archive is requested from a whole minute, because an Xtream URL has no seconds. */
export const ARCHIVE_STEP_SEC = 60;

type ArchiveStart = Pick<
  PlaybackState,
  'source' | 'archiveOffsetSec' | 'startPositionSec' | 'positionSec'
>;

/** True for an archive whose streams have no duration, such as raw MPEG-TS. */
export function isUnseekableArchive({ item, streamDurationSec }: PlaybackState): boolean {
  return item?.archive !== undefined && streamDurationSec === null;
}

/** True when the engine cannot reach `positionSec` within the open stream of an archive. */
export function needsArchiveRequest(state: PlaybackState, positionSec: number): boolean {
  const { item, status, archiveOffsetSec, streamDurationSec } = state;
  const streamEndSec = archiveOffsetSec + (streamDurationSec ?? 0);
  const isInStream = positionSec >= archiveOffsetSec && positionSec < streamEndSec;
  return item?.archive !== undefined && !(status === 'started' && isInStream);
}

/** A forward seek in an archive stops at the last minute that has been broadcast. */
export function getSeekTargetSec(state: PlaybackState, targetSec: number, nowMs: number): number {
  const archive = state.item?.archive;
  if (!archive || targetSec <= state.positionSec) return targetSec;
  // Rounding up lets a short skip move in a stream that starts only at whole minutes.
  const roundedSec = isUnseekableArchive(state)
    ? Math.ceil(targetSec / ARCHIVE_STEP_SEC) * ARCHIVE_STEP_SEC
    : targetSec;
  const latestSec = Math.floor(nowMs / 1000) - archive.startSec - ARCHIVE_STEP_SEC;
  return Math.max(state.positionSec, Math.min(roundedSec, latestSec));
}

/** Requests the minute that holds `positionSec`. The engine seeks to the second where it can. */
export function getArchiveStart(
  state: PlaybackState,
  archive: Archive,
  nowMs: number
): ArchiveStart {
  const archiveOffsetSec = Math.floor(state.positionSec / ARCHIVE_STEP_SEC) * ARCHIVE_STEP_SEC;
  // At a resume, no stream has reported a duration yet. An engine that cannot seek plays from 0.
  const isResume = state.positionSec === state.item?.startPositionSec;
  const maySeek = isResume || !isUnseekableArchive(state);
  const startPositionSec = maySeek ? state.positionSec - archiveOffsetSec : 0;
  return {
    source: archive.getSource(archiveOffsetSec, Math.floor(nowMs / 1000)),
    archiveOffsetSec,
    startPositionSec,
    positionSec: archiveOffsetSec + startPositionSec,
  };
}
