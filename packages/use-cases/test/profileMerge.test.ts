import type { ProfileMerge, ProfileMergePreview } from "@oftmet/use-cases";
import { omit, range } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { collectFaultOutcomes } from "../../../test/support/faultInjection";
import { takeJournalSnapshot } from "../../../test/support/journalSnapshot";
import { addProfileOnDates, listUnlocks } from "../../../test/support/profileFixtures";
import {
  addDraftedNegative,
  addProfile,
  addSighting,
  createTestJournal,
  type TestJournal,
} from "../../../test/support/testJournal";

function listDates(month: string, dayCount: number) {
  return range(1, dayCount + 1).map((day) => `${month}-${String(day).padStart(2, "0")}`);
}

async function prepareMerge(sourceDates = ["2026-01-01"], targetDates = ["2026-02-01"]) {
  const journal = await createTestJournal();
  const source = await addProfileOnDates(journal, "Cat 2", sourceDates);
  const target = await addProfileOnDates(journal, "Ginger", targetDates);
  return {
    journal,
    source,
    target,
    merge: { sourceId: source.profileId, targetId: target.profileId },
  };
}

describe("mergeProfiles", () => {
  it("moves every sighting to the target and deletes the source", async () => {
    const { journal, merge } = await prepareMerge(listDates("2026-01", 2), listDates("2026-02", 3));

    await journal.useCases.mergeProfiles(merge);

    const { items } = await journal.useCases.listProfiles({ categoryId: "cat", sortOrder: "name" });
    expect(items).toMatchObject([{ id: merge.targetId, name: "Ginger", meetCount: 5 }]);
  });

  it.each([
    ["source", "2019-05-01", "2026-02-01"],
    ["target", "2026-02-01", "2019-05-01"],
  ])("keeps the earlier unlock when the %s has it", async (_owner, sourceDate, targetDate) => {
    const { journal, merge } = await prepareMerge([sourceDate], [targetDate]);

    await journal.useCases.mergeProfiles(merge);

    expect(await listUnlocks(journal, merge.targetId)).toEqual([
      ["First meeting", "2019-05-01T12:00:00"],
    ]);
  });

  it("keeps one unlock when both have the same date", async () => {
    const { journal, merge } = await prepareMerge(["2026-01-01"], ["2026-01-01"]);

    await journal.useCases.mergeProfiles(merge);

    expect(await listUnlocks(journal, merge.targetId)).toEqual([
      ["First meeting", "2026-01-01T12:00:00"],
    ]);
  });

  it("keeps an unlock whose sighting was deleted", async () => {
    const { journal, merge, source } = await prepareMerge(["2019-05-01"]);
    await journal.useCases.deleteSighting(source.sightingIds[0]!);

    await journal.useCases.mergeProfiles(merge);

    expect(await listUnlocks(journal, merge.targetId)).toEqual([
      ["First meeting", "2019-05-01T12:00:00"],
    ]);
  });

  it("keeps the earlier unlock of each deleted milestone", async () => {
    const { journal, merge } = await prepareMerge(["2026-02-01"], ["2026-01-01"]);
    await addSighting(journal, {
      profileId: merge.sourceId,
      takenAt: "2026-03-01T12:00:00",
      values: { "cat-fed": true },
    });
    await journal.useCases.deleteMilestone("cat-first-meeting");
    await journal.useCases.deleteMilestone("cat-first-fed");

    await journal.useCases.mergeProfiles(merge);

    expect(await listUnlocks(journal, merge.targetId)).toEqual([
      ["First meeting", "2026-01-01T12:00:00"],
      ["First fed", "2026-03-01T12:00:00"],
    ]);
  });

  it("dates a newly reached threshold by the combined sightings", async () => {
    const { journal, merge } = await prepareMerge(listDates("2026-01", 6), listDates("2026-02", 6));

    await journal.useCases.mergeProfiles(merge);

    expect(await listUnlocks(journal, merge.targetId)).toContainEqual([
      "Regulars",
      "2026-02-04T12:00:00",
    ]);
  });

  it("returns only the achievements that the merge earned", async () => {
    const { journal, merge } = await prepareMerge(listDates("2026-01", 6), listDates("2026-02", 6));

    expect(await journal.useCases.mergeProfiles(merge)).toMatchObject([
      { kind: "milestone", milestone: { nameEn: "Regulars" } },
      { kind: "level", level: 4 },
    ]);
  });

  it("points a draft that names the source at the target", async () => {
    const { journal, merge } = await prepareMerge();
    const negativeId = await addDraftedNegative(journal, {
      categoryId: "cat",
      profile: { kind: "existing", profileId: merge.sourceId },
    });

    await journal.useCases.mergeProfiles(merge);

    const { draft } = await journal.useCases.getNegative(negativeId);
    expect(draft.profile).toEqual({ kind: "existing", profileId: merge.targetId });
  });

  it("leaves a draft that names a third profile", async () => {
    const { journal, merge } = await prepareMerge();
    const profileId = await addProfile(journal, "Smoke");
    const negativeId = await addDraftedNegative(journal, {
      categoryId: "cat",
      profile: { kind: "existing", profileId },
    });

    await journal.useCases.mergeProfiles(merge);

    const { draft } = await journal.useCases.getNegative(negativeId);
    expect(draft.profile).toEqual({ kind: "existing", profileId });
  });

  it("rejects a source in another category", async () => {
    const { journal, merge } = await prepareMerge();
    const dog = await addSighting(journal, { categoryId: "dog", profileName: "Maple" });

    await expect(
      journal.useCases.mergeProfiles({ ...merge, sourceId: dog.profileId }),
    ).rejects.toMatchObject({ code: "profileCategoryMismatch" });
  });

  it("rejects a source that is the target", async () => {
    const { journal, merge } = await prepareMerge();

    await expect(
      journal.useCases.mergeProfiles({ ...merge, sourceId: merge.targetId }),
    ).rejects.toThrow("sourceId and targetId are both");
  });

  it("changes nothing when any step fails", async () => {
    const { journal, merge } = await prepareMerge();
    const expectedSnapshot = await takeJournalSnapshot(journal);

    const outcomes = await collectFaultOutcomes(journal, "failure", ({ useCases }) =>
      useCases.mergeProfiles(merge),
    );

    expect(outcomes).not.toHaveLength(0);
    for (const { snapshot, stepName } of outcomes)
      expect(snapshot, stepName).toEqual(expectedSnapshot);
  });
});

