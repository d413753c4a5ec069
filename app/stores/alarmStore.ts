import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Alarm } from 'app/domain/alarm';
import type { LocalDate } from 'app/domain/localDate';
import type { AlarmSnapshot } from 'app/engine/alarmController';
import type { Engine } from 'app/engine/engine';
import type { Services } from 'app/services/services';

export interface AlarmState extends AlarmSnapshot {
  dismissWeekdayAlarm: (date: LocalDate) => void;
  restoreWeekdayAlarm: (date: LocalDate) => void;
  reconcileAlarms: () => void;
  stopAlarm: (alarm: Alarm) => Promise<void>;
  acknowledgeFiredAlarm: () => Promise<void>;
  scheduleTestAlarm: () => Promise<Alarm>;
  /** Shows the system prompt, if the OS still offers it. */
  promptForPermission: () => Promise<void>;
  /** Shows the system prompt, or opens the system settings when the OS no longer prompts. */
  requestAlarmPermission: () => Promise<void>;
}

export function createAlarmStore(
  { alarmController }: Engine,
  { alarmScheduler, system }: Services,
): StoreApi<AlarmState> {
  async function promptForPermission(): Promise<void> {
    await alarmScheduler.requestPermission();
    alarmController.reconcileAlarms();
  }

  const store = createStore<AlarmState>(() => ({
    ...alarmController.getSnapshot(),
    dismissWeekdayAlarm: (date) => alarmController.dismissWeekdayAlarm(date),
    restoreWeekdayAlarm: (date) => alarmController.restoreWeekdayAlarm(date),
    reconcileAlarms: () => alarmController.reconcileAlarms(),
    stopAlarm: (alarm) => alarmController.stopAlarm(alarm),
    acknowledgeFiredAlarm: () => alarmController.acknowledgeFiredAlarm(),
    scheduleTestAlarm: () => alarmController.scheduleTestAlarm(),
    promptForPermission,
    requestAlarmPermission: async () => {
      if ((await alarmScheduler.getPermission()) === 'blocked') return system.openSettings('app');
      await promptForPermission();
    },
  }));
  alarmController.subscribe((snapshot) => store.setState(snapshot));
  return store;
}
