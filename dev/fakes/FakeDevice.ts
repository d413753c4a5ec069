import type { DevicePlatform } from 'app/domain/deviceConditions';

import { FakeAccelerometer } from './FakeAccelerometer';
import { FakeAlarmScheduler } from './FakeAlarmScheduler';
import { FakeClipStorage } from './FakeClipStorage';
import { FakeClock } from './FakeClock';
import { FakeDeviceStatus } from './FakeDeviceStatus';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLocalization } from './FakeLocalization';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeMicrophone } from './FakeMicrophone';
import { FakeSpeech } from './FakeSpeech';
import { FakeSystem } from './FakeSystem';

/** The services that a browser lacks. The preview and the tests each add audio and storage. */
export class FakeDevice {
  readonly clock = new FakeClock(0);
  readonly lifecycle = new FakeLifecycle();
  readonly accelerometer = new FakeAccelerometer(this.clock);
  readonly alarmScheduler = new FakeAlarmScheduler(this.clock, this.lifecycle);
  readonly clipStorage = new FakeClipStorage();
  readonly deviceStatus = new FakeDeviceStatus();
  readonly localization = new FakeLocalization();
  readonly locationProvider = new FakeLocationProvider();
  readonly microphone = new FakeMicrophone(() => this.clock.nowMs, this.clipStorage);
  readonly speech = new FakeSpeech();
  readonly system: FakeSystem;

  constructor(platform: DevicePlatform, now: Date) {
    this.system = new FakeSystem(platform);
    this.clock.nowMs = now.getTime();
  }
}
