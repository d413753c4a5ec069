import type { Night } from './night';
import { DAY_MS, MINUTE_MS } from './units';

type UpAtResult = { upAt: Date } | { error: 'beforeBedtime' | 'future' };

/**
 * Returns the occurrence of minutesOfDay, at endUtcOffsetMinutes, that is nearest to wakeAt. If
 * that is after now, the occurrence a day earlier is used when it follows goodNightAt.
 */
export function resolveUpAt(
  night: Pick<Night, 'goodNightAt' | 'wakeAt' | 'endUtcOffsetMinutes'>,
  minutesOfDay: number,
  now: Date,
): UpAtResult {
  const epochOccurrenceMs = (minutesOfDay - night.endUtcOffsetMinutes) * MINUTE_MS;
  const dayCount = Math.round((night.wakeAt.getTime() - epochOccurrenceMs) / DAY_MS);
  const nearestAt = new Date(epochOccurrenceMs + dayCount * DAY_MS);
  if (nearestAt <= night.goodNightAt) return { error: 'beforeBedtime' };
  if (nearestAt <= now) return { upAt: nearestAt };
  const previousAt = new Date(nearestAt.getTime() - DAY_MS);
  const isPreviousValid = previousAt > night.goodNightAt && previousAt <= now;
  return isPreviousValid ? { upAt: previousAt } : { error: 'future' };
}
