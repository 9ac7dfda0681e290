import type { SkRect } from "@shopify/react-native-skia";
import { createInclusiveRange, fitRect, getCenter, getPolarPoint, insetRect } from "../geometry";
import { createFill, createStroke, createVerticalGradient } from "../paints";
import type { DrawContext } from "./drawContext";
import { drawText } from "./drawText";
import { fillRect } from "./shapes";

/** Each hill is a circle, in fractions of the frame. */
const HILLS = [
  { centerX: 0.85, top: 0.6, radius: 0.75, color: "#a9c4a0" },
  { centerX: 0.1, top: 0.68, radius: 0.9, color: "#74a48f" },
  { centerX: 0.75, top: 0.84, radius: 1.3, color: "#3f7670" },
];

/** Returns the bounds of the seal without its scallops. */
function getSealBounds(frame: SkRect): SkRect {
  const square = fitRect(frame, 1);
  return insetRect(square, square.width * 0.15);
}

/** `scallopRatio` is the radius of one scallop, relative to the width of `bounds`. */
function drawScallopedDisc(
  context: DrawContext,
  bounds: SkRect,
  color: string,
  scallopRatio: number,
): void {
  const paint = createFill(context, color);
  context.canvas.drawOval(bounds, paint);
  for (const degrees of createInclusiveRange(0, 340, 20)) {
    const { x, y } = getPolarPoint(getCenter(bounds), bounds.width * 0.46, degrees);
    context.canvas.drawCircle(x, y, bounds.width * scallopRatio, paint);
  }
}

export function drawMonogramBorder(context: DrawContext, frame: SkRect): void {
  const bounds = getSealBounds(frame);
  drawScallopedDisc(context, { ...bounds, y: bounds.y + 8 }, "#d9cdbd", 0.135);
  drawScallopedDisc(context, bounds, "#ffffff", 0.135);
}

/** Draws the title's first character on a scalloped seal, for a sighting without a picture. */
export function drawMonogram(context: DrawContext, frame: SkRect): void {
  const bounds = getSealBounds(frame);
  const { y, width } = bounds;
  drawScallopedDisc(context, bounds, "#c2562f", 0.095);
  context.canvas.drawOval(
    insetRect(bounds, width * 0.07),
    createStroke(context, "#fff3dc", width * 0.02),
  );
  const [initial = ""] = context.model.title.toUpperCase();
  drawText(
    context,
    initial,
    { ...bounds, y: y - width * 0.035 },
    { fontName: "Literata_600SemiBold", fontSize: width * 0.52, color: "#fff3dc", align: "center" },
  );
}

/** Draws past the edges of `frame`, so the caller clips it. */
export function drawLandscape(context: DrawContext, frame: SkRect): void {
  const { canvas } = context;
  const { x, y, width, height } = frame;
  fillRect(
    context,
    frame,
    createVerticalGradient(context, y, y + height * 0.7, ["#f6cfa8", "#fdf1d8"]),
  );
  canvas.drawCircle(
    x + width * 0.8,
    y + height * 0.17,
    width * 0.13,
    createFill(context, "#fff8e450"),
  );
  canvas.drawCircle(
    x + width * 0.8,
    y + height * 0.17,
    width * 0.085,
    createFill(context, "#fff8e4"),
  );
  for (const { centerX, top, radius, color } of HILLS) {
    canvas.drawCircle(
      x + width * centerX,
      y + height * top + width * radius,
      width * radius,
      createFill(context, color),
    );
  }
}
