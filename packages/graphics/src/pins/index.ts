import type { SkCanvas, SkFont, SkPaint, SkTypeface } from "@shopify/react-native-skia";
import {
  drawFittedImage,
  renderImage,
  runWithResources,
  scaleImage,
  type TrackResource,
  tryDecodeImage,
} from "../bitmap";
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

interface Drawing extends PinStyle {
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

function createPaint({ skia, trackResource }: Drawing, color: string): SkPaint {
  const paint = trackResource(skia.Paint());
  paint.setColor(skia.Color(color));
  return paint;
}

function drawOutline(drawing: Drawing, { x, y, radius }: Circle, color: string): void {
  const { skia, canvas, trackResource } = drawing;
  const paint = createPaint(drawing, color);
  const layerPaint = trackResource(skia.Paint());
  layerPaint.setImageFilter(
    trackResource(skia.ImageFilter.MakeDropShadow(0, 1, 1.8, 1.8, skia.Color(SHADOW_COLOR))),
  );

  canvas.saveLayer(layerPaint);
  canvas.drawCircle(x, y, radius, paint);
  // The tip is the corner of a rotated square.
  canvas.translate(x, PIN_SIZE.height);
  canvas.rotate(225, 0, 0);
  canvas.drawRRect(skia.RRectXY(skia.XYWHRect(0, 0, radius, radius), 3, 3), paint);
  canvas.restore();
}

function drawPhoto(drawing: Drawing, { x, y, radius }: Circle, bytes: Uint8Array | null): void {
  const { skia, canvas, colors, pixelRatio, trackResource } = drawing;
  const image = bytes && tryDecodeImage(skia, bytes);
  if (!image) {
    canvas.drawCircle(x, y, radius, createPaint(drawing, colors.placeholder));
    canvas.drawCircle(x, y, radius / 3, createPaint(drawing, colors.accent));
    return;
  }

  const frame = skia.XYWHRect(x - radius, y - radius, 2 * radius, 2 * radius);
  const scale = (frame.width * pixelRatio) / Math.min(image.width(), image.height());
  const scaledImage = trackResource(scaleImage(skia, trackResource(image), scale));
  canvas.save();
  canvas.clipRRect(skia.RRectXY(frame, radius, radius), ClipOp.Intersect, true);
  drawFittedImage(canvas, scaledImage, frame, "cover");
  canvas.restore();
}

function measureTextWidth(font: SkFont, text: string): number {
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

function drawCenteredText(
  drawing: Drawing,
  text: string,
  font: SkFont,
  x: number,
  y: number,
): void {
  const paint = createPaint(drawing, drawing.colors.textOnAccent);
  const baseline = y + font.getSize() * 0.36;
  drawing.canvas.drawText(text, x - measureTextWidth(font, text) / 2, baseline, paint, font);
}

function drawBadge(drawing: Drawing, outline: Circle, text: string, font: SkFont): void {
  const { skia, canvas, colors } = drawing;
  const width = Math.max(BADGE_HEIGHT, measureTextWidth(font, text) + 15);
  const x = Math.min(outline.x + outline.radius * 0.8, PIN_SIZE.width - width / 2);
  const y = outline.y - outline.radius * 0.7;

  function drawCapsule(inset: number, color: string): void {
    const radius = BADGE_HEIGHT / 2 - inset;
    const frame = skia.XYWHRect(x - width / 2 + inset, y - radius, width - 2 * inset, 2 * radius);
    canvas.drawRRect(skia.RRectXY(frame, radius, radius), createPaint(drawing, color));
  }
  drawCapsule(0, colors.border);
  drawCapsule(2, colors.accent);
  drawCenteredText(drawing, text, font, x, y);
}

function drawPin(drawing: Drawing, { kind, countText, photoBytes }: PinContent): void {
  const { skia, canvas, colors, typeface, trackResource } = drawing;
  const radius = RADII[kind];
  const outline = { x: PIN_SIZE.width / 2, y: PIN_SIZE.height - TIP_HEIGHT - radius, radius };
  const face = { ...outline, radius: radius - BORDER_WIDTH };
  const fontSize = kind === "group" && countText.length <= 3 ? 15 : 12;
  const font = typeface && countText ? trackResource(skia.Font(typeface, fontSize)) : null;

  drawOutline(drawing, outline, kind === "selectedPlace" ? colors.accent : colors.border);
  if (kind === "group") {
    canvas.drawCircle(face.x, face.y, face.radius, createPaint(drawing, colors.accent));
    if (font) drawCenteredText(drawing, countText, font, face.x, face.y);
  } else {
    drawPhoto(drawing, face, photoBytes);
    if (font) drawBadge(drawing, outline, countText, font);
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
