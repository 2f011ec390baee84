import { inspectMatroska } from './matroska';
import { readView, type ContainerInfo, type MediaFile } from './mediaFile';
import { inspectMp4 } from './mp4';
import { findPacketOffset, inspectTransportStream } from './transportStream';

export type Container = {
  /** AVPlayer selects a local file's format by its extension, and a provider's can be wrong. */
  extension: string;
  inspectFile?: (file: MediaFile) => Promise<ContainerInfo>;
};

const SIGNATURE_BYTES = 512;
const M2TS_PACKET_BYTES = 192;
const RIFF_ID = 0x52494646;
const MANIFEST_PATTERN = /#EXTM3U|<MPD\b|<SmoothStreamingMedia\b/;

const SIGNATURES: [RegExp, Container][] = [
  [
    /^[^]{4}(?:ftyp|moov|mdat)|^\0[^]{3}(?:free|wide)/,
    { extension: 'mp4', inspectFile: inspectMp4 },
  ],
  [/^\x1a\x45\xdf\xa3/, { extension: 'mkv', inspectFile: inspectMatroska }],
  [/^RIFF[^]{4}AVI /, { extension: 'avi', inspectFile: inspectAvi }],
  [/^FLV\x01/, { extension: 'flv' }],
  [/^\0\0\x01\xba/, { extension: 'mpg' }],
  [/^\x30\x26\xb2\x75/, { extension: 'wmv' }],
];

const toBinaryText = (head: Uint8Array) =>
  String.fromCharCode(...head.subarray(0, SIGNATURE_BYTES));

async function inspectAvi(file: MediaFile): Promise<ContainerInfo> {
  const header = await readView(file, 0, 52);
  const frameDurationSec = header.getUint32(32, true) / 1e6;
  const frameCount = header.getUint32(48, true);
  // A file above 1 GB is a sequence of RIFF chunks.
  let endOffset = 0;
  for (
    let chunk = header;
    chunk.getUint32(0) === RIFF_ID;
    chunk = await readView(file, endOffset, 8)
  )
    endOffset += 8 + chunk.getUint32(4, true);
  return {
    durationSec: frameCount * frameDurationSec || null,
    isTruncated: endOffset > file.size,
    declaresSize: endOffset >= file.size,
  };
}

/** Returns null when `head`, the start of a file, is not video. */
export function detectContainer(head: Uint8Array): Container | null {
  const text = toBinaryText(head);
  const [, container] = SIGNATURES.find(([pattern]) => pattern.test(text)) ?? [];
  if (container) return container;
  if (findPacketOffset(head) !== undefined)
    return { extension: 'ts', inspectFile: inspectTransportStream };
  return findPacketOffset(head, M2TS_PACKET_BYTES) === undefined ? null : { extension: 'm2ts' };
}

/** Providers also serve HLS under a file's extension. */
export function isManifest(head: Uint8Array): boolean {
  return MANIFEST_PATTERN.test(toBinaryText(head));
}
