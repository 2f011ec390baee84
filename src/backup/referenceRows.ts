import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';
import differenceBy from 'lodash/differenceBy';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import uniqBy from 'lodash/uniqBy';

import type { Database } from '~/db/database';
import type { ItemReference } from '~/db/user/itemReferences';
import { itemReferences } from '~/db/user/schema.itemReferences';

import { createJsonUpsert, getVersionKey } from './sectionRows';

export function listReferences(database: Database, playlistId: string): Promise<ItemReference[]> {
  return database.select().from(itemReferences).where(eq(itemReferences.playlistId, playlistId));
}

/** Returns the statement that inserts, under new ids, the versions that `stored` lacks. */
export function createReferenceMerge(
  database: Database,
  { stored, restored }: Record<'stored' | 'restored', ItemReference[]>
): BatchItem<'sqlite'> {
  const rows = uniqBy(differenceBy(restored, stored, getVersionKey), getVersionKey);
  const columns = omit(getTableColumns(itemReferences), 'id');
  const values = mapValues(columns, (_, field) => sql`value->>${field}`);
  return createJsonUpsert(database, itemReferences, values, rows);
}
