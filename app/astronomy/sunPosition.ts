import { convertToDegrees, cosDeg, normalizeSignedAngle, sinDeg } from './angles';
import { computeNutationDeg, computeObliquityDeg } from './nutation';
import { computeSolarLongitudeDeg } from './solarLongitude';
import { computeMeanSiderealTimeDeg, getDaysSinceJ2000, getJulianCenturies } from './timeScales';

/** Degrees, positive to the north and to the east. Meeus counts longitude positive to the west. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Both values change slowly and never wrap, so they can be interpolated over a day. */
export interface SunPosition {
  declinationDeg: number;
  /** The hour angle of the apparent sun minus that of the mean sun (chapter 28). */
  equationOfTimeDeg: number;
}

/** Returns the hour angle of the mean sun at longitude, in [-180, 180). */
export function computeMeanHourAngleDeg(timeMs: number, longitude: number): number {
  return normalizeSignedAngle(360 * getDaysSinceJ2000(timeMs) + longitude);
}

/** Evaluates the solar longitude series once. */
export function computeSunPosition(timeMs: number): SunPosition {
  const centuries = getJulianCenturies(timeMs);
  const eclipticLongitudeDeg = computeSolarLongitudeDeg(centuries);
  const obliquityDeg = computeObliquityDeg(centuries);
  // Formulas 25.6 and 25.7.
  const rightAscensionDeg = convertToDegrees(
    Math.atan2(cosDeg(obliquityDeg) * sinDeg(eclipticLongitudeDeg), cosDeg(eclipticLongitudeDeg)),
  );
  const declinationDeg = convertToDegrees(
    Math.asin(sinDeg(obliquityDeg) * sinDeg(eclipticLongitudeDeg)),
  );
  const apparentSiderealTimeDeg =
    computeMeanSiderealTimeDeg(timeMs) + computeNutationDeg(centuries) * cosDeg(obliquityDeg);
  const equationOfTimeDeg = normalizeSignedAngle(
    apparentSiderealTimeDeg - rightAscensionDeg - computeMeanHourAngleDeg(timeMs, 0),
  );
  return { declinationDeg, equationOfTimeDeg };
}

/** Returns h for a sun at position, seen from coordinates at timeMs (formula 13.6). */
export function convertToAltitudeDeg(
  { declinationDeg, equationOfTimeDeg }: SunPosition,
  timeMs: number,
  { latitude, longitude }: Coordinates,
): number {
  const hourAngleDeg = computeMeanHourAngleDeg(timeMs, longitude) + equationOfTimeDeg;
  const altitudeSine =
    sinDeg(latitude) * sinDeg(declinationDeg) +
    cosDeg(latitude) * cosDeg(declinationDeg) * cosDeg(hourAngleDeg);
  // Rounding can push the sine past ±1 at the zenith and the nadir.
  return convertToDegrees(Math.asin(Math.max(-1, Math.min(1, altitudeSine))));
}

/** Returns the altitude of the sun's centre, without refraction. */
export function computeSunAltitudeDeg(at: Date, coordinates: Coordinates): number {
  return convertToAltitudeDeg(computeSunPosition(at.getTime()), at.getTime(), coordinates);
}
