import type { SkPoint } from "@shopify/react-native-skia";
import { meanBy } from "es-toolkit";

// These lengths are in screen points, so zooming in gives a finer outline.
const SAMPLE_SPACING = 2;
const MIN_OUTLINE_EDGE = 10;
/** The number of samples on each side of a point that its average includes. */
const AVERAGE_RADIUS = 4;

/** Returns evenly spaced points along the closed polygon `points`. */
function resamplePolygon(points: SkPoint[]): SkPoint[] {
  const samples: SkPoint[] = [];
  let offset = 0;
  for (const [index, start] of points.entries()) {
    const end = points[(index + 1) % points.length] ?? start;
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    for (; offset < length; offset += SAMPLE_SPACING) {
      const ratio = offset / length;
      samples.push({
        x: start.x + (end.x - start.x) * ratio,
        y: start.y + (end.y - start.y) * ratio,
      });
    }
    offset -= length;
  }
  return samples;
}

function applyMovingAverage(points: SkPoint[]): SkPoint[] {
  const wrappedPoints = [
    ...points.slice(-AVERAGE_RADIUS),
    ...points,
    ...points.slice(0, AVERAGE_RADIUS),
  ];
  return points.map((_point, index) => {
    const neighbors = wrappedPoints.slice(index, index + 2 * AVERAGE_RADIUS + 1);
    return {
      x: meanBy(neighbors, ({ x }) => x),
      y: meanBy(neighbors, ({ y }) => y),
    };
  });
}

function getExtent(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Closes a drawn stroke and removes its jitter. Returns null for a stroke too small to be an outline. */
export function smoothOutline(strokePoints: SkPoint[]): SkPoint[] | null {
  const width = getExtent(strokePoints.map(({ x }) => x));
  const height = getExtent(strokePoints.map(({ y }) => y));
  if (Math.min(width, height) < MIN_OUTLINE_EDGE) return null;
  // Two passes of a moving average approximate a Gaussian filter.
  return applyMovingAverage(applyMovingAverage(resamplePolygon(strokePoints)));
}
