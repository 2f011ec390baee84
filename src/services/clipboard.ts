export type ClipboardService = {
  /** Resolves to an empty string when the clipboard has no text, or the viewer denies the read. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
};
