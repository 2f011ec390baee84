import { asc, eq } from 'drizzle-orm';

import type { Database } from '../database';
import { channelLists } from './schema.favorites';

export type NamedList = typeof channelLists.$inferSelect;

export function listNamedLists(database: Database, playlistId: string): Promise<NamedList[]> {
  return database
    .select()
    .from(channelLists)
    .where(eq(channelLists.playlistId, playlistId))
    .orderBy(asc(channelLists.id))
    .all();
}

/** Creates a list, or renames the one that has `list.id`. */
export function saveNamedList(
  database: Database,
  list: typeof channelLists.$inferInsert
): Promise<NamedList> {
  return database
    .insert(channelLists)
    .values(list)
    .onConflictDoUpdate({ target: channelLists.id, set: { name: list.name } })
    .returning()
    .get();
}

/** A foreign key deletes the list's rows in `favorites`. */
export async function deleteNamedList(database: Database, listId: number): Promise<void> {
  await database.delete(channelLists).where(eq(channelLists.id, listId));
}
