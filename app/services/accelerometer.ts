import type { Unsubscribe } from './subscription';

/** Acceleration along each device axis, in g. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

export interface Accelerometer {
  /** Delivers samples at 1 Hz. Android stops delivery when the activity pauses; subscribe again. */
  subscribe: (listener: (sample: Acceleration) => void) => Unsubscribe;
}
