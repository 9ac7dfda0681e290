import { type BoundingBox, type Coordinates, getBoundingBox, wrapLongitude } from "./geometry";

/** The center of a map view, with its height and width in degrees. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

export const WORLD_REGION: MapRegion = { lat: 25, lng: 60, latSpan: 100, lngSpan: 120 };

const DEFAULT_RADIUS_METERS = 250;
/** Leaves room around the outermost points for their pins and the map's controls. */
const FRAME_SCALE = 1.6;
/** About two points on a phone. A map rounds its center to whole pixels. */
const CENTER_TOLERANCE_RATIO = 0.005;

function convertBoundsToRegion({ south, north, west, east }: BoundingBox): MapRegion {
  const lngSpan = east - west + (west > east ? 360 : 0);
  return {
    lat: (south + north) / 2,
    lng: wrapLongitude(west + lngSpan / 2),
    latSpan: north - south,
    lngSpan,
  };
}

export function getRegionBounds({ lat, lng, latSpan, lngSpan }: MapRegion): BoundingBox {
  const coversAllLongitudes = lngSpan >= 360;
  return {
    south: Math.max(-90, lat - latSpan / 2),
    north: Math.min(90, lat + latSpan / 2),
    west: coversAllLongitudes ? -180 : wrapLongitude(lng - lngSpan / 2),
    east: coversAllLongitudes ? 180 : wrapLongitude(lng + lngSpan / 2),
  };
}

export function getRegionAround(
  { lat, lng }: Coordinates,
  radiusMeters = DEFAULT_RADIUS_METERS,
): MapRegion {
  return { ...convertBoundsToRegion(getBoundingBox({ lat, lng }, radiusMeters)), lat, lng };
}

/** Returns a region that shows `bounds` with a margin, and at least `minRadiusMeters` around its center. */
export function getEnclosingRegion(bounds: BoundingBox, minRadiusMeters?: number): MapRegion {
  const region = convertBoundsToRegion(bounds);
  const minRegion = getRegionAround(region, minRadiusMeters);
  return {
    ...region,
    latSpan: Math.min(180, Math.max(minRegion.latSpan, region.latSpan * FRAME_SCALE)),
    lngSpan: Math.min(360, Math.max(minRegion.lngSpan, region.lngSpan * FRAME_SCALE)),
  };
}

export function isRegionCenteredOn(region: MapRegion, point: Coordinates): boolean {
  return (
    Math.abs(region.lat - point.lat) <= region.latSpan * CENTER_TOLERANCE_RATIO &&
    Math.abs(wrapLongitude(region.lng - point.lng)) <= region.lngSpan * CENTER_TOLERANCE_RATIO
  );
}
