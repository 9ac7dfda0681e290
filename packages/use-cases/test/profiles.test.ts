import { describe, expect, it } from "vitest";
import { addProfileOnDates, listUnlocks, ORIGIN } from "../../../test/support/profileFixtures";
import {
  addProfile,
  addSighting,
  createTestJournal,
  listMediaFiles,
  type TestJournal,
} from "../../../test/support/testJournal";
import { getPointNorth } from "../../../test/support/testPlaces";

async function getProfileName({ useCases }: TestJournal, profileId: string) {
  return (await useCases.getProfileDetail(profileId)).name;
}

async function getCoverSightingId({ useCases }: TestJournal, profileId: string) {
  return (await useCases.getProfileDetail(profileId)).cover?.sightingId;
}

describe("default name", () => {
  it("numbers an unnamed profile after the others in its category", async () => {
    const journal = await createTestJournal();
    await addProfile(journal, "Ginger");
    await addProfile(journal, "Smoke");

    expect(await getProfileName(journal, await addProfile(journal, "  "))).toBe("Cat 3");
  });

  it("skips a number that is in use", async () => {
    const journal = await createTestJournal();
    await addProfile(journal, "cat 2");

    expect(await getProfileName(journal, await addProfile(journal, ""))).toBe("Cat 3");
  });

  it("uses the app's language", async () => {
    const journal = await createTestJournal({ localeTag: "zh-CN" });

    expect(await getProfileName(journal, await addProfile(journal, ""))).toBe("猫 1");
  });
});

describe("renameProfile", () => {
  it.each([
    ["trims the name", "  Marmalade ", "Marmalade"],
    ["accepts the name of another profile", "Smoke", "Smoke"],
    ["accepts 80 code points", "🐈".repeat(80), "🐈".repeat(80)],
  ])("%s", async (_behavior, name, expectedName) => {
    const journal = await createTestJournal();
    await addProfile(journal, "Smoke");
    const profileId = await addProfile(journal, "Ginger");

    await journal.useCases.renameProfile({ profileId, name });

    expect(await getProfileName(journal, profileId)).toBe(expectedName);
  });

  it.each([
    ["nameRequired", "   "],
    ["nameTooLong", "a".repeat(81)],
  ])("rejects with %s", async (code, name) => {
    const journal = await createTestJournal();
    const profileId = await addProfile(journal, "Ginger");

    await expect(journal.useCases.renameProfile({ profileId, name })).rejects.toMatchObject({
      code,
    });
  });
});

describe("cover", () => {
  /** The first of two sightings is pinned. */
  async function createPinnedProfile() {
    const journal = await createTestJournal();
    const { profileId, sightingIds } = await addProfileOnDates(journal, "Ginger", [
      "2026-01-01",
      "2026-02-01",
    ]);
    const [pinnedId, latestId] = sightingIds as [string, string];
    const { photo } = await journal.useCases.getSightingDetail(pinnedId);
    await journal.useCases.updateProfileCover({
      profileId,
      coverFollowsLatest: false,
      photoId: photo!.id,
    });
    return { journal, profileId, pinnedId, latestId };
  }

  it("is the photo with the greatest takenAt, whatever the import order", async () => {
    const journal = await createTestJournal();

    const { profileId, sightingIds } = await addProfileOnDates(journal, "Ginger", [
      "2026-01-01",
      "2026-06-01",
      "2019-01-01",
    ]);

    expect(await getCoverSightingId(journal, profileId)).toBe(sightingIds[1]);
  });

  it("stays on the current photo once it stops following the latest", async () => {
    const journal = await createTestJournal();
    const { profileId, sightingId } = await addSighting(journal, { profileName: "Ginger" });

    await journal.useCases.updateProfileCover({ profileId, coverFollowsLatest: false });
    await addSighting(journal, { profileId, takenAt: "2027-01-01T12:00:00" });

    expect(await getCoverSightingId(journal, profileId)).toBe(sightingId);
  });

  it("is the photo that the user picked", async () => {
    const { journal, profileId, pinnedId } = await createPinnedProfile();

    expect(await getCoverSightingId(journal, profileId)).toBe(pinnedId);
  });

  it("follows the latest photo again when turned back on", async () => {
    const { journal, profileId, latestId } = await createPinnedProfile();

    await journal.useCases.updateProfileCover({ profileId, coverFollowsLatest: true });

    expect(await getCoverSightingId(journal, profileId)).toBe(latestId);
  });

  it("falls back to the latest photo when the pinned one is deleted", async () => {
    const { journal, profileId, pinnedId, latestId } = await createPinnedProfile();

    await journal.useCases.deleteSighting(pinnedId);

    expect(await getCoverSightingId(journal, profileId)).toBe(latestId);
  });

  it("falls back to the latest photo when the pinned one is moved", async () => {
    const { journal, profileId, pinnedId, latestId } = await createPinnedProfile();

    await journal.useCases.reassignSighting({
      sightingId: pinnedId,
      profile: { kind: "new", name: "Smoke" },
    });

    expect(await getCoverSightingId(journal, profileId)).toBe(latestId);
  });
});

