import { EMPTY_DRAFT, getLocalizedName } from "@oftmet/domain";
import { beforeEach, describe, expect, it } from "vitest";
import {
  addNegative,
  addProfile,
  addSighting,
  createTestJournal,
  listMediaFiles,
  restartJournal,
  type TestJournal,
} from "../../../../test/support/testJournal";

const FLOWER = { nameEn: "Flower", nameZh: "花", icon: "flower", mode: "box" } as const;

let journal: TestJournal;
let useCases: TestJournal["useCases"];

beforeEach(async () => {
  journal = await createTestJournal({ cutout: "reject" });
  useCases = journal.useCases;
});

async function listCategoryIds() {
  return (await journal.useCases.listCategories()).map(({ id }) => id);
}

async function listThresholds(categoryId: string) {
  const { milestones } = await useCases.getCategoryDefinition(categoryId);
  return milestones.map(({ threshold }) => threshold);
}

async function listSetFields(categoryId: string) {
  const { fields } = await useCases.getCategoryDefinition(categoryId);
  return fields.filter(({ isSetField }) => isSetField);
}

describe("built-in categories", () => {
  it("start as three bond and three box categories", async () => {
    const categories = await useCases.listCategories();

    expect(Object.fromEntries(categories.map(({ id, mode }) => [id, mode]))).toEqual({
      cat: "bond",
      dog: "bond",
      bird: "box",
      insect: "box",
      person: "bond",
      cloud: "box",
    });
  });

  it.each(["cat", "dog", "person"])(
    "give %s three meetCount milestones and a fieldTrue one",
    async (categoryId) => {
      expect(await listThresholds(categoryId)).toEqual([1, null, 10, 50]);
    },
  );

  it.each([
    ["bird", 12],
    ["insect", 12],
    ["cloud", 10],
  ])("give %s a set of %i options", async (categoryId, optionCount) => {
    expect(await useCases.getBoxCompletion(categoryId)).toMatchObject({ optionCount });
  });

  it("have every name in both languages", async () => {
    for (const categoryId of await listCategoryIds()) {
      const { category, fields, milestones } = await useCases.getCategoryDefinition(categoryId);
      const names = [category, ...fields, ...milestones].flatMap(({ nameEn, nameZh }) => [
        nameEn,
        nameZh,
      ]);
      const labels = fields
        .flatMap(({ options }) => options)
        .flatMap(({ labelEn, labelZh }) => [labelEn, labelZh]);

      expect([...names, ...labels]).not.toContain("");
    }
  });

  it("stay deleted after a restart", async () => {
    for (const categoryId of await listCategoryIds()) await useCases.deleteCategory(categoryId);

    journal = await restartJournal(journal);

    expect(await listCategoryIds()).toEqual([]);
  });
});

describe("createCategory", () => {
  it("appends the category with trimmed names", async () => {
    await useCases.createCategory({ ...FLOWER, nameEn: " Flower ", nameZh: "\u3000花" });

    expect((await useCases.listCategories()).at(-1)).toMatchObject({ ...FLOWER, builtIn: false });
  });

  it("accepts one language, which the other falls back to", async () => {
    const categoryId = await useCases.createCategory({ ...FLOWER, nameEn: "" });

    const { category } = await useCases.getCategoryDefinition(categoryId);
    expect(getLocalizedName(category, "en")).toBe("花");
  });

  it.each([
    ["nameRequired", { nameEn: "  ", nameZh: "" }],
    ["nameTooLong", { nameZh: "花".repeat(81) }],
  ])("rejects a name with %s", async (code, name) => {
    await expect(useCases.createCategory({ ...FLOWER, ...name })).rejects.toMatchObject({ code });
  });

  it("gives a bond category the default meetCount milestones", async () => {
    const categoryId = await useCases.createCategory({ ...FLOWER, mode: "bond" });

    expect(await listThresholds(categoryId)).toEqual([1, 10, 50]);
  });

  it("gives a box category one set field without options", async () => {
    const categoryId = await useCases.createCategory(FLOWER);

    expect(await listSetFields(categoryId)).toMatchObject([{ type: "select", options: [] }]);
  });
});

