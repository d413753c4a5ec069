import type { Night } from './night';
import { MINUTE_MS, SECOND_MS } from './units';

const MOTION_FREE_WINDOW_MS = 20 * MINUTE_MS;
const MIN_MOTION_COVERAGE = 0.5;

/** For 'timeInBed' and 'nap', durationMs is the whole time from goodNightAt to upAt. */
export type SleepEstimate =
  { kind: 'sleep' | 'timeInBed' | 'nap'; durationMs: number } | { kind: 'unknown' };

/**
 * Returns the time from the start of the first motion-free window of MOTION_FREE_WINDOW_MS to upAt.
 * motionTimesMs must be ascending; values outside the night are ignored.
 */
export function estimateSleepDuration(
  night: Pick<Night, 'goodNightAt' | 'upAt' | 'isNap' | 'motionSampledSec'>,
  motionTimesMs: number[],
): SleepEstimate {
  if (!night.upAt) return { kind: 'unknown' };
  const startMs = night.goodNightAt.getTime();
  const endMs = night.upAt.getTime();
  // upAt precedes goodNightAt if the clock was set back during the night.
  const timeInBedMs = Math.max(0, endMs - startMs);
  if (night.isNap) return { kind: 'nap', durationMs: timeInBedMs };
  if (night.motionSampledSec * SECOND_MS < timeInBedMs * MIN_MOTION_COVERAGE) {
    return { kind: 'timeInBed', durationMs: timeInBedMs };
  }

  let windowStartMs = startMs;
  for (const motionMs of motionTimesMs) {
    if (motionMs - windowStartMs >= MOTION_FREE_WINDOW_MS) break;
    windowStartMs = Math.max(windowStartMs, motionMs);
  }
  const durationMs = endMs - windowStartMs;
  return durationMs >= MOTION_FREE_WINDOW_MS ? { kind: 'sleep', durationMs } : { kind: 'unknown' };
}
