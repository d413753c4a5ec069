import type { DevicePlatform } from 'app/domain/deviceConditions';

/** iOS can open only the app's own page, so it opens that for every value. */
export type SystemSettingsPage = 'app' | 'sound' | 'batteryOptimization';

export type HapticKind = 'selection' | 'impact';

export interface System {
  platform: DevicePlatform;
  appVersion: string;
  createUuid: () => string;
  openSettings: (page: SystemSettingsPage) => Promise<void>;
  playHaptic: (kind: HapticKind) => Promise<void>;
  setScreenAwake: (isAwake: boolean) => Promise<void>;
}
