import { and, asc, desc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import type { GuideChoice, GuideChoices } from '~/iptv/xmltv/matchKeys';
import type { PictureMode } from '~/services/player';

import type { LiveChannel } from '../catalog/items';
import type { Database } from '../database';
import { saveReference, selectGroupReferenceIds } from './itemReferences';
import { describeItem } from './itemTargets';
import { channelPreferences } from './schema.channelPreferences';
import { itemReferences } from './schema.itemReferences';

export type ChannelPreferences = typeof channelPreferences.$inferSelect & { versionId: string };

function matchChannel(playlistId: string, channel: LiveChannel): SQL {
  const referenceIds = selectGroupReferenceIds(playlistId, [describeItem(channel)]);
  return inArray(channelPreferences.referenceId, referenceIds);
}

export function findChannelPreferences(
  database: Database,
  playlistId: string,
  channel: LiveChannel
): Promise<ChannelPreferences | undefined> {
  return (
    database
      .select({ ...getTableColumns(channelPreferences), versionId: itemReferences.itemId })
      .from(channelPreferences)
      .innerJoin(itemReferences, eq(itemReferences.id, channelPreferences.referenceId))
      .where(matchChannel(playlistId, channel))
      // A refresh can merge two channels that each have a row.
      .orderBy(desc(channelPreferences.referenceId))
      .get()
  );
}

async function savePreferences(
  database: Database,
  playlistId: string,
  channel: LiveChannel,
  changes: Partial<Pick<ChannelPreferences, 'pictureMode' | 'guideChoice'>>
): Promise<void> {
  const stored = await findChannelPreferences(database, playlistId, channel);
  const referenceId =
    stored?.referenceId ?? (await saveReference(database, playlistId, describeItem(channel)));
  await database
    .insert(channelPreferences)
    .values({ referenceId, ...changes })
    .onConflictDoUpdate({ target: channelPreferences.referenceId, set: changes });
}

export function savePictureMode(
  database: Database,
  playlistId: string,
  channel: LiveChannel,
  pictureMode: PictureMode
): Promise<void> {
  return savePreferences(database, playlistId, channel, { pictureMode });
}

/** A null `guideChoice` returns `channel` to automatic matching. */
export function saveGuideChoice(
  database: Database,
  playlistId: string,
  channel: LiveChannel,
  guideChoice: GuideChoice | null
): Promise<void> {
  return savePreferences(database, playlistId, channel, { guideChoice });
}

export async function listGuideChoices(
  database: Database,
  playlistId: string
): Promise<GuideChoices> {
  const rows = await database
    .select({ groupKey: itemReferences.groupKey, choice: channelPreferences.guideChoice })
    .from(channelPreferences)
    .crossJoin(itemReferences)
    .where(
      and(
        eq(itemReferences.id, channelPreferences.referenceId),
        eq(itemReferences.playlistId, playlistId)
      )
    )
    .orderBy(asc(channelPreferences.referenceId));
  const choices = new Map<string, GuideChoice>();
  // As in `findChannelPreferences`, the last row of a group applies.
  for (const { groupKey, choice } of rows) {
    if (groupKey === null) continue;
    if (choice) choices.set(groupKey, choice);
    else choices.delete(groupKey);
  }
  return choices;
}

/** A null `version` returns `channel` to the automatic selection. */
export async function saveChosenVersion(
  database: Database,
  playlistId: string,
  channel: LiveChannel,
  version: LiveChannel | null
): Promise<void> {
  const stored = await findChannelPreferences(database, playlistId, channel);
  const referenceId = await saveReference(database, playlistId, describeItem(version ?? channel));
  await database.batch([
    database.delete(channelPreferences).where(matchChannel(playlistId, channel)),
    database.insert(channelPreferences).values({
      referenceId,
      hasChosenVersion: version !== null,
      chosenQuality: version?.quality,
      pictureMode: stored?.pictureMode,
      guideChoice: stored?.guideChoice,
    }),
  ]);
}

/** Lists the channel groups that the viewer has any data for, such as a favorite or a reminder. */
export async function listReferencedGroupKeys(
  database: Database,
  playlistId: string
): Promise<string[]> {
  const rows = await database
    .selectDistinct({ groupKey: itemReferences.groupKey })
    .from(itemReferences)
    .where(and(eq(itemReferences.playlistId, playlistId), eq(itemReferences.itemType, 'live')));
  return rows.flatMap(({ groupKey }) => groupKey ?? []);
}