describe("updateCategory", () => {
  it("changes the names and the icon of a built-in category", async () => {
    const changes = { nameEn: "Strays", nameZh: "流浪猫", icon: "pawPrint" };

    await useCases.updateCategory({ categoryId: "cat", ...changes });

    expect((await useCases.getCategoryDefinition("cat")).category).toMatchObject(changes);
  });
});

describe("moveCategory", () => {
  it.each([
    ["bird", "first", "bird cat dog insect person cloud"],
    ["bird", "previous", "cat bird dog insect person cloud"],
    ["bird", "next", "cat dog insect bird person cloud"],
    ["bird", "last", "cat dog insect person cloud bird"],
    ["cat", "previous", "cat dog bird insect person cloud"],
    ["cloud", "next", "cat dog bird insect person cloud"],
  ] as const)("moves %s in direction %s", async (id, direction, expectedOrder) => {
    await useCases.moveCategory({ id, direction });

    expect((await listCategoryIds()).join(" ")).toBe(expectedOrder);
  });
});

describe("updateCategoryMode", () => {
  it("makes the first select field the set field", async () => {
    await useCases.updateCategoryMode({ categoryId: "cat", mode: "box" });

    expect(await listSetFields("cat")).toMatchObject([{ id: "cat-coat" }]);
  });

  it("creates a set field in a category without a select field", async () => {
    await useCases.updateCategoryMode({ categoryId: "person", mode: "box" });

    expect(await listSetFields("person")).toMatchObject([{ nameEn: "Kind", type: "select" }]);
  });

  it("fills slots with the values recorded in bond mode", async () => {
    await addSighting(journal, {
      profileName: "Ginger",
      values: { "cat-coat": "cat-coat-orange" },
    });

    await useCases.updateCategoryMode({ categoryId: "cat", mode: "box" });

    expect(await useCases.getBoxCompletion("cat")).toMatchObject({ filledCount: 1 });
  });

  it("hides profiles in box mode", async () => {
    const { sightingId } = await addSighting(journal, { profileName: "Ginger" });

    await useCases.updateCategoryMode({ categoryId: "cat", mode: "box" });

    expect((await useCases.getSightingDetail(sightingId)).summary.profile).toBeNull();
  });

  it("restores a profile unchanged on return to bond mode", async () => {
    const profileId = await addProfile(journal, "Ginger", 2);
    const expectedProfile = await useCases.getProfileDetail(profileId);

    await useCases.updateCategoryMode({ categoryId: "cat", mode: "box" });
    await useCases.updateCategoryMode({ categoryId: "cat", mode: "bond" });

    expect(await useCases.getProfileDetail(profileId)).toEqual(expectedProfile);
  });

  it("restores the chosen set field on return to box mode", async () => {
    const fieldId = await useCases.createField({
      categoryId: "bird",
      nameEn: "Family",
      nameZh: "",
      type: "select",
    });
    await useCases.assignSetField(fieldId);

    await useCases.updateCategoryMode({ categoryId: "bird", mode: "bond" });
    await useCases.updateCategoryMode({ categoryId: "bird", mode: "box" });

    expect(await listSetFields("bird")).toMatchObject([{ id: fieldId }]);
  });

  it("lists the sightings of a former box as unassigned", async () => {
    const { sightingId } = await addSighting(journal, { categoryId: "bird" });

    await useCases.updateCategoryMode({ categoryId: "bird", mode: "bond" });

    const { items } = await useCases.listSightings({ categoryId: "bird", profileId: null });
    expect(items).toMatchObject([{ id: sightingId }]);
  });

  it("gives a former box the default milestones", async () => {
    await useCases.updateCategoryMode({ categoryId: "bird", mode: "bond" });

    expect(await listThresholds("bird")).toEqual([1, 10, 50]);
  });

  it("does not recreate milestones that were deleted from a category with profiles", async () => {
    await addProfile(journal, "Ginger");
    const { milestones } = await useCases.getCategoryDefinition("cat");
    for (const { id } of milestones) await useCases.deleteMilestone(id);

    await useCases.updateCategoryMode({ categoryId: "cat", mode: "box" });
    await useCases.updateCategoryMode({ categoryId: "cat", mode: "bond" });

    expect(await listThresholds("cat")).toEqual([]);
  });

  it("unlocks the milestones that became due in box mode", async () => {
    const { sightingId, profileId } = await addSighting(journal, { profileName: "Ginger" });
    await useCases.updateCategoryMode({ categoryId: "cat", mode: "box" });
    await useCases.updateSighting({ sightingId, changes: { values: { "cat-fed": true } } });

    await useCases.updateCategoryMode({ categoryId: "cat", mode: "bond" });

    expect((await useCases.getProfileDetail(profileId)).milestones).toContainEqual(
      expect.objectContaining({ nameEn: "First fed", unlockedAt: "2026-06-01T12:00:00" }),
    );
  });
});

