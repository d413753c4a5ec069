import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlStorage, SqlValue } from 'app/services/sqlStorage';

const DATABASE_NAME = 'asatori.db';

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

/** Keeps SQLite's default rollback journal, because a WAL file would retain deleted transcripts. */
async function openConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeStatement: (sql, parameters) => executeStatement(database, sql, parameters),
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}

export function createSqlStorage(): SqlStorage {
  return { openConnection, deleteDatabase: () => deleteDatabaseAsync(DATABASE_NAME) };
}
