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

export type MediaVolumeState = 'unknown' | 'muted' | 'low' | 'normal';
export type BatteryHint = 'low' | 'notCharging';

const LOW_MEDIA_VOLUME = 0.3;
const LOW_BATTERY_LEVEL = 0.3;

export function classifyMediaVolume(mediaVolume: number | null): MediaVolumeState {
  if (mediaVolume === null) return 'unknown';
  if (mediaVolume === 0) return 'muted';
  return mediaVolume < LOW_MEDIA_VOLUME ? 'low' : 'normal';
}

export function getBatteryHint(battery: BatteryStatus | null): BatteryHint | null {
  if (!battery || battery.isCharging) return null;
  return battery.level < LOW_BATTERY_LEVEL ? 'low' : 'notCharging';
}
