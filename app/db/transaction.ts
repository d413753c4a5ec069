import { createLogger } from 'app/logger';
import type { SqlConnection } from 'app/services/sqlStorage';

const logger = createLogger('transaction');

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails and must not hide the cause.
    await connection
      .executeScript('ROLLBACK')
      .catch((rollbackError: unknown) => logger.logError('ROLLBACK failed', rollbackError));
    throw error;
  }
}
