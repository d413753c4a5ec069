import type { Accelerometer } from './accelerometer';
import type { AlarmScheduler } from './alarmScheduler';
import type { AudioOutput } from './audioOutput';
import type { ClipStorage } from './clipStorage';
import type { Clock } from './clock';
import type { DeviceStatus } from './deviceStatus';
import type { FlagStorage } from './flagStorage';
import type { Lifecycle } from './lifecycle';
import type { Localization } from './localization';
import type { LocationProvider } from './locationProvider';
import type { Microphone } from './microphone';
import type { Speech } from './speech';
import type { SqlStorage } from './sqlStorage';
import type { System } from './system';

/** Everything that the app needs from the device. An entry point hands it to <App>. */
export interface Services {
  accelerometer: Accelerometer;
  alarmScheduler: AlarmScheduler;
  audioOutput: AudioOutput;
  clipStorage: ClipStorage;
  clock: Clock;
  deviceStatus: DeviceStatus;
  flagStorage: FlagStorage;
  lifecycle: Lifecycle;
  localization: Localization;
  locationProvider: LocationProvider;
  microphone: Microphone;
  speech: Speech;
  sqlStorage: SqlStorage;
  system: System;
}
