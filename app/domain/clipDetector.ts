import { createBaseline, SILENCE_DB } from './baseline';
import { MINUTE_MS, SECOND_MS } from './units';

export const NIGHTLY_CAP_MS = 90 * MINUTE_MS;

const TRIGGER_MARGIN_DB = 12;
const TRIGGER_DURATION_MS = 300;
/** Soft speech dips below the trigger level between syllables, and would never trigger. */
const MAX_TRIGGER_GAP_MS = 250;
const QUIET_MARGIN_DB = 9;
const QUIET_DURATION_MS = 3 * SECOND_MS;
const PRE_ROLL_MS = 2 * SECOND_MS;
const MAX_CLIP_MS = 60 * SECOND_MS;

/** A finished clip. Its bounds are positions in the recording, not times of day. */
export interface ClipRange {
  startMs: number;
  endMs: number;
  baselineDb: number;
}

export interface ClipDetector {
  /**
   * Takes the level of the audio between the previous positionMs and this one, and returns the clip
   * that ends there, if any. positionMs must not decrease. A null levelDb counts as quiet.
   */
  addSample: (positionMs: number, levelDb: number | null) => ClipRange | null;
  /** Returns the earliest position that a future ClipRange can include. */
  getEarliestStartMs: () => number;
  /** Returns the clip in progress, cut at the latest sample. */
  getUnfinishedClip: () => ClipRange | null;
  isCapReached: () => boolean;
}

interface ListeningState {
  name: 'listening';
  /** Where the current loud sound began, or the latest position when there is none. */
  onsetMs: number;
  /** The time at or above the trigger level since onsetMs. */
  loudMs: number;
  /** The time since the latest sample at or above the trigger level. */
  gapMs: number;
}

type DetectorState =
  | ListeningState
  | { name: 'capturing'; startMs: number; baselineDb: number }
  /** Follows a clip that was cut at its maximum length, so that one long noise gives one clip. */
  | { name: 'awaitingQuiet' };

function createListeningState(positionMs: number): ListeningState {
  return { name: 'listening', onsetMs: positionMs, loudMs: 0, gapMs: 0 };
}

/** capturedMs is the length of the night's earlier clips, which counts against the nightly cap. */
export function createClipDetector(capturedMs: number): ClipDetector {
  const baseline = createBaseline();
  let state: DetectorState = createListeningState(0);
  let remainingMs = NIGHTLY_CAP_MS - capturedMs;
  let latestPositionMs = 0;
  let quietSinceMs = 0;
  let previousClipEndMs = 0;

  function isCapReached(): boolean {
    // A shorter clip would end before its trigger.
    return remainingMs <= PRE_ROLL_MS;
  }

  function getEarliestStartMs(): number {
    if (state.name === 'capturing') return state.startMs;
    const onsetMs = state.name === 'listening' ? state.onsetMs : latestPositionMs;
    return Math.max(previousClipEndMs, onsetMs + TRIGGER_DURATION_MS - PRE_ROLL_MS);
  }

  function getUnfinishedClip(): ClipRange | null {
    if (state.name !== 'capturing') return null;
    const { startMs, baselineDb } = state;
    const maxEndMs = startMs + Math.min(MAX_CLIP_MS, remainingMs);
    const endMs = Math.min(latestPositionMs, quietSinceMs + QUIET_DURATION_MS, maxEndMs);
    return { startMs, endMs, baselineDb };
  }

  function addSample(positionMs: number, levelDb: number | null): ClipRange | null {
    const durationMs = positionMs - latestPositionMs;
    latestPositionMs = positionMs;
    if (levelDb !== null && state.name !== 'capturing') baseline.addSample(levelDb, durationMs);
    const baselineDb = baseline.getBaselineDb() ?? Infinity;
    const marginDb = (levelDb ?? SILENCE_DB) - baselineDb;
    if (marginDb >= QUIET_MARGIN_DB) quietSinceMs = positionMs;

    if (state.name === 'listening') {
      const isLoud = marginDb >= TRIGGER_MARGIN_DB && !isCapReached();
      state.loudMs += isLoud ? durationMs : 0;
      state.gapMs = isLoud ? 0 : state.gapMs + durationMs;
      if (state.loudMs >= TRIGGER_DURATION_MS) {
        state = { name: 'capturing', startMs: getEarliestStartMs(), baselineDb };
      } else if (state.loudMs === 0 || state.gapMs > MAX_TRIGGER_GAP_MS) {
        state = createListeningState(positionMs);
      }
      return null;
    }

    const clip = getUnfinishedClip();
    const isQuiet = positionMs - quietSinceMs >= QUIET_DURATION_MS;
    if (clip) {
      const isFull = positionMs - clip.startMs >= Math.min(MAX_CLIP_MS, remainingMs);
      if (!isQuiet && !isFull) return null;
      remainingMs -= clip.endMs - clip.startMs;
      previousClipEndMs = clip.endMs;
    }
    state = isQuiet ? createListeningState(positionMs) : { name: 'awaitingQuiet' };
    return clip;
  }

  return { addSample, getEarliestStartMs, getUnfinishedClip, isCapReached };
}
