import { wrapValue } from './range';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from './units';

/** A calendar date without a zone, as YYYY-MM-DD. */
export type LocalDate = string;

/** Returns the device zone's offset at the instant, in minutes east of UTC. */
export function getUtcOffsetMinutes(at: Date): number {
  // Subtraction avoids -0 in UTC.
  return 0 - at.getTimezoneOffset();
}

/** Returns the date of the instant at utcOffsetMinutes, which defaults to the device zone. */
export function getLocalDate(
  at: Date,
  utcOffsetMinutes: number = getUtcOffsetMinutes(at),
): LocalDate {
  return new Date(at.getTime() + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(new Date(Date.parse(date) + dayCount * DAY_MS), 0);
}

/** Returns the YYYY part of date. */
export function getYear(date: LocalDate): string {
  return date.slice(0, 4);
}

/** Returns the first date of the month that contains date. */
export function getMonthStartDate(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the day of the week, where 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the seven weekday numbers in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => wrapValue(firstWeekday + index, 7));
}

/**
 * Returns the instant of minutesOfDay on date in the device zone. By ECMAScript's rule, a time
 * skipped by daylight saving moves forward by the gap, and a repeated time is its first occurrence.
 */
export function getInstantOnDate(date: LocalDate, minutesOfDay: number): Date {
  const day = new Date(date);
  return new Date(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), 0, minutesOfDay);
}

export function getNoonOnDate(date: LocalDate): Date {
  return getInstantOnDate(date, MINUTES_PER_DAY / 2);
}

/** Returns the midnight that ends date in the device zone. */
export function getEndOfDate(date: LocalDate): Date {
  return getInstantOnDate(addLocalDays(date, 1), 0);
}
