/** `l` is from 0 to 1, `c` from 0 to about 0.37, and `h` is in degrees. */
export interface Oklch {
  l: number;
  c: number;
  h: number;
}

type LinearRgb = [red: number, green: number, blue: number];

const GAMUT_TOLERANCE = 1e-4;
const CHROMA_PRECISION = 1e-4;

function convertOklchToOklab({ l, c, h }: Oklch): { l: number; a: number; b: number } {
  const hueRadians = (h * Math.PI) / 180;
  return { l, a: c * Math.cos(hueRadians), b: c * Math.sin(hueRadians) };
}

function convertOklabToOklch(l: number, a: number, b: number): Oklch {
  return { l, c: Math.hypot(a, b), h: ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360 };
}

function convertOklchToLinearRgb(color: Oklch): LinearRgb {
  const { l, a, b } = convertOklchToOklab(color);
  const long = (l + 0.3963377774 * a + 0.2158037573 * b) ** 3;
  const medium = (l - 0.1055613458 * a - 0.0638541728 * b) ** 3;
  const short = (l - 0.0894841775 * a - 1.291485548 * b) ** 3;
  return [
    4.0767416621 * long - 3.3077115913 * medium + 0.2309699292 * short,
    -1.2684380046 * long + 2.6097574011 * medium - 0.3413193965 * short,
    -0.0041960863 * long - 0.7034186147 * medium + 1.707614701 * short,
  ];
}

function isInSrgbGamut(color: Oklch): boolean {
  return convertOklchToLinearRgb(color).every(
    (channel) => channel >= -GAMUT_TOLERANCE && channel <= 1 + GAMUT_TOLERANCE,
  );
}

/** Reduces `color.c` by bisection until the color fits sRGB; `l` and `h` are unchanged. */
function mapToSrgbGamut(color: Oklch): Oklch {
  if (isInSrgbGamut(color)) return color;
  let lowerChroma = 0;
  let upperChroma = color.c;
  while (upperChroma - lowerChroma > CHROMA_PRECISION) {
    const chroma = (lowerChroma + upperChroma) / 2;
    if (isInSrgbGamut({ ...color, c: chroma })) lowerChroma = chroma;
    else upperChroma = chroma;
  }
  return { ...color, c: lowerChroma };
}

function encodeChannel(linearValue: number): string {
  const value = Math.min(1, Math.max(0, linearValue));
  const encoded = value <= 0.0031308 ? 12.92 * value : 1.055 * value ** (1 / 2.4) - 0.055;
  return Math.round(encoded * 255)
    .toString(16)
    .padStart(2, "0");
}

function decodeChannel(hexDigits: string): number {
  const encoded = Number.parseInt(hexDigits, 16) / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
}

export function convertHexToLinearRgb(hex: string): LinearRgb {
  if (!/^#[\da-f]{6}$/i.test(hex)) throw new Error(`hex is "${hex}", expected "#rrggbb"`);
  return [
    decodeChannel(hex.slice(1, 3)),
    decodeChannel(hex.slice(3, 5)),
    decodeChannel(hex.slice(5, 7)),
  ];
}

/** Returns `#rrggbb`, gamut-mapped to sRGB. */
export function convertOklchToHex(color: Oklch): string {
  return `#${convertOklchToLinearRgb(mapToSrgbGamut(color)).map(encodeChannel).join("")}`;
}

export function convertHexToOklch(hex: string): Oklch {
  const [red, green, blue] = convertHexToLinearRgb(hex);
  const long = Math.cbrt(0.4122214708 * red + 0.5363325363 * green + 0.0514459929 * blue);
  const medium = Math.cbrt(0.2119034982 * red + 0.6806995451 * green + 0.1073969566 * blue);
  const short = Math.cbrt(0.0883024619 * red + 0.2817188376 * green + 0.6299787005 * blue);
  return convertOklabToOklch(
    0.2104542553 * long + 0.793617785 * medium - 0.0040720468 * short,
    1.9779984951 * long - 2.428592205 * medium + 0.4505937099 * short,
    0.0259040371 * long + 0.7827717662 * medium - 0.808675766 * short,
  );
}

/** Interpolates in OKLab from `baseHex` (`ratio` 0) to `tintHex` (`ratio` 1). */
export function mixColors(baseHex: string, tintHex: string, ratio: number): string {
  const base = convertOklchToOklab(convertHexToOklch(baseHex));
  const tint = convertOklchToOklab(convertHexToOklch(tintHex));
  const interpolateAxis = (axis: "l" | "a" | "b"): number =>
    base[axis] + (tint[axis] - base[axis]) * ratio;
  return convertOklchToHex(
    convertOklabToOklch(interpolateAxis("l"), interpolateAxis("a"), interpolateAxis("b")),
  );
}

/** Returns `#rrggbbaa` for an `opacity` from 0 to 1. */
export function applyOpacity(hex: string, opacity: number): string {
  return (
    hex +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}
