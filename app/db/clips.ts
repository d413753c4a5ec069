import { and, eq, lte, sum } from 'drizzle-orm';

import type { Clip, TranscriptionResult } from 'app/domain/clip';
import { normalizeSearchText } from 'app/domain/clipSearch';

import type { Database } from './database';
import { clips } from './schema';

export async function countNightClips(database: Database, nightId: string): Promise<number> {
  return database.runQuery((orm) => orm.$count(clips, eq(clips.nightId, nightId)));
}

export async function sumNightClipDurationSec(
  database: Database,
  nightId: string,
): Promise<number> {
  const [row] = await database.runQuery((orm) =>
    orm
      .select({ durationSec: sum(clips.durationSec) })
      .from(clips)
      .where(eq(clips.nightId, nightId)),
  );
  return Number(row?.durationSec ?? 0);
}

export async function listClipFilePaths(database: Database): Promise<string[]> {
  const rows = await database.runQuery((orm) =>
    orm.select({ filePath: clips.filePath }).from(clips),
  );
  return rows.map((row) => row.filePath);
}

/** Inserts the clip. If its file has a row, updates the audio values and keeps the user's. */
export async function saveRecordedClip(database: Database, clip: Clip): Promise<void> {
  const { durationSec, peakDb, levels } = clip;
  await database.runTransaction(['clips'], (orm) =>
    orm
      .insert(clips)
      .values(clip)
      .onConflictDoUpdate({ target: clips.filePath, set: { durationSec, peakDb, levels } }),
  );
}

/** Inserts the clip unless its file has a row. */
export async function insertMissingClip(database: Database, clip: Clip): Promise<void> {
  await database.runTransaction(['clips'], (orm) =>
    orm.insert(clips).values(clip).onConflictDoNothing(),
  );
}

export async function updateClipStarred(
  database: Database,
  clipId: string,
  starred: boolean,
): Promise<void> {
  await database.runTransaction(['clips'], (orm) =>
    orm.update(clips).set({ starred }).where(eq(clips.id, clipId)),
  );
}

export async function updateClipTranscript(
  database: Database,
  clipId: string,
  result: TranscriptionResult | { state: 'pending' },
): Promise<void> {
  const transcript = result.state === 'done' ? result.transcript : null;
  const values = {
    transcriptState: result.state,
    transcript,
    searchText: transcript === null ? null : normalizeSearchText(transcript),
    transcriptFailure: result.state === 'failed' ? result.failure : null,
  };
  await database.runTransaction(['clips'], (orm) =>
    orm.update(clips).set(values).where(eq(clips.id, clipId)),
  );
}

export async function resetPendingTranscripts(database: Database): Promise<void> {
  await database.runTransaction(['clips'], (orm) =>
    orm.update(clips).set({ transcriptState: 'none' }).where(eq(clips.transcriptState, 'pending')),
  );
}

export async function deleteClipRow(database: Database, clipId: string): Promise<void> {
  await database.runTransaction(['clips'], (orm) => orm.delete(clips).where(eq(clips.id, clipId)));
}

export async function deleteNightClipRows(database: Database, nightId: string): Promise<void> {
  await database.runTransaction(['clips'], (orm) =>
    orm.delete(clips).where(eq(clips.nightId, nightId)),
  );
}

/** One statement tests the star and deletes the row, so a clip starred meanwhile is kept. */
export async function deleteExpiredClipRows(database: Database, cutoff: Date): Promise<void> {
  await database.runTransaction(['clips'], (orm) =>
    orm.delete(clips).where(and(eq(clips.starred, false), lte(clips.startedAt, cutoff))),
  );
}
