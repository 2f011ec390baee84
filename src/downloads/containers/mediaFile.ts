/** A local or remote file. */
export type MediaFile = {
  size: number;
  /** Returns fewer than `byteCount` bytes where the file has no more. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
};

export type ContainerInfo = {
  /** Null when the file does not state it. */
  durationSec: number | null;
  /** True when the container declares more data than the file has. */
  isTruncated: boolean;
  /** False when the container does not state where it ends, so that `isTruncated` can miss a cut. */
  declaresSize: boolean;
};

/** Pads with zeros, so that no read of a truncated file is out of bounds. */
export async function readView(
  file: MediaFile,
  offset: number,
  byteCount: number
): Promise<DataView> {
  const bytes = new Uint8Array(byteCount);
  if (offset < file.size) bytes.set(await file.readRange(offset, byteCount));
  return new DataView(bytes.buffer);
}
