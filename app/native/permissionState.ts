import { PermissionStatus, type PermissionResponse } from 'expo';

import type { PermissionState } from 'app/domain/permission';

export function getPermissionState({
  status,
  canAskAgain,
}: Pick<PermissionResponse, 'status' | 'canAskAgain'>): PermissionState {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
