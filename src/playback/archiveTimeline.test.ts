import { getArchiveOffsetSec, getArchiveTimeline } from './archiveTimeline';

const catchup = { startSec: 1_800_000_000, durationSec: 3600 };

it.each([
  [{ catchup }, null, { positionSec: 20, durationSec: 3600 }],
  [{ catchup, archiveOffsetSec: 600 }, null, { positionSec: 620, durationSec: 3600 }],
  [{ catchup }, 3590, null],
  [{}, null, null],
])('maps request=%j and durationSec=%s to %j', (request, durationSec, expectedTimeline) => {
  expect(getArchiveTimeline({ item: { request }, positionSec: 20, durationSec })).toEqual(
    expectedTimeline
  );
});

it.each([
  [145, 180],
  [115, 60],
  [130, 120],
  [-5, 0],
  [3600, 3540],
])('from 130 s, reaches targetSec=%i at offset %i', (targetSec, expectedOffsetSec) => {
  expect(getArchiveOffsetSec({ positionSec: 130, durationSec: 3600 }, targetSec)).toBe(
    expectedOffsetSec
  );
});
