import fs from "node:fs";
import type { SightingDraft } from "@oftmet/domain";
import { beforeEach, describe, expect, it, vi } from "vitest";
import {
  addDraftedNegative,
  addNegative,
  addSighting,
  createTestEnvironment,
  createTestJournal,
  listMediaFiles,
  openTestJournal,
  type TestJournal,
} from "../../../test/support/testJournal";
import { resolveDocumentUri, type UseCases } from "../src";

const PARK = { lat: 31.25, lng: 121.5 };
const HARBOR = { lat: 22.25, lng: 114.25 };
const BIRD_DRAFT = { categoryId: "bird", profile: { kind: "none" } } as const;

let journal: TestJournal;
let useCases: UseCases;

beforeEach(async () => {
  journal = await createTestJournal({ cutout: "reject", geocoder: "null" });
  ({ useCases } = journal);
});

async function addNamedPlace(coordinates: typeof PARK, placeName: string) {
  const location = { point: { kind: "original" }, placeName } as const;
  const { sightingId } = await addSighting(journal, { coordinates, location });
  return (await useCases.getSightingDetail(sightingId)).place!.id;
}

describe("findNegativePlaceName", () => {
  it("returns the name of the first saved place within 30 m", async () => {
    await addNamedPlace(PARK, "Willow Park");
    const negativeIds = [
      await addNegative(journal, { coordinates: HARBOR }),
      await addNegative(journal, { coordinates: { ...PARK, lat: PARK.lat + 0.0001 } }),
    ];

    expect(await useCases.findNegativePlaceName(negativeIds)).toBe("Willow Park");
  });

  it("returns null when the draft removed the place", async () => {
    await addNamedPlace(PARK, "Willow Park");
    const location = { point: { kind: "none" }, placeName: null } as const;
    const negativeId = await addDraftedNegative(journal, { location }, { coordinates: PARK });

    expect(await useCases.findNegativePlaceName([negativeId])).toBeNull();
  });
});

describe("createSightingsFromNegatives", () => {
  it("uses the time and position of the shutter for a shot that is saved days later", async () => {
    const { environment } = journal;
    environment.now = new Date(2027, 0, 4, 9, 30);
    environment.settings.position = { ...PARK, accuracyMeters: 5 };
    const sourceUri = await environment.writeJpeg();
    const negativeId = await useCases.createNegativeFromCamera({ sourceUri });
    await vi.waitUntil(async () => !(await useCases.getNegative(negativeId)).isLocating);
    environment.now = new Date(2027, 0, 6, 20, 0);
    environment.settings.position = { ...HARBOR, accuracyMeters: 5 };

    await useCases.createSightingsFromNegatives({ negativeIds: [negativeId], draft: BIRD_DRAFT });

    expect(await useCases.getSightingDetail(negativeId)).toMatchObject({
      sighting: { takenAt: "2027-01-04T09:30:00" },
      place: PARK,
    });
  });

  it("keeps each negative's own time, place, note and values", async () => {
    const negativeIds = [
      await addDraftedNegative(
        journal,
        { note: "First", values: { "bird-how-many": "2" } },
        { dateTime: "2019:03:01 08:00:00", coordinates: PARK },
      ),
      await addDraftedNegative(
        journal,
        { note: "Second", values: { "bird-kind": "bird-kind-owl" } },
        { dateTime: "2024:04:10 16:25:35", coordinates: HARBOR },
      ),
    ];

    await useCases.createSightingsFromNegatives({ negativeIds, draft: BIRD_DRAFT });

    expect(
      await Promise.all(negativeIds.map((id) => useCases.getSightingDetail(id))),
    ).toMatchObject([
      {
        sighting: { takenAt: "2019-03-01T08:00:00", note: "First", values: { "bird-how-many": 2 } },
        place: PARK,
      },
      {
        sighting: {
          takenAt: "2024-04-10T16:25:35",
          note: "Second",
          values: { "bird-kind": "bird-kind-owl" },
        },
        place: HARBOR,
      },
    ]);
  });

  it("adds the batch's set option to a negative's other values", async () => {
    const negativeId = await addDraftedNegative(journal, { values: { "bird-how-many": "2" } });
    const draft = { ...BIRD_DRAFT, values: { "bird-kind": "bird-kind-owl" } };

    await useCases.createSightingsFromNegatives({ negativeIds: [negativeId], draft });

    const { sighting } = await useCases.getSightingDetail(negativeId);
    expect(sighting.values).toEqual({ "bird-how-many": 2, "bird-kind": "bird-kind-owl" });
  });

  it("creates one new profile for the whole batch", async () => {
    await useCases.createSightingsFromNegatives({
      negativeIds: [await addDraftedNegative(journal, {}), await addDraftedNegative(journal, {})],
      draft: { categoryId: "cat", profile: { kind: "new", name: "Ginger" } },
    });

    const { items } = await useCases.listProfiles({ categoryId: "cat", sortOrder: "lastMet" });
    expect(items).toMatchObject([{ name: "Ginger", meetCount: 2 }]);
  });

  it("saves nothing while a negative has no date", async () => {
    const negativeIds = [await addDraftedNegative(journal, {}), await addNegative(journal)];

    await expect(
      useCases.createSightingsFromNegatives({ negativeIds, draft: BIRD_DRAFT }),
    ).rejects.toMatchObject({ code: "dateRequired" });

    expect(await useCases.countNegatives()).toBe(2);
    expect((await useCases.listSightings({})).items).toEqual([]);
  });

  it("applies fallbackTakenAt only to undated negatives", async () => {
    await useCases.createSightingsFromNegatives({
      negativeIds: [await addDraftedNegative(journal, {}), await addNegative(journal)],
      draft: BIRD_DRAFT,
      fallbackTakenAt: "2015-05-05T10:00:00",
    });

    const times = (await useCases.listSightings({})).items.map(({ takenAt }) => takenAt);
    expect(times).toEqual(["2026-06-01T12:00:00", "2015-05-05T10:00:00"]);
  });

  it("names the negative whose draft is invalid", async () => {
    const invalidId = await addDraftedNegative(journal, { values: { "bird-how-many": "lots" } });
    const negativeIds = [await addDraftedNegative(journal, {}), invalidId];

    await expect(
      useCases.createSightingsFromNegatives({ negativeIds, draft: BIRD_DRAFT }),
    ).rejects.toMatchObject({ code: "invalidNumber", details: { negativeId: invalidId } });
  });

  it("moves an earlier sighting of the batch when a later draft merges its place", async () => {
    const movedPlaceId = await addNamedPlace(PARK, "Willow Park");
    await addNamedPlace(HARBOR, "Harbor");
    const point = { kind: "coordinates", coordinates: HARBOR, movedPlaceId } as const;
    const negativeIds = [
      await addDraftedNegative(journal, {}, { coordinates: PARK }),
      await addDraftedNegative(
        journal,
        { location: { point, placeName: null } },
        { coordinates: PARK },
      ),
    ];

    await useCases.createSightingsFromNegatives({ negativeIds, draft: BIRD_DRAFT });

    expect((await useCases.getSightingDetail(negativeIds[0]!)).place).toMatchObject(HARBOR);
  });
});

