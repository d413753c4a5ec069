import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { type Language, LANGUAGES } from 'app/domain/language';

import { LOCALE_DIRECTORY } from '../paths';
import { readJson } from '../readJson';
import { assertIncludes, defineCheck, listMatches, readCompactText } from './assertions';

type PlistValue = boolean | string | readonly string[];

const EXPECTED_INFO_PLIST: Record<string, PlistValue> = {
  CFBundleDisplayName: 'Asatori',
  CFBundleLocalizations: LANGUAGES,
  NSLocationDefaultAccuracyReduced: true,
  UIBackgroundModes: ['audio'],
  UISupportedInterfaceOrientations: [
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ],
  UIUserInterfaceStyle: 'Dark',
};

/** The key under "permissions" in a locale file, by Info.plist key. */
const PERMISSION_KEYS = {
  NSLocationWhenInUseUsageDescription: 'location',
  NSMicrophoneUsageDescription: 'microphone',
  NSMotionUsageDescription: 'motion',
  NSSpeechRecognitionUsageDescription: 'speech',
} as const;

type PermissionTexts = Record<(typeof PERMISSION_KEYS)[keyof typeof PERMISSION_KEYS], string>;

function readPermissionTexts(language: Language): PermissionTexts {
  const translation = readJson(path.join(LOCALE_DIRECTORY, `${language}.json`));
  return (translation as { permissions: PermissionTexts }).permissions;
}

function formatPlistValue(value: PlistValue): string {
  if (typeof value === 'boolean') return `<${value}/>`;
  if (typeof value === 'string') return `<string>${value}</string>`;
  return `<array>${value.map(formatPlistValue).join('')}</array>`;
}

export function defineIosChecks(iosDirectory: string): void {
  const appDirectory = path.join(iosDirectory, 'Asatori');
  const infoPlist = readCompactText(appDirectory, 'Info.plist');
  const entitlements = readCompactText(appDirectory, 'Asatori.entitlements');
  const xcodeProject = readCompactText(iosDirectory, 'Asatori.xcodeproj/project.pbxproj');

  for (const [key, value] of Object.entries(EXPECTED_INFO_PLIST)) {
    defineCheck(`sets ${key} to ${String(value)}`, () => {
      assertIncludes(infoPlist, `<key>${key}</key>${formatPlistValue(value)}`);
    });
  }

  defineCheck('uses the bundle identifier app.asatori.alarm', () => {
    assertIncludes(xcodeProject, 'PRODUCT_BUNDLE_IDENTIFIER = "app.asatori.alarm";');
  });

  defineCheck('targets iPhone and iPad', () => {
    assertIncludes(xcodeProject, 'TARGETED_DEVICE_FAMILY = "1,2";');
  });

  defineCheck('sets the root view background to #120E26', () => {
    assertIncludes(infoPlist, `<key>RCTRootViewBackgroundColor</key><integer>${0xff120e26}<`);
  });

  defineCheck('has the Time Sensitive entitlement', () => {
    assertIncludes(
      entitlements,
      '<key>com.apple.developer.usernotifications.time-sensitive</key><true/>',
    );
  });

  defineCheck('has no push entitlement', () => {
    assert.doesNotMatch(entitlements, /aps-environment/);
  });

  defineCheck('excludes the document directory from iCloud backup at launch', () => {
    assert.match(
      readCompactText(appDirectory, 'AppDelegate.swift'),
      /didFinishLaunching.*\.documentDirectory.*isExcludedFromBackup = true.*didFinishLaunching/s,
    );
  });

  defineCheck('has no unused permission string', () => {
    const expectedKeys = ['NSLocalNetworkUsageDescription', ...Object.keys(PERMISSION_KEYS)];
    assert.deepEqual(listMatches(infoPlist, /<key>(\w+UsageDescription)</g).sort(), expectedKeys);
  });

  defineCheck("strips the development client's local network string from a release", () => {
    assertIncludes(xcodeProject, 'Delete :NSLocalNetworkUsageDescription');
  });

  defineCheck("replaces the libraries' default permission strings", () => {
    assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/);
  });

  for (const language of LANGUAGES) {
    defineCheck(`takes the ${language} permission strings from its locale file`, () => {
      const strings = readCompactText(
        appDirectory,
        `Supporting/${language}.lproj/InfoPlist.strings`,
      );
      const expectedTexts = readPermissionTexts(language);
      for (const [plistKey, permission] of Object.entries(PERMISSION_KEYS)) {
        // Expo does not escape the text, so a straight double quote in it fails this check.
        assertIncludes(strings, `${plistKey} = ${JSON.stringify(expectedTexts[permission])};`);
      }
    });
  }

  defineCheck('copies only the iOS backup sound', () => {
    const fileNames = readdirSync(appDirectory);
    assert.deepEqual(
      fileNames.filter((fileName) => fileName.startsWith('backup_alarm')),
      ['backup_alarm_ios.wav'],
    );
  });

  defineCheck('adds the backup sound to the app bundle', () => {
    assertIncludes(xcodeProject, '/* backup_alarm_ios.wav in Resources */,');
  });
}
