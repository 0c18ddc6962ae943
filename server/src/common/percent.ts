/** Converts a ratio to percent with two decimals: 0.25194 becomes 25.19. */
export function toPercent(ratio: number | null): number | null {
  return ratio === null ? null : Math.round(ratio * 10_000) / 100;
}

/** Returns `part` in percent of `base`, or null if either is unknown or `base` is zero. */
export function getPercentOf(
  part: number | null,
  base: number | null,
): number | null {
  return part === null || !base ? null : toPercent(part / base);
}
