import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { isStorageFullError } from '~/utils/storageFull';

import { deviceSqlService } from './deviceSqlService';

jest.mock('expo-file-system', () => ({ Paths: {} }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('./directories', () => ({ getDirectory: (name) => ({ uri: `file:///${name}/` }) }));

function openConnection(statement) {
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return deviceSqlService.openConnection({ directory: 'user', name: 'user.db' });
}

it('opens an unshared connection in the named directory', async () => {
  await openConnection();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'user.db',
    { useNewConnection: true },
    'file:///user/'
  );
});

it("keeps SQLite's temporary files beside the catalogs", async () => {
  const execAsync = jest.fn();
  openDatabaseAsync.mockResolvedValue({ execAsync });

  await deviceSqlService.openConnection({ directory: 'catalogs', name: 'catalog.db' });

  expect(execAsync).toHaveBeenCalledWith("PRAGMA temp_store_directory = '/catalogs/'");
});

it('finalizes a statement that fails', async () => {
  const statement = {
    executeForRawResultAsync: () => Promise.reject(new Error('constraint')),
    finalizeAsync: jest.fn(),
  };
  const connection = await openConnection(statement);

  await connection.executeSql('INSERT').catch(() => {});

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it.each([
  [4096, true],
  [50_000_000, false],
  [null, false],
])('with availableDiskSpace=%s, reports a failure as a full disk: %s', async (bytes, expected) => {
  Paths.availableDiskSpace = bytes;
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));

  expect(await openConnection().catch(isStorageFullError)).toBe(expected);
});
