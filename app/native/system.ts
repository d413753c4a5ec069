import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';

import type { HapticKind, System, SystemSettingsPage } from 'app/services/system';

const KEEP_AWAKE_TAG = 'asatori';

const ANDROID_SETTINGS_ACTIONS = {
  sound: 'android.settings.SOUND_SETTINGS',
  batteryOptimization: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

/** Both effects exist on every supported Android version. */
const ANDROID_HAPTICS = { selection: AndroidHaptics.Clock_Tick, impact: AndroidHaptics.Long_Press };

function openSettings(page: SystemSettingsPage): Promise<void> {
  if (Platform.OS === 'ios' || page === 'app') return Linking.openSettings();
  return Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]);
}

function playHaptic(kind: HapticKind): Promise<void> {
  // On Android selectionAsync vibrates for 50 ms, which merges rapid ticks into one vibration.
  if (Platform.OS === 'android') return performAndroidHapticsAsync(ANDROID_HAPTICS[kind]);
  return kind === 'selection' ? selectionAsync() : impactAsync(ImpactFeedbackStyle.Medium);
}

function setScreenAwake(isAwake: boolean): Promise<void> {
  return isAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG);
}

export function createSystem(): System {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: randomUUID,
    openSettings,
    playHaptic,
    setScreenAwake,
  };
}
