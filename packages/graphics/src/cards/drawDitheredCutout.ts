import type { SkImage, SkRect } from "@shopify/react-native-skia";
import { renderImage } from "../bitmap";
import { createRect, scaleSize } from "../geometry";
import { AlphaType, ColorType, FilterMode, MipmapMode } from "../skia";
import type { DrawContext } from "./drawContext";
import { drawCutout } from "./pictures";

interface DitherOptions {
  /** The side of one dot. It must divide the width and height of the frame. */
  cellSize: number;
  /** CSS colors, darkest first. */
  palette: string[];
}

const BAYER_MATRIX = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5];
const BYTES_PER_PIXEL = 4;
const TRANSPARENT_LUMINANCE = -1;
/** The darkest and the lightest share of the pixels that the contrast stretch clips. */
const CLIPPED_RATIO = 0.03;
/** Keeps a flat picture, such as an overcast sky, from being stretched into noise. */
const MIN_LUMINANCE_RANGE = 96;

function getLuminances(pixels: ArrayLike<number>): Float32Array {
  const getChannel = (offset: number): number => pixels[offset] ?? 0;
  return new Float32Array(pixels.length / BYTES_PER_PIXEL).map((_, pixelIndex) => {
    const offset = pixelIndex * BYTES_PER_PIXEL;
    if (getChannel(offset + 3) < 128) return TRANSPARENT_LUMINANCE;
    return (
      0.299 * getChannel(offset) + 0.587 * getChannel(offset + 1) + 0.114 * getChannel(offset + 2)
    );
  });
}

/** Maps the RGBA `pixels` to `colors` by ordered dithering, after stretching their contrast. */
function ditherPixels(pixels: ArrayLike<number>, width: number, colors: number[][]): Uint8Array {
  const luminances = getLuminances(pixels);
  const sortedLuminances = luminances
    .filter((luminance) => luminance !== TRANSPARENT_LUMINANCE)
    .sort();
  const darkest = sortedLuminances[Math.floor(sortedLuminances.length * CLIPPED_RATIO)] ?? 0;
  const lightest =
    sortedLuminances[Math.floor(sortedLuminances.length * (1 - CLIPPED_RATIO))] ?? 255;
  const range = Math.max(MIN_LUMINANCE_RANGE, lightest - darkest);
  const blackPoint = Math.min(darkest, 255 - range);

  const output = new Uint8Array(pixels.length);
  luminances.forEach((luminance, pixelIndex) => {
    if (luminance === TRANSPARENT_LUMINANCE) return;
    const tone = Math.min(1, Math.max(0, (luminance - blackPoint) / range));
    const matrixIndex = (Math.floor(pixelIndex / width) % 4) * 4 + ((pixelIndex % width) % 4);
    const threshold = ((BAYER_MATRIX[matrixIndex] ?? 0) + 0.5) / BAYER_MATRIX.length;
    // The exponent lightens the midtones, which dithering makes look darker.
    const colorIndex = Math.floor(tone ** 0.85 * (colors.length - 1) + threshold);
    output.set(colors[colorIndex] ?? [], pixelIndex * BYTES_PER_PIXEL);
  });
  return output;
}

/** Returns the picture of `drawCutout` with one pixel per cell. */
function renderCells(context: DrawContext, frame: SkRect, cellSize: number): SkImage {
  const image = renderImage(context.skia, scaleSize(frame, 1 / cellSize), (canvas) => {
    canvas.scale(1 / cellSize, 1 / cellSize);
    drawCutout({ ...context, canvas }, { ...frame, x: 0, y: 0 });
  });
  return context.trackResource(image);
}

/** Draws the subject as the dots of a screen or a printer. */
export function drawDitheredCutout(
  context: DrawContext,
  frame: SkRect,
  { cellSize, palette }: DitherOptions,
): void {
  const { skia, canvas, trackResource } = context;
  const cells = renderCells(context, frame, cellSize);
  const width = cells.width();
  const height = cells.height();
  const imageInfo = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const pixels = cells.readPixels(0, 0, imageInfo);
  if (!pixels) throw new Error(`no pixels for width ${width} and height ${height}`);

  const colors = palette.map((color) =>
    Array.from(skia.Color(color), (channel) => Math.round(channel * 255)),
  );
  const data = trackResource(skia.Data.fromBytes(ditherPixels(pixels, width, colors)));
  const image = skia.Image.MakeImage(imageInfo, data, width * BYTES_PER_PIXEL);
  if (!image) throw new Error(`no image for width ${width} and height ${height}`);
  canvas.drawImageRectOptions(
    trackResource(image),
    createRect(0, 0, width, height),
    frame,
    FilterMode.Nearest,
    MipmapMode.None,
  );
}
