import type { Coordinates } from 'app/astronomy/sunPosition';
import type { PermissionState } from 'app/domain/permission';
import type { LocationProvider } from 'app/services/locationProvider';

import { resolvePermissionPrompt } from './permissionPrompt';

const TOKYO: Coordinates = { latitude: 35.6581, longitude: 139.7414 };

export class FakeLocationProvider implements LocationProvider {
  permission: PermissionState = 'undetermined';
  /** The user's answer to the permission prompt. */
  permissionResponse: PermissionState = 'granted';
  /** null makes the fix unavailable. */
  coordinates: Coordinates | null = TOKYO;
  /** Replace it to delay or reject the fix. */
  waitForFix: () => Promise<void> = () => Promise.resolve();

  async requestPermission(): Promise<PermissionState> {
    this.permission = resolvePermissionPrompt(this.permission, this.permissionResponse);
    return this.permission;
  }

  async getCurrentCoordinates(): Promise<Coordinates | null> {
    if (this.permission !== 'granted') {
      throw new Error(`permission must be 'granted', received '${this.permission}'`);
    }
    await this.waitForFix();
    return this.coordinates;
  }
}
