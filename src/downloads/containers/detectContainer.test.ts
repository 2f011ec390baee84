import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';

import { detectContainer } from './detectContainer';

const readMedia = (name) => readFileSync(path.join(__dirname, '../../../dev/media', name));
const fromHex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');

const MP4 = readMedia('episode.mp4');
const TRANSPORT_STREAM = readMedia('live/0.mpegts');
// ftyp, an mdat with a 64-bit size, then moov and mvhd: 7,200,000 ticks at 1,000 a second.
const MP4_WITH_TRAILING_INDEX = fromHex(
  '00000008 66747970 00000001 6d646174 0000000000000014 00000000' +
    '00000024 6d6f6f76 0000001c 6d766864 00000000 00000000 00000000 000003e8 006ddd00'
);
// The EBML header, then a segment with a void element, and an info of 5,400,000 ticks of 1 ms.
const MATROSKA = fromHex(
  '1a45dfa3 80 18538067 0100000000000017 ec 82 0000 1549a966 8e 2ad7b1 83 0f4240 4489 84 4aa4cb80'
);
// 2,500 frames of 40 ms.
const AVI = fromHex(
  '52494646 2c000000 41564920 4c495354 00000000 6864726c 61766968 00000000 409c0000' +
    '00000000 00000000 00000000 c4090000'
);

function inspectBytes(bytes) {
  return detectContainer(bytes).inspectFile({
    size: bytes.length,
    readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  });
}

describe.each([
  ['an MP4', 'mp4', 90, MP4],
  ['an MP4 with a trailing index', 'mp4', 7200, MP4_WITH_TRAILING_INDEX],
  ['a Matroska file', 'mkv', 5400, MATROSKA],
  ['an AVI', 'avi', 100, AVI],
  ['an AVI of two RIFF chunks', 'avi', 100, Buffer.concat([AVI, AVI])],
  ['a transport stream', 'ts', 4, TRANSPORT_STREAM],
  ['a transport stream that starts inside a packet', 'ts', 4, TRANSPORT_STREAM.subarray(50)],
])('%s', (_, expectedExtension, expectedDurationSec, bytes) => {
  it('has its extension and duration', async () => {
    expect(detectContainer(bytes).extension).toBe(expectedExtension);
    expect(await inspectBytes(bytes)).toMatchObject({
      durationSec: expect.closeTo(expectedDurationSec, 0),
      isTruncated: false,
    });
  });

  it('is truncated without its last byte', async () => {
    expect(await inspectBytes(bytes.subarray(0, -1))).toMatchObject({ isTruncated: true });
  });
});

it.each(['', '<html>', '{"error":"limit"}', 'Get free access', 'G'.repeat(100)])(
  'detects no video in %j',
  (text) => {
    expect(detectContainer(Buffer.from(text))).toBeNull();
  }
);

it('inspects any bytes after a signature', () => {
  const signatures = [
    MP4.subarray(0, 8),
    MATROSKA.subarray(0, 4),
    MATROSKA.subarray(0, 26),
    AVI.subarray(0, 12),
  ];
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...signatures),
      fc.uint8Array({ maxLength: 200 }),
      async (signature, rest) => {
        expect(await inspectBytes(Buffer.concat([signature, rest]))).toMatchObject({
          isTruncated: expect.any(Boolean),
        });
      }
    ),
    { seed: 1, numRuns: 200 }
  );
});
