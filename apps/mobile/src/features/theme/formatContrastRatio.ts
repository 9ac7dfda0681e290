/** Rounds down, so that a failing `contrastRatio` of 4.47 does not read as 4.5. */
export function formatContrastRatio(contrastRatio: number): string {
  return (Math.floor(contrastRatio * 10) / 10).toFixed(1);
}
