import { and, asc, eq, gt } from 'drizzle-orm';

import {
  createChoiceKeys,
  createMatchKeys,
  GROUP_KEY_PREFIX,
  type GuideChoice,
  type GuideChoices,
  type MatchableChannel,
} from '~/iptv/xmltv/matchKeys';
import { getArchiveDurationSec, getShiftSec } from '~/iptv/xmltv/programmes';

import { createBatchPipeline, createBulkInsert } from '../bulkInsert';
import { categories, items } from '../catalog/schema';
import type { CatalogScope } from '../catalog/scope';
import type { Database } from '../database';
import { dropIndexes } from '../dropIndexes';
import { createJsonSelection, readJsonRows } from '../jsonRows';
import { runTransaction } from '../transaction';

/** Decides which channels need their programmes. Locks do not count, as an unlock is immediate. */
export type GuideSelection = {
  catalogScope: CatalogScope;
  /** Groups that are needed even while hidden, such as favorites. */
  referencedGroupKeys: ReadonlySet<string>;
  choices: GuideChoices;
};

type PlaylistChannel = MatchableChannel & { position: number; categoryId: string };

const CHANNEL_SELECTION = createJsonSelection<PlaylistChannel>({
  position: items.position,
  providerName: items.providerName,
  groupKey: items.groupKey,
  code: items.code,
  isRadio: items.isRadio,
  epgChannelId: items.epgChannelId,
  streamOptions: items.streamOptions,
  categoryId: categories.id,
});

// Bounds the names that one task parses.
const CHANNELS_PER_QUERY = 150;

// A visible version can take its guide from the id of a hidden one.
const EXTEND_NEED_TO_GROUPS = `
  UPDATE matches SET is_needed = true
  WHERE NOT is_needed AND group_key IN (SELECT group_key FROM matches WHERE is_needed)`;

/** Copies the match keys of every channel of the catalog, so that SQLite can do the matching. */
export function copyPlaylistKeys(selection: GuideSelection, database: Database): Promise<void> {
  const keyInsert = createBulkInsert(database, 'playlist_keys', [
    'item_position',
    'priority',
    'key',
  ]);
  const matchInsert = createBulkInsert(database, 'matches', [
    'position',
    'group_key',
    'is_manual',
    'is_needed',
    'shift_sec',
    'archive_duration_sec',
  ]);
  const pipeline = createBatchPipeline([matchInsert, keyInsert]);
  const hiddenCategoryIds = new Set(selection.catalogScope.hiddenCategoryIds);
  let matchCount = 0;

  function addMatch(channel: PlaylistChannel, choice?: GuideChoice): void {
    const { groupKey, streamOptions } = channel;
    const position = ++matchCount;
    matchInsert.addRow([
      position,
      groupKey,
      choice !== undefined,
      !hiddenCategoryIds.has(channel.categoryId) || selection.referencedGroupKeys.has(groupKey),
      getShiftSec(streamOptions),
      getArchiveDurationSec(streamOptions),
    ]);
    const keys = choice ? createChoiceKeys(choice) : createMatchKeys(channel);
    // Ids precede the group key, so among versions the difference ranks every id before any name.
    const groupKeyIndex = keys.indexOf(GROUP_KEY_PREFIX + groupKey);
    keys.forEach((key, index) => {
      if (index !== groupKeyIndex) keyInsert.addRow([position, index - groupKeyIndex, key]);
    });
  }

  return runTransaction(database, async () => {
    const indexStatements = await dropIndexes(database, ['playlist_keys_by_key']);
    let lastPosition: number | undefined = 0;
    while (lastPosition !== undefined) {
      const channels = await listChannelsAfter(selection.catalogScope, lastPosition);
      for (const channel of channels) {
        // The automatic match is stored too, so that clearing a choice applies at once.
        addMatch(channel);
        const choice = selection.choices.get(channel.groupKey);
        if (choice) addMatch(channel, choice);
      }
      await pipeline.startBatch();
      lastPosition = channels.at(-1)?.position;
    }
    await pipeline.waitForBatch();
    for (const statement of [...indexStatements, EXTEND_NEED_TO_GROUPS])
      await database.executeSql(statement);
  });
}

function listChannelsAfter(scope: CatalogScope, lastPosition: number): Promise<PlaylistChannel[]> {
  const query = scope.database
    .select(CHANNEL_SELECTION)
    .from(items)
    .crossJoin(categories)
    .where(
      and(
        eq(items.kind, 'live'),
        gt(items.position, lastPosition),
        eq(categories.position, items.categoryPosition)
      )
    )
    .orderBy(asc(items.position))
    .limit(CHANNELS_PER_QUERY);
  return readJsonRows(query);
}
