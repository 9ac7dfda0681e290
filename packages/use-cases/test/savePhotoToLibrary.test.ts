import type { LocationDraft } from "@oftmet/domain";
import { readPhotoMetadata } from "@oftmet/exif";
import { beforeEach, expect, it } from "vitest";
import {
  addSighting,
  createTestJournal,
  listMediaFiles,
  type TestJournal,
} from "../../../test/support/testJournal";

const PHOTO_COORDINATES = { lat: 31.25, lng: 121.5 };

let journal: TestJournal;

beforeEach(async () => {
  journal = await createTestJournal({ cutout: "reject", geocoder: "null" });
});

async function addSightingWithPoint(point: LocationDraft["point"]) {
  const location = { point, placeName: null };
  return (await addSighting(journal, { coordinates: PHOTO_COORDINATES, location })).sightingId;
}

async function saveAndReadCopy(sightingId: string) {
  await journal.useCases.savePhotoToLibrary(sightingId);
  return readPhotoMetadata(journal.environment.outputs.savedImages[0]!);
}

it("writes the place's coordinates instead of the photo's own", async () => {
  const coordinates = { lat: -33.45, lng: -70.66 };
  const sightingId = await addSightingWithPoint({
    kind: "coordinates",
    coordinates,
    movedPlaceId: null,
  });

  expect((await saveAndReadCopy(sightingId)).coordinates).toEqual({
    lat: expect.closeTo(-33.45, 6),
    lng: expect.closeTo(-70.66, 6),
  });
});

it("writes no coordinates for a sighting without a place", async () => {
  const sightingId = await addSightingWithPoint({ kind: "none" });

  expect((await saveAndReadCopy(sightingId)).coordinates).toBeNull();
});

it("writes the sighting's time instead of the photo's own", async () => {
  const { sightingId } = await addSighting(journal, { takenAt: "2019-03-01T08:00:00" });

  expect((await saveAndReadCopy(sightingId)).localDateTime).toBe("2019-03-01T08:00:00");
});

it.each(["granted", "denied"] as const)(
  "leaves no cache file when access is %s",
  async (status) => {
    const { fileStore, settings } = journal.environment;
    const sightingId = await addSightingWithPoint({ kind: "original" });
    settings.photoLibraryPermission = status;

    await Promise.allSettled([journal.useCases.savePhotoToLibrary(sightingId)]);

    expect(await fileStore.listFiles(fileStore.cacheDirectoryUri)).toEqual([]);
  },
);

it("rejects with photoMissing when the file is missing", async () => {
  const { sightingId } = await addSighting(journal);
  for (const uri of await listMediaFiles(journal))
    await journal.environment.fileStore.deleteFile(uri);

  await expect(journal.useCases.savePhotoToLibrary(sightingId)).rejects.toMatchObject({
    code: "photoMissing",
  });
});
