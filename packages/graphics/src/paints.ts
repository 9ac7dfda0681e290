import type { SkPaint, SkPoint, SkShader } from "@shopify/react-native-skia";
import type { TrackResource } from "./resources";
import { BlurStyle, PaintStyle, type SkiaApi, StrokeJoin, TileMode } from "./skia";

interface PaintContext {
  skia: SkiaApi;
  trackResource: TrackResource;
}

/** A CSS color or a gradient. */
export type PaintSource = string | SkShader;

export function createFill({ skia, trackResource }: PaintContext, source: PaintSource): SkPaint {
  const paint = trackResource(skia.Paint());
  if (typeof source === "string") paint.setColor(skia.Color(source));
  else paint.setShader(source);
  return paint;
}

export function createBlurredFill(context: PaintContext, color: string, sigma: number): SkPaint {
  const { skia, trackResource } = context;
  const paint = createFill(context, color);
  paint.setMaskFilter(trackResource(skia.MaskFilter.MakeBlur(BlurStyle.Normal, sigma, true)));
  return paint;
}

export function createStroke(context: PaintContext, source: PaintSource, width: number): SkPaint {
  const paint = createFill(context, source);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

export function createLinearGradient(
  { skia, trackResource }: PaintContext,
  start: SkPoint,
  end: SkPoint,
  colors: string[],
): SkShader {
  const stops = colors.map((color) => skia.Color(color));
  return trackResource(skia.Shader.MakeLinearGradient(start, end, stops, null, TileMode.Clamp));
}

export function createVerticalGradient(
  context: PaintContext,
  top: number,
  bottom: number,
  colors: string[],
): SkShader {
  return createLinearGradient(context, { x: 0, y: top }, { x: 0, y: bottom }, colors);
}

export function createRadialGradient(
  { skia, trackResource }: PaintContext,
  center: SkPoint,
  radius: number,
  colors: string[],
): SkShader {
  const stops = colors.map((color) => skia.Color(color));
  return trackResource(skia.Shader.MakeRadialGradient(center, radius, stops, null, TileMode.Clamp));
}

export function createSweepGradient(
  { skia, trackResource }: PaintContext,
  { x, y }: SkPoint,
  colors: string[],
): SkShader {
  const stops = colors.map((color) => skia.Color(color));
  return trackResource(skia.Shader.MakeSweepGradient(x, y, stops, null, TileMode.Clamp));
}
