import { insertBookmark } from 'app/db/bookmarks';
import { countNightClips } from 'app/db/clips';
import { deleteNight, saveNight } from 'app/db/nights';
import { createBookmark } from 'app/domain/bookmark';
import type { Night } from 'app/domain/night';

import type { EngineContext } from './engineContext';

/** Writes the night's row and then calls onStored, which after a failure happens on a retry. */
export function storeNight(
  { database, writer }: EngineContext,
  night: Night,
  onStored: () => void,
): void {
  writer.startWrite(`night ${night.id}`, () => saveNight(database, night).then(onStored));
}

/** Call it after storeNight, since a bookmark refers to the night's row. */
export function storeBookmark({ database, writer }: EngineContext, night: Night): void {
  writer.startWrite(`bookmark ${night.id}`, () => insertBookmark(database, createBookmark(night)));
}

export async function deleteNightWithoutClips(
  { database }: EngineContext,
  nightId: string,
): Promise<void> {
  if ((await countNightClips(database, nightId)) === 0) await deleteNight(database, nightId);
}
