import dayjs from 'dayjs';
import { and, eq, lt } from 'drizzle-orm';

import { createErrorLogger } from '~/utils/diagnostics';

import type { Database } from '../database';
import { tmdbCache, tmdbMatches } from './schema.tmdbCache';

/** Reads and writes one cached value. */
type CacheEntry<Value> = {
  read(): Promise<{ value: Value; fetchedAt: string } | undefined>;
  write(value: Value): Promise<void>;
};

type ResponseKey = Pick<typeof tmdbCache.$inferSelect, 'type' | 'tmdbId' | 'language'>;

const REVALIDATION_AGE_DAYS = 7;
// TMDB's terms allow caching for six months.
const MAX_AGE_DAYS = 180;

export function getResponseEntry<Value>(database: Database, key: ResponseKey): CacheEntry<Value> {
  const { type, tmdbId, language } = tmdbCache;
  return {
    async read() {
      const row = await database
        .select()
        .from(tmdbCache)
        .where(and(eq(type, key.type), eq(tmdbId, key.tmdbId), eq(language, key.language)))
        .get();
      return row && { value: JSON.parse(row.json), fetchedAt: row.fetchedAt };
    },
    async write(value) {
      const columns = { json: JSON.stringify(value), fetchedAt: new Date().toISOString() };
      await database
        .insert(tmdbCache)
        .values({ ...key, ...columns })
        .onConflictDoUpdate({ target: [type, tmdbId, language], set: columns });
    },
  };
}

export function getMatchEntry(database: Database, lookupKey: string): CacheEntry<number | null> {
  return {
    read: () =>
      database
        .select({ value: tmdbMatches.tmdbId, fetchedAt: tmdbMatches.fetchedAt })
        .from(tmdbMatches)
        .where(eq(tmdbMatches.lookupKey, lookupKey))
        .get(),
    async write(tmdbId) {
      const columns = { tmdbId, fetchedAt: new Date().toISOString() };
      await database
        .insert(tmdbMatches)
        .values({ lookupKey, ...columns })
        .onConflictDoUpdate({ target: tmdbMatches.lookupKey, set: columns });
    },
  };
}

/** Returns a cached value without waiting for the network, and revalidates an old one afterwards. */
export async function readThroughCache<Value>(
  entry: CacheEntry<Value>,
  fetchValue: () => Promise<Value>
): Promise<Value> {
  async function refreshEntry(): Promise<Value> {
    const value = await fetchValue();
    await entry.write(value).catch(createErrorLogger('writeTmdbEntry'));
    return value;
  }

  const cached = await entry.read();
  if (!cached) return refreshEntry();
  if (dayjs().diff(cached.fetchedAt, 'day') >= REVALIDATION_AGE_DAYS) {
    // After a failure the entry is still old, so the next read tries again.
    refreshEntry().catch(createErrorLogger('revalidateTmdbEntry'));
  }
  return cached.value;
}

export async function deleteExpiredTmdbEntries(database: Database): Promise<void> {
  const oldestFetchedAt = dayjs().subtract(MAX_AGE_DAYS, 'day').toISOString();
  await database.batch([
    database.delete(tmdbCache).where(lt(tmdbCache.fetchedAt, oldestFetchedAt)),
    database.delete(tmdbMatches).where(lt(tmdbMatches.fetchedAt, oldestFetchedAt)),
  ]);
}
