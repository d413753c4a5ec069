import { getAlarmProblems, type DeviceConditions } from 'app/domain/deviceConditions';

import { useAlarmStore } from './hooks';
import { useDeviceConditions } from './useDeviceConditions';

interface AlarmReadiness {
  conditions: DeviceConditions;
  /** True when the OS refused the weekday alarms although notifications are permitted. */
  isSchedulingRefused: boolean;
  isReady: boolean;
}

/** Returns null until the device has been read. */
export function useAlarmReadiness(): AlarmReadiness | null {
  const conditions = useDeviceConditions();
  const hasFailure = useAlarmStore((state) => state.hasWeekdayAlarmFailure);
  if (!conditions) return null;
  const isSchedulingRefused = hasFailure && conditions.notificationPermission === 'granted';
  const isReady = !isSchedulingRefused && getAlarmProblems(conditions).length === 0;
  return { conditions, isSchedulingRefused, isReady };
}
