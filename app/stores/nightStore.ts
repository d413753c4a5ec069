import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NapMinutes, Night } from 'app/domain/night';
import { HOUR_MS } from 'app/domain/units';
import type { Engine } from 'app/engine/engine';
import type { NightSnapshot } from 'app/engine/nightController';
import type { Services } from 'app/services/services';

/** A user who locks the phone after "I'm up" returns to Home after this long. */
const MORNING_TIMEOUT_MS = 6 * HOUR_MS;

/** The screens that follow "I'm up", in order. 'player' is optional. */
type MorningStep = 'choice' | 'player' | 'summary';

export interface NightStoreState extends NightSnapshot {
  /** The night that "I'm up" has just closed, until the user leaves its summary. */
  morning: { night: Night; step: MorningStep; shownAt: Date } | null;
  /** True while a database write has failed and awaits its retry. */
  hasWriteFailure: boolean;
  startNight: (napMinutes: NapMinutes | null) => void;
  changeWakeTime: (wakeTime: string) => void;
  unmuteSleepSound: () => void;
  snoozeAlarm: () => void;
  /** upAt defaults to the current time. */
  completeNight: (upAt?: Date) => void;
  cancelNight: () => void;
  showMorningStep: (step: MorningStep) => void;
  closeMorning: () => void;
}

export function createNightStore(
  engine: Engine,
  { clock, lifecycle }: Services,
  stopPlayback: () => void,
): StoreApi<NightStoreState> {
  const { nightController } = engine;
  const store = createStore<NightStoreState>((set, get) => ({
    ...nightController.getSnapshot(),
    morning: null,
    hasWriteFailure: false,
    startNight: (napMinutes) => {
      stopPlayback();
      nightController.startNight(napMinutes);
    },
    changeWakeTime: (wakeTime) => nightController.changeWakeTime(wakeTime),
    unmuteSleepSound: () => nightController.unmuteSleepSound(),
    snoozeAlarm: () => nightController.snoozeAlarm(),
    completeNight: (upAt) => {
      const isRinging = get().openNight?.state === 'ringing' && !get().isMissed;
      const night = engine.completeNight(upAt);
      if (night)
        set({
          morning: { night, step: isRinging ? 'choice' : 'summary', shownAt: clock.getNow() },
        });
    },
    cancelNight: () => nightController.cancelNight(),
    showMorningStep: (step) => set(({ morning }) => ({ morning: morning && { ...morning, step } })),
    closeMorning: () => set({ morning: null }),
  }));
  nightController.subscribe((snapshot) => store.setState(snapshot));
  lifecycle.subscribe((isForeground) => {
    const { morning } = store.getState();
    if (!isForeground || !morning || morning.step === 'player') return;
    const ageMs = clock.getNow().getTime() - morning.shownAt.getTime();
    if (ageMs > MORNING_TIMEOUT_MS) store.setState({ morning: null });
  });
  return store;
}
