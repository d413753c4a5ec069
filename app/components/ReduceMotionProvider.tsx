import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { createLogger } from 'app/logger';

const logger = createLogger('ReduceMotionProvider');
const ReduceMotionContext = createContext(false);

/** Follows the system's Reduce Motion setting. Reanimated reads it only at launch. */
export function ReduceMotionProvider({ children }: { children: ReactNode }): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    logger.logRejection(
      'isReduceMotionEnabled failed',
      AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled),
    );
    return () => subscription.remove();
  }, []);
  return <ReduceMotionContext value={isEnabled}>{children}</ReduceMotionContext>;
}

export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}
