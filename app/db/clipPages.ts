import { and, desc, eq, gt, lt, lte, or, sql, type SQL } from 'drizzle-orm';

import type { ClipEntry, ClipFilter } from 'app/domain/clipList';
import { normalizeSearchText } from 'app/domain/clipSearch';

import type { Database } from './database';
import { clips, nights } from './schema';

export const CLIP_PAGE_SIZE = 40;

function createFilterCondition({ nightId, isStarredOnly, query }: ClipFilter): SQL | undefined {
  const searchText = normalizeSearchText(query ?? '');
  return and(
    nightId ? eq(nights.id, nightId) : undefined,
    isStarredOnly ? sql`${clips.starred}` : undefined,
    // Unlike LIKE, instr has no wildcard characters.
    searchText ? sql`instr(${clips.searchText}, ${searchText}) > 0` : undefined,
  );
}

function createCursorCondition({ clip, night }: ClipEntry): SQL | undefined {
  return and(
    lte(nights.goodNightAt, night.goodNightAt),
    or(lt(nights.goodNightAt, night.goodNightAt), gt(clips.startedAt, clip.startedAt)),
  );
}

/** Returns the page after previousEntry: the latest night first, and its clips in time order. */
export async function listClipPage(
  database: Database,
  filter: ClipFilter,
  previousEntry: ClipEntry | null,
): Promise<ClipEntry[]> {
  // CROSS JOIN fixes the outer table. Walking the nights index stops at the limit without a sort,
  // but a search can match nothing, and there are fewer old clips than old nights.
  const [outerTable, innerTable] = filter.query ? [clips, nights] : [nights, clips];
  return database.runQuery((orm) =>
    orm
      .select({ clip: clips, night: nights })
      .from(outerTable)
      .crossJoin(innerTable)
      .where(
        and(
          eq(clips.nightId, nights.id),
          createFilterCondition(filter),
          previousEntry ? createCursorCondition(previousEntry) : undefined,
        ),
      )
      .orderBy(desc(nights.goodNightAt), clips.startedAt)
      .limit(CLIP_PAGE_SIZE),
  );
}
