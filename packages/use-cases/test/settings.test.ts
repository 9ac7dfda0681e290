import { describe, expect, it } from "vitest";
import {
  addProfile,
  addSighting,
  createTestJournal,
  restartJournal,
} from "../../../test/support/testJournal";

describe("getJournalTotals", () => {
  it("counts only the six categories on a fresh install", async () => {
    const { useCases } = await createTestJournal();
    expect(await useCases.getJournalTotals()).toEqual({
      categoryCount: 6,
      sightingCount: 0,
      profileCount: 0,
      placeCount: 0,
    });
  });

  it("counts sightings, profiles and places across categories", async () => {
    const journal = await createTestJournal();
    await addProfile(journal, "Ginger", 2);
    await addSighting(journal, {
      categoryId: "dog",
      profileName: "Maple",
      coordinates: { lat: 51.5, lng: -0.1 },
    });
    expect(await journal.useCases.getJournalTotals()).toMatchObject({
      sightingCount: 3,
      profileCount: 2,
      placeCount: 1,
    });
  });

  it("excludes the hidden profiles of a box category", async () => {
    const journal = await createTestJournal();
    await addProfile(journal, "Ginger");
    await journal.useCases.updateCategoryMode({ categoryId: "cat", mode: "box" });
    expect(await journal.useCases.getJournalTotals()).toMatchObject({ profileCount: 0 });
  });

  it("excludes a renamed place once its last sighting is deleted", async () => {
    const journal = await createTestJournal();
    const { profileId } = await addSighting(journal, {
      profileName: "Ginger",
      coordinates: { lat: 51.5, lng: -0.1 },
      location: { point: { kind: "original" }, placeName: "Red porch" },
    });
    await journal.useCases.deleteProfile({ profileId, includesSightings: true });
    expect(await journal.useCases.getJournalTotals()).toMatchObject({ placeCount: 0 });
  });
});

describe("getThemeSettings", () => {
  it.each([
    ["zh", "zh"],
    ["zh-Hans-CN", "zh"],
    ["zh-Hant-TW", "zh"],
    ["zh-HK", "zh"],
    ["en-CN", "en"],
    ["fr-FR", "en"],
  ])("maps the first launch's locale %s to language %s", async (localeTag, expectedLanguage) => {
    const { useCases } = await createTestJournal({ localeTag });
    expect((await useCases.getThemeSettings()).language).toBe(expectedLanguage);
  });
});

describe("updateThemeSettings", () => {
  it("overrides the locale's language after a restart", async () => {
    const journal = await createTestJournal({ localeTag: "zh-CN" });
    await journal.useCases.updateThemeSettings({ language: "en" });
    const { useCases } = await restartJournal(journal);
    expect((await useCases.getThemeSettings()).language).toBe("en");
  });

  it("preserves the settings that changes omits", async () => {
    const { useCases } = await createTestJournal();
    await useCases.updateThemeSettings({ track: "B", activeSlot: 7 });
    await useCases.updateThemeSettings({ language: "zh" });
    expect(await useCases.getThemeSettings()).toMatchObject({ track: "B", activeSlot: 7 });
  });

  it("rejects an out-of-range activeSlot and stores nothing", async () => {
    const { useCases } = await createTestJournal();
    await expect(useCases.updateThemeSettings({ track: "B", activeSlot: 20 })).rejects.toThrow(
      "activeSlot",
    );
    expect(await useCases.getThemeSettings()).toMatchObject({ track: "A", activeSlot: 0 });
  });
});
