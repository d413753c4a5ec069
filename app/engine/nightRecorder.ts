import type { Database } from 'app/db/database';
import type { Night } from 'app/domain/night';
import type { Services } from 'app/services/services';

export interface NightRecorderOptions {
  /** The open night as it was when the recorder started, at "Good night" or at a relaunch. */
  night: Night;
  services: Services;
  database: Database;
  /** Writes changes to the Night row. Calls after stopRecorder has returned are ignored. */
  updateNight: (changes: Partial<Pick<Night, 'captureState' | 'motionSampledSec'>>) => void;
}

/**
 * Records data during a night. The night session never waits for a recorder and catches what it
 * throws, so that no recorder can delay the alarm.
 */
export interface NightRecorder {
  /** Called every 100 ms during capture and every second otherwise, at irregular intervals. */
  handleTick: (nowMs: number) => void;
  /** Reports its final state through updateNight synchronously, then releases its resources. */
  stopRecorder: () => Promise<void>;
}
