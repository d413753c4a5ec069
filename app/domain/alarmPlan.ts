import { createNightAlarm, getAlarmSubject, type Alarm } from './alarm';
import type { DevicePlatform } from './deviceConditions';
import { isAlarmDismissed } from './dismissal';
import type { Night } from './night';
import { HOUR_MS } from './units';
import { planWeekdayAlarms, type WeekdayAlarmInputs } from './weekdayAlarms';

/**
 * iOS holds 64 requests and an alarm takes 6. Eight weekday alarms leave slots for a night's old
 * and new backup and for a test alarm.
 */
const WEEKDAY_ALARM_LIMITS: Record<DevicePlatform, number> = { ios: 8, android: 30 };
/** The OS can deliver an alarm minutes late, so a due alarm stays until the user acts. */
const DUE_ALARM_RETENTION_MS = HOUR_MS;

export interface AlarmPlanInputs extends WeekdayAlarmInputs {
  platform: DevicePlatform;
  /** The backupAt of the open night's row, which a relaunch would restore. */
  storedBackupAt: Date | null;
  /** The ids of the open night and of recently closed ones. */
  knownNightIds: readonly string[];
  /** True once a night that was planned since the launch has its backup. It replaces an orphan. */
  hasNewBackup: boolean;
}

export interface AlarmPlan {
  weekdayAlarms: Alarm[];
  /** Existing alarms to cancel. */
  obsoleteAlarms: Alarm[];
  /** The backup of a night or an earlier wake time that was never stored. The user relies on it. */
  orphanAlarm: Alarm | null;
}

export function getNightBackup(night: Night): Alarm {
  return createNightAlarm(night.id, night.backupAt);
}

/** A replaced backup that has not rung stays until its replacement is scheduled and stored. */
function isBackupInUse(alarm: Alarm, { openNight, storedBackupAt, now }: AlarmPlanInputs): boolean {
  if (getAlarmSubject(alarm) !== openNight?.id || openNight.backupState === 'cancelled')
    return false;
  if (alarm.id === getNightBackup(openNight).id) return true;
  const isReplacementStored = storedBackupAt?.getTime() === openNight.backupAt.getTime();
  return alarm.fireAt > now && !(openNight.backupState === 'scheduled' && isReplacementStored);
}

function isOrphanAlarm(alarm: Alarm, inputs: AlarmPlanInputs): boolean {
  const { openNight, knownNightIds, hasNewBackup } = inputs;
  if (alarm.kind !== 'night' || hasNewBackup) return false;
  const nightId = getAlarmSubject(alarm);
  if (nightId !== openNight?.id) return !knownNightIds.includes(nightId);
  return openNight.state === 'sleeping' && alarm.fireAt < openNight.backupAt;
}

function isDueWeekdayAlarm(alarm: Alarm, { dismissals, now }: AlarmPlanInputs): boolean {
  return alarm.kind === 'weekday' && alarm.fireAt <= now && !isAlarmDismissed(alarm, dismissals);
}

export function isAlarmExpired(alarm: Alarm, now: Date): boolean {
  return now.getTime() - alarm.fireAt.getTime() >= DUE_ALARM_RETENTION_MS;
}

/** Compares the OS's scheduled and delivered existingAlarms with the alarms that must exist. */
export function computeAlarmPlan(inputs: AlarmPlanInputs, existingAlarms: Alarm[]): AlarmPlan {
  const recentAlarms = existingAlarms.filter((alarm) => !isAlarmExpired(alarm, inputs.now));
  const orphanAlarm = recentAlarms.find((alarm) => isOrphanAlarm(alarm, inputs)) ?? null;
  const retainedAlarms = recentAlarms.filter(
    (alarm) => alarm === orphanAlarm || isDueWeekdayAlarm(alarm, inputs),
  );
  const weekdayAlarmCount = WEEKDAY_ALARM_LIMITS[inputs.platform] - retainedAlarms.length;
  const weekdayAlarms = planWeekdayAlarms(inputs, weekdayAlarmCount);
  const requiredIds = [
    ...weekdayAlarms,
    ...retainedAlarms,
    ...recentAlarms.filter((alarm) => alarm.kind === 'test'),
    ...existingAlarms.filter((alarm) => isBackupInUse(alarm, inputs)),
  ].map((alarm) => alarm.id);
  const obsoleteAlarms = existingAlarms.filter((alarm) => !requiredIds.includes(alarm.id));
  return { weekdayAlarms, obsoleteAlarms, orphanAlarm };
}
