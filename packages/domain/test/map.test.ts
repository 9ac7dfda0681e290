import {
  buildTrailPath,
  coordinatesSchema,
  getBoundingBox,
  getDistanceMeters,
  getEnclosingRegion,
  getGridCell,
  getGridCellSize,
  getRegionAround,
  getRegionBounds,
  isRegionCenteredOn,
  isSamePoint,
  rankPlaces,
} from "@oftmet/domain";
import { range } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const WEST = { lat: 31.2, lng: 121.4 };
const EAST = { lat: 31.2, lng: 121.5 };
const NORTH = { lat: 31.3, lng: 121.45 };

const pointArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe("buildTrailPath", () => {
  it.each([[[]], [[WEST]]])("returns %j unchanged", (points) => {
    expect(buildTrailPath(points)).toEqual(points);
  });

  it("passes through every point in order", () => {
    const points = [WEST, NORTH, EAST];
    const path = buildTrailPath(points);
    expect(path.filter((sample) => points.some((point) => isSamePoint(point, sample)))).toEqual(
      points,
    );
  });

  it("curves between two points", () => {
    const innerSamples = buildTrailPath([WEST, EAST]).slice(1, -1);
    expect(innerSamples.length).toBeGreaterThan(10);
    expect(Math.min(...innerSamples.map(({ lat }) => lat))).toBeGreaterThan(WEST.lat);
  });

  it("bends a return trip to the other side", () => {
    const innerSamples = buildTrailPath([EAST, WEST]).slice(1, -1);
    expect(Math.max(...innerSamples.map(({ lat }) => lat))).toBeLessThan(WEST.lat);
  });

  it("skips consecutive repeats", () => {
    expect(buildTrailPath([WEST, WEST, EAST, EAST])).toEqual(buildTrailPath([WEST, EAST]));
  });

  it("takes the short way across the antimeridian", () => {
    const path = buildTrailPath([
      { lat: -17, lng: 179.5 },
      { lat: -17, lng: -179.5 },
    ]);
    expect(Math.min(...path.map(({ lng }) => Math.abs(lng)))).toBe(179.5);
  });

  it("keeps a trail of 1,600 moves under 10,000 samples", () => {
    const points = range(1600).map((index) => (index % 2 === 0 ? WEST : EAST));
    expect(buildTrailPath(points).length).toBeLessThan(10_000);
  });

  it("returns valid coordinates for any points on Earth", () => {
    fc.assert(
      fc.property(fc.array(pointArbitrary), (points) =>
        buildTrailPath(points).every((sample) => coordinatesSchema.safeParse(sample).success),
      ),
    );
  });
});

describe("rankPlaces", () => {
  const places = [
    { id: "middle", lastTakenAt: "2025-01-01T08:00:00" },
    { id: "newest", lastTakenAt: "2026-01-01T08:00:00" },
    { id: "oldest", lastTakenAt: "2019-01-01T08:00:00" },
  ];

  function getRanks(selectedPlaceId?: string) {
    return Object.fromEntries(
      rankPlaces(places, selectedPlaceId).map(({ id, rank }) => [id, rank]),
    );
  }

  it("puts the newest place on top", () => {
    expect(getRanks()).toEqual({ oldest: 1, middle: 2, newest: 3 });
  });

  it("ranks the selected place highest without changing the other ranks", () => {
    expect(getRanks("oldest")).toEqual({ oldest: 4, middle: 2, newest: 3 });
  });
});

describe("the grouping grid", () => {
  it("finds the cell of a point in the southern and western hemispheres", () => {
    expect(getGridCell({ lat: -33.4, lng: -70.6 }, { latSpan: 1, lngSpan: 2 })).toEqual({
      south: -34,
      north: -33,
      west: -72,
      east: -70,
    });
  });

  it("keeps the cell size when a pan changes the spans slightly", () => {
    expect(getGridCellSize({ ...WEST, latSpan: 0.1, lngSpan: 0.06 })).toEqual(
      getGridCellSize({ ...NORTH, latSpan: 0.099, lngSpan: 0.06 }),
    );
  });

  it("halves the cell size with each zoom level", () => {
    const outerSize = getGridCellSize({ ...WEST, latSpan: 0.1, lngSpan: 0.06 });
    expect(getGridCellSize({ ...WEST, latSpan: 0.05, lngSpan: 0.03 })).toEqual({
      latSpan: outerSize.latSpan / 2,
      lngSpan: outerSize.lngSpan / 2,
    });
  });
});

describe("regions", () => {
  it("frames a single point with 500 m of map", () => {
    const { south, north } = getRegionBounds(getEnclosingRegion(getBoundingBox(WEST, 0)));
    expect(getDistanceMeters({ ...WEST, lat: south }, { ...WEST, lat: north })).toBeCloseTo(500);
  });

  it("centers a frame across the antimeridian", () => {
    expect(getEnclosingRegion({ south: -18, north: -16, west: 179, east: -177 }).lng).toBe(-179);
  });

  it("bounds all longitudes for a region wider than the world", () => {
    expect(getRegionBounds({ ...WEST, latSpan: 10, lngSpan: 400 })).toMatchObject({
      west: -180,
      east: 180,
    });
  });

  it.each([
    [1, true],
    [5, false],
  ])("treats a center %d m off in a 300 m view as centered: %s", (offsetMeters, expected) => {
    const center = { ...WEST, lat: getBoundingBox(WEST, offsetMeters).north };
    expect(isRegionCenteredOn(getRegionAround(center, 150), WEST)).toBe(expected);
  });
});
