// Chapter and formula numbers in this directory refer to Jean Meeus, Astronomical Algorithms,
// 2nd edition. A timeMs is milliseconds since the Unix epoch, and UTC stands in for UT1.

export const MEAN_SOLAR_DAY_MS = 86_400_000;

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const DAYS_PER_JULIAN_CENTURY = 36_525;
/** Terrestrial Time minus UTC: 32.184 s plus the 37 leap seconds in effect since 2017. */
const TERRESTRIAL_TIME_OFFSET_MS = 69_184;

/** Returns JD − 2451545.0. Its fraction is 0 at mean noon in Greenwich. */
export function getDaysSinceJ2000(timeMs: number): number {
  return (timeMs - J2000_MS) / MEAN_SOLAR_DAY_MS;
}

/** Returns T, the Julian centuries of Terrestrial Time since J2000.0 (formula 22.1). */
export function getJulianCenturies(timeMs: number): number {
  return getDaysSinceJ2000(timeMs + TERRESTRIAL_TIME_OFFSET_MS) / DAYS_PER_JULIAN_CENTURY;
}

/** Returns θ₀, the mean sidereal time at Greenwich (formula 12.4), not normalized. */
export function computeMeanSiderealTimeDeg(timeMs: number): number {
  const days = getDaysSinceJ2000(timeMs);
  const centuries = days / DAYS_PER_JULIAN_CENTURY;
  return 280.46061837 + 360.98564736629 * days + 0.000387933 * centuries ** 2;
}
