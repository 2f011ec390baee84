import { and, eq, inArray, sql } from 'drizzle-orm';

import { selectValues, type Database } from '../database';
import { categoryPreferences } from './schema.categoryPreferences';

export type CategoryPreference = typeof categoryPreferences.$inferSelect;
export type CategoryPreferenceChanges = Partial<
  Omit<CategoryPreference, 'playlistId' | 'categoryId'>
>;

export function listCategoryPreferences(
  database: Database,
  playlistId: string
): Promise<CategoryPreference[]> {
  return database
    .select()
    .from(categoryPreferences)
    .where(eq(categoryPreferences.playlistId, playlistId))
    .all();
}

export async function updateCategoryPreferences(
  database: Database,
  playlistId: string,
  categoryIds: string[],
  changes: CategoryPreferenceChanges
): Promise<void> {
  await database.batch([
    database.run(sql`
      INSERT OR IGNORE INTO ${categoryPreferences} (playlist_id, category_id)
      SELECT ${playlistId}, value FROM ${selectValues(categoryIds)}`),
    database
      .update(categoryPreferences)
      .set(changes)
      .where(
        and(
          eq(categoryPreferences.playlistId, playlistId),
          inArray(categoryPreferences.categoryId, selectValues(categoryIds))
        )
      ),
  ]);
}
