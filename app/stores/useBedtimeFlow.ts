import { useState } from 'react';

import type { DeviceConditions } from 'app/domain/deviceConditions';
import type { NapMinutes } from 'app/domain/night';
import { listNightWarnings } from 'app/domain/nightWarnings';
import { readDeviceConditions } from 'app/engine/deviceConditions';

import type { AppRuntime } from './appRuntime';
import { enableCapture } from './enableCapture';
import { useRuntime } from './hooks';
import { useTaskRunner } from './useTaskRunner';

export interface BedtimePrompt {
  kind: 'notifications' | 'capture' | 'warnings';
  napMinutes: NapMinutes | null;
  conditions: DeviceConditions;
}

/** The prompts between a press of "Good night" or "Start nap" and the start of the night. */
export interface BedtimeFlow {
  prompt: BedtimePrompt | null;
  /** Shows the first prompt that applies, or starts the night when none does. */
  beginFlow: (napMinutes: NapMinutes | null) => void;
  answerNotifications: () => void;
  answerCapture: (isAccepted: boolean) => void;
  startNight: () => void;
  cancelFlow: () => void;
}

function selectPromptKind(
  { services, flagsStore, settingsStore, alarmStore }: AppRuntime,
  napMinutes: NapMinutes | null,
  conditions: DeviceConditions,
): BedtimePrompt['kind'] | null {
  const flags = flagsStore.getState().values;
  const settings = settingsStore.getState().values;
  const permission = conditions.notificationPermission;
  // Android reports 'denied' before the first request.
  const isPromptAvailable = permission === 'undetermined' || permission === 'denied';
  if (isPromptAvailable && !flags.hasAskedNotifications) return 'notifications';
  if (napMinutes === null && !flags.hasAskedCapture && !settings.captureEnabled) return 'capture';
  const { dismissals } = alarmStore.getState();
  const inputs = { settings, dismissals, openNight: null, now: services.clock.getNow() };
  return listNightWarnings(conditions, napMinutes, inputs).length > 0 ? 'warnings' : null;
}

export function useBedtimeFlow(): BedtimeFlow {
  const runtime = useRuntime();
  const { services, flagsStore, alarmStore, nightStore } = runtime;
  const runTask = useTaskRunner();
  const [prompt, setPrompt] = useState<BedtimePrompt | null>(null);
  const pendingNapMinutes = prompt?.napMinutes ?? null;

  async function showNextPrompt(napMinutes: NapMinutes | null): Promise<void> {
    const conditions = await readDeviceConditions(services);
    const kind = selectPromptKind(runtime, napMinutes, conditions);
    if (kind) setPrompt({ kind, napMinutes, conditions });
    else nightStore.getState().startNight(napMinutes);
  }

  /** A failed permission request must not keep the night from starting. */
  function continueAfterTask(task: Promise<void>): void {
    runTask(task.finally(() => showNextPrompt(pendingNapMinutes)));
  }

  return {
    prompt,
    beginFlow: (napMinutes) => runTask(showNextPrompt(napMinutes)),
    answerNotifications: () => {
      flagsStore.getState().updateValues({ hasAskedNotifications: true });
      continueAfterTask(alarmStore.getState().requestAlarmPermission());
    },
    answerCapture: (isAccepted) => {
      flagsStore.getState().updateValues({ hasAskedCapture: true });
      continueAfterTask(isAccepted ? enableCapture(runtime) : Promise.resolve());
    },
    startNight: () => nightStore.getState().startNight(pendingNapMinutes),
    cancelFlow: () => setPrompt(null),
  };
}
