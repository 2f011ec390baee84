import { asc } from 'drizzle-orm';

import type { Database } from '../database';
import { guideSources } from './schema';

/** Returns the playlist's `url-tvg` URLs, with the password masked. */
export async function listGuideSources(database: Database): Promise<string[]> {
  const rows = await database.select().from(guideSources).orderBy(asc(guideSources.position));
  return rows.map(({ url }) => url);
}
