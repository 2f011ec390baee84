import { readView, type ContainerInfo, type MediaFile } from './mediaFile';

/** `size` is null when the muxer did not know it. */
type Element = { contentOffset: number; size: number | null };

const ELEMENT_IDS = {
  segment: 0x18538067,
  info: 0x1549a966,
  timescale: 0x2ad7b1,
  duration: 0x4489,
};
const HEADER_BYTES = 64 * 1024;
// An id and a size, followed by the longest number.
const MAX_NUMBER_ELEMENT_BYTES = 32;
const DEFAULT_TIMESCALE_NS = 1_000_000;

function readUnsigned(view: DataView, offset: number, byteCount: number): number {
  return new Uint8Array(view.buffer, offset, byteCount).reduce((sum, byte) => sum * 256 + byte, 0);
}

/** The leading zero bits of an id or size are the count of its further bytes. */
function getFieldLength(view: DataView, offset: number): number {
  return Math.clz32(view.getUint8(offset)) - 23;
}

function readSize(view: DataView, offset: number, length: number): number | null {
  const leadingBits = view.getUint8(offset) & (0xff >> length);
  const size = leadingBits * 256 ** (length - 1) + readUnsigned(view, offset + 1, length - 1);
  return size >= 2 ** (7 * length) - 1 ? null : size;
}

function findElement(view: DataView, parent: Element, expectedId: number): Element | null {
  const parentEndOffset = parent.contentOffset + (parent.size ?? Infinity);
  const endOffset = Math.min(parentEndOffset, view.byteLength - MAX_NUMBER_ELEMENT_BYTES);
  let offset = parent.contentOffset;
  while (offset < endOffset) {
    const idLength = getFieldLength(view, offset);
    const sizeLength = getFieldLength(view, offset + idLength);
    const size = readSize(view, offset + idLength, sizeLength);
    const contentOffset = offset + idLength + sizeLength;
    if (readUnsigned(view, offset, idLength) === expectedId) return { contentOffset, size };
    offset = contentOffset + (size ?? Infinity);
  }
  return null;
}

function readDurationSec(view: DataView, info: Element): number | null {
  const duration = findElement(view, info, ELEMENT_IDS.duration);
  if (!duration) return null;
  const timescale = findElement(view, info, ELEMENT_IDS.timescale);
  const timescaleNs = timescale?.size
    ? readUnsigned(view, timescale.contentOffset, Math.min(timescale.size, 8))
    : DEFAULT_TIMESCALE_NS;
  const { contentOffset, size } = duration;
  const tickCount = size === 4 ? view.getFloat32(contentOffset) : view.getFloat64(contentOffset);
  return tickCount > 0 ? (tickCount * timescaleNs) / 1e9 : null;
}

export async function inspectMatroska(file: MediaFile): Promise<ContainerInfo> {
  const view = await readView(file, 0, HEADER_BYTES);
  const segment = findElement(view, { contentOffset: 0, size: file.size }, ELEMENT_IDS.segment);
  if (!segment) return { durationSec: null, isTruncated: true, declaresSize: false };
  const info = findElement(view, segment, ELEMENT_IDS.info);
  return {
    durationSec: info && readDurationSec(view, info),
    isTruncated: segment.contentOffset + (segment.size ?? 0) > file.size,
    declaresSize: segment.size !== null,
  };
}
