import { listDiagnosticEntries, logError, logErrorOnce } from './diagnostics';
import { ImportError } from './errors';

function logAndRead(error) {
  logError('importPlaylist', error);
  return listDiagnosticEntries().at(-1);
}

it('records the operation, the error name and the error code', () => {
  expect(logAndRead(new ImportError('timeout', 'timeoutMs=30000'))).toMatchObject({
    operation: 'importPlaylist',
    errorName: 'ImportError',
    errorCode: 'timeout',
  });
});

it.each([
  ['    at readRows (address at /data/app/index.android.bundle:1:48213)', 'readRows:1:48213'],
  ['    at async readRows (http://localhost:8081/index.bundle?dev=true:12:7)', 'readRows:12:7'],
  ['    at /app/src/db/storage.ts:40:3', 'anonymous:40:3'],
])('records the frame "%s" without its file', (line, expectedFrame) => {
  const error = Object.assign(new Error('failed'), { stack: `Error: failed\n${line}` });

  expect(logAndRead(error).frames).toEqual([expectedFrame]);
});

it.each([
  ['a message', new Error('GET http://host/live/user/hunter2/1.ts')],
  ['a message that resembles a frame', new Error('failed\n    at hunter2 (host:80:80)')],
  ['a code', { code: 'http://host/hunter2' }],
  ['a thrown string', 'hunter2'],
])('omits a password in %s', (_, error) => {
  expect(JSON.stringify(logAndRead(error))).not.toContain('hunter2');
});

it('keeps the latest 100 entries', () => {
  for (let index = 1; index <= 150; index++) logError(`operation${index}`, null);

  expect(listDiagnosticEntries()).toHaveLength(100);
  expect(listDiagnosticEntries()[0].operation).toBe('operation51');
});

it('keeps one entry for an operation that logErrorOnce repeats', () => {
  logErrorOnce('parseRow', new Error());
  logErrorOnce('parseRow', new Error());

  expect(listDiagnosticEntries().filter(({ operation }) => operation === 'parseRow')).toHaveLength(
    1
  );
});
