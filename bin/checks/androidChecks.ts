import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from 'app/domain/language';

import { assertIncludes, defineCheck, listMatches, readCompactText } from './assertions';

const DECLARED_PERMISSION_PATTERN = /"android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
const REMOVED_PERMISSION_PATTERN = /"android\.permission\.(\w+)"[^>]*tools:node="remove"/g;

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

const BLOCKED_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

/** Checks the app's own sources. Gradle merges in the libraries' manifests at build time. */
export function defineAndroidChecks(androidDirectory: string): void {
  const resourceDirectory = path.join(androidDirectory, 'app/src/main/res');
  const readResource = (fileName: string): string => readCompactText(resourceDirectory, fileName);
  const manifest = readCompactText(androidDirectory, 'app/src/main/AndroidManifest.xml');

  defineCheck('names the app Asatori', () => {
    assertIncludes(readResource('values/strings.xml'), '"app_name">Asatori<');
  });

  defineCheck('uses the application id app.asatori.alarm', () => {
    const buildScript = readCompactText(androidDirectory, 'app/build.gradle');
    assertIncludes(buildScript, "applicationId 'app.asatori.alarm'");
  });

  defineCheck('uses the dark interface style', () => {
    assert.match(readResource('values/strings.xml'), /user_interface_style"[^>]*>dark</);
  });

  for (const colorName of ['activityBackground', 'splashscreen_background']) {
    defineCheck(`sets ${colorName} to #120E26`, () => {
      assertIncludes(readResource('values/colors.xml'), `"${colorName}">#120E26<`);
    });
  }

  defineCheck('allows every orientation', () => {
    assertIncludes(manifest, 'android:screenOrientation="unspecified"');
  });

  defineCheck('has an adaptive icon with three image layers', () => {
    const icon = readResource('mipmap-anydpi-v26/ic_launcher.xml');
    const layers = listMatches(icon, /<(\w+) android:drawable="@mipmap/g);
    assert.deepEqual(layers, ['background', 'foreground', 'monochrome']);
  });

  defineCheck('has a notification icon', () => {
    assertIncludes(
      manifest,
      'notifications.default_notification_icon" android:resource="@drawable/notification_icon"',
    );
  });

  defineCheck('offers every language as a per-app language', () => {
    assertIncludes(manifest, 'android:localeConfig="@xml/locales_config"');
    const locales = listMatches(readResource('xml/locales_config.xml'), /android:name="(.+?)"/g);
    assert.deepEqual(locales, LANGUAGES);
  });

  defineCheck('declares the expected permissions and no other', () => {
    assert.deepEqual(
      listMatches(manifest, DECLARED_PERMISSION_PATTERN).sort(),
      EXPECTED_PERMISSIONS,
    );
  });

  for (const permission of BLOCKED_PERMISSIONS) {
    defineCheck(`blocks ${permission}`, () => {
      assertIncludes(manifest, `"android.permission.${permission}" tools:node="remove"`);
    });
  }

  defineCheck('limits SCHEDULE_EXACT_ALARM to API 32', () => {
    assertIncludes(manifest, 'SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"');
  });

  defineCheck('removes INTERNET in the release manifest', () => {
    const releaseManifest = readCompactText(
      androidDirectory,
      'app/src/release/AndroidManifest.xml',
    );
    assert.deepEqual(listMatches(releaseManifest, REMOVED_PERMISSION_PATTERN), ['INTERNET']);
  });

  defineCheck('has a foreground service for background playback', () => {
    assert.match(manifest, /AudioControlsService"[^>]*foregroundServiceType="mediaPlayback"/);
  });

  defineCheck('has a foreground service for background recording', () => {
    assert.match(manifest, /AudioRecordingService"[^>]*foregroundServiceType="microphone"/);
  });

  defineCheck('can query the speech recognition services', () => {
    assertIncludes(manifest, '<action android:name="android.speech.RecognitionService"/>');
  });

  defineCheck('turns off backup', () => {
    assertIncludes(manifest, 'android:allowBackup="false"');
  });

  defineCheck('references the data extraction rules', () => {
    assertIncludes(manifest, 'android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    defineCheck(`excludes every domain from ${section}`, () => {
      const sectionPattern = new RegExp(`<${section}>(.*)</${section}>`, 'g');
      const rules = listMatches(readResource('xml/data_extraction_rules.xml'), sectionPattern).join(
        '',
      );
      assert.deepEqual(listMatches(rules, /<exclude domain="(\w+)" path="\."/g), BACKUP_DOMAINS);
    });
  }

  defineCheck('bundles only the Android backup sound', () => {
    const fileNames = readdirSync(path.join(resourceDirectory, 'raw'));
    assert.deepEqual(
      fileNames.filter((fileName) => fileName.startsWith('backup_alarm')),
      ['backup_alarm_android.ogg'],
    );
  });

  defineCheck('keeps the backup sound when resources are shrunk', () => {
    assertIncludes(readResource('raw/asatori_keep.xml'), 'tools:keep="@raw/backup_alarm_android"');
  });
}
