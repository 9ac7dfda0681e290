import { categoryRepository, openDatabase } from "@oftmet/database";
import type { SightingDraft } from "@oftmet/domain";
import { beforeEach, describe, expect, it } from "vitest";
import { listUnlocks } from "../../../test/support/profileFixtures";
import {
  addProfile,
  addSighting,
  createTestJournal,
  openTestJournal,
  type TestJournal,
} from "../../../test/support/testJournal";

const PARK = { lat: 31.25, lng: 121.5 };
const EARLY_TIME = "2019-03-01T08:00:00";
const LATE_TIME = "2026-12-24T18:00:00";

let journal: TestJournal;

beforeEach(async () => {
  journal = await createTestJournal({ cutout: "reject", geocoder: "null" });
});

function updateSighting(sightingId: string, changes: Partial<SightingDraft>) {
  return journal.useCases.updateSighting({ sightingId, changes });
}

function moveToProfile(sightingId: string, profileId: string) {
  return journal.useCases.reassignSighting({
    sightingId,
    profile: { kind: "existing", profileId },
  });
}

async function getSighting(sightingId: string) {
  return (await journal.useCases.getSightingDetail(sightingId)).sighting;
}

function getProfile(profileId: string) {
  return journal.useCases.getProfileDetail(profileId);
}

/** Returns a profile whose cover is pinned to the earlier of its two sightings. */
async function addProfileWithPinnedCover() {
  const pinned = await addSighting(journal, { profileName: "Ginger", takenAt: EARLY_TIME });
  const { profileId } = pinned;
  await journal.useCases.updateProfileCover({ profileId, coverFollowsLatest: false });
  const latest = await addSighting(journal, { profileId, takenAt: LATE_TIME });
  return { profileId, pinnedId: pinned.sightingId, latestId: latest.sightingId };
}

async function switchCatToBoxMode() {
  await journal.close();
  const database = await openDatabase(await journal.environment.ports.openSqlConnection());
  await database.runTransaction(async (executor) => {
    const category = await categoryRepository.getById(executor, "cat");
    await categoryRepository.update(executor, { ...category, mode: "box" });
  });
  await database.close();
  journal = await openTestJournal(journal.environment);
}

describe("updateSighting", () => {
  it("changes only the given properties", async () => {
    const { sightingId } = await addSighting(journal, {
      profileName: "Ginger",
      coordinates: PARK,
      values: { "cat-fed": true },
    });
    const original = await getSighting(sightingId);

    await updateSighting(sightingId, { note: "  By the gate " });

    expect(await getSighting(sightingId)).toEqual({ ...original, note: "By the gate" });
  });

  it("removes a value that is cleared", async () => {
    const { sightingId } = await addSighting(journal, { values: { "cat-coat": "cat-coat-tabby" } });

    await updateSighting(sightingId, { values: { "cat-coat": "" } });

    expect((await getSighting(sightingId)).values).toEqual({});
  });

  it("changes nothing when one input is invalid", async () => {
    const { sightingId } = await addSighting(journal);
    const changes = { profile: { kind: "new", name: "Ginger" }, note: "a".repeat(10_001) } as const;

    await expect(updateSighting(sightingId, changes)).rejects.toMatchObject({
      code: "textTooLong",
    });

    const profiles = await journal.useCases.listProfiles({
      categoryId: "cat",
      sortOrder: "lastMet",
    });
    expect(profiles.items).toEqual([]);
  });

  it("unlocks a fieldTrue milestone at the sighting's time", async () => {
    const { sightingId, profileId } = await addSighting(journal, {
      profileName: "Ginger",
      takenAt: EARLY_TIME,
    });

    await updateSighting(sightingId, { values: { "cat-fed": true } });

    expect(await listUnlocks(journal, profileId)).toContainEqual(["First fed", EARLY_TIME]);
  });

  it("moves an unlock's date with the date of its own sighting", async () => {
    const { sightingId, profileId } = await addSighting(journal, { profileName: "Ginger" });

    await updateSighting(sightingId, { takenAt: EARLY_TIME });

    expect(await listUnlocks(journal, profileId)).toEqual([["First meeting", EARLY_TIME]]);
  });

  it("keeps an unlock's date when another sighting's date changes", async () => {
    const { profileId } = await addSighting(journal, { profileName: "Ginger", takenAt: LATE_TIME });
    const { sightingId } = await addSighting(journal, { profileId });

    await updateSighting(sightingId, { takenAt: EARLY_TIME });

    expect(await listUnlocks(journal, profileId)).toEqual([["First meeting", LATE_TIME]]);
  });

  it("makes a photo the cover when its date becomes the latest", async () => {
    const { sightingId, profileId } = await addSighting(journal, {
      profileName: "Ginger",
      takenAt: EARLY_TIME,
    });
    await addSighting(journal, { profileId });

    await updateSighting(sightingId, { takenAt: LATE_TIME });

    expect((await getProfile(profileId)).cover).toMatchObject({ sightingId });
  });

  it("leaves the profile when the category changes", async () => {
    const { sightingId } = await addSighting(journal, { profileName: "Ginger" });

    await updateSighting(sightingId, { categoryId: "dog" });

    expect(await getSighting(sightingId)).toMatchObject({ categoryId: "dog", profileId: null });
  });

  it("hides the old category's values until the sighting returns to it", async () => {
    const { sightingId } = await addSighting(journal, { values: { "cat-fed": true } });
    const getEntries = async () =>
      (await journal.useCases.getSightingDetail(sightingId)).fieldEntries;

    await updateSighting(sightingId, { categoryId: "dog" });
    expect(await getEntries()).toEqual([]);

    await updateSighting(sightingId, { categoryId: "cat" });
    expect(await getEntries()).toMatchObject([{ field: { id: "cat-fed" }, value: true }]);
  });

  it("reports the slot that a move to a box category fills", async () => {
    const { sightingId } = await addSighting(journal, { profileName: "Ginger" });

    const achievements = await updateSighting(sightingId, {
      categoryId: "bird",
      values: { "bird-kind": "bird-kind-owl" },
    });

    expect(achievements).toMatchObject([{ kind: "slot", option: { id: "bird-kind-owl" } }]);
  });

  it("keeps the hidden profile of a category that is now in box mode", async () => {
    const { sightingId, profileId } = await addSighting(journal, { profileName: "Ginger" });
    await switchCatToBoxMode();

    await updateSighting(sightingId, { note: "Edited", profile: { kind: "none" } });

    expect(await getSighting(sightingId)).toMatchObject({ profileId });
  });

  it("marks an adjusted point as user-set and drops the accuracy of the fix", async () => {
    const sourceUri = await journal.environment.writeJpeg();
    const sightingId = await journal.useCases.createNegativeFromCamera({ sourceUri });
    await journal.useCases.createSightingsFromNegatives({
      negativeIds: [sightingId],
      draft: { categoryId: "cat", profile: { kind: "none" } },
    });
    const point = { kind: "coordinates", coordinates: PARK, movedPlaceId: null } as const;

    await updateSighting(sightingId, { location: { point, placeName: null } });

    expect(await journal.useCases.getSightingDetail(sightingId)).toMatchObject({
      sighting: { isPlaceUserSet: true, accuracyMeters: null },
      place: PARK,
    });
  });

  it("removes the place", async () => {
    const { sightingId } = await addSighting(journal, { coordinates: PARK });

    await updateSighting(sightingId, { location: { point: { kind: "none" }, placeName: null } });

    expect(await getSighting(sightingId)).toMatchObject({ placeId: null, isPlaceUserSet: true });
  });
});

