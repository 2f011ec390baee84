import { openDatabaseAsync } from 'expo-sqlite';

import { deviceSqlService } from './deviceSqlService';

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

it('finalizes a statement that fails', async () => {
  const statement = {
    executeForRawResultAsync: () => Promise.reject(new Error('constraint')),
    finalizeAsync: jest.fn(),
  };
  const connection = await openConnection(statement);

  await connection.executeSql('INSERT').catch(() => {});

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
