import { and, asc, eq, gt } from 'drizzle-orm';

import { createMatchKeys } from '~/iptv/xmltv/matchKeys';

import { createBulkInsert } from '../bulkInsert';
import { items } from '../catalog/schema';
import type { Database } from '../database';
import { runTransaction } from '../transaction';

const CHANNELS_PER_QUERY = 200;

/** Copies the match keys of every channel of `catalog`, so that SQLite can do the matching. */
export function copyPlaylistKeys(catalog: Database, epgDatabase: Database): Promise<void> {
  const keyInsert = createBulkInsert(epgDatabase, 'playlist_keys', [
    'item_position',
    'priority',
    'key',
  ]);
  const { position, providerName, groupKey, code, isRadio, epgChannelId, streamOptions } = items;

  return runTransaction(epgDatabase, async () => {
    let lastPosition: number | undefined = 0;
    while (lastPosition !== undefined) {
      const channels = await listChannelsAfter(lastPosition);
      for (const channel of channels)
        createMatchKeys(channel).forEach((key, priority) =>
          keyInsert.addRow([channel.position, priority, key])
        );
      const insertKeys = keyInsert.takeBatch();
      await insertKeys();
      lastPosition = channels.at(-1)?.position;
    }
  });

  function listChannelsAfter(lastPosition: number) {
    return catalog
      .select({ position, providerName, groupKey, code, isRadio, epgChannelId, streamOptions })
      .from(items)
      .where(and(eq(items.kind, 'live'), gt(position, lastPosition)))
      .orderBy(asc(position))
      .limit(CHANNELS_PER_QUERY);
  }
}
