import { createWeekdayAlarm, type Alarm } from './alarm';
import { isAlarmDismissed, type Dismissal } from './dismissal';
import {
  addLocalDays,
  getInstantOnDate,
  getLocalDate,
  getWeekday,
  type LocalDate,
} from './localDate';
import type { Night } from './night';
import type { Settings } from './settings';
import { HOUR_MS } from './units';
import { parseWakeTime } from './wakeTime';

const CUTOFF_MINUTES_OF_DAY = 3 * 60;
const EARLY_DISMISSAL_WINDOW_MS = 3 * HOUR_MS;

type WeekdaySettings = Pick<Settings, 'wakeTime' | 'backupDays'>;

export interface WeekdayAlarmInputs {
  settings: WeekdaySettings;
  openNight: Night | null;
  dismissals: readonly Dismissal[];
  now: Date;
}

function getFireAt(settings: WeekdaySettings, date: LocalDate): Date {
  return getInstantOnDate(date, parseWakeTime(settings.wakeTime));
}

function hasFutureAlarm(settings: WeekdaySettings, date: LocalDate, now: Date): boolean {
  return settings.backupDays.includes(getWeekday(date)) && getFireAt(settings, date) > now;
}

/** Returns whether goodNightAt is no later than 03:00 on the date of wakeAt. */
export function isStartedByCutoff(goodNightAt: Date, wakeAt: Date): boolean {
  return goodNightAt <= getInstantOnDate(getLocalDate(wakeAt), CUTOFF_MINUTES_OF_DAY);
}

/** Returns the date whose weekday alarm the night's own backup replaces. */
function getReplacedDate(night: Night | null): LocalDate | null {
  if (!night || night.isNap || !isStartedByCutoff(night.goodNightAt, night.wakeAt)) return null;
  const hasOwnBackup = night.backupState === 'scheduled' || night.backupState === 'cancelled';
  return hasOwnBackup ? getLocalDate(night.wakeAt) : null;
}

/** Returns the next alarmCount weekday alarms in chronological order. */
export function planWeekdayAlarms(inputs: WeekdayAlarmInputs, alarmCount: number): Alarm[] {
  const { settings, openNight, dismissals, now } = inputs;
  if (settings.backupDays.length === 0) return [];
  const replacedDate = getReplacedDate(openNight);
  const alarms: Alarm[] = [];
  for (let date = getLocalDate(now); alarms.length < alarmCount; date = addLocalDays(date, 1)) {
    if (date === replacedDate || !hasFutureAlarm(settings, date, now)) continue;
    const alarm = createWeekdayAlarm(date, getFireAt(settings, date));
    if (!isAlarmDismissed(alarm, dismissals)) alarms.push(alarm);
  }
  return alarms;
}

export function findNextWeekdayAlarm(inputs: WeekdayAlarmInputs): Alarm | null {
  return planWeekdayAlarms(inputs, 1)[0] ?? null;
}

/** Returns the dismissed dates whose alarm would still be ahead, in chronological order. */
export function listSkippedDates({ settings, dismissals, now }: WeekdayAlarmInputs): LocalDate[] {
  const dates = dismissals.map((dismissal) => dismissal.date);
  return dates.filter((date) => hasFutureAlarm(settings, date, now)).sort();
}

/** Getting up dismisses that date from 03:00 on, and at any time an alarm due within 3 hours. */
export function listDatesToDismiss(settings: WeekdaySettings, upAt: Date): LocalDate[] {
  const upDate = getLocalDate(upAt);
  return [upDate, addLocalDays(upDate, 1)].filter((date) => {
    const remainingMs = getFireAt(settings, date).getTime() - upAt.getTime();
    const isDueSoon = remainingMs >= 0 && remainingMs <= EARLY_DISMISSAL_WINDOW_MS;
    return isDueSoon || upAt >= getInstantOnDate(date, CUTOFF_MINUTES_OF_DAY);
  });
}
