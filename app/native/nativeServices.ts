import type { Services } from 'app/services/services';

import { createAccelerometer } from './accelerometer';
import { createAlarmScheduler } from './alarmScheduler';
import { createAudioOutput } from './audioOutput';
import { createClipStorage } from './clipStorage';
import { createClock } from './clock';
import { createDeviceStatus } from './deviceStatus';
import { createFlagStorage } from './flagStorage';
import { createLifecycle } from './lifecycle';
import { createLocalization } from './localization';
import { createLocationProvider } from './locationProvider';
import { createMicrophone } from './microphone';
import { createSpeech } from './speech';
import { createSqlStorage } from './sqlStorage';
import { createSystem } from './system';

/** Call it once per process: some services register listeners that are never removed. */
export function createNativeServices(): Services {
  return {
    // First, because a foreground alarm is dropped until the notification handler is registered.
    alarmScheduler: createAlarmScheduler(),
    // Before any audio, because the volume library changes the iOS audio category when it starts.
    deviceStatus: createDeviceStatus(),
    accelerometer: createAccelerometer(),
    audioOutput: createAudioOutput(),
    clipStorage: createClipStorage(),
    clock: createClock(),
    flagStorage: createFlagStorage(),
    lifecycle: createLifecycle(),
    localization: createLocalization(),
    locationProvider: createLocationProvider(),
    microphone: createMicrophone(),
    speech: createSpeech(),
    sqlStorage: createSqlStorage(),
    system: createSystem(),
  };
}
