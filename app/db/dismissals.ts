import { eq, gt } from 'drizzle-orm';

import type { Dismissal } from 'app/domain/dismissal';
import type { LocalDate } from 'app/domain/localDate';

import type { Database } from './database';
import { dismissals } from './schema';

export function listActiveDismissals(database: Database, now: Date): Promise<Dismissal[]> {
  return database.runQuery((orm) =>
    orm.select().from(dismissals).where(gt(dismissals.expiresAt, now)),
  );
}

export async function saveDismissal(database: Database, dismissal: Dismissal): Promise<void> {
  await database.runTransaction(['dismissals'], (orm) =>
    orm
      .insert(dismissals)
      .values(dismissal)
      .onConflictDoUpdate({ target: dismissals.date, set: dismissal }),
  );
}

export async function deleteDismissal(database: Database, date: LocalDate): Promise<void> {
  await database.runTransaction(['dismissals'], (orm) =>
    orm.delete(dismissals).where(eq(dismissals.date, date)),
  );
}
