import type { DownloadRequest, FileLocation } from './files';

export type MediaTransferRequest = DownloadRequest & {
  /** The remote file's strong `ETag` or its `Last-Modified`. Null when the server sends neither. */
  validator: string | null;
  allowsMetered: boolean;
};

/** Transfers of movies and episodes. Unlike `FileService.downloadFile`, they can resume. */
export type MediaTransferService = {
  /** True where a transfer with `allowsMetered` continues while the app is suspended. */
  supportsBackground: boolean;
  /**
   * Continues the earlier transfer to `destination` where it can, and otherwise starts over. An
   * abort keeps the partial data, and rejects when the connection is closed. Rejects with
   * `HttpStatusError` for a status outside 200-299.
   */
  transferFile(request: MediaTransferRequest): Promise<void>;
  /** Deletes `destination` and its partial data. For a running transfer, call it before the abort. */
  discardTransfer(destination: FileLocation): Promise<void>;
};
