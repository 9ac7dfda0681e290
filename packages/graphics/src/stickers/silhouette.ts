import type { SkCanvas, SkImage, SkPaint } from "@shopify/react-native-skia";
import type { TrackResource } from "../bitmap";
import { FilterMode, MipmapMode, type SkiaApi } from "../skia";

/** Paints white: transparent up to `minAlpha` of the source, and opaque from `maxAlpha`. */
export function createSilhouettePaint(
  skia: SkiaApi,
  trackResource: TrackResource,
  { minAlpha, maxAlpha }: { minAlpha: number; maxAlpha: number },
): SkPaint {
  const gain = 1 / (maxAlpha - minAlpha);
  const colorMatrix = [
    [0, 0, 0, 0, 1],
    [0, 0, 0, 0, 1],
    [0, 0, 0, 0, 1],
    [0, 0, 0, gain, -gain * minAlpha],
  ];
  const paint = trackResource(skia.Paint());
  paint.setColorFilter(trackResource(skia.ColorFilter.MakeMatrix(colorMatrix.flat())));
  return paint;
}

/** Draws `image` at the origin. Mipmaps keep thin lines when `scale` is small. */
export function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  scale: number,
  paint: SkPaint | null = null,
): void {
  const mipmapMode = scale < 0.5 ? MipmapMode.Nearest : MipmapMode.None;
  canvas.save();
  canvas.scale(scale, scale);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, mipmapMode, paint);
  canvas.restore();
}
