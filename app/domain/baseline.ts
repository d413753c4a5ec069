import { clampValue } from './range';
import { MINUTE_MS, SECOND_MS } from './units';

/** The lowest level that a recorder reports, in dBFS. */
export const SILENCE_DB = -160;

const WINDOW_MS = 5 * MINUTE_MS;
const MIN_SAMPLED_MS = 10 * SECOND_MS;
const UPDATE_INTERVAL_MS = SECOND_MS;
const BINS_PER_DB = 2;

/** The median input level over the last five minutes of samples, to the nearest 0.5 dB. */
export interface Baseline {
  /** durationMs is the time since the previous sample. Only samples advance the window. */
  addSample: (levelDb: number, durationMs: number) => void;
  /** Returns null until 10 s have been sampled. */
  getBaselineDb: () => number | null;
}

export function createBaseline(): Baseline {
  // A histogram gives the median without sorting 3,000 samples every second.
  const binCounts = new Uint32Array(-SILENCE_DB * BINS_PER_DB + 1);
  /** The bin indices in the window, in one batch for each update. */
  const batches: { endMs: number; binIndices: number[] }[] = [];
  let newBinIndices: number[] = [];
  let sampleCount = 0;
  let sampledMs = 0;
  let updatedAtMs = 0;
  let baselineDb: number | null = null;

  function updateBinCounts(binIndices: number[], increment: 1 | -1): void {
    for (const index of binIndices) binCounts[index] = (binCounts[index] ?? 0) + increment;
    sampleCount += increment * binIndices.length;
  }

  function computeMedianDb(): number {
    let index = -1;
    let cumulativeCount = 0;
    while (cumulativeCount <= sampleCount / 2) {
      index += 1;
      cumulativeCount += binCounts[index] ?? 0;
    }
    return -index / BINS_PER_DB;
  }

  function addSample(levelDb: number, durationMs: number): void {
    newBinIndices.push(Math.round(clampValue(-levelDb, 0, -SILENCE_DB) * BINS_PER_DB));
    sampledMs += durationMs;
    if (sampledMs - updatedAtMs < UPDATE_INTERVAL_MS) return;

    updatedAtMs = sampledMs;
    batches.push({ endMs: sampledMs, binIndices: newBinIndices });
    updateBinCounts(newBinIndices, 1);
    newBinIndices = [];
    while (batches[0] && batches[0].endMs <= sampledMs - WINDOW_MS) {
      updateBinCounts(batches[0].binIndices, -1);
      batches.shift();
    }
    if (sampledMs >= MIN_SAMPLED_MS) baselineDb = computeMedianDb();
  }

  return { addSample, getBaselineDb: () => baselineDb };
}
