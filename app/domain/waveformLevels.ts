/** Returns barCount levels, each the mean of its share of levels. */
export function resampleLevels(levels: number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * levels.length) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * levels.length) / barCount);
    const barLevels = levels.slice(startIndex, Math.max(endIndex, startIndex + 1));
    return barLevels.reduce((sum, level) => sum + level, 0) / Math.max(1, barLevels.length);
  });
}
