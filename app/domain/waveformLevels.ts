import { clampValue } from './range';

const CLIP_BAR_COUNT = 96;
/** Keeps room tone flat in a clip whose peak is close to the baseline. */
const MIN_CLIP_RANGE_DB = 12;

/** Splits values into barCount consecutive groups. With fewer values than bars, values repeat. */
function splitIntoBars(values: number[], barCount: number): number[][] {
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * values.length) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * values.length) / barCount);
    return values.slice(startIndex, Math.max(endIndex, startIndex + 1));
  });
}

/** Returns barCount levels, each the mean of its share of levels. */
export function resampleLevels(levels: number[], barCount: number): number[] {
  return splitIntoBars(levels, barCount).map(
    (barLevels) => barLevels.reduce((sum, level) => sum + level, 0) / Math.max(1, barLevels.length),
  );
}

/** Reduces evenly spaced levelsDb to waveform bars, from 0 at baselineDb to 1 at the peak. */
export function computeClipLevels(levelsDb: number[], baselineDb: number): number[] {
  const rangeDb = Math.max(MIN_CLIP_RANGE_DB, ...levelsDb.map((levelDb) => levelDb - baselineDb));
  return splitIntoBars(levelsDb, CLIP_BAR_COUNT).map((barLevelsDb) => {
    // Squaring separates syllables, which a decibel scale draws as one block.
    const level = clampValue((Math.max(...barLevelsDb) - baselineDb) / rangeDb, 0, 1) ** 2;
    return Math.round(level * 100) / 100;
  });
}
