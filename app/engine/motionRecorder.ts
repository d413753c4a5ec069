import { insertMotionEvent } from 'app/db/motionEvents';
import { computeMotionMagnitude, isMotionEvent, type Acceleration } from 'app/domain/motion';
import { SECOND_MS } from 'app/domain/units';
import { createLogger } from 'app/logger';

import type { NightRecorder, NightRecorderOptions } from './nightRecorder';

const logger = createLogger('motionRecorder');

/** A longer gap between samples means that delivery has stopped, and does not count as coverage. */
const MAX_SAMPLE_GAP_MS = 5 * SECOND_MS;

/** Stores motion events, and the sampled time with each event and at the end. */
export function startMotionRecorder(options: NightRecorderOptions): NightRecorder {
  const { night, services, database, updateNight } = options;
  const { accelerometer, clock } = services;
  let sampledMs = night.motionSampledSec * SECOND_MS;
  let previousSample: Acceleration | null = null;
  let lastActivityMs = clock.getNow().getTime();
  let lastEventMs = -Infinity;
  let unsubscribe = accelerometer.subscribe(handleSample);

  function storeCoverage(): void {
    updateNight({ motionSampledSec: Math.round(sampledMs / SECOND_MS) });
  }

  function handleSample(sample: Acceleration): void {
    const at = clock.getNow();
    const gapMs = at.getTime() - lastActivityMs;
    const magnitude = previousSample ? computeMotionMagnitude(previousSample, sample) : 0;
    if (gapMs > 0 && gapMs <= MAX_SAMPLE_GAP_MS) sampledMs += gapMs;
    previousSample = sample;
    lastActivityMs = at.getTime();
    if (!isMotionEvent(magnitude, at.getTime() - lastEventMs)) return;
    lastEventMs = at.getTime();
    storeCoverage();
    const insertion = insertMotionEvent(database, { nightId: night.id, at, magnitude });
    logger.logRejection(`Storing the motion event at ${at.toISOString()} failed`, insertion);
  }

  return {
    handleTick: (nowMs) => {
      if (Math.abs(nowMs - lastActivityMs) < MAX_SAMPLE_GAP_MS) return;
      // Android unregisters the sensor when the activity pauses; a new listener registers it again.
      lastActivityMs = nowMs;
      unsubscribe();
      unsubscribe = accelerometer.subscribe(handleSample);
    },
    stopRecorder: async () => {
      storeCoverage();
      unsubscribe();
    },
  };
}
