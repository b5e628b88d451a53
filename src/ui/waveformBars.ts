/** Resamples `levels` to `barCount` values, keeping the peak of each interval. */
export function resampleLevels(levels: readonly number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * levels.length) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * levels.length) / barCount);
    return levels
      .slice(startIndex, Math.max(endIndex, startIndex + 1))
      .reduce((peak, level) => Math.max(peak, level), 0);
  });
}

/** Returns the last `barCount` values of `levels`, padded with leading zeros. */
export function getLatestLevels(levels: readonly number[], barCount: number): number[] {
  const startIndex = levels.length - barCount;
  return Array.from({ length: barCount }, (_, barIndex) => levels[startIndex + barIndex] ?? 0);
}
