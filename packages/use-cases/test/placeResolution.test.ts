import { type Coordinates, getDistanceMeters, type LocationDraft } from "@oftmet/domain";
import { describe, expect, it, vi } from "vitest";
import {
  addNegative,
  addSighting,
  createTestJournal,
  type TestJournal,
} from "../../../test/support/testJournal";
import {
  addSightingAt,
  createLocation,
  getPlace,
  getPointNorth,
  DEVICE_POSITION,
} from "../../../test/support/testPlaces";

async function updateLocation(journal: TestJournal, sightingId: string, location: LocationDraft) {
  await journal.useCases.updateSighting({ sightingId, changes: { location } });
  await journal.waitUntilIdle();
}

function moveWholePlace(
  journal: TestJournal,
  { sightingId, placeId }: { sightingId: string; placeId: string },
  coordinates: Coordinates,
) {
  return updateLocation(
    journal,
    sightingId,
    createLocation(coordinates, { movedPlaceId: placeId }),
  );
}

describe("the 30 m rule", () => {
  it.each([
    ["29 m apart", DEVICE_POSITION, getPointNorth(29)],
    ["across the antimeridian", { lat: -16.8, lng: 179.9999 }, { lat: -16.8, lng: -179.9999 }],
    ["across the pole", { lat: 89.9999, lng: 10 }, { lat: 89.9999, lng: -170 }],
  ])("merges points %s", async (_description, firstPoint, secondPoint) => {
    const journal = await createTestJournal();
    const first = await addSightingAt(journal, firstPoint);
    const second = await addSightingAt(journal, secondPoint);
    expect(second.placeId).toBe(first.placeId);
  });

  it("does not merge points 31 m apart", async () => {
    const journal = await createTestJournal();
    const first = await addSightingAt(journal, DEVICE_POSITION);
    const second = await addSightingAt(journal, getPointNorth(31));
    expect(second.placeId).not.toBe(first.placeId);
  });

  it("joins the nearest of two places in range", async () => {
    const journal = await createTestJournal();
    await addSightingAt(journal, DEVICE_POSITION);
    const nearest = await addSightingAt(journal, getPointNorth(40));
    expect((await addSightingAt(journal, getPointNorth(25))).placeId).toBe(nearest.placeId);
  });

  it("keeps a place's position when a sighting joins it", async () => {
    const journal = await createTestJournal();
    await addSightingAt(journal, DEVICE_POSITION);
    const { sightingId } = await addSightingAt(journal, getPointNorth(25));
    expect(await getPlace(journal, sightingId)).toMatchObject(DEVICE_POSITION);
  });
});

describe("an imported photo", () => {
  it("makes no location call", async () => {
    const journal = await createTestJournal();
    const getCurrentPosition = vi.spyOn(
      journal.environment.ports.locationProvider,
      "getCurrentPosition",
    );
    await addSighting(journal);
    await addSighting(journal, { coordinates: DEVICE_POSITION });
    await journal.waitUntilIdle();
    expect(getCurrentPosition).not.toHaveBeenCalled();
  });

  it("gets a place at its own coordinates", async () => {
    const journal = await createTestJournal();
    const coordinates = { lat: 51.5, lng: -0.12 };
    const { sightingId } = await addSighting(journal, { coordinates });
    expect(getDistanceMeters((await getPlace(journal, sightingId))!, coordinates)).toBeLessThan(1);
  });

  it("gets no place without coordinates", async () => {
    const journal = await createTestJournal();
    const { sightingId } = await addSighting(journal);
    expect(await getPlace(journal, sightingId)).toBeNull();
  });

  it("falls back to its coordinates when its draft names a deleted place", async () => {
    const journal = await createTestJournal();
    const location = { point: { kind: "place", placeId: "deleted" }, placeName: null } as const;
    const { sightingId } = await addSighting(journal, { coordinates: DEVICE_POSITION, location });
    expect(getDistanceMeters((await getPlace(journal, sightingId))!, DEVICE_POSITION)).toBeLessThan(
      1,
    );
  });
});

describe("editing a sighting's place", () => {
  it("applies a new name to every sighting there", async () => {
    const journal = await createTestJournal();
    const { sightingId } = await addSightingAt(journal, DEVICE_POSITION);
    await addSightingAt(journal, DEVICE_POSITION, { placeName: " Red porch " });
    expect(await getPlace(journal, sightingId)).toMatchObject({
      name: "Red porch",
      userRenamed: true,
    });
  });

  it("gives a sighting a saved place", async () => {
    const journal = await createTestJournal();
    const { placeId } = await addSightingAt(journal, DEVICE_POSITION);
    const { sightingId } = await addSighting(journal);
    await updateLocation(journal, sightingId, {
      point: { kind: "place", placeId },
      placeName: null,
    });
    expect((await getPlace(journal, sightingId))?.id).toBe(placeId);
  });

  it("removes the place from a sighting", async () => {
    const journal = await createTestJournal();
    const { sightingId } = await addSightingAt(journal, DEVICE_POSITION);
    await updateLocation(journal, sightingId, { point: { kind: "none" }, placeName: null });
    expect(await getPlace(journal, sightingId)).toBeNull();
  });

  it("moves one sighting without the others", async () => {
    const journal = await createTestJournal();
    const other = await addSightingAt(journal, DEVICE_POSITION);
    const moved = await addSightingAt(journal, DEVICE_POSITION);
    await updateLocation(journal, moved.sightingId, createLocation(getPointNorth(200)));
    expect(await getPlace(journal, moved.sightingId)).toMatchObject(getPointNorth(200));
    expect(await getPlace(journal, other.sightingId)).toMatchObject(DEVICE_POSITION);
  });
});

