import { desc, eq, inArray, sql } from 'drizzle-orm';

import { OPEN_NIGHT_STATES, type Night } from 'app/domain/night';

import type { Database } from './database';
import { nights } from './schema';

export async function findNight(database: Database, nightId: string): Promise<Night | null> {
  const [night] = await database.runQuery((orm) =>
    orm.select().from(nights).where(eq(nights.id, nightId)),
  );
  return night ?? null;
}

export async function findOpenNight(database: Database): Promise<Night | null> {
  const [night] = await database.runQuery((orm) =>
    orm.select().from(nights).where(inArray(nights.state, OPEN_NIGHT_STATES)),
  );
  return night ?? null;
}

/** Returns the ids of the nightCount most recently inserted nights, whatever the clock said. */
export async function listRecentNightIds(
  database: Database,
  nightCount: number,
): Promise<string[]> {
  const rows = await database.runQuery((orm) =>
    orm
      .select({ id: nights.id })
      .from(nights)
      .orderBy(desc(sql`rowid`))
      .limit(nightCount),
  );
  return rows.map((row) => row.id);
}

/** Inserts the night, or overwrites the row with its id. */
export async function saveNight(database: Database, night: Night): Promise<void> {
  await database.runTransaction(['nights'], (orm) =>
    orm.insert(nights).values(night).onConflictDoUpdate({ target: nights.id, set: night }),
  );
}

/** Deletes the night with its motion and clip rows. Its bookmark and its clip files remain. */
export async function deleteNight(database: Database, nightId: string): Promise<void> {
  await database.runTransaction(['nights', 'motionEvents', 'clips', 'bookmarks'], (orm) =>
    orm.delete(nights).where(eq(nights.id, nightId)),
  );
}
