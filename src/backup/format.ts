import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { normalizeName } from '~/iptv/names/normalizeName';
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

const MAX_PLAYLIST_COUNT = 200;
const MAX_OFFSET_MINUTES = 24 * 60;
const UUID_PREFIX_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){0,3}$/;
const APP_FIELD_PATTERN = new RegExp(`"app"\\s*:\\s*"${BACKUP_APP}"`);

const textSchema = z.string().nullable();
const numberSchema = z.number().nullable();
const flagSchema = z.boolean().nullable();
const offsetSchema = z.int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES);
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
  /** It starts the names of the playlist's files, so it must not be a prefix of another id. */
  id: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .refine((id) => !UUID_PREFIX_PATTERN.test(id)),
  name: z.string().refine((name) => normalizeName(name) !== ''),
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
  epgOffsetMinutes: offsetSchema,
  catchupOffsetMinutes: offsetSchema,
  createdAt: timeSchema,
});

const playlistBackupSchema = z.object({
  playlist: playlistSchema,
  /** The guide's URL is omitted, because it can hold a password. */
  hasCustomGuide: z.boolean().default(false),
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
    .array(playlistBackupSchema.refine(isConsistent))
    .max(MAX_PLAYLIST_COUNT)
    .refine(
      (entries) => new Set(entries.map(({ playlist }) => playlist.id)).size === entries.length
    ),
});

export type Backup = z.infer<typeof backupSchema>;
export type PlaylistBackup = z.infer<typeof playlistBackupSchema>;

/** False for an edited file whose rows contradict each other. */
function isConsistent({ playlist, sections }: PlaylistBackup): boolean {
  const listNames = new Set([null, ...sections.lists.map(({ name }) => name)]);
  return (
    (playlist.type !== 'api' || Boolean(playlist.serverUrl && playlist.username)) &&
    sections.favorites.every(({ listName }) => listNames.has(listName))
  );
}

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
