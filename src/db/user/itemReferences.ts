import { and, eq, getTableName, inArray, notInArray, sql, type SQL } from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';
import chunk from 'lodash/chunk';

import { selectValues, type Database } from '../database';
import type { ItemTarget } from './itemTargets';
import { itemReferences } from './schema.itemReferences';

export type ItemReference = typeof itemReferences.$inferSelect;

/** Without `mergesVersions`, each version of an item has its own data. A `CatalogScope` is one. */
export type Merging = { mergesVersions: boolean };

export const MERGED: Merging = { mergesVersions: true };

// Bounds the duration of one JavaScript task.
const REFERENCES_PER_BATCH = 50;

// Statements bind their targets as one JSON array, because a season can have thousands of episodes.
const TARGET_COLUMNS = sql`
  item_type, item_id, group_key, provider_name, category_name, year, tmdb_id, epg_channel_id,
  series_id, episode_key, season, number, title`;
const TARGET_VALUES = sql`
  value->>'itemType', value->>'itemId', value->>'groupKey', value->>'providerName',
  value->>'categoryName', value->>'year', value->>'tmdbId', value->>'epgChannelId',
  value->>'seriesId', value->>'episodeKey', value->>'season', value->>'number', value->>'title'`;

/** Returns the id of the reference of each target's version, and creates those that are missing. */
export async function saveReferences(
  database: Database,
  playlistId: string,
  targets: ItemTarget[]
): Promise<number[]> {
  const targetRows = sql`json_each(${JSON.stringify(targets)})`;
  const referenceId = sql`(
    SELECT min(item_references.id) FROM item_references
    WHERE playlist_id = ${playlistId} AND item_id = value->>'itemId'
      AND group_key IS value->>'groupKey' AND provider_name IS value->>'providerName'
  )`;
  await database.run(sql`
    INSERT INTO item_references (playlist_id, ${TARGET_COLUMNS})
    SELECT ${playlistId}, ${TARGET_VALUES} FROM ${targetRows} WHERE ${referenceId} IS NULL`);
  return (await database.values<[number]>(sql`SELECT ${referenceId} FROM ${targetRows}`)).flat();
}

/** Store the result at once: `deleteUnusedReferences` deletes a reference that no row points to. */
export async function saveReference(
  database: Database,
  playlistId: string,
  target: ItemTarget
): Promise<number> {
  const [referenceId] = await saveReferences(database, playlistId, [target]);
  if (!referenceId) throw new Error(`No reference was saved for itemType=${target.itemType}`);
  return referenceId;
}

/** Returns a subquery for `inArray`: the ids of the references of every version of `targets`. */
export function selectGroupReferenceIds(
  playlistId: string,
  targets: ItemTarget[],
  { mergesVersions }: Merging = MERGED
): SQL {
  return sql`(
    WITH target AS (SELECT value FROM json_each(${JSON.stringify(targets)}))
    SELECT id FROM target CROSS JOIN item_references
    WHERE playlist_id = ${playlistId}
      AND group_key = value->>'groupKey' AND episode_key IS value->>'episodeKey'
      AND (${Number(mergesVersions)} OR item_id = value->>'itemId')
    UNION ALL
    SELECT id FROM target CROSS JOIN item_references
    WHERE playlist_id = ${playlistId} AND value->>'groupKey' IS NULL AND group_key IS NULL
      AND item_id = value->>'itemId' AND provider_name IS value->>'providerName'
  )`;
}

/** Returns the statement that stores `references` under their ids. */
export function createReferenceUpdate(
  database: Database,
  references: ItemReference[]
): BatchItem<'sqlite'> {
  return database.run(sql`
    UPDATE item_references
    SET (has_own_epg_channel_id, ${TARGET_COLUMNS}) = (value->>'hasOwnEpgChannelId', ${TARGET_VALUES})
    FROM json_each(${JSON.stringify(references)}) WHERE item_references.id = value->>'id'`);
}

export async function* readReferenceBatches(
  database: Database,
  playlistId: string
): AsyncGenerator<ItemReference[]> {
  const [idsJson] = await database.get<[string]>(
    sql`SELECT json_group_array(id) FROM item_references WHERE playlist_id = ${playlistId}`
  );
  for (const ids of chunk<number>(JSON.parse(idsJson), REFERENCES_PER_BATCH)) {
    const isInBatch = inArray(itemReferences.id, selectValues(ids));
    yield await database.select().from(itemReferences).where(isInBatch);
  }
}

/** Reads the foreign keys from the schema, so a new table cannot lose its rows to the cascade. */
export async function deleteUnusedReferences(
  database: Database,
  playlistId: string
): Promise<void> {
  const foreignKeys = await database.values<[string, string]>(sql`
    SELECT child.name, foreign_key."from"
    FROM sqlite_schema AS child, pragma_foreign_key_list(child.name) AS foreign_key
    WHERE child.type = 'table' AND foreign_key."table" = ${getTableName(itemReferences)}`);
  const conditions = foreignKeys.map(([tableName, columnName]) =>
    notInArray(
      itemReferences.id,
      sql`(SELECT ${sql.identifier(columnName)} FROM ${sql.identifier(tableName)})`
    )
  );
  await database
    .delete(itemReferences)
    .where(and(eq(itemReferences.playlistId, playlistId), ...conditions));
}
