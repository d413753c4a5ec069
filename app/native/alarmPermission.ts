import { PermissionStatus } from 'expo';
import {
  getPermissionsAsync,
  IosAuthorizationStatus,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionState } from 'app/domain/permission';

import { isAlarmChannelMuted } from './alarmChannel';

/** Android's "total silence" level of Do Not Disturb, which also mutes the alarm stream. */
const INTERRUPTION_FILTER_NONE = 3;

function classifyIosPermission({ ios }: NotificationPermissionsStatus): PermissionState {
  if (ios?.status === IosAuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  // iOS prompts only once, and provisional authorization delivers without sound.
  const isAudible = ios?.status === IosAuthorizationStatus.AUTHORIZED && ios.allowsSound;
  return isAudible ? 'granted' : 'blocked';
}

async function classifyAndroidPermission(
  response: NotificationPermissionsStatus,
): Promise<PermissionState> {
  // The library reports a permission that was never requested as denied too.
  if (!response.granted) return response.canAskAgain ? 'denied' : 'blocked';
  // granted covers the runtime permission; status also covers the app's notification switch.
  if (response.status !== PermissionStatus.GRANTED) return 'blocked';
  if (response.android?.interruptionFilter === INTERRUPTION_FILTER_NONE) return 'blocked';
  return (await isAlarmChannelMuted()) ? 'blocked' : 'granted';
}

const classifyPermission =
  Platform.OS === 'ios' ? classifyIosPermission : classifyAndroidPermission;

export async function getAlarmPermission(): Promise<PermissionState> {
  return classifyPermission(await getPermissionsAsync());
}

export async function requestAlarmPermission(): Promise<PermissionState> {
  const response = await requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
    android: {},
  });
  return classifyPermission(response);
}