describe("media files", () => {
  let negativeId: string;
  let sightingId: string;

  beforeEach(async () => {
    journal.environment.settings.cutout = "resolve";
    negativeId = await addNegative(journal);
    ({ sightingId } = await addSighting(journal));
    await journal.waitUntilIdle();
  });

  it("loads every picture after the document directory is renamed", async () => {
    const renamedEnvironment = await createTestEnvironment();
    const { fileStore, skia } = renamedEnvironment;
    await journal.close();
    fs.renameSync(
      journal.environment.fileStore.documentDirectoryUri,
      fileStore.documentDirectoryUri,
    );

    const renamedJournal = await openTestJournal(renamedEnvironment);

    const negative = await renamedJournal.useCases.getNegative(negativeId);
    const photo = (await renamedJournal.useCases.getSightingDetail(sightingId)).photo!;
    const photoPaths = [photo.fileUri, photo.thumbnailUri, photo.stickerUri!, photo.cutoutUri!];
    for (const path of [negative.photoUri, negative.thumbnailUri, ...photoPaths]) {
      const bytes = await fileStore.readBytes(resolveDocumentUri(fileStore, path));
      expect(skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes)), path).not.toBeNull();
    }
  });

  it("leaves no file after every negative and sighting is deleted", async () => {
    const { fileStore } = journal.environment;
    expect(await listMediaFiles(journal)).toHaveLength(6);

    await useCases.deleteNegatives([negativeId]);
    await useCases.deleteSighting(sightingId);

    expect(await listMediaFiles(journal)).toEqual([]);
    expect(await fileStore.listFiles(fileStore.cacheDirectoryUri)).toEqual([]);
  });
});

describe("draft values of another category", () => {
  async function saveAsCat(draft: Partial<SightingDraft>) {
    const negativeId = await addDraftedNegative(journal, draft);
    await useCases.createSightingsFromNegatives({
      negativeIds: [negativeId],
      draft: { categoryId: "cat", profile: { kind: "none" } },
    });
    return negativeId;
  }

  it("are hidden after the save", async () => {
    const sightingId = await saveAsCat({ categoryId: "dog", values: { "dog-breed": "Corgi" } });

    expect((await useCases.getSightingDetail(sightingId)).fieldEntries).toEqual([]);
  });

  it("appear when the sighting moves to their category", async () => {
    const sightingId = await saveAsCat({ categoryId: "dog", values: { "dog-breed": "Corgi" } });

    await useCases.updateSighting({ sightingId, changes: { categoryId: "dog" } });

    expect((await useCases.getSightingDetail(sightingId)).fieldEntries).toMatchObject([
      { value: "Corgi" },
    ]);
  });

  it("are dropped only when they do not parse", async () => {
    const values = { "bird-how-many": "lots", "bird-kind": "bird-kind-owl" };
    const sightingId = await saveAsCat({ categoryId: "bird", values });

    const { sighting } = await useCases.getSightingDetail(sightingId);
    expect(sighting.values).toEqual({ "bird-kind": "bird-kind-owl" });
  });
});
