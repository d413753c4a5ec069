import * as v from 'valibot';

import { WAKE_STYLES } from './ramp';
import { SLEEP_SOUND_IDS, WAKE_SOUND_OPTIONS } from './sound';
import { WAKE_TIME_PATTERN } from './wakeTime';

export const MIN_NIGHT_VOLUME = 0.05;
export const SLEEP_TIMER_MINUTES = [30, 60] as const;

function createRangeSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

/** Each setting's type, valid range and default. An invalid value falls back to its default. */
const settingsSchema = v.object({
  wakeTime: v.fallback(v.pipe(v.string(), v.regex(WAKE_TIME_PATTERN)), '07:00'),
  style: v.fallback(v.picklist(WAKE_STYLES), 'gentle'),
  wakeSound: v.fallback(v.picklist(WAKE_SOUND_OPTIONS), 'rotation'),
  sleepSound: v.fallback(v.picklist(SLEEP_SOUND_IDS), 'midnightForest'),
  nightVolume: v.fallback(createRangeSchema(MIN_NIGHT_VOLUME, 1), 0.3),
  /** null plays the sleep sound all night. */
  sleepTimerMinutes: v.fallback(v.nullable(v.picklist(SLEEP_TIMER_MINUTES)), null),
  /** Weekdays on which the weekday alarm rings, where 0 is Sunday. */
  backupDays: v.fallback(v.array(v.pipe(createRangeSchema(0, 6), v.integer())), []),
  captureEnabled: v.fallback(v.boolean(), false),
  lat: v.fallback(v.nullable(createRangeSchema(-90, 90)), null),
  lon: v.fallback(v.nullable(createRangeSchema(-180, 180)), null),
  /** The IANA zone of the device when lat and lon were set. */
  tz: v.fallback(v.nullable(v.string()), null),
  knobLocked: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export function parseSettings(storedValues: object): Settings {
  return v.parse(settingsSchema, storedValues);
}

export const DEFAULT_SETTINGS: Settings = parseSettings({});
