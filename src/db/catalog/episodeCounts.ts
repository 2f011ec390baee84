import { countDistinct, inArray, max, sql, type Column, type SQL } from 'drizzle-orm';

import { selectValues, type Database } from '../database';
import { episodes } from './schema.episodes';

/** `lastOrder` is the `selectEpisodeOrder` of the last episode. */
type EpisodeCount = { count: number; lastOrder: string | null };

/** Returns text that sorts by season and number, and is equal for the copies of an episode. */
export function selectEpisodeOrder(table: Record<'season' | 'number', Column>): SQL<string> {
  return sql`printf('%06d%06d', ${table.season}, ${table.number})`;
}

/** Omits an API series whose episodes were not fetched. */
export async function countEpisodesBySeries(
  database: Database,
  seriesIds: string[]
): Promise<Map<string, EpisodeCount>> {
  const order = selectEpisodeOrder(episodes);
  const rows = await database
    .select({ seriesId: episodes.seriesId, count: countDistinct(order), lastOrder: max(order) })
    .from(episodes)
    .where(inArray(episodes.seriesId, selectValues(seriesIds)))
    .groupBy(episodes.seriesId);
  return new Map(rows.map((row) => [row.seriesId, row]));
}
