import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import { Platform } from 'react-native';
import {
  addSilentListener,
  addVolumeListener,
  getRingerMode,
  getVolume,
  RINGER_MODE,
} from 'react-native-volume-manager';

import { createDeviceStatus } from 'app/native/deviceStatus';

jest.mock('expo-battery', () => ({
  BatteryState: jest.requireActual('expo-battery').BatteryState,
  getBatteryLevelAsync: jest.fn(),
  getBatteryStateAsync: jest.fn(),
}));
// The mock has no setters, so a call to one fails the test.
jest.mock('react-native-volume-manager', () => ({
  RINGER_MODE: { silent: 0, vibrate: 1, normal: 2 },
  addSilentListener: jest.fn(),
  addVolumeListener: jest.fn(),
  getRingerMode: jest.fn(),
  getVolume: jest.fn(),
}));

function emitEvent(addListener, event) {
  addListener.mock.calls.forEach(([listener]) => listener(event));
}

beforeEach(() => {
  jest.clearAllMocks();
  getVolume.mockResolvedValue({ volume: 0.75 });
});

test('reads the media volume on every call', async () => {
  const deviceStatus = createDeviceStatus();
  expect(await deviceStatus.getMediaVolume()).toBe(0.75);

  getVolume.mockResolvedValue({ volume: 0 });

  expect(await deviceStatus.getMediaVolume()).toBe(0);
});

test.each([
  ['UNPLUGGED', 0.2, { level: 0.2, isCharging: false }],
  ['CHARGING', 0, { level: 0, isCharging: true }],
  ['FULL', 1, { level: 1, isCharging: true }],
  ['NOT_CHARGING', 0.8, { level: 0.8, isCharging: true }],
  ['UNKNOWN', 0.5, null],
  ['UNPLUGGED', -1, null],
])('reports battery state %s at level %s as %j', async (stateName, level, expectedStatus) => {
  getBatteryStateAsync.mockResolvedValue(BatteryState[stateName]);
  getBatteryLevelAsync.mockResolvedValue(level);

  expect(await createDeviceStatus().getBatteryStatus()).toEqual(expectedStatus);
});

if (Platform.OS === 'ios') {
  test('initializes the volume library at creation', () => {
    createDeviceStatus();

    expect(getVolume).toHaveBeenCalledTimes(1);
  });

  test('prefers the last volume event to a higher read', async () => {
    const deviceStatus = createDeviceStatus();

    emitEvent(addVolumeListener, { volume: 0 });

    expect(await deviceStatus.getMediaVolume()).toBe(0);
  });

  test('prefers a read to a higher volume event', async () => {
    const deviceStatus = createDeviceStatus();
    emitEvent(addVolumeListener, { volume: 0.75 });

    getVolume.mockResolvedValue({ volume: 0 });

    expect(await deviceStatus.getMediaVolume()).toBe(0);
  });

  test('follows a volume that is raised again', async () => {
    const deviceStatus = createDeviceStatus();
    emitEvent(addVolumeListener, { volume: 0 });

    emitEvent(addVolumeListener, { volume: 0.75 });

    expect(await deviceStatus.getMediaVolume()).toBe(0.75);
  });

  test('returns null for silent mode before the first event', async () => {
    expect(await createDeviceStatus().getSilentMode()).toBeNull();
  });

  test.each([true, false])('returns the last silent-switch event, %s', async (isMuted) => {
    const deviceStatus = createDeviceStatus();

    emitEvent(addSilentListener, { isMuted: !isMuted, initialQuery: true });
    emitEvent(addSilentListener, { isMuted, initialQuery: false });

    expect(await deviceStatus.getSilentMode()).toBe(isMuted);
  });
}

if (Platform.OS === 'android') {
  test.each([
    ['silent', true],
    ['vibrate', true],
    ['normal', false],
  ])('reports ringer mode %s as silent mode %s', async (modeName, expectedIsSilentMode) => {
    getRingerMode.mockResolvedValue(RINGER_MODE[modeName]);

    expect(await createDeviceStatus().getSilentMode()).toBe(expectedIsSilentMode);
  });
}