describe("deleteProfile", () => {
  it("keeps the sightings without a profile", async () => {
    const journal = await createTestJournal();
    const { profileId, sightingId } = await addSighting(journal, { profileName: "Ginger" });

    await journal.useCases.deleteProfile({ profileId, includesSightings: false });

    const { items } = await journal.useCases.listSightings({ categoryId: "cat", profileId: null });
    expect(items).toMatchObject([{ id: sightingId }]);
  });

  it("deletes only that profile's sightings with includesSightings", async () => {
    const journal = await createTestJournal();
    const profileId = await addProfile(journal, "Ginger", 2);
    const { sightingId } = await addSighting(journal, { profileName: "Smoke" });

    await journal.useCases.deleteProfile({ profileId, includesSightings: true });

    const { items } = await journal.useCases.listSightings({});
    expect(items).toMatchObject([{ id: sightingId }]);
  });

  it("deletes the photo files with includesSightings", async () => {
    const journal = await createTestJournal();
    const profileId = await addProfile(journal, "Ginger", 2);

    await journal.useCases.deleteProfile({ profileId, includesSightings: true });

    expect(await listMediaFiles(journal)).toEqual([]);
  });
});

describe("a profile without sightings", () => {
  async function createEmptyProfile() {
    const journal = await createTestJournal();
    const { profileId, sightingIds } = await addProfileOnDates(journal, "Ginger", ["2019-05-01"]);
    await journal.useCases.deleteSighting(sightingIds[0]!);
    return { journal, profileId };
  }

  it("stays in its category's list", async () => {
    const { journal, profileId } = await createEmptyProfile();

    const { items } = await journal.useCases.listProfiles({
      categoryId: "cat",
      sortOrder: "lastMet",
    });

    expect(items).toMatchObject([{ id: profileId, meetCount: 0, lastMetAt: null, cover: null }]);
  });

  it("keeps its unlocks", async () => {
    const { journal, profileId } = await createEmptyProfile();

    expect(await listUnlocks(journal, profileId)).toEqual([
      ["First meeting", "2019-05-01T12:00:00"],
    ]);
  });

  it("has no statistics", async () => {
    const { journal, profileId } = await createEmptyProfile();

    expect(await journal.useCases.getProfileStatistics(profileId)).toBeNull();
  });
});

describe("listProfiles", () => {
  it.each([
    ["lastMet", ["Captain", "apricot", "Biscuit"]],
    ["level", ["Biscuit", "Captain", "apricot"]],
    ["name", ["apricot", "Biscuit", "Captain"]],
  ] as const)("sorts by %s", async (sortOrder, expectedNames) => {
    const journal = await createTestJournal();
    await addProfile(journal, "Biscuit", 4);
    await addProfileOnDates(journal, "Captain", ["2026-01-01", "2026-12-01"]);
    await addProfileOnDates(journal, "apricot", ["2026-11-01"]);

    const { items } = await journal.useCases.listProfiles({ categoryId: "cat", sortOrder });

    expect(items.map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe("getProfileStatistics", () => {
  it("returns the first and last takenAt, whatever the import order", async () => {
    const journal = await createTestJournal();
    const { profileId } = await addProfileOnDates(journal, "Ginger", [
      "2026-06-01",
      "2019-05-01",
      "2024-01-01",
    ]);

    expect(await journal.useCases.getProfileStatistics(profileId)).toMatchObject({
      firstMetAt: "2019-05-01T12:00:00",
      lastMetAt: "2026-06-01T12:00:00",
    });
  });

  it("returns the most frequent place, ignoring sightings without one", async () => {
    const journal = await createTestJournal();
    const profileId = await addProfile(journal, "Ginger", 3);
    const { sightingId } = await addSighting(journal, { profileId, coordinates: ORIGIN });
    await addSighting(journal, { profileId, coordinates: ORIGIN });
    await addSighting(journal, { profileId, coordinates: getPointNorth(500, ORIGIN) });
    const { place } = await journal.useCases.getSightingDetail(sightingId);

    expect(await journal.useCases.getProfileStatistics(profileId)).toMatchObject({
      favoritePlace: { id: place!.id, meetCount: 2 },
    });
  });

  it("counts the sightings of each local hour", async () => {
    const journal = await createTestJournal();
    const { profileId } = await addSighting(journal, {
      profileName: "Ginger",
      takenAt: "2026-01-01T00:00:00",
    });
    await addSighting(journal, { profileId, takenAt: "2026-01-02T23:00:00" });
    await addSighting(journal, { profileId, takenAt: "2026-01-03T23:59:59" });

    expect(await journal.useCases.getProfileStatistics(profileId)).toMatchObject({
      meetCountsByHour: [1, ...Array.from({ length: 22 }, () => 0), 2],
      peakHour: 23,
    });
  });
});
