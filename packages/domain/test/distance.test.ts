import { getBoundingBox, getDistanceMeters, parseCoordinates } from "@oftmet/domain";
import { describe, expect, it } from "vitest";

describe("getDistanceMeters", () => {
  it.each([
    ["London to Paris", { lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 343_557],
    ["across the antimeridian", { lat: 0, lng: 179.9999 }, { lat: 0, lng: -179.9999 }, 22],
    ["across the pole", { lat: 89.9999, lng: 0 }, { lat: 89.9999, lng: 180 }, 22],
    ["between antipodes", { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20_015_114],
  ])("measures %s", (_name, a, b, expectedMeters) => {
    expect(Math.round(getDistanceMeters(a, b))).toBe(expectedMeters);
  });
});

describe("getBoundingBox", () => {
  it("wraps at the antimeridian", () => {
    const { west, east } = getBoundingBox({ lat: 0, lng: 180 }, 30);
    expect(west).toBeGreaterThan(east);
  });

  it("spans every longitude at a pole", () => {
    expect(getBoundingBox({ lat: -89.9999, lng: 5 }, 30)).toMatchObject({ west: -180, east: 180 });
  });
});

describe("parseCoordinates", () => {
  it.each([
    [0, 0],
    [Number.NaN, 5],
    [91, 5],
    [5, -181],
    [null, null],
  ])("rejects %s, %s", (lat, lng) => {
    expect(parseCoordinates({ lat, lng })).toBeNull();
  });

  it.each([
    [0, 32.5],
    [51.5, 0],
    [-90, 180],
  ])("accepts %s, %s", (lat, lng) => {
    expect(parseCoordinates({ lat, lng })).toEqual({ lat, lng });
  });
});
