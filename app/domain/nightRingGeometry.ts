import type { Night } from './night';
import { filterTimesInBed, getNightEndAt } from './nightHistory';
import { clampValue } from './range';
import { getMinutesOfDay } from './timeOfDay';
import { MINUTE_MS, MINUTES_PER_DAY } from './units';

/** A clockwise arc in minutes since midnight. endMinutes exceeds 1440 if it crosses midnight. */
export interface RingArc {
  startMinutes: number;
  endMinutes: number;
}

export const FULL_RING_ARC: RingArc = { startMinutes: 0, endMinutes: MINUTES_PER_DAY };

/** Both ends lie at their clock times, so a change of UTC offset changes the arc's length. */
function computeArc(night: Night, startAt: Date, endAt: Date): RingArc {
  const startMinutes = getMinutesOfDay(startAt, night.startUtcOffsetMinutes);
  const elapsedMinutes = (endAt.getTime() - startAt.getTime()) / MINUTE_MS;
  const clockMinutes = elapsedMinutes + night.endUtcOffsetMinutes - night.startUtcOffsetMinutes;
  return { startMinutes, endMinutes: startMinutes + clampValue(clockMinutes, 0, MINUTES_PER_DAY) };
}

export function computeBedArc(night: Night): RingArc {
  return computeArc(night, night.goodNightAt, getNightEndAt(night));
}

/** Returns the arc from sunset to sunrise, or null in polar day and without a location. */
export function computeNightArc(night: Night): RingArc | null {
  const { polarState, sunsetAt, sunriseAt, endUtcOffsetMinutes } = night;
  if (polarState === 'night') return FULL_RING_ARC;
  if (!sunriseAt) return null;
  if (sunsetAt) return computeArc(night, sunsetAt, sunriseAt);
  // The first sunrise after a polar period has no sunset on the previous date.
  return { startMinutes: 0, endMinutes: getMinutesOfDay(sunriseAt, endUtcOffsetMinutes) };
}

/**
 * Returns the positions on the bed arc of the timesMs within night. The instant of a UTC offset
 * change is not stored, so the change is distributed over the arc.
 */
export function computeEventMinutes(night: Night, timesMs: number[]): number[] {
  const { startMinutes, endMinutes } = computeBedArc(night);
  const startMs = night.goodNightAt.getTime();
  const durationMs = Math.max(1, getNightEndAt(night).getTime() - startMs);
  return filterTimesInBed(night, timesMs).map(
    (timeMs) => startMinutes + ((timeMs - startMs) / durationMs) * (endMinutes - startMinutes),
  );
}
