import type { PermissionState } from 'app/domain/permission';

/** Returns the permission after a request. The OS shows no prompt when it is granted or blocked. */
export function resolvePermissionPrompt(
  permission: PermissionState,
  response: PermissionState,
): PermissionState {
  return permission === 'granted' || permission === 'blocked' ? permission : response;
}
