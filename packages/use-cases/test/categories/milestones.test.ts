import type { MilestoneInput } from "@oftmet/domain";
import { beforeEach, describe, expect, it } from "vitest";
import { listUnlocks } from "../../../../test/support/profileFixtures";
import {
  addSighting,
  createTestJournal,
  type TestJournal,
} from "../../../../test/support/testJournal";

const FIRST_TIME = "2019-03-01T09:00:00";
const SECOND_TIME = "2020-04-02T10:00:00";
const THIRD_TIME = "2021-05-03T11:00:00";
const INITIAL_UNLOCKS = [
  ["First meeting", FIRST_TIME],
  ["First fed", SECOND_TIME],
];
const PALS: MilestoneInput = {
  nameEn: "Pals",
  nameZh: "",
  triggerType: "meetCount",
  threshold: "3",
  fieldId: null,
};

let journal: TestJournal;
let useCases: TestJournal["useCases"];
let profileId: string;

// The sightings are saved out of time order.
beforeEach(async () => {
  journal = await createTestJournal({ cutout: "reject" });
  useCases = journal.useCases;
  ({ profileId } = await addSighting(journal, { profileName: "Ginger", takenAt: FIRST_TIME }));
  await addSighting(journal, { profileId, takenAt: THIRD_TIME });
  await addSighting(journal, { profileId, takenAt: SECOND_TIME, values: { "cat-fed": true } });
});

function createMilestone(changes: Partial<MilestoneInput> = {}) {
  return useCases.createMilestone({ ...PALS, ...changes, categoryId: "cat" });
}

describe("createMilestone", () => {
  it("unlocks a meetCount milestone at the qualifying sighting in time order", async () => {
    await createMilestone();

    expect(await listUnlocks(journal, profileId)).toContainEqual(["Pals", THIRD_TIME]);
  });

  it("leaves a milestone above the meet count locked", async () => {
    await createMilestone({ threshold: "4" });

    expect(await listUnlocks(journal, profileId)).toEqual(INITIAL_UNLOCKS);
  });

  it("unlocks a fieldTrue milestone at the first sighting with a true value", async () => {
    await createMilestone({ triggerType: "fieldTrue", fieldId: "cat-fed" });

    expect(await listUnlocks(journal, profileId)).toContainEqual(["Pals", SECOND_TIME]);
  });

  it("rejects a threshold of 0", async () => {
    await expect(createMilestone({ threshold: "0" })).rejects.toMatchObject({
      code: "invalidThreshold",
    });
  });

  it("rejects a milestone without a name", async () => {
    await expect(createMilestone({ nameEn: " " })).rejects.toMatchObject({ code: "nameRequired" });
  });

  it.each([
    ["no field", null],
    ["a select field", "cat-coat"],
    ["a field of another category", "dog-petted"],
  ])("rejects a fieldTrue trigger with %s", async (_description, fieldId) => {
    await expect(createMilestone({ triggerType: "fieldTrue", fieldId })).rejects.toMatchObject({
      code: "milestoneFieldRequired",
    });
  });

  it("stores no fieldId for a meetCount trigger", async () => {
    await createMilestone({ fieldId: "cat-fed" });

    expect((await useCases.getFieldDefinition("cat-fed")).milestones).toMatchObject([
      { nameEn: "First fed" },
    ]);
  });

  it("does not unlock a second time when a deleted milestone is created again", async () => {
    await useCases.deleteMilestone(await createMilestone());

    await createMilestone();

    expect(await listUnlocks(journal, profileId)).toEqual([
      ...INITIAL_UNLOCKS,
      ["Pals", THIRD_TIME],
    ]);
  });
});

describe("updateMilestone", () => {
  it("applies a lowered threshold to existing profiles", async () => {
    const milestoneId = await createMilestone({ threshold: "10" });

    await useCases.updateMilestone({ ...PALS, milestoneId });

    expect(await listUnlocks(journal, profileId)).toContainEqual(["Pals", THIRD_TIME]);
  });

  it.each(["1", "100"])(
    "keeps the date of an unlock when the threshold becomes %s",
    async (threshold) => {
      const milestoneId = await createMilestone();

      await useCases.updateMilestone({ ...PALS, milestoneId, threshold });

      expect(await listUnlocks(journal, profileId)).toEqual([
        ...INITIAL_UNLOCKS,
        ["Pals", THIRD_TIME],
      ]);
    },
  );

  it("renames existing unlocks", async () => {
    const milestoneId = await createMilestone();

    await useCases.updateMilestone({ ...PALS, milestoneId, nameEn: "Buddies" });

    expect(await listUnlocks(journal, profileId)).toEqual([
      ...INITIAL_UNLOCKS,
      ["Buddies", THIRD_TIME],
    ]);
  });
});

describe("earned unlocks", () => {
  it("keep their names and dates when the milestone is deleted", async () => {
    await useCases.deleteMilestone("cat-first-meeting");

    expect(await listUnlocks(journal, profileId)).toEqual(INITIAL_UNLOCKS);
  });

  it("keep their names and dates when the milestone's field is deleted", async () => {
    await useCases.deleteField("cat-fed");

    expect(await listUnlocks(journal, profileId)).toEqual(INITIAL_UNLOCKS);
  });
});
