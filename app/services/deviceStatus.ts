import type { BatteryStatus } from 'app/domain/deviceConditions';

/** Each method returns null when the device does not report the value. */
export interface DeviceStatus {
  /** Returns the media volume in [0, 1]. It also works while the phone is locked. */
  getMediaVolume: () => Promise<number | null>;
  getSilentMode: () => Promise<boolean | null>;
  getBatteryStatus: () => Promise<BatteryStatus | null>;
}
