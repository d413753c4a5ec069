import type { SystemSettingsPage } from 'app/services/system';

import { useServices } from './hooks';
import { useTaskRunner } from './useTaskRunner';

/** Returns a function that opens a page of the system settings, and shows a failure as a toast. */
export function useOpenSystemSettings(): (page: SystemSettingsPage) => void {
  const { system } = useServices();
  const runTask = useTaskRunner();
  return (page) => runTask(system.openSettings(page));
}
