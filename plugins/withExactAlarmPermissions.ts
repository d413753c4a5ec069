import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  // USE_EXACT_ALARM exists from API 33. The android.permissions option cannot set maxSdkVersion.
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without these permissions, expo-notifications schedules an inexact alarm and reports no error. */
const withExactAlarmPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const names = PERMISSIONS.map((attributes) => attributes['android:name']);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !names.includes(permission.$['android:name']),
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      ...PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });

export default withExactAlarmPermissions;
