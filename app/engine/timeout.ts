import type { Clock } from 'app/services/clock';

/** Rejects when task is still pending after timeoutSec seconds in which JS timers were running. */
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
