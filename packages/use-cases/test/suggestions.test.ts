import type { Coordinates } from "@oftmet/domain";
import type { SuggestionLocation } from "@oftmet/use-cases";
import { describe, expect, it } from "vitest";
import { ORIGIN } from "../../../test/support/profileFixtures";
import {
  addProfile,
  addSighting,
  createTestJournal,
  type TestJournal,
} from "../../../test/support/testJournal";
import { getPointNorth } from "../../../test/support/testPlaces";

const DISTANT_POINT = getPointNorth(5000, ORIGIN);

function buildLocation(originalCoordinates: Coordinates | null): SuggestionLocation {
  return { point: { kind: "original" }, originalCoordinates };
}

function addCat(journal: TestJournal, profileName: string, date: string, coordinates: Coordinates) {
  return addSighting(journal, { profileName, takenAt: `${date}T12:00:00`, coordinates });
}

async function listSuggestedNames({ useCases }: TestJournal, location?: SuggestionLocation) {
  const { profiles } = await useCases.suggestProfiles({ categoryId: "cat", location });
  return profiles.map(({ name }) => name);
}

/** "Near" was met at `ORIGIN`, and "Recent" later at `DISTANT_POINT`. */
async function createJournalWithTwoCats() {
  const journal = await createTestJournal();
  const { sightingId } = await addCat(journal, "Near", "2026-01-01", ORIGIN);
  await addCat(journal, "Recent", "2026-12-01", DISTANT_POINT);
  return { journal, nearSightingId: sightingId };
}

describe("suggestProfiles", () => {
  it("puts a profile met nearby before one met more recently", async () => {
    const { journal } = await createJournalWithTwoCats();

    expect(await listSuggestedNames(journal, buildLocation(getPointNorth(190, ORIGIN)))).toEqual([
      "Near",
      "Recent",
    ]);
  });

  it("ignores a place beyond 200 m", async () => {
    const { journal } = await createJournalWithTwoCats();

    expect(await listSuggestedNames(journal, buildLocation(getPointNorth(210, ORIGIN)))).toEqual([
      "Recent",
      "Near",
    ]);
  });

  it("orders by recency without a location", async () => {
    const { journal } = await createJournalWithTwoCats();

    expect(await listSuggestedNames(journal)).toEqual(["Recent", "Near"]);
  });

  it("orders nearby profiles by distance, then by recency", async () => {
    const journal = await createTestJournal();
    await addCat(journal, "Older", "2026-01-01", ORIGIN);
    await addCat(journal, "Further", "2026-12-01", getPointNorth(100, ORIGIN));
    await addCat(journal, "Newer", "2026-06-01", ORIGIN);

    expect(await listSuggestedNames(journal, buildLocation(ORIGIN))).toEqual([
      "Newer",
      "Older",
      "Further",
    ]);
  });

  it("uses an adjusted point instead of the photo's coordinates", async () => {
    const { journal } = await createJournalWithTwoCats();
    const point = { kind: "coordinates", coordinates: ORIGIN, movedPlaceId: null } as const;

    expect(
      await listSuggestedNames(journal, { point, originalCoordinates: DISTANT_POINT }),
    ).toEqual(["Near", "Recent"]);
  });

  it("uses a chosen saved place", async () => {
    const { journal, nearSightingId } = await createJournalWithTwoCats();
    const { place } = await journal.useCases.getSightingDetail(nearSightingId);
    const point = { kind: "place", placeId: place!.id } as const;

    expect(await listSuggestedNames(journal, { point, originalCoordinates: null })).toEqual([
      "Near",
      "Recent",
    ]);
  });

  it("omits other categories and unassigned sightings", async () => {
    const journal = await createTestJournal();
    await addSighting(journal, { categoryId: "dog", profileName: "Maple", coordinates: ORIGIN });
    await addSighting(journal, { coordinates: ORIGIN });

    const suggestions = await journal.useCases.suggestProfiles({
      categoryId: "cat",
      location: buildLocation(ORIGIN),
    });

    expect(suggestions).toEqual({ profiles: [], hasNearbyProfiles: false, hasMoreProfiles: false });
  });

  it.each([
    [8, false],
    [9, true],
  ])("returns 8 of %i profiles, with hasMoreProfiles %s", async (profileCount, hasMoreProfiles) => {
    const journal = await createTestJournal();
    for (let index = 0; index < profileCount; index++) await addProfile(journal, "");

    const suggestions = await journal.useCases.suggestProfiles({ categoryId: "cat" });

    expect(suggestions.profiles).toHaveLength(8);
    expect(suggestions.hasMoreProfiles).toBe(hasMoreProfiles);
  });
});

describe("suggestCategory", () => {
  it("returns null for an empty journal", async () => {
    const { useCases } = await createTestJournal();

    expect(await useCases.suggestCategory(buildLocation(ORIGIN))).toBeNull();
  });

  it("prefers the category met nearby to the most frequent one", async () => {
    const journal = await createTestJournal();
    await addSighting(journal, { categoryId: "bird", coordinates: ORIGIN });
    await addProfile(journal, "Ginger", 3);

    expect(await journal.useCases.suggestCategory(buildLocation(ORIGIN))).toBe("bird");
  });

  it("returns the most frequent category when nothing was met nearby", async () => {
    const journal = await createTestJournal();
    await addProfile(journal, "Ginger", 2);
    await addSighting(journal, { categoryId: "bird", coordinates: DISTANT_POINT });

    expect(await journal.useCases.suggestCategory(buildLocation(ORIGIN))).toBe("cat");
  });

  it("counts only the latest saves", async () => {
    const journal = await createTestJournal();
    await addProfile(journal, "Ginger", 10);
    journal.environment.now = new Date(2027, 0, 10);
    for (let index = 0; index < 6; index++) await addSighting(journal, { categoryId: "bird" });

    expect(await journal.useCases.suggestCategory(buildLocation(null))).toBe("bird");
  });
});
