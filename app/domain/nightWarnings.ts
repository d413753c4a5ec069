import { getAlarmProblems, type AlarmProblem, type DeviceConditions } from './deviceConditions';
import type { NapMinutes } from './night';
import { HOUR_MS } from './units';
import { computeNextWakeAt } from './wakeTime';
import { findNextWeekdayAlarm, isStartedByCutoff, type WeekdayAlarmInputs } from './weekdayAlarms';

export const DISTANT_WAKE_TIME_MS = 16 * HOUR_MS;

export type NightWarning = AlarmProblem | 'distantWakeTime' | 'weekdayAlarmStays';

export function isWakeTimeDistant(wakeAt: Date, now: Date): boolean {
  return wakeAt.getTime() - now.getTime() > DISTANT_WAKE_TIME_MS;
}

/** Returns what the user must know before a night, or a nap when napMinutes is set, starts. */
export function listNightWarnings(
  conditions: DeviceConditions,
  napMinutes: NapMinutes | null,
  inputs: WeekdayAlarmInputs,
): NightWarning[] {
  const warnings: NightWarning[] = getAlarmProblems(conditions);
  if (napMinutes !== null) return warnings;
  const { settings, now } = inputs;
  const wakeAt = computeNextWakeAt(settings.wakeTime, now);
  if (isWakeTimeDistant(wakeAt, now)) warnings.push('distantWakeTime');
  const nextAlarm = findNextWeekdayAlarm(inputs);
  const hasAlarmAtWakeTime = nextAlarm?.fireAt.getTime() === wakeAt.getTime();
  if (hasAlarmAtWakeTime && !isStartedByCutoff(now, wakeAt)) warnings.push('weekdayAlarmStays');
  return warnings;
}
