import { DAY_MS } from './units';

export type TranscriptState = 'none' | 'pending' | 'done' | 'noSpeech' | 'failed';

/** 'unavailable': no on-device recognizer. 'language': no on-device model for the locale. */
export type TranscriptFailure = 'permission' | 'unavailable' | 'language' | 'timeout' | 'unknown';

export type TranscriptionResult =
  | { state: 'done'; transcript: string }
  | { state: 'noSpeech' }
  | { state: 'failed'; failure: TranscriptFailure };

/** One sound captured during a night. */
export interface Clip {
  id: string;
  nightId: string;
  startedAt: Date;
  durationSec: number;
  /** Relative to the document directory. */
  filePath: string;
  peakDb: number;
  /** Waveform bar levels in [0, 1]. Empty when the row was restored from its file. */
  levels: number[];
  starred: boolean;
  /** Set only when transcriptState is 'done'. */
  transcript: string | null;
  transcriptState: TranscriptState;
  /** Set only when transcriptState is 'failed'. */
  transcriptFailure: TranscriptFailure | null;
}

export const CLIP_DIRECTORY = 'clips';
export const CLIP_RETENTION_DAYS = 14;
/** Capture does not start with less free storage. */
export const MIN_FREE_BYTES = 500_000_000;

const CLIP_FILE_PATH_PATTERN = new RegExp(`^${CLIP_DIRECTORY}/(.+)_(\\d+)\\.aac$`);

/** Returns a clip that has no star and no transcript. */
export function createClip(
  values: Omit<Clip, 'starred' | 'transcript' | 'transcriptState' | 'transcriptFailure'>,
): Clip {
  return {
    ...values,
    starred: false,
    transcript: null,
    transcriptState: 'none',
    transcriptFailure: null,
  };
}

/** The path identifies the clip, so that a row lost to a failed write can be restored. */
export function formatClipFilePath(nightId: string, startedAt: Date): string {
  return `${CLIP_DIRECTORY}/${nightId}_${startedAt.getTime()}.aac`;
}

export function parseClipFilePath(filePath: string): Pick<Clip, 'nightId' | 'startedAt'> | null {
  const [, nightId, startedAtMs] = CLIP_FILE_PATH_PATTERN.exec(filePath) ?? [];
  return nightId ? { nightId, startedAt: new Date(Number(startedAtMs)) } : null;
}

/** An unstarred clip with startedAt at or before the result has expired. */
export function computeExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - CLIP_RETENTION_DAYS * DAY_MS);
}

/** Returns the days until an unstarred clip expires, rounded up, or 0 once it has expired. */
export function computeDaysUntilExpiry(startedAt: Date, now: Date): number {
  const remainingMs = startedAt.getTime() - computeExpiryCutoff(now).getTime();
  return Math.max(0, Math.ceil(remainingMs / DAY_MS));
}
