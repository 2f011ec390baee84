import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import { z } from 'zod';

import { SUBTITLE_LANGUAGE_NAMES } from '~/i18n/subtitleLanguages';
import { LANGUAGES } from '~/i18n/types';

/** Drops a value that this release does not know, so that the phone keeps its own. */
function createStoreSchema(fields: Record<string, z.ZodType>): z.ZodType<object> {
  return z
    .object(mapValues(fields, (schema) => schema.optional().catch(undefined)))
    .transform((values) => omitBy(values, (value) => value === undefined))
    .default({});
}

const textSchema = z.string().nullable();
const sortOrderSchema = z.enum(['provider', 'added', 'rating', 'title', 'year']);

/** One entry for each store. No file may set `parentalEnabled`, or the consent `allowsOtherApps`. */
export const preferencesSchema = z.object({
  settings: createStoreSchema({
    theme: z.enum(['dark', 'light']),
    palette: z.int(),
    language: z.enum(LANGUAGES),
    engine: z.enum(['native', 'alt']),
    mergesVersions: z.boolean(),
    allowsMeteredDownloads: z.boolean(),
  }),
  sortOrders: createStoreSchema({ movie: sortOrderSchema, series: sortOrderSchema }),
  hidesWatched: createStoreSchema({ movie: z.boolean(), series: z.boolean() }),
  player: createStoreSchema({
    languageNames: z.object({ audio: textSchema, subtitle: textSchema }),
    trackNames: z.object({ audio: textSchema, subtitle: textSchema }),
    subtitleScalePercent: z.int().min(25).max(400),
  }),
  versions: createStoreSchema({
    preference: z.object({
      itemId: z.string(),
      code: textSchema,
      translation: textSchema,
      quality: textSchema,
    }),
  }),
  subtitles: createStoreSchema({
    language: z.enum(Object.keys(SUBTITLE_LANGUAGE_NAMES)).nullable(),
  }),
});

export type Preferences = z.infer<typeof preferencesSchema>;
