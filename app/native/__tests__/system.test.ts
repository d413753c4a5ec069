import { impactAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';

import { createSystem } from 'app/native/system';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => '3b241101-e2bb-4255-8caf-4136c566a962' }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('reports the platform and the configured version', () => {
  expect(createSystem()).toMatchObject({ platform: Platform.OS, appVersion: '1.2.3' });
});

test('creates UUIDs with expo-crypto', () => {
  expect(createSystem().createUuid()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});

test.each([
  [true, [['asatori']], []],
  [false, [], [['asatori']]],
])(
  'setScreenAwake(%s) uses the app tag',
  async (isAwake, expectedActivations, expectedDeactivations) => {
    await createSystem().setScreenAwake(isAwake);

    expect(activateKeepAwakeAsync.mock.calls).toEqual(expectedActivations);
    expect(deactivateKeepAwake.mock.calls).toEqual(expectedDeactivations);
  },
);

test("opens the app's own settings page", async () => {
  await createSystem().openSettings('app');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test.each(['sound', 'batteryOptimization'])("opens the app's own page for %s", async (page) => {
    await createSystem().openSettings(page);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('plays the selection haptic', async () => {
    await createSystem().playHaptic('selection');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('plays a medium impact haptic', async () => {
    await createSystem().playHaptic('impact');

    expect(impactAsync).toHaveBeenCalledWith('medium');
  });
}

if (Platform.OS === 'android') {
  test.each([
    ['sound', 'android.settings.SOUND_SETTINGS'],
    ['batteryOptimization', 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'],
  ])('opens the %s page with %s', async (page, expectedAction) => {
    await createSystem().openSettings(page);

    expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
  });

  test.each([
    ['selection', 'clock-tick'],
    ['impact', 'long-press'],
  ])('plays the %s haptic as %s', async (kind, expectedEffect) => {
    await createSystem().playHaptic(kind);

    expect(performAndroidHapticsAsync).toHaveBeenCalledWith(expectedEffect);
  });
}
