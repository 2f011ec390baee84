import { eq, sql } from 'drizzle-orm';

import type { ProviderDetails } from '~/iptv/xtream/details';
import type { XtreamEpisode } from '~/iptv/xtream/episodes';

import type { Database } from '../database';
import { episodes } from './schema.episodes';
import { providerDetails } from './schema.providerDetails';

/** A movie has no episodes. */
export type ProviderInfo = { details: ProviderDetails | null; episodes: XtreamEpisode[] };

export function findProviderDetails(
  database: Database,
  itemId: string
): Promise<typeof providerDetails.$inferSelect | undefined> {
  return database.select().from(providerDetails).where(eq(providerDetails.itemId, itemId)).get();
}

/** Replaces the details and the episodes of `itemId` in one transaction. */
export async function saveProviderInfo(
  database: Database,
  itemId: string,
  info: ProviderInfo
): Promise<void> {
  await database.batch([
    database
      .insert(providerDetails)
      .values({ itemId, details: info.details })
      .onConflictDoUpdate({ target: providerDetails.itemId, set: { details: info.details } }),
    database.delete(episodes).where(eq(episodes.seriesId, itemId)),
    database.run(sql`
      INSERT INTO ${episodes} (series_id, key, season, number, title, stream_url, duration_sec, image_url)
      SELECT ${itemId}, value->>'key', value->>'season', value->>'number', value->>'title',
        value->>'streamUrl', value->>'durationSec', value->>'imageUrl'
      FROM json_each(${JSON.stringify(info.episodes)})`),
  ]);
}
