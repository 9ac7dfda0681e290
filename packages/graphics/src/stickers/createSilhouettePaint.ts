import type { SkPaint } from "@shopify/react-native-skia";
import type { TrackResource } from "../resources";
import type { SkiaApi } from "../skia";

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
