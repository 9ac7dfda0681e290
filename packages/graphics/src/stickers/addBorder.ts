import type { SkImage, SkRect } from "@shopify/react-native-skia";
import { createSurface, drawImageArea, getImageBounds } from "../bitmap";
import { centerSize, getLongEdge, insetRect, limitSize, scaleSize } from "../geometry";
import { runWithResourcesAsync } from "../resources";
import type { SkiaApi } from "../skia";
import { waitForIdleCallback } from "../waitForIdleCallback";
import { createSilhouettePaint } from "./createSilhouettePaint";
import { renderBorderMask } from "./renderBorderMask";

interface BorderInput {
  subject: SkImage;
  subjectBounds: SkRect;
  /** A reduced copy of `subjectBounds`, at whose resolution the border is shaped. */
  cutout: SkImage;
}

const MAX_SUBJECT_EDGE_PIXELS = 1024;
/** The border's width as a fraction of the subject's long edge. */
const BORDER_RATIO = 0.03;
const MIN_BORDER_PIXELS = 2;
const SHADOW_COLOR = "#221c17";
const SHADOW_OPACITY = 0.3;

// Each of these lengths is a multiple of the border's width.
const BLUR_SIGMA = 0.45;
const SHADOW_OFFSET = 0.25;
const MARGIN = 1 + SHADOW_OFFSET + 2.5 * BLUR_SIGMA;

/** Returns the subject on an even white border with a soft shadow. The caller disposes the image. */
export function addBorder(
  skia: SkiaApi,
  { subject, subjectBounds, cutout }: BorderInput,
): Promise<SkImage> {
  const subjectSize = limitSize(subjectBounds, MAX_SUBJECT_EDGE_PIXELS);
  const borderWidth = Math.max(MIN_BORDER_PIXELS, BORDER_RATIO * getLongEdge(subjectSize));
  const margin = Math.ceil(MARGIN * borderWidth);
  const subjectFrame = { x: margin, y: margin, ...subjectSize };
  const maskScale = getLongEdge(getImageBounds(cutout)) / getLongEdge(subjectSize);

  return runWithResourcesAsync(async (trackResource) => {
    const mask = trackResource(
      renderBorderMask(skia, cutout, {
        color: SHADOW_COLOR,
        radius: borderWidth * maskScale,
        sigma: BLUR_SIGMA * borderWidth * maskScale,
        margin: Math.ceil(margin * maskScale),
      }),
    );
    const maskBounds = getImageBounds(mask);
    const borderFrame = centerSize(subjectFrame, scaleSize(maskBounds, 1 / maskScale));
    const surface = trackResource(createSurface(skia, insetRect(subjectFrame, -margin)));
    const canvas = surface.getCanvas();

    await waitForIdleCallback();
    const shadowPaint = trackResource(skia.Paint());
    shadowPaint.setAlphaf(SHADOW_OPACITY);
    const shadowFrame = { ...borderFrame, y: borderFrame.y + SHADOW_OFFSET * borderWidth };
    drawImageArea(canvas, mask, maskBounds, shadowFrame, shadowPaint);

    await waitForIdleCallback();
    // The mask crosses half opacity on a smooth curve. The tolerance antialiases about a pixel.
    const alphaTolerance = 0.6 / borderWidth;
    const borderPaint = createSilhouettePaint(skia, trackResource, {
      minAlpha: 0.5 - alphaTolerance,
      maxAlpha: 0.5 + alphaTolerance,
    });
    drawImageArea(canvas, mask, maskBounds, borderFrame, borderPaint);

    await waitForIdleCallback();
    drawImageArea(canvas, subject, subjectBounds, subjectFrame);
    return surface.makeImageSnapshot();
  });
}
