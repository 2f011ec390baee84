import { createStartChecker, createTimeline } from './timeline';

it.each([0, NaN, -9.2e15, Infinity])('treats durationSec=%d as unknown', (durationSec) => {
  expect(createTimeline(5, durationSec)).toEqual({ positionSec: 5, durationSec: null });
});

it.each([
  ['starts a live stream at any position', 0, null, [28], ['reached']],
  ['accepts a position within two seconds', 720, 960, [718.5], ['reached']],
  ['requests one seek', 720, 960, [0, 0.5, 720], ['seek-needed', 'waiting', 'reached']],
  ['accepts an approximate seek', 720, 960, [0, 695], ['seek-needed', 'reached']],
  ['accepts the end of a shorter stream', 720, 600, [600], ['reached']],
  ['stops waiting for a duration after three seconds', 720, null, [1, 4], ['waiting', 'reached']],
])('%s', (_title, startPositionSec, durationSec, positions, expectedChecks) => {
  const checkStart = createStartChecker(startPositionSec);

  const checks = positions.map((positionSec) => checkStart({ positionSec, durationSec }));

  expect(checks).toEqual(expectedChecks);
});
