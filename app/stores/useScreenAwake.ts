import { useEffect } from 'react';

import { createLogger } from 'app/logger';

import { useNightStore, useServices } from './hooks';

const logger = createLogger('useScreenAwake');

/** Keeps the screen from locking by itself while a night is running. */
export function useScreenAwake(): void {
  const { system } = useServices();
  const isNightRunning = useNightStore((state) => state.openNight !== null && !state.isMissed);
  useEffect(() => {
    if (!isNightRunning) return;
    logger.logRejection('setScreenAwake(true) failed', system.setScreenAwake(true));
    return () => logger.logRejection('setScreenAwake(false) failed', system.setScreenAwake(false));
  }, [system, isNightRunning]);
}
