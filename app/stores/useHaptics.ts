import { useCallback } from 'react';

import { createLogger } from 'app/logger';
import type { System } from 'app/services/system';

import { useServices } from './hooks';

const logger = createLogger('useHaptics');

export function useHaptics(): (...parameters: Parameters<System['playHaptic']>) => void {
  const { system } = useServices();
  return useCallback(
    (kind) => logger.logRejection(`playHaptic('${kind}') failed`, system.playHaptic(kind)),
    [system],
  );
}
