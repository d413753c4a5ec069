type MoonPhaseName =
  | 'new'
  | 'waxingCrescent'
  | 'firstQuarter'
  | 'waxingGibbous'
  | 'full'
  | 'waningGibbous'
  | 'lastQuarter'
  | 'waningCrescent';

/** Half of the moon's fastest daily motion, so each principal phase names at least one night. */
const PRINCIPAL_PHASE_TOLERANCE = 0.02;

export function getMoonPhaseName(moonPhase: number): MoonPhaseName {
  function isNearPhase(principalPhase: number): boolean {
    return Math.abs(moonPhase - principalPhase) <= PRINCIPAL_PHASE_TOLERANCE;
  }

  if (isNearPhase(0) || isNearPhase(1)) return 'new';
  if (isNearPhase(0.25)) return 'firstQuarter';
  if (isNearPhase(0.5)) return 'full';
  if (isNearPhase(0.75)) return 'lastQuarter';
  if (moonPhase < 0.25) return 'waxingCrescent';
  if (moonPhase < 0.5) return 'waxingGibbous';
  return moonPhase < 0.75 ? 'waningGibbous' : 'waningCrescent';
}
