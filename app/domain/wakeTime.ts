import { addLocalDays, getInstantOnDate, getLocalDate } from './localDate';
import { MINUTE_MS } from './units';

export const WAKE_TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)$/;

const MIN_LEAD_TIME_MS = MINUTE_MS;

/** Converts a stored HH:mm wake time to minutes since midnight. */
export function parseWakeTime(wakeTime: string): number {
  const match = WAKE_TIME_PATTERN.exec(wakeTime);
  if (!match) throw new RangeError(`wakeTime must be HH:mm, received "${wakeTime}"`);
  return Number(match[1]) * 60 + Number(match[2]);
}

/** Converts minutes since midnight to the stored HH:mm form. */
export function serializeWakeTime(minutesOfDay: number): string {
  return [Math.floor(minutesOfDay / 60), minutesOfDay % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** Returns the first occurrence of wakeTime that is at least 1 minute after now. */
export function computeNextWakeAt(wakeTime: string, now: Date): Date {
  const minutesOfDay = parseWakeTime(wakeTime);
  const earliestMs = now.getTime() + MIN_LEAD_TIME_MS;
  let date = getLocalDate(now);
  while (getInstantOnDate(date, minutesOfDay).getTime() < earliestMs) {
    date = addLocalDays(date, 1);
  }
  return getInstantOnDate(date, minutesOfDay);
}
