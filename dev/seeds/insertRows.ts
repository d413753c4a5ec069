import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from 'app/db/database';

const INSERT_BATCH_SIZE = 500;

/** Skips a row that conflicts with a stored one, such as the second bookmark of a date. */
export async function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  await database.runTransaction([], async (orm) => {
    for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
      await orm
        .insert(table)
        .values(rows.slice(index, index + INSERT_BATCH_SIZE))
        .onConflictDoNothing();
    }
  });
}
