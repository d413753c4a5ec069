import type { SqlConnection } from 'app/services/sqlStorage';

import bundle from './migrations/migrations';
import { runInTransaction } from './transaction';

const MIGRATION_SCRIPTS: string[] = Object.values<string>(bundle.migrations);

/** Applies each script after PRAGMA user_version in its own transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  scripts: string[] = MIGRATION_SCRIPTS,
): Promise<void> {
  const [row] = await connection.executeStatement('PRAGMA user_version', []);
  const version = Number(row?.[0]);
  if (version > scripts.length) {
    throw new Error(`user_version ${version} is newer than the latest known, ${scripts.length}`);
  }
  for (const [index, script] of scripts.entries()) {
    if (index < version) continue;
    await runInTransaction(connection, () =>
      connection.executeScript(`${script}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}

/** Drops every table and creates the current schema. The caller provides the transaction. */
export async function recreateTables(connection: SqlConnection): Promise<void> {
  const rows = await connection.executeStatement(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    [],
  );
  const dropStatements = rows.map(([tableName]) => `DROP TABLE "${tableName}";`);
  await connection.executeScript([...dropStatements, ...MIGRATION_SCRIPTS].join('\n'));
}
