import { useCallback } from 'react';

import { createLogger } from 'app/logger';
import type { HapticKind } from 'app/services/system';

import { useServices } from './hooks';

const logger = createLogger('useHaptics');

export function useHaptics(): (kind: HapticKind) => void {
  const { system } = useServices();
  return useCallback(
    (kind) => logger.logRejection(`playHaptic('${kind}') failed`, system.playHaptic(kind)),
    [system],
  );
}
