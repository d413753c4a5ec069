import type { Clip } from './clip';
import { getUtcOffsetMinutes } from './localDate';
import type { CaptureState, Night } from './night';

export interface ClipEntry {
  clip: Clip;
  night: Night;
}

export interface ListedClip extends ClipEntry {
  hasFile: boolean;
}

export interface ClipFilter {
  nightId?: string;
  isStarredOnly?: boolean;
  /** Plain text that the transcript must contain. */
  query?: string;
}

/**
 * Returns the stored offset in which the clip's time is shown. A night has two when daylight saving
 * changed during it, and the device zone then tells which one applied.
 */
export function getClipUtcOffsetMinutes({ clip, night }: ClipEntry): number {
  return getUtcOffsetMinutes(clip.startedAt) === night.endUtcOffsetMinutes
    ? night.endUtcOffsetMinutes
    : night.startUtcOffsetMinutes;
}

export type CaptureOutcome = 'quiet' | Exclude<CaptureState, 'off' | 'recording' | 'finished'>;

/** Returns null when capture was off, or when it finished with at least one clip. */
export function getCaptureOutcome(state: CaptureState, clipCount: number): CaptureOutcome | null {
  switch (state) {
    case 'off':
      return null;
    case 'finished':
      return clipCount === 0 ? 'quiet' : null;
    case 'recording':
      // A closed night keeps this state when the process was killed during capture.
      return 'failed';
    default:
      return state;
  }
}
