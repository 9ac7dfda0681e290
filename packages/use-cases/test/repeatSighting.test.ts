import { setImmediate } from "node:timers/promises";
import { describe, expect, it } from "vitest";
import { deferPositionFix, ORIGIN } from "../../../test/support/profileFixtures";
import {
  addProfile,
  addSighting,
  createTestJournal,
  type TestJournal,
} from "../../../test/support/testJournal";

function addRepeatSighting({ useCases }: TestJournal, ...profileIds: string[]) {
  return useCases.createRepeatSighting({ categoryId: "cat", profileIds });
}

/** Reads the sightings after a resolved position request has been stored. */
async function listDetails({ useCases }: TestJournal, sightingIds: string[]) {
  await setImmediate();
  return Promise.all(sightingIds.map((sightingId) => useCases.getSightingDetail(sightingId)));
}

describe("createRepeatSighting", () => {
  it("saves a sighting without a photo at the current time", async () => {
    const journal = await createTestJournal();
    const profileId = await addProfile(journal, "Ginger");

    const { sightingIds } = await addRepeatSighting(journal, profileId);

    expect(await listDetails(journal, sightingIds)).toMatchObject([
      { sighting: { profileId, takenAt: "2027-01-09T17:40:00" }, photo: null },
    ]);
  });

  it("stores the values on the sighting of every profile", async () => {
    const journal = await createTestJournal();
    const profileIds = [await addProfile(journal, "Ginger"), await addProfile(journal, "Smoke")];
    const values = { "cat-fed": true };

    const { sightingIds } = await journal.useCases.createRepeatSighting({
      categoryId: "cat",
      profileIds,
      values,
    });

    expect(await listDetails(journal, sightingIds)).toMatchObject(
      profileIds.map((profileId) => ({ sighting: { profileId, values } })),
    );
  });

  it("saves one sighting for a repeated profileId", async () => {
    const journal = await createTestJournal();
    const profileId = await addProfile(journal, "Ginger");

    const { sightingIds } = await addRepeatSighting(journal, profileId, profileId);

    expect(sightingIds).toHaveLength(1);
  });

  it("resolves before the position, which then gives all its sightings one place", async () => {
    const journal = await createTestJournal();
    const resolvePosition = deferPositionFix(journal.environment);
    const profileIds = [await addProfile(journal, "Ginger"), await addProfile(journal, "Smoke")];
    const { sightingIds } = await addRepeatSighting(journal, ...profileIds);

    resolvePosition(ORIGIN);

    const [first, second] = await listDetails(journal, sightingIds);
    expect(first!.place).toMatchObject(ORIGIN);
    expect(second!.place!.id).toBe(first!.place!.id);
  });

  it("saves without a place when location access is denied", async () => {
    const journal = await createTestJournal({ locationPermission: "denied" });

    const { sightingIds } = await addRepeatSighting(journal, await addProfile(journal, "Ginger"));

    expect(await listDetails(journal, sightingIds)).toMatchObject([{ place: null }]);
  });

  it("leaves the latest photo as the cover", async () => {
    const journal = await createTestJournal();
    const { profileId, sightingId } = await addSighting(journal, { profileName: "Ginger" });

    await addRepeatSighting(journal, profileId);

    expect(await journal.useCases.getProfileDetail(profileId)).toMatchObject({
      cover: { sightingId },
    });
  });

  it("is undoable after a level-up", async () => {
    const journal = await createTestJournal();

    const result = await addRepeatSighting(journal, await addProfile(journal, "Ginger", 3));

    expect(result).toMatchObject({ achievements: [{ kind: "level", level: 3 }], isUndoable: true });
  });

  it("is not undoable when any profile unlocks a milestone", async () => {
    const journal = await createTestJournal();
    const profileIds = [await addProfile(journal, "Smoke"), await addProfile(journal, "Ginger", 9)];

    const result = await addRepeatSighting(journal, ...profileIds);

    expect(result).toMatchObject({
      achievements: [{ profileName: "Ginger", milestone: { nameEn: "Regulars" } }],
      isUndoable: false,
    });
  });

  it("rejects a deleted profile", async () => {
    const journal = await createTestJournal();
    const profileId = await addProfile(journal, "Ginger");
    await journal.useCases.deleteProfile({ profileId, includesSightings: false });

    await expect(addRepeatSighting(journal, profileId)).rejects.toMatchObject({ code: "notFound" });
  });

  it("saves nothing when one profile belongs to another category", async () => {
    const journal = await createTestJournal();
    const catId = await addProfile(journal, "Ginger");
    const dog = await addSighting(journal, { categoryId: "dog", profileName: "Maple" });

    await expect(addRepeatSighting(journal, catId, dog.profileId)).rejects.toMatchObject({
      code: "profileCategoryMismatch",
    });

    expect(await journal.useCases.getProfileDetail(catId)).toMatchObject({ meetCount: 1 });
  });
});

describe("undoRepeatSighting", () => {
  it("deletes only the sightings of that save", async () => {
    const journal = await createTestJournal();
    const { profileId, sightingId } = await addSighting(journal, { profileName: "Ginger" });
    const earlierResult = await addRepeatSighting(journal, profileId);
    const { sightingIds } = await addRepeatSighting(journal, profileId);

    await journal.useCases.undoRepeatSighting(sightingIds);

    const { items } = await journal.useCases.listSightings({});
    expect(items.map(({ id }) => id)).toEqual([...earlierResult.sightingIds, sightingId]);
  });

  it("discards a position that arrives afterwards", async () => {
    const journal = await createTestJournal();
    const resolvePosition = deferPositionFix(journal.environment);
    const { sightingIds } = await addRepeatSighting(journal, await addProfile(journal, "Ginger"));
    await journal.useCases.undoRepeatSighting(sightingIds);
    await journal.waitUntilIdle();
    const commits: unknown[] = [];
    journal.subscribeToChanges((changes) => commits.push(changes));

    resolvePosition(ORIGIN);
    await setImmediate();

    expect(commits).toEqual([]);
  });
});
