import { createLogger } from 'app/logger';

import type { NightRecorder, NightRecorderOptions } from './nightRecorder';

const logger = createLogger('isolatedRecorder');

export interface IsolatedRecorder {
  handleTick: (nowMs: number) => void;
  /** Does nothing after the first call. */
  stopRecorder: () => void;
}

/** Starts a recorder whose exceptions and hangs cannot reach the alarm. An exception stops it. */
export function startIsolatedRecorder(
  startRecorder: (options: NightRecorderOptions) => NightRecorder,
  options: NightRecorderOptions,
): IsolatedRecorder {
  let recorder: NightRecorder | null = null;
  let isStopped = false;

  function stopRecorder(): void {
    const stoppedRecorder = recorder;
    recorder = null;
    try {
      if (stoppedRecorder)
        logger.logRejection('stopRecorder rejected', stoppedRecorder.stopRecorder());
    } catch (error) {
      logger.logError('stopRecorder threw', error);
    }
    isStopped = true;
  }

  function handleTick(nowMs: number): void {
    try {
      recorder?.handleTick(nowMs);
    } catch (error) {
      logger.logError(`handleTick threw at nowMs ${nowMs}`, error);
      stopRecorder();
    }
  }

  try {
    recorder = startRecorder({
      ...options,
      updateNight: (changes) => {
        if (!isStopped) options.updateNight(changes);
      },
    });
  } catch (error) {
    logger.logError('startRecorder threw', error);
  }
  return { handleTick, stopRecorder };
}
