import { getRegionAround, getRegionBounds } from "@oftmet/domain";
import type { MapFilter } from "@oftmet/use-cases";
import { range, sumBy } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { createPlacesJournal } from "../../../test/support/createPlacesJournal";
import {
  addSighting,
  createTestJournal,
  type TestJournal,
} from "../../../test/support/testJournal";
import { addSightingAt, getPointNorth, DEVICE_POSITION } from "../../../test/support/testPlaces";

const CITY_REGION = getRegionAround(DEVICE_POSITION, 20_000);
const LONDON = { lat: 51.5, lng: -0.12 };

function createPoints(pointCount: number) {
  return range(pointCount).map((index) => getPointNorth(index * 40));
}

function getContent({ useCases }: TestJournal, filter: MapFilter = {}, region = CITY_REGION) {
  return useCases.getMapContent({ filter, region });
}

/** At home: Ginger in 2024 and 2025, then a bird in 2026. Up the road: a dog in 2023. */
async function createMixedJournal() {
  const journal = await createTestJournal();
  const bird = await addSightingAt(journal, DEVICE_POSITION, {
    categoryId: "bird",
    takenAt: "2026-01-01T08:00:00",
  });
  const ginger = await addSightingAt(journal, DEVICE_POSITION, {
    profileName: "Ginger",
    takenAt: "2025-01-01T08:00:00",
  });
  await addSightingAt(journal, DEVICE_POSITION, {
    profileId: ginger.profileId,
    takenAt: "2024-01-01T08:00:00",
  });
  const dog = await addSightingAt(journal, getPointNorth(500), {
    categoryId: "dog",
    takenAt: "2023-01-01T08:00:00",
  });
  return { journal, bird, ginger, dog };
}

describe("getMapContent", () => {
  it("gives a place its count and the photo with the greatest takenAt", async () => {
    const { journal, bird } = await createMixedJournal();
    const { places } = await getContent(journal);
    expect(places.find(({ id }) => id === bird.placeId)).toMatchObject({
      sightingCount: 3,
      photo: { sightingId: bird.sightingId },
    });
  });

  it("filters by a category that is not the newest at the place", async () => {
    const { journal, ginger } = await createMixedJournal();
    expect((await getContent(journal, { categoryId: "cat" })).places).toMatchObject([
      {
        sightingCount: 2,
        lastTakenAt: "2025-01-01T08:00:00",
        photo: { sightingId: ginger.sightingId },
      },
    ]);
  });

  it("filters by profile", async () => {
    const { journal, ginger } = await createMixedJournal();
    const { places } = await getContent(journal, { profileId: ginger.profileId });
    expect(places).toMatchObject([{ sightingCount: 2 }]);
  });

  it("filters by period", async () => {
    const { journal } = await createMixedJournal();
    const { places } = await getContent(journal, { takenFrom: "2025-01-01" });
    expect(places).toMatchObject([{ sightingCount: 2 }]);
  });

  it("requires one sighting to match both category and period", async () => {
    const { journal } = await createMixedJournal();
    const { places } = await getContent(journal, { categoryId: "cat", takenFrom: "2025-06-01" });
    expect(places).toEqual([]);
  });

  it("omits a renamed place once its last sighting is deleted", async () => {
    const journal = await createTestJournal();
    const { sightingId } = await addSightingAt(journal, DEVICE_POSITION, {
      placeName: "Red porch",
    });
    await journal.useCases.deleteSighting(sightingId);
    expect((await getContent(journal)).places).toEqual([]);
  });

  it("does not group 150 places in the viewport", async () => {
    const journal = await createPlacesJournal([...createPoints(150), LONDON]);
    const { places, groups } = await getContent(journal);
    expect(places).toHaveLength(150);
    expect(groups).toEqual([]);
  });

  it("groups 151 places without losing one", async () => {
    const { places, groups } = await getContent(await createPlacesJournal(createPoints(151)));
    expect(groups.length).toBeGreaterThan(0);
    expect(places.length + sumBy(groups, ({ placeCount }) => placeCount)).toBe(151);
  });

  it("keeps the only place of a grid cell as a pin", async () => {
    const journal = await createPlacesJournal([
      { ...DEVICE_POSITION, lng: DEVICE_POSITION.lng - 0.19 },
      ...createPoints(151),
    ]);
    expect((await getContent(journal)).places).toMatchObject([{ id: "place-0" }]);
  });

  it("splits a group in the region that encloses it", async () => {
    const journal = await createPlacesJournal(createPoints(400));
    const { groups } = await getContent(
      journal,
      {},
      { ...DEVICE_POSITION, latSpan: 90, lngSpan: 90 },
    );
    expect(groups).toMatchObject([{ placeCount: 400 }]);
    const region = await journal.useCases.getGroupRegion({ filter: {}, cell: groups[0]!.cell });
    const zoomedContent = await getContent(journal, {}, region!);
    expect(zoomedContent.groups.length).toBeGreaterThan(1);
  });

  it.each([
    ["north", { lat: 40, lng: DEVICE_POSITION.lng }],
    ["south", { lat: 20, lng: DEVICE_POSITION.lng }],
    ["east", { lat: DEVICE_POSITION.lat, lng: 130 }],
    ["west", { lat: DEVICE_POSITION.lat, lng: 110 }],
  ])("omits a place %s of a grouped viewport", async (_direction, point) => {
    const { places, groups } = await getContent(
      await createPlacesJournal([point, ...createPoints(151)]),
    );
    expect(places.length + sumBy(groups, ({ placeCount }) => placeCount)).toBe(151);
  });

  it("groups the places on both sides of the antimeridian", async () => {
    const fijiPoints = [179.9, -179.9].flatMap((lng) =>
      range(80).map((index) => getPointNorth(index * 40, { lat: -17, lng })),
    );
    const journal = await createPlacesJournal([...fijiPoints, { lat: -17, lng: 0 }]);
    const region = getRegionAround({ lat: -17, lng: 180 }, 50_000);
    expect(await getContent(journal, {}, region)).toMatchObject({
      places: [],
      groups: [{ placeCount: 80 }, { placeCount: 80 }],
    });
  });

  it("finds the places of a viewport across the antimeridian", async () => {
    const fijiPoints = [
      { lat: -17, lng: 179.9 },
      { lat: -17, lng: -179.9 },
    ];
    const journal = await createPlacesJournal([...fijiPoints, ...createPoints(151)]);
    const region = getRegionAround({ lat: -17, lng: 180 }, 50_000);
    expect((await getContent(journal, {}, region)).places).toHaveLength(2);
  });
});

