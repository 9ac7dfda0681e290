import { EMPTY_DRAFT } from "@oftmet/domain";
import type { UseCases } from "@oftmet/use-cases";
import { describe, expect, it } from "vitest";
import { collectFaultOutcomes, FAULT_MODES } from "../support/faultInjection";
import { takeJournalSnapshot } from "../support/journalSnapshot";
import {
  addNegative,
  addProfile,
  addSighting,
  createTestEnvironment,
  openTestJournal,
  restartJournal,
} from "../support/testJournal";

const NAME = { nameEn: "Renamed", nameZh: "" };
const TRIGGER = { triggerType: "meetCount", threshold: "1", fieldId: null } as const;
const BYTES = new Uint8Array([1, 2, 3]);

/** Ids are sequential, so that every run of a write produces the same rows. */
async function createFixture() {
  const environment = await createTestEnvironment({ geocoder: "null", locationService: "hang" });
  const idCounter = { value: 0 };
  environment.ports.createId = () => `id-${idCounter.value++}`;
  const journal = await openTestJournal(environment);
  const { sightingId, profileId } = await addSighting(journal, {
    profileName: "Ginger",
    coordinates: { lat: 1, lng: 2 },
  });
  const otherProfileId = await addProfile(journal, "Smoke");
  const negativeId = await addNegative(journal, {
    dateTime: "2026:01:02 03:04:05",
    coordinates: { lat: 3, lng: 4 },
  });
  const photoId = (await journal.useCases.getSightingDetail(sightingId)).photo!.id;
  await journal.waitUntilIdle();
  environment.settings.cutout = "reject";
  return {
    journal,
    idCounter,
    sightingId,
    profileId,
    otherProfileId,
    negativeId,
    photoId,
    sourceUri: await environment.writeJpeg(),
  };
}

type Write = (
  useCases: UseCases,
  fixture: Awaited<ReturnType<typeof createFixture>>,
) => Promise<unknown>;

