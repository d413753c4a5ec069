import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import { Platform } from 'react-native';
import {
  addSilentListener,
  addVolumeListener,
  getRingerMode,
  getVolume,
  RINGER_MODE,
} from 'react-native-volume-manager';

import type { BatteryStatus } from 'app/domain/deviceConditions';
import { createLogger } from 'app/logger';
import type { DeviceStatus } from 'app/services/deviceStatus';

const logger = createLogger('deviceStatus');

type SoundReaders = Pick<DeviceStatus, 'getMediaVolume' | 'getSilentMode'>;

/** Android polls, because the library unregisters its listeners while the activity is paused. */
function createAndroidReaders(): SoundReaders {
  return {
    getMediaVolume: async () => (await getVolume()).volume,
    getSilentMode: async () => (await getRingerMode()) !== RINGER_MODE.normal,
  };
}

/** The listeners stay for the life of the process, because the library emits only changes. */
function createIosReaders(): SoundReaders {
  let lastEventVolume: number | null = null;
  let isSilentMode: boolean | null = null;

  // The library's initializer selects the ambient audio category, so it must run before the app
  // sets its audio mode.
  logger.logRejection('Failed to initialize the volume manager', getVolume());

  // With a listener, the library activates the audio session on each return to the foreground.
  // That keeps the category, and a mixing session interrupts no other app.
  addVolumeListener(({ volume }) => {
    lastEventVolume = volume;
  });

  // Detection times a silent system sound every 2 s, outside the audio session, and pauses in the
  // background. Recording mutes system sounds, which then reads as silent mode.
  addSilentListener(({ isMuted }) => {
    isSilentMode = isMuted;
  });

  // getVolume reads a hidden slider that can be stale while the phone is locked, and events are
  // missed while the app is suspended. The lower value favours keeping the backup alarm.
  async function getMediaVolume(): Promise<number> {
    const { volume } = await getVolume();
    return Math.min(volume, lastEventVolume ?? volume);
  }

  return { getMediaVolume, getSilentMode: async () => isSilentMode };
}

async function getBatteryStatus(): Promise<BatteryStatus | null> {
  const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
  if (level < 0 || state === BatteryState.UNKNOWN) return null;
  // FULL and NOT_CHARGING (a charge limit) also mean that a charger is connected.
  return { level, isCharging: state !== BatteryState.UNPLUGGED };
}

export function createDeviceStatus(): DeviceStatus {
  const soundReaders = Platform.OS === 'ios' ? createIosReaders() : createAndroidReaders();
  return { ...soundReaders, getBatteryStatus };
}
