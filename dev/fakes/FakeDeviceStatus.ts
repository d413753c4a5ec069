import type { BatteryStatus } from 'app/domain/deviceConditions';
import type { DeviceStatus } from 'app/services/deviceStatus';

export class FakeDeviceStatus implements DeviceStatus {
  mediaVolume: number | null = 0.75;
  isSilentMode: boolean | null = false;
  battery: BatteryStatus | null = { level: 0.82, isCharging: true };

  async getMediaVolume(): Promise<number | null> {
    return this.mediaVolume;
  }

  async getSilentMode(): Promise<boolean | null> {
    return this.isSilentMode;
  }

  async getBatteryStatus(): Promise<BatteryStatus | null> {
    return this.battery;
  }
}
