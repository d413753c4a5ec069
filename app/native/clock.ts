import { SECOND_MS } from 'app/domain/units';
import { createLogger } from 'app/logger';
import type { Clock } from 'app/services/clock';
import type { Unsubscribe } from 'app/services/subscription';

const logger = createLogger('clock');

export function createClock(): Clock {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Each timeout ends on a second boundary, so that a displayed time changes with the OS clock. */
  function scheduleTick(): void {
    timer = setTimeout(handleTick, SECOND_MS - (Date.now() % SECOND_MS));
  }

  function handleTick(): void {
    // Scheduled first, so that the last listener can cancel it by unsubscribing during this tick.
    scheduleTick();
    for (const listener of [...listeners]) {
      try {
        if (listeners.has(listener)) listener();
      } catch (error) {
        logger.logError('A tick listener threw', error);
      }
    }
  }

  function subscribeToSeconds(listener: () => void): Unsubscribe {
    if (listeners.size === 0) scheduleTick();
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearTimeout(timer);
    };
  }

  return { getNow: () => new Date(), subscribeToSeconds };
}
