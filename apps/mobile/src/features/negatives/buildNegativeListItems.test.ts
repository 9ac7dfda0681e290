import { describe, expect, it } from "vitest";
import { buildNegativeListItems } from "./buildNegativeListItems";

const DATE = "2027-01-09";
const DAY_IDS = ["a", "b", "c", "d", "e", "f", "g"];

function createPage(ids: string[]) {
  const items = ids.map((id) => ({
    id,
    thumbnailUri: "",
    takenAt: `${DATE}T12:00:00`,
    hasDraft: false,
  }));
  return { items, idsByDate: { [DATE]: DAY_IDS }, nextCursor: null, previousPage: null };
}

function listRows(...pageIds: string[][]) {
  return buildNegativeListItems(pageIds.map(createPage)).map((item) =>
    item.kind === "row" ? item.negatives.map(({ id }) => id).join("") : "heading",
  );
}

describe("buildNegativeListItems", () => {
  it("fills a row across a page boundary", () => {
    expect(listRows(["a", "b"], ["c", "d"])).toEqual(["heading", "abc", "d"]);
  });

  it("keeps each negative in its row when the first page is evicted", () => {
    expect(listRows(["c", "d"], ["e", "f", "g"])).toEqual(["c", "def", "g"]);
  });
});
