import { sql } from 'drizzle-orm';

import { createChoiceKeys, type GuideChoices } from '~/iptv/xmltv/matchKeys';

import { items } from '../catalog/schema';
import { matchVisible } from '../catalog/scope';
import { selectValues, type Database } from '../database';
import type { GuideSelection } from './playlistKeys';
import { countScheduledChannels } from './programmes';

const SELECT_SKIPPED_GROUP_KEYS = `
  SELECT json_group_array(DISTINCT group_key) FROM channels
  CROSS JOIN matches ON channel_position = channels.position WHERE NOT is_complete`;

const SELECT_VERSION_1_CHANNEL = `
  SELECT 1 FROM channels WHERE is_complete AND NOT EXISTS (SELECT 1 FROM matches) LIMIT 1`;

// The parameter holds the keys of each choice.
const SELECT_CHOSEN_PREVIEW_ENDS = `
  SELECT (SELECT max(end_sec) FROM programmes WHERE channel_position = position)
  FROM json_each(?) AS choice CROSS JOIN channels ON position = (
    SELECT channel_position FROM json_each(choice.value) AS match_key
    CROSS JOIN channel_keys ON channel_keys.key = match_key.value ORDER BY match_key.key
  ) WHERE NOT is_complete`;

/** Such a guide has no `matches`, so Search finds only the channels that it matches by id. */
export async function isVersion1Guide(database: Database): Promise<boolean> {
  return (await database.executeSql(SELECT_VERSION_1_CHANNEL)).length > 0;
}

/** True when the viewer has shown, favorited or chosen a channel whose programmes the import skipped. */
export async function lacksSelectedChannels(
  database: Database,
  { catalogScope, referencedGroupKeys, choices }: GuideSelection
): Promise<boolean> {
  if ((await listChosenPreviewEnds(database, choices)).length > 0) return true;
  const [skippedKeysJson] = (await database.executeSql(SELECT_SKIPPED_GROUP_KEYS)).flat();
  const neededRows = await catalogScope.database.values(sql`
    SELECT 1 FROM json_each(${skippedKeysJson}) AS skipped CROSS JOIN items ON group_key = skipped.value
    WHERE ${matchVisible(catalogScope, items)} OR group_key IN ${selectValues([...referencedGroupKeys])}
    LIMIT 1`);
  return neededRows.length > 0;
}

/** True when most matched channels, or one that was chosen since the import, end by `timeSec`. */
export async function endsBy(
  database: Database,
  choices: GuideChoices,
  timeSec: number
): Promise<boolean> {
  const previewEnds = await listChosenPreviewEnds(database, choices);
  if (previewEnds.some((endSec) => endSec <= timeSec)) return true;
  const matchedCount = await countScheduledChannels(database, 0);
  return (await countScheduledChannels(database, timeSec)) < matchedCount / 2;
}

async function listChosenPreviewEnds(database: Database, choices: GuideChoices): Promise<number[]> {
  const keysJson = JSON.stringify([...choices.values()].map(createChoiceKeys));
  return (await database.executeSql(SELECT_CHOSEN_PREVIEW_ENDS, [keysJson])).flat().map(Number);
}
