import { eq, gte } from 'drizzle-orm';

import type { LocalDate } from 'app/domain/localDate';

import type { Database } from './database';
import { dismissedDates } from './schema';

export async function listDismissedDates(
  database: Database,
  firstDate: LocalDate,
): Promise<LocalDate[]> {
  const rows = await database.read((orm) =>
    orm.select().from(dismissedDates).where(gte(dismissedDates.date, firstDate)),
  );
  return rows.map((row) => row.date);
}

export async function insertDismissedDate(database: Database, date: LocalDate): Promise<void> {
  await database.write(['dismissedDates'], (orm) =>
    orm.insert(dismissedDates).values({ date }).onConflictDoNothing(),
  );
}

export async function deleteDismissedDate(database: Database, date: LocalDate): Promise<void> {
  await database.write(['dismissedDates'], (orm) =>
    orm.delete(dismissedDates).where(eq(dismissedDates.date, date)),
  );
}