// Export, restore and erase have their own fault tests beside their use cases.
const WRITES: Record<string, Write> = {
  createNegativeFromCamera: (useCases, { sourceUri }) =>
    useCases.createNegativeFromCamera({ sourceUri }),
  importPhotos: (useCases, { sourceUri }) =>
    useCases
      .importPhotos({ sourceUris: [sourceUri] })
      .then(({ failures }) => expect(failures).toEqual([])),
  updateNegativeDraft: (useCases, { negativeId }) =>
    useCases.updateNegativeDraft({ negativeId, draft: { ...EMPTY_DRAFT, note: "Typed" } }),
  deleteNegatives: (useCases, { negativeId }) => useCases.deleteNegatives([negativeId]),
  createSightingsFromNegatives: (useCases, { negativeId }) =>
    useCases.createSightingsFromNegatives({
      negativeIds: [negativeId],
      draft: { categoryId: "cat", profile: { kind: "new", name: "" } },
    }),
  createRepeatSighting: (useCases, { profileId, otherProfileId }) =>
    useCases.createRepeatSighting({
      categoryId: "cat",
      profileIds: [profileId, otherProfileId],
      values: { "cat-fed": true },
    }),
  undoRepeatSighting: (useCases, { sightingId }) => useCases.undoRepeatSighting([sightingId]),
  updateSighting: (useCases, { sightingId }) =>
    useCases.updateSighting({
      sightingId,
      changes: {
        takenAt: "2020-01-01T00:00:00",
        location: { point: { kind: "original" }, placeName: "Porch" },
      },
    }),
  reassignSighting: (useCases, { sightingId }) =>
    useCases.reassignSighting({ sightingId, profile: { kind: "new", name: "" } }),
  deleteSighting: (useCases, { sightingId }) => useCases.deleteSighting(sightingId),
  retryCutout: (useCases, { photoId }) => useCases.retryCutout(photoId),
  saveManualCutout: (useCases, { photoId }) =>
    useCases.saveManualCutout({ photoId, stickerBytes: BYTES, cutoutBytes: BYTES }),
  renameProfile: (useCases, { profileId }) => useCases.renameProfile({ profileId, name: "Tom" }),
  updateProfileCover: (useCases, { profileId }) =>
    useCases.updateProfileCover({ profileId, coverFollowsLatest: false }),
  deleteProfile: (useCases, { profileId }) =>
    useCases.deleteProfile({ profileId, includesSightings: true }),
  mergeProfiles: (useCases, { profileId, otherProfileId }) =>
    useCases.mergeProfiles({ sourceId: profileId, targetId: otherProfileId }),
  createCategory: (useCases) => useCases.createCategory({ ...NAME, icon: "star", mode: "bond" }),
  updateCategory: (useCases) =>
    useCases.updateCategory({ ...NAME, categoryId: "cat", icon: "star" }),
  updateCategoryMode: (useCases) => useCases.updateCategoryMode({ categoryId: "cat", mode: "box" }),
  moveCategory: (useCases) => useCases.moveCategory({ id: "cat", direction: "next" }),
  deleteCategory: (useCases) => useCases.deleteCategory("cat"),
  createField: (useCases) => useCases.createField({ ...NAME, categoryId: "cat", type: "text" }),
  renameField: (useCases) => useCases.renameField({ ...NAME, fieldId: "cat-fed" }),
  updateFieldType: (useCases) => useCases.updateFieldType({ fieldId: "cat-fed", type: "text" }),
  assignSetField: (useCases) => useCases.assignSetField("cat-coat"),
  moveField: (useCases) => useCases.moveField({ id: "cat-fed", direction: "next" }),
  deleteField: (useCases) => useCases.deleteField("cat-fed"),
  createOptions: (useCases) =>
    useCases.createOptions({ fieldId: "bird-kind", labels: [{ labelEn: "Wren", labelZh: "" }] }),
  renameOption: (useCases) =>
    useCases.renameOption({ optionId: "bird-kind-owl", labelEn: "Wren", labelZh: "" }),
  moveOption: (useCases) => useCases.moveOption({ id: "bird-kind-owl", direction: "next" }),
  deleteOptions: (useCases) => useCases.deleteOptions(["bird-kind-owl"]),
  createMilestone: (useCases) =>
    useCases.createMilestone({ ...NAME, ...TRIGGER, categoryId: "cat" }),
  updateMilestone: (useCases) =>
    useCases.updateMilestone({ ...NAME, ...TRIGGER, milestoneId: "cat-regulars" }),
  deleteMilestone: (useCases) => useCases.deleteMilestone("cat-first-meeting"),
  updateThemeSettings: (useCases) => useCases.updateThemeSettings({ track: "B" }),
  updatePreferences: (useCases) => useCases.updatePreferences({ shareTemplate: "lcd" }),
  dismissBackupReminder: (useCases) => useCases.dismissBackupReminder(),
};

describe.each(FAULT_MODES)("with a %s at any file or SQL step", (mode) => {
  it.each(Object.entries(WRITES))(
    "%s is applied completely, or rejected and not applied",
    async (_name, runWrite) => {
      const fixture = await createFixture();
      const initialSnapshot = await takeJournalSnapshot(fixture.journal);

      const outcomes = await collectFaultOutcomes(fixture.journal, mode, ({ useCases }) => {
        fixture.idCounter.value = 1000;
        return runWrite(useCases, fixture);
      });

      // The last run of collectFaultOutcomes has no fault.
      const completedSnapshot = await takeJournalSnapshot(await restartJournal(fixture.journal));
      expect(completedSnapshot).not.toEqual(initialSnapshot);
      for (const { stepName, isRejected, snapshot } of outcomes) {
        expect(snapshot, stepName).toEqual(isRejected ? initialSnapshot : completedSnapshot);
      }
    },
  );
});
