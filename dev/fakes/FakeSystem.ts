import type { DevicePlatform } from 'app/domain/deviceConditions';
import type { System, SystemSettingsPage } from 'app/services/system';

import packageJson from '../../package.json';

export class FakeSystem implements System {
  readonly appVersion = packageJson.version;
  readonly openedPages: SystemSettingsPage[] = [];
  hapticCount = 0;
  isScreenAwake = false;

  constructor(public platform: DevicePlatform) {}

  createUuid(): string {
    return crypto.randomUUID();
  }

  async openSettings(page: SystemSettingsPage): Promise<void> {
    this.openedPages.push(page);
  }

  async playHaptic(): Promise<void> {
    this.hapticCount += 1;
  }

  async setScreenAwake(isAwake: boolean): Promise<void> {
    this.isScreenAwake = isAwake;
  }
}
