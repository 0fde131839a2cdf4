import { openDatabaseAsync } from 'expo-sqlite';

import { openSqlConnection } from '../../src/device/sql-connection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openMockConnection() {
  const statement = {
    executeForRawResultAsync: jest.fn().mockResolvedValue({ getAllAsync: async () => [['a', 1]] }),
    finalizeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return { connection: await openSqlConnection(), statement };
}

describe('SQL connection', () => {
  it('returns rows as arrays of values', async () => {
    const { connection } = await openMockConnection();

    expect(await connection.executeStatement('select id, position', [])).toEqual([['a', 1]]);
  });

  it('binds the parameters', async () => {
    const { connection, statement } = await openMockConnection();

    await connection.executeStatement('select ?', ["it's"]);

    expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(["it's"]);
  });

  it('finalizes a statement that fails', async () => {
    const { connection, statement } = await openMockConnection();
    statement.executeForRawResultAsync.mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(connection.executeStatement('insert', [])).rejects.toThrow('SQLITE_FULL');

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});
