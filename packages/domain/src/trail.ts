import { clamp } from "es-toolkit";
import { type Coordinates, isSamePoint, RADIANS_PER_DEGREE, wrapLongitude } from "./geometry";

/** The distance of an arc's control point from its chord, relative to the chord's length. */
const CURVATURE = 0.25;
const MAX_ARC_SAMPLE_COUNT = 24;
const MIN_ARC_SAMPLE_COUNT = 6;
/** A long trail takes fewer samples per arc to stay near this total. */
const TARGET_SAMPLE_COUNT = 8000;

/** Appends a quadratic Bézier arc that bends to the left of the direction of travel. */
function appendArc(
  path: Coordinates[],
  start: Coordinates,
  end: Coordinates,
  sampleCount: number,
): void {
  const latDelta = end.lat - start.lat;
  const lngDelta = wrapLongitude(end.lng - start.lng);
  const lngScale = Math.cos(((start.lat + end.lat) / 2) * RADIANS_PER_DEGREE);
  const latOffset = CURVATURE * lngDelta * lngScale;
  const lngOffset = (-CURVATURE * latDelta) / lngScale;

  for (let sampleIndex = 1; sampleIndex < sampleCount; sampleIndex++) {
    const progress = sampleIndex / sampleCount;
    const offsetWeight = 2 * progress * (1 - progress);
    const lat = start.lat + progress * latDelta + offsetWeight * latOffset;
    const lng = start.lng + progress * lngDelta + offsetWeight * lngOffset;
    path.push({ lat: clamp(lat, -90, 90), lng: wrapLongitude(lng) });
  }
  path.push(end);
}

/**
 * Returns a curved polyline through `points` in order, skipping consecutive repeats.
 * A return trip bends to the other side, so it does not cover the outward one.
 */
export function buildTrailPath(points: Coordinates[]): Coordinates[] {
  const sampleCount = clamp(
    Math.floor(TARGET_SAMPLE_COUNT / points.length),
    MIN_ARC_SAMPLE_COUNT,
    MAX_ARC_SAMPLE_COUNT,
  );
  const path: Coordinates[] = [];
  for (const { lat, lng } of points) {
    const point = { lat, lng };
    const previous = path.at(-1);
    if (!previous) path.push(point);
    else if (!isSamePoint(previous, point)) appendArc(path, previous, point, sampleCount);
  }
  return path;
}
