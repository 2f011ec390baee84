import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { items } from './schema';

/**
 * Returns true for a catalog that an earlier release imported. Each of its rows is its own group
 * and has no `nameKey`, so it is due for a refresh, and matching must not use its keys.
 */
export async function hasDefaultKeys(database: Database): Promise<boolean> {
  const rows = await database
    .select({ position: items.position })
    .from(items)
    .where(eq(items.nameKey, ''))
    .limit(1);
  return rows.length > 0;
}
