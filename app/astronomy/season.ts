import { normalizeAngle } from './angles';
import { computeSolarLongitudeDeg } from './solarLongitude';
import { getJulianCenturies } from './timeScales';

const FIRST_SEASON_LONGITUDE_DEG = 315;
const SEASON_WIDTH_DEG = 5;

/** Returns the index, from 1 to 72, of the season in effect at the instant. */
export function computeSeasonIndex(at: Date): number {
  const eclipticLongitudeDeg = computeSolarLongitudeDeg(getJulianCenturies(at.getTime()));
  const offsetDeg = normalizeAngle(eclipticLongitudeDeg - FIRST_SEASON_LONGITUDE_DEG);
  return Math.floor(offsetDeg / SEASON_WIDTH_DEG) + 1;
}
