import type { ExpoConfig } from 'expo/config';

// Expo compiles this file alone, so it imports JSON by relative path and no TypeScript module.
import de from './app/i18n/locales/de.json';
import en from './app/i18n/locales/en.json';
import es from './app/i18n/locales/es.json';
import fr from './app/i18n/locales/fr.json';
import ja from './app/i18n/locales/ja.json';
import ko from './app/i18n/locales/ko.json';
import pt from './app/i18n/locales/pt.json';
import zhHant from './app/i18n/locales/zh-Hant.json';
import packageJson from './package.json';

const APP_ID = 'app.asatori.alarm';
const BACKGROUND_COLOR = '#120E26';
const ACCENT_COLOR = '#FEC98D';
const IMAGE_DIRECTORY = './app/assets/images';
const SOUND_DIRECTORY = './app/assets/sounds';

const TRANSLATIONS = { en, ja, es, de, fr, pt, ko, 'zh-Hant': zhHant };

type PermissionTexts = Record<'microphone' | 'speech' | 'location' | 'motion', string>;

function createUsageDescriptions(texts: PermissionTexts): Record<string, string> {
  return {
    NSMicrophoneUsageDescription: texts.microphone,
    NSSpeechRecognitionUsageDescription: texts.speech,
    NSLocationWhenInUseUsageDescription: texts.location,
    NSMotionUsageDescription: texts.motion,
  };
}

const config: ExpoConfig = {
  name: 'Asatori',
  slug: 'asatori',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  locales: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, { permissions }]) => [
      language,
      { ios: createUsageDescriptions(permissions) },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      ...createUsageDescriptions(en.permissions),
      NSLocationDefaultAccuracyReduced: true,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon-foreground.png`,
      backgroundImage: `${IMAGE_DIRECTORY}/adaptive-icon-background.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/adaptive-icon-monochrome.png`,
    },
    permissions: ['android.permission.VIBRATE', 'android.permission.WAKE_LOCK'],
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    './plugins/withAndroidSources',
    [
      './plugins/withBackupAlarmSounds',
      {
        ios: `${SOUND_DIRECTORY}/backup_alarm_ios.wav`,
        android: `${SOUND_DIRECTORY}/backup_alarm_android.ogg`,
      },
    ],
    './plugins/withDataExtractionRules',
    './plugins/withExactAlarmPermissions',
    './plugins/withICloudBackupExclusion',
    // Must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    ['expo-audio', { enableBackgroundPlayback: true, enableBackgroundRecording: true }],
    ['expo-localization', { supportedLocales: Object.keys(TRANSLATIONS), supportsRTL: false }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    [
      'expo-notifications',
      { icon: `${IMAGE_DIRECTORY}/notification-icon.png`, color: ACCENT_COLOR },
    ],
    // com.google.android.as is the on-device recognition service.
    ['expo-speech-recognition', { androidSpeechServicePackages: ['com.google.android.as'] }],
    [
      'expo-splash-screen',
      {
        image: `${IMAGE_DIRECTORY}/splash.png`,
        imageWidth: 168,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    ['expo-status-bar', { style: 'light' }],
  ],
};

export default config;
