const RADIANS_PER_DEGREE = Math.PI / 180;

export function convertToDegrees(radians: number): number {
  return radians / RADIANS_PER_DEGREE;
}

export function sinDeg(angleDeg: number): number {
  return Math.sin(angleDeg * RADIANS_PER_DEGREE);
}

export function cosDeg(angleDeg: number): number {
  return Math.cos(angleDeg * RADIANS_PER_DEGREE);
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeAngle(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). */
export function normalizeSignedAngle(angleDeg: number): number {
  return normalizeAngle(angleDeg + 180) - 180;
}
