import * as Location from 'expo-location';

import { createLocationProvider } from 'app/native/locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const locationProvider = createLocationProvider();

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync
    .mockReset()
    .mockResolvedValue({ coords: { latitude: 35.66, longitude: 139.74, altitude: 20 } });
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission response %j to %s', async (response, expectedState) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await locationProvider.requestPermission()).toBe(expectedState);
});

test('returns only the latitude and longitude of the fix', async () => {
  expect(await locationProvider.getCurrentCoordinates()).toEqual({
    latitude: 35.66,
    longitude: 139.74,
  });
});

test('requests one low-accuracy fix without the Android settings dialog', async () => {
  await locationProvider.getCurrentCoordinates();

  expect(Location.getCurrentPositionAsync.mock.calls).toEqual([
    [{ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false }],
  ]);
});

test('returns null when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await locationProvider.getCurrentCoordinates()).toBeNull();
});

test('returns null when no fix arrives within 15 s', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const pendingCoordinates = locationProvider.getCurrentCoordinates();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await pendingCoordinates).toBeNull();
});

test('rejects when the OS reports an error', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  await expect(locationProvider.getCurrentCoordinates()).rejects.toThrow('Location is unavailable');
});
