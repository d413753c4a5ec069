import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqlStorage, SqlValue } from 'app/services/sqlStorage';

/** Real SQLite in memory. Its content outlives each connection, as a file does. */
export class SqlJsStorage implements SqlStorage {
  isOpenFailing = false;
  isReadFailing = false;
  writeMode: 'normal' | 'failing' | 'hanging' = 'normal';
  /** The SQL of every executed statement, without scripts such as BEGIN. */
  statements: string[] = [];
  private database: SqlJsDatabase | null = null;
  private isInTransaction = false;

  constructor(private readonly loadSqlJs: typeof initSqlJs = initSqlJs) {}

  async openConnection(): Promise<SqlConnection> {
    if (this.isOpenFailing) throw new Error('file is not a database');
    const database = (this.database ??= new (await this.loadSqlJs()).Database());
    return {
      executeStatement: (sql, parameters) => this.executeStatement(database, sql, parameters),
      executeScript: async (sql) => {
        database.exec(sql);
        if (/^(BEGIN|COMMIT|ROLLBACK)$/.test(sql)) this.isInTransaction = sql === 'BEGIN';
      },
      close: async () => this.rollBackTransaction(),
    };
  }

  async deleteDatabase(): Promise<void> {
    this.database?.close();
    this.database = null;
    this.isOpenFailing = false;
  }

  listWriteStatements(): string[] {
    return this.statements.filter(isWriteStatement);
  }

  /** Discards an unfinished transaction, as SQLite does after a crash. */
  rollBackTransaction(): void {
    if (this.isInTransaction) this.database?.exec('ROLLBACK');
    this.isInTransaction = false;
  }

  private async executeStatement(
    database: SqlJsDatabase,
    sql: string,
    parameters: SqlValue[],
  ): Promise<SqlValue[][]> {
    const isWrite = isWriteStatement(sql);
    if (isWrite && this.writeMode === 'hanging') return new Promise(() => {});
    if (isWrite && this.writeMode === 'failing') throw new Error('database or disk is full');
    if (!isWrite && this.isReadFailing) throw new Error('disk I/O error');
    this.statements.push(sql);
    const [result] = database.exec(sql, parameters);
    return (result?.values ?? []) as SqlValue[][];
  }
}

function isWriteStatement(sql: string): boolean {
  return /^(insert|update|delete)/i.test(sql);
}
