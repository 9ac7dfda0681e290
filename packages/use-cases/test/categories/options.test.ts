import type { BilingualLabel } from "@oftmet/domain";
import type { TableChange } from "@oftmet/use-cases";
import { range } from "es-toolkit";
import fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";
import {
  addSighting,
  createTestJournal,
  type TestJournal,
} from "../../../../test/support/testJournal";

const FIELD_ID = "bird-kind";
const OWL_ID = "bird-kind-owl";
const SEEDED_OPTION_COUNT = 12;

let journal: TestJournal;
let useCases: TestJournal["useCases"];

beforeEach(async () => {
  journal = await createTestJournal({ cutout: "reject" });
  useCases = journal.useCases;
});

function createOptions(labels: BilingualLabel[]) {
  return useCases.createOptions({ fieldId: FIELD_ID, labels });
}

function buildLabels(labelCount: number) {
  return range(labelCount).map((index) => ({ labelEn: `Species ${index}`, labelZh: "" }));
}

async function listOptions() {
  return (await useCases.getFieldDefinition(FIELD_ID)).options;
}

async function listOptionIds() {
  return (await listOptions()).map(({ id }) => id);
}

function addOwlSighting() {
  return addSighting(journal, { categoryId: "bird", values: { [FIELD_ID]: OWL_ID } });
}

describe("createOptions", () => {
  it("appends trimmed labels in order", async () => {
    await createOptions([
      { labelEn: " Hoopoe ", labelZh: "戴胜" },
      { labelEn: "", labelZh: "乌鸫" },
    ]);

    expect((await listOptions()).slice(SEEDED_OPTION_COUNT)).toMatchObject([
      { labelEn: "Hoopoe", labelZh: "戴胜" },
      { labelEn: "", labelZh: "乌鸫" },
    ]);
  });

  it("returns the id of the existing option for a duplicate", async () => {
    expect(await createOptions([{ labelEn: "ＯＷＬ", labelZh: "" }])).toEqual([OWL_ID]);
  });

  it("creates a repeated label once", async () => {
    await createOptions([...buildLabels(1), ...buildLabels(1)]);

    expect(await listOptions()).toHaveLength(SEEDED_OPTION_COUNT + 1);
  });

  it("accepts up to 2,000 options, not counting removed ones", async () => {
    await useCases.deleteOptions(await listOptionIds());

    await createOptions(buildLabels(2000));

    expect(await listOptions()).toHaveLength(2000);
  });

  it.each([
    ["tooManyOptions", buildLabels(2001 - SEEDED_OPTION_COUNT)],
    ["nameTooLong", [...buildLabels(1), { labelEn: "a".repeat(81), labelZh: "" }]],
    ["nameRequired", [...buildLabels(1), { labelEn: " ", labelZh: "" }]],
  ])("creates nothing when it fails with %s", async (code, labels) => {
    await expect(createOptions(labels)).rejects.toMatchObject({ code });

    expect(await listOptions()).toHaveLength(SEEDED_OPTION_COUNT);
  });

  it("restores a removed option with its other language and its sightings", async () => {
    await addOwlSighting();
    await useCases.deleteOptions([OWL_ID]);

    await createOptions([{ labelEn: "Owl", labelZh: "" }]);

    const { slots } = await useCases.getBoxCompletion("bird");
    expect(slots.at(-1)).toMatchObject({ optionId: OWL_ID, labelZh: "猫头鹰", sightingCount: 1 });
  });

  it("does not restore a removed option whose other language differs", async () => {
    await useCases.deleteOptions([OWL_ID]);

    expect(await createOptions([{ labelEn: "Owlet", labelZh: "猫头鹰" }])).not.toContain(OWL_ID);
  });
});

describe("renameOption", () => {
  it("changes the label on its sightings", async () => {
    const { sightingId } = await addOwlSighting();

    await useCases.renameOption({ optionId: OWL_ID, labelEn: "Barn owl", labelZh: "猫头鹰" });

    expect((await useCases.getSightingDetail(sightingId)).summary.setOption?.labelEn).toBe(
      "Barn owl",
    );
  });

  it("rejects the label of another option", async () => {
    const rename = useCases.renameOption({ optionId: OWL_ID, labelEn: "crow", labelZh: "" });

    await expect(rename).rejects.toMatchObject({ code: "duplicateOption" });
  });
});

describe("deleteOptions", () => {
  it("keeps the option on its sightings, marked as removed", async () => {
    const { sightingId } = await addOwlSighting();

    await useCases.deleteOptions([OWL_ID]);

    const { fieldEntries } = await useCases.getSightingDetail(sightingId);
    expect(fieldEntries).toMatchObject([
      { option: { labelEn: "Owl", deletedAt: expect.any(String) } },
    ]);
  });

  it("removes the option from both sides of the completion fraction", async () => {
    await addOwlSighting();

    await useCases.deleteOptions([OWL_ID]);

    expect(await useCases.getBoxCompletion("bird")).toMatchObject({
      filledCount: 0,
      optionCount: 11,
    });
  });

  it("lists its sightings below the box", async () => {
    const { sightingId } = await addOwlSighting();

    await useCases.deleteOptions([OWL_ID]);

    const { items } = await useCases.listSightings({ categoryId: "bird", hasSetOption: false });
    expect(items).toMatchObject([{ id: sightingId }]);
  });

  it("lets a draft that names the option be saved with it", async () => {
    await useCases.deleteOptions([OWL_ID]);

    const { sightingId } = await addOwlSighting();

    expect((await useCases.getSightingDetail(sightingId)).sighting.values).toEqual({
      [FIELD_ID]: OWL_ID,
    });
  });
});

describe("getBoxCompletion", () => {
  it("rounds the percentage down", async () => {
    await addOwlSighting();

    await createOptions(buildLabels(101 - SEEDED_OPTION_COUNT));

    expect(await useCases.getBoxCompletion("bird")).toMatchObject({ filledCount: 1, percent: 0 });
  });

  it("fills no slot with a sighting that has no set option", async () => {
    await addSighting(journal, { categoryId: "bird" });

    expect(await useCases.getBoxCompletion("bird")).toMatchObject({ filledCount: 0 });
  });
});

describe("moveOption", () => {
  const directions = ["first", "previous", "next", "last"] as const;

  it.each(directions)("writes at most two of 2,000 rows for direction %s", async (direction) => {
    const optionIds = await createOptions(buildLabels(2000 - SEEDED_OPTION_COUNT));
    const changes: TableChange[] = [];
    journal.subscribeToChanges((tableChanges) => changes.push(...tableChanges));

    await useCases.moveOption({ id: optionIds[1000]!, direction });

    expect(changes[0]?.ids?.length).toBeLessThanOrEqual(2);
  });

  it("orders the options like an array after any sequence of moves", async () => {
    const expectedIds = await listOptionIds();
    const lastIndex = expectedIds.length - 1;
    const moves = fc.sample(fc.tuple(fc.nat(lastIndex), fc.constantFrom(...directions)), 100);

    for (const [index, direction] of moves) {
      const targetIndexes = {
        first: 0,
        previous: Math.max(index - 1, 0),
        next: index + 1,
        last: lastIndex,
      };
      const id = expectedIds.splice(index, 1)[0]!;
      expectedIds.splice(targetIndexes[direction], 0, id);
      await useCases.moveOption({ id, direction });

      expect(await listOptionIds()).toEqual(expectedIds);
    }
  });
});
