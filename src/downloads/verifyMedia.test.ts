import { readFileSync } from 'node:fs';
import path from 'node:path';

import { detectContainer } from './containers/detectContainer';
import { rejectIncompleteFile, rejectRefusalClip } from './verifyMedia';

const fromHex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');
const readMedia = (name) => readFileSync(path.join(__dirname, '../../dev/media', name));

const EIGHT_SECOND_STREAM = Buffer.concat(['live/0.mpegts', 'live/1.mpegts'].map(readMedia));

/** Resolves to the failure's code, or to undefined when `verify` accepts `bytes`. */
function findFailureCode(verify, bytes, expectation) {
  const file = {
    size: bytes.length,
    readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
  const defaults = { kind: 'episode', expectedDurationSec: null, totalBytes: null };
  return verify(file, { ...defaults, container: detectContainer(bytes), ...expectation }).catch(
    ({ failure }) => failure.code
  );
}

describe('a body of undeclared size', () => {
  it.each([
    ['FLV', fromHex('464c5601 05')],
    ['MPEG-PS', fromHex('000001ba 44')],
    ['WMV', fromHex('3026b275 8e66')],
    ['M2TS', fromHex(`00000000 47${'00'.repeat(187)}`.repeat(4))],
    ['MPEG-TS', EIGHT_SECOND_STREAM],
    ['Matroska with an open segment', fromHex('1a45dfa3 80 18538067 ff')],
    ['fragmented MP4', fromHex('00000010 6d6f6f76 00000008 6d766578 00000008 6d646174')],
    ['MP4 with an open data box', fromHex('00000008 6d6f6f76 00000000 6d646174')],
    ['AVI without a size', fromHex('52494646 00000000 41564920 4c495354')],
  ])('is unverifiable as %s', async (_, bytes) => {
    expect(await findFailureCode(rejectIncompleteFile, bytes)).toBe('unverifiable');
  });

  it('is unverifiable when only its header has the listed duration', async () => {
    const bytes = fromHex('1a45dfa3 80 18538067 ff 1549a966 87 4489 84 4aa4cb80');

    expect(await findFailureCode(rejectIncompleteFile, bytes, { expectedDurationSec: 5400 })).toBe(
      'unverifiable'
    );
  });

  it.each([
    [8, undefined],
    [9, 'incomplete'],
  ])('with 8 s of MPEG-TS and %i s listed, has code=%s', async (expectedDurationSec, code) => {
    expect(
      await findFailureCode(rejectIncompleteFile, EIGHT_SECOND_STREAM, { expectedDurationSec })
    ).toBe(code);
  });
});

it.each([
  [{ kind: 'movie' }, 'refusal-clip'],
  [{ kind: 'episode' }, 'refusal-clip'],
  [{ kind: 'episode', expectedDurationSec: 90 }, undefined],
])('judges a 90 s file for %j as %s', async (expectation, code) => {
  expect(await findFailureCode(rejectRefusalClip, readMedia('episode.mp4'), expectation)).toBe(
    code
  );
});

it('judges a file without a duration by its size', async () => {
  const bytes = Buffer.concat([fromHex('464c5601'), Buffer.alloc(5_000_000)]);

  expect(await findFailureCode(rejectRefusalClip, bytes)).toBe('refusal-clip');
});
