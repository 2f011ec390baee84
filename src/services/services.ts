import type { ClipboardService } from './clipboard';
import type { ConnectivityService } from './connectivity';
import type { DialogService } from './dialogs';
import type { DocumentService } from './documents';
import type { FileService } from './files';
import type { MediaTransferService } from './mediaTransfers';
import type { NotificationService } from './notifications';
import type { PlayerService } from './player';
import type { CryptoService, SecretStore } from './secrets';
import type { SqlService } from './sql';
import type { SubtitleClient } from './subtitles';
import type { TmdbClient } from './tmdb';

export type StorageServices = {
  sql: SqlService;
  files: FileService;
  secrets: SecretStore;
};

/** Everything that cannot run off a phone, or must not reach the internet in a test. */
export type Services = StorageServices & {
  crypto: CryptoService;
  clipboard: ClipboardService;
  connectivity: ConnectivityService;
  dialogs: DialogService;
  documents: DocumentService;
  mediaTransfers: MediaTransferService;
  notifications: NotificationService;
  player: PlayerService;
  /** Null in a build without a TMDB key. */
  tmdb: TmdbClient | null;
  /** Null in a build without an OpenSubtitles key. */
  subtitles: SubtitleClient | null;
};
