import { cosDeg, normalizeAngle, sinDeg } from './angles';
import { computeNutationDeg } from './nutation';
import { computeSolarLongitudeDeg, computeSunMeanAnomalyDeg } from './solarLongitude';
import { getJulianCenturies } from './timeScales';

export interface MoonState {
  /** The elongation in longitude over 360°, in [0, 1): 0 is new and 0.5 is full. */
  moonPhase: number;
  /** The illuminated fraction of the disc, in [0, 1]. */
  illumination: number;
}

/** The multiples of D, M, M′ and F in the argument of a sine, and its coefficient. */
type PeriodicTerm = [d: number, m: number, mPrime: number, f: number, coefficientDeg: number];

/** The 13 largest terms of table 47.A. */
const LONGITUDE_TERMS: PeriodicTerm[] = [
  [0, 0, 1, 0, 6.288774],
  [2, 0, -1, 0, 1.274027],
  [2, 0, 0, 0, 0.658314],
  [0, 0, 2, 0, 0.213618],
  [0, 1, 0, 0, -0.185116],
  [0, 0, 0, 2, -0.114332],
  [2, 0, -2, 0, 0.058793],
  [2, -1, -1, 0, 0.057066],
  [2, 0, 1, 0, 0.053322],
  [2, -1, 0, 0, 0.045758],
  [0, 1, -1, 0, -0.040923],
  [1, 0, 0, 0, -0.03472],
  [0, 1, 1, 0, -0.030383],
];

/** The 4 largest terms of table 47.B. */
const LATITUDE_TERMS: PeriodicTerm[] = [
  [0, 0, 0, 1, 5.128122],
  [0, 0, 1, 1, 0.280602],
  [0, 0, 1, -1, 0.277693],
  [2, 0, 0, -1, 0.173237],
];

const MOON_MEAN_DISTANCE_KM = 385_001;
const SUN_MEAN_DISTANCE_KM = 149_597_871;

function sumPeriodicTerms(terms: PeriodicTerm[], centuries: number): number {
  // D, M, M′ and F (formulas 47.2 to 47.5).
  const meanElongationDeg = 297.8501921 + 445267.1114034 * centuries;
  const sunAnomalyDeg = computeSunMeanAnomalyDeg(centuries);
  const moonAnomalyDeg = 134.9633964 + 477198.8675055 * centuries;
  const latitudeArgumentDeg = 93.272095 + 483202.0175233 * centuries;

  let sumDeg = 0;
  for (const [d, m, mPrime, f, coefficientDeg] of terms) {
    const argumentDeg =
      d * meanElongationDeg + m * sunAnomalyDeg + mPrime * moonAnomalyDeg + f * latitudeArgumentDeg;
    sumDeg += coefficientDeg * sinDeg(argumentDeg);
  }
  return sumDeg;
}

/** Returns k, the illuminated fraction (formulas 48.1 to 48.3), at the mean distances. */
function computeIllumination(longitudeDifferenceDeg: number, moonLatitudeDeg: number): number {
  const elongationRad = Math.acos(cosDeg(moonLatitudeDeg) * cosDeg(longitudeDifferenceDeg));
  const phaseAngleRad = Math.atan2(
    SUN_MEAN_DISTANCE_KM * Math.sin(elongationRad),
    MOON_MEAN_DISTANCE_KM - SUN_MEAN_DISTANCE_KM * Math.cos(elongationRad),
  );
  return (1 + Math.cos(phaseAngleRad)) / 2;
}

/** Returns the geocentric phase and illumination of the moon (chapters 47 and 48). */
export function computeMoonPhase(at: Date): MoonState {
  const centuries = getJulianCenturies(at.getTime());
  const meanLongitudeDeg = 218.3164477 + 481267.88123421 * centuries;
  const moonLongitudeDeg =
    meanLongitudeDeg + sumPeriodicTerms(LONGITUDE_TERMS, centuries) + computeNutationDeg(centuries);
  const moonLatitudeDeg = sumPeriodicTerms(LATITUDE_TERMS, centuries);
  const longitudeDifferenceDeg = normalizeAngle(
    moonLongitudeDeg - computeSolarLongitudeDeg(centuries),
  );
  return {
    moonPhase: longitudeDifferenceDeg / 360,
    illumination: computeIllumination(longitudeDifferenceDeg, moonLatitudeDeg),
  };
}
