import { type Coordinates, getDistanceMeters, getRegionAround } from "@oftmet/domain";
import { expect, it } from "vitest";
import { convertFromMapRegion, convertToMapPoint, convertToMapRegion } from "./mapCoordinates";

const BEIJING = { lat: 39.9087, lng: 116.3975 };
const CITIES_OUTSIDE_MAINLAND = Object.entries({
  Seoul: { lat: 37.5665, lng: 126.978 },
  "Hong Kong": { lat: 22.3193, lng: 114.1694 },
  Macau: { lat: 22.1987, lng: 113.5439 },
  Taipei: { lat: 25.033, lng: 121.5654 },
  Osaka: { lat: 34.6937, lng: 135.5023 },
  Delhi: { lat: 28.6139, lng: 77.209 },
  London: { lat: 51.5072, lng: -0.1276 },
});

function getRoundTripErrorMeters(point: Coordinates) {
  return getDistanceMeters(point, convertFromMapRegion(convertToMapRegion(getRegionAround(point))));
}

it("shifts Beijing by 500 to 600 m", () => {
  const { latitude: lat, longitude: lng } = convertToMapPoint(BEIJING);
  const distanceMeters = getDistanceMeters(BEIJING, { lat, lng });
  expect(distanceMeters).toBeGreaterThan(500);
  expect(distanceMeters).toBeLessThan(600);
});

it.each(CITIES_OUTSIDE_MAINLAND)("does not shift %s", (_name, { lat, lng }) => {
  expect(convertToMapPoint({ lat, lng })).toEqual({ latitude: lat, longitude: lng });
});

it.each([["Beijing", BEIJING], ...CITIES_OUTSIDE_MAINLAND])(
  "converts %s back to within 0.5 m",
  (_name, point) => {
    expect(getRoundTripErrorMeters(point)).toBeLessThan(0.5);
  },
);

it("reads Android's negative longitudeDelta across the antimeridian", () => {
  const region = { latitude: -17, longitude: 180, latitudeDelta: 4, longitudeDelta: -358 };
  expect(convertFromMapRegion(region).lngSpan).toBe(2);
});

it("ends a region at the pole", () => {
  expect(convertToMapRegion({ lat: 80, lng: 15, latSpan: 60, lngSpan: 10 }).latitudeDelta).toBe(20);
});