describe("getPlacesRegion", () => {
  it("is null without places", async () => {
    expect(await (await createTestJournal()).useCases.getPlacesRegion({})).toBeNull();
  });

  it("contains every place", async () => {
    const { useCases } = await createPlacesJournal([DEVICE_POSITION, getPointNorth(9000)]);
    const { south, north } = getRegionBounds((await useCases.getPlacesRegion({}))!);
    expect(south).toBeLessThan(DEVICE_POSITION.lat);
    expect(north).toBeGreaterThan(getPointNorth(9000).lat);
  });

  it("frames one place by its id", async () => {
    const { useCases } = await createPlacesJournal([LONDON, DEVICE_POSITION]);
    expect(await useCases.getPlacesRegion({ placeId: "place-0" })).toMatchObject(LONDON);
  });

  it("frames the newest place when no view can show them all", async () => {
    const { useCases } = await createPlacesJournal([DEVICE_POSITION, LONDON]);
    expect(await useCases.getPlacesRegion({})).toMatchObject(LONDON);
  });

  it("spans the antimeridian the short way", async () => {
    const { useCases } = await createPlacesJournal([
      { lat: -17, lng: 179 },
      { lat: -17, lng: -177 },
    ]);
    expect(await useCases.getPlacesRegion({})).toMatchObject({ lng: -179, lngSpan: 6.4 });
  });
});

describe("getPlaceSightings", () => {
  it("returns the sightings around an index, newest first", async () => {
    const journal = await createTestJournal();
    const { placeId } = await addSightingAt(journal, DEVICE_POSITION, {
      takenAt: "2026-01-09T08:00:00",
    });
    for (const day of range(1, 9))
      await addSightingAt(journal, DEVICE_POSITION, { takenAt: `2026-01-0${day}T08:00:00` });
    const result = await journal.useCases.getPlaceSightings({ placeId, filter: {}, index: 4 });
    expect(result?.startIndex).toBe(2);
    expect(result?.sightings.map(({ takenAt }) => takenAt.slice(8, 10))).toEqual([
      "07",
      "06",
      "05",
      "04",
      "03",
    ]);
  });

  it("returns the oldest sighting for an index past the end", async () => {
    const { journal, bird } = await createMixedJournal();
    const result = await journal.useCases.getPlaceSightings({
      placeId: bird.placeId,
      filter: {},
      index: 50,
    });
    expect(result?.sightings).toMatchObject([{ takenAt: "2024-01-01T08:00:00" }]);
  });

  it("is null for a deleted place", async () => {
    const { useCases } = await createTestJournal();
    expect(
      await useCases.getPlaceSightings({ placeId: "deleted", filter: {}, index: 0 }),
    ).toBeNull();
  });
});

describe("listPlaces", () => {
  it("pages through the places, newest first", async () => {
    const { useCases } = await createPlacesJournal(createPoints(45));
    const firstPage = await useCases.listPlaces({});
    const secondPage = await useCases.listPlaces({}, firstPage.nextCursor);
    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
      range(45).map((index) => `place-${44 - index}`),
    );
  });

  it("filters by name", async () => {
    const journal = await createTestJournal();
    await addSightingAt(journal, DEVICE_POSITION, { placeName: "Red porch" });
    await addSightingAt(journal, getPointNorth(500), { placeName: "Bakery" });
    const { items } = await journal.useCases.listPlaces({ searchText: "PORCH" });
    expect(items).toMatchObject([{ name: "Red porch" }]);
  });
});

describe("listTrailPoints", () => {
  it("orders a profile's places by takenAt", async () => {
    const { journal, ginger } = await createMixedJournal();
    const { profileId } = ginger;
    await addSightingAt(journal, LONDON, { profileId, takenAt: "2024-06-01T08:00:00" });
    expect(await journal.useCases.listTrailPoints({ profileId })).toEqual([
      DEVICE_POSITION,
      LONDON,
      DEVICE_POSITION,
    ]);
  });

  it("skips a sighting without a place", async () => {
    const journal = await createTestJournal();
    const { profileId } = await addSightingAt(journal, LONDON, { profileName: "Ginger" });
    await addSighting(journal, { profileId });
    expect(await journal.useCases.listTrailPoints({ profileId })).toEqual([LONDON]);
  });

  it("starts at the beginning of the period", async () => {
    const { journal, ginger } = await createMixedJournal();
    const filter = { profileId: ginger.profileId, takenFrom: "2025-01-01" };
    expect(await journal.useCases.listTrailPoints(filter)).toEqual([DEVICE_POSITION]);
  });
});
