import type { Unsubscribe } from './subscription';

export interface Clock {
  getNow: () => Date;
  /** Calls listener once a second. This is a JS timer, which a locked Android phone suspends. */
  subscribeToSeconds: (listener: () => void) => Unsubscribe;
}
