import type { Coordinates } from 'app/astronomy/sunPosition';
import { computeSunTimes, type PolarState, type SunTimes } from 'app/astronomy/sunTimes';

import { addLocalDays, getLocalDate, getNoonOnDate, type LocalDate } from './localDate';
import type { Night } from './night';
import { HOUR_MS, SECOND_MS } from './units';

export interface NextSunEvents {
  nextSunriseAt: Date | null;
  nextSunsetAt: Date | null;
  /** The polar state of the current date. */
  polarState: PolarState | null;
  isSunUp: boolean;
}

const MAX_CACHE_SIZE = 16;
/** Near the polar circles, consecutive sunrises can be more than 25 hours apart. */
const LOOKAHEAD_MS = 26 * HOUR_MS;
/** A date's sunset can fall on the next date, and its sunrise on the previous one. */
const SEARCH_DAY_OFFSETS = [-1, 0, 1, 2];

const sunTimesCache = new Map<string, SunTimes>();

function roundToSecond(at: Date | null): Date | null {
  return at && new Date(Math.round(at.getTime() / SECOND_MS) * SECOND_MS);
}

/** Returns the sun times of date in the device zone, rounded to the second. Results are cached. */
export function getSunTimes(date: LocalDate, coordinates: Coordinates): SunTimes {
  const localNoonAt = getNoonOnDate(date);
  const cacheKey = `${localNoonAt.getTime()},${coordinates.latitude},${coordinates.longitude}`;
  const cachedSunTimes = sunTimesCache.get(cacheKey);
  if (cachedSunTimes) return cachedSunTimes;

  const { sunriseAt, sunsetAt, polarState } = computeSunTimes(localNoonAt, coordinates);
  const sunTimes = {
    sunriseAt: roundToSecond(sunriseAt),
    sunsetAt: roundToSecond(sunsetAt),
    polarState,
  };
  if (sunTimesCache.size >= MAX_CACHE_SIZE) sunTimesCache.clear();
  sunTimesCache.set(cacheKey, sunTimes);
  return sunTimes;
}

function findNextInstant(instants: (Date | null)[], now: Date): Date | null {
  const nextAt = instants.find((at) => at !== null && at > now);
  return nextAt && nextAt.getTime() - now.getTime() <= LOOKAHEAD_MS ? nextAt : null;
}

/** Derives the state from the events of consecutive days, so it changes at the displayed second. */
function isSunUpAt(now: Date, days: SunTimes[]): boolean {
  const events = days.flatMap(({ sunriseAt, sunsetAt }) => [
    ...(sunriseAt ? [{ at: sunriseAt, isSunrise: true }] : []),
    ...(sunsetAt ? [{ at: sunsetAt, isSunrise: false }] : []),
  ]);
  const nextEvent = events.find((event) => event.at > now);
  if (nextEvent) return !nextEvent.isSunrise;
  return events.at(-1)?.isSunrise ?? days.some((day) => day.polarState === 'day');
}

/** Returns the first sunrise and sunset after now. Each is null if it is over 26 hours away. */
export function getNextSunEvents(now: Date, coordinates: Coordinates): NextSunEvents {
  const today = getLocalDate(now);
  const days = SEARCH_DAY_OFFSETS.map((offset) =>
    getSunTimes(addLocalDays(today, offset), coordinates),
  );
  const sunrises = days.map((day) => day.sunriseAt);
  const sunsets = days.map((day) => day.sunsetAt);
  return {
    nextSunriseAt: findNextInstant(sunrises, now),
    nextSunsetAt: findNextInstant(sunsets, now),
    polarState: getSunTimes(today, coordinates).polarState,
    isSunUp: isSunUpAt(now, days),
  };
}

/** Returns the sunrise and polar state of the wake date, and the sunset before that sunrise. */
export function getNightSunTimes(
  wakeAt: Date,
  coordinates: Coordinates | null,
): Pick<Night, 'sunsetAt' | 'sunriseAt' | 'polarState'> {
  if (!coordinates) return { sunsetAt: null, sunriseAt: null, polarState: null };
  const wakeDate = getLocalDate(wakeAt);
  const { sunriseAt, polarState } = getSunTimes(wakeDate, coordinates);
  const { sunsetAt } = getSunTimes(addLocalDays(wakeDate, -1), coordinates);
  return { sunsetAt, sunriseAt, polarState };
}
