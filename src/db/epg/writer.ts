import { assertWithinLimit, type ImportLimits } from '~/iptv/limits';
import { createIdKeys, createNameKey } from '~/iptv/xmltv/matchKeys';
import type { XmltvChannel, XmltvProgramme } from '~/iptv/xmltv/scanner';

import { createBulkInsert } from '../bulkInsert';
import { ENTRIES_PER_TRANSACTION, MAX_CHUNKS_PER_TRANSACTION } from '../catalog/writer';
import type { Database } from '../database';
import { runTransaction } from '../transaction';

export type EpgWriter = {
  addChannel(channel: XmltvChannel): void;
  addProgramme(programme: XmltvProgramme): void;
  /**
   * True for a declared channel that shares no key with the playlist. An undeclared channel can
   * still match by name, so its programmes are written, and `finalizeEpg` decides.
   */
  isChannelUnmatched(channelId: string): boolean;
  /** Await it after each chunk of input. */
  flushIfNeeded(): Promise<void>;
  flushRows(): Promise<void>;
  /** Removes the programmes of a source that could not be read to its end. */
  deleteWrittenProgrammes(): Promise<void>;
};

const SELECT_MATCHED_POSITIONS = `
  SELECT DISTINCT channel_position FROM channel_keys
  WHERE rowid > ? AND EXISTS (SELECT 1 FROM playlist_keys WHERE key = channel_keys.key)`;

const SELECT_LAST_ROWIDS = `
  SELECT (SELECT max(position) FROM channels), (SELECT max(rowid) FROM channel_keys)`;

/** Writes one XMLTV source. `database` must already hold the playlist's keys. */
export async function createEpgWriter(
  database: Database,
  limits: ImportLimits
): Promise<EpgWriter> {
  const channelInsert = createBulkInsert(database, 'channels', ['position', 'id']);
  const keyInsert = createBulkInsert(database, 'channel_keys', ['key', 'channel_position']);
  const programmeInsert = createBulkInsert(database, 'programmes', [
    'channel_position',
    'start_sec',
    'end_sec',
    'title',
    'description',
    'catchup_id',
  ]);

  const [lastRowids] = await database.executeSql(SELECT_LAST_ROWIDS);
  const firstPosition = Number(lastRowids?.[0]) + 1;
  let checkedKeyCount = Number(lastRowids?.[1]);
  let keyCount = checkedKeyCount;
  let entryCount = 0;
  let writtenEntryCount = 0;
  let pendingChunkCount = 0;
  let uncheckedIds: string[] = [];
  const positionsById = new Map<string, number>();
  const matchedPositions = new Set<number>();
  const unmatchedIds = new Set<string>();

  function addKeys(keys: string[], position: number): void {
    for (const key of keys) keyInsert.addRow([key, position]);
    keyCount += keys.length;
  }

  function getChannelPosition(id: string): number {
    let position = positionsById.get(id);
    if (position === undefined) {
      position = firstPosition + positionsById.size;
      positionsById.set(id, position);
      channelInsert.addRow([position, id]);
      addKeys(createIdKeys(id), position);
    }
    return position;
  }

  async function checkNewChannels(): Promise<void> {
    for (const [position] of await database.executeSql(SELECT_MATCHED_POSITIONS, [checkedKeyCount]))
      matchedPositions.add(Number(position));
    for (const id of uncheckedIds) {
      if (matchedPositions.has(getChannelPosition(id))) unmatchedIds.delete(id);
      else unmatchedIds.add(id);
    }
    checkedKeyCount = keyCount;
    uncheckedIds = [];
  }

  async function flushRows(): Promise<void> {
    assertWithinLimit(limits, 'maxEntryCount', entryCount);
    writtenEntryCount = entryCount;
    pendingChunkCount = 0;
    const batches = [channelInsert, keyInsert, programmeInsert].map((insert) => insert.takeBatch());
    await runTransaction(database, async () => {
      for (const insertBatch of batches) await insertBatch();
    });
    await checkNewChannels();
  }

  return {
    addChannel({ id, displayNames }) {
      entryCount++;
      addKeys(displayNames.map(createNameKey), getChannelPosition(id));
      uncheckedIds.push(id);
    },
    addProgramme({ channelId, startSec, endSec, title, description, catchupId }) {
      entryCount++;
      const position = getChannelPosition(channelId);
      programmeInsert.addRow([
        position,
        startSec,
        endSec ?? startSec,
        title,
        description,
        catchupId,
      ]);
    },
    isChannelUnmatched: (channelId) => unmatchedIds.has(channelId),
    async flushIfNeeded() {
      const isBatchFull = entryCount - writtenEntryCount >= ENTRIES_PER_TRANSACTION;
      if (isBatchFull || ++pendingChunkCount === MAX_CHUNKS_PER_TRANSACTION) await flushRows();
    },
    flushRows,
    async deleteWrittenProgrammes() {
      await database.executeSql('DELETE FROM programmes WHERE channel_position >= ?', [
        firstPosition,
      ]);
    },
  };
}
