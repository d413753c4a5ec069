import type { PermissionState } from './permission';

export type DevicePlatform = 'ios' | 'android';

export interface BatteryStatus {
  /** Charge in [0, 1]. */
  level: number;
  isCharging: boolean;
}

/** The device state on which the alarm depends. A value that cannot be read is null. */
export interface DeviceConditions {
  notificationPermission: PermissionState | null;
  /** Media volume in [0, 1]. */
  mediaVolume: number | null;
  isSilentMode: boolean | null;
  battery: BatteryStatus | null;
}

const ALARM_PROBLEMS = ['backupNotPermitted', 'volumeMuted', 'volumeLow', 'silentMode'] as const;
/** A condition that can make the wake sound or the backup inaudible. */
export type AlarmProblem = (typeof ALARM_PROBLEMS)[number];

const BATTERY_HINTS = ['notCharging', 'batteryLow'] as const;
type BatteryHint = (typeof BATTERY_HINTS)[number];

export type ConditionName =
  | AlarmProblem
  | BatteryHint
  | 'backupPermitted'
  | 'volumeNormal'
  | 'volumeUnknown'
  | 'silentModeOff'
  | 'charging';

const LOW_MEDIA_VOLUME = 0.3;
const LOW_BATTERY_LEVEL = 0.3;

export function classifyMediaVolume(mediaVolume: number | null): ConditionName {
  if (mediaVolume === null) return 'volumeUnknown';
  if (mediaVolume === 0) return 'volumeMuted';
  return mediaVolume < LOW_MEDIA_VOLUME ? 'volumeLow' : 'volumeNormal';
}

export function classifyBattery({ isCharging, level }: BatteryStatus): ConditionName {
  if (isCharging) return 'charging';
  return level < LOW_BATTERY_LEVEL ? 'batteryLow' : 'notCharging';
}

/** Returns the state of the permission and the volume, and of silent mode and battery if known. */
export function getAlarmReadiness(conditions: DeviceConditions): ConditionName[] {
  const { notificationPermission, mediaVolume, isSilentMode, battery } = conditions;
  const names: ConditionName[] = [
    notificationPermission === 'granted' ? 'backupPermitted' : 'backupNotPermitted',
    classifyMediaVolume(mediaVolume),
  ];
  if (isSilentMode !== null) names.push(isSilentMode ? 'silentMode' : 'silentModeOff');
  if (battery) names.push(classifyBattery(battery));
  return names;
}

export function getAlarmProblems(conditions: DeviceConditions): AlarmProblem[] {
  return ALARM_PROBLEMS.filter((problem) => getAlarmReadiness(conditions).includes(problem));
}

export function getBatteryHint(conditions: DeviceConditions): BatteryHint | undefined {
  return BATTERY_HINTS.find((hint) => getAlarmReadiness(conditions).includes(hint));
}
