import { clampValue } from './range';

const BAR_COUNT = 96;
/** Keeps room tone flat in a clip that holds nothing much louder. */
const MIN_RANGE_DB = 12;

/** Reduces evenly spaced levelsDb to waveform bars, from 0 at baselineDb to 1 at the peak. */
export function computeClipLevels(levelsDb: number[], baselineDb: number): number[] {
  const rangeDb = Math.max(MIN_RANGE_DB, ...levelsDb.map((levelDb) => levelDb - baselineDb));
  const samplesPerBar = levelsDb.length / BAR_COUNT;
  return Array.from({ length: BAR_COUNT }, (_, barIndex) => {
    const startIndex = Math.floor(barIndex * samplesPerBar);
    const endIndex = Math.max(startIndex + 1, Math.floor((barIndex + 1) * samplesPerBar));
    const barDb = Math.max(...levelsDb.slice(startIndex, endIndex));
    // Squaring separates syllables, which a decibel scale draws as one block.
    const level = clampValue((barDb - baselineDb) / rangeDb, 0, 1) ** 2;
    return Math.round(level * 100) / 100;
  });
}
