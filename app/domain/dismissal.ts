import { getAlarmSubject, type Alarm } from './alarm';
import { getEndOfDate, type LocalDate } from './localDate';

/** A date on which the weekday alarm must not ring, after "I'm up", a stopped alarm or Skip. */
export interface Dismissal {
  date: LocalDate;
  /** The end of date in the zone where it was dismissed. Across the date line, it has a new morning. */
  expiresAt: Date;
}

export function createDismissal(date: LocalDate): Dismissal {
  return { date, expiresAt: getEndOfDate(date) };
}

export function isAlarmDismissed(alarm: Alarm, dismissals: readonly Dismissal[]): boolean {
  return dismissals.some(
    ({ date, expiresAt }) => date === getAlarmSubject(alarm) && alarm.fireAt < expiresAt,
  );
}
