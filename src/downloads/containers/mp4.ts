import { readView, type ContainerInfo, type MediaFile } from './mediaFile';

type Box = { contentOffset: number; endOffset: number; isOpenEnded?: boolean };

const MAX_SIBLING_COUNT = 64;

async function findBox(file: MediaFile, parent: Box, expectedType: string): Promise<Box | null> {
  let offset = parent.contentOffset;
  for (let count = 0; count < MAX_SIBLING_COUNT && offset < parent.endOffset; count++) {
    const header = await readView(file, offset, 16);
    // A size of 1 selects the 64-bit field, and 0 extends the box to the end of its parent.
    const hasLargeSize = header.getUint32(0) === 1;
    const size = hasLargeSize ? Number(header.getBigUint64(8)) : header.getUint32(0);
    const endOffset = size === 0 ? parent.endOffset : offset + size;
    if (String.fromCharCode(...new Uint8Array(header.buffer, 4, 4)) === expectedType)
      return {
        contentOffset: offset + (hasLargeSize ? 16 : 8),
        endOffset,
        isOpenEnded: size === 0,
      };
    offset = endOffset;
  }
  return null;
}

/** A fragmented file states a duration of 0. */
async function readDurationSec(file: MediaFile, movieBox: Box): Promise<number | null> {
  const headerBox = await findBox(file, movieBox, 'mvhd');
  if (!headerBox) return null;
  const header = await readView(file, headerBox.contentOffset, 32);
  const hasLargeFields = header.getUint8(0) === 1;
  const timescale = header.getUint32(hasLargeFields ? 20 : 12);
  const duration = hasLargeFields ? Number(header.getBigUint64(24)) : header.getUint32(16);
  return duration > 0 && timescale > 0 ? duration / timescale : null;
}

export async function inspectMp4(file: MediaFile): Promise<ContainerInfo> {
  const root = { contentOffset: 0, endOffset: file.size };
  const movieBox = await findBox(file, root, 'moov');
  const dataBox = await findBox(file, root, 'mdat');
  const isFragmented = movieBox && (await findBox(file, movieBox, 'mvex'));
  return {
    durationSec: movieBox && (await readDurationSec(file, movieBox)),
    isTruncated: [movieBox, dataBox].some((box) => !box || box.endOffset > file.size),
    declaresSize: !isFragmented && !dataBox?.isOpenEnded,
  };
}
