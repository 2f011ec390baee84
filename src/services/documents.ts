import type { FileLocation } from './files';

/** A file outside the app's directories. */
export type ExternalFile = {
  /** On Android it can be a content provider's id instead of a file name. */
  name: string;
  /** 0 when the system does not report it. */
  byteCount: number;
  copyTo(destination: FileLocation): Promise<void>;
  /** Deletes the copy that the system has made for the app, if any. It can hold a password. */
  release(): Promise<void>;
};

export type DocumentService = {
  /** Opens the system's file picker. Resolves to null when the viewer cancels. */
  pickFile(): Promise<ExternalFile | null>;
  /** `uri` is from another app's "Open with". */
  getIncomingFile(uri: string): Promise<ExternalFile>;
  /** Opens the share sheet. Also resolves when the viewer cancels it. */
  shareJsonFile(location: FileLocation): Promise<void>;
};
