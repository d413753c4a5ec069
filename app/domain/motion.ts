import { MINUTE_MS } from './units';

const MOTION_THRESHOLD_G = 0.05;
const MIN_EVENT_INTERVAL_MS = MINUTE_MS;

/** Acceleration along each device axis, in g. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

export interface MotionEvent {
  nightId: string;
  at: Date;
  /** The change of acceleration, in g. */
  magnitude: number;
}

/** Returns the norm of the difference between two consecutive samples. */
export function computeMotionMagnitude(previous: Acceleration, current: Acceleration): number {
  return Math.hypot(current.x - previous.x, current.y - previous.y, current.z - previous.z);
}

/** sinceLastEventMs is negative after the clock was set back. */
export function isMotionEvent(magnitude: number, sinceLastEventMs: number): boolean {
  return magnitude > MOTION_THRESHOLD_G && Math.abs(sinceLastEventMs) >= MIN_EVENT_INTERVAL_MS;
}
