import { assertEqual } from './assertions';
import { runCheck, SkippedCheckError } from './check';

const runFunction = (run) => runCheck({ title: 'Check', run }, {});

afterEach(() => jest.useRealTimers());

it('fails with the actual and the expected value', async () => {
  const result = await runFunction(async () => assertEqual('rows', [[1]], [[2]]));

  expect(result).toEqual({ status: 'failed', message: 'rows=[[1]], expected [[2]]' });
});

it('reports a skipped check with its reason', async () => {
  const result = await runFunction(() => Promise.reject(new SkippedCheckError('No decoder.')));

  expect(result).toEqual({ status: 'skipped', message: 'No decoder.' });
});

it('fails a check that never settles', async () => {
  jest.useFakeTimers();
  const result = runFunction(() => new Promise(() => {}));

  jest.advanceTimersByTime(30_000);

  expect(await result).toEqual({ status: 'failed', message: 'No result within timeoutMs=30000' });
});

it('runs the cleanups of a failed check, the last one first', async () => {
  const cleanupNames = [];

  await runFunction(async ({ addCleanup }) => {
    addCleanup(() => cleanupNames.push('file'));
    addCleanup(() => cleanupNames.push('connection'));
    throw new Error('SQLITE_ERROR');
  });

  expect(cleanupNames).toEqual(['connection', 'file']);
});

it('fails a check whose cleanup fails', async () => {
  const result = await runFunction(async ({ addCleanup }) =>
    addCleanup(() => Promise.reject(new Error('SQLITE_BUSY')))
  );

  expect(result).toEqual({ status: 'failed', message: 'SQLITE_BUSY' });
});

it('fails a check whose cleanup never settles', async () => {
  jest.useFakeTimers();
  const result = runFunction(async ({ addCleanup }) => addCleanup(() => new Promise(() => {})));

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toEqual({ status: 'failed', message: 'No result within timeoutMs=30000' });
});
