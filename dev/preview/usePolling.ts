import { useEffect, useReducer } from 'react';

const POLL_INTERVAL_MS = 250;

/** Renders four times a second, since the fakes' fields are plain values. Returns a manual refresh. */
export function usePolling(): () => void {
  const [, refreshView] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refreshView, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return refreshView;
}