describe("deleteCategory", () => {
  it("deletes only that category's sightings", async () => {
    await addProfile(journal, "Ginger", 2);
    const { sightingId } = await addSighting(journal, { categoryId: "bird" });

    await useCases.deleteCategory("cat");

    expect((await useCases.listSightings({})).items).toMatchObject([{ id: sightingId }]);
  });

  it("deletes its profiles, including one with a pinned cover", async () => {
    const profileId = await addProfile(journal, "Ginger");
    await useCases.updateProfileCover({ profileId, coverFollowsLatest: false });

    await useCases.deleteCategory("cat");

    await expect(useCases.getProfileDetail(profileId)).rejects.toMatchObject({ code: "notFound" });
  });

  it("deletes the photo files of its sightings", async () => {
    await addProfile(journal, "Ginger", 2);

    await useCases.deleteCategory("cat");

    expect(await listMediaFiles(journal)).toEqual([]);
  });

  it("keeps a negative, and clears the category and the profile from its draft", async () => {
    const profile = { kind: "new", name: "Ginger" } as const;
    const negativeId = await addNegative(journal);
    await useCases.updateNegativeDraft({
      negativeId,
      draft: { ...EMPTY_DRAFT, categoryId: "cat", profile, note: "By the gate" },
    });

    await useCases.deleteCategory("cat");

    expect((await useCases.getNegative(negativeId)).draft).toEqual({
      ...EMPTY_DRAFT,
      note: "By the gate",
    });
  });

  it("leaves the drafts of other categories unchanged", async () => {
    const draft = { ...EMPTY_DRAFT, categoryId: "dog" };
    const negativeId = await addNegative(journal);
    await useCases.updateNegativeDraft({ negativeId, draft });

    await useCases.deleteCategory("cat");

    expect((await useCases.getNegative(negativeId)).draft).toEqual(draft);
  });
});

describe("the set field that box mode created", () => {
  async function switchToMode(mode: "bond" | "box") {
    await useCases.updateCategoryMode({ categoryId: "person", mode });
    const { fields } = await useCases.getCategoryDefinition("person");
    return fields.find(({ type }) => type === "select");
  }

  it("is deleted on the return to bond mode while it is unused", async () => {
    await switchToMode("box");

    expect(await switchToMode("bond")).toBeUndefined();
  });

  it("stays once it has an option", async () => {
    const { id: fieldId } = (await switchToMode("box"))!;
    await useCases.createOptions({ fieldId, labels: [{ labelEn: "Neighbour", labelZh: "" }] });

    expect(await switchToMode("bond")).toMatchObject({ id: fieldId });
  });

  it("stays once it is renamed", async () => {
    const { id: fieldId } = (await switchToMode("box"))!;
    await useCases.renameField({ fieldId, nameEn: "Trade", nameZh: "" });

    expect(await switchToMode("bond")).toMatchObject({ id: fieldId });
  });
});
