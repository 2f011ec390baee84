import chunk from 'lodash/chunk';

import { assertWithinLimit, type ImportLimits } from '~/iptv/limits';
import { getSearchWords } from '~/iptv/searchText';
import {
  createExactKey,
  createIdKeys,
  createNameKeys,
  getGuideCountry,
} from '~/iptv/xmltv/matchKeys';
import type { XmltvChannel, XmltvProgramme } from '~/iptv/xmltv/scanner';

import { createBatchPipeline, createBulkInsert, INPUT_BYTES_PER_BATCH } from '../bulkInsert';
import type { Database } from '../database';
import { repairSchedules } from './repairSchedules';
import { getCompleteRange, getPreviewRange } from './storedRanges';

export type EpgWriter = {
  addChannel(channel: XmltvChannel): void;
  /** Returns true for a programme that is known not to be stored. Call it before `addProgramme`. */
  skipProgramme(channelId: string, startSec: number, endSec: number): boolean;
  addProgramme(programme: XmltvProgramme): void;
  /**
   * Returns the channels that matched only after their programmes were dropped, and accepts their
   * programmes from now on. Call it after `flushRows`.
   */
  takeLateMatchedIds(): Set<string>;
  /** Await it after each chunk of input. A guide has about one byte for each character. */
  flushIfNeeded(chunkLength: number): Promise<void>;
  /** Starts writing the rows added so far. */
  flushRows(): Promise<void>;
  waitForBatch(): Promise<void>;
  finishWriting(): Promise<void>;
};

type GuideChannel = XmltvChannel & {
  position: number;
  /** `hidden` when it shares keys only with playlist channels that need no programmes. */
  match: 'none' | 'hidden' | 'needed';
  /** It has keys that the next flush compares with the playlist's. */
  isUnchecked: boolean;
  hasProgrammes: boolean;
  hasDroppedProgrammes: boolean;
  lastEndSec: number;
  /** A programme was out of order, overlapped another one or had no stop time. */
  needsRepair: boolean;
};

const MAX_PREVIEW_PROGRAMME_COUNT = 200_000;
// Bounds the names that one task parses. A chunk of input can hold 1,000 channels.
const CHANNELS_PER_BATCH = 100;

// Thousands of playlist channels can share a key, and each lookup stops at its first row.
const SELECT_MATCHED_IDS = `
  SELECT value->>'id', max(EXISTS (
    SELECT 1 FROM playlist_keys CROSS JOIN matches ON matches.position = item_position
    WHERE playlist_keys.key = value->>'key' AND is_needed
  ))
  FROM json_each(?) WHERE value->>'key' IN (SELECT key FROM playlist_keys)
  GROUP BY 1`;

