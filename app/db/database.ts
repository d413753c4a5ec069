import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createEmitter } from 'app/emitter';
import { createSerialQueue } from 'app/serialQueue';
import type { SqlConnection, SqlStorage, SqlValue } from 'app/services/sqlStorage';
import type { Unsubscribe } from 'app/services/subscription';

import { migrateDatabase, recreateTables } from './migrate';
import * as schema from './schema';
import { runInTransaction } from './transaction';

export type TableName = keyof typeof schema;
type Operation<Result> = (orm: SqliteRemoteDatabase) => PromiseLike<Result>;

/** Operations run one at a time, so an operation must not start another operation. */
export interface Database {
  runQuery: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Runs operation in a transaction, then reports changedTables to the subscribers. */
  runTransaction: <Result>(
    changedTables: TableName[],
    operation: Operation<Result>,
  ) => Promise<Result>;
  /** Drops and recreates every table. */
  resetTables: () => Promise<void>;
  subscribe: (listener: (changedTables: TableName[]) => void) => Unsubscribe;
  closeConnection: () => Promise<void>;
}

const TABLE_NAMES = Object.keys(schema) as TableName[];

function createOrm(connection: SqlConnection): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeStatement(sql, parameters as SqlValue[]);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

/** Drizzle's error message lists the parameters, which can hold transcripts and coordinates. */
function throwWithoutParameters(error: unknown): never {
  if (!(error instanceof DrizzleQueryError)) throw error;
  throw new Error(`Query failed: ${error.query}`, { cause: error.cause });
}

function createDatabase(connection: SqlConnection): Database {
  const orm = createOrm(connection);
  const enqueueTask = createSerialQueue();
  const emitter = createEmitter<TableName[]>();

  async function runOperation<Result>(operation: Operation<Result>): Promise<Result> {
    return Promise.resolve(operation(orm)).catch(throwWithoutParameters);
  }

  async function runTransaction<Result>(
    changedTables: TableName[],
    operation: Operation<Result>,
  ): Promise<Result> {
    const result = await enqueueTask(() =>
      runInTransaction(connection, () => runOperation(operation)),
    );
    emitter.emit(changedTables);
    return result;
  }

  return {
    runQuery: (operation) => enqueueTask(() => runOperation(operation)),
    runTransaction,
    resetTables: () => runTransaction(TABLE_NAMES, () => recreateTables(connection)),
    subscribe: emitter.subscribe,
    closeConnection: () => enqueueTask(connection.close),
  };
}

/** Opens and migrates the database. On failure it closes the connection and erases nothing. */
export async function openDatabase(sqlStorage: SqlStorage): Promise<Database> {
  const connection = await sqlStorage.openConnection();
  try {
    // Foreign keys stay off during migration: rebuilding a table would otherwise cascade deletes.
    await connection.executeScript('PRAGMA foreign_keys = OFF');
    await migrateDatabase(connection);
    // secure_delete overwrites deleted transcripts in the file.
    await connection.executeScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}