describe("previewProfileMerge", () => {
  /** Omits the unlock ids, which the preview cannot know. */
  function getVisibleProperties({ id, name, meetCount, cover, milestones }: ProfileMergePreview) {
    return {
      id,
      name,
      meetCount,
      coverId: cover?.id,
      milestones: milestones.map((milestone) => omit(milestone, ["id"])),
    };
  }

  async function previewAndMergeProfiles({ useCases }: TestJournal, merge: ProfileMerge) {
    const preview = getVisibleProperties(await useCases.previewProfileMerge(merge));
    await useCases.mergeProfiles(merge);
    return {
      preview,
      result: getVisibleProperties(await useCases.getProfileDetail(merge.targetId)),
    };
  }

  it.each([
    ["the source has the latest photo", ["2026-03-01"], ["2026-02-01"]],
    ["only the sum reaches a threshold", listDates("2026-01", 6), listDates("2026-02", 6)],
    ["the source had reached a threshold", listDates("2026-03", 10), listDates("2026-02", 2)],
  ])("equals the merged profile when %s", async (_condition, sourceDates, targetDates) => {
    const { journal, merge } = await prepareMerge(sourceDates, targetDates);

    const { preview, result } = await previewAndMergeProfiles(journal, merge);

    expect(preview).toEqual(result);
  });

  it("shows the target's pinned cover, which the merge keeps", async () => {
    const { journal, merge } = await prepareMerge(["2026-03-01"], ["2026-02-01"]);
    await journal.useCases.updateProfileCover({
      profileId: merge.targetId,
      coverFollowsLatest: false,
    });
    const { cover } = await journal.useCases.getProfileDetail(merge.targetId);

    const { preview, result } = await previewAndMergeProfiles(journal, merge);

    expect([preview.coverId, result.coverId]).toEqual([cover!.id, cover!.id]);
  });
});
