import { getUtcOffsetMinutes } from './localDate';
import { wrapValue } from './range';
import { MINUTE_MS, MINUTES_PER_DAY } from './units';

const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;
const MIN_RESULTANT_LENGTH = 0.5;
const ROUNDING_TOLERANCE = 1e-9;

/** Returns whole minutes since midnight at utcOffsetMinutes, which defaults to the device zone. */
export function getMinutesOfDay(
  at: Date,
  utcOffsetMinutes: number = getUtcOffsetMinutes(at),
): number {
  return wrapValue(Math.floor(at.getTime() / MINUTE_MS) + utcOffsetMinutes, MINUTES_PER_DAY);
}

/**
 * Returns the circular mean in whole minutes since midnight. Returns null when minutesOfDay is
 * empty or its mean resultant length is under 0.5, where the mean describes none of the values.
 */
export function computeMeanTimeOfDay(minutesOfDay: number[]): number | null {
  if (minutesOfDay.length === 0) return null;
  let sineSum = 0;
  let cosineSum = 0;
  for (const minutes of minutesOfDay) {
    sineSum += Math.sin(minutes * RADIANS_PER_MINUTE);
    cosineSum += Math.cos(minutes * RADIANS_PER_MINUTE);
  }
  const resultantLength = Math.hypot(sineSum, cosineSum) / minutesOfDay.length;
  if (resultantLength < MIN_RESULTANT_LENGTH - ROUNDING_TOLERANCE) return null;
  const meanMinutes = Math.round(Math.atan2(sineSum, cosineSum) / RADIANS_PER_MINUTE);
  return wrapValue(meanMinutes, MINUTES_PER_DAY);
}
