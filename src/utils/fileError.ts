type FileErrorCode =
  | 'unreadable'
  | 'too-large'
  | 'not-playlist'
  | 'single-stream'
  | 'not-backup'
  | 'damaged-backup'
  | 'newer-backup';

/** Why a file that the viewer opened was refused. `code` selects the translated text. */
export class FileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    message: string,
    /** With `too-large`. */
    readonly maxBytes = 0
  ) {
    super(message);
    this.name = 'FileError';
  }
}
