import { expect, it } from "vitest";
import { splitAtMatch } from "./splitAtMatch";

it.each([
  ["Old Ginger cat", "GINGER", { prefix: "Old ", match: "Ginger", suffix: " cat" }],
  ["一只橘猫在晒太阳", "橘猫", { prefix: "一只", match: "橘猫", suffix: "在晒太阳" }],
  ["Ｇｉｎｇｅｒ", "gin", { prefix: "", match: "Ｇｉｎ", suffix: "ｇｅｒ" }],
  ["Wait… a cat", "cat", { prefix: "Wait… a ", match: "cat", suffix: "" }],
  ["Cafe\u0301 door", "café", { prefix: "", match: "Cafe\u0301", suffix: " door" }],
])("splits %s at %s", (text, searchText, expectedParts) => {
  expect(splitAtMatch(text, searchText)).toEqual(expectedParts);
});

it("returns null without a match", () => {
  expect(splitAtMatch("Ginger", "smoke")).toBeNull();
});
