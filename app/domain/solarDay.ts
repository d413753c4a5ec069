import {
  computeSunAltitudeDeg,
  computeSunPosition,
  type Coordinates,
} from 'app/astronomy/sunPosition';
import { computeSolarNoon } from 'app/astronomy/sunTimes';

import { getNoonOnDate, type LocalDate } from './localDate';
import { getSunTimes } from './sunSchedule';
import { DAY_MS } from './units';

interface SolarDay {
  solarNoonAt: Date;
  noonAltitudeDeg: number;
  /** At solar noon. */
  declinationDeg: number;
  daylightMs: number;
}

export function computeSolarDay(date: LocalDate, coordinates: Coordinates): SolarDay {
  const solarNoonAt = computeSolarNoon(getNoonOnDate(date), coordinates);
  const noonMs = solarNoonAt.getTime();
  const { sunriseAt, sunsetAt, polarState } = getSunTimes(date, coordinates);
  // Without a sunrise or a sunset, daylight extends to the solar midnight on that side.
  const daylightStartMs = sunriseAt?.getTime() ?? noonMs - DAY_MS / 2;
  const daylightEndMs = sunsetAt?.getTime() ?? noonMs + DAY_MS / 2;
  return {
    solarNoonAt,
    noonAltitudeDeg: computeSunAltitudeDeg(solarNoonAt, coordinates),
    declinationDeg: computeSunPosition(noonMs).declinationDeg,
    daylightMs: polarState === 'night' ? 0 : daylightEndMs - daylightStartMs,
  };
}
