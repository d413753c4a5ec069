import type { LocalDate } from './localDate';

/** 'night' backs up an open Night, 'weekday' covers a forgotten "Good night". */
export const ALARM_KINDS = ['night', 'weekday', 'test'] as const;
export type AlarmKind = (typeof ALARM_KINDS)[number];

/** A backup alarm that the OS rings, whether or not the app is running. */
export interface Alarm {
  /** kind, subject and an optional revision, joined by ID_SEPARATOR. */
  id: string;
  kind: AlarmKind;
  fireAt: Date;
}

const ID_SEPARATOR = '_';

/** The id includes fireAt, so that a new backup can be scheduled before the old one is cancelled. */
export function createNightAlarm(nightId: string, fireAt: Date): Alarm {
  return { id: ['night', nightId, fireAt.getTime()].join(ID_SEPARATOR), kind: 'night', fireAt };
}

/** The id depends only on date, so that scheduling a new time replaces the old one. */
export function createWeekdayAlarm(date: LocalDate, fireAt: Date): Alarm {
  return { id: ['weekday', date].join(ID_SEPARATOR), kind: 'weekday', fireAt };
}

export function createTestAlarm(fireAt: Date): Alarm {
  return { id: 'test', kind: 'test', fireAt };
}

/** Returns the Night id of a night alarm, or the LocalDate of a weekday alarm. */
export function getAlarmSubject(alarm: Alarm): string {
  return alarm.id.split(ID_SEPARATOR)[1] ?? '';
}

export function isSameAlarm(first: Alarm, second: Alarm): boolean {
  return first.id === second.id && first.fireAt.getTime() === second.fireAt.getTime();
}
