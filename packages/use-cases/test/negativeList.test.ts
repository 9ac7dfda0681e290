import { beforeEach, describe, expect, it } from "vitest";
import {
  addDraftedNegative,
  addNegative,
  addProfile,
  createTestJournal,
  type TestJournal,
} from "../../../test/support/testJournal";
import type { UseCases } from "../src";

const PAGE_SIZE = 60;

let journal: TestJournal;
let useCases: UseCases;

beforeEach(async () => {
  journal = await createTestJournal({ cutout: "reject", geocoder: "null" });
  ({ useCases } = journal);
});

describe("listNegatives", () => {
  it("orders by the draft's time, else the photo's, with undated negatives last", async () => {
    await addNegative(journal);
    await addDraftedNegative(journal, { takenAt: "2019-03-01T08:00:00" });
    await addNegative(journal, { dateTime: "2024:04:10 16:25:35" });

    const times = (await useCases.listNegatives()).items.map(({ takenAt }) => takenAt);

    expect(times).toEqual(["2024-04-10T16:25:35", "2019-03-01T08:00:00", null]);
  });

  it.each([
    [{}, false],
    [{ note: "By the gate" }, true],
    [{ categoryId: "cat" }, true],
  ])("returns for the draft %j that hasDraft is %s", async (draft, hasDraft) => {
    await addDraftedNegative(journal, draft);

    expect((await useCases.listNegatives()).items).toMatchObject([{ hasDraft }]);
  });

  it("lists the ids of each day from its last second to its first", async () => {
    const undatedId = await addNegative(journal);
    const firstId = await addNegative(journal, { dateTime: "2024:04:10 00:00:00" });
    const lastId = await addNegative(journal, { dateTime: "2024:04:10 23:59:59" });
    const nextDayId = await addNegative(journal, { dateTime: "2024:04:11 00:00:00" });

    expect((await useCases.listNegatives()).idsByDate).toEqual({
      "2024-04-11": [nextDayId],
      "2024-04-10": [lastId, firstId],
      "": [undatedId],
    });
  });

  describe("with a day that spans two pages", () => {
    beforeEach(async () => {
      for (let index = 0; index <= PAGE_SIZE; index++) await addNegative(journal);
    });

    it("returns every negative once", async () => {
      const firstPage = await useCases.listNegatives();
      const secondPage = await useCases.listNegatives(firstPage.nextCursor);

      const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
      expect(ids).toEqual(await useCases.listNegativeIds());
    });

    it("lists the ids of the whole day on its first page", async () => {
      const { items, idsByDate } = await useCases.listNegatives();

      expect(items).toHaveLength(PAGE_SIZE);
      expect(idsByDate[""]).toHaveLength(PAGE_SIZE + 1);
    });
  });
});

describe("listDraftGroups", () => {
  it("counts the requested negatives that share a category and a profile", async () => {
    const draft = { categoryId: "dog", profile: { kind: "new", name: "Rex" } } as const;
    const firstId = await addDraftedNegative(journal, draft);
    const secondId = await addDraftedNegative(journal, draft);
    await addDraftedNegative(journal, draft);

    expect(await useCases.listDraftGroups([firstId, secondId])).toMatchObject([
      { ...draft, negativeCount: 2 },
    ]);
  });

  it("names no profile once the profile of a draft is deleted", async () => {
    const profileId = await addProfile(journal, "Ginger");
    const negativeId = await addDraftedNegative(journal, {
      categoryId: "cat",
      profile: { kind: "existing", profileId },
    });

    await useCases.deleteProfile({ profileId, includesSightings: false });

    expect(await useCases.listDraftGroups([negativeId])).toMatchObject([
      { categoryId: "cat", profile: { kind: "none" } },
    ]);
  });

  it("separates dated from undated negatives", async () => {
    const negativeIds = [
      await addNegative(journal, { dateTime: "2024:04:10 16:25:35" }),
      await addNegative(journal),
    ];

    expect(await useCases.listDraftGroups(negativeIds)).toMatchObject([
      { isDated: false, negativeCount: 1 },
      { isDated: true, negativeCount: 1 },
    ]);
  });
});
