import * as Location from 'expo-location';

import type { Coordinates } from 'app/astronomy/sunPosition';
import { SECOND_MS } from 'app/domain/units';
import type { LocationProvider } from 'app/services/locationProvider';

import { getPermissionState } from './permissionState';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Low,
  // Android would otherwise prompt the user to enable Google's network location service.
  mayShowUserSettingsDialog: false,
};

async function getCurrentCoordinates(): Promise<Coordinates | null> {
  if (!(await Location.hasServicesEnabledAsync())) return null;

  // getCurrentPositionAsync has no timeout option.
  const position = await new Promise<Location.LocationObject | null>((resolve, reject) => {
    const timeoutId = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync(FIX_OPTIONS)
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
  return position && { latitude: position.coords.latitude, longitude: position.coords.longitude };
}

export function createLocationProvider(): LocationProvider {
  return {
    requestPermission: async () =>
      getPermissionState(await Location.requestForegroundPermissionsAsync()),
    getCurrentCoordinates,
  };
}
