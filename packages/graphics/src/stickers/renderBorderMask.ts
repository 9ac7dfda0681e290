import type { SkImage } from "@shopify/react-native-skia";
import { getImageBounds, renderImage } from "../bitmap";
import { createRect, createRoundedRect, insetRect } from "../geometry";
import { createFill } from "../paints";
import { type SkiaApi, TileMode } from "../skia";
import { listVisibleSpans } from "./listVisibleSpans";

interface MaskOptions {
  color: string;
  radius: number;
  sigma: number;
  /** The whole number of pixels by which the mask exceeds the cutout on each side. */
  margin: number;
}

/** Low enough that whiskers and antennae get a border. */
const MIN_BORDERED_ALPHA = 0.25;

/**
 * Returns the silhouette of `cutout` grown by `radius` in every direction, then blurred. Skia's
 * dilate filter is square. The caller disposes the image.
 */
export function renderBorderMask(
  skia: SkiaApi,
  cutout: SkImage,
  { color, radius, sigma, margin }: MaskOptions,
): SkImage {
  const spans = listVisibleSpans(skia, cutout, { scale: 1, minAlpha: MIN_BORDERED_ALPHA });

  return renderImage(skia, insetRect(getImageBounds(cutout), -margin), (canvas, trackResource) => {
    const blurPaint = trackResource(skia.Paint());
    blurPaint.setImageFilter(
      trackResource(skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal)),
    );
    const spanPaint = createFill({ skia, trackResource }, color);
    spanPaint.setAntiAlias(false);

    canvas.translate(margin, margin);
    canvas.saveLayer(blurPaint);
    for (const { y, left, right } of spans) {
      const rect = insetRect(createRect(left, y, right - left, 1), -radius);
      canvas.drawRRect(createRoundedRect(rect, radius), spanPaint);
    }
    canvas.restore();
  });
}