describe("reassignSighting", () => {
  it("updates the meet counts of both profiles", async () => {
    const targetId = await addProfile(journal, "Smoke");
    const { sightingId, profileId } = await addSighting(journal, { profileName: "Ginger" });

    await moveToProfile(sightingId, targetId);

    expect((await getProfile(profileId)).meetCount).toBe(0);
    expect((await getProfile(targetId)).meetCount).toBe(2);
  });

  it("evaluates the milestones of the target profile", async () => {
    const targetId = await addProfile(journal, "Smoke", 9);
    const { sightingId } = await addSighting(journal, { profileName: "Ginger" });

    const achievements = await moveToProfile(sightingId, targetId);

    expect(achievements).toMatchObject([{ profileName: "Smoke", milestone: { threshold: 10 } }]);
  });

  it("leaves the unlocks of the source profile", async () => {
    const { sightingId, profileId } = await addSighting(journal, {
      profileName: "Ginger",
      takenAt: EARLY_TIME,
    });

    await moveToProfile(sightingId, await addProfile(journal, "Smoke"));

    expect(await listUnlocks(journal, profileId)).toEqual([["First meeting", EARLY_TIME]]);
  });

  it("falls back to the latest cover when the pinned photo moves", async () => {
    const { profileId, pinnedId, latestId } = await addProfileWithPinnedCover();

    await moveToProfile(pinnedId, await addProfile(journal, "Smoke"));

    expect((await getProfile(profileId)).cover).toMatchObject({ sightingId: latestId });
  });

  it("splits into a new profile of the same category with a default name", async () => {
    const { sightingId } = await addSighting(journal, { profileName: "Ginger" });

    await journal.useCases.reassignSighting({ sightingId, profile: { kind: "new", name: " " } });

    const profile = await getProfile((await getSighting(sightingId)).profileId!);
    expect(profile).toMatchObject({ name: "Cat 2", categoryId: "cat", meetCount: 1 });
  });

  it("rejects a profile of another category", async () => {
    const { profileId } = await addSighting(journal, { categoryId: "dog", profileName: "Maple" });
    const { sightingId } = await addSighting(journal);

    await expect(moveToProfile(sightingId, profileId)).rejects.toMatchObject({
      code: "profileCategoryMismatch",
    });
  });
});

describe("deleteSighting", () => {
  it("leaves an empty profile with its unlock dates", async () => {
    const { sightingId, profileId } = await addSighting(journal, {
      profileName: "Ginger",
      takenAt: EARLY_TIME,
    });

    await journal.useCases.deleteSighting(sightingId);

    expect((await getProfile(profileId)).meetCount).toBe(0);
    expect(await listUnlocks(journal, profileId)).toEqual([["First meeting", EARLY_TIME]]);
  });

  it("falls back to the latest cover when the pinned photo is deleted", async () => {
    const { profileId, pinnedId, latestId } = await addProfileWithPinnedCover();

    await journal.useCases.deleteSighting(pinnedId);

    expect((await getProfile(profileId)).cover).toMatchObject({ sightingId: latestId });
  });
});
