import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { MINUTE_MS, SECOND_MS } from 'app/domain/units';

/** Android fixes a channel's sound and vibration at creation, so a change needs a new version. */
export const ALARM_CHANNEL_ID = 'backup_alarm_v1';
export const ANDROID_SOUND_FILE = 'backup_alarm_android.ogg';

const VIBRATION_DURATION_MS = 3 * MINUTE_MS;
const VIBRATION_STEP_MS = SECOND_MS;

/** The initial delay, then alternating on and off durations. */
export const VIBRATION_PATTERN_MS = [
  0,
  ...Array<number>(VIBRATION_DURATION_MS / VIBRATION_STEP_MS).fill(VIBRATION_STEP_MS),
];

/** Creates the Android channel, or renames it when it exists. */
export async function createAlarmChannel(name: string): Promise<void> {
  await setNotificationChannelAsync(ALARM_CHANNEL_ID, {
    name,
    importance: AndroidImportance.MAX,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    sound: ANDROID_SOUND_FILE,
    // The alarm stream is independent of the media volume and the ringer mode.
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
}

export async function hasAlarmChannel(): Promise<boolean> {
  return (await getNotificationChannelAsync(ALARM_CHANNEL_ID)) !== null;
}

/** Returns true when the user has blocked the channel, made it silent or removed its sound. */
export async function isAlarmChannelMuted(): Promise<boolean> {
  const channel = await getNotificationChannelAsync(ALARM_CHANNEL_ID);
  // Android 7 has no channels.
  if (!channel) return false;
  return channel.importance < AndroidImportance.DEFAULT || channel.sound === null;
}
