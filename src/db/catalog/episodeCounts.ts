import { countDistinct, inArray, sql } from 'drizzle-orm';

import { selectValues, type Database } from '../database';
import { episodes } from './schema.episodes';

/** Counts the copies of an episode once. Omits an API series whose episodes were not fetched. */
export async function countEpisodesBySeries(
  database: Database,
  seriesIds: string[]
): Promise<Map<string, number>> {
  const rows = await database
    .select({
      seriesId: episodes.seriesId,
      episodeCount: countDistinct(sql`${episodes.season} || '-' || ${episodes.number}`),
    })
    .from(episodes)
    .where(inArray(episodes.seriesId, selectValues(seriesIds)))
    .groupBy(episodes.seriesId);
  return new Map(rows.map(({ seriesId, episodeCount }) => [seriesId, episodeCount]));
}
