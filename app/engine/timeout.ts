import { SECOND_MS } from 'app/domain/units';
import type { Clock } from 'app/services/clock';

/** Returns clock with a second source of ticks. A listener is called once for each second. */
export function addTickSource(clock: Clock, subscribeToTicks: Clock['subscribeToSeconds']): Clock {
  const getSecondIndex = (): number => Math.floor(clock.getNow().getTime() / SECOND_MS);
  return {
    getNow: clock.getNow,
    subscribeToSeconds: (listener) => {
      let lastSecondIndex = getSecondIndex();

      function handleTick(): void {
        if (getSecondIndex() === lastSecondIndex) return;
        lastSecondIndex = getSecondIndex();
        listener();
      }

      const unsubscribeFromClock = clock.subscribeToSeconds(handleTick);
      const unsubscribeFromTicks = subscribeToTicks(handleTick);
      return () => {
        unsubscribeFromClock();
        unsubscribeFromTicks();
      };
    },
  };
}

/** Rejects when task is still pending after clock has reported timeoutSec whole seconds. */
export function rejectOnTimeout<Result>(
  clock: Clock,
  task: Promise<Result>,
  timeoutSec: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let elapsedSec = 0;
    const unsubscribe = clock.subscribeToSeconds(() => {
      elapsedSec += 1;
      if (elapsedSec <= timeoutSec) return;
      unsubscribe();
      reject(new Error(`No result within ${timeoutSec} s`));
    });
    void task.then(resolve, reject).finally(unsubscribe);
  });
}
