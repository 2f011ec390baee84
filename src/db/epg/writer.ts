import { assertWithinLimit, type ImportLimits } from '~/iptv/limits';
import { createIdKeys, createNameKey } from '~/iptv/xmltv/matchKeys';
import type { XmltvChannel, XmltvProgramme } from '~/iptv/xmltv/scanner';

import { CHUNKS_PER_BATCH, createBulkInsert } from '../bulkInsert';
import type { Database } from '../database';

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
};

const SELECT_MATCHED_IDS = `
  SELECT value->>'id' FROM json_each(?)
  WHERE EXISTS (SELECT 1 FROM playlist_keys WHERE playlist_keys.key = value->>'key')`;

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

  const [lastChannel] = await database.executeSql('SELECT max(position) FROM channels');
  const firstPosition = Number(lastChannel?.[0]) + 1;
  let entryCount = 0;
  let chunkCount = 0;
  let uncheckedKeys: { id: string; key: string }[] = [];
  const positionsById = new Map<string, number>();
  const declaredIds = new Set<string>();
  const matchedIds = new Set<string>();
  const unmatchedIds = new Set<string>();

  function addKeys(id: string, position: number, keys: string[]): void {
    for (const key of keys) {
      keyInsert.addRow([key, position]);
      uncheckedKeys.push({ id, key });
    }
  }

  function getChannelPosition(id: string): number {
    let position = positionsById.get(id);
    if (position === undefined) {
      position = firstPosition + positionsById.size;
      positionsById.set(id, position);
      channelInsert.addRow([position, id]);
      addKeys(id, position, createIdKeys(id));
    }
    return position;
  }

  async function checkNewKeys(): Promise<void> {
    if (uncheckedKeys.length === 0) return;
    const rows = await database.executeSql(SELECT_MATCHED_IDS, [JSON.stringify(uncheckedKeys)]);
    for (const [id] of rows) matchedIds.add(String(id));
    for (const { id } of uncheckedKeys)
      if (declaredIds.has(id) && !matchedIds.has(id)) unmatchedIds.add(id);
    uncheckedKeys = [];
  }

  async function flushRows(): Promise<void> {
    assertWithinLimit(limits, 'maxEntryCount', entryCount);
    const batches = [channelInsert, keyInsert, programmeInsert].map((insert) => insert.takeBatch());
    for (const insertBatch of batches) await insertBatch();
    await checkNewKeys();
  }

  return {
    addChannel({ id, displayNames }) {
      entryCount++;
      addKeys(id, getChannelPosition(id), displayNames.map(createNameKey));
      declaredIds.add(id);
      // A second declaration can add a name that matches.
      unmatchedIds.delete(id);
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
      if (++chunkCount % CHUNKS_PER_BATCH === 0) await flushRows();
    },
    flushRows,
  };
}
