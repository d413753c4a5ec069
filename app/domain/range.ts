export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns value modulo period in [0, period), also for a negative value. */
export function wrapValue(value: number, period: number): number {
  'worklet';
  return ((value % period) + period) % period;
}