describe("moving a whole place", () => {
  it.each([10, 200])("moves its other sightings by %d m", async (distanceMeters) => {
    const journal = await createTestJournal();
    const other = await addSightingAt(journal, DEVICE_POSITION);
    await moveWholePlace(
      journal,
      await addSightingAt(journal, DEVICE_POSITION),
      getPointNorth(distanceMeters),
    );
    expect(await getPlace(journal, other.sightingId)).toMatchObject(getPointNorth(distanceMeters));
  });

  it.each([
    ["looks up the name again", undefined, "New Street"],
    ["keeps the user's name and looks up only the district", "Red porch", "Red porch"],
  ])("%s", async (_title, placeName, expectedName) => {
    const journal = await createTestJournal();
    const sighting = await addSightingAt(journal, DEVICE_POSITION, { placeName });
    await journal.waitUntilIdle();
    vi.spyOn(journal.environment.ports.geocoder, "lookup").mockResolvedValue({
      name: "New Street",
      district: "Jing’an",
    });
    await moveWholePlace(journal, sighting, getPointNorth(2000));
    expect(await getPlace(journal, sighting.sightingId)).toMatchObject({
      name: expectedName,
      district: "Jing’an",
    });
  });

  it("merges into a place within 30 m", async () => {
    const journal = await createTestJournal();
    const target = await addSightingAt(journal, getPointNorth(200));
    await addSightingAt(journal, DEVICE_POSITION);
    await moveWholePlace(
      journal,
      await addSightingAt(journal, DEVICE_POSITION),
      getPointNorth(180),
    );
    expect((await journal.useCases.listPlaces({})).items).toMatchObject([
      { id: target.placeId, sightingCount: 3, ...getPointNorth(200) },
    ]);
  });

  it.each([
    ["passes the user's name to a merge target without one", undefined, "Red porch"],
    ["keeps the user's name of a merge target", "Bakery", "Bakery"],
  ])("%s", async (_title, targetName, expectedName) => {
    const journal = await createTestJournal();
    const target = await addSightingAt(journal, getPointNorth(200), { placeName: targetName });
    const moved = await addSightingAt(journal, DEVICE_POSITION, { placeName: "Red porch" });
    await moveWholePlace(journal, moved, getPointNorth(200));
    expect((await getPlace(journal, target.sightingId))?.name).toBe(expectedName);
  });

  it("saves a batch in which a later draft merges away the place of an earlier one", async () => {
    const journal = await createTestJournal();
    const { useCases } = journal;
    await addSightingAt(journal, getPointNorth(200));
    const { placeId: movedPlaceId } = await addSightingAt(journal, DEVICE_POSITION);
    const photo = { coordinates: DEVICE_POSITION, dateTime: "2026:06:01 12:00:00" };
    const earlierId = await addNegative(journal, photo);
    const laterId = await addNegative(journal, photo);
    const { draft } = await useCases.getNegative(laterId);
    const location = createLocation(getPointNorth(200), { movedPlaceId });
    await useCases.updateNegativeDraft({ negativeId: laterId, draft: { ...draft, location } });

    await useCases.createSightingsFromNegatives({
      negativeIds: [earlierId, laterId],
      draft: { categoryId: "cat", profile: { kind: "none" } },
    });

    expect(await getPlace(journal, earlierId)).not.toBeNull();
  });
});

describe("previewPlace", () => {
  it("shows a move without applying it", async () => {
    const journal = await createTestJournal();
    const { sightingId, placeId } = await addSightingAt(journal, DEVICE_POSITION);
    const { point } = createLocation(getPointNorth(200), { movedPlaceId: placeId });
    const preview = await journal.useCases.previewPlace({
      point,
      origin: { placeId },
      sourceId: sightingId,
    });
    expect(preview).toMatchObject(getPointNorth(200));
    expect(await getPlace(journal, sightingId)).toMatchObject(DEVICE_POSITION);
  });

  it("excludes the edited sighting from otherSightingCount", async () => {
    const journal = await createTestJournal();
    await addSightingAt(journal, DEVICE_POSITION);
    const { sightingId, placeId } = await addSightingAt(journal, DEVICE_POSITION);
    const request = {
      point: { kind: "original" },
      origin: { placeId },
      sourceId: sightingId,
    } as const;
    expect((await journal.useCases.previewPlace(request))?.otherSightingCount).toBe(1);
  });
});
