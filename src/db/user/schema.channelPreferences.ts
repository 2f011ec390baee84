import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Quality } from '~/iptv/names/tags';
import type { GuideChoice } from '~/iptv/xmltv/matchKeys';
import type { PictureMode } from '~/services/player';

import { itemReferences } from './schema.itemReferences';

/** One row applies to every version of a channel. */
export const channelPreferences = sqliteTable('channel_preferences', {
  referenceId: integer()
    .primaryKey()
    .references(() => itemReferences.id, { onDelete: 'cascade' }),
  /** The viewer chose the version of `referenceId`. False selects the version automatically. */
  hasChosenVersion: integer({ mode: 'boolean' }).notNull().default(false),
  /** A refresh that removes the chosen version moves the reference to one of another quality. */
  chosenQuality: text().$type<Quality>(),
  pictureMode: text().$type<PictureMode>().notNull().default('fit'),
  /** Null matches the guide automatically. */
  guideChoice: text({ mode: 'json' }).$type<GuideChoice>(),
});
