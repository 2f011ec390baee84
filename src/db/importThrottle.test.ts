import { CHUNK_DELAY_MS, createImportThrottle } from './importThrottle';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function measureDelayMs(throttle) {
  const startedAtMs = Date.now();
  const resolvedAtMs = throttle.waitForNextChunk().then(() => Date.now());
  await jest.runAllTimersAsync();
  return (await resolvedAtMs) - startedAtMs;
}

it('lets the next chunk through after CHUNK_DELAY_MS while it is engaged', async () => {
  const throttle = createImportThrottle();

  throttle.engage();

  expect(await measureDelayMs(throttle)).toBe(CHUNK_DELAY_MS);
});

it('adds no delay after it is released', async () => {
  const throttle = createImportThrottle();
  const releaseThrottle = throttle.engage();

  releaseThrottle();

  expect(await measureDelayMs(throttle)).toBe(0);
});
