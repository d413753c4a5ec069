import { createWeekdayAlarm, type Alarm } from './alarm';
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
  dismissedDates: readonly LocalDate[];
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
  const { settings, openNight, dismissedDates, now } = inputs;
  if (settings.backupDays.length === 0) return [];
  const excludedDates = [...dismissedDates, getReplacedDate(openNight)];
  const alarms: Alarm[] = [];
  for (let date = getLocalDate(now); alarms.length < alarmCount; date = addLocalDays(date, 1)) {
    if (hasFutureAlarm(settings, date, now) && !excludedDates.includes(date)) {
      alarms.push(createWeekdayAlarm(date, getFireAt(settings, date)));
    }
  }
  return alarms;
}

/** Returns the dismissed dates whose alarm would still be ahead, in chronological order. */
export function listSkippedDates(inputs: WeekdayAlarmInputs): LocalDate[] {
  const { settings, dismissedDates, now } = inputs;
  return dismissedDates.filter((date) => hasFutureAlarm(settings, date, now)).sort();
}

/** Returns the date whose weekday alarm is dismissed by getting up at upAt. */
export function getDateToDismiss(settings: WeekdaySettings, upAt: Date): LocalDate | null {
  const date = getLocalDate(upAt);
  if (upAt >= getInstantOnDate(date, CUTOFF_MINUTES_OF_DAY)) return date;
  const remainingMs = getFireAt(settings, date).getTime() - upAt.getTime();
  return remainingMs >= 0 && remainingMs <= EARLY_DISMISSAL_WINDOW_MS ? date : null;
}
