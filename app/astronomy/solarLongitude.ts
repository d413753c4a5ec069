import { convertToDegrees, cosDeg, normalizeAngle } from './angles';
import { computeNutationDeg } from './nutation';
import solarLongitudeTerms from './solarLongitudeTerms.json';

const EARTH_ORBIT_ECCENTRICITY = 0.0167;

/** Returns L, the Earth's heliocentric longitude, from the 50 largest VSOP87D terms (chapter 32). */
function computeEarthLongitudeDeg(centuries: number): number {
  const millennia = centuries / 10;
  let longitudeRad = 0;
  for (const { power, amplitude, phase, frequency } of solarLongitudeTerms) {
    longitudeRad += amplitude * millennia ** power * Math.cos(phase + frequency * millennia);
  }
  return convertToDegrees(longitudeRad);
}

/** Returns M, the sun's mean anomaly (formula 25.3). */
export function computeSunMeanAnomalyDeg(centuries: number): number {
  return 357.52911 + 35999.05029 * centuries;
}

/** Returns λ, the sun's apparent ecliptic longitude in [0, 360) (chapter 25, "Higher accuracy"). */
export function computeSolarLongitudeDeg(centuries: number): number {
  const geometricLongitudeDeg = computeEarthLongitudeDeg(centuries) + 180;
  // The conversion to the FK5 frame, and the IAU 2000 correction to the rate of precession.
  const frameCorrectionArcsec = -0.09033 - 0.3 * centuries;
  const inverseDistanceAu =
    1 + EARTH_ORBIT_ECCENTRICITY * cosDeg(computeSunMeanAnomalyDeg(centuries));
  const aberrationArcsec = -20.4898 * inverseDistanceAu;
  return normalizeAngle(
    geometricLongitudeDeg +
      computeNutationDeg(centuries) +
      (frameCorrectionArcsec + aberrationArcsec) / 3600,
  );
}
