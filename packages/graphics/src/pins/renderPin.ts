import type { SkCanvas, SkFont, SkPaint, SkTypeface } from "@shopify/react-native-skia";
import { sum } from "es-toolkit";
import { drawFittedImage, renderImage, tryDecodeImage } from "../bitmap";
import { createRect, createRoundedRect } from "../geometry";
import { createBlurredFill, createFill } from "../paints";
import { runWithResources, type TrackResource } from "../resources";
import { ClipOp, ImageFormat, type SkiaApi } from "../skia";

/** In points. The pin's tip is at the bottom center. */
export const PIN_SIZE = { width: 76, height: 76 };

export interface PinContent {
  /** A place has its count in a badge, and a group has it in place of a photo. */
  kind: "place" | "selectedPlace" | "group";
  /** Empty for no count. */
  countText: string;
  /** An encoded image. A dot stands in when it is null or cannot be decoded. */
  photoBytes: Uint8Array | null;
}

export interface PinStyle {
  colors: Record<"accent" | "textOnAccent" | "border" | "placeholder", string>;
  /** With null, no count is drawn. */
  typeface: SkTypeface | null;
  pixelRatio: number;
}

interface PinDrawContext extends PinStyle {
  skia: SkiaApi;
  canvas: SkCanvas;
  trackResource: TrackResource;
}

interface Circle {
  x: number;
  y: number;
  radius: number;
}

const RADII = { place: 26, selectedPlace: 32, group: 24 };
const BORDER_WIDTH = 3;
const TIP_HEIGHT = 8;
const BADGE_HEIGHT = 23;
const SHADOW_COLOR = "#221c1759";
const SHADOW_SIGMA = 1.8;
const SHADOW_OFFSET = 1;

function drawSilhouette(context: PinDrawContext, { x, y, radius }: Circle, paint: SkPaint): void {
  const { skia, canvas, trackResource } = context;
  // The tip is the corner of a square whose diagonal passes through the circle's center.
  const cornerOffset = (TIP_HEIGHT + radius) / Math.SQRT2 - radius;
  const path = trackResource(skia.PathBuilder.Make())
    .addCircle(x, y, radius)
    .addRRect(createRoundedRect(createRect(x + cornerOffset, y + cornerOffset, radius, radius), 3))
    .build();

  canvas.save();
  canvas.rotate(45, x, y);
  canvas.drawPath(trackResource(path), paint);
  canvas.restore();
}

function drawOutline(context: PinDrawContext, circle: Circle, color: string): void {
  const shadowPaint = createBlurredFill(context, SHADOW_COLOR, SHADOW_SIGMA);
  drawSilhouette(context, { ...circle, y: circle.y + SHADOW_OFFSET }, shadowPaint);
  drawSilhouette(context, circle, createFill(context, color));
}

function drawPhoto(
  context: PinDrawContext,
  { x, y, radius }: Circle,
  bytes: Uint8Array | null,
): void {
  const { skia, canvas, colors, trackResource } = context;
  const image = bytes && tryDecodeImage(skia, bytes);
  if (!image) {
    canvas.drawCircle(x, y, radius, createFill(context, colors.placeholder));
    canvas.drawCircle(x, y, radius / 3, createFill(context, colors.accent));
    return;
  }

  const frame = createRect(x - radius, y - radius, 2 * radius, 2 * radius);
  canvas.save();
  canvas.clipRRect(createRoundedRect(frame, radius), ClipOp.Intersect, true);
  drawFittedImage(canvas, trackResource(image), frame, "cover");
  canvas.restore();
}

function measureTextWidth(font: SkFont, text: string): number {
  return sum(font.getGlyphWidths(font.getGlyphIDs(text)));
}

function drawCenteredText(
  context: PinDrawContext,
  text: string,
  font: SkFont,
  x: number,
  y: number,
): void {
  const paint = createFill(context, context.colors.textOnAccent);
  const baseline = y + font.getSize() * 0.36;
  context.canvas.drawText(text, x - measureTextWidth(font, text) / 2, baseline, paint, font);
}

function drawBadge(context: PinDrawContext, outline: Circle, text: string, font: SkFont): void {
  const { canvas, colors } = context;
  const width = Math.max(BADGE_HEIGHT, measureTextWidth(font, text) + 15);
  const x = Math.min(outline.x + outline.radius * 0.8, PIN_SIZE.width - width / 2);
  const y = outline.y - outline.radius * 0.7;

  function drawCapsule(inset: number, color: string): void {
    const radius = BADGE_HEIGHT / 2 - inset;
    const frame = createRect(x - width / 2 + inset, y - radius, width - 2 * inset, 2 * radius);
    canvas.drawRRect(createRoundedRect(frame, radius), createFill(context, color));
  }
  drawCapsule(0, colors.border);
  drawCapsule(2, colors.accent);
  drawCenteredText(context, text, font, x, y);
}

function drawPin(context: PinDrawContext, { kind, countText, photoBytes }: PinContent): void {
  const { skia, canvas, colors, typeface, trackResource } = context;
  const radius = RADII[kind];
  const outline = { x: PIN_SIZE.width / 2, y: PIN_SIZE.height - TIP_HEIGHT - radius, radius };
  const innerCircle = { ...outline, radius: radius - BORDER_WIDTH };
  const fontSize = kind === "group" && countText.length <= 3 ? 15 : 12;
  const font = typeface && countText ? trackResource(skia.Font(typeface, fontSize)) : null;

  drawOutline(context, outline, kind === "selectedPlace" ? colors.accent : colors.border);
  if (kind === "group") {
    canvas.drawCircle(
      innerCircle.x,
      innerCircle.y,
      innerCircle.radius,
      createFill(context, colors.accent),
    );
    if (font) drawCenteredText(context, countText, font, innerCircle.x, innerCircle.y);
  } else {
    drawPhoto(context, innerCircle, photoBytes);
    if (font) drawBadge(context, outline, countText, font);
  }
}

/** Returns the pin as the data URI of a PNG, so no copy of a photo stays on disk. */
export function renderPin(skia: SkiaApi, content: PinContent, style: PinStyle): string {
  const { pixelRatio } = style;
  const size = {
    width: Math.round(PIN_SIZE.width * pixelRatio),
    height: Math.round(PIN_SIZE.height * pixelRatio),
  };
  const image = renderImage(skia, size, (canvas, trackResource) => {
    canvas.scale(pixelRatio, pixelRatio);
    drawPin({ ...style, skia, canvas, trackResource }, content);
  });
  return runWithResources(
    (trackResource) =>
      `data:image/png;base64,${trackResource(image).encodeToBase64(ImageFormat.PNG)}`,
  );
}