/** Writes one XMLTV source. `database` must already hold the playlist's keys. */
export async function createEpgWriter(
  database: Database,
  limits: ImportLimits,
  nowSec: number
): Promise<EpgWriter> {
  const channelInsert = createBulkInsert(database, 'channels', [
    'position',
    'id',
    'name',
    'country',
    'search_text',
  ]);
  const keyInsert = createBulkInsert(database, 'channel_keys', ['key', 'channel_position']);
  const programmeInsert = createBulkInsert(database, 'programmes', [
    'channel_position',
    'start_sec',
    'end_sec',
    'title',
    'description',
    'catchup_id',
    'translations',
    'utc_offset_minutes',
  ]);
  const pipeline = createBatchPipeline([channelInsert, keyInsert, programmeInsert]);
  const completeRange = getCompleteRange(nowSec);
  const previewRange = getPreviewRange(nowSec);

  const [lastKey] = await database.executeSql('SELECT max(channel_position) FROM channel_keys');
  const firstPosition = Number(lastKey?.[0]) + 1;
  const channelsById = new Map<string, GuideChannel>();
  let programmeCount = 0;
  let previewCount = 0;
  let unflushedLength = 0;
  let uncheckedKeys: { id: string; key: string }[] = [];
  const newElements: XmltvChannel[] = [];
  const uncheckedProgrammes: XmltvProgramme[] = [];

  function addKeys(channel: GuideChannel, keys: string[]): void {
    for (const key of keys) {
      keyInsert.addRow([key, channel.position]);
      if (channel.match === 'needed') continue;
      channel.isUnchecked = true;
      uncheckedKeys.push({ id: channel.id, key });
    }
  }

  function getChannel(id: string): GuideChannel {
    let channel = channelsById.get(id);
    if (!channel) {
      channel = {
        id,
        displayNames: [],
        position: firstPosition + channelsById.size,
        match: 'none',
        isUnchecked: true,
        hasProgrammes: false,
        hasDroppedProgrammes: false,
        lastEndSec: 0,
        needsRepair: false,
      };
      channelsById.set(id, channel);
      addKeys(channel, createIdKeys(id));
    }
    return channel;
  }

  function skipProgramme(channelId: string, startSec: number, endSec: number): boolean {
    if (startSec >= completeRange.endSec || endSec <= completeRange.startSec) return true;
    const channel = getChannel(channelId);
    // After one dropped programme, the second pass writes the channel's whole schedule.
    if (!channel.hasDroppedProgrammes && (channel.match === 'needed' || channel.isUnchecked))
      return false;
    const isPreview = startSec < previewRange.endSec && endSec > previewRange.startSec;
    const isStored =
      isPreview && channel.match === 'none' && previewCount++ < MAX_PREVIEW_PROGRAMME_COUNT;
    if (!isStored) channel.hasDroppedProgrammes = true;
    return !isStored;
  }

  function writeProgramme(channel: GuideChannel, programme: XmltvProgramme): void {
    const { startSec, endSec } = programme;
    if (endSec === null || startSec < channel.lastEndSec) channel.needsRepair = true;
    if (channel.match === 'needed') programmeCount++;
    channel.hasProgrammes = true;
    channel.lastEndSec = endSec ?? startSec;
    programmeInsert.addRow([
      channel.position,
      startSec,
      channel.lastEndSec,
      programme.title,
      programme.description,
      programme.catchupId,
      programme.translations,
      programme.utcOffsetMinutes,
    ]);
  }

  async function writeInBatches<Item>(
    items: Item[],
    writeItem: (item: Item) => void
  ): Promise<void> {
    for (const batch of chunk(items, CHANNELS_PER_BATCH)) {
      batch.forEach(writeItem);
      await pipeline.startBatch();
    }
  }

  async function checkNewKeys(): Promise<void> {
    if (uncheckedKeys.length === 0) return;
    const rows = await database.executeSql(SELECT_MATCHED_IDS, [JSON.stringify(uncheckedKeys)]);
    for (const [id, isNeeded] of rows)
      getChannel(String(id)).match = isNeeded ? 'needed' : 'hidden';
    for (const { id } of uncheckedKeys) getChannel(id).isUnchecked = false;
    uncheckedKeys = [];

    for (const programme of uncheckedProgrammes.splice(0)) {
      const { channelId, startSec, endSec } = programme;
      if (!skipProgramme(channelId, startSec, endSec ?? startSec))
        writeProgramme(getChannel(channelId), programme);
    }
  }

  async function flushRows(): Promise<void> {
    unflushedLength = 0;
    await writeInBatches(newElements.splice(0), (element) =>
      addKeys(getChannel(element.id), createNameKeys(element))
    );
    await checkNewKeys();
    assertWithinLimit(limits, 'maxEntryCount', channelsById.size + programmeCount);
    await pipeline.startBatch();
  }

  function writeChannel(channel: GuideChannel): void {
    const { position, id, displayNames } = channel;
    const name = displayNames[0] ?? id;
    const searchText = [...displayNames, id].map((text) => getSearchWords(text).join('')).join(' ');
    channelInsert.addRow([position, id, name, getGuideCountry(channel), searchText]);
    keyInsert.addRow([createExactKey({ id, name }), position]);
  }

  return {
    addChannel(element) {
      const channel = getChannel(element.id);
      if (channel.displayNames.length === 0) channel.displayNames = element.displayNames;
      newElements.push(element);
    },
    skipProgramme,
    addProgramme(programme) {
      const channel = getChannel(programme.channelId);
      if (channel.isUnchecked) uncheckedProgrammes.push(programme);
      else writeProgramme(channel, programme);
    },
    takeLateMatchedIds() {
      const ids = new Set<string>();
      for (const [id, channel] of channelsById) {
        if (channel.match !== 'needed' || !channel.hasDroppedProgrammes) continue;
        channel.hasDroppedProgrammes = false;
        ids.add(id);
      }
      return ids;
    },
    async flushIfNeeded(chunkLength) {
      unflushedLength += chunkLength;
      if (unflushedLength >= INPUT_BYTES_PER_BATCH) await flushRows();
    },
    flushRows,
    waitForBatch: pipeline.waitForBatch,
    async finishWriting() {
      const channels = [...channelsById.values()].filter(
        (channel) => channel.hasProgrammes || channel.hasDroppedProgrammes
      );
      await writeInBatches(channels, writeChannel);
      await pipeline.waitForBatch();
      const irregularChannels = channels.filter(({ needsRepair }) => needsRepair);
      await repairSchedules(
        database,
        irregularChannels.map(({ position }) => position)
      );
    },
  };
}
