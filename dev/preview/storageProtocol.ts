/** One line of the storage server's response to a download request. */
export type DownloadEvent =
  | { receivedBytes: number; totalBytes: number | null }
  | { httpStatus: number }
  | { errorMessage: string };
