import {
  deleteClipRow,
  deleteExpiredClipRows,
  deleteNightClipRows,
  insertMissingClip,
  listClipFilePaths,
  resetPendingTranscripts,
} from 'app/db/clips';
import type { Database } from 'app/db/database';
import { findNight } from 'app/db/nights';
import { computeDurationSec, parseAdtsFrames } from 'app/domain/adts';
import { SILENCE_DB } from 'app/domain/baseline';
import { computeExpiryCutoff, createClip, parseClipFilePath, type Clip } from 'app/domain/clip';
import { DAY_MS } from 'app/domain/units';
import { createLogger } from 'app/logger';
import type { Services } from 'app/services/services';

const logger = createLogger('clipCleanup');

/** A younger file can belong to an open night whose own row has not been written yet. */
const ORPHAN_GRACE_PERIOD_MS = DAY_MS;

export interface ClipContext {
  database: Database;
  services: Services;
}

/** Restores the row of a finished clip, or deletes a file that is expired, unreadable or orphaned. */
async function reconcileFile({ database, services }: ClipContext, filePath: string): Promise<void> {
  const { clipStorage, clock, system } = services;
  const now = clock.getNow();
  const identity = parseClipFilePath(filePath);
  if (!identity || identity.startedAt <= computeExpiryCutoff(now)) {
    return clipStorage.deleteFile(filePath);
  }
  if (!(await findNight(database, identity.nightId))) {
    const ageMs = now.getTime() - identity.startedAt.getTime();
    if (ageMs > ORPHAN_GRACE_PERIOD_MS) clipStorage.deleteFile(filePath);
    return;
  }
  const { frames } = parseAdtsFrames(await clipStorage.readFile(filePath));
  if (frames.length === 0) return clipStorage.deleteFile(filePath);
  const clip = createClip({
    ...identity,
    id: system.createUuid(),
    filePath,
    durationSec: computeDurationSec(frames),
    peakDb: SILENCE_DB,
    levels: [],
  });
  await insertMissingClip(database, clip);
}

/** Deletes expired clips and orphan files, and restores missing rows. Safe during a recording. */
export async function cleanUpClips(context: ClipContext): Promise<void> {
  const { database, services } = context;
  await deleteExpiredClipRows(database, computeExpiryCutoff(services.clock.getNow()));
  const referencedPaths = new Set(await listClipFilePaths(database));
  for (const filePath of services.clipStorage.listFiles()) {
    if (referencedPaths.has(filePath)) continue;
    await reconcileFile(context, filePath).catch((error: unknown) =>
      logger.logError(`Failed to clean up ${filePath}`, error),
    );
  }
}

/** Clears what a killed process left: pending transcriptions and temporary recordings. */
export async function recoverClipsAtLaunch({ database, services }: ClipContext): Promise<void> {
  try {
    services.microphone.deleteStaleRecordings();
  } finally {
    await resetPendingTranscripts(database);
  }
}

// Files are deleted before rows, because cleanUpClips would restore the row of a remaining file.

export async function deleteClip({ database, services }: ClipContext, clip: Clip): Promise<void> {
  services.clipStorage.deleteFile(clip.filePath);
  await deleteClipRow(database, clip.id);
}

export async function deleteNightClips(
  { database, services }: ClipContext,
  nightId: string,
): Promise<void> {
  for (const filePath of services.clipStorage.listFiles()) {
    if (parseClipFilePath(filePath)?.nightId === nightId) services.clipStorage.deleteFile(filePath);
  }
  await deleteNightClipRows(database, nightId);
}
