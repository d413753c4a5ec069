import {
  computeMeanHourAngleDeg,
  computeSunPosition,
  convertToAltitudeDeg,
  type Coordinates,
  type SunPosition,
} from './sunPosition';
import { MEAN_SOLAR_DAY_MS } from './timeScales';

export type PolarState = 'day' | 'night';

export interface SunTimes {
  sunriseAt: Date | null;
  /** Can fall after civil midnight. */
  sunsetAt: Date | null;
  /** Set only when sunriseAt and sunsetAt are both null. */
  polarState: PolarState | null;
}

/** NOAA's altitude of the sun's centre at sunrise: 34′ of refraction plus a 16′ semidiameter. */
export const HORIZON_ALTITUDE_DEG = -0.833;

const HALF_DAY_MS = MEAN_SOLAR_DAY_MS / 2;
const MS_PER_HOUR_ANGLE_DEGREE = MEAN_SOLAR_DAY_MS / 360;
const BISECTION_TOLERANCE_MS = 20;

/** Returns the sun's transit of the meridian that is nearest to localNoonAt. */
export function computeSolarNoon(localNoonAt: Date, { longitude }: Coordinates): Date {
  const localNoonMs = localNoonAt.getTime();
  const meanNoonMs =
    localNoonMs - computeMeanHourAngleDeg(localNoonMs, longitude) * MS_PER_HOUR_ANGLE_DEGREE;
  const { equationOfTimeDeg } = computeSunPosition(meanNoonMs);
  return new Date(meanNoonMs - equationOfTimeDeg * MS_PER_HOUR_ANGLE_DEGREE);
}

/**
 * Returns the sun's position within 12 hours of centerMs. As in chapter 15, it interpolates three
 * positions (formula 3.3), so a bisection step does not evaluate the longitude series.
 */
function createPositionInterpolator(centerMs: number): (timeMs: number) => SunPosition {
  const first = computeSunPosition(centerMs - HALF_DAY_MS);
  const center = computeSunPosition(centerMs);
  const last = computeSunPosition(centerMs + HALF_DAY_MS);

  function interpolateValue(key: keyof SunPosition, timeMs: number): number {
    const n = (timeMs - centerMs) / HALF_DAY_MS;
    const a = center[key] - first[key];
    const b = last[key] - center[key];
    return center[key] + (n / 2) * (a + b + n * (b - a));
  }

  return (timeMs) => ({
    declinationDeg: interpolateValue('declinationDeg', timeMs),
    equationOfTimeDeg: interpolateValue('equationOfTimeDeg', timeMs),
  });
}

/** Bisects between noonMs, when the sun is up, and midnightMs. Returns null if it is up at both. */
function findHorizonCrossing(
  isSunUp: (timeMs: number) => boolean,
  noonMs: number,
  midnightMs: number,
): Date | null {
  if (isSunUp(midnightMs)) return null;
  let upMs = noonMs;
  let downMs = midnightMs;
  while (Math.abs(upMs - downMs) > BISECTION_TOLERANCE_MS) {
    const middleMs = (upMs + downMs) / 2;
    if (isSunUp(middleMs)) upMs = middleMs;
    else downMs = middleMs;
  }
  return new Date((upMs + downMs) / 2);
}

/** Returns the sea-level sunrise before, and sunset after, the transit nearest to localNoonAt. */
export function computeSunTimes(localNoonAt: Date, coordinates: Coordinates): SunTimes {
  const noonMs = computeSolarNoon(localNoonAt, coordinates).getTime();
  const interpolatePosition = createPositionInterpolator(noonMs);

  function isSunUp(timeMs: number): boolean {
    const altitudeDeg = convertToAltitudeDeg(interpolatePosition(timeMs), timeMs, coordinates);
    return altitudeDeg > HORIZON_ALTITUDE_DEG;
  }

  if (!isSunUp(noonMs)) return { sunriseAt: null, sunsetAt: null, polarState: 'night' };
  const sunriseAt = findHorizonCrossing(isSunUp, noonMs, noonMs - HALF_DAY_MS);
  const sunsetAt = findHorizonCrossing(isSunUp, noonMs, noonMs + HALF_DAY_MS);
  return { sunriseAt, sunsetAt, polarState: sunriseAt || sunsetAt ? null : 'day' };
}
