import { and, asc, eq, gt, inArray } from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';

import { selectValues, type Database } from '../database';
import { unnamedPreferences } from './schema.categories';

type UnnamedPreference = typeof unnamedPreferences.$inferSelect;

const { playlistId: playlistIdColumn, categoryId } = unnamedPreferences;

export function listUnnamedPreferences(
  database: Database,
  playlistId: string,
  { afterId, limit }: { afterId: string; limit: number }
): Promise<UnnamedPreference[]> {
  return database
    .select()
    .from(unnamedPreferences)
    .where(and(eq(playlistIdColumn, playlistId), gt(categoryId, afterId)))
    .orderBy(asc(categoryId))
    .limit(limit);
}

export function createPreferenceDeletion(
  database: Database,
  playlistId: string,
  categoryIds: string[]
): BatchItem<'sqlite'> {
  return database
    .delete(unnamedPreferences)
    .where(and(eq(playlistIdColumn, playlistId), inArray(categoryId, selectValues(categoryIds))));
}
