import type { SkImage } from "@shopify/react-native-skia";
import { renderImage, runWithResources } from "../bitmap";
import { AlphaType, ColorType, type SkiaApi } from "../skia";
import { createSilhouettePaint, drawScaledImage } from "./silhouette";

/** The pixels of row `y` from `left` up to, and excluding, `right`. */
export interface PixelSpan {
  y: number;
  left: number;
  right: number;
}

const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
const BYTES_PER_PIXEL = 4;
/** Narrower than one 8-bit step, so that every byte of the silhouette is 0 or 255. */
const THRESHOLD_WIDTH = 0.001;

/** Resizes `image` by `scale`, and lists the spans with an alpha above `minAlpha`, top to bottom. */
export function listVisibleSpans(
  skia: SkiaApi,
  image: SkImage,
  { scale, minAlpha }: { scale: number; minAlpha: number },
): PixelSpan[] {
  const width = Math.ceil(image.width() * scale);
  const height = Math.ceil(image.height() * scale);
  const bytes = runWithResources((trackResource) => {
    const maxAlpha = minAlpha + THRESHOLD_WIDTH;
    const paint = createSilhouettePaint(skia, trackResource, { minAlpha, maxAlpha });
    const silhouette = renderImage(skia, { width, height }, (canvas) =>
      drawScaledImage(canvas, image, scale, paint),
    );
    return trackResource(silhouette).readPixels(0, 0, { width, height, ...PIXEL_FORMAT });
  });
  if (!bytes) throw new Error(`readPixels failed for width ${width} and height ${height}`);

  const spans: PixelSpan[] = [];
  const rowLength = width * BYTES_PER_PIXEL;
  for (let y = 0; y < height; y++) {
    const row = bytes.subarray(y * rowLength, (y + 1) * rowLength);
    let startIndex = row.indexOf(255);
    while (startIndex !== -1) {
      const transparentIndex = row.indexOf(0, startIndex);
      const endIndex = transparentIndex === -1 ? rowLength : transparentIndex;
      spans.push({ y, left: startIndex / BYTES_PER_PIXEL, right: endIndex / BYTES_PER_PIXEL });
      startIndex = row.indexOf(255, endIndex);
    }
  }
  return spans;
}
