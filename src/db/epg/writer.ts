import { assertWithinLimit, type ImportLimits } from '~/iptv/limits';
import { createIdKeys, createNameKeys } from '~/iptv/xmltv/matchKeys';
import type { XmltvChannel, XmltvProgramme } from '~/iptv/xmltv/scanner';

import { CHUNKS_PER_BATCH, createBulkInsert } from '../bulkInsert';
import type { Database } from '../database';

export type EpgWriter = {
  addChannel(channel: XmltvChannel): void;
  /** The next flush drops `programme` unless its channel shares a key with the playlist by then. */
  addProgramme(programme: XmltvProgramme): void;
  /** Drops a programme unread, and returns true, if its channel is already known not to match. */
  skipProgramme(channelId: string): boolean;
  /**
   * Returns the channels that matched only after their programmes were dropped, and accepts their
   * programmes from now on. None of those is written yet. Call it after `flushRows`.
   */
  takeLateMatchedIds(): Set<string>;
  /** Await it after each chunk of input. */
  flushIfNeeded(): Promise<void>;
  flushRows(): Promise<void>;
};

type GuideChannel = {
  position: number;
  /** `unchecked` while the channel has keys that the next flush compares with the playlist's. */
  status: 'unchecked' | 'matched' | 'unmatched';
  hasDroppedProgrammes: boolean;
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
  const channelsById = new Map<string, GuideChannel>();
  let programmeCount = 0;
  let chunkCount = 0;
  let uncheckedKeys: { id: string; key: string }[] = [];
  let pendingProgrammes: { channel: GuideChannel; row: unknown[] }[] = [];

  function addKeys(id: string, channel: GuideChannel, keys: string[]): void {
    for (const key of keys) {
      keyInsert.addRow([key, channel.position]);
      if (channel.status === 'matched') continue;
      channel.status = 'unchecked';
      uncheckedKeys.push({ id, key });
    }
  }

  function getChannel(id: string): GuideChannel {
    let channel = channelsById.get(id);
    if (!channel) {
      const position = firstPosition + channelsById.size;
      channel = { position, status: 'unchecked', hasDroppedProgrammes: false };
      channelsById.set(id, channel);
      channelInsert.addRow([position, id]);
      addKeys(id, channel, createIdKeys(id));
    }
    return channel;
  }

  async function checkNewKeys(): Promise<void> {
    if (uncheckedKeys.length === 0) return;
    const rows = await database.executeSql(SELECT_MATCHED_IDS, [JSON.stringify(uncheckedKeys)]);
    const matchedIds = new Set(rows.flat());
    for (const { id } of uncheckedKeys)
      getChannel(id).status = matchedIds.has(id) ? 'matched' : 'unmatched';
    uncheckedKeys = [];
  }

  async function flushRows(): Promise<void> {
    await checkNewKeys();
    for (const { channel, row } of pendingProgrammes) {
      if (dropUnmatchedProgramme(channel)) continue;
      programmeInsert.addRow(row);
      programmeCount++;
    }
    pendingProgrammes = [];

    assertWithinLimit(limits, 'maxEntryCount', channelsById.size + programmeCount);
    const batches = [channelInsert, keyInsert, programmeInsert].map((insert) => insert.takeBatch());
    for (const insertBatch of batches) await insertBatch();
  }

  return {
    addChannel(channel) {
      addKeys(channel.id, getChannel(channel.id), createNameKeys(channel));
    },
    addProgramme({ channelId, startSec, endSec, title, description, catchupId }) {
      const channel = getChannel(channelId);
      const row = [channel.position, startSec, endSec ?? startSec, title, description, catchupId];
      pendingProgrammes.push({ channel, row });
    },
    skipProgramme: (channelId) => dropUnmatchedProgramme(getChannel(channelId)),
    takeLateMatchedIds() {
      const ids = new Set<string>();
      for (const [id, channel] of channelsById) {
        if (channel.status !== 'matched' || !channel.hasDroppedProgrammes) continue;
        channel.hasDroppedProgrammes = false;
        ids.add(id);
      }
      return ids;
    },
    async flushIfNeeded() {
      if (++chunkCount % CHUNKS_PER_BATCH === 0) await flushRows();
    },
    flushRows,
  };
}

/** After one dropped programme, all later ones are dropped too, so a second pass repeats none. */
function dropUnmatchedProgramme(channel: GuideChannel): boolean {
  if (channel.status === 'unmatched') channel.hasDroppedProgrammes = true;
  return channel.hasDroppedProgrammes;
}
