import type { CatalogWriter } from '~/db/catalog/writer';
import type { NewPlaylist, Playlist } from '~/db/user/playlists';
import type { PlaylistSecrets } from '~/db/user/playlistSecrets';
import type { ImportLimits } from '~/iptv/limits';
import type { FileService } from '~/services/files';

/** What a function needs to read one type of playlist into the catalog writer. */
export type CatalogSourceContext = {
  files: FileService;
  playlist: Playlist;
  secrets: PlaylistSecrets;
  writer: CatalogWriter;
  limits: ImportLimits;
  timeoutMs?: number;
  signal?: AbortSignal;
  onDownloadProgress: (receivedBytes: number) => void;
  /** Reports progress, applies back-pressure and throws after a cancel. Await it after each chunk. */
  onChunkProcessed: () => Promise<void>;
};

export type CatalogSourceResult = {
  /** Number of entries that produced no item. */
  skippedCount: number;
  /** Stored by the update that activates the catalog. */
  playlistChanges: Partial<NewPlaylist>;
};
