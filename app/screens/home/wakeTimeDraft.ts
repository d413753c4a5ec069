import { create } from 'zustand';

import { MINUTE_MS } from 'app/domain/units';
import { computeNextWakeAt, parseWakeTime, serializeWakeTime } from 'app/domain/wakeTime';
import { useSettings } from 'app/stores/hooks';
import { useNow } from 'app/stores/useNow';

/** The dragged wake time, or null between drags. Only the texts that show it subscribe. */
const useDraftStore = create<{ minutesOfDay: number | null }>(() => ({ minutesOfDay: null }));

export function setDraftMinutes(minutesOfDay: number | null): void {
  useDraftStore.setState({ minutesOfDay });
}

/** Returns the dragged wake time during a drag, and the stored one otherwise. */
export function useDisplayedWakeTime(): { minutesOfDay: number; wakeAt: Date; now: Date } {
  const storedWakeTime = useSettings((settings) => settings.wakeTime);
  const minutesOfDay =
    useDraftStore((state) => state.minutesOfDay) ?? parseWakeTime(storedWakeTime);
  const now = useNow(MINUTE_MS);
  return { minutesOfDay, wakeAt: computeNextWakeAt(serializeWakeTime(minutesOfDay), now), now };
}
