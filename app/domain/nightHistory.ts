import { getLocalDate, type LocalDate } from './localDate';
import type { Night } from './night';
import { MINUTE_MS } from './units';

/** A closed night with the epoch times of its motion events, ascending. */
export interface NightEntry {
  night: Night;
  motionTimesMs: number[];
}

export interface NightDetail extends NightEntry {
  clipTimesMs: number[];
  starredClipCount: number;
  /** The adjacent closed nights. Naps are skipped. */
  previousNightId: string | null;
  nextNightId: string | null;
}

/** 'noRamp' means that the app was not running at wakeAt. */
type WakeOutcome =
  | { kind: 'upAfterRamp'; ringStartAt: Date; timeToUpMs: number }
  | { kind: 'upBeforeRamp' | 'noRamp'; upAt: Date }
  | { kind: 'abandoned' };

function floorToMinuteMs(at: Date): number {
  return Math.floor(at.getTime() / MINUTE_MS) * MINUTE_MS;
}

export function getWakeOutcome(night: Pick<Night, 'wakeAt' | 'ringStartAt' | 'upAt'>): WakeOutcome {
  const { wakeAt, ringStartAt, upAt } = night;
  if (!upAt) return { kind: 'abandoned' };
  if (!ringStartAt) return { kind: upAt < wakeAt ? 'upBeforeRamp' : 'noRamp', upAt };
  // Whole minutes, so that the result equals the difference of the two displayed times.
  const timeToUpMs = floorToMinuteMs(upAt) - floorToMinuteMs(ringStartAt);
  if (timeToUpMs < 0) return { kind: 'upBeforeRamp', upAt };
  return { kind: 'upAfterRamp', ringStartAt, timeToUpMs };
}

/** Returns upAt, or the planned wakeAt of an abandoned night. */
export function getNightEndAt(night: Pick<Night, 'upAt' | 'wakeAt'>): Date {
  return night.upAt ?? night.wakeAt;
}

/** Returns the date of goodNightAt. It does not depend on the device zone. */
export function getNightStartDate(night: Night): LocalDate {
  return getLocalDate(night.goodNightAt, night.startUtcOffsetMinutes);
}

/** Returns the date under which the log lists night. It does not depend on the device zone. */
export function getMorningDate(
  night: Pick<Night, 'upAt' | 'wakeAt' | 'endUtcOffsetMinutes'>,
): LocalDate {
  return getLocalDate(getNightEndAt(night), night.endUtcOffsetMinutes);
}

/** Returns the timesMs within night. Others exist after upAt was corrected to an earlier time. */
export function filterTimesInBed(night: Night, timesMs: number[]): number[] {
  const startMs = night.goodNightAt.getTime();
  const endMs = getNightEndAt(night).getTime();
  return timesMs.filter((timeMs) => timeMs >= startMs && timeMs <= endMs);
}
