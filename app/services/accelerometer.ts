import type { Acceleration } from 'app/domain/motion';

import type { Unsubscribe } from './subscription';

export interface Accelerometer {
  /** Delivers samples at 1 Hz. Android stops delivery when the activity pauses; subscribe again. */
  subscribe: (listener: (sample: Acceleration) => void) => Unsubscribe;
}
