import type { CategoryName } from './names/categories';
import type { Quality, Translation } from './names/tags';

export const CONTENT_KINDS = ['live', 'movie', 'series'] as const;

export type ContentKind = (typeof CONTENT_KINDS)[number];

export type ItemType = ContentKind | 'episode';

export type PlayableType = Exclude<ItemType, 'series'>;

/** A kind to which the viewer can move a category of an M3U playlist. */
export type MoveTarget = Exclude<ContentKind, 'series'>;

export type Credentials = { username: string; password: string };

export type CatchupSettings = {
  /** The `catchup` attribute in lower case: `default`, `append`, `shift`, `fs`, `xc` and others. */
  mode: string;
  /** URL template, with the password masked. */
  source?: string;
  days?: number;
  correctionHours?: number;
};

/** Properties that few entries have. They are stored in one JSON column. */
export type StreamOptions = {
  /** Values have the password masked. */
  headers?: Record<string, string>;
  hasDrm?: boolean;
  catchup?: CatchupSettings;
  /** The `tvg-name` attribute, where it differs from the channel's name. */
  epgName?: string;
  epgShiftHours?: number;
};

export type CategoryRecord = {
  id: string;
  kind: ContentKind;
  /** Null for the group of uncategorized items. */
  name: string | null;
  isAdult: boolean;
};

export type ParsedCategory = CategoryRecord & { parsedName: CategoryName };

/** An item is listed in all of them. `category` gives it its id and the defaults of its name. */
export type ItemCategories = {
  category: ParsedCategory;
  otherCategories: readonly CategoryRecord[];
};

/** A channel, movie or series as an importer hands it to the writer. URLs have the password masked. */
export type ItemRecord = ItemCategories & {
  id: string;
  /** When true, a repeated `id` is another item and gets an ordinal; otherwise it is the same one. */
  keepsRepeats: boolean;
  providerName: string;
  title: string;
  /** Null for a name without a letter or digit. */
  nameKey: string | null;
  code: string | null;
  quality: Quality | null;
  label: string | null;
  translation?: Translation | null;
  year?: number | null;
  isBackup?: boolean;
  isRadio?: boolean;
  isEmptySlot?: boolean;
  /** Unix time. */
  addedAtSec?: number | null;
  /** From 0 to 10. */
  rating?: number | null;
  imageUrl: string | null;
  streamUrl?: string;
  epgChannelId?: string | null;
  tmdbId?: number | null;
  streamOptions?: StreamOptions | null;
};

export const SPECIALS_SEASON = 0;

export type EpisodeRecord = {
  seriesId: string;
  /** Identifies the episode within its series. A repeated key gets an ordinal. */
  key: string;
  season: number;
  number: number;
  /** Empty when the provider gives the episode no title of its own. */
  title: string;
  streamUrl: string;
  durationSec: number | null;
  streamOptions?: StreamOptions | null;
};

/** One playlist entry. With `episode`, `item` is that episode's series. */
export type CatalogEntry = { item: ItemRecord; episode?: EpisodeRecord };
