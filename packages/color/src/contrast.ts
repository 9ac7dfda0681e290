import { convertHexToLinearRgb, convertHexToOklch, convertOklchToHex } from "./oklch";

/** WCAG 2 level AA for body text. */
export const MIN_CONTRAST_RATIO = 4.5;

const LIGHTNESS_STEP = 0.01;

function getRelativeLuminance(hex: string): number {
  const [red, green, blue] = convertHexToLinearRgb(hex);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(hexA: string, hexB: string): number {
  const luminances = [getRelativeLuminance(hexA), getRelativeLuminance(hexB)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Steps the lightness of `textHex` in `direction` until it is readable on all `surfaceHexes`. */
export function ensureContrast(
  textHex: string,
  surfaceHexes: string[],
  direction: "darker" | "lighter",
): string {
  const color = convertHexToOklch(textHex);
  const step = direction === "darker" ? -LIGHTNESS_STEP : LIGHTNESS_STEP;
  const isReadable = (hex: string): boolean =>
    surfaceHexes.every((surfaceHex) => getContrastRatio(hex, surfaceHex) >= MIN_CONTRAST_RATIO);

  let candidateHex = textHex;
  for (
    let stepCount = 1;
    stepCount * LIGHTNESS_STEP <= 1 && !isReadable(candidateHex);
    stepCount++
  ) {
    candidateHex = convertOklchToHex({ ...color, l: color.l + stepCount * step });
  }
  return candidateHex;
}
