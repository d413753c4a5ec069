import { asc, eq, inArray, max } from 'drizzle-orm';

import type { Bookmark, NewBookmark } from 'app/domain/bookmark';
import type { LocalDate } from 'app/domain/localDate';

import type { Database } from './database';
import { bookmarks } from './schema';

/** Does nothing when bookmark.date already has a bookmark. The night's row must exist. */
export async function insertBookmark(database: Database, bookmark: NewBookmark): Promise<void> {
  await database.runTransaction(['bookmarks'], (orm) =>
    orm.insert(bookmarks).values(bookmark).onConflictDoNothing({ target: bookmarks.date }),
  );
}

export async function findBookmark(database: Database, date: LocalDate): Promise<Bookmark | null> {
  const [bookmark] = await database.runQuery((orm) =>
    orm.select().from(bookmarks).where(eq(bookmarks.date, date)),
  );
  return bookmark ?? null;
}

/** Returns the latest bookmark of each collected season, so at most 72 rows. */
export function listLatestBookmarks(database: Database): Promise<Bookmark[]> {
  return database.runQuery((orm) => {
    const latestDates = orm
      .select({ date: max(bookmarks.date) })
      .from(bookmarks)
      .groupBy(bookmarks.seasonIndex);
    return orm.select().from(bookmarks).where(inArray(bookmarks.date, latestDates));
  });
}

/** Returns the bookmarks of one season, oldest first. */
export function listSeasonBookmarks(database: Database, seasonIndex: number): Promise<Bookmark[]> {
  return database.runQuery((orm) =>
    orm
      .select()
      .from(bookmarks)
      .where(eq(bookmarks.seasonIndex, seasonIndex))
      .orderBy(asc(bookmarks.date)),
  );
}
