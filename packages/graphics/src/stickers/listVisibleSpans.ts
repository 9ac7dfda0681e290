import type { SkImage } from "@shopify/react-native-skia";
import { drawImageArea, getImageBounds, renderImage } from "../bitmap";
import { createRect } from "../geometry";
import { runWithResources } from "../resources";
import { AlphaType, ColorType, type SkiaApi } from "../skia";
import { createSilhouettePaint } from "./createSilhouettePaint";

/** The pixels of row `y` from `left` up to, and excluding, `right`. */
export interface PixelSpan {
  y: number;
  left: number;
  right: number;
}

const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
const WHITE_PIXEL = 0xffffffff;
const TRANSPARENT_PIXEL = 0;
/** Narrower than one 8-bit step, so that every pixel of the silhouette is white or transparent. */
const THRESHOLD_WIDTH = 0.001;

/** Resizes `image` by `scale`, and lists the spans with an alpha above `minAlpha`, top to bottom. */
export function listVisibleSpans(
  skia: SkiaApi,
  image: SkImage,
  { scale, minAlpha }: { scale: number; minAlpha: number },
): PixelSpan[] {
  const target = createRect(0, 0, image.width() * scale, image.height() * scale);
  const width = Math.ceil(target.width);
  const height = Math.ceil(target.height);
  const bytes = runWithResources((trackResource) => {
    const maxAlpha = minAlpha + THRESHOLD_WIDTH;
    const paint = createSilhouettePaint(skia, trackResource, { minAlpha, maxAlpha });
    const silhouette = renderImage(skia, { width, height }, (canvas) =>
      drawImageArea(canvas, image, getImageBounds(image), target, paint),
    );
    return trackResource(silhouette).readPixels(0, 0, { width, height, ...PIXEL_FORMAT });
  });
  if (!bytes) throw new Error(`readPixels failed for width ${width} and height ${height}`);

  const pixels = new Uint32Array(bytes.buffer, bytes.byteOffset, width * height);
  const spans: PixelSpan[] = [];
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * width, (y + 1) * width);
    let left = row.indexOf(WHITE_PIXEL);
    while (left !== -1) {
      const transparentIndex = row.indexOf(TRANSPARENT_PIXEL, left);
      const right = transparentIndex === -1 ? width : transparentIndex;
      spans.push({ y, left, right });
      left = row.indexOf(WHITE_PIXEL, right);
    }
  }
  return spans;
}
