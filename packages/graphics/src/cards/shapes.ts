import type { SkPaint, SkPoint, SkRect, SkRRect } from "@shopify/react-native-skia";
import { createRect, insetRect, createRoundedRect } from "../geometry";
import { createBlurredFill, createFill, type PaintSource } from "../paints";
import { ClipOp } from "../skia";
import { QR_CODE_COLORS, QR_CODE_SIZE } from "./cardModel";
import type { DrawContext } from "./drawContext";

/** Four modules, as scanners expect. */
const QR_CODE_QUIET_ZONE = 20;

export function fillRect(
  context: DrawContext,
  rect: SkRect,
  source: PaintSource,
  radius = 0,
): void {
  context.canvas.drawRRect(createRoundedRect(rect, radius), createFill(context, source));
}

export function drawPolygon(
  { skia, canvas, trackResource }: DrawContext,
  points: SkPoint[],
  paint: SkPaint,
): void {
  canvas.drawPath(trackResource(skia.Path.Polygon(points, true)), paint);
}

/**
 * `elevation` is both the blur's sigma and about the downward offset. The inside of `rect` is
 * skipped, so an opaque shape must cover it.
 */
export function drawShadow(
  context: DrawContext,
  rect: SkRect,
  color: string,
  elevation: number,
  radius = 0,
): void {
  const { canvas } = context;
  canvas.save();
  canvas.clipRRect(createRoundedRect(insetRect(rect, elevation), radius), ClipOp.Difference, false);
  canvas.drawRRect(
    createRoundedRect({ ...rect, y: rect.y + elevation * 0.8 }, radius),
    createBlurredFill(context, color, elevation),
  );
  canvas.restore();
}

export function drawRotated(
  { canvas }: DrawContext,
  degrees: number,
  pivot: SkPoint,
  draw: () => void,
): void {
  canvas.save();
  canvas.rotate(degrees, pivot.x, pivot.y);
  draw();
  canvas.restore();
}

export function drawClipped({ canvas }: DrawContext, clip: SkRRect, draw: () => void): void {
  canvas.save();
  canvas.clipRRect(clip, ClipOp.Intersect, true);
  draw();
  canvas.restore();
}

/** Draws the quiet zone of the QR code at `origin`. */
export function drawQrCodeBackground(context: DrawContext, origin: SkPoint): void {
  const rect = insetRect(
    createRect(origin.x, origin.y, QR_CODE_SIZE, QR_CODE_SIZE),
    -QR_CODE_QUIET_ZONE,
  );
  drawShadow(context, rect, "#00000038", 6, 14);
  fillRect(context, rect, QR_CODE_COLORS.background, 14);
}
