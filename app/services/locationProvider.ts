import type { Coordinates } from 'app/astronomy/sunPosition';
import type { PermissionState } from 'app/domain/permission';

export interface LocationProvider {
  /** Shows the system prompt, unless the permission is already granted or blocked. */
  requestPermission: () => Promise<PermissionState>;
  /**
   * Returns one approximate fix, or null when location services are off or the fix times out.
   * Rejects when the OS reports an error.
   */
  getCurrentCoordinates: () => Promise<Coordinates | null>;
}
