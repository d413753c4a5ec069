import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createSqlStorage } from 'app/native/sqlStorage';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

async function openConnection() {
  const result = { getAllAsync: jest.fn(async () => [['07:00', 1]]) };
  const statement = {
    executeForRawResultAsync: jest.fn(async () => result),
    finalizeAsync: jest.fn(),
  };
  const database = {
    prepareAsync: jest.fn(async () => statement),
    execAsync: jest.fn(),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(database);
  return { connection: await createSqlStorage().openConnection(), database, statement, result };
}

test('opens asatori.db without changing the journal mode', async () => {
  const { database } = await openConnection();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('asatori.db');
  expect(database.execAsync).not.toHaveBeenCalled();
});

test('binds the parameters and returns the raw rows', async () => {
  const { connection, database, statement } = await openConnection();

  const rows = await connection.executeStatement('SELECT ?, ?', ['07:00', 1]);

  expect(database.prepareAsync).toHaveBeenCalledWith('SELECT ?, ?');
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['07:00', 1]);
  expect(rows).toEqual([['07:00', 1]]);
});

test('finalizes the statement only after its rows are read', async () => {
  const { connection, statement, result } = await openConnection();
  result.getAllAsync.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 100, [])));

  const execution = connection.executeStatement('SELECT 1', []);
  await jest.advanceTimersByTimeAsync(99);
  expect(statement.finalizeAsync).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  await execution;
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('finalizes the statement when execution fails', async () => {
  const { connection, statement } = await openConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('disk is full'));

  await expect(connection.executeStatement('SELECT 1', [])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('runs a script', async () => {
  const { connection, database } = await openConnection();

  await connection.executeScript('BEGIN; COMMIT;');

  expect(database.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT;');
});

test('closes the database', async () => {
  const { connection, database } = await openConnection();

  await connection.close();

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});

test('deletes asatori.db', async () => {
  await createSqlStorage().deleteDatabase();

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('asatori.db');
});
