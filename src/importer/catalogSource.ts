import type { CatalogWriter } from '~/db/catalog/writer';
import type { NewPlaylist, Playlist } from '~/db/user/playlists';
import type { StoredPlaylistSecrets } from '~/db/user/playlistSecrets';
import type { ImportLimits } from '~/iptv/limits';
import type { FindMoveTarget } from '~/iptv/m3u/groups';
import type { CategoryRecord, ContentKind } from '~/iptv/types';
import type { FileLocation, FileService } from '~/services/files';

import type { Scheduler } from './scheduler';
import type { BodyEnd } from './smallerLibrary';

/** What a function needs to read one type of playlist into the catalog writer. */
export type CatalogSourceContext = {
  files: FileService;
  playlist: Playlist;
  secrets: StoredPlaylistSecrets;
  /** Is read in place of a file playlist's private copy. */
  newFileLocation?: FileLocation;
  /** The categories of the library that the import replaces. */
  activeCategories: CategoryRecord[];
  /** The kinds for which the provider has listed categories before. */
  categorizedKinds: ContentKind[];
  findMoveTarget: FindMoveTarget;
  writer: CatalogWriter;
  limits: ImportLimits;
  timeoutMs?: number;
  hasSlowFirstByte: boolean;
  signal?: AbortSignal;
  scheduler?: Scheduler;
  channelsOnly?: boolean;
  /** Called by a source that reads one kind after another. */
  onKindStart: (kind: ContentKind) => void;
  onDownloadProgress: (receivedBytes: number) => void;
  /** Reports progress, applies back-pressure and throws after a cancel. Await it after each chunk. */
  onChunkProcessed: (chunkLength: number) => Promise<void>;
};

export type CatalogSourceResult = {
  /** Number of entries that produced no item. */
  skippedCount: number;
  /** Stored by the update that activates the catalog. */
  playlistChanges: Partial<NewPlaylist>;
  /** Set for M3U text, whose syntax has no end marker. */
  bodyEnd?: BodyEnd;
};
