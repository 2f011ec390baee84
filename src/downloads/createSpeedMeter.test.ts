import { createSpeedMeter } from './createSpeedMeter';

it.each([
  [
    'is null during the first second',
    [
      [0, 0],
      [500, 100],
    ],
    null,
  ],
  [
    'ignores the bytes of an earlier attempt',
    [
      [0, 9000],
      [2000, 9400],
    ],
    200,
  ],
  [
    'covers only the last five seconds',
    [
      [0, 0],
      [4000, 9000],
      [6000, 9200],
    ],
    100,
  ],
  [
    'is null after the transfer has started over',
    [
      [0, 9000],
      [2000, 100],
    ],
    null,
  ],
])('the speed %s', (_, samples, expectedBytesPerSec) => {
  const clock = { getNowMs: jest.fn() };
  const measureSpeed = createSpeedMeter(clock);

  const speeds = samples.map(([timeMs, receivedBytes]) => {
    clock.getNowMs.mockReturnValue(timeMs);
    return measureSpeed(receivedBytes);
  });

  expect(speeds.at(-1)).toBe(expectedBytesPerSec);
});
