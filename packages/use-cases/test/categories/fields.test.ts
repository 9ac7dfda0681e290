import { beforeEach, describe, expect, it } from "vitest";
import {
  addDraftedNegative,
  addSighting,
  createTestJournal,
  type TestJournal,
} from "../../../../test/support/testJournal";

const FAMILY_FIELD = {
  categoryId: "bird",
  nameEn: "Family",
  nameZh: "科",
  type: "select",
} as const;

let journal: TestJournal;
let useCases: TestJournal["useCases"];

beforeEach(async () => {
  journal = await createTestJournal({ cutout: "reject" });
  useCases = journal.useCases;
});

async function listFields(categoryId: string) {
  return (await useCases.getCategoryDefinition(categoryId)).fields;
}

async function listMilestoneNames(categoryId: string) {
  const { milestones } = await useCases.getCategoryDefinition(categoryId);
  return milestones.map(({ nameEn }) => nameEn);
}

describe("createField", () => {
  it.each(["text", "number", "select", "bool"] as const)("appends a %s field", async (type) => {
    const id = await useCases.createField({ ...FAMILY_FIELD, type });

    expect((await listFields("bird")).at(-1)).toMatchObject({ id, type, isSetField: false });
  });

  it("rejects a field without a name", async () => {
    const creation = useCases.createField({ ...FAMILY_FIELD, nameEn: " ", nameZh: "" });

    await expect(creation).rejects.toMatchObject({ code: "nameRequired" });
  });
});

describe("renameField", () => {
  it("replaces both names", async () => {
    await useCases.renameField({ fieldId: "cat-coat", nameEn: " Fur ", nameZh: "" });

    expect((await useCases.getFieldDefinition("cat-coat")).field).toMatchObject({
      nameEn: "Fur",
      nameZh: "",
    });
  });
});

describe("moveField", () => {
  it("skips a deleted field", async () => {
    await useCases.deleteField("dog-size");

    await useCases.moveField({ id: "dog-breed", direction: "previous" });

    expect(await listFields("dog")).toMatchObject([{ id: "dog-breed" }, { id: "dog-petted" }]);
  });
});

describe("assignSetField", () => {
  it("leaves exactly one set field", async () => {
    const id = await useCases.createField(FAMILY_FIELD);

    await useCases.assignSetField(id);

    expect((await listFields("bird")).filter(({ isSetField }) => isSetField)).toMatchObject([
      { id },
    ]);
  });

  it("lists a sighting without a value in the new set field below the box", async () => {
    const { sightingId } = await addSighting(journal, {
      categoryId: "bird",
      values: { "bird-kind": "bird-kind-owl" },
    });

    await useCases.assignSetField(await useCases.createField(FAMILY_FIELD));

    const { items } = await useCases.listSightings({ categoryId: "bird", hasSetOption: false });
    expect(items).toMatchObject([{ id: sightingId }]);
  });

  it("rejects a field that is not a select", async () => {
    await expect(useCases.assignSetField("bird-singing")).rejects.toMatchObject({
      code: "setFieldRequired",
    });
  });
});

describe("updateFieldType", () => {
  const update = { fieldId: "dog-breed", type: "select" } as const;

  it("changes the type of a field without values", async () => {
    await addSighting(journal, { categoryId: "dog", values: { "dog-petted": true } });
    await addDraftedNegative(journal, { categoryId: "dog", values: { "dog-breed": "" } });

    await useCases.updateFieldType(update);

    expect((await useCases.getFieldDefinition("dog-breed")).field.type).toBe("select");
  });

  it("rejects a field with a value on a sighting", async () => {
    await addSighting(journal, { categoryId: "dog", values: { "dog-breed": "Corgi" } });

    await expect(useCases.updateFieldType(update)).rejects.toMatchObject({
      code: "fieldTypeLocked",
    });
  });

  it("rejects a field with a hidden value on a sighting that moved to another category", async () => {
    const { sightingId } = await addSighting(journal, {
      categoryId: "dog",
      values: { "dog-breed": "Corgi" },
    });
    await useCases.updateSighting({ sightingId, changes: { categoryId: "bird" } });

    await expect(useCases.updateFieldType(update)).rejects.toMatchObject({
      code: "fieldTypeLocked",
    });
  });

  it("accepts a field once the sighting with its hidden value is deleted", async () => {
    const { sightingId } = await addSighting(journal, {
      categoryId: "dog",
      values: { "dog-breed": "Corgi" },
    });
    await useCases.updateSighting({ sightingId, changes: { categoryId: "bird" } });

    await useCases.deleteSighting(sightingId);

    expect(await useCases.hasFieldValues("dog-breed")).toBe(false);
  });

  it("rejects a field with a hidden value that a draft carried into another category", async () => {
    await addSighting(journal, { categoryId: "bird", values: { "dog-breed": "Corgi" } });

    await expect(useCases.updateFieldType(update)).rejects.toMatchObject({
      code: "fieldTypeLocked",
    });
  });

  it("rejects a field with a value in a draft", async () => {
    await addDraftedNegative(journal, { categoryId: "dog", values: { "dog-breed": "Corgi" } });

    await expect(useCases.updateFieldType(update)).rejects.toMatchObject({
      code: "fieldTypeLocked",
    });
  });

  it("rejects the set field of a box", async () => {
    await expect(
      useCases.updateFieldType({ fieldId: "bird-kind", type: "text" }),
    ).rejects.toMatchObject({ code: "setFieldRequired" });
  });

  it("does not let a former set field return to box mode as a text field", async () => {
    await useCases.updateCategoryMode({ categoryId: "bird", mode: "bond" });
    await useCases.updateFieldType({ fieldId: "bird-kind", type: "text" });

    await useCases.updateCategoryMode({ categoryId: "bird", mode: "box" });

    expect((await listFields("bird")).filter(({ isSetField }) => isSetField)).toMatchObject([
      { type: "select" },
    ]);
  });

  it("deletes the milestones of a former bool field", async () => {
    await useCases.updateFieldType({ fieldId: "cat-fed", type: "number" });

    expect(await listMilestoneNames("cat")).toEqual(["First meeting", "Regulars", "Old friends"]);
  });
});

describe("deleteField", () => {
  it("keeps the stored values hidden", async () => {
    const values = { "dog-breed": "Corgi" };
    const { sightingId } = await addSighting(journal, { categoryId: "dog", values });

    await useCases.deleteField("dog-breed");

    expect(await useCases.getSightingDetail(sightingId)).toMatchObject({
      sighting: { values },
      fieldEntries: [],
    });
  });

  it("deletes the milestones of the field", async () => {
    await useCases.deleteField("cat-fed");

    expect(await listMilestoneNames("cat")).toEqual(["First meeting", "Regulars", "Old friends"]);
  });

  it("rejects the set field of a box", async () => {
    await expect(useCases.deleteField("bird-kind")).rejects.toMatchObject({
      code: "setFieldRequired",
    });
  });

  it("reports the field as not found afterwards", async () => {
    await useCases.deleteField("cat-coat");

    await expect(useCases.getFieldDefinition("cat-coat")).rejects.toMatchObject({
      code: "notFound",
    });
  });

  it("leaves a draft that names the field ready to save", async () => {
    const negativeId = await addDraftedNegative(journal, {
      categoryId: "dog",
      values: { "dog-breed": "Corgi" },
    });
    await useCases.deleteField("dog-breed");

    const { draft } = await useCases.getNegative(negativeId);
    const { sightingIds } = await useCases.createSightingsFromNegatives({
      negativeIds: [negativeId],
      draft,
    });

    expect(sightingIds).toEqual([negativeId]);
  });
});
