export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeStatement: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
  /** Runs one or more statements that have no parameters. */
  executeScript: (sql: string) => Promise<void>;
  close: () => Promise<void>;
}

export interface SqlStorage {
  openConnection: () => Promise<SqlConnection>;
  /** Deletes the database file. No connection may be open. */
  deleteDatabase: () => Promise<void>;
}
