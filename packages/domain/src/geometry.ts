import * as z from "zod";

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** WGS-84 degrees. */
export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** `west` is greater than `east` when the box crosses the antimeridian. */
export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns null for a missing, NaN or out-of-range value, and for 0,0, which means "no fix". */
export function parseCoordinates(value: {
  lat?: number | null;
  lng?: number | null;
}): Coordinates | null {
  const { data } = coordinatesSchema.safeParse(value);
  return data && (data.lat !== 0 || data.lng !== 0) ? data : null;
}

export function isSamePoint(a: Coordinates, b: Coordinates): boolean {
  return a.lat === b.lat && a.lng === b.lng;
}

/** Maps any longitude into the range -180 to 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** Returns the haversine distance. */
export function getDistanceMeters(a: Coordinates, b: Coordinates): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(a.lat * RADIANS_PER_DEGREE) *
      Math.cos(b.lat * RADIANS_PER_DEGREE) *
      Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns a box that contains every point within `radiusMeters` of `center`. */
export function getBoundingBox(center: Coordinates, radiusMeters: number): BoundingBox {
  const radiusRadians = radiusMeters / EARTH_RADIUS_METERS;
  const south = Math.max(-90, center.lat - radiusRadians / RADIANS_PER_DEGREE);
  const north = Math.min(90, center.lat + radiusRadians / RADIANS_PER_DEGREE);
  const containsPole = south === -90 || north === 90;
  if (containsPole) return { south, north, west: -180, east: 180 };

  const lngRadius =
    Math.asin(Math.sin(radiusRadians) / Math.cos(center.lat * RADIANS_PER_DEGREE)) /
    RADIANS_PER_DEGREE;
  return {
    south,
    north,
    west: wrapLongitude(center.lng - lngRadius),
    east: wrapLongitude(center.lng + lngRadius),
  };
}
