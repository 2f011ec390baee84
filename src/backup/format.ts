import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { TEXT_ENCODINGS } from '~/iptv/textEncodings';
import { CONTENT_KINDS } from '~/iptv/types';
import { logError } from '~/utils/diagnostics';
import { FileError } from '~/utils/fileError';

import { preferencesSchema } from './preferences';
import { SECTIONS, timeSchema, type Section } from './sections';

export const BACKUP_APP = 'seyir';
/** Increase it when an earlier release would misread a file. It ignores unknown fields. */
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 50 * 1024 ** 2;

const APP_FIELD_PATTERN = new RegExp(`"app"\\s*:\\s*"${BACKUP_APP}"`);

const textSchema = z.string().nullable();
const numberSchema = z.number().nullable();
const flagSchema = z.boolean().nullable();
const addressSchema = z
  .url({ protocol: /^https?$/ })
  .regex(/^[^@?#]*$/)
  .nullable();

const referenceSchema = z.object({
  id: z.int(),
  itemType: z.enum([...CONTENT_KINDS, 'episode']),
  itemId: z.string(),
  providerName: textSchema,
  categoryName: textSchema,
  year: numberSchema,
  tmdbId: numberSchema,
  epgChannelId: textSchema,
  hasOwnEpgChannelId: z.boolean(),
  seriesId: textSchema,
  episodeKey: textSchema,
  season: numberSchema,
  number: numberSchema,
  title: textSchema,
});

const categorySchema = z.object({
  kind: z.enum(CONTENT_KINDS),
  name: z.string(),
  importNumber: z.int(),
  itemCount: z.int(),
  needsReview: z.boolean(),
  mayBeRenamedLock: z.boolean(),
  isAdult: flagSchema,
  locked: flagSchema,
  hidden: flagSchema,
  pinned: flagSchema,
  movedTo: z.enum(['live', 'movie']).nullable(),
});

export type SectionRow = Record<string, unknown> & { referenceId?: number };

function createRowsSchema({ fields }: Section): z.ZodType<SectionRow[]> {
  return z.array(z.object({ ...fields, referenceId: z.int().optional() })).default([]);
}

// `z.object` drops every other column, so the file holds only what these schemas name.
const playlistSchema = z.object({
  /** It becomes part of file names. */
  id: z.string().regex(/^[\w-]{1,64}$/),
  name: z.string().trim().min(1),
  type: z.enum(['api', 'm3u', 'file']),
  serverUrl: addressSchema,
  /** The link's origin only. */
  m3uUrl: addressSchema,
  username: textSchema,
  customUserAgent: z
    .string()
    .regex(/^[ -~]*$/)
    .nullable(),
  textEncoding: z.enum<readonly string[]>(TEXT_ENCODINGS),
  epgOffsetMinutes: z.int(),
  catchupOffsetMinutes: z.int(),
  createdAt: timeSchema,
});

const playlistBackupSchema = z.object({
  playlist: playlistSchema,
  references: z.array(referenceSchema),
  categories: z.array(categorySchema),
  sections: z.object(mapValues(SECTIONS, (section) => createRowsSchema(section))),
});

const headerSchema = z.object({ app: z.literal(BACKUP_APP), version: z.int().positive() });

export const backupSchema = headerSchema.extend({
  createdAt: timeSchema,
  hasParentalControls: z.boolean(),
  activePlaylistId: textSchema,
  preferences: preferencesSchema,
  playlists: z
    .array(playlistBackupSchema)
    .refine(
      (entries) => new Set(entries.map(({ playlist }) => playlist.id)).size === entries.length
    ),
});

export type Backup = z.infer<typeof backupSchema>;
export type PlaylistBackup = z.infer<typeof playlistBackupSchema>;

/** Throws `FileError` unless all of `text` is a valid backup. */
export function parseBackup(text: string): Backup {
  if (!APP_FIELD_PATTERN.test(text)) throw new FileError('not-backup', 'text has no app field');
  try {
    const json: unknown = JSON.parse(text);
    const { version } = headerSchema.parse(json);
    if (version <= BACKUP_VERSION) return backupSchema.parse(json);
  } catch (error) {
    logError('parseBackup', error);
    throw new FileError('damaged-backup', 'text does not match backupSchema');
  }
  throw new FileError('newer-backup', `version exceeds BACKUP_VERSION=${BACKUP_VERSION}`);
}

export function hasLocks({ hasParentalControls, playlists }: Backup): boolean {
  return (
    hasParentalControls ||
    playlists.some(({ categories }) => categories.some(({ locked }) => locked))
  );
}
