import { buildTrailPath, type Coordinates, type MapRegion, wrapLongitude } from "@oftmet/domain";
import { iso1A2Code } from "@rapideditor/country-coder";
import { memoize } from "es-toolkit";
import gcoord from "gcoord";
import type { LatLng, Region } from "react-native-maps";

type Position = [lng: number, lat: number];

// gcoord's own test is a rectangle that includes Seoul, and the default level includes Hong Kong.
function isInMainlandChina(position: Position): boolean {
  return iso1A2Code(position, { level: "territory" }) === "CN";
}

/** Converts a stored WGS-84 point to the map's system, which is GCJ-02 in mainland China. */
export function convertToMapPoint({ lat, lng }: Coordinates): LatLng {
  const position: Position = [lng, lat];
  const [longitude, latitude] = isInMainlandChina(position)
    ? gcoord.transform(position, gcoord.WGS84, gcoord.GCJ02)
    : position;
  return { latitude, longitude };
}

function convertFromMapPoint({ latitude, longitude }: LatLng): Coordinates {
  const position: Position = [wrapLongitude(longitude), latitude];
  // The border is in WGS-84, so the test applies to the converted position.
  const convertedPosition = gcoord.transform(position, gcoord.GCJ02, gcoord.WGS84);
  const [lng, lat] = isInMainlandChina(convertedPosition) ? convertedPosition : position;
  return { lat, lng };
}

/** Google Maps normalizes the edges of a full circle into an empty box. */
const MAX_LONGITUDE_DELTA = 359;

export function convertToMapRegion(region: MapRegion): Region {
  return {
    ...convertToMapPoint(region),
    // MapKit rejects a region that extends past a pole.
    latitudeDelta: Math.min(region.latSpan, 2 * (90 - Math.abs(region.lat))),
    longitudeDelta: Math.min(region.lngSpan, MAX_LONGITUDE_DELTA),
  };
}

export function convertFromMapRegion(region: Region): MapRegion {
  const { latitudeDelta, longitudeDelta } = region;
  return {
    ...convertFromMapPoint(region),
    latSpan: latitudeDelta,
    // Android reports east minus west, which is negative across the antimeridian.
    lngSpan: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}

/** Converts each distinct point once and then samples the arcs, since a conversion is slow. */
export function buildMapTrail(points: Coordinates[]): LatLng[] {
  const convertPoint = memoize(convertToMapPoint, {
    getCacheKey: ({ lat, lng }) => `${lat} ${lng}`,
  });
  const mapPoints = points.map((point) => {
    const { latitude, longitude } = convertPoint(point);
    return { lat: latitude, lng: longitude };
  });
  return buildTrailPath(mapPoints).map(({ lat, lng }) => ({ latitude: lat, longitude: lng }));
}
