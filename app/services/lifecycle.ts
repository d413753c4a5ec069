import type { Unsubscribe } from './subscription';

export interface Lifecycle {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}
