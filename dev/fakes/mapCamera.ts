import {
  type Coordinates,
  type MapRegion,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from "@oftmet/domain";
import { clamp } from "es-toolkit";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A center in Web Mercator degrees, with `y` pointing south, and a scale in points per degree. */
export interface MapCamera extends Point {
  scale: number;
}

const MAX_LATITUDE = 85;
const MIN_SCALE = 2;
const MAX_SCALE = 1_000_000;

function projectToMercator({ lat, lng }: Coordinates): Point {
  const latRadians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng, y: -Math.asinh(Math.tan(latRadians)) / RADIANS_PER_DEGREE };
}

function getLatitude(mercatorY: number): number {
  return Math.atan(Math.sinh(-mercatorY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function fitCamera(region: MapRegion, { width, height }: Size): MapCamera {
  const mercatorHeight = region.latSpan / Math.cos(region.lat * RADIANS_PER_DEGREE);
  const scale = Math.min(width / region.lngSpan, height / mercatorHeight);
  return { ...projectToMercator(region), scale: clamp(scale, MIN_SCALE, MAX_SCALE) };
}

/** `offset` is the distance in points that the ground moves. */
export function panCamera({ x, y, scale }: MapCamera, offset: Point): MapCamera {
  return {
    x: wrapLongitude(x - offset.x / scale),
    y: clamp(y - offset.y / scale, -180, 180),
    scale,
  };
}

export function zoomCamera(camera: MapCamera, factor: number): MapCamera {
  return { ...camera, scale: clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE) };
}

export function getVisibleRegion({ x, y, scale }: MapCamera, { width, height }: Size): MapRegion {
  const halfHeight = height / scale / 2;
  return {
    lat: getLatitude(y),
    lng: x,
    latSpan: getLatitude(y - halfHeight) - getLatitude(y + halfHeight),
    lngSpan: width / scale,
  };
}

export function projectToView(coordinates: Coordinates, camera: MapCamera, size: Size): Point {
  const { x, y } = projectToMercator(coordinates);
  return {
    x: size.width / 2 + wrapLongitude(x - camera.x) * camera.scale,
    y: size.height / 2 + (y - camera.y) * camera.scale,
  };
}
