import { MINUTE_MS } from 'app/domain/units';
import type { WeekdayAlarmInputs } from 'app/domain/weekdayAlarms';

import { useAlarmStore, useNightStore, useSettings } from './hooks';
import { useNow } from './useNow';

export function useWeekdayAlarmInputs(): WeekdayAlarmInputs {
  const wakeTime = useSettings((settings) => settings.wakeTime);
  const backupDays = useSettings((settings) => settings.backupDays);
  return {
    settings: { wakeTime, backupDays },
    openNight: useNightStore((state) => state.openNight),
    dismissals: useAlarmStore((state) => state.dismissals),
    now: useNow(MINUTE_MS),
  };
}
