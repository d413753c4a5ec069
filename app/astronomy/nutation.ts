import { cosDeg, sinDeg } from './angles';

/** Returns Ω, the longitude of the ascending node of the moon's mean orbit (chapter 22). */
function computeLunarNodeDeg(centuries: number): number {
  return 125.04452 - 1934.136261 * centuries;
}

/** Returns Δψ, the nutation in longitude, from its two largest terms (chapter 22). */
export function computeNutationDeg(centuries: number): number {
  const sunMeanLongitudeDeg = 280.4665 + 36000.7698 * centuries;
  const nutationArcsec =
    -17.2 * sinDeg(computeLunarNodeDeg(centuries)) - 1.32 * sinDeg(2 * sunMeanLongitudeDeg);
  return nutationArcsec / 3600;
}

/** Returns ε, the true obliquity of the ecliptic (formulas 22.2 and 25.8). */
export function computeObliquityDeg(centuries: number): number {
  return 23.439291 - 0.0130042 * centuries + 0.00256 * cosDeg(computeLunarNodeDeg(centuries));
}
