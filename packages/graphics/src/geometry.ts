import type { SkPoint, SkRect, SkRRect, SkSize } from "@shopify/react-native-skia";

export function createRect(x: number, y: number, width: number, height: number): SkRect {
  return { x, y, width, height };
}

export function createRoundedRect(rect: SkRect, radius: number): SkRRect {
  return { rect, rx: radius, ry: radius };
}

/** A negative `inset` enlarges `rect`. */
export function insetRect({ x, y, width, height }: SkRect, inset: number): SkRect {
  return createRect(x + inset, y + inset, width - 2 * inset, height - 2 * inset);
}

export function getCenter({ x, y, width, height }: SkRect): SkPoint {
  return { x: x + width / 2, y: y + height / 2 };
}

export function centerSize(frame: SkRect, { width, height }: SkSize): SkRect {
  const center = getCenter(frame);
  return createRect(center.x - width / 2, center.y - height / 2, width, height);
}

/** Returns the largest rectangle of `aspectRatio` (width ÷ height) that is centered in `frame`. */
export function fitRect(frame: SkRect, aspectRatio: number): SkRect {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return centerSize(frame, { width, height: width / aspectRatio });
}

export function getLongEdge({ width, height }: SkSize): number {
  return Math.max(width, height);
}

/** Rounds to whole pixels, and to at least one. */
export function scaleSize({ width, height }: SkSize, scale: number): SkSize {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Reduces `size` to `maxLongEdge`, and never enlarges it. */
export function limitSize(size: SkSize, maxLongEdge: number): SkSize {
  return scaleSize(size, Math.min(1, maxLongEdge / getLongEdge(size)));
}

/** `degrees` runs clockwise from the top. */
export function getPolarPoint(center: SkPoint, radius: number, degrees: number): SkPoint {
  const radians = (degrees * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
}

/** Returns the numbers from `start` to `end` inclusive, `step` apart. */
export function createInclusiveRange(start: number, end: number, step: number): number[] {
  return Array.from(
    { length: Math.floor((end - start) / step) + 1 },
    (_, index) => start + index * step,
  );
}

/** `innerRatio` is the radius between two tips, relative to `radius`. */
export function getStarPoints(
  center: SkPoint,
  radius: number,
  tipCount: number,
  innerRatio: number,
): SkPoint[] {
  return createInclusiveRange(0, 2 * tipCount - 1, 1).map((index) =>
    getPolarPoint(center, index % 2 === 0 ? radius : radius * innerRatio, (180 * index) / tipCount),
  );
}
