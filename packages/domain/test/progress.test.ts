import { getCompletionPercent, getLevel, getLevelProgress } from "@oftmet/domain";
import { expect, it } from "vitest";

it.each([
  [0, 1],
  [1, 2],
  [3, 2],
  [4, 3],
  [99, 10],
  [100, 11],
])("gives meetCount %d level %d", (meetCount, expectedLevel) => {
  expect(getLevel(meetCount)).toBe(expectedLevel);
});

it("counts the sightings that remain to the next level", () => {
  expect(getLevelProgress(21)).toEqual({ level: 5, ratio: 5 / 9, remainingMeetCount: 4 });
});

it.each([
  [0, 0, 0],
  [2, 4, 50],
  [29, 100, 29],
  [199, 200, 99],
  [200, 200, 100],
])("gives %d of %d a completion of %d percent", (filledCount, optionCount, expectedPercent) => {
  expect(getCompletionPercent(filledCount, optionCount)).toBe(expectedPercent);
});
