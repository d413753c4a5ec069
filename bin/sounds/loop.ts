import { computeLevelDb, getDurationSec, type Signal, sliceSignal } from './signal';

const CROSSFADE_SEC = 2;
const MIN_SLEEP_LOOP_SEC = 60;
const MAX_SLEEP_LOOP_SEC = 90;
const MIN_WAKE_LOOP_SEC = 10;
const MAX_SEAM_SPREAD_DB = 1.5;
const TRANSIENT_WINDOW_SEC = 0.005;
const AAC_FRAME_SAMPLE_COUNT = 1024;

function assertSourceDuration(source: Signal, minLoopSec: number): void {
  const durationSec = getDurationSec(source);
  const minSourceSec = minLoopSec + CROSSFADE_SEC;
  if (durationSec < minSourceSec) {
    throw new RangeError(
      `source must last at least ${minSourceSec} s, received ${durationSec.toFixed(1)} s`,
    );
  }
}

/** Returns the equal-power crossfade from the audio after loopSec into the start of source. */
function createCrossfade(source: Signal, loopSec: number): Signal {
  const incoming = sliceSignal(source, 0, CROSSFADE_SEC).samples;
  const outgoing = sliceSignal(source, loopSec, CROSSFADE_SEC).samples;
  const samples = incoming.map((sample, index) => {
    const angleRad = (index / incoming.length) * (Math.PI / 2);
    return sample * Math.sin(angleRad) + (outgoing[index] ?? 0) * Math.cos(angleRad);
  });
  return { ...source, samples };
}

/** The loop opens with the crossfade, so its last and first samples are adjacent in source. */
function createLoop(source: Signal, loopSec: number): Signal {
  const loop = sliceSignal(source, 0, loopSec);
  loop.samples.set(createCrossfade(source, loopSec).samples);
  return loop;
}

/** Returns the level spread of the audio before, during and after the crossfade. */
function computeSeamSpreadDb(source: Signal, loopSec: number): number {
  const levelsDb = [
    sliceSignal(source, loopSec - CROSSFADE_SEC, CROSSFADE_SEC),
    createCrossfade(source, loopSec),
    sliceSignal(source, CROSSFADE_SEC, CROSSFADE_SEC),
  ].map(computeLevelDb);
  return Math.max(...levelsDb) - Math.min(...levelsDb);
}

/** Returns true when the sample step at loopSec exceeds every step just before it. */
function isSeamOnTransient({ samples, sampleRateHz }: Signal, loopSec: number): boolean {
  const seamIndex = loopSec * sampleRateHz;
  const getStep = (index: number): number =>
    Math.abs((samples[index] ?? 0) - (samples[index - 1] ?? 0));
  const precedingSteps = Array.from(
    { length: TRANSIENT_WINDOW_SEC * sampleRateHz - 1 },
    (_, offset) => getStep(seamIndex - 1 - offset),
  );
  return getStep(seamIndex) > Math.max(...precedingSteps);
}

/** Returns the loop of 60 to 90 whole seconds whose level changes least across the seam. */
export function createSleepLoop(source: Signal): Signal {
  assertSourceDuration(source, MIN_SLEEP_LOOP_SEC);
  const maxLoopSec = Math.min(MAX_SLEEP_LOOP_SEC, getDurationSec(source) - CROSSFADE_SEC);
  let best = { loopSec: MIN_SLEEP_LOOP_SEC, spreadDb: Infinity };
  for (let loopSec = MIN_SLEEP_LOOP_SEC; loopSec <= maxLoopSec; loopSec += 1) {
    if (isSeamOnTransient(source, loopSec)) continue;
    const spreadDb = computeSeamSpreadDb(source, loopSec);
    if (spreadDb < best.spreadDb) best = { loopSec, spreadDb };
  }
  if (best.spreadDb > MAX_SEAM_SPREAD_DB) {
    throw new RangeError(
      `seam level spread must be at most ${MAX_SEAM_SPREAD_DB} dB, received ` +
        `${best.spreadDb.toFixed(1)} dB; trim the source so that it starts at a steady level`,
    );
  }
  return createLoop(source, best.loopSec);
}

/** Returns a loop of the whole source in whole AAC frames, so the encoder appends no silence. */
export function createWakeLoop(source: Signal): Signal {
  assertSourceDuration(source, MIN_WAKE_LOOP_SEC);
  const frameSec = AAC_FRAME_SAMPLE_COUNT / source.sampleRateHz;
  const frameCount = Math.floor((getDurationSec(source) - CROSSFADE_SEC) / frameSec);
  return createLoop(source, frameCount * frameSec);
}
