import { useEffect, useState } from 'react';

import { useServices } from './hooks';

/** Returns the current time. It renders at each multiple of intervalMs, in the foreground only. */
export function useNow(intervalMs: number): Date {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    function handleSecond(): void {
      if (!lifecycle.isForeground()) return;
      const current = clock.getNow();
      const isSameInterval =
        Math.floor(current.getTime() / intervalMs) === Math.floor(now.getTime() / intervalMs);
      if (!isSameInterval) setNow(current);
    }
    return clock.subscribeToSeconds(handleSecond);
  }, [clock, lifecycle, intervalMs, now]);

  useEffect(() => lifecycle.subscribe(() => setNow(clock.getNow())), [clock, lifecycle]);
  return now;
}
