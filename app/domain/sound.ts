import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { wrapValue } from './range';

export const SLEEP_SOUND_IDS = ['midnightForest', 'rainyNight', 'bellCrickets'] as const;
export type SleepSoundId = (typeof SLEEP_SOUND_IDS)[number];

export const WAKE_SOUND_IDS = ['dawnChorus', 'springForest', 'quietGrove'] as const;
export type WakeSoundId = (typeof WAKE_SOUND_IDS)[number];

export const SOUND_IDS = [...WAKE_SOUND_IDS, 'bushWarbler', ...SLEEP_SOUND_IDS] as const;
export type SoundId = (typeof SOUND_IDS)[number];

export const WAKE_SOUND_OPTIONS = ['rotation', ...WAKE_SOUND_IDS] as const;
export type WakeSoundOption = (typeof WAKE_SOUND_OPTIONS)[number];

export const NAP_SOUND_ID: SleepSoundId = 'midnightForest';
export const MORNING_SOUND_ID: WakeSoundId = 'dawnChorus';

const ROTATION_EPOCH_YEAR = 2000;

/** Returns the wake sound for the local date of wakeAt. 'rotation' advances by one each date. */
export function selectWakeSound(option: WakeSoundOption, wakeAt: Date): WakeSoundId {
  if (option !== 'rotation') return option;
  const dayIndex = differenceInCalendarDays(wakeAt, new Date(ROTATION_EPOCH_YEAR, 0, 1));
  return WAKE_SOUND_IDS[wrapValue(dayIndex, WAKE_SOUND_IDS.length)] ?? MORNING_SOUND_ID;
}

/** Returns soundId, or the next entry of soundIds for each time that loading has failed. */
export function getFallbackSound(
  soundIds: readonly SoundId[],
  soundId: SoundId,
  loadFailureCount: number,
): SoundId {
  return soundIds[(soundIds.indexOf(soundId) + loadFailureCount) % soundIds.length] ?? soundId;
}
