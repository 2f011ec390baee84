import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ProviderDetails } from '~/iptv/xtream/details';

/** Has a row for each API movie or series whose details and episodes have been fetched. */
export const providerDetails = sqliteTable('provider_details', {
  itemId: text().primaryKey(),
  details: text({ mode: 'json' }).$type<ProviderDetails>(),
  fetchedAtMs: integer().notNull().default(0),
});
