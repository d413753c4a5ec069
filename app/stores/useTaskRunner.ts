import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { createLogger } from 'app/logger';

import { useToastStore } from './hooks';

const logger = createLogger('useTaskRunner');

/** Returns a function that logs a user action's rejection and shows it as a toast. */
export function useTaskRunner(): (task: Promise<unknown>) => void {
  const { t } = useTranslation();
  const showToast = useToastStore((state) => state.showToast);
  return useCallback(
    (task) => {
      task.catch((error: unknown) => {
        logger.logError('A user action failed', error);
        showToast(t('errors.actionFailed'));
      });
    },
    [showToast, t],
  );
}
