import { AndroidImportance, IosAuthorizationStatus } from 'expo-notifications';
import { Platform } from 'react-native';

import { createAlarmScheduler } from 'app/native/alarmScheduler';

import { notificationsMock, resetNotificationsMock } from './expoNotificationsMock';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('./expoNotificationsMock').notificationsMock,
);

function getPermission(response) {
  notificationsMock.getPermissionsAsync.mockResolvedValue(response);
  return createAlarmScheduler().getPermission();
}

beforeEach(resetNotificationsMock);

test('requests alerts and sound, and returns the resulting state', async () => {
  notificationsMock.requestPermissionsAsync.mockResolvedValue({
    status: 'granted',
    granted: true,
    ios: { status: IosAuthorizationStatus.AUTHORIZED, allowsSound: true },
  });

  expect(await createAlarmScheduler().requestPermission()).toBe('granted');
  expect(notificationsMock.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
    android: {},
  });
});

if (Platform.OS === 'ios') {
  test.each([
    ['NOT_DETERMINED', null, 'undetermined'],
    ['AUTHORIZED', true, 'granted'],
    ['AUTHORIZED', false, 'blocked'],
    ['AUTHORIZED', null, 'blocked'],
    ['PROVISIONAL', true, 'blocked'],
    ['DENIED', true, 'blocked'],
  ])('reports %s with allowsSound %s as %s', async (statusName, allowsSound, expectedState) => {
    const ios = { status: IosAuthorizationStatus[statusName], allowsSound };

    expect(await getPermission({ ios })).toBe(expectedState);
  });
}

if (Platform.OS === 'android') {
  const GRANTED_RESPONSE = { status: 'granted', granted: true, canAskAgain: true };

  test.each([
    [GRANTED_RESPONSE, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
  ])('reports %j as %s', async (response, expectedState) => {
    expect(await getPermission(response)).toBe(expectedState);
  });

  test.each([
    ['MAX', 'custom', 'granted'],
    ['DEFAULT', 'default', 'granted'],
    ['MAX', null, 'blocked'],
    ['LOW', 'custom', 'blocked'],
    ['NONE', 'custom', 'blocked'],
  ])('reports a %s channel with sound %s as %s', async (importanceName, sound, expectedState) => {
    const channel = { importance: AndroidImportance[importanceName], sound };
    notificationsMock.getNotificationChannelAsync.mockResolvedValue(channel);

    expect(await getPermission(GRANTED_RESPONSE)).toBe(expectedState);
  });

  test.each([
    ['priority only', 'granted', 2],
    ['total silence', 'blocked', 3],
    ['alarms only', 'granted', 4],
  ])('reports Do Not Disturb at %s as %s', async (_level, expectedState, interruptionFilter) => {
    const response = { ...GRANTED_RESPONSE, android: { interruptionFilter } };

    expect(await getPermission(response)).toBe(expectedState);
  });
}
