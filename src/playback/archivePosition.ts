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

/** Rounds a forward seek up to a whole minute where necessary, so that a short skip also moves. */
export function roundSeekTarget(state: PlaybackState, targetSec: number): number {
  return isUnseekableArchive(state) && targetSec > state.positionSec
    ? Math.ceil(targetSec / ARCHIVE_STEP_SEC) * ARCHIVE_STEP_SEC
    : targetSec;
}

/** Requests the minute that holds `positionSec`. The engine seeks to the second where it can. */
export function getArchiveStart(
  state: PlaybackState,
  archive: Archive,
  nowMs: number
): ArchiveStart {
  const archiveOffsetSec = Math.floor(state.positionSec / ARCHIVE_STEP_SEC) * ARCHIVE_STEP_SEC;
  const startPositionSec = isUnseekableArchive(state) ? 0 : state.positionSec - archiveOffsetSec;
  return {
    source: archive.getSource(archiveOffsetSec, Math.floor(nowMs / 1000)),
    archiveOffsetSec,
    startPositionSec,
    positionSec: archiveOffsetSec + startPositionSec,
  };
}
