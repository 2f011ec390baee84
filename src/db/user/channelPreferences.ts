import { desc, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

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

export async function savePictureMode(
  database: Database,
  playlistId: string,
  channel: LiveChannel,
  pictureMode: PictureMode
): Promise<void> {
  const stored = await findChannelPreferences(database, playlistId, channel);
  const referenceId =
    stored?.referenceId ?? (await saveReference(database, playlistId, describeItem(channel)));
  await database
    .insert(channelPreferences)
    .values({ referenceId, pictureMode })
    .onConflictDoUpdate({ target: channelPreferences.referenceId, set: { pictureMode } });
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
    }),
  ]);
}
