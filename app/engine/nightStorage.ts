import { insertBookmark } from 'app/db/bookmarks';
import { countNightClips } from 'app/db/clips';
import { deleteNight, saveNight } from 'app/db/nights';
import { createBookmark } from 'app/domain/bookmark';
import type { Night } from 'app/domain/night';

import type { EngineContext } from './engineContext';

/** Writes the night's row, and its bookmark when isNew. A failed write is retried later. */
export function storeNight(
  { database, writer }: EngineContext,
  night: Night,
  isNew: boolean,
): void {
  void writer.runWrite(`night ${night.id}`, () => saveNight(database, night));
  if (isNew && !night.isNap) {
    void writer.runWrite(`bookmark ${night.id}`, () =>
      insertBookmark(database, createBookmark(night)),
    );
  }
}

export async function deleteNightWithoutClips(
  { database }: EngineContext,
  nightId: string,
): Promise<void> {
  if ((await countNightClips(database, nightId)) === 0) await deleteNight(database, nightId);
}
