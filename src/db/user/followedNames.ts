import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { itemReferences } from './schema.itemReferences';
import { followedNames, reminders } from './schema.reminders';

/** In the order in which they were added. */
export async function listFollowedNames(database: Database, playlistId: string): Promise<string[]> {
  const rows = await database
    .select()
    .from(followedNames)
    .where(eq(followedNames.playlistId, playlistId))
    .orderBy(sql`rowid`);
  return rows.map(({ name }) => name);
}

export async function insertFollowedName(
  database: Database,
  playlistId: string,
  name: string
): Promise<void> {
  await database.insert(followedNames).values({ playlistId, name }).onConflictDoNothing();
}

/** Also deletes the reminders that the name has added. */
export async function deleteFollowedName(
  database: Database,
  playlistId: string,
  name: string
): Promise<void> {
  const referenceIds = database
    .select({ id: itemReferences.id })
    .from(itemReferences)
    .where(eq(itemReferences.playlistId, playlistId));
  await database.batch([
    database
      .delete(followedNames)
      .where(and(eq(followedNames.playlistId, playlistId), eq(followedNames.name, name))),
    database
      .delete(reminders)
      .where(and(inArray(reminders.referenceId, referenceIds), eq(reminders.followedName, name))),
  ]);
}
