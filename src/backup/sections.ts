import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { catchupHistory } from '~/db/user/schema.catchupHistory';
import { countryChoices, unnamedPreferences } from '~/db/user/schema.categories';
import { channelPreferences } from '~/db/user/schema.channelPreferences';
import { channelLists, favorites } from '~/db/user/schema.favorites';
import { history } from '~/db/user/schema.history';
import { followedNames } from '~/db/user/schema.reminders';
import { QUALITIES } from '~/iptv/names/tags';
import { PICTURE_MODES } from '~/services/player';

/** One table of user.db. Its rows belong to an item by `referenceId`, or else by `playlistId`. */
export type Section = {
  table: SQLiteTable;
  /** By column name. A field that a later release adds needs a default, for older files. */
  fields: z.ZodRawShape;
  /** With the item or playlist, they identify a row. */
  keyFields?: string[];
  /** The later of two rows wins. Without it, a restore fills only the stored row's null fields. */
  timeField?: string;
  /** One row applies to every version of its item. */
  spansVersions?: boolean;
  /** Selects the fields that are no column. */
  selectedFields?: Record<string, SQL>;
  /** Computes the columns that are no field, from the `key` and `value` of `json_each`. */
  insertedColumns?: Record<string, SQL>;
  /** Defaults to the order of insertion. */
  orderBy?: SQL;
};

export const timeSchema = z.iso.datetime();

const progressFields = {
  positionSec: z.number(),
  durationSec: z.number(),
  finished: z.boolean(),
  updatedAt: timeSchema,
};
const flagSchema = z.boolean().nullable();
/** A restored `false` would open a lock. */
const lockFlagSchema = flagSchema.transform((flag) => flag || null);

/** A restore writes them in this order. */
export const SECTIONS = {
  lists: { table: channelLists, fields: { name: z.string() }, keyFields: ['name'] },
  favorites: {
    table: favorites,
    fields: { listName: z.string().nullable(), addedAt: timeSchema },
    keyFields: ['listName'],
    selectedFields: { listName: sql`(SELECT name FROM channel_lists WHERE id = list_id)` },
    insertedColumns: {
      listId: sql`(
        SELECT min(channel_lists.id) FROM channel_lists
        WHERE playlist_id = value->>'playlistId' AND name = value->>'listName')`,
      position: sql`(SELECT coalesce(max(position), 0) FROM favorites) + key + 1`,
    },
    orderBy: sql`position`,
  },
  history: {
    table: history,
    fields: { ...progressFields, viewedAt: timeSchema.nullable() },
    timeField: 'updatedAt',
  },
  catchupHistory: {
    table: catchupHistory,
    fields: {
      ...progressFields,
      programmeStartSec: z.number(),
      programmeDurationSec: z.number(),
      programmeTitle: z.string().nullable(),
    },
    keyFields: ['programmeStartSec'],
    timeField: 'updatedAt',
  },
  channelPreferences: {
    table: channelPreferences,
    fields: {
      hasChosenVersion: z.boolean(),
      chosenQuality: z.enum(QUALITIES).nullable(),
      pictureMode: z.enum(PICTURE_MODES),
      guideChoice: z.object({ id: z.string(), name: z.string() }).or(z.literal('none')).nullable(),
    },
    spansVersions: true,
  },
  followedNames: { table: followedNames, fields: { name: z.string() }, keyFields: ['name'] },
  countryChoices: {
    table: countryChoices,
    fields: { codes: z.array(z.string().nullable()).nullable() },
  },
  unnamedPreferences: {
    table: unnamedPreferences,
    fields: {
      categoryId: z.string(),
      isAdult: lockFlagSchema,
      locked: lockFlagSchema,
      hidden: flagSchema,
      pinned: flagSchema,
    },
    keyFields: ['categoryId'],
  },
} satisfies Record<string, Section>;
