import type { SkCanvas, SkImage } from "@shopify/react-native-skia";
import { renderImage, runWithResources } from "../bitmap";
import { type SkiaApi, TileMode } from "../skia";
import { listVisibleSpans, type PixelSpan } from "./listVisibleSpans";
import { createSilhouettePaint, drawScaledImage } from "./silhouette";

/** The border's width as a fraction of the subject's long edge. */
const BORDER_RATIO = 0.03;
const MIN_BORDER_PIXELS = 2;
/** The border is shaped on a reduced mask. A whole number keeps its spans on the pixel grid. */
const MASK_MARGIN_PIXELS = 38;
/** Low enough that whiskers and antennae get a border. */
const MIN_BORDERED_ALPHA = 0.25;
const SHADOW_COLOR = "#221c17";
const SHADOW_OPACITY = 0.3;

// Each of these lengths is a multiple of the border's width.
const BLUR_SIGMA = 0.45;
const SHADOW_OFFSET = 0.25;
const MARGIN = 1 + SHADOW_OFFSET + 2.5 * BLUR_SIGMA;

/** Draws `spans` grown by `radius` in every direction, then blurred. Skia's dilate filter is square. */
function drawBorderMask(skia: SkiaApi, canvas: SkCanvas, spans: PixelSpan[], radius: number): void {
  runWithResources((trackResource) => {
    const sigma = BLUR_SIGMA * radius;
    const blurPaint = trackResource(skia.Paint());
    blurPaint.setImageFilter(
      trackResource(skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal)),
    );
    const spanPaint = trackResource(skia.Paint());
    spanPaint.setColor(skia.Color(SHADOW_COLOR));
    spanPaint.setAntiAlias(false);

    canvas.saveLayer(blurPaint);
    for (const { y, left, right } of spans) {
      const width = right - left + 2 * radius;
      const rect = { x: left - radius, y: y - radius, width, height: 1 + 2 * radius };
      canvas.drawRRect({ rect, rx: radius, ry: radius }, spanPaint);
    }
    canvas.restore();
  });
}

/** Returns `cutout` on an even white border with a soft shadow. The caller disposes the image. */
export function addBorder(skia: SkiaApi, cutout: SkImage): SkImage {
  const longEdge = Math.max(cutout.width(), cutout.height());
  const borderWidth = Math.max(MIN_BORDER_PIXELS, BORDER_RATIO * longEdge);
  const margin = Math.ceil(MARGIN * borderWidth);
  const width = cutout.width() + 2 * margin;
  const height = cutout.height() + 2 * margin;
  const maskScale = Math.min(1, MASK_MARGIN_PIXELS / margin);
  const maskSize = { width: Math.ceil(width * maskScale), height: Math.ceil(height * maskScale) };
  const spans = listVisibleSpans(skia, cutout, { scale: maskScale, minAlpha: MIN_BORDERED_ALPHA });

  return renderImage(skia, { width, height }, (canvas, trackResource) => {
    const mask = trackResource(
      renderImage(skia, maskSize, (maskCanvas) => {
        maskCanvas.translate(margin * maskScale, margin * maskScale);
        drawBorderMask(skia, maskCanvas, spans, borderWidth * maskScale);
      }),
    );

    const shadowPaint = trackResource(skia.Paint());
    shadowPaint.setAlphaf(SHADOW_OPACITY);
    canvas.save();
    canvas.translate(0, SHADOW_OFFSET * borderWidth);
    drawScaledImage(canvas, mask, 1 / maskScale, shadowPaint);
    canvas.restore();

    // The mask crosses half opacity on a smooth curve. The tolerance antialiases about a pixel.
    const alphaTolerance = 0.6 / borderWidth;
    const borderPaint = createSilhouettePaint(skia, trackResource, {
      minAlpha: 0.5 - alphaTolerance,
      maxAlpha: 0.5 + alphaTolerance,
    });
    drawScaledImage(canvas, mask, 1 / maskScale, borderPaint);
    canvas.drawImage(cutout, margin, margin);
  });
}
