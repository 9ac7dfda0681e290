import { getDistanceMeters, wrapLongitude } from "@oftmet/domain";
import { clamp } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  addNegative,
  addProfile,
  addSighting,
  createTestJournal,
  listMediaFiles,
  restartJournal,
} from "../../../test/support/testJournal";

const NEW_CAT = { categoryId: "cat", profile: { kind: "new", name: "Ginger" } } as const;

describe("createSightingsFromNegatives", () => {
  it("keeps the sighting across a restart", async () => {
    const journal = await createTestJournal();
    await addSighting(journal, { profileName: "Ginger", note: " By the door " });
    const { useCases } = await restartJournal(journal);
    expect((await useCases.listSightings({})).items).toMatchObject([
      { profile: { name: "Ginger" }, noteExcerpt: "By the door" },
    ]);
  });

  it("keeps the negative's photo and thumbnail", async () => {
    const journal = await createTestJournal({ cutout: "reject" });
    await addSighting(journal);
    expect(await listMediaFiles(await restartJournal(journal))).toHaveLength(2);
  });

  it("saves a negative once when it is submitted twice", async () => {
    const journal = await createTestJournal();
    const request = {
      negativeIds: [await addNegative(journal, { dateTime: "2026:01:02 03:04:05" })],
      draft: NEW_CAT,
    };
    await Promise.allSettled([
      journal.useCases.createSightingsFromNegatives(request),
      journal.useCases.createSightingsFromNegatives(request),
    ]);
    expect((await journal.useCases.listCategoryOverviews())[0]).toMatchObject({
      sightingCount: 1,
      profileCount: 1,
    });
  });

  it("rejects a photo without a date instead of dating it today", async () => {
    const journal = await createTestJournal();
    const request = { negativeIds: [await addNegative(journal)], draft: NEW_CAT };
    await expect(journal.useCases.createSightingsFromNegatives(request)).rejects.toMatchObject({
      code: "dateRequired",
    });
  });

  it("rejects a profile of another category", async () => {
    const journal = await createTestJournal();
    const profileId = await addProfile(journal, "Ginger");
    await expect(addSighting(journal, { categoryId: "dog", profileId })).rejects.toThrow(
      'belongs to categoryId "cat", expected "dog"',
    );
  });

  it("stores a typed number as a number", async () => {
    const journal = await createTestJournal();
    const { sightingId } = await addSighting(journal, {
      categoryId: "bird",
      values: { "bird-how-many": " １２ " },
    });
    expect((await journal.useCases.getSightingDetail(sightingId)).sighting.values).toEqual({
      "bird-how-many": 12,
    });
  });

  it("merges two points exactly when they are within 30 m, anywhere on Earth", async () => {
    const createDegrees = (limit: number) =>
      fc.oneof(
        fc.integer({ min: -limit, max: limit }),
        fc.constantFrom(limit, -limit, limit - 0.0001),
      );
    const offsetDegrees = fc.integer({ min: -400, max: 400 }).map((value) => value / 1e6);
    const property = fc.asyncProperty(
      createDegrees(90),
      createDegrees(180),
      offsetDegrees,
      offsetDegrees,
      async (lat, lng, latOffset, lngOffset) => {
        const points = [
          { lat, lng },
          { lat: clamp(lat + latOffset, -90, 90), lng: wrapLongitude(lng + lngOffset) },
        ] as const;
        const journal = await createTestJournal({ cutout: "reject" });
        for (const coordinates of points) {
          await addSighting(journal, {
            location: {
              point: { kind: "coordinates", coordinates, movedPlaceId: null },
              placeName: null,
            },
          });
        }
        const { items } = await journal.useCases.listSightings({});
        expect(items[0]!.place!.id === items[1]!.place!.id).toBe(
          getDistanceMeters(...points) <= 30,
        );
      },
    );
    await fc.assert(property, { numRuns: 50 });
  });
});

describe("achievements", () => {
  it("dates an unlock by the qualifying sighting in time order", async () => {
    const journal = await createTestJournal();
    const negativeIds = [
      await addNegative(journal, { dateTime: "2024:05:01 10:00:00" }),
      await addNegative(journal, { dateTime: "2019:03:02 09:00:00" }),
    ];
    const { profileId } = await journal.useCases.createSightingsFromNegatives({
      negativeIds,
      draft: NEW_CAT,
    });
    const { milestones } = await journal.useCases.getProfileDetail(profileId!);
    expect(milestones[0]).toMatchObject({
      nameEn: "First meeting",
      unlockedAt: "2019-03-02T09:00:00",
    });
  });

  it("unlocks a fieldTrue milestone only on the first true value", async () => {
    const journal = await createTestJournal();
    const profileId = await addProfile(journal, "Ginger", 4);
    const achievementCounts = [];
    for (const isFed of [false, true, true]) {
      const { achievements } = await addSighting(journal, {
        profileId,
        values: { "cat-fed": isFed },
      });
      achievementCounts.push(achievements.length);
    }
    expect(achievementCounts).toEqual([0, 1, 0]);
  });

  it("reports a level-up", async () => {
    const journal = await createTestJournal();
    const { achievements } = await addSighting(journal, {
      profileId: await addProfile(journal, "Ginger", 3),
    });
    expect(achievements).toMatchObject([{ kind: "level", profileName: "Ginger", level: 3 }]);
  });

  it("reports a slot only when it is first filled", async () => {
    const journal = await createTestJournal();
    const draft = { categoryId: "bird", values: { "bird-kind": "bird-kind-owl" } };
    const results = [await addSighting(journal, draft), await addSighting(journal, draft)];
    expect(results).toMatchObject([
      { achievements: [{ kind: "slot", option: { labelEn: "Owl" } }] },
      { achievements: [] },
    ]);
  });

  it("reports a complete set with its last slot", async () => {
    const journal = await createTestJournal();
    const { slots } = await journal.useCases.getBoxCompletion("cloud");
    const kinds = [];
    for (const { optionId } of slots) {
      const { achievements } = await addSighting(journal, {
        categoryId: "cloud",
        values: { "cloud-genus": optionId },
      });
      kinds.push(...achievements.map(({ kind }) => kind));
    }
    expect(kinds).toEqual([...Array(10).fill("slot"), "completeSet"]);
  });
});

describe("box slots", () => {
  it("takes the photo with the greatest takenAt as an option's cover", async () => {
    const journal = await createTestJournal();
    const draft = { categoryId: "bird", values: { "bird-kind": "bird-kind-owl" } };
    const { sightingId } = await addSighting(journal, { ...draft, takenAt: "2026-01-01T00:00:00" });
    await addSighting(journal, { ...draft, takenAt: "2019-01-01T00:00:00" });
    expect(await journal.useCases.getOptionCover("bird-kind-owl")).toMatchObject({ sightingId });
  });

  it("lists a box sighting that has no set option", async () => {
    const journal = await createTestJournal();
    await addSighting(journal, { categoryId: "bird", values: { "bird-kind": "bird-kind-owl" } });
    const { sightingId } = await addSighting(journal, { categoryId: "bird" });
    const { items } = await journal.useCases.listSightings({
      categoryId: "bird",
      hasSetOption: false,
    });
    expect(items).toMatchObject([{ id: sightingId }]);
  });
});
