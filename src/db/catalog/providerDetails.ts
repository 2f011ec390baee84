import { and, asc, between, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import omit from 'lodash/omit';

import type { ProviderDetails } from '~/iptv/xtream/details';
import type { XtreamEpisode } from '~/iptv/xtream/episodes';

import { selectValues, type Database } from '../database';
import { episodes } from './schema.episodes';
import { providerDetails } from './schema.providerDetails';

/** A movie has no episodes. */
export type ProviderInfo = { details: ProviderDetails | null; episodes: XtreamEpisode[] };

type FetchedInfo = ProviderInfo & { itemId: string; fetchedAtMs: number };

export function findProviderDetails(
  database: Database,
  itemId: string
): Promise<typeof providerDetails.$inferSelect | undefined> {
  return database.select().from(providerDetails).where(eq(providerDetails.itemId, itemId)).get();
}

export async function findProviderInfo(
  database: Database,
  itemId: string
): Promise<FetchedInfo | undefined> {
  const row = await findProviderDetails(database, itemId);
  if (!row) return undefined;
  const storedEpisodes = await database
    .select(omit(getTableColumns(episodes), ['position', 'seriesId', 'streamOptions']))
    .from(episodes)
    .where(eq(episodes.seriesId, itemId))
    .orderBy(asc(episodes.position));
  return { ...row, episodes: storedEpisodes };
}

export async function listFetchedItemIds(database: Database): Promise<string[]> {
  const rows = await database.select({ itemId: providerDetails.itemId }).from(providerDetails);
  return rows.map(({ itemId }) => itemId);
}

/** Returns those of `itemIds` whose last fetch is within `period`. */
export async function filterFetchedWithin(
  database: Database,
  itemIds: string[],
  period: { startMs: number; endMs: number }
): Promise<string[]> {
  const rows = await database
    .select({ itemId: providerDetails.itemId })
    .from(providerDetails)
    .where(
      and(
        inArray(providerDetails.itemId, selectValues(itemIds)),
        between(providerDetails.fetchedAtMs, period.startMs, period.endMs)
      )
    );
  return rows.map(({ itemId }) => itemId);
}

/** Replaces the details and the episodes of `info.itemId` in one transaction. */
export async function saveProviderInfo(database: Database, info: FetchedInfo): Promise<void> {
  const { itemId, details, fetchedAtMs } = info;
  await database.batch([
    database
      .insert(providerDetails)
      .values({ itemId, details, fetchedAtMs })
      .onConflictDoUpdate({ target: providerDetails.itemId, set: { details, fetchedAtMs } }),
    database.delete(episodes).where(eq(episodes.seriesId, itemId)),
    database.run(sql`
      INSERT INTO ${episodes} (series_id, key, season, number, title, stream_url, duration_sec,
        image_url, synopsis, air_date, added_at_sec)
      SELECT ${itemId}, value->>'key', value->>'season', value->>'number', value->>'title',
        value->>'streamUrl', value->>'durationSec', value->>'imageUrl', value->>'synopsis',
        value->>'airDate', value->>'addedAtSec'
      FROM json_each(${JSON.stringify(info.episodes)})`),
  ]);
}
