import { ensureContrast } from "./contrast";
import { convertOklchToHex, mixColors, type Oklch } from "./oklch";

export type ColorScheme = "light" | "dark";

/** Every value is `#rrggbb`. */
export interface Palette {
  accent: string;
  textOnAccent: string;
  /** The accent, with its lightness adjusted to 4.5:1 on every surface and tile. */
  accentText: string;
  background: string;
  bar: string;
  highlight: string;
  card: string;
  text: string;
  secondaryText: string;
  dangerText: string;
  border: string;
  /** A line on a card, where the dark scheme's `border` is invisible. */
  divider: string;
}

export interface TileColors {
  background: string;
  foreground: string;
}

const SCHEME_CONSTANTS = {
  light: {
    base: "#fdfaf4",
    card: "#ffffff",
    cardTintRatio: 0,
    highlightTintRatio: 0.12,
    text: "#221c17",
    secondaryText: "#6b6158",
    dangerText: "#b3261e",
    textOnAccent: "#ffffff",
    textDirection: "darker",
    tile: { background: { l: 0.93, c: 0.045 }, foreground: { l: 0.46, c: 0.1 } },
    // A gray that is darker than the tile background of every hue.
    worstCaseTile: "#e4e4e4",
  },
  dark: {
    base: "#141312",
    card: "#22201e",
    cardTintRatio: 0.06,
    highlightTintRatio: 0.24,
    text: "#f4efe7",
    secondaryText: "#aaa49b",
    dangerText: "#ff9a8f",
    textOnAccent: "#14110f",
    textDirection: "lighter",
    tile: { background: { l: 0.3, c: 0.04 }, foreground: { l: 0.84, c: 0.09 } },
    // A gray that is lighter than the tile background of every hue.
    worstCaseTile: "#313131",
  },
} as const;

export function derivePalette(slot: Oklch, scheme: ColorScheme): Palette {
  const constants = SCHEME_CONSTANTS[scheme];
  const accent = convertOklchToHex(slot);
  const surfaces = {
    background: mixColors(constants.base, accent, 0.03),
    bar: mixColors(constants.base, accent, 0.08),
    highlight: mixColors(constants.base, accent, constants.highlightTintRatio),
    card: mixColors(constants.card, accent, constants.cardTintRatio),
  };
  const surfaceHexes = [...Object.values(surfaces), constants.worstCaseTile];
  const getReadableColor = (hex: string): string =>
    ensureContrast(hex, surfaceHexes, constants.textDirection);

  return {
    ...surfaces,
    accent,
    textOnAccent: constants.textOnAccent,
    accentText: getReadableColor(accent),
    text: constants.text,
    secondaryText: getReadableColor(constants.secondaryText),
    dangerText: getReadableColor(constants.dangerText),
    border: mixColors(surfaces.background, constants.text, 0.12),
    divider: mixColors(surfaces.card, constants.text, 0.12),
  };
}

export function deriveTileColors(hue: number, scheme: ColorScheme): TileColors {
  const { background, foreground } = SCHEME_CONSTANTS[scheme].tile;
  return {
    background: convertOklchToHex({ ...background, h: hue }),
    foreground: convertOklchToHex({ ...foreground, h: hue }),
  };
}
